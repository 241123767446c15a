import { queryRow } from '../database/query.js';
import { ALERT_TYPES } from './alertTypes.js';

export const PREFERENCE_NAMES = [...ALERT_TYPES, 'emailCopies'];

/** Every switch is on until the user changes it. */
export function getPreferences({ notificationPreferences }) {
    return Object.fromEntries(
        PREFERENCE_NAMES.map((name) => [name, notificationPreferences[name] ?? true]),
    );
}

export async function updatePreferences(pool, userId, changes) {
    const user = await queryRow(
        pool,
        `UPDATE users SET notification_preferences = notification_preferences || $2
         WHERE id = $1 RETURNING notification_preferences`,
        [userId, changes],
    );
    return getPreferences(user);
}
