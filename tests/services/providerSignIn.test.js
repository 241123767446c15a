import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithProvider } from '../../services/providerSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        CryptoEncoding: { BASE64: 'base64' },
        getRandomValues: crypto.randomFillSync,
        digestStringAsync: async (algorithm, text, { encoding }) =>
            crypto.hash(algorithm, text, encoding),
    };
});

const PROVIDER = { issuer: 'https://id.example.com', clientId: 'palisade' };
const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
    fetchSpy.mockResolvedValue(
        Response.json({ authorization_endpoint: `${PROVIDER.issuer}/authorize` }),
    );
});

/** Makes the browser return to the app with the request's `state` and `params`. */
function mockRedirect(params) {
    openAuthSessionAsync.mockImplementation(async (authorizationUrl, redirectUri) => {
        const state = new URL(authorizationUrl).searchParams.get('state');
        const query = new URLSearchParams({ state, ...params });
        return { type: 'success', url: `${redirectUri}?${query}` };
    });
}

test("the provider redirects to the app's sign-in route", async () => {
    mockRedirect({ code: 'test-code' });

    expect(await signInWithProvider(PROVIDER)).toMatchObject({
        authorizationCode: 'test-code',
        redirectUri: 'com.palisade.control://sign-in',
    });
});

test('the code verifier matches the challenge that the provider was sent', async () => {
    mockRedirect({ code: 'test-code' });

    const { codeVerifier } = await signInWithProvider(PROVIDER);

    const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
    expect(searchParams.get('code_challenge')).toBe(
        createHash('sha256').update(codeVerifier).digest('base64url'),
    );
});

test('a redirect with another state is refused', async () => {
    mockRedirect({ code: 'test-code', state: 'other-state' });

    await expect(signInWithProvider(PROVIDER)).rejects.toMatchObject({
        errorCode: 'providerRefused',
    });
});

test('closing the browser is not an error', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    expect(await signInWithProvider(PROVIDER)).toBeNull();
});

test('an unreachable provider has its own message', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

    await expect(signInWithProvider(PROVIDER)).rejects.toThrow(
        'The sign-in service is not answering.',
    );
});
