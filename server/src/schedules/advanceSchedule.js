import { max, omit, partition, pick } from 'lodash-es';
import { findNextOccurrence, listOccurrences } from './occurrences.js';
import { deleteOverrides, findSchedule } from './queries.js';
import { runOccurrence } from './runOccurrence.js';

/**
 * Runs the latest due occurrence, deletes expired overrides and updates the site's next event.
 * Returns the schedule that remains.
 */
export async function advanceSchedule(transaction, timeZone = transaction.site.timeZone) {
    const { client, site, now } = transaction;
    const storedSchedule = await findSchedule(client, { id: site.id, timeZone });
    const dueOccurrence = listOccurrences(storedSchedule, site.scheduleProcessedUntil, now).at(-1);
    if (dueOccurrence) await runOccurrence(transaction, dueOccurrence);
    // An instance whose clock is behind must not make an occurrence due again.
    site.scheduleProcessedUntil = max([site.scheduleProcessedUntil, now]);

    const [expiredOverrides, overrides] = partition(
        storedSchedule.overrides,
        ({ expiresAt }) => expiresAt <= site.scheduleProcessedUntil,
    );
    if (expiredOverrides.length > 0) await deleteOverrides(client, expiredOverrides);
    const schedule = { ...storedSchedule, overrides };

    const nextOccurrence = findNextOccurrence(schedule, site.scheduleProcessedUntil);
    site.nextEvent = nextOccurrence ? omit(nextOccurrence, 'entryId') : null;
    site.skippedOverrides = overrides
        .filter(({ skipped }) => skipped)
        .map((override) => pick(override, ['id', 'originalAt', 'originalAction']));
    if (schedule.entries.length === 0) {
        site.scheduledCctvState = null;
        site.scheduledCctvStateAt = null;
    }
    return schedule;
}

/**
 * Wraps every edit, `applyChange(schedule)`. An occurrence that is already due runs first, so the
 * edit can neither lose it nor create one in the past.
 */
export async function changeSchedule(transaction, applyChange) {
    const result = await applyChange(await advanceSchedule(transaction));
    await advanceSchedule(transaction);
    return result;
}
