import { createListSchema, createNullableSchema, stringSchema } from '../schemas.js';
import { listEvents } from './listEvents.js';
import { eventQuerySchema, eventSchema } from './schemas.js';

export default async function registerEventRoutes(app) {
    app.addSchema(eventSchema);

    app.get('/events', {
        schema: {
            operationId: 'listEvents',
            querystring: eventQuerySchema,
            response: {
                200: createListSchema(
                    { $ref: 'Event#' },
                    { nextCursor: createNullableSchema(stringSchema) },
                ),
            },
        },
        handler: (request) => listEvents(app.context.pool, request.user.id, request.query),
    });
}
