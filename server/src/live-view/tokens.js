import { jwtVerify, SignJWT } from 'jose';
import { createUnauthenticatedError } from '../errors.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { deriveKey } from './deriveKey.js';

// A token only opens a stream. Its expiry does not end one.
export const TOKEN_LIFETIME_MS = MINUTE_MS;
const ALGORITHM = 'HS256';

const getKey = (settings) => deriveKey(settings, 'live-view-token');

export function createLiveViewToken({ settings, getNow }, { sessionId, siteId }) {
    return new SignJWT({ sessionId, siteId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setExpirationTime(addMilliseconds(getNow(), TOKEN_LIFETIME_MS))
        .sign(getKey(settings));
}

/** Returns the grant, `{ sessionId, siteId }`, that `token` carries. */
export async function verifyLiveViewToken({ settings, getNow }, token) {
    const options = { algorithms: [ALGORITHM], currentDate: getNow() };
    const { payload } = await jwtVerify(token, getKey(settings), options).catch(() => {
        throw createUnauthenticatedError('This link to the live view has expired.');
    });
    return { sessionId: payload.sessionId, siteId: payload.siteId };
}
