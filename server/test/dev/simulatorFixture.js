import { randomUUID } from 'node:crypto';
import mqtt from 'mqtt';
import { startBroker } from '../../dev/broker.js';
import { startSimulator } from '../../dev/simulator/startSimulator.js';
import { createLogger } from '../../src/createLogger.js';
import { getDeviceTopic, parseDeviceMessage } from '../../src/device-link/protocol.js';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import { waitUntil } from '../support/waitUntil.js';

const DEVICES = [
    { serial: 'CCTV-1', type: 'cctv', state: 'armed' },
    { serial: 'PL-1', type: 'padlock', state: 'closed', battery: 80 },
    { serial: 'IO-1', channel: 1, type: 'ioController', state: 'off' },
    { serial: 'IO-1', channel: 2, type: 'ioController', state: 'off' },
];

export const isSecondMessage = (body, index) => index === 1;

/** Starts a simulator for one test, with an MQTT client in place of the server. */
export async function startSimulatorFixture(testContext, options) {
    const broker = await startBroker();
    const client = await mqtt.connectAsync(broker.url);
    const messages = [];
    // The server's own parser throws on a message that breaks the protocol.
    client.on('message', (topic, payload) => {
        if (!topic.endsWith('/command')) messages.push(parseDeviceMessage(topic, payload));
    });
    await client.subscribeAsync(getDeviceTopic('+', '+'), { qos: 1 });
    const simulator = await startSimulator({
        mqttUrl: broker.url,
        logger: createLogger({ level: 'silent' }),
        devices: DEVICES,
        actionDelayMs: 0,
        ...options,
    });
    testContext.after(async () => {
        await simulator.stop();
        await client.endAsync(true);
        await broker.stop();
    });

    const getBodies = (serial, messageType) =>
        messages
            .filter((message) => message.serial === serial && message.messageType === messageType)
            .map(({ body }) => body);
    const waitForBody = (serial, messageType, isMatch = () => true) =>
        waitUntil(() => getBodies(serial, messageType).find(isMatch));

    async function sendCommand(serial, fields) {
        const expiresAt = addMilliseconds(new Date(), MINUTE_MS);
        const command = { commandId: randomUUID(), expiresAt, ...fields };
        await client.publishAsync(getDeviceTopic(serial, 'command'), JSON.stringify(command));
        return command;
    }

    /** Sends a command, and returns the report that answers it. */
    async function runCommand(serial, fields) {
        const { commandId } = await sendCommand(serial, fields);
        return waitForBody(serial, 'report', (report) => report.commandId === commandId);
    }

    return { simulator, getBodies, waitForBody, sendCommand, runCommand };
}
