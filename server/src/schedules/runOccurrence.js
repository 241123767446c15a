import { sendCommand } from '../commands/sendCommand.js';
import { queryRows } from '../database/query.js';
import { isRecorder, STATE_BY_ACTION } from '../devices/deviceTypes.js';
import { updateDevice } from '../devices/siteDevices.js';
import { SCHEDULE_CAUSE } from '../events/causes.js';
import { MINUTE_MS } from '../time.js';

const MAX_DISARM_DELAY_MS = 15 * MINUTE_MS;

/** Returns the ids of the devices that a member or a rule has commanded since `at`. */
async function findCommandedDeviceIds({ client, site, now }, at) {
    const commands = await queryRows(
        client,
        `SELECT device_id FROM commands
         WHERE site_id = $1 AND created_at > $2 AND cause ->> 'source' <> 'schedule'
           AND (status = 'confirmed' OR status = 'sent' AND deadline_at > $3)`,
        [site.id, at, now],
    );
    return commands.map(({ deviceId }) => deviceId);
}

// A recorder that restarts also reports a change, so a change alone never cancels an arm.
function isStaleDisarm({ now, devices }, { at, action }) {
    const hasRecorderChanged = devices.some(
        (device) => isRecorder(device) && device.stateChangedAt > at,
    );
    return action === 'disarm' && (now - at > MAX_DISARM_DELAY_MS || hasRecorderChanged);
}

/** An arm from before a disarm that was missed must not be retried among the people on site. */
function endEarlierArmAttempts(transaction, at) {
    for (const device of transaction.devices) {
        if (device.automaticArm && new Date(device.automaticArm.requestedAt) < at) {
            updateDevice(transaction, device, { automaticArm: null });
        }
    }
}

/** Records the scheduled state, and commands the recorders unless `occurrence` is out of date. */
export async function runOccurrence(transaction, occurrence) {
    const { site, devices } = transaction;
    const { at, action } = occurrence;
    site.scheduledCctvState = STATE_BY_ACTION[action];
    site.scheduledCctvStateAt = at;
    if (isStaleDisarm(transaction, occurrence)) return endEarlierArmAttempts(transaction, at);

    const commandedIds = await findCommandedDeviceIds(transaction, at);
    const recorders = devices.filter(isRecorder).filter(({ id }) => !commandedIds.includes(id));
    for (const recorder of recorders) {
        sendCommand(transaction, recorder, { action, cause: SCHEDULE_CAUSE });
    }
}
