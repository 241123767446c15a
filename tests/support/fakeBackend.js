import { randomUUID } from 'node:crypto';
import { ACTIONS } from '../../constants/devices';
import { startFakeRealtimeServer } from '../../dev/fakeRealtimeServer';
import { buildPreferences } from './alertRecords';
import { addCleanupCallback } from './cleanup';
import { startFakeApi } from './fakeApi';
import { buildEvent, buildUser } from './records';

const EVENT_PAGE_SIZE = 50;

/**
 * The server as the app sees it: REST, and the realtime stand-in. `handlers` adds or replaces
 * operations, and can be changed during a test.
 */
export async function startFakeBackend({
    user = buildUser(),
    sites = [],
    devices = [],
    events = [],
    alerts = [],
    handlers: testHandlers,
}) {
    const preferences = buildPreferences();
    const findSite = (siteId) => sites.find(({ id }) => id === siteId);
    const findDevice = (deviceId) => devices.find(({ id }) => id === deviceId);

    /** Changes the stored site, and announces it. */
    function updateSite(site, changes) {
        Object.assign(site, changes, { stateVersion: site.stateVersion + 1 });
        const { level, permissions, rtspUrl, hasRtspCredentials, ...sharedState } = site;
        realtime.emit('site:cctv', sharedState);
        return site;
    }

    function updateDevice(device, changes) {
        Object.assign(device, changes, { stateVersion: device.stateVersion + 1 });
        realtime.emit('device:state', device);
        return device;
    }

    function sendCommand(device, action) {
        const site = findSite(device.siteId);
        const cause = { source: 'manual', actorUserId: user.id, actorName: user.displayName };
        const command = {
            id: randomUUID(),
            siteId: site.id,
            deviceId: device.id,
            deviceName: device.name,
            action,
            source: 'manual',
            requestedBy: user.id,
            status: 'sent',
            errorMessage: null,
            createdAt: new Date().toISOString(),
        };
        updateDevice(device, { pending: true, pendingAction: action });
        if (device.type === 'cctv') updateSite(site, { cctvState: `${action}ing` });

        realtime.runCommand(command, ({ status }) => {
            const state = status === 'confirmed' ? ACTIONS[action].state : device.state;
            updateDevice(device, { state, pending: false, pendingAction: null });
            if (status === 'confirmed') realtime.emitEvent(buildEvent(device, cause));
            if (device.type === 'cctv') updateSite(site, { cctvState: state });
        });
        return command;
    }

    function listEvents({ query: { siteId, deviceId, cursor } }) {
        const matches = realtime.events
            .filter(
                (event) =>
                    (!siteId || event.siteId === siteId) &&
                    (!deviceId || event.deviceId === deviceId),
            )
            .reverse();
        const remaining = matches.slice(matches.findIndex(({ id }) => id === cursor) + 1);
        const items = remaining.slice(0, EVENT_PAGE_SIZE);
        return { items, nextCursor: remaining.length > items.length ? items.at(-1).id : null };
    }

    const handlers = {
        getAuthProvider: () => ({ issuer: 'https://id.example.com', clientId: 'palisade' }),
        createSession: () => ({ token: 'test-token', user }),
        deleteSession: () => undefined,
        getCurrentUser: () => user,
        listSites: () => ({ items: sites }),
        updateSite: ({ params, body }) => updateSite(findSite(params.siteId), body),
        listDevices: ({ params }) => ({
            items: devices.filter(({ siteId }) => siteId === params.siteId),
        }),
        getDevice: ({ params }) => findDevice(params.deviceId),
        sendDeviceCommand: ({ params, body }) =>
            sendCommand(findDevice(params.deviceId), body.action),
        sendCctvCommand: ({ params, body }) => ({
            items: devices
                .filter(({ siteId, type }) => siteId === params.siteId && type === 'cctv')
                .map((recorder) => sendCommand(recorder, body.action)),
        }),
        listEvents,
        listAlerts: () => ({
            items: alerts,
            unacknowledgedCount: alerts.filter((alert) => !alert.acknowledgedAt).length,
        }),
        getNotificationPreferences: () => preferences,
        updateNotificationPreferences: ({ body }) => Object.assign(preferences, body),
        ...testHandlers,
    };
    const api = await startFakeApi(handlers);
    const realtime = startFakeRealtimeServer(api.httpServer);
    realtime.events.push(...events);
    for (const event of events) findSite(event.siteId).lastEventId = event.id;

    addCleanupCallback(async () => {
        api.httpServer.closeAllConnections();
        await realtime.stop();
        expect(api.contractErrors).toEqual([]);
    });

    return {
        url: api.url,
        getRequests: api.getRequests,
        handlers,
        realtime,
        user,
        sites,
        devices,
        alerts,
        preferences,
        updateSite,
        updateDevice,
    };
}
