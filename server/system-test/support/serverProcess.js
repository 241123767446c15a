import { fileURLToPath } from 'node:url';
import { startChildProcess } from './childProcess.js';
import { findFreePort } from './findFreePort.js';

export const ADMIN_EMAIL = 'owner@example.com';

const ENTRY_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));

const BASE_ENVIRONMENT = {
    PATH: process.env.PATH,
    // Never contacted: sessions are created in the database.
    OIDC_ISSUER: 'http://127.0.0.1:9',
    OIDC_CLIENT_ID: 'palisade-test',
    MAIL_FROM: 'Palisade <palisade@example.com>',
    ADMIN_EMAILS: ADMIN_EMAIL,
    SECRET_KEY: 'ab'.repeat(32),
};

/** Runs the production entry. `environment` needs `DATABASE_URL`, `MQTT_URL` and `SMTP_URL`. */
export async function spawnServer(environment) {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const child = await startChildProcess(process.execPath, [ENTRY_PATH], {
        env: { ...BASE_ENVIRONMENT, PORT: port, PUBLIC_URL: url, ...environment },
    });
    return { ...child, url };
}
