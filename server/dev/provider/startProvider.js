import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildInteractionApp } from './buildInteractionApp.js';
import { CLIENT_ID, createProvider } from './createProvider.js';

/** Starts an OpenID Connect provider that signs in any e-mail address without a password. */
export async function startProvider({ host = '127.0.0.1', port = 0 } = {}) {
    // The issuer contains the port, so the server listens before the provider is created.
    const server = createServer();
    await once(server.listen(port, host), 'listening');
    const issuer = `http://${host}:${server.address().port}`;

    const provider = createProvider(issuer);
    const handleProtocolRequest = provider.callback();
    const interactionApp = await buildInteractionApp(provider);
    server.on('request', (request, response) => {
        if (request.url.startsWith('/interaction/')) interactionApp.routing(request, response);
        else handleProtocolRequest(request, response);
    });

    function stop() {
        return new Promise((resolve) => server.close(resolve).closeAllConnections());
    }

    return { issuer, clientId: CLIENT_ID, stop };
}
