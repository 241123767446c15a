import { createUnavailableError } from '../errors.js';

const MESSAGE_BY_REASON = {
    noAnswer: 'The camera did not answer.',
    unknownHost: 'The camera’s address could not be found.',
    refusedAddress: 'The server is not allowed to connect to this camera address.',
    redirected: 'The camera pointed to another address. An admin can enter that one instead.',
    unauthorized: 'The camera refused the username or password.',
    unreadableCredentials: 'An admin needs to enter the camera’s password again.',
    unknownPath: 'The camera has no stream at this address.',
    noPicture: 'The camera sent no picture.',
    missingFfmpeg: 'Live view is not set up on this server.',
    relayLimit: 'Too many cameras are being watched. Try again shortly.',
    viewerLimit: 'Too many people are watching this camera. Try again shortly.',
    interrupted: 'The video was interrupted.',
};

/** `reason` is for the log. No message holds the camera's address, which only admins may see. */
export function createStreamError(reason) {
    return Object.assign(createUnavailableError(MESSAGE_BY_REASON[reason]), { reason });
}
