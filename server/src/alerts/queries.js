import { queryRow, queryRows } from '../database/query.js';

const MEMBER_ALERTS_SQL = `
    FROM memberships
    JOIN sites ON sites.id = memberships.site_id
    JOIN alerts ON alerts.site_id = memberships.site_id
    WHERE memberships.user_id = $1
      AND memberships.level = ANY (alerts.recipient_levels)
      AND coalesce(alerts.recipient_user_id, $1) = $1`;
const SELECT_MEMBER_ALERTS_SQL = `SELECT alerts.*, sites.name AS site_name ${MEMBER_ALERTS_SQL}`;

export function findMemberAlert(database, userId, { siteId, alertId }) {
    return queryRow(database, `${SELECT_MEMBER_ALERTS_SQL} AND sites.id = $2 AND alerts.id = $3`, [
        userId,
        siteId,
        alertId,
    ]);
}

/** Returns the newest alerts first. */
export function findMemberAlerts(database, userId, { isAcknowledged, limit }) {
    const condition = isAcknowledged ? 'IS NOT NULL' : 'IS NULL';
    return queryRows(
        database,
        `${SELECT_MEMBER_ALERTS_SQL} AND alerts.acknowledged_at ${condition}
         ORDER BY alerts.sequence_number DESC LIMIT $2`,
        [userId, limit],
    );
}

/** Returns the latest unacknowledged repeat of each alert of `types`, the newest first. */
export function findLatestRepeats(database, userId, { types, createdFrom, limit }) {
    return queryRows(
        database,
        `SELECT * FROM (
            SELECT DISTINCT ON (alerts.site_id, alerts.kind, alerts.device_id)
                alerts.*, sites.name AS site_name ${MEMBER_ALERTS_SQL}
            AND alerts.acknowledged_at IS NULL AND alerts.type = ANY ($2) AND alerts.created_at >= $3
            ORDER BY alerts.site_id, alerts.kind, alerts.device_id, alerts.sequence_number DESC
         ) AS latest_alerts
         ORDER BY sequence_number DESC LIMIT $4`,
        [userId, types, createdFrom, limit],
    );
}

export async function countUnacknowledgedAlerts(database, userId) {
    const { alertCount } = await queryRow(
        database,
        `SELECT count(*)::integer AS alert_count ${MEMBER_ALERTS_SQL}
         AND alerts.acknowledged_at IS NULL`,
        [userId],
    );
    return alertCount;
}

/** Returns the users who may see `alert`, whether or not they subscribe to its type. */
export function findAlertRecipients(database, { siteId, recipientLevels, recipientUserId }) {
    return queryRows(
        database,
        `SELECT users.* FROM memberships JOIN users ON users.id = memberships.user_id
         WHERE memberships.site_id = $1 AND memberships.level = ANY ($2)
           AND users.id = coalesce($3, users.id)`,
        [siteId, recipientLevels, recipientUserId],
    );
}

// Alerts are repeats of one another when these four values match.
const REPEATED_ALERT_SQL = `site_id = $1 AND kind = $2
    AND device_id IS NOT DISTINCT FROM $3 AND recipient_user_id IS NOT DISTINCT FROM $4`;
const getRepeatValues = (alert) => [
    alert.siteId,
    alert.kind,
    alert.deviceId,
    alert.recipientUserId,
];

export function findMailedRepeat(database, alert, createdAfter) {
    return queryRow(
        database,
        `SELECT id FROM alerts
         WHERE ${REPEATED_ALERT_SQL} AND is_mailed AND created_at > $5 LIMIT 1`,
        [...getRepeatValues(alert), createdAfter],
    );
}

/** Saves the acknowledgement on `alert` and on its earlier unacknowledged repeats. */
export function saveAcknowledgement(database, alert) {
    return queryRows(
        database,
        `UPDATE alerts SET acknowledged_at = $6, acknowledged_by_name = $7
         WHERE ${REPEATED_ALERT_SQL} AND sequence_number <= $5 AND acknowledged_at IS NULL`,
        [
            ...getRepeatValues(alert),
            alert.sequenceNumber,
            alert.acknowledgedAt,
            alert.acknowledgedByName,
        ],
    );
}

export function insertAlert(database, alert) {
    return queryRow(
        database,
        `INSERT INTO alerts (site_id, type, kind, device_id, recipient_user_id, recipient_levels,
                             message, is_mailed, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING *`,
        [
            alert.siteId,
            alert.type,
            alert.kind,
            alert.deviceId,
            alert.recipientUserId,
            alert.recipientLevels,
            alert.message,
            alert.isMailed,
            alert.createdAt,
        ],
    );
}
