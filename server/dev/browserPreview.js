import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const FRAME_ANCESTORS = 'frame-ancestors http://localhost:* http://127.0.0.1:*';

// The browser preview has its own origin, from which it calls the API and frames the player page.
export default fastifyPlugin(async function allowBrowserPreview(app) {
    await app.register(cors, {
        origin: LOOPBACK_ORIGIN_PATTERN,
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });

    app.addHook('onSend', async (request, reply) => {
        // Helmet sets its headers on the raw response.
        reply.raw.removeHeader('x-frame-options');
        const policy = reply.getHeader('content-security-policy');
        if (!policy) return;
        reply.header(
            'content-security-policy',
            policy.replace(/frame-ancestors[^;]*/, FRAME_ANCESTORS),
        );
    });
});
