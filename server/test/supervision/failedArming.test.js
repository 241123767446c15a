import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMAND_TIMEOUT_MS, sendCommand } from '../../src/commands/sendCommand.js';
import { createRuleCause } from '../../src/events/causes.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { HOUR_MS } from '../../src/time.js';
import { readAlerts, readEvents } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    createSiteWithRecorder,
    readAlertTypes,
    readProblemMessages,
    runCctvCommand,
    runScheduledAction,
} from './supervisionFixtures.js';

const server = useTestServer();

async function startScheduledArm() {
    const { site, recorder } = await createSiteWithRecorder(server, 'disarmed');
    await runScheduledAction(server, site, 'arm');
    return { site, recorder };
}

async function advanceTimeouts(timeoutCount) {
    for (let index = 0; index < timeoutCount; index += 1) {
        await server.advanceTime(COMMAND_TIMEOUT_MS);
    }
}

test('a scheduled arm that meets a silent recorder is sent three times, as new commands', async () => {
    const { recorder } = await startScheduledArm();

    await advanceTimeouts(5);

    const commands = await server.deviceNetwork.getCommands(recorder);
    assert.deepEqual(
        commands.map(({ action }) => action),
        ['arm', 'arm', 'arm'],
    );
    assert.equal(new Set(commands.map(({ commandId }) => commandId)).size, 3);
});

test('three failed attempts raise one alert and a problem with the time of the first', async () => {
    const { site } = await startScheduledArm();

    await advanceTimeouts(5);

    assert.deepEqual(await readAlerts(server, site), [
        { type: 'armingFailed', message: 'Did not arm at 12:00' },
    ]);
    assert.deepEqual(await readProblemMessages(site), ['Did not arm at 12:00']);
});

test('an arm that is still being tried is not a problem', async () => {
    const { site } = await startScheduledArm();

    await advanceTimeouts(2);

    assert.deepEqual(await readEvents(site, 'problemRaised'), []);
});

test('a confirmed retry ends the attempts without an alert', async () => {
    const { site, recorder } = await startScheduledArm();
    await advanceTimeouts(1);

    await server.deviceNetwork.confirmLastCommand(recorder);
    await advanceTimeouts(3);

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm', 'arm']);
    assert.deepEqual(await readAlertTypes(server, site), []);
});

test('an arm that the recorder refuses is tried again one timeout later', async () => {
    const { recorder } = await startScheduledArm();
    const [{ commandId }] = await server.deviceNetwork.getCommands(recorder);
    await server.deviceNetwork.report(recorder, 'disarmed', { commandId, errorMessage: 'No disk' });
    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm']);

    await advanceTimeouts(1);

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm', 'arm']);
});

test('an arm during a short broker outage is sent once the broker returns', async (testContext) => {
    const { site, recorder } = await createSiteWithRecorder(server, 'disarmed');
    const isConnected = testContext.mock.method(
        server.context.devicePublisher,
        'isConnected',
        () => false,
    );
    await runScheduledAction(server, site, 'arm');

    isConnected.mock.restore();
    await advanceTimeouts(1);

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm']);
});

test('the arm of a rule is retried too', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'disarmed');
    const cause = createRuleCause({ name: 'Gate', state: 'closed' });
    await changeSite(server.context, site.id, (transaction) =>
        sendCommand(transaction, transaction.devices[0], { action: 'arm', cause }),
    );

    await advanceTimeouts(3);

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm', 'arm', 'arm']);
});

test('a newer command ends the retries', async () => {
    const { site, recorder } = await startScheduledArm();
    const [{ commandId }] = await server.deviceNetwork.getCommands(recorder);
    await server.deviceNetwork.report(recorder, 'disarmed', { commandId, errorMessage: 'No disk' });

    await runCctvCommand(server, { site, recorder }, 'disarm');
    await advanceTimeouts(3);

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm', 'disarm']);
});

async function failScheduledDisarm() {
    const fixture = await createSiteWithRecorder(server, 'armed');
    await server.advanceTime(HOUR_MS);
    await runScheduledAction(server, fixture.site, 'disarm');
    await advanceTimeouts(3);
    return fixture;
}

test('a disarm is never retried', async () => {
    const { recorder } = await failScheduledDisarm();

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['disarm']);
});

test('a scheduled disarm that fails is a problem', async () => {
    const { site } = await failScheduledDisarm();

    assert.deepEqual(await readProblemMessages(site), ['Did not disarm at 13:00']);
});

test('a failed arm stays a problem while a member tries again', async () => {
    const { site } = await startScheduledArm();
    await advanceTimeouts(3);

    await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });

    assert.deepEqual(await readProblemMessages(site), ['Did not arm at 12:00']);
});

test('the feed records a failed arm and the arming that clears it', async () => {
    const { site, recorder } = await startScheduledArm();
    await advanceTimeouts(3);

    await runCctvCommand(server, { site, recorder }, 'arm');

    const events = (await readEvents(site)).filter(({ kind }) => kind.startsWith('problem'));
    assert.deepEqual(
        events.map(({ kind, details }) => [kind, details.message]),
        [
            ['problemCleared', 'Did not arm at 12:00'],
            ['problemRaised', 'Did not arm at 12:00'],
        ],
    );
});

test('the next scheduled disarm clears a failed arm', async () => {
    const { site } = await startScheduledArm();
    await advanceTimeouts(3);

    await runScheduledAction(server, site, 'disarm');

    assert.deepEqual(await readProblemMessages(site), []);
});
