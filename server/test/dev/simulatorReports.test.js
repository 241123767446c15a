import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/time.js';
import { waitUntil } from '../support/waitUntil.js';
import { startSimulatorFixture } from './simulatorFixture.js';

const isSecondMessage = (body, index) => index === 1;

test('a device sends a snapshot when it connects', async (t) => {
    const { waitForBody } = await startSimulatorFixture(t);

    const { state, isSnapshot, battery } = await waitForBody('PL-1', 'report');

    assert.deepEqual([state, isSnapshot, battery], ['closed', true, 80]);
});

test('a device sends heartbeats repeatedly', async (t) => {
    const { waitForBody } = await startSimulatorFixture(t, { heartbeatIntervalMs: 10 });

    const heartbeat = await waitForBody('PL-1', 'heartbeat', isSecondMessage);

    assert.equal(heartbeat.battery, 80);
});

test('a device with stopped heartbeats sends none', async (t) => {
    const { simulator, runCommand, getBodies } = await startSimulatorFixture(t);

    await simulator.setHeartbeatEnabled('PL-1', false);
    await simulator.setBattery('PL-1', 10);
    await runCommand('PL-1', { action: 'open' });

    assert.deepEqual(getBodies('PL-1', 'heartbeat'), []);
});

test('a wrong clock dates the heartbeat', async (t) => {
    const { simulator, waitForBody } = await startSimulatorFixture(t);

    await simulator.setClockOffset('PL-1', -10 * MINUTE_MS);

    const { sentAt } = await waitForBody('PL-1', 'heartbeat');
    assert.equal(Math.round((new Date(sentAt) - Date.now()) / MINUTE_MS), -10);
});

test('a power cut publishes the last will, and restoring it announces the device', async (t) => {
    const { simulator, getBodies } = await startSimulatorFixture(t);

    await simulator.setPower('PL-1', false);
    await simulator.setPower('PL-1', true);

    await waitUntil(() => getBodies('PL-1', 'availability').length === 3);
    assert.deepEqual(getBodies('PL-1', 'availability'), ['online', 'offline', 'online']);
});

test('a change without power arrives as a snapshot', async (t) => {
    const { simulator, waitForBody } = await startSimulatorFixture(t);
    await simulator.setPower('PL-1', false);

    await simulator.setState('PL-1', 'open');
    await simulator.setPower('PL-1', true);

    const { state, isSnapshot } = await waitForBody('PL-1', 'report', isSecondMessage);
    assert.deepEqual([state, isSnapshot], ['open', true]);
});

test('a restarted recorder comes back disarmed with no command', async (t) => {
    const { simulator, waitForBody } = await startSimulatorFixture(t);

    await simulator.restartRecorder('CCTV-1');

    const { state, commandId } = await waitForBody('CCTV-1', 'report', isSecondMessage);
    assert.deepEqual([state, commandId], ['disarmed', undefined]);
});

test('a forced lock reports open with its fault', async (t) => {
    const { simulator, waitForBody } = await startSimulatorFixture(t);

    await simulator.reportFault('PL-1', 'forced');

    const { state, faultType } = await waitForBody('PL-1', 'report', isSecondMessage);
    assert.deepEqual([state, faultType], ['open', 'forced']);
});

test('a state that does not suit the device is refused', async (t) => {
    const { simulator } = await startSimulatorFixture(t);

    await assert.rejects(simulator.setState('PL-1', 'wet'), /PL-1 cannot be wet/);
});
