import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isInterruption } from '../connection/slice';
import { siteAccessEnded } from '../sites/slice';
import { deviceRemoved, deviceStateReceived } from '../socketActions';
import { devicesApi } from './endpoints';

const { getDevice, pairDevice, updateDevice, deleteDevice } = devicesApi.endpoints;
const NO_DEVICES = [];
const MAX_CACHED_DEVICE_COUNT = 2000;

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

/**
 * Without a connection the outcome of a pending command is unknown. `stateVersion` is reset because
 * a server that was restored from a backup reports lower versions.
 */
function markStale(state) {
    for (const site of Object.values(state.bySiteId)) {
        site.status = 'stale';
        for (const device of site.devices)
            Object.assign(device, { pending: false, pendingAction: null, stateVersion: 0 });
    }
}

export const devicesSlice = createSlice({
    name: 'devices',
    // Holds the sites that have been opened, the most recently requested last.
    // `status` is stale, loading, current or failed.
    initialState: { bySiteId: {} },
    reducers: {
        devicesRequested(state, { payload: siteId }) {
            const site = state.bySiteId[siteId] ?? { devices: [], removedIds: [], isLoaded: false };
            delete state.bySiteId[siteId];
            state.bySiteId[siteId] = { ...site, status: 'loading', idsReceivedWhileLoading: [] };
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

/** Keeps the most recently requested sites, up to `MAX_CACHED_DEVICE_COUNT` devices in all. */
export function getCacheableDevices(bySiteId) {
    const entries = Object.entries(bySiteId);
    let deviceCount = entries.reduce((total, [, site]) => total + site.devices.length, 0);
    while (deviceCount > MAX_CACHED_DEVICE_COUNT) {
        const [, oldestSite] = entries.shift();
        deviceCount -= oldestSite.devices.length;
    }
    return Object.fromEntries(entries);
}

export const { devicesRequested, devicesLoaded, devicesFailed } = devicesSlice.actions;
export const { selectSiteDevices, selectDevice, selectDeviceLoadStatus, selectAreDevicesLoaded } =
    devicesSlice.selectors;
