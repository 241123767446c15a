import { createManualCause } from '../events/causes.js';
import { addMember } from '../members/addMember.js';
import { changeEachSite } from '../sites/changeEachSite.js';
import {
    deleteInvitation,
    findInvitation,
    findPendingInvitations,
    lockEmailAddress,
} from './queries.js';

/** Accepts every pending invitation to the user's address, if the provider has verified it. */
export async function acceptInvitations(context, user) {
    if (!user.isEmailVerified) return;
    await lockEmailAddress(context.pool, user.email);
    const invitations = await findPendingInvitations(context.pool, user.email, context.getNow());
    const invitationIdBySiteId = new Map(invitations.map(({ siteId, id }) => [siteId, id]));

    async function acceptInvitation(transaction) {
        // Read again under the site lock, because it can have been cancelled meanwhile.
        const invitationId = invitationIdBySiteId.get(transaction.site.id);
        const invitation = await findInvitation(transaction, invitationId);
        if (!invitation) return;
        await deleteInvitation(transaction.client, invitation.id);
        await addMember(transaction, { user, access: invitation, cause: createManualCause(user) });
    }
    await changeEachSite(context, invitationIdBySiteId.keys(), acceptInvitation);
}
