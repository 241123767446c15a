import { configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';
import createSagaMiddleware from 'redux-saga';
import { createApiClient } from '../services/apiClient';
import { api } from './api';
import { requestFailed } from './connection/slice';
import { createRootReducer } from './rootReducer';
import { runRootSaga } from './rootSaga';
import { selectToken, sessionExpired } from './session/slice';

// A write serializes about 1 MB for 1,000 sites.
const CACHE_WRITE_INTERVAL_MS = 2000;

export function createStore(services, { cacheWriteIntervalMs = CACHE_WRITE_INTERVAL_MS } = {}) {
    const sendRequest = createApiClient({
        apiUrl: services.apiUrl,
        getToken: () => selectToken(store.getState()),
        onUnauthenticated: () => store.dispatch(sessionExpired()),
        onUnreachable: () => store.dispatch(requestFailed()),
    });
    const flushStorage = () => persistor.flush();
    const sagaMiddleware = createSagaMiddleware({
        context: { services, sendRequest, flushStorage, getState: () => store.getState() },
    });
    const store = configureStore({
        reducer: createRootReducer(cacheWriteIntervalMs),
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: { sendRequest } },
                // Both development checks walk the whole state on every action.
                serializableCheck: false,
                immutableCheck: false,
            }).concat(api.middleware, sagaMiddleware),
    });

    const rootTask = sagaMiddleware.run(runRootSaga);
    const persistor = persistStore(store);
    // Timers stop in the background, where the system can end the app without notice.
    const appStateSubscription = AppState.addEventListener('change', flushStorage);

    function stop() {
        appStateSubscription.remove();
        persistor.pause();
        rootTask.cancel();
        store.dispatch(api.util.resetApiState());
    }

    return { store, persistor, stop };
}
