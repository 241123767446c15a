import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, prepareDatabase } from '../../dev/database.js';
import { startInbox } from '../../dev/inbox.js';
import { createLogger } from '../../src/createLogger.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { readHealth } from './apiClient.js';
import { connectDeviceClient } from './deviceClient.js';
import { startMosquitto } from './mosquitto.js';
import { ADMIN_EMAIL, spawnServer } from './serverProcess.js';

export const SUBSCRIPTION_LOG_TEXT = 'Subscribed to device topics';

/** The context with which `records.js` writes to the database. It publishes no command. */
function createRecordContext(databaseUrl, logger) {
    return {
        settings: { adminEmails: [ADMIN_EMAIL], databaseUrl },
        logger,
        getNow: () => new Date(),
        pool: new pg.Pool({ connectionString: databaseUrl, pipeline: true }),
        devicePublisher: { isConnected: () => true, publishCommand() {} },
    };
}

/**
 * Starts what the production entry needs: a new database, Mosquitto and an SMTP server.
 * `stop` ends them, and everything that was started through the returned object.
 * @param serials The devices that get their own broker credentials.
 */
export async function startSystem({ serials } = {}) {
    const logger = createLogger({ level: 'silent' });
    const databaseName = `palisade_system_${randomBytes(6).toString('hex')}`;
    const cleanupCallbacks = [() => dropDatabase(databaseName)];

    function addService(service) {
        cleanupCallbacks.push(service.stop);
        return service;
    }

    const databaseUrl = await prepareDatabase(databaseName, logger);
    const context = createRecordContext(databaseUrl, logger);
    context.pool.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
    cleanupCallbacks.push(() => context.pool.end());
    const broker = addService(await startMosquitto({ serials }));
    const inbox = addService(await startInbox({ logger }));
    const environment = {
        DATABASE_URL: databaseUrl,
        MQTT_URL: broker.serverUrl,
        SMTP_URL: inbox.url,
    };

    /** Resolves when the new server instance is healthy. */
    async function startInstance(environmentOverrides) {
        const instance = addService(await spawnServer({ ...environment, ...environmentOverrides }));
        await instance.waitForLine('Server listening');
        await waitUntil(async () => (await readHealth(instance)).status === 200);
        // `connectSocket` adds the closing of its socket to `cleanupCallbacks`.
        return { ...instance, cleanupCallbacks };
    }

    /** Starts the first instance, and resolves when it consumes device messages. */
    async function startLeader(environmentOverrides) {
        const instance = await startInstance(environmentOverrides);
        await instance.waitForLine(SUBSCRIPTION_LOG_TEXT);
        return instance;
    }

    async function connectDevice(serial, mqttOptions) {
        const options = { serial, ca: broker.certificate, ...mqttOptions };
        return addService(await connectDeviceClient(broker.getDeviceUrl(serial), options));
    }

    return {
        context,
        broker,
        inbox,
        environment,
        addService,
        startInstance,
        startLeader,
        connectDevice,
        connectFleet: async () => addService(await connectDeviceClient(broker.fleetUrl)),
        async stop() {
            for (const callback of cleanupCallbacks.reverse()) await callback();
        },
    };
}
