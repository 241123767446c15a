import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createSearchMatcher } from '../../utils/text';
import { selectSiteIds, selectSites } from './slice';

// Keeps a result while its items stay the same, so that one site's update re-renders no list.
const STABLE_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

const selectSiteNames = createSelector(
    [selectSites],
    (sites) => sites.map(({ name }) => name),
    STABLE_RESULT,
);

export const selectSiteOptions = createSelector(
    [selectSiteIds, selectSiteNames],
    (siteIds, names) => siteIds.map((value, index) => ({ value, label: names[index] })),
);

const hasProblem = (site) => site.problems.length > 0;

/** Most urgent first, then by name. */
const selectProblemSiteIds = createSelector(
    [selectSites],
    (sites) =>
        sites
            .filter(hasProblem)
            .sort((first, second) => first.problems[0].priority - second.problems[0].priority)
            .map(({ id }) => id),
    STABLE_RESULT,
);

/** Returns the ids of the sites whose names match `query`, with and without a problem. */
export const selectSiteGroups = createSelector(
    [selectSiteOptions, selectProblemSiteIds, (state, query) => query],
    (options, problemSiteIds, query) => {
        const isMatch = createSearchMatcher(query);
        const matchingIds = new Set(
            options.filter(({ label }) => isMatch(label)).map(({ value }) => value),
        );
        const problemIds = new Set(problemSiteIds);
        return {
            problemSiteIds: problemSiteIds.filter((id) => matchingIds.has(id)),
            otherSiteIds: [...matchingIds].filter((id) => !problemIds.has(id)),
        };
    },
);

export const selectSiteSummary = createSelector(
    [selectSites],
    (sites) => ({
        siteCount: sites.length,
        armedCount: sites.filter(({ cctvState }) => cctvState === 'armed').length,
        disarmedCount: sites.filter(({ cctvState }) => cctvState === 'disarmed').length,
        problemCount: sites.filter(hasProblem).length,
        invertColours: sites.every((site) => site.invertColours),
    }),
    STABLE_RESULT,
);
