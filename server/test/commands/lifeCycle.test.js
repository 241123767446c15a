import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMAND_TIMEOUT_MS, sendCommand } from '../../src/commands/sendCommand.js';
import { SCHEDULE_CAUSE } from '../../src/events/causes.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { connectSocket } from '../support/connectSocket.js';
import { createSite, pairDevice, readDevice, readEvents, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createArmingSite(state = 'disarmed') {
    const site = await createSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv', state });
    const { body } = await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });
    return { site, recorder, commandId: body.items[0].id };
}

async function readCommandStatus(commandId) {
    const { rows } = await server.context.pool.query('SELECT status FROM commands WHERE id = $1', [
        commandId,
    ]);
    return rows[0].status;
}

test('a site is arming until its recorder reports', async () => {
    const { site } = await createArmingSite();

    assert.equal((await readSite(site)).cctvState, 'arming');
});

test('a site is armed once its recorder confirms', async () => {
    const { site, recorder } = await createArmingSite();

    await server.deviceNetwork.confirmLastCommand(recorder);

    assert.equal((await readSite(site)).cctvState, 'armed');
});

test('a confirmed command is credited to the member who sent it', async () => {
    const { site, recorder } = await createArmingSite();

    await server.deviceNetwork.confirmLastCommand(recorder);

    const [{ source, actorName, details }] = await readEvents(site);
    assert.deepEqual([source, actorName, details.state], ['manual', 'Test Admin', 'armed']);
});

test('members are told of a timeout after 30 seconds', async () => {
    const { site } = await createArmingSite();
    const client = await connectSocket(server, site.admin);

    await server.advanceTime(COMMAND_TIMEOUT_MS);

    const command = await client.waitForPayload(
        'command:update',
        ({ status }) => status !== 'sent',
    );
    assert.equal(command.status, 'timeout');
});

test('a recorder that is already armed confirms', async () => {
    const { recorder, commandId } = await createArmingSite('armed');

    await server.deviceNetwork.confirmLastCommand(recorder);

    assert.equal(await readCommandStatus(commandId), 'confirmed');
});

test('a device error fails the command with its message', async () => {
    const { site, recorder, commandId } = await createArmingSite();

    await server.deviceNetwork.report(recorder, 'disarmed', { commandId, errorMessage: 'No disk' });

    const [{ kind, details }] = await readEvents(site);
    assert.deepEqual(
        [kind, details],
        ['commandFailed', { action: 'arm', errorMessage: 'No disk' }],
    );
});

test('an answer with another state fails the command', async () => {
    const { site, recorder, commandId } = await createArmingSite();

    await server.deviceNetwork.report(recorder, 'disarmed', { commandId });

    assert.equal(await readCommandStatus(commandId), 'failed');
    assert.equal((await readSite(site)).cctvState, 'disarmed');
});

test('a command is pending until its deadline', async () => {
    const { site, recorder } = await createArmingSite();

    await server.advanceTime(COMMAND_TIMEOUT_MS - 1);

    assert.equal((await readDevice(site, recorder)).pending, true);
});

test('a timeout restores the last known state', async () => {
    const { site } = await createArmingSite();

    await server.advanceTime(COMMAND_TIMEOUT_MS);

    assert.equal((await readSite(site)).cctvState, 'disarmed');
});

test('a timeout is recorded once', async () => {
    const { site } = await createArmingSite();

    await server.advanceTime(COMMAND_TIMEOUT_MS);
    await server.advanceTime(COMMAND_TIMEOUT_MS);

    assert.equal((await readEvents(site, 'commandTimedOut')).length, 1);
});

test('after a timeout the state is requested and the command is not sent again', async () => {
    const { recorder } = await createArmingSite();

    await server.advanceTime(COMMAND_TIMEOUT_MS);

    const commands = await server.deviceNetwork.getAllCommands(recorder);
    assert.deepEqual(
        commands.map(({ action }) => action),
        ['reportState', 'arm', 'reportState'],
    );
});

test('a late report sets the state and the command stays timed out', async () => {
    const { site, recorder, commandId } = await createArmingSite();
    await server.advanceTime(COMMAND_TIMEOUT_MS);

    await server.deviceNetwork.confirmLastCommand(recorder);

    assert.equal((await readSite(site)).cctvState, 'armed');
    assert.equal(await readCommandStatus(commandId), 'timeout');
});

test('a late report does not settle a newer command', async () => {
    const { site, recorder, commandId } = await createArmingSite();
    await server.advanceTime(COMMAND_TIMEOUT_MS);
    await site.admin.post(`${site.path}/cctv-commands`, { action: 'disarm' });

    await server.deviceNetwork.report(recorder, 'armed', { commandId });

    assert.equal((await readSite(site)).cctvState, 'disarming');
});

test('a scheduled command supersedes a pending one', async () => {
    const { site, commandId } = await createArmingSite();

    await changeSite(server.context, site.id, (transaction) =>
        sendCommand(transaction, transaction.devices[0], {
            action: 'disarm',
            cause: SCHEDULE_CAUSE,
        }),
    );

    assert.equal(await readCommandStatus(commandId), 'failed');
    assert.equal((await readSite(site)).cctvState, 'disarming');
});
