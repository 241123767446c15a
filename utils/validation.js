// react-hook-form rules. `tests/utils/validation.test.js` checks them against the OpenAPI file.

export const MAX_NAME_LENGTH = 60;
export const SERIAL_PATTERN = /^[A-Za-z0-9-]{4,40}$/;
export const MAX_CHANNEL = 64;

const countCharacters = (text) => [...text.trim()].length;

const validateLength = (text) =>
    countCharacters(text) <= MAX_NAME_LENGTH || `Use ${MAX_NAME_LENGTH} characters or fewer.`;

export const NAME_RULES = {
    validate: (name) => (countCharacters(name) === 0 ? 'Enter a name.' : validateLength(name)),
};

export const LABEL_RULES = { validate: validateLength };

export const SERIAL_RULES = {
    validate: (serial) =>
        SERIAL_PATTERN.test(serial.trim()) ||
        'A serial number has 4 to 40 letters, digits or hyphens.',
};

export const CHANNEL_RULES = {
    validate(text) {
        const channel = Number(text);
        const isValid = Number.isInteger(channel) && channel >= 1 && channel <= MAX_CHANNEL;
        return text.trim() === '' || isValid || `Enter a channel from 1 to ${MAX_CHANNEL}.`;
    },
};
