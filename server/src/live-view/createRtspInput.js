import dns from 'node:dns/promises';
import { decryptCredentials, formatUserInfo } from './credentials.js';
import { createStreamError } from './errors.js';
import { resolveDestination } from './resolveDestination.js';

// Ends an ffmpeg process that outlives a crashed server while its camera is silent.
const SOCKET_TIMEOUT_MICROSECONDS = 15_000_000;
const NO_PROBING = { probesize: 32, analyzeduration: 0, fpsprobesize: 0 };

const INPUT_ARGUMENTS = [
    ...Object.entries(NO_PROBING).flatMap(([name, value]) => [`-${name}`, String(value)]),
    ...['-f', 'concat', '-safe', '0', '-protocol_whitelist', 'pipe,tcp,tls', '-i', 'pipe:0'],
];
const RTSP_OPTIONS = {
    ...NO_PROBING,
    rtsp_transport: 'tcp',
    allowed_media_types: 'video',
    timeout: SOCKET_TIMEOUT_MICROSECONDS,
};

function getUserInfoPrefix(settings, { id, encryptedRtspCredentials }) {
    if (!encryptedRtspCredentials) return '';
    try {
        return `${formatUserInfo(decryptCredentials(settings, id, encryptedRtspCredentials))}@`;
    } catch {
        throw createStreamError('unreadableCredentials');
    }
}

/**
 * Returns ffmpeg's input for the camera of `site`, as `{ inputArguments, stdin }`. The URL is in an
 * ffconcat script on stdin, so that the process list shows neither it nor the password.
 */
export async function createRtspInput(settings, site, lookup = dns.lookup) {
    const url = new URL(site.rtspUrl);
    const allowedNetworks = settings.rtspAllowedNetworks;
    url.hostname = await resolveDestination(url.hostname, { allowedNetworks, lookup });

    // `URL` has encoded spaces and control characters. A quote would end the script's string.
    const fileUrl = url.href
        .replace('//', () => `//${getUserInfoPrefix(settings, site)}`)
        .replaceAll("'", '%27')
        .replaceAll('\\', '%5C');
    const optionLines = Object.entries(RTSP_OPTIONS).map(
        ([name, value]) => `option ${name} ${value}`,
    );
    const script = ['ffconcat version 1.0', `file '${fileUrl}'`, ...optionLines, ''].join('\n');
    return { inputArguments: INPUT_ARGUMENTS, stdin: script };
}
