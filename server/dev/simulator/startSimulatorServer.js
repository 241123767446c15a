import { readFile } from 'node:fs/promises';
import Fastify from 'fastify';
import { keyBy, sortBy } from 'lodash-es';
import { buildValidator } from '../../src/buildValidator.js';
import { DEVICE_TYPES } from '../../src/devices/deviceTypes.js';
import errors from '../../src/plugins/errors.js';
import { registerControlRoutes } from './controlRoutes.js';
import { getDeviceKey } from './deviceCatalog.js';

const PAGE_FILES = [
    ['/', './page/index.html', 'text/html'],
    ['/simulator.css', './page/simulator.css', 'text/css'],
    ['/main.js', './page/main.js', 'text/javascript'],
    ['/deviceCard.js', './page/deviceCard.js', 'text/javascript'],
    ['/faultControls.js', './page/faultControls.js', 'text/javascript'],
    ['/dom.js', './page/dom.js', 'text/javascript'],
    ['/theme.css', '../assets/theme.css', 'text/css'],
    ['/mark.svg', '../assets/mark.svg', 'image/svg+xml'],
];

/** Returns the simulated devices in the order of pairing, with the spare ones last. */
async function listDevices({ simulator, findPairedDevices }) {
    const pairedDevices = keyBy(await findPairedDevices(), getDeviceKey);
    const devices = simulator.getDevices().map((device) => {
        const key = getDeviceKey(device);
        const { name = null, siteName = null, createdAt: pairedAt } = pairedDevices[key] ?? {};
        return {
            ...device,
            key,
            name,
            siteName,
            pairedAt,
            states: DEVICE_TYPES[device.type].states,
        };
    });
    return sortBy(devices, 'pairedAt');
}

/** Serves the simulator's page, and the methods of `simulator` over HTTP. */
export async function startSimulatorServer({ host, port = 0, logger, inbox, ...sources }) {
    const app = Fastify({
        loggerInstance: logger,
        forceCloseConnections: true,
        schemaController: { compilersFactory: { buildValidator } },
    });
    await app.register(errors);

    for (const [url, filePath, contentType] of PAGE_FILES) {
        app.get(url, async (request, reply) =>
            reply
                .type(`${contentType}; charset=utf-8`)
                .send(await readFile(new URL(filePath, import.meta.url))),
        );
    }
    app.get('/api/status', async () => ({
        devices: await listDevices(sources),
        messages: inbox.getMessages(),
    }));
    registerControlRoutes(app, sources.simulator);

    return { url: await app.listen({ host, port }), stop: () => app.close() };
}
