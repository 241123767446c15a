import { appendEvent } from '../events/appendEvent.js';
import { advanceSchedule } from './advanceSchedule.js';
import { deleteOverrides } from './queries.js';

/** Moves the schedule from `previousTimeZone` to `site.timeZone`, and deletes its overrides. */
export async function resetSchedule(transaction, previousTimeZone, cause) {
    const { client, site } = transaction;
    // An occurrence that is already due belongs to the previous zone.
    const { entries, overrides } = await advanceSchedule(transaction, previousTimeZone);
    if (entries.length === 0) return;

    await deleteOverrides(client, overrides);
    await advanceSchedule(transaction);
    const details = { timeZone: site.timeZone };
    appendEvent(transaction, { kind: 'scheduleTimeZoneChanged', cause, details });
}
