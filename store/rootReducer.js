import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { createTransform, persistReducer } from 'redux-persist';
import { alertsSlice } from './alerts/slice';
import { api } from './api';
import { commandsSlice } from './commands/slice';
import { connectionSlice } from './connection/slice';
import { devicesSlice, getCacheableDevices } from './devices/slice';
import { feedSlice, getCacheableFeed } from './feed/slice';
import { sessionSlice, signedOut } from './session/slice';
import { getCacheableSites, sitesSlice } from './sites/slice';
import { toastSlice } from './toast/slice';

const CACHE_WRITE_INTERVAL_MS = 500;

const CACHE_FILTERS = {
    sites: getCacheableSites,
    devices: getCacheableDevices,
    feed: getCacheableFeed,
};

const sessionPersistConfig = {
    key: 'session',
    version: 1,
    storage: AsyncStorage,
    whitelist: ['token', 'user'],
    timeout: 0,
};

const cachePersistConfig = {
    key: 'cache',
    version: 1,
    storage: AsyncStorage,
    whitelist: Object.keys(CACHE_FILTERS),
    transforms: [createTransform((state, key) => CACHE_FILTERS[key]?.(state) ?? state)],
    throttle: CACHE_WRITE_INTERVAL_MS,
    timeout: 0,
};

export function createRootReducer() {
    const combinedReducer = combineReducers({
        session: persistReducer(sessionPersistConfig, sessionSlice.reducer),
        connection: connectionSlice.reducer,
        sites: sitesSlice.reducer,
        devices: devicesSlice.reducer,
        commands: commandsSlice.reducer,
        feed: feedSlice.reducer,
        alerts: alertsSlice.reducer,
        toast: toastSlice.reducer,
        [api.reducerPath]: api.reducer,
    });

    function reduceWithSignOut(state, action) {
        const keptState = signedOut.match(action)
            ? { session: state.session, api: state.api }
            : state;
        return combinedReducer(keptState, action);
    }

    return persistReducer(cachePersistConfig, reduceWithSignOut);
}
