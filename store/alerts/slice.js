import { createSlice } from '@reduxjs/toolkit';

export const alertsSlice = createSlice({
    name: 'alerts',
    initialState: { isPermissionDenied: false },
    reducers: {
        pushGatewayRegistered(state, { payload: { isPermissionGranted } }) {
            state.isPermissionDenied = !isPermissionGranted;
        },
    },
    selectors: { selectIsPermissionDenied: (state) => state.isPermissionDenied },
});

export const { pushGatewayRegistered } = alertsSlice.actions;
export const { selectIsPermissionDenied } = alertsSlice.selectors;
