import { queryRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../errors.js';

// `lock_ids` leaves out the locks that were deleted after the invitation was sent.
const INVITATIONS_SQL = `
    SELECT id, site_id, email, level, can_arm, invited_by, expires_at,
           ARRAY(SELECT devices.id FROM devices WHERE devices.id = ANY (lock_ids)) AS lock_ids,
           CASE WHEN expires_at > $1 THEN 'pending' ELSE 'expired' END AS status
    FROM invitations`;

export function findSiteInvitations(database, siteId, now) {
    return queryRows(database, `${INVITATIONS_SQL} WHERE site_id = $2 ORDER BY email`, [
        now,
        siteId,
    ]);
}

export function findPendingInvitations(database, email, now) {
    return queryRows(database, `${INVITATIONS_SQL} WHERE email = $2 AND expires_at > $1`, [
        now,
        email,
    ]);
}

export function findInvitation({ client, site, now }, invitationId) {
    return queryRow(client, `${INVITATIONS_SQL} WHERE site_id = $2 AND id = $3`, [
        now,
        site.id,
        invitationId,
    ]);
}

export async function getInvitation(transaction, invitationId) {
    const invitation = await findInvitation(transaction, invitationId);
    if (!invitation) throw createNotFoundError('This invitation was accepted or cancelled.');
    return invitation;
}

/** Replaces the site's invitation to the same address, and returns the id. */
export async function saveInvitation({ client, site }, invitation) {
    const { id } = await queryRow(
        client,
        `INSERT INTO invitations (site_id, email, level, can_arm, lock_ids, invited_by, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (site_id, email)
         DO UPDATE SET level = $3, can_arm = $4, lock_ids = $5, invited_by = $6, expires_at = $7
         RETURNING id`,
        [
            site.id,
            invitation.email,
            invitation.level,
            invitation.canArm,
            invitation.lockIds,
            invitation.invitedBy,
            invitation.expiresAt,
        ],
    );
    return id;
}

export async function deleteInvitation(database, invitationId) {
    await queryRow(database, 'DELETE FROM invitations WHERE id = $1', [invitationId]);
}

/**
 * Held until the transaction ends. It orders an invitation and the first sign-in of its address,
 * so that one of the two always sees the other.
 */
export async function lockEmailAddress(database, email) {
    await queryRow(database, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
}
