import {
    createEnumSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    uuidSchema,
} from '../schemas.js';

const scheduleActionSchema = createEnumSchema(['arm', 'disarm']);

export const nextEventSchema = createObjectSchema({
    at: instantSchema,
    action: scheduleActionSchema,
    originalAt: instantSchema,
    originalAction: scheduleActionSchema,
    overrideId: createNullableSchema(uuidSchema),
});

export const skippedOverrideSchema = createObjectSchema({
    id: uuidSchema,
    originalAt: instantSchema,
    originalAction: scheduleActionSchema,
});
