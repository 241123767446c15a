import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { waitUntil } from '../test/support/waitUntil.js';
import { findFreePort } from './support/findFreePort.js';
import { startSystem } from './support/system.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { listChildCommands, probeVideo } from './video/inspection.js';
import { startMediaMtx } from './video/mediaMtx.js';
import { startVideoInstance } from './video/startVideoInstance.js';

const PASSWORD_BY_USERNAME = { admin: 'p@ss#1?/%0X', operator: '12/34' };

let system;
let camera;
let instance;

before(async () => {
    system = await startSystem();
    const codecs = ['h264', 'h265', 'mjpeg'];
    camera = system.addService(
        await startMediaMtx({ codecs, passwordByUsername: PASSWORD_BY_USERNAME }),
    );
});
beforeEach(async () => {
    instance = await startVideoInstance(system);
});
afterEach(() => instance.stop());
after(() => system.stop());

function createSite(
    rtspUrl,
    rtspUsername = 'admin',
    rtspPassword = PASSWORD_BY_USERNAME[rtspUsername],
) {
    return instance.createSite({ rtspUrl, rtspUsername, rtspPassword });
}

async function watchCamera(...cameraFields) {
    return instance.watchSite(await createSite(...cameraFields));
}

async function assertPlays(stream) {
    assert.equal(stream.errorMessage, undefined);
    const [video, ...otherStreams] = probeVideo(await stream.waitForFragments(3));
    assert.deepEqual([video.codec_name, video.width, otherStreams], ['h264', 320, []]);
    assert.ok(video.nb_read_frames >= 3);
}

function assertHasNoPassword(texts, password) {
    const text = texts.join('\n');
    assert.ok(!text.includes(password) && !text.includes(encodeURIComponent(password)));
}

const waitForRelayExit = () => waitUntil(() => listChildCommands(instance.pid).length === 0);

for (const [username, password] of Object.entries(PASSWORD_BY_USERNAME)) {
    test(`the password ${password} authenticates`, async () => {
        await assertPlays(await watchCamera(`${camera.rtspUrl}/h264`, username));
    });

    test(`the password ${password} is in no response, log or process list`, async () => {
        const site = await createSite(`${camera.rtspUrl}/h264`, username);

        await (await instance.watchSite(site)).waitForFragments(3);

        const [command] = listChildCommands(instance.pid);
        assert.match(command, /ffmpeg/);
        assertHasNoPassword([JSON.stringify(site), command, ...instance.lines], password);
    });
}

test('a wrong password is named as the cause', async () => {
    const stream = await watchCamera(`${camera.rtspUrl}/h264`, 'admin', 'wrong-secret');

    assert.equal(stream.errorMessage, 'The camera refused the username or password.');
});

test('a wrong password is not logged', async () => {
    await watchCamera(`${camera.rtspUrl}/h264`, 'admin', 'wrong-secret');

    await instance.waitForLine('Relay failed');

    assertHasNoPassword(instance.lines, 'wrong-secret');
});

test('a camera with Digest authentication plays', async () => {
    const passwordByUsername = { admin: 'p@ss#1' };
    const digestCamera = system.addService(
        await startMediaMtx({ codecs: ['h264'], passwordByUsername, authMethod: 'digest' }),
    );

    await assertPlays(await watchCamera(`${digestCamera.rtspUrl}/h264`, 'admin', 'p@ss#1'));
});

test('an rtsps camera plays', async () => {
    await assertPlays(await watchCamera(`${camera.rtspsUrl}/h264`));
});

test('an H.265 camera with G.711 audio gives a picture', async () => {
    await assertPlays(await watchCamera(`${camera.rtspUrl}/h265`));
});

test('an MJPEG camera gives a picture', async () => {
    await assertPlays(await watchCamera(`${camera.rtspUrl}/mjpeg`));
});

test('H.264 is copied, not encoded again', async () => {
    await assertPlays(await watchCamera(`${camera.rtspUrl}/h264`));

    assert.match(listChildCommands(instance.pid)[0], /-c:v copy/);
});

test('two viewers share one process', async () => {
    const site = await createSite(`${camera.rtspUrl}/h264`);
    await instance.watchSite(site);

    await assertPlays(await instance.watchSite(site));

    assert.equal(listChildCommands(instance.pid).length, 1);
});

test('the process ends after the last viewer leaves', async () => {
    const stream = await watchCamera(`${camera.rtspUrl}/h264`);
    assert.equal(listChildCommands(instance.pid).length, 1);

    stream.close();

    await waitForRelayExit();
});

test('a camera that stops sending on an open connection ends the video', async () => {
    const proxy = system.addService(await startTcpProxy(`${camera.rtspUrl}/h264`));
    const stream = await watchCamera(proxy.url);
    await assertPlays(stream);

    proxy.blackHole();

    await waitUntil(stream.hasEnded);
    await waitForRelayExit();
});

test('check 11: a closed port is a camera that did not answer', async () => {
    const stream = await watchCamera(`rtsp://127.0.0.1:${await findFreePort()}/h264`);

    assert.equal(stream.errorMessage, 'The camera did not answer.');
});

test('a wrong path is named as the cause', async () => {
    const stream = await watchCamera(`${camera.rtspUrl}/absent`);

    assert.equal(stream.errorMessage, 'The camera has no stream at this address.');
});

test('a redirect gives no picture', async () => {
    const stream = await watchCamera(`${camera.rtspUrl}/redirect`);

    assert.match(stream.errorMessage, /pointed to another address/);
});

test('the server stops cleanly while video is open', async () => {
    await assertPlays(await watchCamera(`${camera.rtspUrl}/h264`));

    instance.sendSignal('SIGTERM');

    assert.equal(await instance.waitForExitCode(), 0);
});
