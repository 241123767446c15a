import { AuthRequest, fetchDiscoveryAsync, makeRedirectUri, Prompt } from 'expo-auth-session';
import { createUserError } from '../utils/errors';

async function discoverProvider(issuer) {
    try {
        return await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
    } catch {
        throw createUserError('providerUnreachable', 'The sign-in service is not answering.');
    }
}

/** Runs the code flow with PKCE. Returns the body of `POST /auth/session`, or null if dismissed. */
export async function signInWithProvider({ issuer, clientId }) {
    // On Android the router also opens the redirect URI, so it is the sign-in route.
    const redirectUri = makeRedirectUri({ path: 'sign-in' });
    const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email', 'profile'],
        // Otherwise the browser's own session would undo a sign-out on a shared phone.
        prompt: Prompt.Login,
    });
    const result = await request.promptAsync(await discoverProvider(issuer));

    if (result.type === 'error') {
        throw createUserError(
            'providerRefused',
            result.params.error_description ?? 'Your sign-in was not accepted.',
        );
    }
    if (result.type !== 'success') return null;
    return {
        authorizationCode: result.params.code,
        codeVerifier: request.codeVerifier,
        redirectUri,
    };
}
