import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { TRANSITIONAL_STATES } from '../../constants/devices';
import { isInterruption } from '../connection/slice';
import { siteStateReceived } from '../socketActions';
import { sitesApi } from './endpoints';

const { createSite, updateSite, deleteSite } = sitesApi.endpoints;
const nameCollator = new Intl.Collator('en-GB', { numeric: true, sensitivity: 'base' });

/** A response supplies the caller's permissions even when its shared state is out of date. */
function mergeSite(storedSite, site) {
    if (!storedSite || site.stateVersion >= storedSite.stateVersion)
        return { ...storedSite, ...site };
    const { level, permissions, rtspUrl, hasRtspCredentials } = { ...storedSite, ...site };
    return { ...storedSite, level, permissions, rtspUrl, hasRtspCredentials };
}

function sortIds(state) {
    const sites = state.ids.map((id) => state.byId[id]);
    state.ids = sites
        .sort((first, second) => nameCollator.compare(first.name, second.name))
        .map(({ id }) => id);
}

function storeSite(state, site) {
    const storedSite = state.byId[site.id];
    const isNewlyListed = site.permissions && !storedSite?.permissions;
    state.byId[site.id] = mergeSite(storedSite, site);
    if (isNewlyListed) state.ids.push(site.id);
    if (isNewlyListed || site.name !== storedSite?.name) sortIds(state);
}

function removeSite(state, siteId) {
    delete state.byId[siteId];
    state.ids = state.ids.filter((id) => id !== siteId);
}

/**
 * Without a connection the outcome of a pending command is unknown. `stateVersion` is reset because
 * a server that was restored from a backup reports lower versions.
 */
function markStale(state) {
    for (const site of Object.values(state.byId)) {
        site.stateVersion = 0;
        if (TRANSITIONAL_STATES.includes(site.cctvState)) site.cctvState = 'unknown';
    }
}

export const sitesSlice = createSlice({
    name: 'sites',
    // `byId` also holds states that arrived before their site was listed. They lack `permissions`.
    initialState: { ids: [], byId: {}, isLoaded: false },
    reducers: {
        sitesLoaded(state, { payload: sites }) {
            state.byId = Object.fromEntries(
                sites.map((site) => [site.id, mergeSite(state.byId[site.id], site)]),
            );
            state.ids = sites.map(({ id }) => id);
            state.isLoaded = true;
            sortIds(state);
        },
        siteAccessEnded: (state, { payload: siteId }) => removeSite(state, siteId),
    },
    extraReducers: (builder) =>
        builder
            .addMatcher(
                isAnyOf(siteStateReceived, createSite.matchFulfilled, updateSite.matchFulfilled),
                (state, { payload: site }) => storeSite(state, site),
            )
            .addMatcher(deleteSite.matchFulfilled, (state, { meta }) =>
                removeSite(state, meta.arg.originalArgs.siteId),
            )
            .addMatcher(isInterruption, markStale),
    selectors: {
        selectSiteIds: (state) => state.ids,
        selectAreSitesLoaded: (state) => state.isLoaded,
        selectSite: (state, siteId) =>
            state.byId[siteId]?.permissions ? state.byId[siteId] : undefined,
        selectSites: createSelector([(state) => state.ids, (state) => state.byId], (ids, byId) =>
            ids.map((id) => byId[id]),
        ),
    },
});

export const { sitesLoaded, siteAccessEnded } = sitesSlice.actions;
export const { selectSiteIds, selectAreSitesLoaded, selectSite, selectSites } =
    sitesSlice.selectors;
