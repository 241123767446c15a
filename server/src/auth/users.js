import { queryRow } from '../database/query.js';
import { createUnauthenticatedError } from '../errors.js';

// Names are copied into events, whose realtime messages have a size limit.
const MAX_DISPLAY_NAME_LENGTH = 100;

/** Creates or updates the user that the ID token `claims` describe. */
export async function saveUser({ pool, getNow }, claims) {
    if (!claims?.email) {
        throw createUnauthenticatedError('Your account did not share an e-mail address.');
    }
    const email = claims.email.trim().toLowerCase();
    const name = claims.name?.replace(/\p{Cc}/gu, ' ').trim();
    const displayName = [...(name || email)].slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
    return queryRow(
        pool,
        `INSERT INTO users (issuer, subject, email, is_email_verified, display_name, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (issuer, subject)
         DO UPDATE SET email = $3, is_email_verified = $4, display_name = $5
         RETURNING *`,
        [claims.iss, claims.sub, email, claims.email_verified === true, displayName, getNow()],
    );
}

/** Several accounts can share a verified address. The newest one is returned. */
export function findVerifiedUser(database, email) {
    return queryRow(
        database,
        'SELECT * FROM users WHERE email = $1 AND is_email_verified ORDER BY created_at DESC LIMIT 1',
        [email],
    );
}

export async function canCreateSites({ pool, settings }, user) {
    if (user.isEmailVerified && settings.adminEmails.includes(user.email)) return true;
    const adminMembership = await queryRow(
        pool,
        "SELECT id FROM memberships WHERE user_id = $1 AND level = 'admin' LIMIT 1",
        [user.id],
    );
    return adminMembership !== undefined;
}

export async function serializeUser(context, user) {
    return { ...user, canCreateSites: await canCreateSites(context, user) };
}
