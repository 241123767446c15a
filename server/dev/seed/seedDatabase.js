import { readdir } from 'node:fs/promises';
import { keyBy } from 'lodash-es';
import { saveUser } from '../../src/auth/users.js';
import { createPool } from '../../src/database/createPool.js';
import { queryRow } from '../../src/database/query.js';
import { getClaims, TEST_LOGINS } from '../testLogins.js';
import { SAMPLE_SITES } from './sampleSites.js';
import { seedSite } from './seedSite.js';

const STEPS_URL = new URL('./steps/', import.meta.url);

// Seeding ends before any device connects, so there is no recipient for a command.
const DISCARDING_PUBLISHER = { publishCommand() {}, isConnected: () => true };

async function seedUsers(context) {
    const users = {};
    for (const loginKey of Object.keys(TEST_LOGINS)) {
        const claims = { iss: context.settings.oidcIssuer, ...getClaims(loginKey) };
        users[loginKey] = await saveUser(context, claims);
    }
    return users;
}

async function insertSampleData(context) {
    const users = await seedUsers(context);
    const siteList = [];
    for (const sampleSite of SAMPLE_SITES)
        siteList.push(await seedSite(context, users, sampleSite));
    const sites = keyBy(siteList, 'name');

    for (const fileName of (await readdir(STEPS_URL)).sort()) {
        const { default: runStep } = await import(new URL(fileName, STEPS_URL));
        await runStep({ context, users, sites });
    }
}

/**
 * Fills an empty database before the server starts, so that no due task sees partial data.
 * The default export of each file in `steps/` runs last, in name order, with `context`, `users` by
 * login key, and `sites` by name. A site is `{ id, name, devices }`, with `devices` by name.
 */
export async function seedDatabase(dependencies) {
    const { settings, logger } = dependencies;
    const pool = createPool(settings.databaseUrl, logger);
    try {
        // Users are keyed by issuer, which follows the provider's host and port.
        await queryRow(pool, 'UPDATE users SET issuer = $1', [settings.oidcIssuer]);
        if (await queryRow(pool, 'SELECT id FROM users LIMIT 1')) return;

        const context = { ...dependencies, pool, devicePublisher: DISCARDING_PUBLISHER };
        await insertSampleData(context).catch(async (error) => {
            // An empty database is seeded again at the next start.
            await pool.query('DELETE FROM sites; DELETE FROM users');
            throw error;
        });
    } finally {
        await pool.end();
    }
}
