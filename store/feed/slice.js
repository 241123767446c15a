import { createSlice, original } from '@reduxjs/toolkit';
import { isInterruption } from '../connection/slice';
import { siteAccessEnded, sitesLoaded } from '../sites/slice';
import { eventReceived } from '../socketActions';
import { insertEvent, matchesFilter } from './eventLists';

const CACHED_EVENT_COUNT = 50;

// `status` is stale, loading, current or failed.
const EMPTY_FEED = {
    filter: {},
    events: [],
    eventsReceivedWhileLoading: [],
    hasMore: false,
    isLoaded: false,
    status: 'stale',
};

export const getFeedKey = ({ siteId, deviceId }) => `${siteId ?? 'all'}/${deviceId ?? 'all'}`;
const UNFILTERED_KEY = getFeedKey({});

function markStale(state) {
    for (const feed of Object.values(state.byKey)) feed.status = 'stale';
}

function storeLiveEvent(state, { payload: event }) {
    state.lastEventIds[event.siteId] = event.id;
    for (const feed of Object.values(state.byKey)) {
        if (!matchesFilter(event, feed.filter)) continue;
        // Freezing the array keeps Immer from visiting every event in it.
        feed.events = Object.freeze(insertEvent(original(feed).events, event, feed.hasMore));
        if (feed.status === 'loading') feed.eventsReceivedWhileLoading.push(event);
    }
}

/** A site that the replay did not cover, such as a new one, makes the loaded lists incomplete. */
function trackLoadedSites(state, { payload: sites }) {
    const untrackedSites = sites.filter(({ id }) => !state.trackedSiteIds[id]);
    for (const { id, lastEventId } of untrackedSites) {
        state.trackedSiteIds[id] = true;
        state.lastEventIds[id] = lastEventId;
    }
    if (untrackedSites.length > 0) markStale(state);
}

function removeSiteEvents(state, { payload: siteId }) {
    delete state.trackedSiteIds[siteId];
    delete state.lastEventIds[siteId];
    for (const feed of Object.values(state.byKey)) {
        feed.events = feed.events.filter((event) => event.siteId !== siteId);
    }
    markStale(state);
}

export const feedSlice = createSlice({
    name: 'feed',
    initialState: { byKey: {}, lastEventIds: {}, trackedSiteIds: {} },
    reducers: {
        feedPageRequested(state, { payload: { filter } }) {
            const key = getFeedKey(filter);
            state.byKey[key] = {
                ...EMPTY_FEED,
                ...state.byKey[key],
                filter,
                status: 'loading',
                eventsReceivedWhileLoading: [],
            };
        },
        feedPageLoaded(state, { payload: { filter, cursor, page } }) {
            const feed = state.byKey[getFeedKey(filter)];
            if (feed?.status !== 'loading') return;
            const hasMore = page.nextCursor !== null;
            const { events, eventsReceivedWhileLoading } = original(feed);
            feed.events = eventsReceivedWhileLoading.reduce(
                (mergedEvents, event) => insertEvent(mergedEvents, event, hasMore),
                cursor ? [...events, ...page.items] : page.items,
            );
            Object.assign(feed, { hasMore, isLoaded: true, status: 'current' });
        },
        feedPageFailed(state, { payload: { filter } }) {
            const feed = state.byKey[getFeedKey(filter)];
            if (feed?.status === 'loading') feed.status = 'failed';
        },
        feedClosed(state, { payload: filter }) {
            const key = getFeedKey(filter);
            if (key !== UNFILTERED_KEY) delete state.byKey[key];
        },
        feedInvalidated(state) {
            state.trackedSiteIds = {};
            markStale(state);
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(eventReceived, storeLiveEvent)
            .addCase(sitesLoaded, trackLoadedSites)
            .addCase(siteAccessEnded, removeSiteEvents)
            .addMatcher(isInterruption, (state) => {
                for (const feed of Object.values(state.byKey)) {
                    if (feed.status !== 'current') feed.status = 'stale';
                }
            }),
    selectors: {
        selectFeed: (state, filter) => state.byKey[getFeedKey(filter)] ?? EMPTY_FEED,
        selectLastEventIds: (state) => state.lastEventIds,
    },
});

/** Keeps the newest events of the unfiltered feed. */
export function getCacheableFeeds(byKey) {
    const { events, isLoaded } = byKey[UNFILTERED_KEY] ?? EMPTY_FEED;
    const feed = { ...EMPTY_FEED, events: events.slice(0, CACHED_EVENT_COUNT), isLoaded };
    return { [UNFILTERED_KEY]: feed };
}

export const { feedPageRequested, feedPageLoaded, feedPageFailed, feedClosed, feedInvalidated } =
    feedSlice.actions;
export const { selectFeed, selectLastEventIds } = feedSlice.selectors;
