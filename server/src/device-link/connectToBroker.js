import mqtt from 'mqtt';

// MQTT.js drops the connection when a ping is unanswered for half of this, and reads the answer
// only after the message in progress, which can wait 6 s for a query. A dead link is noticed within
// one and a half times this, before a command times out.
const KEEPALIVE_SECONDS = 15;

/** Returns a client that reconnects by itself and never queues a QoS 0 message. */
export function connectToBroker(mqttUrl, logger, options) {
    const client = mqtt.connect(mqttUrl, {
        keepalive: KEEPALIVE_SECONDS,
        queueQoSZero: false,
        reconnectOnConnackError: true,
        ...options,
    });
    // Nagle's algorithm would add about 40 ms to each command.
    client.on('connect', () => client.stream.setNoDelay(true));
    client.on('error', (error) => logger.warn({ err: error }, 'MQTT connection failed'));
    return client;
}
