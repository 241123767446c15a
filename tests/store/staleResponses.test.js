import { devicesLoaded, devicesRequested, devicesSlice } from '../../store/devices/slice';
import { feedPageLoaded, feedPageRequested, feedSlice, getFeedKey } from '../../store/feed/slice';
import { sitesLoaded, sitesSlice } from '../../store/sites/slice';
import {
    deviceRemoved,
    deviceStateReceived,
    eventReceived,
    siteStateReceived,
} from '../../store/socketActions';
import { buildDevice, buildEvent, buildSite } from '../support/records';

const site = buildSite({ cctvState: 'armed' });
const gate = buildDevice(site);

const reduceActions = (slice, actions) => actions.reduce(slice.reducer, undefined);

function loadDevicesAround(socketAction, devices) {
    const state = reduceActions(devicesSlice, [
        devicesRequested(site.id),
        socketAction,
        devicesLoaded({ siteId: site.id, devices }),
    ]);
    return state.bySiteId[site.id].devices;
}

function loadFeedAround(liveEvent, items) {
    const filter = {};
    const state = reduceActions(feedSlice, [
        feedPageRequested({ filter }),
        eventReceived(liveEvent),
        feedPageLoaded({ filter, page: { items, nextCursor: null } }),
    ]);
    return state.byKey[getFeedKey(filter)].events;
}

test('a slow site list does not overwrite a newer CCTV state', () => {
    const update = siteStateReceived({
        id: site.id,
        name: site.name,
        cctvState: 'disarmed',
        stateVersion: 2,
    });

    const state = reduceActions(sitesSlice, [update, sitesLoaded([site])]);

    expect(state.byId[site.id]).toMatchObject({
        cctvState: 'disarmed',
        permissions: site.permissions,
    });
});

test('a slow device list does not overwrite a newer state', () => {
    const devices = loadDevicesAround(
        deviceStateReceived({ ...gate, state: 'open', stateVersion: 2 }),
        [gate],
    );

    expect(devices[0].state).toBe('open');
});

test('a slow device list does not bring back a deleted device', () => {
    expect(
        loadDevicesAround(deviceRemoved({ siteId: site.id, deviceId: gate.id }), [gate]),
    ).toEqual([]);
});

test('a slow device list does not drop a newly paired device', () => {
    expect(loadDevicesAround(deviceStateReceived(gate), [])).toEqual([gate]);
});

test('a slow feed page does not drop a live event', () => {
    const [olderEvent, liveEvent] = [buildEvent(gate), buildEvent(gate)];

    expect(loadFeedAround(liveEvent, [olderEvent])).toEqual([liveEvent, olderEvent]);
});

test('an event that is both live and in the page is listed once', () => {
    const event = buildEvent(gate);

    expect(loadFeedAround(event, [event])).toEqual([event]);
});

test('a late report is listed at its own time', () => {
    const [recentEvent, lateEvent] = [
        buildEvent(gate),
        buildEvent(gate, { at: '2026-01-01T00:00:00.000Z' }),
    ];

    expect(loadFeedAround(lateEvent, [recentEvent])).toEqual([recentEvent, lateEvent]);
});
