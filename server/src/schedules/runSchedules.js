import { queryRows } from '../database/query.js';
import { changeEachSite } from '../sites/changeEachSite.js';
import { advanceSchedule } from './advanceSchedule.js';

export async function runSchedules(context) {
    const rows = await queryRows(
        context.pool,
        `SELECT id AS site_id FROM sites WHERE next_event_at <= $1
         UNION SELECT site_id FROM schedule_overrides WHERE expires_at <= $1`,
        [context.getNow()],
    );
    await changeEachSite(
        context,
        rows.map((row) => row.siteId),
        advanceSchedule,
    );
}
