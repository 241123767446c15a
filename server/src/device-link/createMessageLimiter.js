import { RateLimiterMemory } from 'rate-limiter-flexible';

export const MAX_MESSAGES_PER_MINUTE = 120;

// Each of these costs a transaction. Reports have their own limit, and heartbeats are batched.
const LIMITED_MESSAGE_TYPES = ['availability', 'code-attempt'];

/** Returns a function that counts a parsed message, and tells whether it is within the limit. */
export function createMessageLimiter(logger) {
    const limiter = new RateLimiterMemory({ points: MAX_MESSAGES_PER_MINUTE, duration: 60 });

    return async function admitMessage({ serial, messageType }) {
        if (!LIMITED_MESSAGE_TYPES.includes(messageType)) return true;
        const { consumedPoints } = await limiter.penalty(`${serial}/${messageType}`);
        if (consumedPoints === MAX_MESSAGES_PER_MINUTE + 1) {
            logger.warn({ serial, messageType }, 'Skipping messages past the limit for one minute');
        }
        return consumedPoints <= MAX_MESSAGES_PER_MINUTE;
    };
}
