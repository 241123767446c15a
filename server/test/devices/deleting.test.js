import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket } from '../support/connectSocket.js';
import { createSite, pairDevice, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('a deleted device keeps its history', async () => {
    const site = await createSite(server);
    const device = await pairDevice(server, site, { type: 'padlock', name: 'Gate', state: 'open' });

    await site.admin.delete(device.path);

    const { body } = await site.admin.get(`/events?deviceId=${device.id}`);
    assert.deepEqual(
        body.items.map(({ kind, deviceName }) => `${kind} ${deviceName}`),
        ['deviceDeleted Gate', 'stateChanged Gate', 'devicePaired Gate'],
    );
});

test('a site whose armed recorder is deleted is no longer armed', async () => {
    const site = await createSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv', state: 'armed' });

    await site.admin.delete(recorder.path);

    assert.equal((await readSite(site)).cctvState, 'unknown');
});

test('deleting a device fails its pending command', async () => {
    const site = await createSite(server);
    const lock = await pairDevice(server, site, { type: 'padlock', state: 'closed' });
    await site.admin.post(`${lock.path}/commands`, { action: 'open' });
    const client = await connectSocket(server, site.admin);

    await site.admin.delete(lock.path);

    await client.waitForPayload('device:removed');
    assert.equal(client.getPayloads('command:update').at(-1)?.status, 'failed');
});
