import { signInUser } from '../../src/auth/signInUser.js';
import { createClient, getCreatedRecord } from './fixtures.js';

export const INVITED_EMAIL = 'tom@example.com';

export function postInvitation(site, { inviter = site.admin, ...input } = {}) {
    return inviter.post(`${site.path}/invitations`, {
        email: INVITED_EMAIL,
        level: 'user',
        ...input,
    });
}

/** Returns the invitation with its API `path`. */
export async function createInvitation(site, input) {
    const invitation = getCreatedRecord(await postInvitation(site, input));
    return { ...invitation, path: `${site.path}/invitations/${invitation.id}` };
}

export async function readInvitations(site) {
    return (await site.admin.get(`${site.path}/invitations`)).body.items;
}

/** Signs in as the owner of `INVITED_EMAIL`, and returns an API client. */
export async function signInAsInvitee(server, claims) {
    const { token } = await signInUser(server.context, {
        iss: server.context.settings.oidcIssuer,
        sub: 'tom',
        email: INVITED_EMAIL,
        email_verified: true,
        name: 'Tom',
        ...claims,
    });
    return { token, ...createClient(server, token) };
}
