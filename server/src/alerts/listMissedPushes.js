import { MAX_UNACKNOWLEDGED_ALERTS } from './listAlerts.js';
import { getPreferences } from './preferences.js';
import { findMemberAlerts } from './queries.js';
import { serializeAlert } from './serializeAlert.js';

export const MAX_MISSED_PUSH_COUNT = 10;

/**
 * Returns the user's newest unacknowledged alerts of subscribed types, oldest first.
 * @param since An ISO 8601 instant. Earlier alerts are omitted, and all are if it is not valid.
 */
export async function listMissedPushes(pool, user, since) {
    if (typeof since !== 'string') return [];
    const preferences = getPreferences(user);
    const alerts = await findMemberAlerts(pool, user.id, {
        isAcknowledged: false,
        limit: MAX_UNACKNOWLEDGED_ALERTS,
    });
    return alerts
        .filter(({ type, createdAt }) => preferences[type] && createdAt >= new Date(since))
        .slice(0, MAX_MISSED_PUSH_COUNT)
        .reverse()
        .map((alert) => serializeAlert(alert));
}
