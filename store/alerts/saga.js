import { isAnyOf } from '@reduxjs/toolkit';
import { call, getContext, put, select, take, takeLatest } from 'redux-saga/effects';
import { api } from '../api';
import { reconnectRequested } from '../connection/slice';
import { selectToken } from '../session/slice';
import {
    alertAcknowledged,
    alertReceived,
    membershipChanged,
    membershipRemoved,
    siteRemoved,
} from '../socketActions';
import { toastShown } from '../toast/slice';
import { pushGatewayRegistered } from './slice';

const isAlertListChange = isAnyOf(
    alertReceived,
    alertAcknowledged,
    membershipChanged,
    membershipRemoved,
    siteRemoved,
);

function* registerPushGateway(pushGateway) {
    try {
        const token = yield select(selectToken);
        yield put(pushGatewayRegistered(yield call(pushGateway.register, token)));
    } catch {
        yield put(toastShown({ tone: 'warning', title: 'Notifications could not be set up' }));
    }
}

/** Runs from sign-in until sign-out cancels it. */
export function* watchAlerts() {
    const { pushGateway } = yield getContext('services');
    try {
        // A return to the foreground is a reconnect, and the permission can have changed by then.
        yield takeLatest(reconnectRequested.match, registerPushGateway, pushGateway);
        while (true) {
            yield take(isAlertListChange);
            yield put(api.util.invalidateTags(['Alert']));
        }
    } finally {
        pushGateway.unregister();
    }
}
