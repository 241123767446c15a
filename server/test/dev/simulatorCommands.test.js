import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSecondMessage, startSimulatorFixture } from './simulatorFixture.js';

const listAnsweredStates = (reports) =>
    reports.filter(({ commandId }) => commandId).map(({ state }) => state);

test('a command is answered with its id and the new state', async (testContext) => {
    const { runCommand } = await startSimulatorFixture(testContext);

    const report = await runCommand('PL-1', { action: 'open' });

    assert.equal(report.state, 'open');
});

test('a command changes only its own channel', async (testContext) => {
    const { simulator, runCommand } = await startSimulatorFixture(testContext);

    await runCommand('IO-1', { action: 'on', channel: 2 });

    const channels = simulator.getDevices().filter(({ serial }) => serial === 'IO-1');
    assert.deepEqual(
        channels.map(({ state }) => state),
        ['off', 'on'],
    );
});

test('an expired command is ignored', async (testContext) => {
    const { sendCommand, runCommand, getBodies } = await startSimulatorFixture(testContext);

    await sendCommand('PL-1', { action: 'open', expiresAt: new Date(Date.now() - 1) });
    await runCommand('PL-1', { action: 'close' });

    assert.deepEqual(listAnsweredStates(getBodies('PL-1', 'report')), ['closed']);
});

test('a repeated command is ignored', async (testContext) => {
    const { sendCommand, runCommand, getBodies } = await startSimulatorFixture(testContext);
    const command = await sendCommand('PL-1', { action: 'open' });

    await sendCommand('PL-1', command);
    await runCommand('PL-1', { action: 'close' });

    assert.deepEqual(listAnsweredStates(getBodies('PL-1', 'report')), ['open', 'closed']);
});

test('a silent device does not answer', async (testContext) => {
    const { simulator, sendCommand, runCommand, getBodies } =
        await startSimulatorFixture(testContext);
    simulator.setMode('PL-1', 'silent');

    await sendCommand('PL-1', { action: 'open' });
    // An answer from the lock would precede that of this later command.
    await runCommand('CCTV-1', { action: 'disarm' });

    assert.deepEqual(listAnsweredStates(getBodies('PL-1', 'report')), []);
});

test('a failing device answers with an error and keeps its state', async (testContext) => {
    const { simulator, runCommand } = await startSimulatorFixture(testContext);
    simulator.setMode('PL-1', 'failing');

    const { state, errorMessage } = await runCommand('PL-1', { action: 'open' });

    assert.deepEqual([state, errorMessage], ['closed', 'The device reported a hardware fault.']);
});

test('reportState is answered with a snapshot', async (testContext) => {
    const { sendCommand, waitForBody } = await startSimulatorFixture(testContext);

    await sendCommand('PL-1', { action: 'reportState' });

    const report = await waitForBody('PL-1', 'report', isSecondMessage);
    assert.equal(report.isSnapshot, true);
});

for (const [action, expectedResult] of [
    ['open', 'opened'],
    ['rejectCode', 'rejected'],
]) {
    test(`a keypad shows ${expectedResult} when the server answers ${action}`, async (testContext) => {
        const { simulator, sendCommand, waitForBody } = await startSimulatorFixture(testContext);

        const result = simulator.enterCode('PL-1', '00421700');
        await waitForBody('PL-1', 'code-attempt', ({ code }) => code === '00421700');
        await sendCommand('PL-1', { action });

        assert.equal(await result, expectedResult);
    });
}

test('a keypad stops waiting after its timeout', async (testContext) => {
    const { simulator } = await startSimulatorFixture(testContext, { keypadTimeoutMs: 0 });

    assert.equal(await simulator.enterCode('PL-1', '12345678'), 'unanswered');
});
