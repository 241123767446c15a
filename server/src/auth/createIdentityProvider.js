import * as openid from 'openid-client';
import { createUnauthenticatedError, createUnavailableError } from '../errors.js';

const REQUEST_TIMEOUT_SECONDS = 10;
// `ClientError` covers these failures of the provider as well as an invalid ID token.
const OUTAGE_ERROR_CODES = [
    'OAUTH_TIMEOUT',
    'OAUTH_RESPONSE_IS_NOT_CONFORM',
    'OAUTH_RESPONSE_IS_NOT_JSON',
];

function isRefusal(error) {
    if (error instanceof openid.ResponseBodyError) return true;
    return error instanceof openid.ClientError && !OUTAGE_ERROR_CODES.includes(error.code);
}

export function createIdentityProvider({ oidcIssuer, oidcClientId, oidcClientSecret }) {
    let configuration;

    // Discovery is deferred so that schedules and rules run while the provider is down.
    async function getConfiguration() {
        const issuerUrl = new URL(oidcIssuer);
        configuration ??= await openid.discovery(
            issuerUrl,
            oidcClientId,
            oidcClientSecret || undefined,
            undefined,
            {
                timeout: REQUEST_TIMEOUT_SECONDS,
                // `readSettings` accepts an http issuer on loopback only.
                execute: issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
            },
        );
        return configuration;
    }

    /** Returns the claims of the validated ID token. */
    async function redeemCode({ authorizationCode, codeVerifier, redirectUri }, logger) {
        try {
            const tokens = await openid.genericGrantRequest(
                await getConfiguration(),
                'authorization_code',
                { code: authorizationCode, code_verifier: codeVerifier, redirect_uri: redirectUri },
            );
            return tokens.claims();
        } catch (error) {
            logger.warn({ err: error }, 'Authorization code exchange failed');
            throw isRefusal(error)
                ? createUnauthenticatedError('Your sign-in was not accepted. Try again.')
                : createUnavailableError('The sign-in service is not answering. Try again.');
        }
    }

    return { redeemCode };
}
