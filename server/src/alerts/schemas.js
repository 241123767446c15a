import {
    booleanSchema,
    createEnumSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';
import { ALERT_TYPES } from './alertTypes.js';
import { PREFERENCE_NAMES } from './preferences.js';

export const alertSchema = {
    $id: 'Alert',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        siteName: stringSchema,
        deviceId: createNullableSchema(uuidSchema),
        type: createEnumSchema(ALERT_TYPES),
        message: stringSchema,
        createdAt: instantSchema,
        acknowledgedAt: createNullableSchema(instantSchema),
        acknowledgedByName: createNullableSchema(stringSchema),
    }),
};

const preferenceProperties = Object.fromEntries(
    PREFERENCE_NAMES.map((name) => [name, booleanSchema]),
);

export const preferencesSchema = {
    $id: 'NotificationPreferences',
    ...createObjectSchema(preferenceProperties),
};

export const preferenceChangesSchema = {
    description: 'An omitted switch keeps its value.',
    ...createObjectSchema({}, preferenceProperties),
};
