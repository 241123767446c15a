import { buildApp } from './app.js';
import { startLeaderElection } from './background/leaderElection.js';
import { startLeaderWork } from './background/leaderWork.js';
import { pruneExpiredRows } from './background/pruneExpiredRows.js';
import { startPolling } from './background/startPolling.js';
import { assertMigrated } from './database/assertMigrated.js';
import { createPool } from './database/createPool.js';
import { startDevicePublisher } from './device-link/devicePublisher.js';
import { startMailWorker } from './mail/mailWorker.js';
import { HOUR_MS } from './time.js';

/** Starts one server instance. `dependencies` become the `context` that all features receive. */
export async function startServer(dependencies, extraPlugins) {
    const { settings, logger } = dependencies;
    const pool = createPool(settings.databaseUrl, logger);
    await assertMigrated(pool);
    const devicePublisher = startDevicePublisher(dependencies);
    const context = { ...dependencies, pool, devicePublisher };

    const app = await buildApp(context, extraPlugins);
    const url = await app.listen({ host: settings.host, port: settings.port });
    const leaderElection = startLeaderElection(context, () => startLeaderWork(context));
    const mailWorker = startMailWorker(context);
    const pruning = startPolling(context, pruneExpiredRows, HOUR_MS);

    async function stop() {
        await pruning.stop();
        await mailWorker.stop();
        await leaderElection.stop();
        await app.close();
        await devicePublisher.stop();
        await pool.end();
    }

    return { url, context, stop };
}
