import pg from 'pg';
import { ADMIN_DATABASE_URL } from '../../dev/database.js';
import { lockSite } from '../../src/sites/queries.js';
import { waitUntil } from './waitUntil.js';

/** Ends every connection to the server's database and refuses new ones, until `end` is called. */
export async function startDatabaseOutage(server) {
    const databaseName = new URL(server.context.settings.databaseUrl).pathname.slice(1);
    const client = new pg.Client(ADMIN_DATABASE_URL);
    const allowConnections = (isAllowed) =>
        client.query(
            `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS ${isAllowed}`,
        );
    const end = () => allowConnections(true);

    await client.connect();
    server.cleanupCallbacks.push(end, () => client.end());
    await allowConnections(false);
    await client.query(
        'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
        [databaseName],
    );
    return { end };
}

/** Ends the connection on which the server listens for realtime messages, and no other. */
export function dropListenerConnection(server) {
    return waitUntil(async () => {
        const { rowCount } = await server.context.pool.query(
            `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND query = 'SELECT 1'`,
        );
        return rowCount > 0;
    });
}

/** Holds the site's row lock in an open transaction of `client`, until `commit` is called. */
export async function holdSiteLock(server, site) {
    const client = new pg.Client(server.context.settings.databaseUrl);
    await client.connect();
    server.cleanupCallbacks.push(() => client.end());
    await client.query('BEGIN');
    await lockSite(client, site.id);

    async function hasBlockedQuery() {
        const { rowCount } = await server.context.pool.query(
            `SELECT FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return rowCount > 0;
    }

    return {
        client,
        waitForBlockedQuery: () => waitUntil(hasBlockedQuery),
        commit: () => client.query('COMMIT'),
    };
}
