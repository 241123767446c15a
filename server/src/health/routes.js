import { queryRow } from '../database/query.js';
import { booleanSchema, createObjectSchema } from '../schemas.js';

const healthSchema = createObjectSchema({
    isDatabaseConnected: booleanSchema,
    isBrokerConnected: booleanSchema,
    hasFailingMail: booleanSchema,
});

async function checkDatabase(pool, logger) {
    try {
        // Every job is a mail, and a job is deleted when it succeeds.
        const { hasFailingMail } = await queryRow(
            pool,
            `SELECT EXISTS (
                 SELECT FROM graphile_worker.jobs
                 WHERE last_error IS NOT NULL AND attempts < max_attempts
             ) AS has_failing_mail`,
        );
        return { isDatabaseConnected: true, hasFailingMail };
    } catch (error) {
        logger.warn({ err: error }, 'Health check failed');
        return { isDatabaseConnected: false, hasFailingMail: false };
    }
}

export default async function registerHealthRoutes(app) {
    const { context } = app;

    app.get('/health', {
        config: { isPublic: true },
        schema: { operationId: 'getHealth', response: { 200: healthSchema, 503: healthSchema } },
        async handler(request, reply) {
            const health = {
                ...(await checkDatabase(context.pool, request.log)),
                isBrokerConnected: context.devicePublisher.isConnected(),
            };
            // Failing mail must not take an instance out of a load balancer.
            const isHealthy = health.isDatabaseConnected && health.isBrokerConnected;
            return reply.code(isHealthy ? 200 : 503).send(health);
        },
    });
}
