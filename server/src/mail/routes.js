import { createIdParamsSchema } from '../schemas.js';

const APP_URL_SCHEME = 'com.palisade.control';

export default async function registerMailRoutes(app) {
    // Mail clients remove links with a custom scheme, so a mail links to this redirect.
    app.get('/open', {
        config: { isPublic: true },
        schema: {
            operationId: 'openApp',
            querystring: createIdParamsSchema('siteId'),
            response: { 302: { type: 'null', description: 'Redirects to the site in the app' } },
        },
        handler: ({ query }, reply) => reply.redirect(`${APP_URL_SCHEME}://sites/${query.siteId}`),
    });
}
