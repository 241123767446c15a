/**
 * Returns `publisher` with a check of `expiresAt`, which a slow commit or a paused process can
 * outlast. Devices check it too, but only as exactly as their clocks allow.
 */
export function dropExpiredCommands(publisher, { getNow, logger }) {
    function publishCommand(serial, payload) {
        if (payload.expiresAt > getNow()) publisher.publishCommand(serial, payload);
        else logger.warn({ serial }, 'Command expired before it was published');
    }
    return { ...publisher, publishCommand };
}
