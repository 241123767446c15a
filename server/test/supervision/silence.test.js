import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
    createSilenceDetector,
    SILENCE_CHECK_INTERVAL_MS,
    SILENCE_TIMEOUT_MS,
} from '../../src/supervision/silenceDetector.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createSite, pairDevice, readDevice } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';
import { createSiteWithRecorder, sendHeartbeat } from './supervisionFixtures.js';

const server = useTestServer();

beforeEach(() => server.context.pool.query('DELETE FROM listening_intervals'));

/** Starts a leader, and runs it for `durationMs`. */
async function runLeader(durationMs) {
    const detectSilentDevices = createSilenceDetector(server.consumer);
    await detectSilentDevices(server.context);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SILENCE_CHECK_INTERVAL_MS) {
        server.setTime(addMilliseconds(server.getNow(), SILENCE_CHECK_INTERVAL_MS));
        await detectSilentDevices(server.context);
    }
}

const readIsOffline = async (site, device) => (await readDevice(site, device)).isOffline;

test('a device is offline after three missed heartbeats, and not before', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await runLeader(3 * MINUTE_MS);
    assert.equal(await readIsOffline(site, recorder), false);

    await runLeader(5 * SECOND_MS);

    assert.equal(await readIsOffline(site, recorder), true);
});

test('a heartbeat keeps a device online', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await runLeader(2 * MINUTE_MS);

    await sendHeartbeat(server, recorder);
    await runLeader(2 * MINUTE_MS);

    assert.equal(await readIsOffline(site, recorder), false);
});

test('silence with a restart halfway ends offline, with the last state and its age', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');

    await runLeader(95 * SECOND_MS);
    await runLeader(95 * SECOND_MS);

    const { isOffline, state, lastSeen } = await readDevice(site, recorder);
    assert.deepEqual([isOffline, state, lastSeen], [true, 'armed', START_TIME.toISOString()]);
});

test('the downtime of the server marks nobody offline', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await runLeader(MINUTE_MS);

    server.setTime(addMilliseconds(START_TIME, HOUR_MS));
    await runLeader(2 * MINUTE_MS);

    assert.equal(await readIsOffline(site, recorder), false);
});

test('time in which the consumer is disconnected marks nobody offline', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await server.consumer.stop();
    await runLeader(10 * MINUTE_MS);

    await server.restartConsumer();
    await runLeader(MINUTE_MS);

    assert.equal(await readIsOffline(site, recorder), false);
});

test('a report on one channel keeps the other channels online', async () => {
    const site = await createSite(server);
    const output = { type: 'ioController', serial: 'IO-2001', state: 'off' };
    const lights = await pairDevice(server, site, { ...output, channel: 1 });
    const siren = await pairDevice(server, site, { ...output, channel: 2 });
    await runLeader(2 * MINUTE_MS);

    await server.deviceNetwork.report(lights, 'on');
    await runLeader(2 * MINUTE_MS);

    assert.equal(await readIsOffline(site, siren), false);
});

test('a device that has never reported does not go offline', async () => {
    const { site, recorder } = await createSiteWithRecorder(server);

    await runLeader(SILENCE_TIMEOUT_MS);

    assert.equal(await readIsOffline(site, recorder), false);
});
