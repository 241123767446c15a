import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer, REHYDRATE } from 'redux-persist';
import { all, take } from 'redux-saga/effects';
import { getCacheableDevices } from './devices/slice';
import { getCacheableFeeds } from './feed/slice';

// Increment when the shape of a cached slice changes. A cache of another version is discarded.
const CACHE_VERSION = 1;

// Each slice has its own row, because Android cannot read a row larger than 2 MB.
const CACHE_OPTIONS_BY_KEY = {
    sites: {},
    devices: {
        transforms: [createTransform(getCacheableDevices, null, { whitelist: ['bySiteId'] })],
    },
    feed: {
        whitelist: ['byKey'],
        transforms: [createTransform(getCacheableFeeds, null, { whitelist: ['byKey'] })],
    },
};
const SESSION_KEY = 'session';

// With a timeout, a slow read would be taken for empty storage and overwritten.
const STORAGE_OPTIONS = { storage: AsyncStorage, timeout: 0 };

async function discardOtherVersion(storedState, version) {
    return storedState?._persist?.version === version ? storedState : undefined;
}

export function persistSession(reducer) {
    return persistReducer(
        { ...STORAGE_OPTIONS, key: SESSION_KEY, version: 1, whitelist: ['token', 'user'] },
        reducer,
    );
}

/** Stores the slice `key`, to show on a start without a connection. */
export function persistCache(key, reducer, writeIntervalMs) {
    const config = {
        ...STORAGE_OPTIONS,
        ...CACHE_OPTIONS_BY_KEY[key],
        key,
        version: CACHE_VERSION,
        migrate: discardOtherVersion,
        throttle: writeIntervalMs,
    };
    return persistReducer(config, reducer);
}

export function* waitForRehydration() {
    const keys = [SESSION_KEY, ...Object.keys(CACHE_OPTIONS_BY_KEY)];
    yield all(keys.map((key) => take((action) => action.type === REHYDRATE && action.key === key)));
}
