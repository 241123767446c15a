import { createObjectSchema, noContentSchema, stringSchema } from '../schemas.js';
import { signInSchema, userSchema } from './schemas.js';
import { createSession, endSession } from './sessions.js';
import { saveUser, serializeUser } from './users.js';

export default async function registerAuthRoutes(app) {
    const { context } = app;
    app.addSchema(userSchema);

    app.get('/auth/provider', {
        config: { isPublic: true },
        schema: {
            operationId: 'getAuthProvider',
            response: { 200: createObjectSchema({ issuer: stringSchema, clientId: stringSchema }) },
        },
        handler: () => ({
            issuer: context.settings.oidcIssuer,
            clientId: context.settings.oidcClientId,
        }),
    });

    app.post('/auth/session', {
        config: { isPublic: true },
        schema: {
            operationId: 'createSession',
            body: signInSchema,
            response: { 201: createObjectSchema({ token: stringSchema, user: { $ref: 'User#' } }) },
        },
        async handler(request, reply) {
            const claims = await context.identityProvider.redeemCode(request.body, request.log);
            const user = await saveUser(context, claims);
            const token = await createSession(context, user.id);
            return reply.code(201).send({ token, user: await serializeUser(context, user) });
        },
    });

    app.delete('/auth/session', {
        schema: { operationId: 'deleteSession', response: { 204: noContentSchema } },
        async handler(request, reply) {
            await endSession(context, request.sessionId);
            return reply.code(204).send();
        },
    });

    app.get('/me', {
        schema: { operationId: 'getCurrentUser', response: { 200: { $ref: 'User#' } } },
        handler: (request) => serializeUser(context, request.user),
    });
}
