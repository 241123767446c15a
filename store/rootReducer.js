import { combineReducers } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts/slice';
import { api } from './api';
import { commandsSlice } from './commands/slice';
import { connectionSlice } from './connection/slice';
import { devicesSlice } from './devices/slice';
import { feedSlice } from './feed/slice';
import { persistCache, persistSession } from './persistence';
import { isSessionChange, sessionSlice } from './session/slice';
import { sitesSlice } from './sites/slice';
import { toastSlice } from './toast/slice';

/** Sign-in also resets the slice, because the app can have ended before a sign-out was stored. */
function scopeToSession({ reducer }) {
    return (state, action) => reducer(isSessionChange(action) ? undefined : state, action);
}

export function createRootReducer(cacheWriteIntervalMs) {
    const createCachedReducer = (slice) =>
        persistCache(slice.name, scopeToSession(slice), cacheWriteIntervalMs);

    return combineReducers({
        session: persistSession(sessionSlice.reducer),
        sites: createCachedReducer(sitesSlice),
        devices: createCachedReducer(devicesSlice),
        feed: createCachedReducer(feedSlice),
        connection: scopeToSession(connectionSlice),
        commands: scopeToSession(commandsSlice),
        alerts: scopeToSession(alertsSlice),
        toast: scopeToSession(toastSlice),
        [api.reducerPath]: api.reducer,
    });
}
