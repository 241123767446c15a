import { createInvalidError } from '../errors.js';
import { assertPermission } from '../members/permissions.js';
import { emitToSite } from '../realtime/messages.js';
import { encryptCredentials, formatUserInfo } from './credentials.js';
import { parseCameraAddress } from './parseCameraAddress.js';
import { cameraInputProperties } from './schemas.js';

// ffmpeg truncates a longer `username:password`, measured after percent-encoding.
const MAX_USER_INFO_LENGTH = 127;

const getHost = (rtspUrl) => rtspUrl && new URL(rtspUrl).host;

function validateCredentials(rtspUrl, credentials) {
    if (!rtspUrl) throw createInvalidError('Enter the address of the camera.', 'rtspUrl');
    if (!credentials.username) throw createInvalidError('Enter the username too.', 'rtspUsername');
    if (credentials.username.includes(':')) {
        throw createInvalidError('A username cannot contain a colon.', 'rtspUsername');
    }
    if (formatUserInfo(credentials).length > MAX_USER_INFO_LENGTH) {
        throw createInvalidError('Use a shorter username or password.', 'rtspPassword');
    }
}

/** New credentials replace the stored pair. The stored pair is never kept for another host. */
function getEncryptedCredentials({ context, site }, input, address) {
    const credentials = {
        username: input.rtspUsername || address.username || '',
        password: input.rtspPassword || address.password || '',
    };
    if (credentials.username || credentials.password) {
        validateCredentials(address.rtspUrl, credentials);
        return encryptCredentials(context.settings, site.id, credentials);
    }
    const isCleared = input.rtspUsername === '' && input.rtspPassword === '';
    const isSameHost = getHost(address.rtspUrl) === getHost(site.rtspUrl);
    return isSameHost && !isCleared ? site.encryptedRtspCredentials : null;
}

function getAddress(site, { rtspUrl }) {
    if (rtspUrl === undefined) return { rtspUrl: site.rtspUrl };
    return rtspUrl ? parseCameraAddress(rtspUrl) : { rtspUrl: null };
}

/** Identifies the camera settings of a site row. It differs after any change to them. */
export function getCameraKey({ id, rtspUrl, encryptedRtspCredentials }) {
    return JSON.stringify([id, rtspUrl, encryptedRtspCredentials]);
}

/** Applies the camera fields of `input`, if it has any. It checks syntax and opens no connection. */
export function applyCameraInput(transaction, input, membership) {
    if (Object.keys(cameraInputProperties).every((name) => input[name] === undefined)) return;
    assertPermission(membership, 'canEditCamera');

    const { site } = transaction;
    const previousKey = getCameraKey(site);
    const address = getAddress(site, input);
    site.encryptedRtspCredentials = getEncryptedCredentials(transaction, input, address);
    site.rtspUrl = address.rtspUrl;
    if (getCameraKey(site) !== previousKey) {
        emitToSite(transaction, 'camera:changed', { siteId: site.id });
    }
}
