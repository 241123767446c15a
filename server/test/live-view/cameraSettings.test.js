import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRow } from '../../src/database/query.js';
import { decryptCredentials } from '../../src/live-view/credentials.js';
import { addMember, createSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

// Saving opens no connection, so no address here is resolved.
const CAMERA = {
    rtspUrl: 'rtsp://camera.invalid/gate',
    rtspUsername: 'admin',
    rtspPassword: 'p@ss#1?/%0X',
};
const CREDENTIALS = { username: CAMERA.rtspUsername, password: CAMERA.rtspPassword };

const server = useTestServer();

const readRow = (site) =>
    queryRow(server.context.pool, 'SELECT * FROM sites WHERE id = $1', [site.id]);

async function readCredentials(site) {
    const { encryptedRtspCredentials } = await readRow(site);
    return (
        encryptedRtspCredentials &&
        decryptCredentials(server.context.settings, site.id, encryptedRtspCredentials)
    );
}

test('check 11: a site has a live view once it has a URL', async () => {
    const site = await createSite(server);

    const { body } = await site.admin.patch(site.path, { rtspUrl: CAMERA.rtspUrl });

    assert.deepEqual([site.hasLiveView, body.hasLiveView], [false, true]);
});

test('credentials can be decrypted from their row', async () => {
    assert.deepEqual(await readCredentials(await createSite(server, CAMERA)), CREDENTIALS);
});

test('a response says that there are credentials', async () => {
    assert.equal((await createSite(server, CAMERA)).hasRtspCredentials, true);
});

test('the password is in no response, row or log', async () => {
    const site = await createSite(server, CAMERA);

    assert.doesNotMatch(JSON.stringify([site, await readRow(site), server.logLines]), /ss#1/);
});

test('credentials in a pasted URL are decoded and moved out of it', async () => {
    const site = await createSite(server, { rtspUrl: 'rtsp://admin:p@ss%231@camera.invalid/gate' });

    assert.equal(site.rtspUrl, CAMERA.rtspUrl);
    assert.deepEqual(await readCredentials(site), { username: 'admin', password: 'p@ss#1' });
});

for (const [typedUrl, expectedUrl] of [
    ['  RTSP://Camera.Invalid:554/Gate?channel=1\n', 'rtsp://camera.invalid:554/Gate?channel=1'],
    ['rtsps://127.000.000.010/main gate', 'rtsps://127.0.0.10/main%20gate'],
    ['rtsp://[::1]/gate', 'rtsp://[::1]/gate'],
    ['rtsp://camera.invalid/gate@1', 'rtsp://camera.invalid/gate@1'],
    [' ', null],
]) {
    test(`the URL ${JSON.stringify(typedUrl)} is stored as ${expectedUrl}`, async () => {
        const site = await createSite(server, { rtspUrl: typedUrl });

        assert.equal(site.rtspUrl, expectedUrl);
    });
}

for (const [changes, expectedField, expectedMessage] of [
    [{ rtspUrl: 'rtsp://admin:12/34@host/stream' }, 'rtspUrl', /Password field/],
    [{ rtspUrl: 'rtsp://admin:p@ss#1@host/stream' }, 'rtspUrl', /Password field/],
    [{ rtspUrl: 'http://camera.invalid/gate' }, 'rtspUrl', /like rtsp:/],
    [{ rtspUrl: 'file:///etc/hosts' }, 'rtspUrl', /like rtsp:/],
    [{ rtspUrl: 'rtsp:///gate' }, 'rtspUrl', /like rtsp:/],
    [{ rtspUrl: 'rtsp://camera.invalid:99999/gate' }, 'rtspUrl', /like rtsp:/],
    [{ rtspUrl: 'rtsp://camera.invalid/gate\nfile x' }, 'rtspUrl', /one line/],
    [{ ...CAMERA, rtspUrl: null }, 'rtspUrl', /address of the camera/],
    [{ rtspPassword: 'secret' }, 'rtspUsername', /username too/],
    [{ rtspUsername: 'a:b' }, 'rtspUsername', /colon/],
    [{ rtspUsername: 'admin', rtspPassword: '#'.repeat(41) }, 'rtspPassword', /shorter/],
]) {
    test(`${JSON.stringify(changes)} is refused on ${expectedField}`, async () => {
        const site = await createSite(server, CAMERA);

        const { status, body } = await site.admin.patch(site.path, changes);

        assert.deepEqual([status, body.field], [400, expectedField]);
        assert.match(body.message, expectedMessage);
        assert.deepEqual(await readCredentials(site), CREDENTIALS);
    });
}

for (const [changes, expectedCredentials] of [
    [{ rtspUrl: 'rtsp://camera.invalid/yard' }, CREDENTIALS],
    [{ name: 'Yard B' }, CREDENTIALS],
    [{ rtspUrl: 'rtsp://other.invalid/gate' }, null],
    [{ rtspUrl: 'rtsp://camera.invalid:8554/gate' }, null],
    [{ rtspUrl: null }, null],
    [{ rtspUsername: '', rtspPassword: '' }, null],
]) {
    test(`${JSON.stringify(changes)} ${expectedCredentials ? 'keeps' : 'drops'} the credentials`, async () => {
        const site = await createSite(server, CAMERA);

        await site.admin.patch(site.path, changes);

        assert.deepEqual(await readCredentials(site), expectedCredentials);
    });
}

test('a manager cannot change the camera', async () => {
    const site = await createSite(server, CAMERA);
    const manager = await addMember(server, site, { level: 'manager' });

    const { status } = await manager.patch(site.path, { rtspUrl: null });

    assert.equal(status, 403);
});

test('a manager renames the site without getting the URL', async () => {
    const site = await createSite(server, CAMERA);
    const manager = await addMember(server, site, { level: 'manager' });

    const { body } = await manager.patch(site.path, { name: 'Yard B' });

    assert.deepEqual([body.name, body.hasLiveView, body.rtspUrl], ['Yard B', true, null]);
});
