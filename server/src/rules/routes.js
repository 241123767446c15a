import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { addRule, deleteRule, findRules, updateRule } from './rules.js';
import { newRuleSchema, ruleChangesSchema, ruleParamsSchema, ruleSchema } from './schemas.js';

const ruleReference = { $ref: 'Rule#' };

export default async function registerRuleRoutes(app) {
    app.addSchema(ruleSchema);

    app.get('/sites/:siteId/rules', {
        config: { permission: 'canManageRules' },
        schema: {
            operationId: 'listRules',
            params: siteParamsSchema,
            response: { 200: createListSchema(ruleReference) },
        },
        async handler({ params }) {
            return { items: await findRules(app.context.pool, params.siteId) };
        },
    });

    app.post('/sites/:siteId/rules', {
        config: { permission: 'canManageRules' },
        schema: {
            operationId: 'addRule',
            params: siteParamsSchema,
            body: newRuleSchema,
            response: { 201: ruleReference },
        },
        async handler(request, reply) {
            const rule = await request.changeSite((transaction, { cause }) =>
                addRule(transaction, request.body, cause),
            );
            return reply.code(201).send(rule);
        },
    });

    app.patch('/sites/:siteId/rules/:ruleId', {
        config: { permission: 'canManageRules' },
        schema: {
            operationId: 'updateRule',
            params: ruleParamsSchema,
            body: ruleChangesSchema,
            response: { 200: ruleReference },
        },
        handler(request) {
            const update = { ruleId: request.params.ruleId, changes: request.body };
            return request.changeSite((transaction, { cause }) =>
                updateRule(transaction, update, cause),
            );
        },
    });

    app.delete('/sites/:siteId/rules/:ruleId', {
        config: { permission: 'canManageRules' },
        schema: {
            operationId: 'deleteRule',
            params: ruleParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, { cause }) =>
                deleteRule(transaction, request.params.ruleId, cause),
            );
            return reply.code(204).send();
        },
    });
}
