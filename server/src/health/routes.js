import { booleanSchema, createObjectSchema } from '../schemas.js';

const healthSchema = createObjectSchema({
    isDatabaseConnected: booleanSchema,
    isBrokerConnected: booleanSchema,
});

export default async function registerHealthRoutes(app) {
    const { pool, devicePublisher } = app.context;

    app.get('/health', {
        config: { isPublic: true },
        schema: { operationId: 'getHealth', response: { 200: healthSchema, 503: healthSchema } },
        async handler(request, reply) {
            const health = {
                isDatabaseConnected: await pool.query('SELECT 1').then(
                    () => true,
                    () => false,
                ),
                isBrokerConnected: devicePublisher.isConnected(),
            };
            return reply.code(Object.values(health).every(Boolean) ? 200 : 503).send(health);
        },
    });
}
