import fastifyPlugin from 'fastify-plugin';
import { authenticateToken } from '../auth/sessions.js';

// Every route needs a session unless its `config` has `isPublic`.
export default fastifyPlugin(async function registerAuthentication(app) {
    app.decorateRequest('sessionId', null);
    app.decorateRequest('user', null);

    app.addHook('onRequest', async (request) => {
        if (request.is404 || request.routeOptions.config.isPublic) return;
        const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
        const { sessionId, user } = await authenticateToken(app.context, token);
        request.sessionId = sessionId;
        request.user = user;
    });
});
