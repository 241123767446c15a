import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startChildProcess } from '../support/childProcess.js';
import { findFreePort } from '../support/findFreePort.js';

export const KEYFRAME_INTERVAL_SECONDS = 2;
const FRAME_RATE = 15;

const CERTIFICATE_ARGUMENTS =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=camera -keyout server.key -out server.crt';
const ENCODER_ARGUMENTS = {
    h264: '-c:v libx264 -preset ultrafast -tune zerolatency -an',
    h265: '-c:v libx265 -preset ultrafast -tune zerolatency -x265-params open-gop=0 -c:a pcm_mulaw',
    mjpeg: '-c:v mjpeg -huffman default -force_duplicated_matrix 1 -pix_fmt yuvj420p -an',
};

/** MediaMTX accepts few symbols in a plain password, and Digest needs a plain one. */
function formatPassword(password, authMethod) {
    if (authMethod === 'digest') return password;
    return `sha256:${createHash('sha256').update(password).digest('base64')}`;
}

function createConfiguration({ rtspHost, rtspsHost, passwordByUsername, authMethod }) {
    const readers = Object.entries(passwordByUsername).map(([user, password]) => ({
        user,
        pass: formatPassword(password, authMethod),
        permissions: [{ action: 'read' }],
    }));
    return {
        rtspAddress: rtspHost,
        rtspsAddress: rtspsHost,
        rtspEncryption: 'optional',
        rtspTransports: ['tcp'],
        rtspAuthMethods: [authMethod],
        authInternalUsers: [{ user: 'any', permissions: [{ action: 'publish' }] }, ...readers],
        paths: {
            redirect: { source: 'redirect', sourceRedirect: `rtsp://${rtspHost}/h264` },
            all_others: {},
        },
    };
}

// Unlike a key of the file, a variable for a protocol that this version lacks is ignored.
const DISABLED_PROTOCOLS = Object.fromEntries(
    ['RTMP', 'HLS', 'WEBRTC', 'SRT', 'MOQ'].map((name) => [`MTX_${name}`, 'no']),
);

/** Serves RTSP and RTSPS on loopback, with a live test pattern at `/<codec>` for each of `codecs`. */
export async function startMediaMtx({
    codecs,
    passwordByUsername,
    authMethod = 'basic',
    size = '320x180',
}) {
    const cwd = await mkdtemp(join(tmpdir(), 'palisade-mediamtx-'));
    const rtspHost = `127.0.0.1:${await findFreePort()}`;
    const rtspsHost = `127.0.0.1:${await findFreePort()}`;
    const configuration = createConfiguration({
        rtspHost,
        rtspsHost,
        passwordByUsername,
        authMethod,
    });
    await writeFile(join(cwd, 'mediamtx.yml'), JSON.stringify(configuration));
    await promisify(execFile)('openssl', CERTIFICATE_ARGUMENTS.split(' '), { cwd });

    const env = { PATH: process.env.PATH, ...DISABLED_PROTOCOLS };
    const server = await startChildProcess('mediamtx', ['mediamtx.yml'], { cwd, env });
    await server.waitForLine(rtspsHost);

    async function startPublisher(codec) {
        const commandLine =
            `-nostats -re -f lavfi -i testsrc2=size=${size}:rate=${FRAME_RATE} ` +
            `-re -f lavfi -i sine=sample_rate=8000 ${ENCODER_ARGUMENTS[codec]} ` +
            `-g ${FRAME_RATE * KEYFRAME_INTERVAL_SECONDS} ` +
            `-f rtsp -rtsp_transport tcp rtsp://${rtspHost}/${codec}`;
        const publisher = await startChildProcess('ffmpeg', commandLine.split(' '));
        await server.waitForLine(`is publishing to path '${codec}'`);
        return publisher;
    }
    const publishers = await Promise.all(codecs.map(startPublisher));

    return {
        rtspUrl: `rtsp://${rtspHost}`,
        rtspsUrl: `rtsps://${rtspsHost}`,
        async stop() {
            for (const child of [...publishers, server]) await child.stop();
            await rm(cwd, { recursive: true });
        },
    };
}
