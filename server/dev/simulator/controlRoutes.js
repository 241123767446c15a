import { channelSchema, faultTypeSchema, percentageSchema } from '../../src/devices/schemas.js';
import {
    booleanSchema,
    createNullableSchema,
    createObjectSchema,
    stringSchema,
} from '../../src/schemas.js';
import { DAY_MS } from '../../src/time.js';

const clockOffsetSchema = { type: 'integer', minimum: -DAY_MS, maximum: DAY_MS };
const codeSchema = { type: 'string', pattern: '^\\d{1,32}$', 'x-message': 'Type digits only.' };

/** Adds `POST /api/{path}` for each method of `simulator` that changes a device. */
export function registerControlRoutes(app, simulator) {
    function addRoute(path, bodyProperties, runAction) {
        app.post(`/api/${path}`, {
            schema: { body: createObjectSchema(bodyProperties) },
            async handler(request, reply) {
                await runAction(request.body);
                return reply.code(204).send();
            },
        });
    }

    const serial = stringSchema;
    const channel = createNullableSchema(channelSchema);

    addRoute('state', { serial, channel, state: stringSchema }, (body) =>
        simulator.setState(body.serial, body.state, { channel: body.channel }),
    );
    addRoute('mode', { serial, mode: stringSchema }, (body) =>
        simulator.setMode(body.serial, body.mode),
    );
    addRoute('power', { serial, hasPower: booleanSchema }, (body) =>
        simulator.setPower(body.serial, body.hasPower),
    );
    addRoute('site-power', { siteName: stringSchema, hasPower: booleanSchema }, (body) =>
        simulator.setSitePower(body.siteName, body.hasPower),
    );
    addRoute('heartbeat', { serial, isHeartbeatEnabled: booleanSchema }, (body) =>
        simulator.setHeartbeatEnabled(body.serial, body.isHeartbeatEnabled),
    );
    addRoute('battery', { serial, battery: percentageSchema }, (body) =>
        simulator.setBattery(body.serial, body.battery),
    );
    addRoute('clock', { serial, clockOffsetMs: clockOffsetSchema }, (body) =>
        simulator.setClockOffset(body.serial, body.clockOffsetMs),
    );
    addRoute('fault', { serial, faultType: faultTypeSchema }, (body) =>
        simulator.reportFault(body.serial, body.faultType),
    );
    addRoute('code', { serial, code: codeSchema }, (body) =>
        simulator.enterCode(body.serial, body.code),
    );
    addRoute('report-burst', { serial }, (body) => simulator.exceedReportLimit(body.serial));
    addRoute('restart', { serial }, (body) => simulator.restartRecorder(body.serial));
}
