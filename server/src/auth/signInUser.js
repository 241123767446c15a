import { acceptInvitations } from '../invitations/acceptInvitations.js';
import { createSession } from './sessions.js';
import { saveUser, serializeUser } from './users.js';

/** Returns `{ token, user }` for the validated ID token `claims`. */
export async function signInUser(context, claims) {
    const user = await saveUser(context, claims);
    await acceptInvitations(context, user);
    const token = await createSession(context, user.id);
    return { token, user: await serializeUser(context, user) };
}
