import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

test('the server stops although a client keeps a connection open', async () => {
    const app = await buildApp(server.context);
    const { hostname, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
    const socket = connect(port, hostname);
    server.cleanupCallbacks.push(() => socket.destroy());
    await once(app.server, 'connection');

    const closing = app.close();

    assert.ok(await waitUntil(() => socket.destroyed));
    await closing;
});
