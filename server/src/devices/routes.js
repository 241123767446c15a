import { createListSchema, noContentSchema, siteParamsSchema } from '../schemas.js';
import { deleteDevice } from './deleteDevice.js';
import { pairDevice } from './pairDevice.js';
import { findSiteDevices } from './queries.js';
import {
    deviceChangesSchema,
    deviceParamsSchema,
    deviceSchema,
    newDeviceSchema,
} from './schemas.js';
import { serializeDevice } from './serializeDevice.js';
import { getDevice, updateDevice } from './siteDevices.js';

const deviceReference = { $ref: 'Device#' };

export default async function registerDeviceRoutes(app) {
    const { pool } = app.context;
    app.addSchema(deviceSchema);

    app.get('/sites/:siteId/devices', {
        schema: {
            operationId: 'listDevices',
            params: siteParamsSchema,
            response: { 200: createListSchema(deviceReference) },
        },
        async handler({ params }) {
            const devices = await findSiteDevices(pool, params.siteId);
            return { items: devices.map((device) => serializeDevice(device)) };
        },
    });

    app.post('/sites/:siteId/devices', {
        config: { permission: 'canManageDevices' },
        schema: {
            operationId: 'pairDevice',
            params: siteParamsSchema,
            body: newDeviceSchema,
            response: { 201: deviceReference },
        },
        async handler(request, reply) {
            const record = await request.changeSite(async (transaction, { cause }) => {
                const device = await pairDevice(transaction, request.body, cause);
                return serializeDevice(device, transaction.site.stateVersion);
            });
            return reply.code(201).send(record);
        },
    });

    app.get('/sites/:siteId/devices/:deviceId', {
        schema: {
            operationId: 'getDevice',
            params: deviceParamsSchema,
            response: { 200: deviceReference },
        },
        async handler({ params }) {
            const devices = await findSiteDevices(pool, params.siteId);
            return serializeDevice(getDevice(devices, params.deviceId));
        },
    });

    app.patch('/sites/:siteId/devices/:deviceId', {
        config: { permission: 'canManageDevices' },
        schema: {
            operationId: 'updateDevice',
            params: deviceParamsSchema,
            body: deviceChangesSchema,
            response: { 200: deviceReference },
        },
        handler: (request) =>
            request.changeSite((transaction) => {
                const device = getDevice(transaction.devices, request.params.deviceId);
                updateDevice(transaction, device, request.body);
                return serializeDevice(device, transaction.site.stateVersion);
            }),
    });

    app.delete('/sites/:siteId/devices/:deviceId', {
        config: { permission: 'canManageDevices' },
        schema: {
            operationId: 'deleteDevice',
            params: deviceParamsSchema,
            response: { 204: noContentSchema },
        },
        async handler(request, reply) {
            await request.changeSite((transaction, { cause }) =>
                deleteDevice(
                    transaction,
                    getDevice(transaction.devices, request.params.deviceId),
                    cause,
                ),
            );
            return reply.code(204).send();
        },
    });
}
