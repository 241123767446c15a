import { DEVICE_TYPES } from '../devices/deviceTypes.js';
import { createConflictError, createInvalidError } from '../errors.js';
import { sendCommand } from './sendCommand.js';
import { serializeCommand } from './serializeCommand.js';

function assertDeviceAcceptsCommand(device, action) {
    if (!DEVICE_TYPES[device.type].actions.includes(action)) {
        throw createInvalidError(`${device.name} cannot do that.`, 'action');
    }
    if (device.pendingCommand) {
        throw createConflictError(`${device.name} is still answering another command.`);
    }
}

/** Sends a member's command to all of `devices`, or to none. */
export function sendManualCommands(transaction, devices, { input, cause }) {
    const expiresAt = input.expiresAt && new Date(input.expiresAt);
    if (expiresAt && !(expiresAt > transaction.now)) {
        throw createConflictError('That took too long to reach the server, so nothing was done.');
    }
    devices.forEach((device) => assertDeviceAcceptsCommand(device, input.action));

    return devices.map((device) => {
        const command = sendCommand(transaction, device, {
            action: input.action,
            cause,
            expiresAt,
        });
        return serializeCommand(command, device);
    });
}
