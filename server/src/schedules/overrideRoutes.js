import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { saveOverride, undoOverride } from './overrides.js';
import { findOverrides } from './queries.js';
import { newOverrideSchema, overrideParamsSchema, overrideSchema } from './schemas.js';

const overrideReference = { $ref: 'ScheduleOverride#' };

export default async function registerScheduleOverrideRoutes(app) {
    app.addSchema(overrideSchema);

    app.get('/sites/:siteId/schedule-overrides', {
        schema: {
            operationId: 'listScheduleOverrides',
            params: siteParamsSchema,
            response: { 200: createListSchema(overrideReference) },
        },
        async handler({ params }) {
            return { items: await findOverrides(app.context.pool, params.siteId) };
        },
    });

    app.post('/sites/:siteId/schedule-overrides', {
        config: { permission: 'canAmendSchedule' },
        schema: {
            operationId: 'saveScheduleOverride',
            params: siteParamsSchema,
            body: newOverrideSchema,
            response: { 201: overrideReference },
        },
        async handler(request, reply) {
            const override = await request.changeSite((transaction, { cause }) =>
                saveOverride(transaction, request.body, cause),
            );
            return reply.code(201).send(override);
        },
    });

    app.delete('/sites/:siteId/schedule-overrides/:overrideId', {
        config: { permission: 'canAmendSchedule' },
        schema: {
            operationId: 'undoScheduleOverride',
            params: overrideParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, { cause }) =>
                undoOverride(transaction, request.params.overrideId, cause),
            );
            return reply.code(204).send();
        },
    });
}
