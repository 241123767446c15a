import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
    name: 'connection',
    // `online` means that the socket is connected and the sites have been reloaded since.
    initialState: { status: 'connecting', clockOffsetMs: 0 },
    reducers: {
        reconnectRequested(state) {
            if (state.status === 'online') state.status = 'connecting';
        },
        connectionEstablished(state, { payload: { clockOffsetMs } }) {
            state.status = 'online';
            state.clockOffsetMs = clockOffsetMs;
        },
        connectionLost(state) {
            state.status = 'offline';
        },
    },
    selectors: {
        selectConnectionStatus: (state) => state.status,
        selectIsOnline: (state) => state.status === 'online',
        selectIsOffline: (state) => state.status === 'offline',
        /** The server's clock minus the phone's. */
        selectClockOffsetMs: (state) => state.clockOffsetMs,
    },
});

export const requestFailed = createAction('connection/requestFailed');

export const { reconnectRequested, connectionEstablished, connectionLost } =
    connectionSlice.actions;
export const { selectConnectionStatus, selectIsOnline, selectIsOffline, selectClockOffsetMs } =
    connectionSlice.selectors;

/** Matches the actions after which socket messages can be missed. */
export const isInterruption = isAnyOf(connectionLost, reconnectRequested);
