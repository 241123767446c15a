import { createIdentityProvider } from '../src/auth/createIdentityProvider.js';
import { signInUser } from '../src/auth/signInUser.js';
import { createLogger } from '../src/createLogger.js';
import { startServer } from '../src/startServer.js';
import { startBroker } from './broker.js';
import browserPreview from './browserPreview.js';
import { createDevCameraInput } from './camera/createDevCameraInput.js';
import { createSettings } from './createSettings.js';
import { prepareDatabase } from './database.js';
import { startInbox } from './inbox.js';
import { startProvider } from './provider/startProvider.js';
import { waitForDeviceLink, waitForSnapshots, watchReportSubscription } from './readiness.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { findPairedDevices, listSimulatedDevices } from './simulator/deviceCatalog.js';
import { startSimulator } from './simulator/startSimulator.js';
import { startSimulatorServer } from './simulator/startSimulatorServer.js';
import { getClaims } from './testLogins.js';

function signIn(context, loginKeyOrEmail) {
    return signInUser(context, { iss: context.settings.oidcIssuer, ...getClaims(loginKeyOrEmail) });
}

/** Adds each service to `services` as soon as it runs, so that a failed start can stop it. */
async function startServices(services, { databaseName, host, ports, logger }) {
    const databaseUrl = await prepareDatabase(databaseName, logger);
    services.broker = await startBroker({ host, port: ports.broker });
    services.provider = await startProvider({ host, port: ports.provider });
    services.inbox = await startInbox({ host, port: ports.smtp, logger });

    const settings = createSettings({ host, port: ports.api, databaseUrl, ...services });
    const identityProvider = createIdentityProvider(settings);
    const dependencies = {
        settings,
        logger,
        getNow: () => new Date(),
        identityProvider,
        createCameraInput: createDevCameraInput,
    };
    await seedDatabase(dependencies);

    const isSubscribed = watchReportSubscription(services.broker);
    services.server = await startServer(dependencies, [browserPreview]);
    const { context, url } = services.server;
    // A random port is known only after the server listens.
    settings.publicUrl = url;
    await waitForDeviceLink(context, isSubscribed);

    const startedAt = new Date();
    services.simulator = await startSimulator({
        mqttUrl: settings.mqttUrl,
        logger,
        devices: listSimulatedDevices(await findPairedDevices(context.pool)),
        findPairedDevices: () => findPairedDevices(context.pool),
    });
    services.simulatorServer = await startSimulatorServer({
        host,
        port: ports.simulator,
        logger,
        inbox: services.inbox,
        simulator: services.simulator,
        findPairedDevices: () => findPairedDevices(context.pool),
    });
    await waitForSnapshots(context, startedAt);
}

async function stopServices({ simulatorServer, server, simulator, inbox, provider, broker }) {
    // The server stops before the simulator, so that it records no last will as an outage.
    for (const service of [simulatorServer, server, simulator, inbox, provider, broker]) {
        await service?.stop();
    }
}

/**
 * Starts the real server with its stand-ins on the database `databaseName`, which `stop` keeps.
 * @param ports Any of `api`, `provider`, `simulator`, `broker` and `smtp`. An absent one is random.
 */
export async function startDevStack({
    databaseName,
    host = '127.0.0.1',
    ports = {},
    logger = createLogger({ level: 'silent' }),
}) {
    const services = {};
    try {
        await startServices(services, { databaseName, host, ports, logger });
    } catch (error) {
        await stopServices(services);
        throw error;
    }
    const { server, simulator, simulatorServer, inbox } = services;
    return {
        apiUrl: server.url,
        simulatorUrl: simulatorServer.url,
        simulator,
        inbox,
        context: server.context,
        signIn: (loginKeyOrEmail) => signIn(server.context, loginKeyOrEmail),
        stop: () => stopServices(services),
    };
}
