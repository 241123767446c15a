import { call, getContext, put, spawn, take } from 'redux-saga/effects';
import { getErrorMessage } from '../../utils/errors';
import { api } from '../api';
import { callApi } from '../callApi';
import { sessionEnded } from '../socketActions';
import { toastShown } from '../toast/slice';
import {
    sessionExpired,
    signedIn,
    signedOut,
    signInDismissed,
    signInFailed,
    signInRequested,
    signOutRequested,
} from './slice';

function* attemptSignIn() {
    const { signInWithProvider } = yield getContext('services');
    try {
        const provider = yield call(callApi, { path: '/auth/provider' });
        const body = yield call(signInWithProvider, provider);
        if (!body) return signInDismissed();
        return signedIn(yield call(callApi, { method: 'POST', path: '/auth/session', body }));
    } catch (error) {
        return signInFailed(getErrorMessage(error));
    }
}

export function* waitForSignIn() {
    let resultAction;
    do {
        yield take(signInRequested.match);
        resultAction = yield call(attemptSignIn);
        yield put(resultAction);
    } while (!signedIn.match(resultAction));
}

export function* waitForSignOut() {
    return yield take([signOutRequested.match, sessionExpired.match, sessionEnded.match]);
}

function* revokeSession() {
    try {
        yield call(callApi, { method: 'DELETE', path: '/auth/session' });
    } catch {
        yield put(
            toastShown({
                tone: 'warning',
                title: 'Signed out on this phone',
                message: 'The server could not be told.',
            }),
        );
    }
}

export function* completeSignOut(action) {
    const isVoluntary = signOutRequested.match(action);
    // The request reads the token when it starts, and sign-out does not wait for its response.
    if (isVoluntary) yield spawn(revokeSession);
    yield put(signedOut(isVoluntary ? null : 'Your session has ended. Sign in again.'));
    yield put(api.util.resetApiState());
}
