import assert from 'node:assert/strict';
import { test } from 'node:test';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { generateKeyPair, SignJWT } from 'jose';
import { createIdentityProvider } from '../../src/auth/createIdentityProvider.js';
import { createLogger } from '../../src/createLogger.js';

const CLIENT_ID = 'palisade-test';
const SIGN_IN_INPUT = {
    authorizationCode: 'code',
    codeVerifier: 'verifier',
    redirectUri: 'com.palisade.control://sign-in',
};
const logger = createLogger({ level: 'silent' });
const { privateKey } = await generateKeyPair('RS256');

async function createTokens(issuer, claims) {
    const idToken = await new SignJWT({ iss: issuer, aud: CLIENT_ID, sub: 'tom', ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(privateKey);
    return { access_token: 'unused', token_type: 'Bearer', id_token: idToken };
}

/** Redeems a code at an issuer whose token endpoint is `handleTokenRequest(issuer, reply)`. */
async function redeemCode(handleTokenRequest) {
    const app = Fastify({ forceCloseConnections: true }).register(formBody);
    app.get('/.well-known/openid-configuration', () => ({
        issuer,
        token_endpoint: `${issuer}/token`,
    }));
    app.post('/token', (request, reply) => handleTokenRequest(issuer, reply));
    const issuer = await app.listen({ host: '127.0.0.1', port: 0 });
    try {
        const provider = createIdentityProvider({ oidcIssuer: issuer, oidcClientId: CLIENT_ID });
        return await provider.redeemCode(SIGN_IN_INPUT, logger);
    } finally {
        await app.close();
    }
}

test('a valid code gives the claims of its ID token', async () => {
    const claims = await redeemCode((issuer) => createTokens(issuer));

    assert.equal(claims.sub, 'tom');
});

test('a code that the provider rejects is refused', async () => {
    const redemption = redeemCode((issuer, reply) =>
        reply.code(400).send({ error: 'invalid_grant' }),
    );

    await assert.rejects(redemption, { errorCode: 'unauthenticated' });
});

test('an ID token for another client is refused', async () => {
    const redemption = redeemCode((issuer) => createTokens(issuer, { aud: 'other-client' }));

    await assert.rejects(redemption, { errorCode: 'unauthenticated' });
});

test('a provider behind a failing gateway is reported as unavailable', async () => {
    const redemption = redeemCode((issuer, reply) => reply.code(502).send('Bad Gateway'));

    await assert.rejects(redemption, { errorCode: 'unavailable' });
});
