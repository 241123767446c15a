import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMilliseconds, HOUR_MS } from '../../src/time.js';
import {
    createSite,
    createSiteWithLock,
    pairDevice,
    readDevice,
    readEvents,
} from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function readReportedStates(site) {
    return (await readEvents(site, 'stateChanged')).map(({ details }) => details.state).reverse();
}

test('a report sets the state, the telemetry and the last seen time', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await server.advanceTime(HOUR_MS);

    await server.deviceNetwork.report(lock, 'open', { battery: 0, signalStrength: 71 });

    const { state, battery, signalStrength, lastSeen } = await readDevice(site, lock);
    assert.deepEqual(
        [state, battery, signalStrength, lastSeen],
        ['open', 0, 71, server.getNow().toISOString()],
    );
});

test('a report of the current state adds no event', async () => {
    const { site, lock } = await createSiteWithLock(server);

    await server.deviceNetwork.report(lock, 'closed');

    assert.deepEqual(await readReportedStates(site), ['closed']);
});

test('a redelivered report does not undo a later one', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const reportId = randomUUID();
    await server.deviceNetwork.report(lock, 'open', { reportId });
    await server.deviceNetwork.report(lock, 'closed');

    await server.deviceNetwork.report(lock, 'open', { reportId });

    assert.deepEqual(await readReportedStates(site), ['closed', 'open', 'closed']);
});

test('a state that the device type does not have is ignored', async () => {
    const { site, lock } = await createSiteWithLock(server);

    await server.deviceNetwork.report(lock, 'armed');

    assert.equal((await readDevice(site, lock)).state, 'closed');
});

test('a report changes only the device on its channel', async () => {
    const site = await createSite(server);
    const output = { type: 'ioController', serial: 'IO-2001', state: 'off' };
    const firstOutput = await pairDevice(server, site, { ...output, channel: 1 });
    const secondOutput = await pairDevice(server, site, { ...output, channel: 2 });

    await server.deviceNetwork.report(secondOutput, 'on');

    assert.equal((await readDevice(site, firstOutput)).state, 'off');
    assert.equal((await readDevice(site, secondOutput)).state, 'on');
});

test('an event takes the time of a delayed report', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const reportedAt = addMilliseconds(START_TIME, HOUR_MS).toISOString();
    await server.advanceTime(5 * HOUR_MS);

    await server.deviceNetwork.report(lock, 'open', { reportedAt });

    assert.equal((await readEvents(site))[0].at, reportedAt);
});

test('an event is never dated in the future', async () => {
    const { site, lock } = await createSiteWithLock(server);

    await server.deviceNetwork.report(lock, 'open', { reportedAt: '2099-01-01T00:00:00Z' });

    assert.equal((await readEvents(site))[0].at, START_TIME.toISOString());
});

test('an opening without a command id has no actor, even while a command is pending', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await site.admin.post(`${lock.path}/commands`, { action: 'open' });

    await server.deviceNetwork.report(lock, 'open');

    const [{ source, actorUserId }] = await readEvents(site);
    assert.deepEqual([source, actorUserId], ['sensor', null]);
});

test('a command is credited with one opening only', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const { body: command } = await site.admin.post(`${lock.path}/commands`, { action: 'open' });
    await server.deviceNetwork.confirmLastCommand(lock);
    await server.deviceNetwork.report(lock, 'closed');

    await server.deviceNetwork.report(lock, 'open', { commandId: command.id });

    assert.equal((await readEvents(site))[0].actorUserId, null);
});

test('a device cannot confirm the command of another device', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const otherLock = await pairDevice(server, site, { type: 'padlock', state: 'closed' });
    const { body: command } = await site.admin.post(`${lock.path}/commands`, { action: 'open' });

    await server.deviceNetwork.report(otherLock, 'open', { commandId: command.id });

    assert.equal((await readDevice(site, lock)).pending, true);
});
