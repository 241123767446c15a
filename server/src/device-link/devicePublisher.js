import { connectToBroker } from './connectToBroker.js';
import { getDeviceTopic } from './protocol.js';

export function startDevicePublisher({ settings, logger, getNow }) {
    const client = connectToBroker(settings.mqttUrl, logger);

    function publishCommand(serial, payload) {
        // A slow commit or a paused process can outlast `expiresAt`. Devices check it too, but only
        // as exactly as their clocks allow.
        if (payload.expiresAt <= getNow()) {
            logger.warn({ serial }, 'Command expired before it was published');
            return;
        }
        // QoS 0 and not retained: a command that cannot be delivered now is never delivered later.
        client.publish(getDeviceTopic(serial, 'command'), JSON.stringify(payload), (error) => {
            if (error) logger.warn({ err: error, serial }, 'Command was not published');
        });
    }

    return {
        publishCommand,
        isConnected: () => client.connected,
        stop: () => client.endAsync(true),
    };
}
