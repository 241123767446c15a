import { queryRow } from '../database/query.js';
import { SECOND_MS } from '../time.js';
import { DELIVERY_TIMEOUT_MS } from './mailTasks.js';

export const UNLOCK_INTERVAL_MS = 5 * SECOND_MS;
// A worker that is alive has ended its delivery and saved the result by then.
export const LOCK_TIMEOUT_MS = DELIVERY_TIMEOUT_MS + 15 * SECOND_MS;

/** Frees the jobs of a worker that crashed, which graphile-worker keeps locked for four hours. */
export async function unlockAbandonedMail({ pool }) {
    await queryRow(
        pool,
        `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
         FROM graphile_worker.jobs
         WHERE locked_at <= now() - $1 * interval '1 millisecond'
         HAVING count(*) > 0`,
        [LOCK_TIMEOUT_MS],
    );
}
