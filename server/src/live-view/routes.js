import { finished, PassThrough } from 'node:stream';
import { siteParamsSchema } from '../schemas.js';
import { authorizeGrant } from './authorizeGrant.js';
import { createAccessMonitor } from './createAccessMonitor.js';
import { createRelayPool } from './createRelayPool.js';
import { PLAYER_CONTENT_SECURITY_POLICY, renderPlayerPage } from './renderPlayerPage.js';
import { playerLinkSchema, tokenQuerySchema } from './schemas.js';
import { createLiveViewToken, verifyLiveViewToken } from './tokens.js';

// `x-accel-buffering` stops nginx from buffering the video.
const STREAM_HEADERS = {
    'x-accel-buffering': 'no',
    connection: 'close',
};

function describeContent(description, mediaType) {
    return { 200: { description, content: { [mediaType]: { schema: { type: 'string' } } } } };
}

export default async function registerLiveViewRoutes(app) {
    const { context } = app;
    const relayPool = createRelayPool(context);
    const accessMonitor = createAccessMonitor(context);
    app.onRealtimeMessage(accessMonitor.handleMessage);
    app.onRealtimeMessageLoss(accessMonitor.checkAllViewers);
    app.addHook('preClose', async () => {
        relayPool.stop();
        accessMonitor.stop();
    });

    async function authorizeToken(token) {
        const grant = await verifyLiveViewToken(context, token);
        return { grant, site: await authorizeGrant(context, grant) };
    }

    app.post('/sites/:siteId/live-view-tokens', {
        schema: {
            operationId: 'createLiveViewToken',
            params: siteParamsSchema,
            response: { 201: playerLinkSchema },
        },
        async handler(request, reply) {
            const grant = { sessionId: request.sessionId, siteId: request.params.siteId };
            await authorizeGrant(context, grant);
            const token = await createLiveViewToken(context, grant);
            const url = new URL(`${context.settings.publicUrl}/live-view?token=${token}`);
            return reply.code(201).send({ url: url.href });
        },
    });

    app.get('/live-view', {
        config: { isPublic: true },
        schema: {
            operationId: 'getPlayerPage',
            querystring: tokenQuerySchema,
            response: describeContent('The player page', 'text/html'),
        },
        async handler(request, reply) {
            const { site } = await authorizeToken(request.query.token);
            return reply
                .type('text/html; charset=utf-8')
                .header('content-security-policy', PLAYER_CONTENT_SECURITY_POLICY)
                .send(renderPlayerPage(site.name));
        },
    });

    app.get('/live-view/stream', {
        config: { isPublic: true },
        exposeHeadRoute: false,
        schema: {
            operationId: 'getVideoStream',
            querystring: tokenQuerySchema,
            response: describeContent('H.264 in fragmented MP4, without end', 'video/mp4'),
        },
        async handler(request, reply) {
            const { grant, site } = await authorizeToken(request.query.token);
            const output = new PassThrough();
            finished(reply.raw, () => output.destroy());
            accessMonitor.watchViewer({ grant, site, output });

            reply.headers(STREAM_HEADERS);
            const mimeType = await relayPool.getRelay(site).addViewer(output);
            return reply.type(mimeType).send(output);
        },
    });
}
