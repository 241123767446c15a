import { actionSchema } from '../devices/schemas.js';
import { sourceSchema } from '../events/schemas.js';
import {
    createEnumSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';

export const commandSchema = {
    $id: 'Command',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        deviceId: uuidSchema,
        deviceName: stringSchema,
        action: actionSchema,
        source: sourceSchema,
        requestedBy: createNullableSchema(uuidSchema),
        status: createEnumSchema(['sent', 'confirmed', 'failed', 'timeout']),
        errorMessage: createNullableSchema(stringSchema),
        createdAt: instantSchema,
    }),
};

export const newCommandSchema = createObjectSchema(
    { action: actionSchema },
    { expiresAt: instantSchema },
);

export const newCctvCommandSchema = createObjectSchema(
    { action: createEnumSchema(['arm', 'disarm']) },
    { expiresAt: instantSchema },
);
