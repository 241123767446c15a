import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { addEntries, deleteEntry, updateEntry } from './entries.js';
import { findEntries } from './queries.js';
import { entryChangesSchema, entryParamsSchema, entrySchema, newEntriesSchema } from './schemas.js';

const entryReference = { $ref: 'ScheduleEntry#' };

export default async function registerScheduleEntryRoutes(app) {
    app.addSchema(entrySchema);

    app.get('/sites/:siteId/schedule-entries', {
        schema: {
            operationId: 'listScheduleEntries',
            params: siteParamsSchema,
            response: { 200: createListSchema(entryReference) },
        },
        async handler({ params }) {
            return { items: await findEntries(app.context.pool, params.siteId) };
        },
    });

    app.post('/sites/:siteId/schedule-entries', {
        config: { permission: 'canEditSchedule' },
        schema: {
            operationId: 'addScheduleEntries',
            params: siteParamsSchema,
            body: newEntriesSchema,
            response: { 201: createListSchema(entryReference) },
        },
        async handler(request, reply) {
            const items = await request.changeSite((transaction, { cause }) =>
                addEntries(transaction, request.body, cause),
            );
            return reply.code(201).send({ items });
        },
    });

    app.patch('/sites/:siteId/schedule-entries/:entryId', {
        config: { permission: 'canEditSchedule' },
        schema: {
            operationId: 'updateScheduleEntry',
            params: entryParamsSchema,
            body: entryChangesSchema,
            response: { 200: entryReference },
        },
        handler(request) {
            const update = { entryId: request.params.entryId, changes: request.body };
            return request.changeSite((transaction, { cause }) =>
                updateEntry(transaction, update, cause),
            );
        },
    });

    app.delete('/sites/:siteId/schedule-entries/:entryId', {
        config: { permission: 'canEditSchedule' },
        schema: {
            operationId: 'deleteScheduleEntry',
            params: entryParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, { cause }) =>
                deleteEntry(transaction, request.params.entryId, cause),
            );
            return reply.code(204).send();
        },
    });
}
