import {
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';

export const problemSchema = createObjectSchema({
    kind: stringSchema,
    message: stringSchema,
    since: instantSchema,
    deviceId: createNullableSchema(uuidSchema),
});

export const rearmDelayMinutesSchema = {
    type: ['integer', 'null'],
    minimum: 10,
    maximum: 480,
    'x-message': 'Choose a time from 10 minutes to 8 hours.',
};
