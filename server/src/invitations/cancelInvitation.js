import { appendEvent } from '../events/appendEvent.js';
import { removeQueuedMail } from '../mail/mailQueue.js';
import { assertCanManageLevel } from '../members/permissions.js';
import { deleteInvitation, findSiteInvitations, getInvitation } from './queries.js';

async function revokeInvitation(transaction, { id, level }, cause) {
    await deleteInvitation(transaction.client, id);
    await removeQueuedMail(transaction.client, id);
    appendEvent(transaction, { kind: 'invitationCancelled', cause, details: { level } });
}

export async function cancelInvitation(transaction, invitationId, { membership, cause }) {
    const invitation = await getInvitation(transaction, invitationId);
    assertCanManageLevel(membership, invitation.level);
    await revokeInvitation(transaction, invitation, cause);
}

/** Cancels the invitations to any of `levels` that the user sent on the transaction's site. */
export async function cancelInvitationsSentBy(transaction, { userId, levels }, cause) {
    const { client, site, now } = transaction;
    for (const invitation of await findSiteInvitations(client, site.id, now)) {
        if (invitation.invitedBy === userId && levels.includes(invitation.level)) {
            await revokeInvitation(transaction, invitation, cause);
        }
    }
}
