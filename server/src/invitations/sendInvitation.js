import { findVerifiedUser } from '../auth/users.js';
import { createConflictError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { queueMails } from '../mail/mailQueue.js';
import { addMember } from '../members/addMember.js';
import { assertCanManageLevel } from '../members/permissions.js';
import { findMemberByEmail } from '../members/queries.js';
import { resolveAccess } from '../members/resolveAccess.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { createInvitationMail } from './createInvitationMail.js';
import {
    deleteInvitation,
    findSiteInvitations,
    getInvitation,
    lockEmailAddress,
    saveInvitation,
} from './queries.js';

const VALIDITY_MS = 7 * DAY_MS;
export const MAX_PENDING_INVITATIONS = 100;

/** An address that has a user is accepted at once. Any other invitation waits for a sign-in. */
async function sendInvitation(transaction, { email, ...accessInput }, { membership, cause }) {
    const { client, devices, now } = transaction;
    assertCanManageLevel(membership, accessInput.level);
    const access = resolveAccess(devices, accessInput);
    if (await findMemberByEmail(transaction, email)) {
        throw createConflictError('This person is already a member of this site.', 'email');
    }

    await lockEmailAddress(client, email);
    const user = await findVerifiedUser(client, email);
    const expiresAt = addMilliseconds(now, VALIDITY_MS);
    const fields = { ...access, email, expiresAt, invitedBy: membership.userId };
    const invitation = await getInvitation(transaction, await saveInvitation(transaction, fields));
    if (user) {
        invitation.status = 'accepted';
        await deleteInvitation(client, invitation.id);
        await addMember(transaction, { user, access, cause });
    } else {
        // Every member sees the feed, so the event leaves out the address.
        appendEvent(transaction, {
            kind: 'invitationSent',
            cause,
            details: { level: access.level },
        });
    }
    await queueMails(client, [createInvitationMail(transaction, invitation, cause.actorName)]);
    return invitation;
}

async function assertCanAddInvitation({ client, site, now }, email) {
    const invitations = await findSiteInvitations(client, site.id, now);
    const pendingInvitations = invitations.filter(({ status }) => status === 'pending');
    if (pendingInvitations.some((invitation) => invitation.email === email)) {
        throw createConflictError(
            'This address is already invited. Re-send from the list.',
            'email',
        );
    }
    if (pendingInvitations.length >= MAX_PENDING_INVITATIONS) {
        throw createConflictError(
            `A site can have ${MAX_PENDING_INVITATIONS} open invitations. Cancel one first.`,
        );
    }
}

export async function createInvitation(transaction, input, caller) {
    await assertCanAddInvitation(transaction, input.email);
    return sendInvitation(transaction, input, caller);
}

/** Renews the invitation, which then depends on the permissions of `caller`. */
export async function resendInvitation(transaction, invitationId, caller) {
    const invitation = await getInvitation(transaction, invitationId);
    if (invitation.status === 'expired') {
        await assertCanAddInvitation(transaction, invitation.email);
    }
    return sendInvitation(transaction, invitation, caller);
}
