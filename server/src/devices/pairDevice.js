import { requestState } from '../commands/sendCommand.js';
import { queryRow, queryRows } from '../database/query.js';
import { createConflictError, createInvalidError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { isLock, isRecorder } from './deviceTypes.js';
import { updateDevice } from './siteDevices.js';

const MAX_DEVICES_PER_SITE = 200;

async function assertSerialAvailable({ client, site }, { serial, channel }) {
    // The site lock does not stop another site from pairing the same serial concurrently.
    await queryRow(client, 'SELECT pg_advisory_xact_lock(1, hashtext($1))', [serial]);
    const devices = await queryRows(client, 'SELECT * FROM devices WHERE serial = $1', [serial]);

    if (devices.some((device) => device.siteId !== site.id)) {
        throw createConflictError(
            'This serial number is already paired with another site.',
            'serial',
        );
    }
    const conflictingDevice = devices.find(
        (device) => channel === null || device.channel === null || device.channel === channel,
    );
    if (conflictingDevice) {
        throw createConflictError(
            `This serial number is already paired as ${conflictingDevice.name}.`,
            'serial',
        );
    }
}

export async function pairDevice(transaction, input, cause) {
    const { serial, type, name, channel = null, isImportant = type === 'floodSensor' } = input;
    if (channel !== null && (isLock(input) || isRecorder(input))) {
        throw createInvalidError('Only an output or a sensor can have a channel.', 'channel');
    }
    if (transaction.devices.length >= MAX_DEVICES_PER_SITE) {
        throw createConflictError(`A site can have at most ${MAX_DEVICES_PER_SITE} devices.`);
    }
    await assertSerialAvailable(transaction, { serial, channel });

    const device = await queryRow(
        transaction.client,
        `INSERT INTO devices (site_id, type, serial, channel, name, is_important, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
        [transaction.site.id, type, serial, channel, name, isImportant, transaction.now],
    );
    transaction.devices.push(device);
    updateDevice(transaction, device, { pendingCommand: null });
    appendEvent(transaction, { kind: 'devicePaired', device, cause });
    requestState(transaction, device);
    return device;
}
