import { createObjectSchema, noContentSchema, stringSchema } from '../schemas.js';
import { signInSchema, userSchema } from './schemas.js';
import { endSession } from './sessions.js';
import { signInUser } from './signInUser.js';
import { serializeUser } from './users.js';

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
            return reply.code(201).send(await signInUser(context, claims));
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
