import mqtt from 'mqtt';
import { getDeviceTopic } from '../../src/device-link/protocol.js';

const QOS_BY_MESSAGE_TYPE = { report: 1, heartbeat: 0, 'code-attempt': 0 };
const AVAILABILITY_OPTIONS = { qos: 1, retain: true };

/** Opens the MQTT connection of `serial`, and announces it as online. */
export async function connectDevice(serial, { mqttUrl, logger, onCommand }) {
    const availabilityTopic = getDeviceTopic(serial, 'availability');
    const client = await mqtt.connectAsync(mqttUrl, {
        clientId: serial,
        reconnectPeriod: 0,
        will: { topic: availabilityTopic, payload: 'offline', ...AVAILABILITY_OPTIONS },
    });
    client.stream.setNoDelay(true);
    client.on('error', (error) => logger.warn({ err: error, serial }, 'Simulated link failed'));
    client.on('message', async (topic, payload) => {
        try {
            await onCommand(JSON.parse(payload));
        } catch (error) {
            logger.warn({ err: error, serial }, 'Simulated device could not handle a command');
        }
    });
    await client.subscribeAsync(getDeviceTopic(serial, 'command'));
    await client.publishAsync(availabilityTopic, 'online', AVAILABILITY_OPTIONS);

    async function publish(messageType, body) {
        await client.publishAsync(getDeviceTopic(serial, messageType), JSON.stringify(body), {
            qos: QOS_BY_MESSAGE_TYPE[messageType],
        });
    }

    // A forced end sends no DISCONNECT packet, so the broker publishes the last will.
    return { publish, drop: () => client.endAsync(true) };
}
