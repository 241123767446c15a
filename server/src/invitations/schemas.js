import { accessProperties } from '../members/schemas.js';
import {
    createEnumSchema,
    createIdParamsSchema,
    createObjectSchema,
    instantSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';

const { level, ...grantProperties } = accessProperties;

const emailSchema = {
    type: 'string',
    transform: ['trim', 'toLowerCase'],
    maxLength: 254,
    format: 'email',
    'x-message': 'Enter one e-mail address, like name@example.com.',
};

export const invitationSchema = {
    $id: 'Invitation',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        email: stringSchema,
        ...accessProperties,
        status: createEnumSchema(['pending', 'expired', 'accepted']),
        expiresAt: instantSchema,
    }),
};

export const newInvitationSchema = createObjectSchema(
    { email: emailSchema, level },
    grantProperties,
);
export const invitationParamsSchema = createIdParamsSchema('siteId', 'invitationId');
