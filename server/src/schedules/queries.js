import { queryRows } from '../database/query.js';

export function findEntries(database, siteId) {
    return queryRows(
        database,
        'SELECT * FROM schedule_entries WHERE site_id = $1 ORDER BY weekday, time',
        [siteId],
    );
}

export function findOverrides(database, siteId) {
    return queryRows(
        database,
        'SELECT * FROM schedule_overrides WHERE site_id = $1 ORDER BY original_at',
        [siteId],
    );
}

/** @returns {Promise<import('./occurrences.js').Schedule>} */
export async function findSchedule(database, { id: siteId, timeZone }) {
    const [entries, overrides] = await Promise.all([
        findEntries(database, siteId),
        findOverrides(database, siteId),
    ]);
    return { timeZone, entries: entries.filter(({ enabled }) => enabled), overrides };
}

export function deleteOverrides(client, overrides) {
    return queryRows(client, 'DELETE FROM schedule_overrides WHERE id = ANY ($1)', [
        overrides.map(({ id }) => id),
    ]);
}
