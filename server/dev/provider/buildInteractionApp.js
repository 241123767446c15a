import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { getClaims } from '../testLogins.js';
import { renderChooserPage, renderErrorPage } from './renderPages.js';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
const HTML_TYPE = 'text/html; charset=utf-8';

/** Builds the routes under `/interaction/`, to which `provider` sends the browser. */
export async function buildInteractionApp(provider) {
    const app = Fastify();
    await app.register(formBody);

    async function finishInteraction(request, reply, result) {
        const url = await provider.interactionResult(request.raw, reply.raw, result, {
            mergeWithLastSubmission: false,
        });
        return reply.redirect(url, 303);
    }

    app.setErrorHandler((error, request, reply) =>
        reply
            .code(error.statusCode ?? 500)
            .type(HTML_TYPE)
            .send(renderErrorPage(error.error_description ?? error.message)),
    );

    app.get('/interaction/:uid', async (request, reply) => {
        const { uid } = await provider.interactionDetails(request.raw, reply.raw);
        return reply.type(HTML_TYPE).send(renderChooserPage({ uid }));
    });

    app.post('/interaction/:uid', async (request, reply) => {
        const { uid, params } = await provider.interactionDetails(request.raw, reply.raw);
        const email = String(request.body?.email ?? '').trim();
        if (!EMAIL_PATTERN.test(email)) {
            const errorMessage = 'Enter an address such as name@example.com.';
            const page = renderChooserPage({ uid, email, errorMessage });
            return reply.code(400).type(HTML_TYPE).send(page);
        }
        const accountId = getClaims(email).sub;
        const grant = new provider.Grant({ accountId, clientId: params.client_id });
        grant.addOIDCScope(params.scope);
        const grantId = await grant.save();
        return finishInteraction(request, reply, { login: { accountId }, consent: { grantId } });
    });

    app.get('/interaction/:uid/cancel', (request, reply) =>
        finishInteraction(request, reply, {
            error: 'access_denied',
            error_description: 'Sign-in was cancelled.',
        }),
    );

    return app.ready();
}
