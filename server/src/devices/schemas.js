import {
    booleanSchema,
    createEnumSchema,
    createIdParamsSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    integerSchema,
    nameSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';
import { ACTIONS, DEVICE_TYPES, REPORTED_STATES } from './deviceTypes.js';

export const deviceTypeSchema = createEnumSchema(Object.keys(DEVICE_TYPES));
export const actionSchema = createEnumSchema(ACTIONS);
export const faultTypeSchema = createEnumSchema(['forced', 'jammed']);
export const percentageSchema = { type: 'integer', minimum: 0, maximum: 100 };
export const deviceParamsSchema = createIdParamsSchema('siteId', 'deviceId');

export const channelSchema = {
    type: 'integer',
    minimum: 1,
    maximum: 64,
    'x-message': 'Enter a channel from 1 to 64.',
};

const serialSchema = {
    type: 'string',
    transform: ['trim', 'toUpperCase'],
    pattern: '^[A-Za-z0-9-]{4,40}$',
    'x-message': 'A serial number has 4 to 40 letters, digits or hyphens.',
};

export const deviceSchema = {
    $id: 'Device',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        type: deviceTypeSchema,
        serial: stringSchema,
        channel: createNullableSchema(integerSchema),
        name: stringSchema,
        isImportant: booleanSchema,
        state: createEnumSchema([...REPORTED_STATES, 'unknown']),
        stateChangedAt: createNullableSchema(instantSchema),
        faultType: createNullableSchema(faultTypeSchema),
        battery: createNullableSchema(percentageSchema),
        signalStrength: createNullableSchema(percentageSchema),
        lastSeen: createNullableSchema(instantSchema),
        isOffline: booleanSchema,
        isStateStale: {
            ...booleanSchema,
            description: 'Reports were skipped, so `state` can be out of date.',
        },
        pending: booleanSchema,
        pendingAction: createNullableSchema(actionSchema),
        stateVersion: integerSchema,
    }),
};

export const newDeviceSchema = createObjectSchema(
    { serial: serialSchema, type: deviceTypeSchema, name: nameSchema },
    { channel: createNullableSchema(channelSchema), isImportant: booleanSchema },
);

export const deviceChangesSchema = createObjectSchema(
    {},
    { name: nameSchema, isImportant: booleanSchema },
);
