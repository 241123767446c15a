import {
    booleanSchema,
    createEnumSchema,
    createIdParamsSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    uuidSchema,
} from '../schemas.js';

const scheduleActionSchema = createEnumSchema(['arm', 'disarm']);
const weekdaySchema = {
    type: 'integer',
    minimum: 1,
    maximum: 7,
    'x-message': 'Choose a day from Monday (1) to Sunday (7).',
};
const timeSchema = {
    type: 'string',
    transform: ['trim'],
    pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$',
    'x-message': 'Enter a time from 00:00 to 23:59.',
};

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

const entryProperties = {
    weekday: weekdaySchema,
    time: timeSchema,
    action: scheduleActionSchema,
    enabled: booleanSchema,
};

export const entrySchema = {
    $id: 'ScheduleEntry',
    ...createObjectSchema({ id: uuidSchema, siteId: uuidSchema, ...entryProperties }),
};

export const newEntriesSchema = createObjectSchema({
    weekdays: {
        type: 'array',
        items: weekdaySchema,
        minItems: 1,
        uniqueItems: true,
        'x-message': 'Choose at least one day, and each day once.',
    },
    time: timeSchema,
    action: scheduleActionSchema,
});

export const entryChangesSchema = createObjectSchema({}, entryProperties);
export const entryParamsSchema = createIdParamsSchema('siteId', 'entryId');

const overrideProperties = {
    newAt: createNullableSchema(instantSchema),
    newAction: createNullableSchema(scheduleActionSchema),
    skipped: booleanSchema,
};

export const overrideSchema = {
    $id: 'ScheduleOverride',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        originalAt: instantSchema,
        originalAction: scheduleActionSchema,
        ...overrideProperties,
    }),
};

export const newOverrideSchema = createObjectSchema(
    { originalAt: instantSchema },
    overrideProperties,
);
export const overrideParamsSchema = createIdParamsSchema('siteId', 'overrideId');
