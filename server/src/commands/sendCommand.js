import { randomUUID } from 'node:crypto';
import { updateDevice } from '../devices/siteDevices.js';
import { emitToSite } from '../realtime/messages.js';
import { addMilliseconds, getEarlierInstant, SECOND_MS } from '../time.js';
import { serializeCommand } from './serializeCommand.js';
import { settleCommand } from './settleCommand.js';

export const COMMAND_TIMEOUT_MS = 30 * SECOND_MS;
// Shorter than the timeout, so a device cannot act after the app has reported no response.
const COMMAND_EXPIRY_MS = 20 * SECOND_MS;

/** Queues an MQTT command, to be published once after the commit. It stores nothing. */
export function queueDeviceCommand(
    transaction,
    device,
    { action, commandId = randomUUID(), expiresAt },
) {
    const latestExpiresAt = addMilliseconds(transaction.now, COMMAND_EXPIRY_MS);
    transaction.deviceCommands.push({
        serial: device.serial,
        payload: {
            commandId,
            action,
            expiresAt: getEarlierInstant(expiresAt ?? latestExpiresAt, latestExpiresAt),
            channel: device.channel ?? undefined,
        },
    });
}

export function requestState(transaction, device) {
    queueDeviceCommand(transaction, device, { action: 'reportState' });
}

/** Returns the record from which supervision retries an arm. A newer command ends the retries. */
function getAutomaticArm(device, { action, cause, now }) {
    if (action !== 'arm') return null;
    // An earlier failure stays a problem until the recorder confirms the member's own attempt.
    if (cause.source === 'manual') {
        return device.automaticArm?.hasFailed ? device.automaticArm : null;
    }
    return { cause, requestedAt: now, attemptedAt: now, attemptCount: 1, hasFailed: false };
}

/** Stores and publishes a command. It supersedes the device's pending command, if there is one. */
export function sendCommand(transaction, device, { action, cause, expiresAt }) {
    const { context, site, now } = transaction;
    if (device.pendingCommand) {
        settleCommand(transaction, device.pendingCommand, {
            status: 'failed',
            errorMessage: 'A newer command replaced this one.',
        });
    }
    const command = {
        id: randomUUID(),
        siteId: site.id,
        deviceId: device.id,
        action,
        cause,
        status: 'sent',
        errorMessage: null,
        isAnswered: false,
        createdAt: now,
        deadlineAt: addMilliseconds(now, COMMAND_TIMEOUT_MS),
    };
    transaction.changedCommands.add(command);
    updateDevice(transaction, device, {
        automaticArm: getAutomaticArm(device, { action, cause, now }),
    });
    if (!context.devicePublisher.isConnected()) {
        return settleCommand(transaction, command, {
            status: 'failed',
            errorMessage: 'The server cannot reach devices right now.',
        });
    }
    updateDevice(transaction, device, { pendingCommand: command });
    emitToSite(transaction, 'command:update', serializeCommand(command, device));
    queueDeviceCommand(transaction, device, { action, commandId: command.id, expiresAt });
    return command;
}
