import pg from 'pg';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

export const ADMIN_DATABASE_URL =
    process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

async function runAdminQuery(text, values) {
    const client = new pg.Client(ADMIN_DATABASE_URL);
    await client.connect();
    try {
        return await client.query(text, values);
    } finally {
        await client.end();
    }
}

/** Creates the database `databaseName` if it is absent, and migrates it. */
export async function prepareDatabase(databaseName, logger) {
    const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [
        databaseName,
    ]);
    if (rowCount === 0) await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);

    const databaseUrl = new URL(ADMIN_DATABASE_URL);
    databaseUrl.pathname = databaseName;
    await migrateDatabase(databaseUrl.href, logger);
    return databaseUrl.href;
}

export async function dropDatabase(databaseName) {
    await runAdminQuery(
        `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
    );
}
