import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectSiteIds, selectSites } from './slice';

// Keeps its result while the names stay the same, so that a state update re-renders no chooser.
const selectSiteNames = createSelector([selectSites], (sites) => sites.map(({ name }) => name), {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
});

export const selectSiteOptions = createSelector(
    [selectSiteIds, selectSiteNames],
    (siteIds, names) => siteIds.map((value, index) => ({ value, label: names[index] })),
);
