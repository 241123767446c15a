import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { createSite } from './createSite.js';
import { deleteSite } from './deleteSite.js';
import { createSiteNotFoundError } from './errors.js';
import { findMemberSite, findMemberSites } from './queries.js';
import { newSiteSchema, siteChangesSchema, siteSchema } from './schemas.js';
import { serializeSite } from './serializeSite.js';
import { updateSite } from './updateSite.js';

const siteReference = { $ref: 'Site#' };

export default async function registerSiteRoutes(app) {
    const { context } = app;
    app.addSchema(siteSchema);

    async function getSite(userId, siteId) {
        const site = await findMemberSite(context.pool, userId, siteId);
        if (!site) throw createSiteNotFoundError();
        return serializeSite(site);
    }

    app.get('/sites', {
        schema: { operationId: 'listSites', response: { 200: createListSchema(siteReference) } },
        async handler(request) {
            const sites = await findMemberSites(context.pool, request.user.id);
            return { items: sites.map(serializeSite) };
        },
    });

    app.post('/sites', {
        schema: {
            operationId: 'createSite',
            body: newSiteSchema,
            response: { 201: siteReference },
        },
        async handler(request, reply) {
            const siteId = await createSite(context, request.user, request.body);
            return reply.code(201).send(await getSite(request.user.id, siteId));
        },
    });

    app.get('/sites/:siteId', {
        schema: {
            operationId: 'getSite',
            params: siteParamsSchema,
            response: { 200: siteReference },
        },
        handler: (request) => getSite(request.user.id, request.params.siteId),
    });

    app.patch('/sites/:siteId', {
        config: { permission: 'canEditSite' },
        schema: {
            operationId: 'updateSite',
            params: siteParamsSchema,
            body: siteChangesSchema,
            response: { 200: siteReference },
        },
        async handler(request) {
            await request.changeSite((transaction, caller) =>
                updateSite(transaction, request.body, caller),
            );
            return getSite(request.user.id, request.params.siteId);
        },
    });

    app.delete('/sites/:siteId', {
        config: { permission: 'canDeleteSite' },
        schema: {
            operationId: 'deleteSite',
            params: siteParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await deleteSite(context, { siteId: request.params.siteId, userId: request.user.id });
            return reply.code(204).send();
        },
    });
}
