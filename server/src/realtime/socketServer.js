import { Server } from 'socket.io';
import { authenticateToken } from '../auth/sessions.js';
import { createHandshakeGuard } from './createHandshakeGuard.js';
import { getSessionRoom, getSiteRoom } from './messages.js';
import { readSubscription } from './readSubscription.js';

// A client notices a dead link after the sum of these two.
const PING_INTERVAL_MS = 8000;
const PING_TIMEOUT_MS = 6000;
const MAX_HANDSHAKE_BYTES = 1024 * 1024;
const HANDSHAKE_TIMEOUT_MS = 10_000;

/** An event's notification can arrive during or after the replay that included the event. */
function isReplayed(socket, { name, payload }) {
    return (
        name === 'event:new' &&
        payload.sequenceNumber <= socket.data.lastSequenceNumbers.get(payload.siteId)
    );
}

/** Applies `message` to `recipients`: one socket, or the broadcast operator of a room. */
function applyMessage({ name, payload }, recipients) {
    if (name === 'membership:changed') recipients.socketsJoin(getSiteRoom(payload.siteId));
    recipients.emit(name, payload);
    if (name === 'membership:removed' || name === 'site:removed') {
        recipients.socketsLeave(getSiteRoom(payload.siteId));
    }
    if (name === 'session:ended') recipients.disconnectSockets(true);
}

export function createSocketServer(httpServer, { context, authenticateClient, isListening }) {
    const io = new Server(httpServer, {
        serveClient: false,
        connectTimeout: HANDSHAKE_TIMEOUT_MS,
        pingInterval: PING_INTERVAL_MS,
        pingTimeout: PING_TIMEOUT_MS,
        maxHttpBufferSize: MAX_HANDSHAKE_BYTES,
    });
    // Live messages wait here, one array for each socket, while its replay is being read.
    const messageBuffers = new Set();

    function deliverMessage(message) {
        messageBuffers.forEach((buffer) => buffer.push(message));
        const socketIds = [...(io.sockets.adapter.rooms.get(message.room) ?? [])];
        const excludedIds = socketIds.filter((id) =>
            isReplayed(io.sockets.sockets.get(id), message),
        );
        applyMessage(message, io.to(message.room).except(excludedIds));
    }

    async function synchronizeSocket(socket) {
        if (!isListening()) return socket.conn.close();
        const { auth } = socket.handshake;
        const buffer = [];
        messageBuffers.add(buffer);
        try {
            // The session is read again because it can have ended before buffering began.
            const { sessionId, user } = await authenticateToken(context, auth.token);
            const subscription = await readSubscription(context.pool, user, auth);
            if (socket.disconnected) return;

            socket.data.lastSequenceNumbers = subscription.lastSequenceNumbers;
            socket.join([getSessionRoom(sessionId), ...subscription.rooms]);
            subscription.messages.forEach(({ name, payload }) => socket.emit(name, payload));
            socket.emit('replay:end', {
                shouldReloadFeed: subscription.isIncomplete,
                serverTime: context.getNow(),
            });

            for (const message of buffer) {
                if (socket.rooms.has(message.room) && !isReplayed(socket, message)) {
                    applyMessage(message, io.to(socket.id));
                }
            }
        } catch (error) {
            context.logger.warn({ err: error }, 'Socket replay failed');
            socket.conn.close();
        } finally {
            messageBuffers.delete(buffer);
        }
    }

    io.use(createHandshakeGuard({ authenticateClient, logger: context.logger }));
    io.on('connection', synchronizeSocket);

    // Closing the transport, not the socket, makes each client reconnect and replay.
    function dropConnections() {
        io.sockets.sockets.forEach((socket) => socket.conn.close(true));
    }

    // After `close` the engine refuses every WebSocket connection.
    return { deliverMessage, dropConnections, close: () => io.engine.close() };
}
