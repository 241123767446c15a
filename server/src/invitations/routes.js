import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { cancelInvitation } from './cancelInvitation.js';
import { findSiteInvitations } from './queries.js';
import { invitationParamsSchema, invitationSchema, newInvitationSchema } from './schemas.js';
import { createInvitation, resendInvitation } from './sendInvitation.js';

const invitationReference = { $ref: 'Invitation#' };

export default async function registerInvitationRoutes(app) {
    const { context } = app;
    app.addSchema(invitationSchema);

    app.get('/sites/:siteId/invitations', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'listInvitations',
            params: siteParamsSchema,
            response: { 200: createListSchema(invitationReference) },
        },
        handler: async ({ params }) => ({
            items: await findSiteInvitations(context.pool, params.siteId, context.getNow()),
        }),
    });

    app.post('/sites/:siteId/invitations', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'createInvitation',
            params: siteParamsSchema,
            body: newInvitationSchema,
            response: { 201: invitationReference },
        },
        async handler(request, reply) {
            const invitation = await request.changeSite((transaction, caller) =>
                createInvitation(transaction, request.body, caller),
            );
            return reply.code(201).send(invitation);
        },
    });

    app.post('/sites/:siteId/invitations/:invitationId/renewal', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'resendInvitation',
            params: invitationParamsSchema,
            response: { 200: invitationReference },
        },
        handler: (request) =>
            request.changeSite((transaction, caller) =>
                resendInvitation(transaction, request.params.invitationId, caller),
            ),
    });

    app.delete('/sites/:siteId/invitations/:invitationId', {
        config: { permission: 'canManageMembers' },
        schema: {
            operationId: 'cancelInvitation',
            params: invitationParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, caller) =>
                cancelInvitation(transaction, request.params.invitationId, caller),
            );
            return reply.code(204).send();
        },
    });
}
