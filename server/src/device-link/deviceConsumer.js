import pRetry from 'p-retry';
import { connectToBroker } from './connectToBroker.js';
import { handleDeviceMessage } from './handleDeviceMessage.js';
import { getDeviceTopic, MESSAGE_TYPES, parseDeviceMessage } from './protocol.js';

// Every instance uses this id, so the next leader resumes the same persistent session.
const CLIENT_ID = 'palisade-consumer';
const RETRY_OPTIONS = { forever: true, minTimeout: 100, maxTimeout: 1000 };

/** Handles device messages one at a time. The broker gets each PUBACK after the commit. */
export function startDeviceConsumer(context) {
    const { settings, logger } = context;
    const stopController = new AbortController();
    const client = connectToBroker(settings.mqttUrl, logger, {
        clientId: CLIENT_ID,
        clean: false,
        resubscribe: false,
    });

    async function consumePacket({ topic, payload, retain }) {
        let message;
        try {
            message = parseDeviceMessage(topic, payload);
        } catch (error) {
            logger.warn({ topic }, `Ignored a malformed device message: ${error.message}`);
            return;
        }
        if (retain && message.messageType !== 'availability') return;
        await pRetry(() => handleDeviceMessage(context, message), {
            ...RETRY_OPTIONS,
            signal: stopController.signal,
            onFailedAttempt: (error) =>
                logger.error({ err: error, topic }, 'Device message failed'),
        });
    }

    // An error passed to `done` withholds the PUBACK, so the broker delivers the message again.
    client.handleMessage = (packet, done) => consumePacket(packet).then(() => done(), done);
    client.on('connect', () => {
        const topics = MESSAGE_TYPES.map((messageType) => getDeviceTopic('+', messageType));
        client.subscribe(topics, { qos: 1 }, (error) => {
            if (error) logger.error({ err: error }, 'Subscription to device topics failed');
        });
    });

    return {
        async stop() {
            stopController.abort();
            await client.endAsync(true);
        },
    };
}
