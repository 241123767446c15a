import { queryRow, queryRows } from '../database/query.js';

const MEMBER_SITES_SQL = `
    SELECT sites.*, memberships.level, memberships.can_arm, memberships.lock_ids
    FROM memberships JOIN sites ON sites.id = memberships.site_id
    WHERE memberships.user_id = $1`;

export function findMemberSites(database, userId) {
    return queryRows(database, `${MEMBER_SITES_SQL} ORDER BY sites.name, sites.id`, [userId]);
}

export function findMemberSite(database, userId, siteId) {
    return queryRow(database, `${MEMBER_SITES_SQL} AND sites.id = $2`, [userId, siteId]);
}

export function lockSite(client, siteId) {
    return queryRow(client, 'SELECT * FROM sites WHERE id = $1 FOR NO KEY UPDATE', [siteId]);
}

export function lockSiteBySerial(client, serial) {
    return queryRow(
        client,
        `SELECT * FROM sites WHERE id = (SELECT site_id FROM devices WHERE serial = $1 LIMIT 1)
         FOR NO KEY UPDATE`,
        [serial],
    );
}
