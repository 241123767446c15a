import { RateLimiterMemory } from 'rate-limiter-flexible';

// Each handshake can replay thousands of events.
export const MAX_HANDSHAKES_PER_MINUTE = 120;

/** Returns the Socket.IO middleware that authenticates and limits handshakes. */
export function createHandshakeGuard({ authenticateClient, logger }) {
    const limiter = new RateLimiterMemory({ points: MAX_HANDSHAKES_PER_MINUTE, duration: 60 });

    // A client retries after a closed transport, and never after a refused handshake.
    return async function guardHandshake(socket, next) {
        try {
            const { token } = socket.handshake.auth;
            const { sessionId } = await authenticateClient(socket.request, token);
            const { consumedPoints } = await limiter.penalty(sessionId);
            if (consumedPoints > MAX_HANDSHAKES_PER_MINUTE) socket.conn.close();
            else next();
        } catch (error) {
            const { message, errorCode } = error;
            if (errorCode === 'unauthenticated') {
                return next(Object.assign(new Error(message), { data: { errorCode } }));
            }
            if (!errorCode) logger.error({ err: error }, 'Socket handshake failed');
            socket.conn.close();
        }
    };
}
