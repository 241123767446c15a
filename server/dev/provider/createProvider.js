import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { Provider } from 'oidc-provider';
import { getClaims } from '../testLogins.js';
import { renderErrorPage } from './renderPages.js';

export const CLIENT_ID = 'palisade-app';
export const REDIRECT_URIS = [
    'com.palisade.control://sign-in',
    'http://localhost:8081/sign-in',
    'http://127.0.0.1:8081/sign-in',
];

const TTL_SECONDS = 3600;
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

export function createProvider(issuer) {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    return new Provider(issuer, {
        clients: [
            {
                client_id: CLIENT_ID,
                // A native client gets an interaction on every request, so the chooser always shows.
                application_type: 'native',
                token_endpoint_auth_method: 'none',
                id_token_signed_response_alg: 'ES256',
                redirect_uris: REDIRECT_URIS,
            },
        ],
        jwks: { keys: [privateKey.export({ format: 'jwk' })] },
        cookies: { keys: [randomBytes(32).toString('hex')] },
        claims: { email: ['email', 'email_verified'], profile: ['name'] },
        // Puts the claims of the granted scopes in the ID token, not only in the userinfo response.
        conformIdTokenClaims: false,
        features: { devInteractions: { enabled: false } },
        ttl: Object.fromEntries(EXPIRING_MODELS.map((modelName) => [modelName, TTL_SECONDS])),
        findAccount: (koaContext, email) => ({ accountId: email, claims: () => getClaims(email) }),
        renderError(koaContext, { error, error_description: description }) {
            koaContext.type = 'html';
            koaContext.body = renderErrorPage(description ?? error);
        },
    });
}
