import assert from 'node:assert/strict';
import { test } from 'node:test';
import mqtt from 'mqtt';
import { startBroker } from '../../dev/broker.js';
import { waitUntil } from '../support/waitUntil.js';

test('a QoS 1 message is delivered when a QoS 0 message follows it at once', async (testContext) => {
    const broker = await startBroker();
    const client = await mqtt.connectAsync(broker.url);
    testContext.after(() => client.endAsync(true).then(broker.stop));
    const topics = [];
    client.on('message', (topic) => topics.push(topic));
    await client.subscribeAsync('#', { qos: 1 });

    client.publish('report', '', { qos: 1 });
    client.publish('heartbeat', '', { qos: 0 });

    await waitUntil(() => topics.length === 2);
    assert.deepEqual(topics.sort(), ['heartbeat', 'report']);
});
