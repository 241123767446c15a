import { all, call, getContext, race, select, takeEvery } from 'redux-saga/effects';
import { watchAlerts } from './alerts/saga';
import { watchCommands } from './commands/saga';
import { watchConnection } from './connection/saga';
import { watchDevices } from './devices/saga';
import { watchFeed } from './feed/saga';
import { watchListChanges } from './listInvalidationSaga';
import { waitForRehydration } from './persistence';
import { completeSignOut, waitForSignIn, waitForSignOut } from './session/saga';
import { isSessionChange, selectToken } from './session/slice';
import { watchSites } from './sites/saga';

const SIGNED_IN_SAGAS = [
    watchSites,
    watchDevices,
    watchCommands,
    watchFeed,
    watchListChanges,
    watchAlerts,
    // Last, because the others take the actions that it starts with.
    watchConnection,
];

export function* runRootSaga() {
    yield call(waitForRehydration);
    // Otherwise storage would hold one user's cache with another's token until the next write.
    yield takeEvery(isSessionChange, yield getContext('flushStorage'));
    while (true) {
        if (!(yield select(selectToken))) yield call(waitForSignIn);
        const [signOutAction] = yield race([
            call(waitForSignOut),
            all(SIGNED_IN_SAGAS.map((saga) => call(saga))),
        ]);
        yield call(completeSignOut, signOutAction);
    }
}
