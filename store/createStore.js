import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import createSagaMiddleware from 'redux-saga';
import { createApiClient } from '../services/apiClient';
import { api } from './api';
import { requestFailed } from './connection/slice';
import { createRootReducer } from './rootReducer';
import { runRootSaga } from './rootSaga';
import { selectToken, sessionExpired } from './session/slice';

export function createStore(services) {
    const sendRequest = createApiClient({
        apiUrl: services.apiUrl,
        getToken: () => selectToken(store.getState()),
        onUnauthenticated: () => store.dispatch(sessionExpired()),
        onUnreachable: () => store.dispatch(requestFailed()),
    });
    const sagaMiddleware = createSagaMiddleware({
        context: { services, sendRequest, getState: () => store.getState() },
    });
    const store = configureStore({
        reducer: createRootReducer(),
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

    function stop() {
        persistor.pause();
        rootTask.cancel();
        store.dispatch(api.util.resetApiState());
    }

    return { store, persistor, stop };
}
