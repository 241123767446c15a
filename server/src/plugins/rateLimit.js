import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { DomainError } from '../errors.js';

export const MAX_REQUESTS_PER_MINUTE = 600;

export default fastifyPlugin(async function registerRateLimit(app) {
    await app.register(rateLimit, {
        max: MAX_REQUESTS_PER_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: (request) => request.sessionId ?? request.ip,
        errorResponseBuilder: () =>
            new DomainError('rateLimited', 'Too many requests. Wait a minute and try again.'),
    });
});
