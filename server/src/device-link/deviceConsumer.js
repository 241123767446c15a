import pRetry from 'p-retry';
import { DomainError } from '../errors.js';
import { connectToBroker } from './connectToBroker.js';
import { createMessageLimiter } from './createMessageLimiter.js';
import { handleDeviceMessage } from './handleDeviceMessage.js';
import { getDeviceTopic, MESSAGE_TYPES, parseDeviceMessage } from './protocol.js';

// Every instance uses this id, so the next leader resumes the same persistent session.
const CLIENT_ID = 'palisade-consumer';
const RETRY_OPTIONS = { forever: true, minTimeout: 100, maxTimeout: 1000 };
const PERMANENT_ERROR_TYPES = [DomainError, TypeError, RangeError, ReferenceError];
// PostgreSQL's classes for data exceptions and constraint violations.
const PERMANENT_SQLSTATE_PATTERN = /^2[23]/;

/** A permanent error recurs on every retry, which would block the messages of all other devices. */
function isPermanentError(error) {
    return (
        PERMANENT_ERROR_TYPES.some((errorType) => error instanceof errorType) ||
        PERMANENT_SQLSTATE_PATTERN.test(error.code)
    );
}

/** Handles device messages one at a time. The broker gets each PUBACK after the commit. */
export function startDeviceConsumer(context) {
    const { settings, logger } = context;
    const admitMessage = createMessageLimiter(logger);
    let isStopped = false;
    let isSubscribed = false;
    let lastCompletion = Promise.resolve();
    const client = connectToBroker(settings.mqttUrl, logger, {
        clientId: CLIENT_ID,
        clean: false,
        resubscribe: false,
    });

    async function handleWithRetries(message, topic) {
        try {
            await pRetry(() => handleDeviceMessage(context, message), {
                ...RETRY_OPTIONS,
                shouldRetry: (error) => !isStopped && !isPermanentError(error),
                onFailedAttempt: (error) =>
                    logger.error({ err: error, topic }, 'Device message failed'),
            });
        } catch (error) {
            if (!isPermanentError(error)) throw error;
            logger.error({ err: error, topic }, 'Skipped a device message that cannot be applied');
        }
    }

    async function consumePacket({ topic, payload, retain }) {
        if (isStopped) throw new Error('Consumer is stopped');
        let message;
        try {
            message = parseDeviceMessage(topic, payload);
        } catch (error) {
            logger.warn({ topic }, `Ignored a malformed device message: ${error.message}`);
            return;
        }
        if (retain && message.messageType !== 'availability') return;
        if (await admitMessage(message)) await handleWithRetries(message, topic);
    }

    // An error passed to `done` withholds the PUBACK, so the broker delivers the message again.
    // MQTT.js serialises packets within a connection only; the chain also does so across reconnects.
    client.handleMessage = (packet, done) => {
        lastCompletion = lastCompletion.then(() => consumePacket(packet)).then(() => done(), done);
    };
    client.on('connect', () => {
        const topics = MESSAGE_TYPES.map((messageType) => getDeviceTopic('+', messageType));
        client.subscribe(topics, { qos: 1 }, (error) => {
            isSubscribed = !error;
            if (error) logger.error({ err: error }, 'Subscription to device topics failed');
            else logger.info('Subscribed to device topics');
        });
    });
    client.on('close', () => {
        isSubscribed = false;
    });

    return {
        isSubscribed: () => isSubscribed,
        async stop() {
            isStopped = true;
            await client.endAsync(true);
            // A message in progress still needs the pool and the publisher for its rule commands.
            await lastCompletion;
        },
    };
}
