import { buildApp } from './app.js';
import { startLeaderElection } from './background/leaderElection.js';
import { startLeaderWork } from './background/leaderWork.js';
import { createPool } from './database/createPool.js';
import { startDevicePublisher } from './device-link/devicePublisher.js';

/** Starts one server instance. `dependencies` become the `context` that all features receive. */
export async function startServer(dependencies, extraPlugins) {
    const { settings, logger } = dependencies;
    const pool = createPool(settings.databaseUrl, logger);
    const devicePublisher = startDevicePublisher(settings.mqttUrl, logger);
    const context = { ...dependencies, pool, devicePublisher };

    const app = await buildApp(context, extraPlugins);
    const url = await app.listen({ host: settings.host, port: settings.port });
    const leaderElection = startLeaderElection(context, () => startLeaderWork(context));

    async function stop() {
        await leaderElection.stop();
        await app.close();
        await devicePublisher.stop();
        await pool.end();
    }

    return { url, context, stop };
}
