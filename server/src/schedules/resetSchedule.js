import { queryRow } from '../database/query.js';
import { appendEvent } from '../events/appendEvent.js';
import { advanceSchedule } from './advanceSchedule.js';
import { deleteOverrides } from './queries.js';

/** Moves the schedule to the new, unsaved `site.timeZone`, and deletes its overrides. */
export async function resetSchedule(transaction, cause) {
    const { client, site } = transaction;
    const savedSite = await queryRow(client, 'SELECT time_zone FROM sites WHERE id = $1', [
        site.id,
    ]);
    // An occurrence that is already due belongs to the previous zone.
    const { entries, overrides } = await advanceSchedule(transaction, savedSite.timeZone);
    if (entries.length === 0) return;

    await deleteOverrides(client, overrides);
    await advanceSchedule(transaction);
    const details = { timeZone: site.timeZone };
    appendEvent(transaction, { kind: 'scheduleTimeZoneChanged', cause, details });
}
