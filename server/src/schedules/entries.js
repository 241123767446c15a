import { isMatch, sortBy } from 'lodash-es';
import moment from 'moment-timezone';
import { queryRow, queryRows } from '../database/query.js';
import { createConflictError, createNotFoundError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { changeSchedule } from './advanceSchedule.js';
import { findEntries } from './queries.js';

export const MAX_ENTRY_COUNT = 140;

function getEntry(entries, entryId) {
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry) throw createNotFoundError('This entry is no longer in the schedule.');
    return entry;
}

function assertTimeIsUnused(entries, { weekdays, time }) {
    const duplicate = entries.find(
        (entry) => entry.time === time && weekdays.includes(entry.weekday),
    );
    if (duplicate) {
        const weekdayName = moment.weekdays(duplicate.weekday % 7);
        throw createConflictError(`${weekdayName} already has an entry at ${time}.`, 'time');
    }
}

function appendEntryEvent(transaction, { kind, cause, entries }) {
    const [{ time, action }] = entries;
    const details = { weekdays: entries.map(({ weekday }) => weekday), time, action };
    appendEvent(transaction, { kind, cause, details });
}

function getUpdateEventKind(storedEntry, entry) {
    if (entry.enabled === storedEntry.enabled) return 'scheduleEntryChanged';
    return entry.enabled ? 'scheduleEntryEnabled' : 'scheduleEntryDisabled';
}

/** Adds an entry on each of `weekdays`, or none. */
export function addEntries(transaction, { weekdays, time, action }, cause) {
    const { client, site } = transaction;
    return changeSchedule(transaction, async () => {
        const storedEntries = await findEntries(client, site.id);
        assertTimeIsUnused(storedEntries, { weekdays, time });
        if (storedEntries.length + weekdays.length > MAX_ENTRY_COUNT) {
            throw createConflictError(`A schedule holds up to ${MAX_ENTRY_COUNT} entries.`);
        }
        const entries = await queryRows(
            client,
            `INSERT INTO schedule_entries (site_id, weekday, time, action)
             SELECT $1, unnest($2::integer[]), $3, $4 RETURNING *`,
            [site.id, sortBy(weekdays), time, action],
        );
        appendEntryEvent(transaction, { kind: 'scheduleEntriesAdded', cause, entries });
        return entries;
    });
}

export function updateEntry(transaction, { entryId, changes }, cause) {
    const { client, site } = transaction;
    return changeSchedule(transaction, async () => {
        const storedEntries = await findEntries(client, site.id);
        const storedEntry = getEntry(storedEntries, entryId);
        if (isMatch(storedEntry, changes)) return storedEntry;

        const { weekday, time, action, enabled } = { ...storedEntry, ...changes };
        const otherEntries = storedEntries.filter(({ id }) => id !== entryId);
        assertTimeIsUnused(otherEntries, { weekdays: [weekday], time });
        await queryRow(client, 'DELETE FROM schedule_overrides WHERE entry_id = $1', [entryId]);
        const entry = await queryRow(
            client,
            `UPDATE schedule_entries SET weekday = $2, time = $3, action = $4, enabled = $5
             WHERE id = $1 RETURNING *`,
            [entryId, weekday, time, action, enabled],
        );
        const kind = getUpdateEventKind(storedEntry, entry);
        appendEntryEvent(transaction, { kind, cause, entries: [entry] });
        return entry;
    });
}

/** The entry's overrides are deleted by cascade. */
export function deleteEntry(transaction, entryId, cause) {
    const { client, site } = transaction;
    return changeSchedule(transaction, async () => {
        const entry = getEntry(await findEntries(client, site.id), entryId);
        await queryRow(client, 'DELETE FROM schedule_entries WHERE id = $1', [entryId]);
        appendEntryEvent(transaction, { kind: 'scheduleEntryDeleted', cause, entries: [entry] });
    });
}
