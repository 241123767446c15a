import { uniqBy } from 'lodash-es';
import { countUnacknowledgedAlerts, findMemberAlerts } from './queries.js';
import { serializeAlert } from './serializeAlert.js';

export const MAX_UNACKNOWLEDGED_ALERTS = 100;
const MAX_ACKNOWLEDGED_ALERTS = 50;

/** Returns the newest unacknowledged alerts of all the user's sites, then the acknowledged ones. */
export async function listAlerts(pool, userId) {
    const [unacknowledgedAlerts, acknowledgedAlerts, unacknowledgedCount] = await Promise.all([
        findMemberAlerts(pool, userId, { isAcknowledged: false, limit: MAX_UNACKNOWLEDGED_ALERTS }),
        findMemberAlerts(pool, userId, { isAcknowledged: true, limit: MAX_ACKNOWLEDGED_ALERTS }),
        countUnacknowledgedAlerts(pool, userId),
    ]);
    // An alert that is acknowledged between the two queries is in both results.
    const alerts = uniqBy([...unacknowledgedAlerts, ...acknowledgedAlerts], 'id');
    return { items: alerts.map((alert) => serializeAlert(alert)), unacknowledgedCount };
}
