import { changeSelectedSites } from '../sites/changeEachSite.js';
import { advanceSchedule } from './advanceSchedule.js';

export function runSchedules(context) {
    const text = `SELECT id AS site_id FROM sites WHERE next_event_at <= $1
                  UNION SELECT site_id FROM schedule_overrides WHERE expires_at <= $1`;
    return changeSelectedSites(context, { text, values: [context.getNow()] }, advanceSchedule);
}
