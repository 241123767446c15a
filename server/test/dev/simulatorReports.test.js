import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/time.js';
import { waitUntil } from '../support/waitUntil.js';
import { isSecondMessage, startSimulatorFixture } from './simulatorFixture.js';

test('a device sends a snapshot when it connects', async (testContext) => {
    const { waitForBody } = await startSimulatorFixture(testContext);

    const { state, isSnapshot, battery } = await waitForBody('PL-1', 'report');

    assert.deepEqual([state, isSnapshot, battery], ['closed', true, 80]);
});

test('a device sends heartbeats repeatedly', async (testContext) => {
    const { waitForBody } = await startSimulatorFixture(testContext, { heartbeatIntervalMs: 10 });

    const heartbeat = await waitForBody('PL-1', 'heartbeat', isSecondMessage);

    assert.equal(heartbeat.battery, 80);
});

test('a device with stopped heartbeats sends none', async (testContext) => {
    const { simulator, runCommand, getBodies } = await startSimulatorFixture(testContext);

    await simulator.setHeartbeatEnabled('PL-1', false);
    await simulator.setBattery('PL-1', 10);
    await runCommand('PL-1', { action: 'open' });

    assert.deepEqual(getBodies('PL-1', 'heartbeat'), []);
});

test('a wrong clock dates the heartbeat', async (testContext) => {
    const { simulator, waitForBody } = await startSimulatorFixture(testContext);

    await simulator.setClockOffset('PL-1', -10 * MINUTE_MS);

    const { sentAt } = await waitForBody('PL-1', 'heartbeat');
    assert.equal(Math.round((new Date(sentAt) - Date.now()) / MINUTE_MS), -10);
});

test('a power cut publishes the last will, and restoring it announces the device', async (testContext) => {
    const { simulator, getBodies } = await startSimulatorFixture(testContext);

    await simulator.setPower('PL-1', false);
    await simulator.setPower('PL-1', true);

    await waitUntil(() => getBodies('PL-1', 'availability').length === 3);
    assert.deepEqual(getBodies('PL-1', 'availability'), ['online', 'offline', 'online']);
});

test('a change without power arrives as a snapshot', async (testContext) => {
    const { simulator, waitForBody } = await startSimulatorFixture(testContext);
    await simulator.setPower('PL-1', false);

    await simulator.setState('PL-1', 'open');
    await simulator.setPower('PL-1', true);

    const { state, isSnapshot } = await waitForBody('PL-1', 'report', isSecondMessage);
    assert.deepEqual([state, isSnapshot], ['open', true]);
});

test('a restarted recorder comes back disarmed with no command', async (testContext) => {
    const { simulator, waitForBody } = await startSimulatorFixture(testContext);

    await simulator.restartRecorder('CCTV-1');

    const { state, commandId } = await waitForBody('CCTV-1', 'report', isSecondMessage);
    assert.deepEqual([state, commandId], ['disarmed', undefined]);
});

test('a forced lock reports open with its fault', async (testContext) => {
    const { simulator, waitForBody } = await startSimulatorFixture(testContext);

    await simulator.reportFault('PL-1', 'forced');

    const { state, faultType } = await waitForBody('PL-1', 'report', isSecondMessage);
    assert.deepEqual([state, faultType], ['open', 'forced']);
});

test('a state that does not suit the device is refused', async (testContext) => {
    const { simulator } = await startSimulatorFixture(testContext);

    await assert.rejects(simulator.setState('PL-1', 'wet'), /PL-1 cannot be wet/);
});
