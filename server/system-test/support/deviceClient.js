import { randomUUID } from 'node:crypto';
import mqtt from 'mqtt';
import { getDeviceTopic } from '../../src/device-link/protocol.js';
import { STATE_BY_ACTION } from '../../src/devices/deviceTypes.js';

/**
 * Simulates the device `serial`, or every device if it is `+`. Like firmware, it executes and
 * confirms each command that has not expired, unless `isSilent` is set.
 */
export async function connectDeviceClient(url, { serial = '+', ...mqttOptions } = {}) {
    const client = await mqtt.connectAsync(url, { reconnectPeriod: 0, ...mqttOptions });
    client.stream.setNoDelay(true);

    const deviceClient = {
        client,
        isSilent: false,
        /** Every command with a physical action, whether or not it was executed. */
        receivedCommands: [],
        executedCommands: [],
        /** Resolves when the broker has accepted the report. */
        sendReport(device, state, fields) {
            const report = { reportId: randomUUID(), reportedAt: new Date(), state, ...fields };
            const topic = getDeviceTopic(device.serial, 'report');
            return client.publishAsync(topic, JSON.stringify(report), { qos: 1 });
        },
        stop: () => client.endAsync(true),
    };

    client.on('message', (topic, payload) => {
        const command = { serial: topic.split('/')[2], ...JSON.parse(payload) };
        const state = STATE_BY_ACTION[command.action];
        if (!state) return;
        deviceClient.receivedCommands.push(command);
        if (deviceClient.isSilent || new Date(command.expiresAt) <= new Date()) return;
        deviceClient.executedCommands.push(command);
        deviceClient.sendReport(command, state, { commandId: command.commandId });
    });
    await client.subscribeAsync(getDeviceTopic(serial, 'command'));
    return deviceClient;
}
