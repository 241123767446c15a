import assert from 'node:assert/strict';
import { test } from 'node:test';
import { once } from 'lodash-es';
import { startBroker } from '../../dev/broker.js';
import { addMilliseconds } from '../../src/time.js';
import { connectDeviceNetwork } from '../support/deviceNetwork.js';
import { createClient, createSiteWithLock, readDevice } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

/** Returns an array that receives each `open` or `close` packet that the broker accepts. */
function recordLockCommands() {
    const packets = [];
    server.broker.aedes.on('publish', ({ topic, payload, qos, retain }) => {
        const action = topic.endsWith('/command') && JSON.parse(payload).action;
        if (['open', 'close'].includes(action)) packets.push({ action, qos, retain });
    });
    return packets;
}

/** Stops the broker until `end`, which resolves to the lock commands that reach its successor. */
async function startBrokerOutage() {
    const { isConnected } = server.context.devicePublisher;
    const port = Number(new URL(server.broker.url).port);
    const end = once(async () => {
        server.broker = await startBroker({ port });
        const packets = recordLockCommands();
        server.deviceNetwork = await connectDeviceNetwork(server);
        await waitUntil(() => isConnected() && server.consumer.isSubscribed());
        return packets;
    });
    server.cleanupCallbacks.push(end);
    await server.deviceNetwork.stop();
    await server.broker.stop();
    await waitUntil(() => !isConnected() && !server.consumer.isSubscribed());
    return { end };
}

test('a command is published at QoS 0 and is not retained', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const packets = recordLockCommands();

    await site.admin.post(`${lock.path}/commands`, { action: 'open' });

    assert.deepEqual(await waitUntil(() => packets[0]), { action: 'open', qos: 0, retain: false });
});

for (const [remainingMs, expectedActions] of [
    [1, ['open']],
    [0, []],
]) {
    test(`a command with ${remainingMs} ms left is published ${expectedActions.length} times`, async () => {
        const { lock } = await createSiteWithLock(server);
        const expiresAt = addMilliseconds(server.getNow(), remainingMs);

        server.context.devicePublisher.publishCommand(lock.serial, { action: 'open', expiresAt });

        assert.deepEqual(await server.deviceNetwork.getActions(lock), expectedActions);
    });
}

test('a command fails at once while the broker is down', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await startBrokerOutage();

    const { body } = await site.admin.post(`${lock.path}/commands`, { action: 'open' });

    assert.equal(body.status, 'failed');
    assert.equal((await readDevice(site, lock)).pending, false);
});

test('nothing from an outage is delivered when the broker returns', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const outage = await startBrokerOutage();
    await site.admin.post(`${lock.path}/commands`, { action: 'open' });
    // The connection can also drop between a command's commit and its publication.
    server.context.devicePublisher.publishCommand(lock.serial, { action: 'open' });

    const packets = await outage.end();
    await site.admin.post(`${lock.path}/commands`, { action: 'close' });

    await waitUntil(() => packets.some(({ action }) => action === 'close'));
    assert.deepEqual(
        packets.map(({ action }) => action),
        ['close'],
    );
});

test('the health check fails while the broker is down', async () => {
    await startBrokerOutage();

    assert.deepEqual(await createClient(server).get('/health'), {
        status: 503,
        body: { isDatabaseConnected: true, isBrokerConnected: false, hasFailingMail: false },
    });
});
