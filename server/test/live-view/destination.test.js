import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createRtspInput } from '../../src/live-view/createRtspInput.js';
import { encryptCredentials } from '../../src/live-view/credentials.js';
import { resolveDestination } from '../../src/live-view/resolveDestination.js';

// Every lookup here is fake, and nothing opens a connection.
const createLookup = (addresses) => async () => addresses.map((address) => ({ address }));

function resolveAddresses(addresses, allowedNetworks = []) {
    return resolveDestination('camera.invalid', {
        allowedNetworks,
        lookup: createLookup(addresses),
    });
}

for (const address of [
    '127.0.0.1',
    '127.9.9.9',
    '::1',
    '::ffff:127.0.0.1',
    '0.0.0.0',
    '::',
    '169.254.10.10',
    'fe80::1',
    '224.0.0.1',
]) {
    test(`${address} is refused by default`, async () => {
        await assert.rejects(resolveAddresses([address]), { reason: 'refusedAddress' });
    });
}

for (const [address, expectedHost] of [
    ['192.168.1.64', '192.168.1.64'],
    ['203.0.113.5', '203.0.113.5'],
    ['2001:db8::5', '[2001:db8::5]'],
]) {
    test(`${address} is allowed by default`, async () => {
        assert.equal(await resolveAddresses([address]), expectedHost);
    });
}

test('a listed loopback network is allowed', async () => {
    assert.equal(await resolveAddresses(['127.0.0.1'], ['fd00::/8', '127.0.0.0/8']), '127.0.0.1');
});

test('with allowed networks, an address outside them is refused', async () => {
    await assert.rejects(resolveAddresses(['192.168.1.64'], ['10.0.0.0/8']), {
        reason: 'refusedAddress',
    });
});

test('of several addresses, only an allowed one is returned', async () => {
    assert.equal(await resolveAddresses(['127.0.0.1', '192.168.1.64']), '192.168.1.64');
});

test('a failed lookup is an unknown host', async () => {
    const lookup = () => Promise.reject(new Error('ENOTFOUND'));

    const destination = resolveDestination('camera.invalid', { allowedNetworks: [], lookup });

    await assert.rejects(destination, { reason: 'unknownHost' });
});

const settings = { secretKey: randomBytes(32), rtspAllowedNetworks: [] };
const createInput = (siteFields) =>
    createRtspInput(
        settings,
        { id: 'site-1', rtspUrl: 'rtsp://camera.invalid:8554/gate', ...siteFields },
        createLookup(['203.0.113.5']),
    );

test('ffmpeg is given the checked address, not the name', async () => {
    const { stdin } = await createInput();

    assert.match(stdin, /^file 'rtsp:\/\/203\.0\.113\.5:8554\/gate'$/m);
});

test('quotes, backslashes and line breaks stay inside the URL of the script', async () => {
    const credentials = { username: 'admin', password: "'\n$&" };

    const { stdin } = await createInput({
        rtspUrl: "rtsp://camera.invalid/a'b\\c",
        encryptedRtspCredentials: encryptCredentials(settings, 'site-1', credentials),
    });

    assert.equal(stdin.split('\n')[1], "file 'rtsp://admin:%27%0A%24%26@203.0.113.5/a%27b%5Cc'");
});

test('credentials that were encrypted for another site are not used', async () => {
    const credentials = { username: 'admin', password: 'secret' };
    const encryptedRtspCredentials = encryptCredentials(settings, 'site-2', credentials);

    await assert.rejects(createInput({ encryptedRtspCredentials }), {
        reason: 'unreadableCredentials',
    });
});
