import mqtt from 'mqtt';

const KEEPALIVE_SECONDS = 5;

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
