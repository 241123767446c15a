import { isAnyOf } from '@reduxjs/toolkit';
import { AccessibilityInfo } from 'react-native';
import {
    call,
    delay,
    fork,
    getContext,
    put,
    race,
    select,
    take,
    takeEvery,
    takeLatest,
} from 'redux-saga/effects';
import { OFFLINE_MESSAGE } from '../../constants/connection';
import { feedInvalidated, selectLastEventIds } from '../feed/slice';
import { selectToken } from '../session/slice';
import { loadSitesAndUser } from '../sites/saga';
import {
    cameraChanged,
    membershipChanged,
    membershipRemoved,
    replayEnded,
    siteRemoved,
} from '../socketActions';
import { createForegroundChannel, createNetworkChannel, createSocketChannel } from './channels';
import {
    connectionEstablished,
    connectionLost,
    isInterruption,
    reconnectRequested,
    requestFailed,
    selectIsOnline,
} from './slice';

const RETRY_DELAY_MS = 3000;

// These change what only the REST API tells each member: permissions and the camera's address.
const isSiteListChange = isAnyOf(cameraChanged, membershipChanged, membershipRemoved, siteRemoved);

function* dispatchChannelActions(channel) {
    try {
        while (true) yield put(yield take(channel));
    } finally {
        channel.close();
    }
}

function* runSocket() {
    const { apiUrl } = yield getContext('services');
    const getState = yield getContext('getState');
    const getAuth = () => ({
        token: selectToken(getState()),
        lastEventIds: selectLastEventIds(getState()),
    });
    yield call(dispatchChannelActions, createSocketChannel(apiUrl, getAuth));
}

/** Loads the sites, starting again if a membership changes meanwhile and outdates the response. */
function* loadCurrentSites() {
    let isOutdated;
    do {
        [isOutdated] = yield race([take(isSiteListChange), call(loadSitesAndUser)]);
    } while (isOutdated);
}

/** Runs from the end of a replay until the connection is interrupted. */
function* synchronizeState({ shouldReloadFeed, serverTime }) {
    const clockOffsetMs = new Date(serverTime) - Date.now();
    if (shouldReloadFeed) yield put(feedInvalidated());
    yield call(loadCurrentSites);
    yield put(connectionEstablished({ clockOffsetMs }));
    while (true) {
        yield take(isSiteListChange);
        yield call(loadCurrentSites);
    }
}

function* reconnectAfterDelay() {
    yield put(connectionLost());
    const [isAlreadyReconnected] = yield race([take(replayEnded.match), delay(RETRY_DELAY_MS)]);
    if (!isAlreadyReconnected) yield put(reconnectRequested());
}

function* handleReplayEnd({ payload }) {
    try {
        yield race([take(isInterruption), call(synchronizeState, payload)]);
    } catch {
        yield call(reconnectAfterDelay);
    }
}

/** A request can notice a dead link before the socket's heartbeat does. */
function* verifyConnection() {
    if (yield select(selectIsOnline)) yield call(reconnectAfterDelay);
}

function* announceOutages() {
    while (true) {
        yield take(connectionLost.match);
        AccessibilityInfo.announceForAccessibility(OFFLINE_MESSAGE);
        yield take(connectionEstablished.match);
    }
}

export function* watchConnection() {
    yield fork(announceOutages);
    yield takeLatest(replayEnded.match, handleReplayEnd);
    yield takeLatest(reconnectRequested.match, runSocket);
    yield takeEvery(requestFailed.match, verifyConnection);
    yield fork(dispatchChannelActions, createNetworkChannel());
    yield fork(dispatchChannelActions, createForegroundChannel());
    // Also marks the cached sites and devices as stale before their first render.
    yield put(reconnectRequested());
}
