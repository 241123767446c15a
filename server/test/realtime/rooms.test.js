import assert from 'node:assert/strict';
import { test } from 'node:test';
import { map } from 'lodash-es';
import { appendAndReceiveEvent, appendEvents } from '../support/appendEvents.js';
import { connectPushGateway, connectSocket, openSocket } from '../support/connectSocket.js';
import { startDatabaseOutage } from '../support/databaseFaults.js';
import { addMember, createSite, pairDevice } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

for (const token of [undefined, 'unknown', { hash: 1 }]) {
    test(`a handshake with the token ${JSON.stringify(token)} is refused`, async () => {
        const socket = openSocket(server, { token });

        const error = await new Promise((resolve) => socket.once('connect_error', resolve));

        assert.equal(error.data.errorCode, 'unauthenticated');
    });
}

test('another member sees each step of a command', async () => {
    const site = await createSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });
    const client = await connectSocket(server, await addMember(server, site, { level: 'user' }));

    await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });
    await server.deviceNetwork.confirmLastCommand(recorder);

    await client.waitForPayload('site:cctv', ({ cctvState }) => cctvState === 'armed');
    assert.deepEqual(map(client.getPayloads('command:update'), 'status'), ['sent', 'confirmed']);
    assert.deepEqual(map(client.getPayloads('device:state'), 'pending'), [true, false]);
    assert.deepEqual(map(client.getPayloads('site:cctv'), 'cctvState'), ['arming', 'armed']);
});

test('a live event equals its record in the feed', async () => {
    const site = await createSite(server);
    const client = await connectSocket(server, site.admin);

    await pairDevice(server, site, { type: 'padlock' });

    const { body } = await site.admin.get('/events');
    assert.deepEqual(await client.waitForPayload('event:new'), body.items[0]);
});

test('nothing arrives from the site of another member', async () => {
    const site = await createSite(server);
    const otherSite = await createSite(server);
    const client = await connectSocket(server, site.admin);

    await pairDevice(server, otherSite, { type: 'padlock', state: 'open' });

    await appendAndReceiveEvent(server, client, site);
    assert.ok(!JSON.stringify(client.messages).includes(otherSite.id));
});

test('an open socket joins the room of a site that its user creates', async () => {
    const { admin } = await createSite(server);
    const client = await connectSocket(server, admin);

    const newSite = await createSite(server, { admin });
    await appendEvents(server, newSite);

    assert.equal((await client.waitForPayload('event:new')).siteId, newSite.id);
});

test('a push gateway gets alerts and nothing else, from a new site too', async () => {
    const { admin } = await createSite(server);
    const gateway = await connectPushGateway(server, admin);

    const site = await createSite(server, { admin });
    await pairDevice(server, site, { type: 'floodSensor', state: 'wet' });
    await admin.delete('/auth/session');

    await gateway.waitForPayload('session:ended');
    assert.deepEqual(map(gateway.messages, 'name'), ['replay:end', 'alert:push', 'session:ended']);
});

test('members are told that their site was deleted', async () => {
    const site = await createSite(server);
    const client = await connectSocket(server, await addMember(server, site, { level: 'user' }));

    await site.admin.delete(site.path);

    assert.equal((await client.waitForPayload('site:removed')).siteId, site.id);
});

test('a socket is closed when the listener drops, and replays when it returns', async () => {
    const site = await createSite(server);
    const client = await connectSocket(server, site.admin, { [site.id]: null });

    const outage = await startDatabaseOutage(server);
    await waitUntil(() => client.socket.disconnected);
    await outage.end();
    const [event] = await appendEvents(server, site);

    assert.equal((await client.waitForPayload('event:new')).id, event.id);
});

test('a client whose handshake meets a database outage keeps reconnecting', async () => {
    const { admin } = await createSite(server);
    const outage = await startDatabaseOutage(server);
    const socket = openSocket(server, { token: admin.token });
    await waitUntil(() => server.logLines.some((line) => line.includes('Socket handshake failed')));

    await outage.end();

    assert.ok(await waitUntil(() => socket.connected));
});
