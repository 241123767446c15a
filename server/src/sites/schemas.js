import { mapValues } from 'lodash-es';
import { causeSchema } from '../events/schemas.js';
import { cameraInputProperties } from '../live-view/schemas.js';
import { LEVELS, PERMISSIONS } from '../members/permissions.js';
import { nextEventSchema, skippedOverrideSchema } from '../schedules/schemas.js';
import {
    booleanSchema,
    createArraySchema,
    createEnumSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    integerSchema,
    nameSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';
import { problemSchema, rearmDelayMinutesSchema } from '../supervision/schemas.js';

const timeZoneSchema = {
    type: 'string',
    transform: ['trim'],
    maxLength: 64,
    'x-message': 'Choose a time zone from the list.',
};

const permissionsSchema = createObjectSchema({
    ...mapValues(PERMISSIONS, () => booleanSchema),
    lockIds: createArraySchema(uuidSchema),
});

export const siteSchema = {
    $id: 'Site',
    ...createObjectSchema({
        id: uuidSchema,
        name: stringSchema,
        timeZone: stringSchema,
        invertColours: booleanSchema,
        createdBy: uuidSchema,
        stateVersion: integerSchema,
        hasLiveView: booleanSchema,
        rtspUrl: createNullableSchema(stringSchema),
        hasRtspCredentials: booleanSchema,
        cctvState: createEnumSchema(['armed', 'disarmed', 'arming', 'disarming', 'unknown']),
        cctvChangedAt: createNullableSchema(instantSchema),
        cctvCause: createNullableSchema(causeSchema),
        cctvCount: integerSchema,
        armedCctvCount: integerSchema,
        entranceCount: integerSchema,
        openEntranceCount: integerSchema,
        closedEntranceCount: integerSchema,
        lastEventId: createNullableSchema(uuidSchema),
        lastEventAt: createNullableSchema(instantSchema),
        nextEvent: createNullableSchema(nextEventSchema),
        skippedOverrides: createArraySchema(skippedOverrideSchema),
        scheduledCctvState: createNullableSchema(createEnumSchema(['armed', 'disarmed'])),
        problems: createArraySchema(problemSchema),
        rearmDelayMinutes: createNullableSchema(integerSchema),
        rearmAt: createNullableSchema(instantSchema),
        level: createEnumSchema(LEVELS),
        permissions: permissionsSchema,
    }),
};

export const newSiteSchema = createObjectSchema(
    { name: nameSchema, timeZone: timeZoneSchema },
    cameraInputProperties,
);

export const siteChangesSchema = createObjectSchema(
    {},
    {
        name: nameSchema,
        timeZone: timeZoneSchema,
        invertColours: booleanSchema,
        rearmDelayMinutes: rearmDelayMinutesSchema,
        ...cameraInputProperties,
    },
);
