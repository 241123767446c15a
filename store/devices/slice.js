import { createNextState, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isInterruption } from '../connection/slice';
import { siteAccessEnded } from '../sites/slice';
import { deviceRemoved, deviceStateReceived } from '../socketActions';
import { devicesApi } from './endpoints';

const { getDevice, pairDevice, updateDevice, deleteDevice } = devicesApi.endpoints;
const NO_DEVICES = [];

function chooseNewer(storedDevice, device) {
    return storedDevice?.stateVersion > device.stateVersion ? storedDevice : device;
}

function storeDevice(state, { payload: device }) {
    const site = state.bySiteId[device.siteId];
    if (!site || site.removedIds.includes(device.id)) return;
    const index = site.devices.findIndex(({ id }) => id === device.id);
    if (index === -1) site.devices.push(device);
    else site.devices[index] = chooseNewer(site.devices[index], device);
    if (site.status === 'loading') site.idsReceivedWhileLoading.push(device.id);
}

function removeDevice(state, { siteId, deviceId }) {
    const site = state.bySiteId[siteId];
    if (!site) return;
    site.devices = site.devices.filter(({ id }) => id !== deviceId);
    site.removedIds.push(deviceId);
}

/** Without a connection the states go stale, and the outcome of a pending command is unknown. */
function markStale(state) {
    for (const site of Object.values(state.bySiteId)) {
        site.status = 'stale';
        for (const device of site.devices)
            Object.assign(device, { pending: false, pendingAction: null });
    }
}

export const devicesSlice = createSlice({
    name: 'devices',
    // Holds only the sites that have been opened. `status` is stale, loading, current or failed.
    initialState: { bySiteId: {} },
    reducers: {
        devicesRequested(state, { payload: siteId }) {
            state.bySiteId[siteId] ??= { devices: [], removedIds: [], isLoaded: false };
            Object.assign(state.bySiteId[siteId], {
                status: 'loading',
                idsReceivedWhileLoading: [],
            });
        },
        devicesLoaded(state, { payload: { siteId, devices } }) {
            const site = state.bySiteId[siteId];
            if (!site) return;
            const storedById = new Map(site.devices.map((device) => [device.id, device]));
            const loadedIds = devices.map(({ id }) => id);
            const newlyPaired = site.devices.filter(
                ({ id }) => !loadedIds.includes(id) && site.idsReceivedWhileLoading.includes(id),
            );
            site.devices = devices
                .filter(({ id }) => !site.removedIds.includes(id))
                .map((device) => chooseNewer(storedById.get(device.id), device))
                .concat(newlyPaired);
            Object.assign(site, { status: 'current', isLoaded: true });
        },
        devicesFailed(state, { payload: siteId }) {
            if (state.bySiteId[siteId]) state.bySiteId[siteId].status = 'failed';
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(deviceRemoved, (state, { payload }) => removeDevice(state, payload))
            .addCase(siteAccessEnded, (state, { payload: siteId }) => {
                delete state.bySiteId[siteId];
            })
            .addMatcher(deleteDevice.matchFulfilled, (state, { meta }) =>
                removeDevice(state, meta.arg.originalArgs),
            )
            .addMatcher(
                isAnyOf(
                    deviceStateReceived,
                    getDevice.matchFulfilled,
                    pairDevice.matchFulfilled,
                    updateDevice.matchFulfilled,
                ),
                storeDevice,
            )
            .addMatcher(isInterruption, markStale),
    selectors: {
        selectSiteDevices: (state, siteId) => state.bySiteId[siteId]?.devices ?? NO_DEVICES,
        selectDevice: (state, siteId, deviceId) =>
            state.bySiteId[siteId]?.devices.find(({ id }) => id === deviceId),
        selectDeviceLoadStatus: (state, siteId) => state.bySiteId[siteId]?.status ?? 'stale',
        selectAreDevicesLoaded: (state, siteId) => state.bySiteId[siteId]?.isLoaded ?? false,
    },
});

export const getCacheableDevices = (state) => createNextState(state, markStale);

export const { devicesRequested, devicesLoaded, devicesFailed } = devicesSlice.actions;
export const { selectSiteDevices, selectDevice, selectDeviceLoadStatus, selectAreDevicesLoaded } =
    devicesSlice.selectors;
