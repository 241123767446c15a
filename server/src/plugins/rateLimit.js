import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { DomainError } from '../errors.js';
import { getClientAddress } from './getClientAddress.js';

export const MAX_REQUESTS_PER_MINUTE = 600;

export const createRateLimitError = () =>
    new DomainError('rateLimited', 'Too many requests. Wait a minute and try again.');

export default fastifyPlugin(async function registerRateLimit(app) {
    await app.register(rateLimit, {
        max: MAX_REQUESTS_PER_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: (request) =>
            request.sessionId ?? getClientAddress(request.raw, app.context.settings),
        errorResponseBuilder: createRateLimitError,
    });
});
