import { REHYDRATE } from 'redux-persist';
import { all, call, race, select, take } from 'redux-saga/effects';
import { watchAlerts } from './alerts/saga';
import { watchCommands } from './commands/saga';
import { watchConnection } from './connection/saga';
import { watchDevices } from './devices/saga';
import { watchFeed } from './feed/saga';
import { watchListChanges } from './listInvalidationSaga';
import { completeSignOut, waitForSignIn, waitForSignOut } from './session/saga';
import { selectToken } from './session/slice';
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

const isRehydrationOf = (key) => (action) => action.type === REHYDRATE && action.key === key;

export function* runRootSaga() {
    yield all([take(isRehydrationOf('session')), take(isRehydrationOf('cache'))]);
    while (true) {
        if (!(yield select(selectToken))) yield call(waitForSignIn);
        const [signOutAction] = yield race([
            call(waitForSignOut),
            all(SIGNED_IN_SAGAS.map((saga) => call(saga))),
        ]);
        yield call(completeSignOut, signOutAction);
    }
}
