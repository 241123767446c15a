import { deviceTypeSchema } from '../devices/schemas.js';
import {
    createEnumSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    integerSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';

export const sourceSchema = createEnumSchema(['manual', 'schedule', 'rule', 'code', 'sensor']);

const causeProperties = {
    source: sourceSchema,
    actorUserId: createNullableSchema(uuidSchema),
    actorName: createNullableSchema(stringSchema),
    details: { type: 'object', additionalProperties: true },
};

export const causeSchema = createObjectSchema(causeProperties);

export const eventSchema = {
    $id: 'Event',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        sequenceNumber: integerSchema,
        kind: stringSchema,
        at: instantSchema,
        deviceId: createNullableSchema(uuidSchema),
        deviceName: createNullableSchema(stringSchema),
        deviceType: createNullableSchema(deviceTypeSchema),
        ...causeProperties,
    }),
};

export const eventQuerySchema = createObjectSchema(
    {},
    {
        siteId: uuidSchema,
        deviceId: uuidSchema,
        cursor: uuidSchema,
        limit: { type: 'integer', minimum: 1, maximum: 200, default: 50 },
    },
);
