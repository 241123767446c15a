import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { removeMember, updateMember } from './changeMember.js';
import { findMembers } from './queries.js';
import { memberChangesSchema, memberParamsSchema, memberSchema } from './schemas.js';

const memberReference = { $ref: 'Member#' };

export default async function registerMemberRoutes(app) {
    const { context } = app;
    app.addSchema(memberSchema);

    app.get('/sites/:siteId/members', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'listMembers',
            params: siteParamsSchema,
            response: { 200: createListSchema(memberReference) },
        },
        handler: async ({ params }) => ({
            items: await findMembers(context.pool, params.siteId, context.getNow()),
        }),
    });

    app.patch('/sites/:siteId/members/:memberId', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'updateMember',
            params: memberParamsSchema,
            body: memberChangesSchema,
            response: { 200: memberReference },
        },
        handler(request) {
            const input = { memberId: request.params.memberId, changes: request.body };
            return request.changeSite((transaction, caller) =>
                updateMember(transaction, input, caller),
            );
        },
    });

    app.delete('/sites/:siteId/members/:memberId', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'removeMember',
            params: memberParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, caller) =>
                removeMember(transaction, request.params.memberId, caller),
            );
            return reply.code(204).send();
        },
    });
}
