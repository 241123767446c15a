import { RateLimiterMemory } from 'rate-limiter-flexible';
import { authenticateToken } from '../auth/sessions.js';
import { DomainError } from '../errors.js';
import { getClientAddress } from './getClientAddress.js';
import { createRateLimitError } from './rateLimit.js';

export const MAX_INVALID_TOKENS_PER_MINUTE = 300;

/** Returns `authenticateToken` with a limit on invalid tokens for each client address. */
export function createAuthenticator(context) {
    const limiter = new RateLimiterMemory({ points: MAX_INVALID_TOKENS_PER_MINUTE, duration: 60 });

    return async function authenticateClient(rawRequest, token) {
        const address = getClientAddress(rawRequest, context.settings);
        const usage = await limiter.get(address);
        if (usage?.remainingPoints === 0) throw createRateLimitError();
        try {
            return await authenticateToken(context, token);
        } catch (error) {
            if (error instanceof DomainError) await limiter.penalty(address);
            throw error;
        }
    };
}
