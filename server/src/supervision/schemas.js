import {
    createEnumSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    integerSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';

export const problemSchema = createObjectSchema({
    kind: stringSchema,
    priority: { ...integerSchema, description: 'A lower number is more urgent.' },
    message: stringSchema,
    advice: stringSchema,
    remedy: createNullableSchema(createEnumSchema(['arm', 'disarm'])),
    since: instantSchema,
    deviceId: createNullableSchema(uuidSchema),
});

export const rearmDelayMinutesSchema = {
    type: ['integer', 'null'],
    minimum: 10,
    maximum: 480,
    'x-message': 'Choose a time from 10 minutes to 8 hours.',
};
