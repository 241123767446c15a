import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl, logger) {
    await runMigrations({
        connectionString: databaseUrl,
        logger: new Logger(() => (level, message) => logger.debug(message)),
    });
    await runner({
        databaseUrl,
        dir: MIGRATIONS_DIRECTORY,
        migrationsTable: 'migrations',
        direction: 'up',
        logger,
    });
}
