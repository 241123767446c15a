const ADDRESS_PATTERN = /^rtsps?:\/\/[^\s/]/i;
// A password with `/`, `?` or `#` does not match. The server then points to the Password field.
const CREDENTIALS_PATTERN = /^(rtsps?:\/\/)([^:/?#]*)(?::([^/?#]*))?@([^@]*)$/i;

export const validateCameraAddress = (text) =>
    text.trim() === '' ||
    ADDRESS_PATTERN.test(text.trim()) ||
    'The address starts with rtsp:// or rtsps://.';

/** A `%` that starts no escape sequence is part of the text. */
function decodeCredential(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

/** Returns the three camera fields if `text` holds credentials, and otherwise nothing. */
export function splitCameraAddress(text) {
    const match = text.trim().match(CREDENTIALS_PATTERN);
    if (!match) return {};
    const [, scheme, username, password = '', location] = match;
    return {
        rtspUrl: scheme + location,
        rtspUsername: decodeCredential(username),
        rtspPassword: decodeCredential(password),
    };
}

export function getCameraDefaults(site) {
    return { rtspUrl: site?.rtspUrl ?? '', rtspUsername: '', rtspPassword: '' };
}

/** Leaves untouched camera fields out of the request, so that the server keeps what it has. */
export function omitUnchangedCamera({ rtspUrl, rtspUsername, rtspPassword, ...values }, defaults) {
    if (rtspUsername || rtspPassword) return { ...values, rtspUrl, rtspUsername, rtspPassword };
    return rtspUrl === defaults.rtspUrl ? values : { ...values, rtspUrl };
}
