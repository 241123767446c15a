import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { REDIRECT_URIS } from '../../dev/provider/createProvider.js';
import { startProvider } from '../../dev/provider/startProvider.js';
import { createIdentityProvider } from '../../src/auth/createIdentityProvider.js';
import { createClient } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const [REDIRECT_URI] = REDIRECT_URIS;

const server = useTestServer();

/** Starts a provider for the current test, and makes the server its client. */
async function useProvider() {
    const provider = await startProvider();
    server.cleanupCallbacks.push(provider.stop);
    server.context.identityProvider = createIdentityProvider({
        oidcIssuer: provider.issuer,
        oidcClientId: provider.clientId,
    });
    return provider;
}

/** Returns a `fetch` that keeps cookies, and follows redirects until one leaves `issuer`. */
function createBrowser(issuer) {
    const cookies = new Map();
    return async function navigate(url, options) {
        const headers = { cookie: [...cookies.values()].join('; ') };
        const response = await fetch(url, { ...options, headers, redirect: 'manual' });
        for (const [cookie] of response.headers.getSetCookie().map((line) => line.split(';'))) {
            cookies.set(cookie.split('=')[0], cookie);
        }
        const location = response.headers.get('location');
        if (!location) return { url: new URL(url), text: await response.text() };
        const nextUrl = new URL(location, url);
        return nextUrl.origin === issuer ? navigate(nextUrl) : { url: nextUrl };
    };
}

async function openChooser(provider, navigate = createBrowser(provider.issuer)) {
    const codeVerifier = randomPKCECodeVerifier();
    const query = new URLSearchParams({
        client_id: provider.clientId,
        redirect_uri: REDIRECT_URI,
        response_type: 'code',
        scope: 'openid email profile',
        code_challenge: await calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
    });
    const page = await navigate(`${provider.issuer}/auth?${query}`);
    return {
        ...page,
        codeVerifier,
        submit: (email) =>
            navigate(page.url, { method: 'POST', body: new URLSearchParams({ email }) }),
        cancel: () => navigate(`${page.url}/cancel`),
    };
}

/** Returns the body for `POST /auth/session`. */
async function authorize(provider, email = 'priya@example.com') {
    const { submit, codeVerifier } = await openChooser(provider);
    const { url } = await submit(email);
    return {
        authorizationCode: url.searchParams.get('code'),
        codeVerifier,
        redirectUri: REDIRECT_URI,
    };
}

const postSession = (body) => createClient(server).post('/auth/session', body);

test('a code from the provider gives a session for the chosen account', async () => {
    const authorization = await authorize(await useProvider());

    const { body } = await postSession(authorization);

    const { body: user } = await createClient(server, body.token).get('/me');
    assert.deepEqual([user.displayName, user.email], ['Priya Shah', 'priya@example.com']);
});

test('any other e-mail address can sign in', async () => {
    const authorization = await authorize(await useProvider(), ' Sam.Lee@Example.com ');

    const { user } = (await postSession(authorization)).body;

    assert.deepEqual([user.displayName, user.email], ['Sam Lee', 'sam.lee@example.com']);
});

test('a wrong code verifier is refused', async () => {
    const authorization = await authorize(await useProvider());

    const response = await postSession({
        ...authorization,
        codeVerifier: randomPKCECodeVerifier(),
    });

    assert.equal(response.status, 401);
});

test('a code works only once', async () => {
    const authorization = await authorize(await useProvider());

    const responses = [await postSession(authorization), await postSession(authorization)];

    assert.deepEqual(
        responses.map(({ status }) => status),
        [201, 401],
    );
});

test('sign-in is unavailable while the provider is down', async () => {
    const provider = await useProvider();
    const authorization = await authorize(provider);
    await provider.stop();

    const response = await postSession(authorization);

    assert.equal(response.status, 503);
});

test('Cancel returns access_denied to the app', async () => {
    const chooser = await openChooser(await useProvider());

    const { url } = await chooser.cancel();

    assert.equal(url.searchParams.get('error'), 'access_denied');
});

test('the chooser shows again after a sign-in', async () => {
    const provider = await useProvider();
    const navigate = createBrowser(provider.issuer);
    await (await openChooser(provider, navigate)).submit('priya@example.com');

    const { text } = await openChooser(provider, navigate);

    assert.match(text, /Choose an account/);
});

test('an invalid address is shown again as text, with an error', async () => {
    const chooser = await openChooser(await useProvider());

    const { text } = await chooser.submit('"><b>');

    assert.match(text, /value="&quot;&gt;&lt;b&gt;"[^]*Enter an address/);
});
