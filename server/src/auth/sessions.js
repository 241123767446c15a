import { createHash, randomBytes } from 'node:crypto';
import { queryRow, runTransaction } from '../database/query.js';
import { createUnauthenticatedError } from '../errors.js';
import { getSessionRoom, publishMessages } from '../realtime/messages.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 30 * DAY_MS;
// The expiry is extended at most this often, so that most requests write nothing.
const RENEWAL_INTERVAL_MS = HOUR_MS;

const hashToken = (token) => createHash('sha256').update(token).digest();

export async function createSession({ pool, getNow }, userId) {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await queryRow(
        pool,
        'INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)',
        [userId, hashToken(token), addMilliseconds(getNow(), IDLE_TIMEOUT_MS)],
    );
    return token;
}

function findSession({ pool, getNow }, token) {
    return queryRow(
        pool,
        `SELECT sessions.id AS session_id, sessions.expires_at, users.*
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
        [hashToken(token), getNow()],
    );
}

export async function authenticateToken(context, token) {
    const session = typeof token === 'string' ? await findSession(context, token) : undefined;
    if (!session) throw createUnauthenticatedError('You are signed out. Sign in again.');

    const { sessionId, expiresAt, ...user } = session;
    const renewedExpiresAt = addMilliseconds(context.getNow(), IDLE_TIMEOUT_MS);
    if (renewedExpiresAt - expiresAt > RENEWAL_INTERVAL_MS) {
        await queryRow(context.pool, 'UPDATE sessions SET expires_at = $2 WHERE id = $1', [
            sessionId,
            renewedExpiresAt,
        ]);
    }
    return { sessionId, user };
}

export function endSession({ pool }, sessionId) {
    return runTransaction(pool, async (client) => {
        await queryRow(client, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
        await publishMessages(client, [
            { room: getSessionRoom(sessionId), name: 'session:ended', payload: { sessionId } },
        ]);
    });
}
