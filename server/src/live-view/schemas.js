import {
    createNullableSchema,
    createObjectSchema,
    PRINTABLE_TEXT_PATTERN,
    stringSchema,
} from '../schemas.js';

const textSchema = {
    type: 'string',
    maxLength: 500,
    pattern: PRINTABLE_TEXT_PATTERN,
    'x-message': 'Use one line of 500 characters or fewer.',
};
const trimmedTextSchema = { ...textSchema, transform: ['trim'] };

export const cameraInputProperties = {
    rtspUrl: createNullableSchema(trimmedTextSchema),
    rtspUsername: trimmedTextSchema,
    rtspPassword: textSchema,
};

export const tokenQuerySchema = createObjectSchema({ token: stringSchema });
export const playerLinkSchema = createObjectSchema({ url: stringSchema });
