import { createHash } from 'node:crypto';
import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const FRAME_ANCESTORS = 'frame-ancestors http://localhost:* http://127.0.0.1:*';
// What a WebView gives its page. An iframe's parent cannot add it across origins.
const WEB_VIEW_BRIDGE =
    "window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };";
const BRIDGE_HASH = createHash('sha256').update(WEB_VIEW_BRIDGE).digest('base64');

// The browser preview has its own origin, from which it calls the API and frames the player page.
export default fastifyPlugin(async function allowBrowserPreview(app) {
    await app.register(cors, {
        origin: LOOPBACK_ORIGIN_PATTERN,
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });

    // Chromium opens spare connections for a frame, which would delay `close` for its grace period.
    app.addHook('preClose', async () => app.server.closeAllConnections());

    app.addHook('onSend', async (request, reply, payload) => {
        if (request.routeOptions.schema?.operationId !== 'getPlayerPage') return payload;
        // Helmet sets its headers on the raw response.
        reply.raw.removeHeader('x-frame-options');
        const policy = reply
            .getHeader('content-security-policy')
            .replace(/frame-ancestors[^;]*/, FRAME_ANCESTORS)
            .replace('script-src ', `script-src 'sha256-${BRIDGE_HASH}' `);
        reply.header('content-security-policy', policy);
        return payload.replace('</head>', `<script>${WEB_VIEW_BRIDGE}</script></head>`);
    });
});
