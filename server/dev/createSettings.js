import { ADMIN_EMAILS } from './testLogins.js';

// Fixed, so that stored codes and camera passwords stay valid across restarts.
const SECRET_KEY = Buffer.alloc(32, 'palisade-dev');

/** Returns what `readSettings` does in production, which refuses an http issuer on `DEV_HOST`. */
export function createSettings({ host, port = 0, databaseUrl, broker, provider, inbox }) {
    return {
        databaseUrl,
        mqttUrl: broker.url,
        oidcIssuer: provider.issuer,
        oidcClientId: provider.clientId,
        smtpUrl: inbox.url,
        mailFrom: 'Palisade <palisade@example.com>',
        publicUrl: `http://${host}:${port}`,
        adminEmails: ADMIN_EMAILS,
        secretKey: SECRET_KEY,
        rtspAllowedNetworks: [],
        trustedProxies: [],
        host,
        port,
    };
}
