import { readFile } from 'node:fs/promises';
import Fastify from 'fastify';
import { keyBy } from 'lodash-es';
import { buildValidator } from '../../src/buildValidator.js';
import { channelSchema, faultTypeSchema, percentageSchema } from '../../src/devices/schemas.js';
import errors from '../../src/plugins/errors.js';
import {
    booleanSchema,
    createNullableSchema,
    createObjectSchema,
    stringSchema,
} from '../../src/schemas.js';
import { DEVICE_TYPES } from '../../src/devices/deviceTypes.js';
import { DAY_MS } from '../../src/time.js';
import { getDeviceKey } from './deviceCatalog.js';

const PAGE_FILES = [
    ['/', './page/index.html', 'text/html'],
    ['/simulator.css', './page/simulator.css', 'text/css'],
    ['/main.js', './page/main.js', 'text/javascript'],
    ['/deviceCard.js', './page/deviceCard.js', 'text/javascript'],
    ['/dom.js', './page/dom.js', 'text/javascript'],
    ['/theme.css', '../assets/theme.css', 'text/css'],
    ['/mark.svg', '../assets/mark.svg', 'image/svg+xml'],
];

const clockOffsetSchema = { type: 'integer', minimum: -DAY_MS, maximum: DAY_MS };
const codeSchema = { type: 'string', pattern: '^\\d{1,32}$', 'x-message': 'Type digits only.' };

function registerControlRoutes(app, simulator) {
    function addRoute(path, bodySchema, runAction) {
        app.post(`/api/${path}`, { schema: { body: bodySchema } }, async (request, reply) => {
            await runAction(request.body);
            return reply.code(204).send();
        });
    }

    function addDeviceRoute(path, properties, runAction) {
        addRoute(path, createObjectSchema({ serial: stringSchema, ...properties }), runAction);
    }

    addDeviceRoute(
        'state',
        { state: stringSchema, channel: createNullableSchema(channelSchema) },
        ({ serial, state, channel }) => simulator.setState(serial, state, { channel }),
    );
    addDeviceRoute('mode', { mode: stringSchema }, ({ serial, mode }) =>
        simulator.setMode(serial, mode),
    );
    addDeviceRoute('power', { hasPower: booleanSchema }, ({ serial, hasPower }) =>
        simulator.setPower(serial, hasPower),
    );
    addDeviceRoute('heartbeat', { isEnabled: booleanSchema }, ({ serial, isEnabled }) =>
        simulator.setHeartbeatEnabled(serial, isEnabled),
    );
    addDeviceRoute('battery', { battery: percentageSchema }, ({ serial, battery }) =>
        simulator.setBattery(serial, battery),
    );
    addDeviceRoute('clock', { offsetMs: clockOffsetSchema }, ({ serial, offsetMs }) =>
        simulator.setClockOffset(serial, offsetMs),
    );
    addDeviceRoute('fault', { faultType: faultTypeSchema }, ({ serial, faultType }) =>
        simulator.reportFault(serial, faultType),
    );
    addDeviceRoute('code', { code: codeSchema }, ({ serial, code }) =>
        simulator.enterCode(serial, code),
    );
    addDeviceRoute('restart', {}, ({ serial }) => simulator.restartRecorder(serial));
    addRoute(
        'site-power',
        createObjectSchema({ siteName: stringSchema, hasPower: booleanSchema }),
        ({ siteName, hasPower }) => simulator.setSitePower(siteName, hasPower),
    );
}

async function listDevices({ simulator, findPairedDevices }) {
    const pairedDevices = keyBy(await findPairedDevices(), getDeviceKey);
    return simulator.getDevices().map((device) => {
        const key = getDeviceKey(device);
        const { name = null, siteName = null } = pairedDevices[key] ?? {};
        return { ...device, key, name, siteName, states: DEVICE_TYPES[device.type].states };
    });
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
