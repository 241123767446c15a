import { createAjv } from '../createAjv.js';
import { instantSchema } from '../schemas.js';
import { ALERT_TYPES } from './alertTypes.js';
import { getPreferences } from './preferences.js';
import { findLatestRepeats } from './queries.js';
import { serializeAlert } from './serializeAlert.js';

export const MAX_MISSED_PUSH_COUNT = 20;

const validateInstant = createAjv().compile(instantSchema);

/**
 * Returns the user's unacknowledged alerts of subscribed types, without repeats, oldest first.
 * @param alertsSince An ISO 8601 instant. Earlier alerts are omitted, and all are if it is invalid.
 */
export async function listMissedPushes(pool, user, alertsSince) {
    if (!validateInstant(alertsSince)) return [];
    const preferences = getPreferences(user);
    const alerts = await findLatestRepeats(pool, user.id, {
        types: ALERT_TYPES.filter((type) => preferences[type]),
        createdFrom: new Date(alertsSince),
        limit: MAX_MISSED_PUSH_COUNT,
    });
    return alerts.reverse().map((alert) => serializeAlert(alert));
}
