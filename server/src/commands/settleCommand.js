import { queryRow } from '../database/query.js';
import { getDevice, updateDevice } from '../devices/siteDevices.js';
import { appendEvent } from '../events/appendEvent.js';
import { emitToSite } from '../realtime/messages.js';
import { serializeCommand } from './serializeCommand.js';

const EVENT_KIND_BY_STATUS = { failed: 'commandFailed', timeout: 'commandTimedOut' };

/** Returns the device's command `commandId` for its first report, and undefined for later ones. */
export function claimAnsweredCommand({ client }, device, commandId) {
    // The report settles a pending command, which also saves it.
    if (device.pendingCommand?.id === commandId) {
        return Object.assign(device.pendingCommand, { isAnswered: true });
    }
    return queryRow(
        client,
        `UPDATE commands SET is_answered = true
         WHERE id = $1 AND device_id = $2 AND NOT is_answered RETURNING *`,
        [commandId, device.id],
    );
}

/** Moves a `sent` command to its final `status`, and returns it. */
export function settleCommand(transaction, command, { status, errorMessage }) {
    Object.assign(command, { status, errorMessage: errorMessage ?? null });
    transaction.changedCommands.add(command);
    const device = getDevice(transaction.devices, command.deviceId);
    updateDevice(transaction, device, { pendingCommand: null });
    emitToSite(transaction, 'command:update', serializeCommand(command, device));

    if (status !== 'confirmed') {
        appendEvent(transaction, {
            kind: EVENT_KIND_BY_STATUS[status],
            device,
            cause: command.cause,
            details: { action: command.action, errorMessage },
        });
    }
    return command;
}
