import { noContentSchema, siteParamsSchema } from '../schemas.js';
import { extendRearm } from './changeRearmTimer.js';

export default async function registerSupervisionRoutes(app) {
    app.post('/sites/:siteId/rearm-extensions', {
        config: { permission: 'canArm' },
        schema: {
            operationId: 'extendRearm',
            params: siteParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, { cause }) => extendRearm(transaction, cause));
            return reply.code(204).send();
        },
    });
}
