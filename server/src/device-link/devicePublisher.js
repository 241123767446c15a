import { connectToBroker } from './connectToBroker.js';
import { getDeviceTopic } from './protocol.js';

export function startDevicePublisher(mqttUrl, logger) {
    const client = connectToBroker(mqttUrl, logger);

    // QoS 0 and not retained: a command that cannot be delivered now is never delivered later.
    function publishCommand(serial, payload) {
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
