import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import mqtt from 'mqtt';
import { getDeviceTopic, MESSAGE_TYPES } from '../src/device-link/protocol.js';
import { waitUntil } from '../test/support/waitUntil.js';
import { startMosquitto } from './support/mosquitto.js';

const SERIAL = 'PL-1001';
const OTHER_SERIAL = 'PL-1002';

let broker;
const clients = [];

beforeEach(async () => {
    broker = await startMosquitto({ serials: [SERIAL, OTHER_SERIAL] });
});

afterEach(async () => {
    await Promise.all(clients.splice(0).map((client) => client.endAsync(true)));
    await broker.stop();
});

/** Subscribes to everything, and returns the client with the `topics` that it receives. */
async function connectClient(url, options) {
    const client = mqtt.connect(url, { ca: broker.certificate, reconnectPeriod: 0, ...options });
    clients.push(client);
    const topics = [];
    client.on('message', (topic) => topics.push(topic));
    await new Promise((resolve, reject) => client.once('connect', resolve).on('error', reject));
    await client.subscribeAsync('#', { qos: 1 });
    const publish = (serial, messageType, payload = '{}') =>
        client.publishAsync(getDeviceTopic(serial, messageType), payload, { qos: 1 });
    return { client, topics, publish };
}

const connectDevice = (options) => connectClient(broker.getDeviceUrl(SERIAL), options);

// The broker keeps the order, so each test ends with a permitted message and waits for that one.
const waitForTopics = ({ topics }, count) => waitUntil(() => topics.length >= count && topics);

test('a device publishes on its own topics, and on no other', async () => {
    const observer = await connectClient(broker.fleetUrl);
    const device = await connectDevice();

    for (const messageType of MESSAGE_TYPES) await device.publish(OTHER_SERIAL, messageType);
    for (const messageType of MESSAGE_TYPES) await device.publish(SERIAL, messageType);

    assert.deepEqual(
        await waitForTopics(observer, MESSAGE_TYPES.length),
        MESSAGE_TYPES.map((messageType) => getDeviceTopic(SERIAL, messageType)),
    );
});

test('a device publishes no command, not even to itself', async () => {
    const observer = await connectClient(broker.fleetUrl);
    const device = await connectDevice();

    await device.publish(OTHER_SERIAL, 'command');
    await device.publish(SERIAL, 'command');
    await device.publish(SERIAL, 'report');

    assert.deepEqual(await waitForTopics(observer, 1), [getDeviceTopic(SERIAL, 'report')]);
});

test('a device receives its own commands, and nothing of another device', async () => {
    const device = await connectDevice();
    const otherDevice = await connectClient(broker.getDeviceUrl(OTHER_SERIAL));
    const server = await connectClient(broker.serverUrl);

    await otherDevice.publish(OTHER_SERIAL, 'code-attempt');
    await server.publish(OTHER_SERIAL, 'command');
    await server.publish(SERIAL, 'command');

    assert.deepEqual(await waitForTopics(device, 1), [getDeviceTopic(SERIAL, 'command')]);
});

test("a device with the server's client id does not discard the server's queued reports", async () => {
    const sessionOptions = { clientId: 'palisade-consumer', clean: false };
    const { client } = await connectClient(broker.serverUrl, sessionOptions);
    await client.endAsync();
    const otherDevice = await connectClient(broker.getDeviceUrl(OTHER_SERIAL));
    await otherDevice.publish(OTHER_SERIAL, 'report');

    await connectDevice({ clientId: sessionOptions.clientId });

    const server = await connectClient(broker.serverUrl, sessionOptions);
    assert.deepEqual(await waitForTopics(server, 1), [getDeviceTopic(OTHER_SERIAL, 'report')]);
});

test('a command is not kept for an offline device with a persistent session', async () => {
    const sessionOptions = { clientId: SERIAL, clean: false };
    await (await connectDevice(sessionOptions)).client.endAsync();
    const server = await connectClient(broker.serverUrl);
    await server.client.publishAsync(getDeviceTopic(SERIAL, 'command'), '{}');
    await server.publish(OTHER_SERIAL, 'command');

    const device = await connectDevice(sessionOptions);

    assert.deepEqual(device.topics, []);
});

for (const [description, credentials] of [
    ['without credentials', { username: '', password: '' }],
    ['with a wrong password', { password: 'incorrect' }],
]) {
    test(`a client ${description} is refused`, async () => {
        const url = Object.assign(new URL(broker.getDeviceUrl(SERIAL)), credentials);

        await assert.rejects(connectClient(url.href), /Not authorized/);
    });
}

test('a packet over 4,096 bytes closes the connection', async () => {
    const { client } = await connectDevice();

    client.publish(getDeviceTopic(SERIAL, 'report'), 'x'.repeat(4097));

    assert.ok(await waitUntil(() => !client.connected));
});
