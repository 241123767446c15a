import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { buildValidator } from './buildValidator.js';
import authentication from './plugins/authentication.js';
import closeConnections from './plugins/closeConnections.js';
import errors, { sendError } from './plugins/errors.js';
import jsonParser from './plugins/jsonParser.js';
import openApi from './plugins/openApi.js';
import rateLimit from './plugins/rateLimit.js';
import realtime from './plugins/realtime.js';
import siteAccess from './plugins/siteAccess.js';

const BODY_LIMIT_BYTES = 16 * 1024;
// Limits the time to receive a request, not the time to send its response.
const REQUEST_TIMEOUT_MS = 30_000;

/**
 * @param context Every outside dependency:
 * `{ settings, logger, getNow, pool, devicePublisher, identityProvider, createCameraInput }`.
 * @param extraPlugins Fastify plugins whose hooks run before authentication.
 */
export async function buildApp(context, extraPlugins = []) {
    const app = Fastify({
        loggerInstance: context.logger,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: sendError,
        schemaController: { compilersFactory: { buildValidator } },
    });
    app.decorate('context', context);

    await app.register(helmet);
    // A phone's HTTP cache would keep states and access codes on its disk.
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
    });
    for (const plugin of extraPlugins) await app.register(plugin);
    await app.register(errors);
    await app.register(jsonParser);
    await app.register(openApi);
    await app.register(authentication);
    await app.register(rateLimit);
    await app.register(siteAccess);
    await app.register(realtime);
    await app.register(closeConnections);
    await app.register(autoload, {
        dir: fileURLToPath(new URL('.', import.meta.url)),
        matchFilter: /[rR]outes\.js$/,
        dirNameRoutePrefix: false,
    });
    return app;
}
