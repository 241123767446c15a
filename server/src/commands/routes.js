import { isRecorder } from '../devices/deviceTypes.js';
import { deviceParamsSchema } from '../devices/schemas.js';
import { getDevice } from '../devices/siteDevices.js';
import { createConflictError } from '../errors.js';
import { assertCanCommandDevice } from '../members/permissions.js';
import { createListSchema, siteParamsSchema } from '../schemas.js';
import { commandSchema, newCctvCommandSchema, newCommandSchema } from './schemas.js';
import { sendManualCommands } from './sendManualCommands.js';

const commandReference = { $ref: 'Command#' };

export default async function registerCommandRoutes(app) {
    app.addSchema(commandSchema);

    app.post('/sites/:siteId/devices/:deviceId/commands', {
        schema: {
            operationId: 'sendDeviceCommand',
            params: deviceParamsSchema,
            body: newCommandSchema,
            response: { 201: commandReference },
        },
        async handler(request, reply) {
            const [command] = await request.changeSite((transaction, { membership, cause }) => {
                const device = getDevice(transaction.devices, request.params.deviceId);
                assertCanCommandDevice(membership, device);
                return sendManualCommands(transaction, [device], { input: request.body, cause });
            });
            return reply.code(201).send(command);
        },
    });

    app.post('/sites/:siteId/cctv-commands', {
        config: { permission: 'canArm' },
        schema: {
            operationId: 'sendCctvCommand',
            params: siteParamsSchema,
            body: newCctvCommandSchema,
            response: { 201: createListSchema(commandReference) },
        },
        async handler(request, reply) {
            const commands = await request.changeSite((transaction, { cause }) => {
                const recorders = transaction.devices.filter(isRecorder);
                if (recorders.length === 0) {
                    throw createConflictError('This site has no CCTV paired.');
                }
                return sendManualCommands(transaction, recorders, { input: request.body, cause });
            });
            return reply.code(201).send({ items: commands });
        },
    });
}
