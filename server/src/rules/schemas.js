import { REPORTED_STATES } from '../devices/deviceTypes.js';
import { actionSchema } from '../devices/schemas.js';
import {
    booleanSchema,
    createEnumSchema,
    createIdParamsSchema,
    createNullableSchema,
    createObjectSchema,
    instantSchema,
    uuidSchema,
} from '../schemas.js';

const definitionProperties = {
    triggerDeviceId: uuidSchema,
    triggerEvent: createEnumSchema([...REPORTED_STATES, 'authorizedOpen']),
    targetDeviceId: uuidSchema,
    action: actionSchema,
};

export const DEFINITION_FIELDS = Object.keys(definitionProperties);

export const ruleSchema = {
    $id: 'Rule',
    ...createObjectSchema({
        id: uuidSchema,
        siteId: uuidSchema,
        ...definitionProperties,
        enabled: booleanSchema,
        lastRunAt: createNullableSchema(instantSchema),
    }),
};

export const newRuleSchema = createObjectSchema(definitionProperties, { enabled: booleanSchema });
export const ruleChangesSchema = createObjectSchema({}, newRuleSchema.properties);
export const ruleParamsSchema = createIdParamsSchema('siteId', 'ruleId');
