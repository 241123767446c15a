import { createManualCause } from '../events/causes.js';
import { addMember } from '../members/addMember.js';
import { changeSite } from '../sites/changeSite.js';
import {
    deleteInvitation,
    findInvitation,
    findPendingInvitations,
    lockEmailAddress,
} from './queries.js';

async function acceptInvitation(transaction, invitationId, user) {
    // Read again under the site lock, because it can have been cancelled meanwhile.
    const invitation = await findInvitation(transaction, invitationId);
    if (!invitation) return;
    await deleteInvitation(transaction.client, invitation.id);
    await addMember(transaction, { user, access: invitation, cause: createManualCause(user) });
}

function ignoreDeletedSite(error) {
    if (error.errorCode !== 'notFound') throw error;
}

/** Accepts every pending invitation to the user's address, if the provider has verified it. */
export async function acceptInvitations(context, user) {
    if (!user.isEmailVerified) return;
    await lockEmailAddress(context.pool, user.email);
    const invitations = await findPendingInvitations(context.pool, user.email, context.getNow());
    for (const { id, siteId } of invitations) {
        await changeSite(context, siteId, (transaction) =>
            acceptInvitation(transaction, id, user),
        ).catch(ignoreDeletedSite);
    }
}
