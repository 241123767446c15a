import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import { holdSiteLock } from '../support/databaseFaults.js';
import {
    createSite,
    createSiteWithLock,
    pairDevice,
    readDevice,
    readSite,
} from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { readAlertTypes, readProblemMessages, sendHeartbeat } from './supervisionFixtures.js';

const server = useTestServer();

async function sendClockOffsets(device, offsetsMs) {
    for (const offsetMs of offsetsMs) {
        await sendHeartbeat(server, device, { sentAt: addMilliseconds(server.getNow(), offsetMs) });
    }
}

test('a heartbeat sets the telemetry and the last seen time', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await server.advanceTime(MINUTE_MS);

    await sendHeartbeat(server, lock, { battery: 64, signalStrength: 31 });

    const { battery, signalStrength, lastSeen } = await readDevice(site, lock);
    assert.deepEqual([battery, signalStrength, lastSeen], [64, 31, '2027-01-11T12:01:00.000Z']);
});

test('a routine heartbeat announces nothing', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const { stateVersion } = await readSite(site);

    await sendHeartbeat(server, lock, { battery: 64 });

    assert.equal((await readSite(site)).stateVersion, stateVersion);
});

test('the heartbeat of a controller covers all its channels', async () => {
    const site = await createSite(server);
    const output = { type: 'ioController', serial: 'IO-2001', state: 'off' };
    const lights = await pairDevice(server, site, { ...output, channel: 1 });
    const siren = await pairDevice(server, site, { ...output, channel: 2 });

    await sendHeartbeat(server, output, { signalStrength: 44 });

    assert.equal((await readDevice(site, lights)).signalStrength, 44);
    assert.equal((await readDevice(site, siren)).signalStrength, 44);
});

test('a locked site gets its heartbeat after its lock, and delays no other site', async () => {
    const locked = await createSiteWithLock(server);
    const other = await createSiteWithLock(server);
    const siteLock = await holdSiteLock(server, locked.site);
    await server.deviceNetwork.publish(other.lock, 'heartbeat', {
        sentAt: server.getNow(),
        battery: 70,
    });

    const batch = sendHeartbeat(server, locked.lock, { battery: 60 });
    await siteLock.waitForBlockedQuery();
    assert.equal((await readDevice(other.site, other.lock)).battery, 70);
    assert.equal((await readDevice(locked.site, locked.lock)).battery, null);
    await Promise.all([siteLock.commit(), batch]);

    assert.equal((await readDevice(locked.site, locked.lock)).battery, 60);
});

test('a battery is a problem below 20%', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await sendHeartbeat(server, lock, { battery: 20 });
    assert.deepEqual(await readProblemMessages(site), []);

    await sendHeartbeat(server, lock, { battery: 19 });

    assert.deepEqual(await readProblemMessages(site), ['Gate has a low battery']);
});

test('a battery that fluctuates around 20% alerts once', async () => {
    const { site, lock } = await createSiteWithLock(server);

    for (const battery of [19, 21, 19, 18]) await sendHeartbeat(server, lock, { battery });

    assert.deepEqual(await readAlertTypes(server, site), ['lowBattery']);
});

test('a new battery clears the problem', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await sendHeartbeat(server, lock, { battery: 5 });

    await sendHeartbeat(server, lock, { battery: 100 });

    assert.deepEqual(await readProblemMessages(site), []);
});

for (const [title, offsetsMs, expectedAlertTypes] of [
    ['a clock that is 5 s fast raises no alert', [5000, 5000], []],
    ['a clock that is over 5 s fast alerts once', [5001, 5001], ['clockDrift']],
    [
        'a clock that is over 5 s slow alerts on its second heartbeat',
        [-6000, -6000],
        ['clockDrift'],
    ],
    ['heartbeats that a backlog delayed raise no alert', [-80_000, -20_000, 0], []],
]) {
    test(title, async () => {
        const { site, lock } = await createSiteWithLock(server);

        await sendClockOffsets(lock, offsetsMs);

        assert.deepEqual(await readAlertTypes(server, site), expectedAlertTypes);
    });
}

test('a corrected clock clears the problem', async () => {
    const { site, lock } = await createSiteWithLock(server);

    await sendClockOffsets(lock, [12_000, 0]);

    assert.deepEqual(await readProblemMessages(site), []);
});
