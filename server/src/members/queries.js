import { queryRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../errors.js';

const SITE_MEMBERS_SQL = `
    SELECT memberships.*, users.display_name, users.email,
           (SELECT count(*)::integer FROM access_codes
            WHERE site_id = $1 AND created_by = users.id AND NOT revoked AND valid_to > $2
           ) AS active_code_count,
           (SELECT count(*)::integer FROM invitations
            WHERE site_id = $1 AND invited_by = users.id AND expires_at > $2
           ) AS pending_invitation_count
    FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE memberships.site_id = $1`;

export function findMembers(database, siteId, now) {
    return queryRows(
        database,
        `${SITE_MEMBERS_SQL} ORDER BY memberships.level, lower(users.display_name), users.id`,
        [siteId, now],
    );
}

export async function getMember({ client, site, now }, memberId) {
    const member = await queryRow(client, `${SITE_MEMBERS_SQL} AND memberships.id = $3`, [
        site.id,
        now,
        memberId,
    ]);
    if (!member) throw createNotFoundError('This person is no longer a member of this site.');
    return member;
}

export function findMemberByEmail({ client, site, now }, email) {
    return queryRow(
        client,
        `${SITE_MEMBERS_SQL} AND users.email = $3 AND users.is_email_verified`,
        [site.id, now, email],
    );
}
