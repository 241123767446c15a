import { put, select, takeEvery } from 'redux-saga/effects';
import { api, TAG_TYPES } from './api';
import { connectionEstablished, selectIsOnline } from './connection/slice';
import { eventReceived } from './socketActions';

// Every change to a site's lists is also an event, so events say which lists to fetch again.
const IS_AFFECTED_BY_TAG_TYPE = {
    AccessCode: ({ kind, source }) => /^(accessCode|deviceDeleted)/.test(kind) || source === 'code',
    Member: ({ kind }) => /^(member|invitation|accessCode|deviceDeleted)/.test(kind),
    Rule: ({ kind, source }) => /^(rule|deviceDeleted)/.test(kind) || source === 'rule',
    Schedule: ({ kind }) => kind.startsWith('schedule'),
};

function* invalidateAffectedLists({ payload: event }) {
    // A replay is followed by `connectionEstablished`, which invalidates every list.
    if (!(yield select(selectIsOnline))) return;
    const tags = Object.entries(IS_AFFECTED_BY_TAG_TYPE)
        .filter(([, isAffected]) => isAffected(event))
        .map(([type]) => ({ type, id: event.siteId }));
    if (tags.length > 0) yield put(api.util.invalidateTags(tags));
}

function* invalidateAllLists() {
    yield put(api.util.invalidateTags(TAG_TYPES));
}

export function* watchListChanges() {
    yield takeEvery(eventReceived.match, invalidateAffectedLists);
    yield takeEvery(connectionEstablished.match, invalidateAllLists);
}
