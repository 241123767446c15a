import { keyBy } from 'lodash-es';
import { saveUser } from '../../src/auth/users.js';
import { createPool } from '../../src/database/createPool.js';
import { queryRow } from '../../src/database/query.js';
import { getClaims, TEST_LOGINS } from '../testLogins.js';
import { SAMPLE_SITES } from './sampleSites.js';
import { seedSite } from './seedSite.js';
import { seedAccessCodes } from './steps/seedAccessCodes.js';
import { seedAlerts } from './steps/seedAlerts.js';
import { seedCamera } from './steps/seedCamera.js';
import { seedHistory } from './steps/seedHistory.js';
import { seedInvitation } from './steps/seedInvitation.js';
import { seedProblem } from './steps/seedProblem.js';
import { seedRules } from './steps/seedRules.js';
import { seedSchedules } from './steps/seedSchedules.js';

// Each takes `context`, `users` by login key, and `sites` by name. A site is `{ id, name, devices }`,
// with `devices` by name.
const STEPS = [
    seedHistory,
    seedSchedules,
    seedRules,
    seedCamera,
    seedAccessCodes,
    seedInvitation,
    seedAlerts,
    seedProblem,
];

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
    for (const sampleSite of SAMPLE_SITES) {
        siteList.push(await seedSite(context, users, sampleSite));
    }
    const sites = keyBy(siteList, 'name');

    for (const runStep of STEPS) await runStep({ context, users, sites });
}

/** Fills an empty database before the server starts, so that no due task sees partial data. */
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
