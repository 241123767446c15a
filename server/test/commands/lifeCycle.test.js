import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '../../src/commands/sendCommand.js';
import { connectSocket } from '../support/connectSocket.js';
import { createSite, pairDevice, readEvents, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createArmingSite() {
    const site = await createSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });
    await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });
    return { site, recorder };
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
    const phone = await connectSocket(server, site.admin);

    await server.advanceTime(COMMAND_TIMEOUT_MS);

    assert.equal((await phone.waitForPayload('command:update')).status, 'timeout');
});
