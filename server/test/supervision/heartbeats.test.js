import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import { holdSiteLock } from '../support/databaseFaults.js';
import { createSite, pairDevice, readDevice, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { pairGate, readAlertTypes, readProblemMessages, sendHeartbeat } from './fixtures.js';

const server = useTestServer();

async function createSiteWithGate() {
    const site = await createSite(server);
    return { site, gate: await pairGate(server, site) };
}

async function sendClockOffsets(device, offsetsMs) {
    for (const offsetMs of offsetsMs) {
        await sendHeartbeat(server, device, { sentAt: addMilliseconds(server.getNow(), offsetMs) });
    }
}

test('a heartbeat sets the telemetry and the last seen time', async () => {
    const { site, gate } = await createSiteWithGate();
    await server.advanceTime(MINUTE_MS);

    await sendHeartbeat(server, gate, { battery: 64, signalStrength: 31 });

    const { battery, signalStrength, lastSeen } = await readDevice(site, gate);
    assert.deepEqual([battery, signalStrength, lastSeen], [64, 31, '2027-01-11T12:01:00.000Z']);
});

test('a routine heartbeat announces nothing', async () => {
    const { site, gate } = await createSiteWithGate();
    const { stateVersion } = await readSite(site);

    await sendHeartbeat(server, gate, { battery: 64 });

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
    const locked = await createSiteWithGate();
    const other = await createSiteWithGate();
    const siteLock = await holdSiteLock(server, locked.site);
    await server.deviceNetwork.publish(other.gate, 'heartbeat', {
        sentAt: server.getNow(),
        battery: 70,
    });

    const batch = sendHeartbeat(server, locked.gate, { battery: 60 });
    await siteLock.waitForBlockedQuery();
    assert.equal((await readDevice(other.site, other.gate)).battery, 70);
    assert.equal((await readDevice(locked.site, locked.gate)).battery, null);
    await Promise.all([siteLock.commit(), batch]);

    assert.equal((await readDevice(locked.site, locked.gate)).battery, 60);
});

test('a battery is a problem below 20%', async () => {
    const { site, gate } = await createSiteWithGate();
    await sendHeartbeat(server, gate, { battery: 20 });
    assert.deepEqual(await readProblemMessages(site), []);

    await sendHeartbeat(server, gate, { battery: 19 });

    assert.deepEqual(await readProblemMessages(site), ['Gate has a low battery']);
});

test('a battery that fluctuates around 20% alerts once', async () => {
    const { site, gate } = await createSiteWithGate();

    for (const battery of [19, 21, 19, 18]) await sendHeartbeat(server, gate, { battery });

    assert.deepEqual(await readAlertTypes(server, site), ['lowBattery']);
});

test('a new battery clears the problem', async () => {
    const { site, gate } = await createSiteWithGate();
    await sendHeartbeat(server, gate, { battery: 5 });

    await sendHeartbeat(server, gate, { battery: 100 });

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
        const { site, gate } = await createSiteWithGate();

        await sendClockOffsets(gate, offsetsMs);

        assert.deepEqual(await readAlertTypes(server, site), expectedAlertTypes);
    });
}

test('a corrected clock clears the problem', async () => {
    const { site, gate } = await createSiteWithGate();

    await sendClockOffsets(gate, [12_000, 0]);

    assert.deepEqual(await readProblemMessages(site), []);
});
