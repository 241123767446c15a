import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { createSession } from '../../src/auth/sessions.js';
import { DAY_MS } from '../../src/time.js';
import { connectSocket } from '../support/connectSocket.js';
import { addMember, createClient, createSite, createUser } from '../support/fixtures.js';
import { OWNER_EMAIL, useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const CLAIMS = { iss: 'https://id.example.com', sub: 'tom', email: 'tom@example.com', name: 'Tom' };

// The authorization code carries the claims that it is redeemed for.
const server = useTestServer({
    identityProvider: { redeemCode: ({ authorizationCode }) => JSON.parse(authorizationCode) },
});

function signIn(claims) {
    return createClient(server).post('/auth/session', {
        authorizationCode: JSON.stringify({ ...CLAIMS, ...claims }),
        codeVerifier: 'secret-verifier',
        redirectUri: 'com.palisade.control://sign-in',
    });
}

const readCanCreateSites = async (user) => (await user.get('/me')).body.canCreateSites;

test('the provider is described without a session', async () => {
    const { body } = await createClient(server).get('/auth/provider');

    assert.deepEqual(body, { issuer: 'https://id.example.com', clientId: 'palisade-test' });
});

test('signing in gives a token that identifies the user', async () => {
    const { body } = await signIn();

    assert.deepEqual((await createClient(server, body.token).get('/me')).body, body.user);
});

test('a user keeps their id when their address changes', async () => {
    const first = await signIn();
    const second = await signIn({ email: ' Thomas@Example.COM ' });

    assert.deepEqual(second.body.user, { ...first.body.user, email: 'thomas@example.com' });
});

test('another subject with the same address is another user', async () => {
    const first = await signIn();
    const second = await signIn({ sub: 'other' });

    assert.notEqual(second.body.user.id, first.body.user.id);
});

test('an account without an e-mail address is refused', async () => {
    assert.equal((await signIn({ email: undefined })).status, 401);
});

test('control characters in a name do not prevent sign-in', async () => {
    const { body } = await signIn({ name: 'Tom\u0000Hale\n' });

    assert.equal(body.user?.displayName, 'Tom Hale');
});

test('only the hash of a token is stored', async () => {
    const { token } = await createUser(server);

    const { rows } = await server.context.pool.query('SELECT * FROM sessions');
    assert.deepEqual(rows[0].token_hash, createHash('sha256').update(token).digest());
    assert.ok(!JSON.stringify(rows).includes(token));
});

test('the log holds no token or code verifier', async () => {
    const { token } = (await signIn()).body;
    const client = createClient(server, token);
    await client.get(`/me?token=${token}`);
    await client.get(`/absent?token=${token}`);
    await connectSocket(server, { token });

    const log = server.logLines.join('');
    assert.match(log, /"path":"\/me"/);
    assert.ok(!log.includes(token) && !log.includes('secret-verifier'));
});

test('a request without a token answers 401', async () => {
    assert.equal((await createClient(server).get('/me')).status, 401);
});

test('a request with an unknown token answers 401', async () => {
    assert.equal((await createClient(server, 'unknown').get('/me')).status, 401);
});

test('a session expires after 30 idle days', async () => {
    const user = await createUser(server);

    await server.advanceTime(30 * DAY_MS);

    assert.equal((await user.get('/me')).status, 401);
});

test('use renews a session', async () => {
    const user = await createUser(server);

    await server.advanceTime(29 * DAY_MS);
    await user.get('/me');
    await server.advanceTime(29 * DAY_MS);

    assert.equal((await user.get('/me')).status, 200);
});

test('signing out revokes the token', async () => {
    const user = await createUser(server);

    await user.delete('/auth/session');

    assert.equal((await user.get('/me')).status, 401);
});

test('signing out ends the sockets of that session only', async () => {
    const user = await createUser(server);
    const client = await connectSocket(server, user);
    const otherToken = await createSession(server.context, user.id);
    const otherClient = await connectSocket(server, { token: otherToken });

    await user.delete('/auth/session');

    await waitUntil(() => client.socket.disconnected);
    assert.equal(client.socket.active, false);
    assert.equal(otherClient.socket.connected, true);
});

test('a verified address in ADMIN_EMAILS can create sites, in any letter case', async () => {
    const user = await createUser(server, { email: OWNER_EMAIL.toUpperCase() });

    assert.equal(await readCanCreateSites(user), true);
});

test('an unverified address in ADMIN_EMAILS cannot create sites', async () => {
    const user = await createUser(server, { email: OWNER_EMAIL, email_verified: false });

    assert.equal(await readCanCreateSites(user), false);
});

for (const [level, isAllowed] of Object.entries({ admin: true, manager: false, user: false })) {
    test(`canCreateSites is ${isAllowed} for a member at level ${level}`, async () => {
        const member = await addMember(server, await createSite(server), { level });

        assert.equal(await readCanCreateSites(member), isAllowed);
    });
}
