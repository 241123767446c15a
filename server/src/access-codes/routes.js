import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { generateCode } from './generateCode.js';
import { listCodes } from './listCodes.js';
import { revokeCode } from './revokeCodes.js';
import {
    accessCodeParamsSchema,
    accessCodeSchema,
    generatedAccessCodeSchema,
    newAccessCodeSchema,
} from './schemas.js';

export default async function registerAccessCodeRoutes(app) {
    app.addSchema(accessCodeSchema);

    app.get('/sites/:siteId/access-codes', {
        config: { permission: 'canManageAccessCodes' },
        schema: {
            operationId: 'listAccessCodes',
            params: siteParamsSchema,
            response: { 200: createListSchema({ $ref: 'AccessCode#' }) },
        },
        handler: async ({ params }) => ({ items: await listCodes(app.context, params.siteId) }),
    });

    app.post('/sites/:siteId/access-codes', {
        config: { permission: 'canManageAccessCodes' },
        schema: {
            operationId: 'generateAccessCode',
            params: siteParamsSchema,
            body: newAccessCodeSchema,
            response: { 201: generatedAccessCodeSchema },
        },
        async handler(request, reply) {
            const record = await request.changeSite((transaction, { cause }) =>
                generateCode(transaction, request.body, cause),
            );
            return reply.code(201).send(record);
        },
    });

    app.delete('/sites/:siteId/access-codes/:accessCodeId', {
        config: { permission: 'canManageAccessCodes' },
        schema: {
            operationId: 'revokeAccessCode',
            params: accessCodeParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, { cause }) =>
                revokeCode(transaction, request.params.accessCodeId, cause),
            );
            return reply.code(204).send();
        },
    });
}
