import { queryRow, queryRows } from '../database/query.js';

/**
 * Only the `limit` sites with the newest events before `position` can contribute to a page, so the
 * cost depends on the numbers of sites and of rows returned, not on the size of the log.
 */
export function findSiteEvents(database, { userId, siteId, position, limit }) {
    return queryRows(
        database,
        `WITH contributing_sites AS (
             SELECT memberships.site_id
             FROM memberships, LATERAL (
                 SELECT at, sequence_number, id FROM events
                 WHERE site_id = memberships.site_id AND (at, sequence_number, id) < ($3, $4, $5)
                 ORDER BY at DESC, sequence_number DESC, id DESC LIMIT 1
             ) AS newest
             WHERE memberships.user_id = $1 AND ($2::uuid IS NULL OR memberships.site_id = $2)
             ORDER BY newest.at DESC, newest.sequence_number DESC, newest.id DESC LIMIT $6
         ), page AS (
             SELECT candidate.id
             FROM contributing_sites, LATERAL (
                 SELECT at, sequence_number, id FROM events
                 WHERE site_id = contributing_sites.site_id
                   AND (at, sequence_number, id) < ($3, $4, $5)
                 ORDER BY at DESC, sequence_number DESC, id DESC LIMIT $6
             ) AS candidate
             ORDER BY candidate.at DESC, candidate.sequence_number DESC, candidate.id DESC LIMIT $6
         )
         SELECT * FROM events WHERE id = ANY (ARRAY(SELECT id FROM page))
         ORDER BY at DESC, sequence_number DESC, id DESC`,
        [userId, siteId, position.at, position.sequenceNumber, position.id, limit],
    );
}

export function findDeviceEvents(database, { deviceId, position, limit }) {
    return queryRows(
        database,
        `SELECT * FROM events
         WHERE device_id = $1 AND (at, sequence_number, id) < ($2, $3, $4)
         ORDER BY at DESC, sequence_number DESC, id DESC LIMIT $5`,
        [deviceId, position.at, position.sequenceNumber, position.id, limit],
    );
}

export function findMemberEvent(database, userId, eventId) {
    return queryRow(
        database,
        `SELECT events.* FROM events JOIN memberships USING (site_id)
         WHERE memberships.user_id = $1 AND events.id = $2`,
        [userId, eventId],
    );
}

/** A deleted device keeps its history, so its site is read from its events. */
export async function findMemberDeviceSiteId(database, userId, deviceId) {
    const membership = await queryRow(
        database,
        `SELECT site_id FROM memberships
         WHERE user_id = $1 AND site_id = coalesce(
             (SELECT site_id FROM devices WHERE id = $2),
             (SELECT site_id FROM events WHERE device_id = $2 ORDER BY at DESC LIMIT 1)
         )`,
        [userId, deviceId],
    );
    return membership?.siteId;
}
