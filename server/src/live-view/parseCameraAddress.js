import { unescape } from 'node:querystring';
import { createInvalidError } from '../errors.js';

const SCHEME_PATTERN = /^rtsps?:\/\//i;
const HOSTNAME_PATTERN = /^([a-z0-9._-]+|\[[0-9a-f:]+\])$/;
const DOTTED_QUAD_PATTERN = /^\d+\.\d+\.\d+\.\d+$/;

const createAddressError = (message) => createInvalidError(message, 'rtspUrl');
const createSyntaxError = () =>
    createAddressError('Enter an address like rtsp://192.168.1.64:554/stream.');

/** `URL` ends the authority at the first `/`, `?` or `#`, even one that is part of a password. */
function hasAmbiguousCredentials(text) {
    const userInfo = text.replace(SCHEME_PATTERN, '').match(/^(.*)@/)?.[1] ?? '';
    return userInfo.includes(':') && /[/?#]/.test(userInfo);
}

/** Cameras display addresses such as 192.168.001.064, which a resolver would read as octal. */
function normalizeHostname(hostname) {
    if (!DOTTED_QUAD_PATTERN.test(hostname)) return hostname.toLowerCase();
    return hostname.split('.').map(Number).join('.');
}

/** Checks the syntax of `text`, and splits it into `{ rtspUrl, username, password }`. */
export function parseCameraAddress(text) {
    if (!SCHEME_PATTERN.test(text)) throw createSyntaxError();
    if (hasAmbiguousCredentials(text)) {
        throw createAddressError(
            'Take the username and password out of the address, and type them in the Username and Password fields.',
        );
    }
    if (!URL.canParse(text)) throw createSyntaxError();

    const url = new URL(text);
    const credentials = { username: unescape(url.username), password: unescape(url.password) };
    url.username = '';
    url.password = '';
    url.hostname = normalizeHostname(url.hostname);
    if (!HOSTNAME_PATTERN.test(url.hostname)) throw createSyntaxError();
    return { rtspUrl: url.href, ...credentials };
}
