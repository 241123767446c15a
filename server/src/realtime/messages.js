import { queryRows } from '../database/query.js';

export const NOTIFICATION_CHANNEL = 'palisade_realtime';

export const getSiteRoom = (siteId) => `site:${siteId}`;
export const getUserRoom = (userId) => `user:${userId}`;
export const getPushRoom = (userId) => `push:${userId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/**
 * Sends `{ room, name, payload }` messages to every server instance when the transaction of
 * `database` commits. PostgreSQL limits each serialised message to 8,000 bytes.
 */
export async function publishMessages(database, messages) {
    await queryRows(database, 'SELECT pg_notify($1, message) FROM unnest($2::text[]) AS message', [
        NOTIFICATION_CHANNEL,
        messages.map((message) => JSON.stringify(message)),
    ]);
}

/** Queues a message for every member of the transaction's site. */
export function emitToSite(transaction, name, payload) {
    transaction.messages.push({ room: getSiteRoom(transaction.site.id), name, payload });
}

export function emitToUser(transaction, userId, { name, payload }) {
    transaction.messages.push({ room: getUserRoom(userId), name, payload });
}

/** Queues `alert:push` for the user's push gateways, whose handshake has `isAlertsOnly`. */
export function emitPush(transaction, userId, payload) {
    transaction.messages.push({ room: getPushRoom(userId), name: 'alert:push', payload });
}

/** Joins the user's sockets to the site's room, and makes the app reload its permissions. */
export function emitMembershipChanged(transaction, userId) {
    const payload = { siteId: transaction.site.id, userId };
    emitToUser(transaction, userId, { name: 'membership:changed', payload });
}

export function emitMembershipRemoved(transaction, userId) {
    const payload = { siteId: transaction.site.id, userId };
    emitToUser(transaction, userId, { name: 'membership:removed', payload });
}
