import { createAjv } from '../createAjv.js';
import { REPORTED_STATES } from '../devices/deviceTypes.js';
import { channelSchema, faultTypeSchema, percentageSchema } from '../devices/schemas.js';
import {
    booleanSchema,
    createEnumSchema,
    createObjectSchema,
    instantSchema,
    PRINTABLE_TEXT_PATTERN,
    uuidSchema,
} from '../schemas.js';

export const MAX_MESSAGE_BYTES = 2048;

const TOPIC_PATTERN = /^palisade\/devices\/([A-Z0-9-]{4,40})\/([a-z-]+)$/;

// The format alone admits instants that `Date` cannot parse, such as a leap second.
const deviceInstantSchema = {
    ...instantSchema,
    pattern: '^[12]\\d{3}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$',
};
const deviceUuidSchema = { ...uuidSchema, transform: ['toLowerCase'] };
const telemetryProperties = { battery: percentageSchema, signalStrength: percentageSchema };

// Unknown properties are dropped, so newer firmware can add fields.
const ajv = createAjv({ removeAdditional: true });

const VALIDATOR_BY_MESSAGE_TYPE = {
    report: ajv.compile(
        createObjectSchema(
            {
                reportId: deviceUuidSchema,
                reportedAt: deviceInstantSchema,
                state: createEnumSchema(REPORTED_STATES),
            },
            {
                commandId: deviceUuidSchema,
                errorMessage: { type: 'string', maxLength: 200, pattern: PRINTABLE_TEXT_PATTERN },
                faultType: faultTypeSchema,
                isSnapshot: booleanSchema,
                channel: channelSchema,
                ...telemetryProperties,
            },
        ),
    ),
    heartbeat: ajv.compile(
        createObjectSchema({ sentAt: deviceInstantSchema }, telemetryProperties),
    ),
    availability: ajv.compile(createEnumSchema(['online', 'offline'])),
    'code-attempt': ajv.compile(
        createObjectSchema({
            code: { type: 'string', maxLength: 32 },
            attemptedAt: deviceInstantSchema,
        }),
    ),
};

export const MESSAGE_TYPES = Object.keys(VALIDATOR_BY_MESSAGE_TYPE);

export const getDeviceTopic = (serial, messageType) => `palisade/devices/${serial}/${messageType}`;

function parseJson(text) {
    try {
        // Firmware commonly sends null for an absent optional field.
        return JSON.parse(text, (key, value) => value ?? undefined);
    } catch {
        // The parser's own message quotes the payload, which can hold an access code.
        throw new Error('Payload is not JSON');
    }
}

/** Returns `{ serial, messageType, body }`, or throws an error that says what is malformed. */
export function parseDeviceMessage(topic, payload) {
    const [, serial, messageType] = topic.match(TOPIC_PATTERN) ?? [];
    if (!MESSAGE_TYPES.includes(messageType)) throw new Error('Topic is not a device topic');
    if (payload.length > MAX_MESSAGE_BYTES) {
        throw new Error(`Payload has ${payload.length} bytes; the limit is ${MAX_MESSAGE_BYTES}`);
    }
    const body =
        messageType === 'availability' ? payload.toString() : parseJson(payload.toString());
    const validate = VALIDATOR_BY_MESSAGE_TYPE[messageType];
    if (!validate(body)) throw new Error(ajv.errorsText(validate.errors, { dataVar: messageType }));
    return { serial, messageType, body };
}
