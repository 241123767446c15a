import { createLogger } from './createLogger.js';
import { migrateDatabase } from './database/migrateDatabase.js';

const logger = createLogger();

if (!process.env.DATABASE_URL) {
    logger.fatal('Cannot migrate: DATABASE_URL is not set');
    process.exit(1);
}
await migrateDatabase(process.env.DATABASE_URL, logger);
