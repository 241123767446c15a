import { randomBytes } from 'node:crypto';
import { after, afterEach, before, beforeEach } from 'node:test';
import { startBroker } from '../../dev/broker.js';
import { dropDatabase, prepareDatabase } from '../../dev/database.js';
import { buildApp } from '../../src/app.js';
import { DUE_TASKS } from '../../src/background/dueTasks.js';
import { createLogger } from '../../src/createLogger.js';
import { createPool } from '../../src/database/createPool.js';
import { startDeviceConsumer } from '../../src/device-link/deviceConsumer.js';
import { startDevicePublisher } from '../../src/device-link/devicePublisher.js';
import { addMilliseconds } from '../../src/time.js';
import { connectDeviceNetwork } from './deviceNetwork.js';
import { waitUntil } from './waitUntil.js';

/** A Monday, when London is on UTC. */
export const START_TIME = new Date('2027-01-11T12:00:00Z');
export const OWNER_EMAIL = 'owner@example.com';

const BASE_SETTINGS = {
    oidcIssuer: 'https://id.example.com',
    oidcClientId: 'palisade-test',
    mailFrom: 'Palisade <palisade@example.com>',
    publicUrl: 'https://palisade.example.com',
    adminEmails: [OWNER_EMAIL],
    secretKey: randomBytes(32),
    rtspAllowedNetworks: [],
    trustedProxies: [],
};

/**
 * Gives the calling test file a server on its own database and broker, emptied before each test.
 * The clock is fixed until a test sets it, and due tasks run only when a test calls them.
 *
 * @param extraDependencies Additions to the server's context.
 */
export function useTestServer(extraDependencies) {
    const databaseName = `palisade_test_${randomBytes(6).toString('hex')}`;
    let now = START_TIME;

    const server = {
        logLines: [],
        /** Functions that run after the current test, such as closing a socket. */
        cleanupCallbacks: [],
        getNow: () => now,
        /** Moves the clock without running due tasks, as when the server is down. */
        setTime(instant) {
            now = new Date(instant);
        },
        async runDueTasks() {
            for (const runTask of DUE_TASKS) await runTask(server.context);
        },
        async advanceTime(durationMs) {
            server.setTime(addMilliseconds(now, durationMs));
            await server.runDueTasks();
        },
        /** Replaces the MQTT consumer, as a restart does. */
        async restartConsumer() {
            await server.consumer?.stop();
            server.consumer = startDeviceConsumer(server.context);
            await waitUntil(server.consumer.isSubscribed);
        },
    };

    before(async () => {
        const logger = createLogger({}, { write: (line) => server.logLines.push(line) });
        const databaseUrl = await prepareDatabase(databaseName, logger);
        server.broker = await startBroker();
        server.context = {
            ...extraDependencies,
            settings: { ...BASE_SETTINGS, databaseUrl, mqttUrl: server.broker.url },
            logger,
            getNow: server.getNow,
            pool: createPool(databaseUrl, logger),
        };
        server.app = await buildApp(server.context);
        server.url = await server.app.listen({ host: '127.0.0.1', port: 0 });
        // On a busy machine, compiling the schemas blocks for longer than the broker's keepalive.
        server.context.devicePublisher = startDevicePublisher(server.context);
        await server.restartConsumer();
        server.deviceNetwork = await connectDeviceNetwork(server);
        await waitUntil(server.context.devicePublisher.isConnected);
    });

    beforeEach(async () => {
        now = START_TIME;
        server.logLines.length = 0;
        await server.context.pool.query(
            'DELETE FROM sites; DELETE FROM users; DELETE FROM graphile_worker._private_jobs',
        );
    });

    afterEach(async () => {
        for (const cleanUp of server.cleanupCallbacks.splice(0)) await cleanUp();
    });

    after(async () => {
        await server.consumer.stop();
        await server.deviceNetwork.stop();
        await server.app.close();
        await server.context.devicePublisher.stop();
        await server.broker.stop();
        await server.context.pool.end();
        await dropDatabase(databaseName);
    });

    return server;
}
