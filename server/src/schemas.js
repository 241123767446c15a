// JSON Schema building blocks. `x-message` is the text that the user sees when a value fails.

export const uuidSchema = {
    type: 'string',
    format: 'uuid',
    pattern: '^[0-9a-f-]{36}$',
};
export const instantSchema = { type: 'string', format: 'date-time' };
export const stringSchema = { type: 'string' };
export const booleanSchema = { type: 'boolean' };
export const integerSchema = { type: 'integer' };
export const noContentSchema = { type: 'null', description: 'No content' };

/** Excludes control characters and lone surrogates, which PostgreSQL cannot store. */
export const PRINTABLE_TEXT_PATTERN = '^[^\\p{Cc}\\p{Cs}]*$';

export const nameSchema = {
    type: 'string',
    transform: ['trim'],
    minLength: 1,
    maxLength: 60,
    pattern: PRINTABLE_TEXT_PATTERN,
    'x-message': 'Enter a name of 1 to 60 characters.',
};

export function createEnumSchema(values) {
    return { type: 'string', enum: values };
}

export function createNullableSchema(schema) {
    const nullableSchema = { ...schema, type: [schema.type, 'null'] };
    return schema.enum ? { ...nullableSchema, enum: [...schema.enum, null] } : nullableSchema;
}

export function createObjectSchema(requiredProperties, optionalProperties = {}) {
    return {
        type: 'object',
        properties: { ...requiredProperties, ...optionalProperties },
        required: Object.keys(requiredProperties),
        additionalProperties: false,
    };
}

export function createArraySchema(itemSchema) {
    return { type: 'array', items: itemSchema };
}

export function createListSchema(itemSchema, otherProperties = {}) {
    return createObjectSchema({ items: createArraySchema(itemSchema), ...otherProperties });
}

export function createIdParamsSchema(...parameterNames) {
    return createObjectSchema(Object.fromEntries(parameterNames.map((name) => [name, uuidSchema])));
}

export const siteParamsSchema = createIdParamsSchema('siteId');
