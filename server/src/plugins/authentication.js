import fastifyPlugin from 'fastify-plugin';
import { createAuthenticator } from './createAuthenticator.js';

// Every route needs a session unless its `config` has `isPublic`.
export default fastifyPlugin(async function registerAuthentication(app) {
    app.decorate('authenticateClient', createAuthenticator(app.context));
    app.decorateRequest('sessionId', null);
    app.decorateRequest('user', null);

    app.addHook('onRequest', async (request) => {
        if (request.is404 || request.routeOptions.config.isPublic) return;
        const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
        const { sessionId, user } = await app.authenticateClient(request.raw, token);
        request.sessionId = sessionId;
        request.user = user;
    });
});
