import { sendCommand } from '../commands/sendCommand.js';
import { queryRow } from '../database/query.js';
import { isRecorder, STATE_BY_ACTION } from '../devices/deviceTypes.js';
import { SCHEDULE_CAUSE } from '../events/causes.js';
import { MINUTE_MS } from '../time.js';

export const MAX_DISARM_DELAY_MS = 15 * MINUTE_MS;

async function hasLaterCctvCommand({ client, site }, at) {
    const command = await queryRow(
        client,
        `SELECT id FROM commands
         WHERE site_id = $1 AND created_at > $2 AND action IN ('arm', 'disarm')
           AND status IN ('sent', 'confirmed') AND cause ->> 'source' <> 'schedule'
         LIMIT 1`,
        [site.id, at],
    );
    return command !== undefined;
}

// A recorder that restarts also reports a change, so a change alone never cancels an arm.
function isStaleDisarm({ now, devices }, { at, action }) {
    const hasRecorderChanged = devices.some(
        (device) => isRecorder(device) && device.stateChangedAt > at,
    );
    return action === 'disarm' && (now - at > MAX_DISARM_DELAY_MS || hasRecorderChanged);
}

/** Records the scheduled state, and commands the recorders unless `occurrence` is out of date. */
export async function runOccurrence(transaction, occurrence) {
    const { site, devices } = transaction;
    const { at, action } = occurrence;
    site.scheduledCctvState = STATE_BY_ACTION[action];
    site.scheduledCctvStateAt = at;
    if (isStaleDisarm(transaction, occurrence)) return;
    if (await hasLaterCctvCommand(transaction, at)) return;

    for (const recorder of devices.filter(isRecorder)) {
        await sendCommand(transaction, recorder, { action, cause: SCHEDULE_CAUSE });
    }
}
