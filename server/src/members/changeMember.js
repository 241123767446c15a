import { isEqual, pick } from 'lodash-es';
import { revokeCodesCreatedBy } from '../access-codes/revokeCodes.js';
import { queryRow } from '../database/query.js';
import { createConflictError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { cancelInvitationsSentBy } from '../invitations/cancelInvitation.js';
import { emitMembershipChanged, emitMembershipRemoved } from '../realtime/messages.js';
import { assertCanManageLevel, canManageLevel, getPermissions, LEVELS } from './permissions.js';
import { getMember } from './queries.js';
import { resolveAccess } from './resolveAccess.js';

/** The site lock keeps the result true until the transaction commits. */
async function assertAnotherAdminExists({ client, site }, member) {
    const otherAdmin = await queryRow(
        client,
        "SELECT id FROM memberships WHERE site_id = $1 AND level = 'admin' AND id <> $2 LIMIT 1",
        [site.id, member.id],
    );
    if (!otherAdmin) {
        throw createConflictError('A site needs an admin. Make someone else an admin first.');
    }
}

export async function updateMember(transaction, { memberId, changes }, { membership, cause }) {
    const member = await getMember(transaction, memberId);
    const previousAccess = pick(member, ['level', 'canArm', 'lockIds']);
    assertCanManageLevel(membership, member.level);
    assertCanManageLevel(membership, changes.level ?? member.level);
    const access = resolveAccess(transaction.devices, { ...previousAccess, ...changes });
    if (isEqual(access, previousAccess)) return member;
    if (member.level === 'admin') await assertAnotherAdminExists(transaction, member);

    await queryRow(
        transaction.client,
        'UPDATE memberships SET level = $2, can_arm = $3, lock_ids = $4 WHERE id = $1',
        [member.id, access.level, access.canArm, access.lockIds],
    );
    emitMembershipChanged(transaction, member.userId);
    appendEvent(transaction, {
        kind: 'memberChanged',
        cause,
        details: {
            memberName: member.displayName,
            previousLevel: member.level,
            level: access.level,
            canArm: access.canArm,
            lockCount: access.lockIds.length,
        },
    });

    if (!getPermissions(access).canManageAccessCodes) {
        await revokeCodesCreatedBy(transaction, member.userId, cause);
    }
    const levels = LEVELS.filter((level) => !canManageLevel(access, level));
    await cancelInvitationsSentBy(transaction, { userId: member.userId, levels }, cause);
    return getMember(transaction, memberId);
}

export async function removeMember(transaction, memberId, { membership, cause }) {
    const member = await getMember(transaction, memberId);
    assertCanManageLevel(membership, member.level);
    if (member.level === 'admin') await assertAnotherAdminExists(transaction, member);

    await queryRow(transaction.client, 'DELETE FROM memberships WHERE id = $1', [member.id]);
    // Emitted first, so that the member's sockets leave the room before the events below.
    emitMembershipRemoved(transaction, member.userId);
    appendEvent(transaction, {
        kind: 'memberRemoved',
        cause,
        details: { memberName: member.displayName },
    });
    await revokeCodesCreatedBy(transaction, member.userId, cause);
    await cancelInvitationsSentBy(transaction, { userId: member.userId, levels: LEVELS }, cause);
}
