import {
    booleanSchema,
    createObjectSchema,
    instantSchema,
    stringSchema,
    uuidSchema,
} from '../schemas.js';

const parameterSchema = { type: 'string', minLength: 1, maxLength: 4096 };

export const userSchema = {
    $id: 'User',
    ...createObjectSchema({
        id: uuidSchema,
        email: stringSchema,
        displayName: stringSchema,
        createdAt: instantSchema,
        canCreateSites: booleanSchema,
    }),
};

export const signInSchema = createObjectSchema({
    authorizationCode: parameterSchema,
    codeVerifier: parameterSchema,
    redirectUri: parameterSchema,
});
