import {
    booleanSchema,
    createArraySchema,
    createEnumSchema,
    createIdParamsSchema,
    createObjectSchema,
    integerSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';
import { LEVELS } from './permissions.js';

export const accessProperties = {
    level: { ...createEnumSchema(LEVELS), 'x-message': 'Choose user, manager or admin.' },
    canArm: booleanSchema,
    lockIds: { ...createArraySchema(uuidSchema), uniqueItems: true },
};

export const memberSchema = {
    $id: 'Member',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        userId: uuidSchema,
        displayName: stringSchema,
        email: stringSchema,
        ...accessProperties,
        activeCodeCount: integerSchema,
        pendingInvitationCount: integerSchema,
    }),
};

export const memberChangesSchema = createObjectSchema({}, accessProperties);
export const memberParamsSchema = createIdParamsSchema('siteId', 'memberId');
