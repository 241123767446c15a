import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { io } from 'socket.io-client';
import { MAX_INVALID_TOKENS_PER_MINUTE } from '../src/plugins/createAuthenticator.js';
import { MAX_REQUESTS_PER_MINUTE } from '../src/plugins/rateLimit.js';
import { MAX_HANDSHAKES_PER_MINUTE } from '../src/realtime/createHandshakeGuard.js';
import { createApiClient } from './support/apiClient.js';
import { insertAdmin } from './support/records.js';
import { startSystem } from './support/system.js';

let system;
let instance;

before(async () => {
    system = await startSystem();
    instance = await system.startInstance();
});

after(() => system.stop());

// The addresses are from a documentation range, and appear only in the header that a proxy sets.
const createProxyHeaders = (address) => ({ 'x-forwarded-for': address });
const createProxiedClient = (address, token, target = instance) =>
    createApiClient(target, { token, headers: createProxyHeaders(address) });

async function runSequentially(count, runOnce) {
    for (let index = 0; index < count; index += 1) await runOnce(index);
}

/** Resolves to `accepted`, `refused`, or `closed`, after which a client retries. */
async function attemptHandshake(token, address) {
    const socket = io(instance.url, {
        auth: { token },
        extraHeaders: createProxyHeaders(address),
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
    });
    await Promise.race([once(socket, 'connect'), once(socket.io, 'close')]);
    const failure = socket.active ? 'closed' : 'refused';
    const outcome = socket.connected ? 'accepted' : failure;
    socket.close();
    return outcome;
}

for (const [description, payload, expectedStatus, expectedErrorCode] of [
    ['over 16 KiB', JSON.stringify({ name: 'x'.repeat(16 * 1024) }), 413, 'tooLarge'],
    ['that is not JSON', '{"name":', 400, 'invalid'],
]) {
    test(`a body ${description} answers ${expectedStatus}`, async () => {
        const api = createApiClient(instance, await insertAdmin(system.context));

        const { status, body } = await api.post('/sites', payload);

        assert.deepEqual([status, body.errorCode], [expectedStatus, expectedErrorCode]);
    });
}

test('headers over 16 KiB answer 431', async () => {
    const api = createApiClient(instance, { token: 'x'.repeat(17 * 1024) });

    assert.equal((await api.get('/sites')).status, 431);
});

test('clients behind the proxy have separate limits on public routes', async () => {
    const client = createProxiedClient('192.0.2.1');
    await runSequentially(MAX_REQUESTS_PER_MINUTE, () => client.get('/auth/provider'));

    assert.equal((await client.get('/auth/provider')).status, 429);
    assert.equal((await createProxiedClient('192.0.2.2').get('/auth/provider')).status, 200);
});

test('invalid tokens are limited for each address', async () => {
    const client = createProxiedClient('192.0.2.3', 'invalid');
    await runSequentially(MAX_INVALID_TOKENS_PER_MINUTE, () => client.get('/sites'));

    assert.equal((await client.get('/sites')).status, 429);
    assert.equal((await createProxiedClient('192.0.2.4', 'invalid').get('/sites')).status, 401);
});

test('a client that is not a trusted proxy cannot choose its address', async () => {
    const target = await system.startInstance({ TRUSTED_PROXIES: '' });
    const requestSites = (index) =>
        createProxiedClient(`192.0.2.${index % 200}`, 'invalid', target).get('/sites');
    await runSequentially(MAX_INVALID_TOKENS_PER_MINUTE, requestSites);

    assert.equal((await requestSites(0)).status, 429);
});

test('invalid tokens in handshakes count toward the same limit', async () => {
    const client = createProxiedClient('192.0.2.5', 'invalid');
    await runSequentially(MAX_INVALID_TOKENS_PER_MINUTE - 1, () => client.get('/sites'));

    assert.equal(await attemptHandshake('invalid', '192.0.2.5'), 'refused');
    assert.equal(await attemptHandshake('invalid', '192.0.2.5'), 'closed');
});

test('handshakes are limited for each session', async () => {
    const admin = await insertAdmin(system.context);
    const otherAdmin = await insertAdmin(system.context);
    await runSequentially(MAX_HANDSHAKES_PER_MINUTE, () =>
        attemptHandshake(admin.token, '192.0.2.6'),
    );

    assert.equal(await attemptHandshake(admin.token, '192.0.2.6'), 'closed');
    assert.equal(await attemptHandshake(otherAdmin.token, '192.0.2.6'), 'accepted');
});
