import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/time.js';
import { readAlerts, readEvents } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { createLockedSite, getTimeAfterStart } from './codeFixtures.js';

const server = useTestServer();

/** Returns a locked site with one valid `code`, after `wrongCodeCount` wrong ones were typed. */
async function createSiteWithWrongCodes(wrongCodeCount) {
    const fixture = await createLockedSite(server);
    const { code } = await fixture.generateCode();
    for (let index = 0; index < wrongCodeCount; index += 1) await fixture.enterCode(`000${index}`);
    return { ...fixture, code, getLastAction: async () => (await fixture.getLockActions()).at(-1) };
}

test('a valid code opens the lock after four wrong ones', async () => {
    const { code, enterCode, getLastAction } = await createSiteWithWrongCodes(4);

    await enterCode(code);

    assert.equal(await getLastAction(), 'open');
});

test('five wrong codes block a valid one for five minutes', async () => {
    const { site, code, enterCode, getLastAction } = await createSiteWithWrongCodes(5);
    server.setTime(getTimeAfterStart(5 * MINUTE_MS - 1));

    await enterCode(code);

    assert.equal(await getLastAction(), 'rejectCode');
    assert.equal((await readEvents(site, 'accessCodeRejected'))[0].details.reason, 'blocked');
});

test('a block raises one alert, however many codes follow', async () => {
    const { site } = await createSiteWithWrongCodes(11);

    assert.equal((await readAlerts(server, site, 'keypadBlocked')).length, 1);
});

test('the block ends after five minutes, even if codes were typed during it', async () => {
    const { code, enterCode, getLastAction } = await createSiteWithWrongCodes(5);
    server.setTime(getTimeAfterStart(4 * MINUTE_MS));
    await enterCode('9999');
    server.setTime(getTimeAfterStart(5 * MINUTE_MS));

    await enterCode(code);

    assert.equal(await getLastAction(), 'open');
});

test('wrong codes from five minutes ago do not count', async () => {
    const { site, enterCode } = await createSiteWithWrongCodes(4);
    server.setTime(getTimeAfterStart(5 * MINUTE_MS));

    await enterCode('9999');

    assert.deepEqual(await readAlerts(server, site, 'keypadBlocked'), []);
});

test('a redelivered wrong code counts once', async () => {
    const { site, enterCode } = await createSiteWithWrongCodes(4);

    await enterCode('0003');

    assert.equal((await readEvents(site, 'accessCodeRejected')).length, 4);
    assert.deepEqual(await readAlerts(server, site, 'keypadBlocked'), []);
});

test('a blocked keypad does not block Open in the app', async () => {
    const { site, lock, getLastAction } = await createSiteWithWrongCodes(5);

    await site.admin.post(`${lock.path}/commands`, { action: 'open' });

    assert.equal(await getLastAction(), 'open');
});
