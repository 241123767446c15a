import { randomUUID } from 'node:crypto';
import mqtt from 'mqtt';
import { STATE_BY_ACTION } from '../../src/devices/deviceTypes.js';
import { getDeviceTopic } from '../../src/device-link/protocol.js';
import { waitUntil } from './waitUntil.js';

const MARKER_SERIAL = 'MARKER';

/** Simulates every device, over a real MQTT connection. */
export async function connectDeviceNetwork(server) {
    const client = await mqtt.connectAsync(server.broker.url);
    client.stream.setNoDelay(true);
    const receivedCommands = [];
    client.on('message', (topic, payload) =>
        receivedCommands.push({ serial: topic.split('/')[2], ...JSON.parse(payload) }),
    );
    await client.subscribeAsync(getDeviceTopic('+', 'command'));

    /** Resolves when the server has handled the message, which it signals with its PUBACK. */
    async function publish({ serial }, messageType, body, options) {
        const topic = getDeviceTopic(serial, messageType);
        const payload = typeof body === 'string' ? body : JSON.stringify(body);
        let isAcknowledged = false;
        const handleAcknowledgement = (packet) => {
            isAcknowledged ||= packet?.topic === topic;
        };
        server.broker.aedes.on('ack', handleAcknowledgement);
        await client.publishAsync(topic, payload, { qos: 1, ...options });
        await waitUntil(() => isAcknowledged);
        server.broker.aedes.off('ack', handleAcknowledgement);
    }

    function report(device, state, fields) {
        return publish(device, 'report', {
            reportId: randomUUID(),
            reportedAt: server.getNow(),
            state,
            channel: device.channel,
            ...fields,
        });
    }

    /** Returns every command published to `device` so far, `reportState` included. */
    async function getAllCommands(device) {
        // Commands arrive in order, so the marker follows all earlier ones.
        const commandId = randomUUID();
        server.context.devicePublisher.publishCommand(MARKER_SERIAL, { commandId });
        await waitUntil(() => receivedCommands.some((command) => command.commandId === commandId));
        return receivedCommands.filter((command) => command.serial === device.serial);
    }

    async function getCommands(device) {
        return (await getAllCommands(device)).filter(({ action }) => action !== 'reportState');
    }

    async function getActions(device) {
        return (await getCommands(device)).map(({ action }) => action);
    }

    async function confirmLastCommand(device) {
        const { commandId, action } = (await getCommands(device)).at(-1);
        await report(device, STATE_BY_ACTION[action], { commandId });
    }

    return {
        publish,
        report,
        getAllCommands,
        getCommands,
        getActions,
        confirmLastCommand,
        stop: () => client.endAsync(true),
    };
}
