import { queryRow } from '../database/query.js';
import { appendEvent } from '../events/appendEvent.js';
import { emitMembershipChanged } from '../realtime/messages.js';

/** Does nothing if `user` is already a member. */
export async function addMember(transaction, { user, access, cause }) {
    const membership = await queryRow(
        transaction.client,
        `INSERT INTO memberships (site_id, user_id, level, can_arm, lock_ids)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING id`,
        [transaction.site.id, user.id, access.level, access.canArm, access.lockIds],
    );
    if (!membership) return;
    emitMembershipChanged(transaction, user.id);
    appendEvent(transaction, {
        kind: 'memberAdded',
        cause,
        details: { memberName: user.displayName, level: access.level },
    });
}
