import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevCameraInput, TEST_PICTURE_URL } from '../../dev/camera/createDevCameraInput.js';
import { TOKEN_LIFETIME_MS } from '../../src/live-view/tokens.js';
import { addMilliseconds } from '../../src/time.js';
import { dropListenerConnection } from '../support/databaseFaults.js';
import { addMember, createSite, createUser, getCreatedRecord } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { openVideoStream } from '../support/videoStream.js';
import { waitUntil } from '../support/waitUntil.js';

// The server refuses loopback destinations, so nothing connects to this address.
const REFUSED_URL = 'rtsp://127.0.0.1:9/gate';

const server = useTestServer({ createCameraInput: createDevCameraInput });

const createCameraSite = (input) => createSite(server, { rtspUrl: TEST_PICTURE_URL, ...input });
const requestToken = (site, user = site.admin) => user.post(`${site.path}/live-view-tokens`);

async function getPlayerUrl(site, user) {
    const { url } = getCreatedRecord(await requestToken(site, user));
    return url.replace(server.context.settings.publicUrl, server.url);
}

async function watchSite(site, user) {
    const stream = await openVideoStream(await getPlayerUrl(site, user));
    server.cleanupCallbacks.push(stream.close);
    return stream;
}

test('a keyholder gets H.264 video', async () => {
    const site = await createCameraSite();
    const keyholder = await addMember(server, site, { level: 'user' });

    const stream = await watchSite(site, keyholder);

    assert.match(stream.mimeType, /^video\/mp4; codecs="avc1\./);
});

test('a user of another site gets no token', async () => {
    const site = await createCameraSite();

    assert.equal((await requestToken(site, await createUser(server))).status, 404);
});

test('a site without a camera gives no token', async () => {
    const { body } = await requestToken(await createSite(server));

    assert.equal(body.message, 'This site has no camera.');
});

test('the session token does not open the player', async () => {
    const site = await createCameraSite();

    const response = await fetch(`${server.url}/live-view?token=${site.admin.token}`);

    assert.equal(response.status, 401);
});

test('an expired token opens no stream', async () => {
    const playerUrl = await getPlayerUrl(await createCameraSite());

    server.setTime(addMilliseconds(server.getNow(), TOKEN_LIFETIME_MS));

    assert.equal((await openVideoStream(playerUrl)).status, 401);
});

test('a token from before sign-out opens no stream', async () => {
    const site = await createCameraSite();
    const playerUrl = await getPlayerUrl(site);

    await site.admin.delete('/auth/session');

    assert.equal((await openVideoStream(playerUrl)).status, 404);
});

test('the player page shows the name of the site as text', async () => {
    const site = await createCameraSite({ name: '<b>Łódź & Co</b>' });

    const page = await (await fetch(await getPlayerUrl(site))).text();

    assert.match(page, /<title>Live view of &lt;b&gt;Łódź &amp; Co&lt;\/b&gt;<\/title>/);
    assert.doesNotMatch(page, /<b>/);
});

test('check 11: a refused address is saved, and its stream says why it is unreachable', async () => {
    const stream = await watchSite(await createCameraSite({ rtspUrl: REFUSED_URL }));

    assert.equal(
        stream.errorMessage,
        'The server is not allowed to connect to this camera address.',
    );
});

for (const [title, endAccess] of Object.entries({
    'signing out': (site, member) => member.delete('/auth/session'),
    'removing the member': (site, member) =>
        site.admin.delete(`${site.path}/members/${member.membershipId}`),
    'deleting the site': (site) => site.admin.delete(site.path),
    'changing the address': (site) => site.admin.patch(site.path, { rtspUrl: REFUSED_URL }),
})) {
    test(`${title} ends open video`, async () => {
        const site = await createCameraSite();
        const member = await addMember(server, site, { level: 'user' });
        const stream = await watchSite(site, member);

        await endAccess(site, member);

        assert.equal(stream.status, 200);
        assert.ok(await waitUntil(stream.hasEnded));
    });
}

test('a removal whose message is lost with the listener ends open video', async () => {
    const stream = await watchSite(await createCameraSite());
    await server.context.pool.query('DELETE FROM memberships');

    await dropListenerConnection(server);

    assert.equal(stream.status, 200);
    assert.ok(await waitUntil(stream.hasEnded));
});

test('one member’s sign-out leaves another’s video running', async () => {
    const site = await createCameraSite();
    const member = await addMember(server, site, { level: 'user' });
    const [adminStream, memberStream] = await Promise.all([
        watchSite(site),
        watchSite(site, member),
    ]);

    await member.delete('/auth/session');
    await waitUntil(memberStream.hasEnded);

    await adminStream.waitForFragments(3);
    assert.equal(adminStream.hasEnded(), false);
});

test('without ffmpeg the log says what is missing', async (testContext) => {
    const site = await createCameraSite();
    const originalPath = process.env.PATH;
    testContext.after(() => Object.assign(process.env, { PATH: originalPath }));
    process.env.PATH = '/nonexistent';

    const stream = await watchSite(site);

    assert.equal(stream.errorMessage, 'Live view is not set up on this server.');
    assert.match(server.logLines.join(''), /ffmpeg executable, which is not on PATH/);
});
