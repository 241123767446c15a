import { deviceTypeSchema } from '../devices/schemas.js';
import {
    booleanSchema,
    createEnumSchema,
    createIdParamsSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    nameSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';
import { CODE_LENGTH } from './codeSecrets.js';
import { CODE_STATUSES } from './codeStatus.js';

export const accessCodeParamsSchema = createIdParamsSchema('siteId', 'accessCodeId');

const labelSchema = {
    ...nameSchema,
    minLength: 0,
    'x-message': `Enter a label of up to ${nameSchema.maxLength} characters.`,
};

const accessCodeProperties = {
    id: uuidSchema,
    lockId: uuidSchema,
    lockName: stringSchema,
    lockType: deviceTypeSchema,
    label: stringSchema,
    validFrom: instantSchema,
    validTo: instantSchema,
    createdBy: uuidSchema,
    createdByName: stringSchema,
    revoked: booleanSchema,
    status: createEnumSchema(CODE_STATUSES),
    lastUsedAt: createNullableSchema(instantSchema),
};

export const accessCodeSchema = { $id: 'AccessCode', ...createObjectSchema(accessCodeProperties) };

export const generatedAccessCodeSchema = createObjectSchema({
    ...accessCodeProperties,
    code: { type: 'string', pattern: `^\\d{${CODE_LENGTH}}$` },
});

export const newAccessCodeSchema = createObjectSchema(
    { lockId: uuidSchema, validFrom: instantSchema, validTo: instantSchema },
    { label: labelSchema },
);
