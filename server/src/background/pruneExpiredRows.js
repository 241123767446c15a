import { queryRow } from '../database/query.js';
import { addMilliseconds, DAY_MS } from '../time.js';

// Keeps each statement far below the query timeout.
export const BATCH_ROW_COUNT = 5000;

const RETENTION_POLICIES = [
    { table: 'sessions', column: 'expires_at', retentionMs: 0 },
    // An expired invitation stays listed for a while, so that it can be sent again.
    { table: 'invitations', column: 'expires_at', retentionMs: 30 * DAY_MS },
    { table: 'commands', column: 'created_at', retentionMs: 90 * DAY_MS },
    // As long as the broker keeps the consumer's session, from which a report can be redelivered.
    { table: 'processed_reports', column: 'processed_at', retentionMs: 14 * DAY_MS },
];

async function deleteBatch({ pool, getNow }, { table, column, retentionMs }) {
    const { rowCount } = await queryRow(
        pool,
        `WITH deleted AS (
             DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
                 SELECT ctid FROM ${table} WHERE ${column} <= $1
                 ORDER BY ${column} LIMIT $2 FOR UPDATE SKIP LOCKED
             ))
             RETURNING 1
         )
         SELECT count(*)::integer AS row_count FROM deleted`,
        [addMilliseconds(getNow(), -retentionMs), BATCH_ROW_COUNT],
    );
    return rowCount;
}

/** Several instances can run this at once. Events and alerts are never pruned. */
export async function pruneExpiredRows(context) {
    for (const policy of RETENTION_POLICIES) {
        let rowCount;
        do {
            rowCount = await deleteBatch(context, policy);
        } while (rowCount === BATCH_ROW_COUNT);
    }
}
