import { createNullableSchema, PRINTABLE_TEXT_PATTERN } from '../schemas.js';

const textSchema = { type: 'string', maxLength: 500, pattern: PRINTABLE_TEXT_PATTERN };

export const cameraInputProperties = {
    rtspUrl: createNullableSchema(textSchema),
    rtspUsername: textSchema,
    rtspPassword: textSchema,
};
