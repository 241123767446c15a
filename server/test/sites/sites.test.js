import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holdSiteLock } from '../support/databaseFaults.js';
import { createSite, createUser, pairDevice, readSite } from '../support/fixtures.js';
import { OWNER_EMAIL, useTestServer } from '../support/testServer.js';

const NAME_ERROR = { field: 'name', message: 'Enter a name of 1 to 60 characters.' };
const TIME_ZONE_ERROR = { field: 'timeZone', message: 'Choose a time zone from the list.' };

const INVALID_INPUTS = [
    ['a missing name', { name: undefined }, NAME_ERROR],
    ['a null name', { name: null }, NAME_ERROR],
    ['a name of only spaces', { name: '   ' }, NAME_ERROR],
    ['a name of 61 characters', { name: 'x'.repeat(61) }, NAME_ERROR],
    ['a name with a NUL', { name: 'Yard\u0000A' }, NAME_ERROR],
    ['a name with a lone surrogate', { name: 'Yard \ud83d' }, NAME_ERROR],
    ['a missing time zone', { timeZone: undefined }, TIME_ZONE_ERROR],
    ['an unknown time zone', { timeZone: 'Europe/Atlantis' }, TIME_ZONE_ERROR],
    ['the time zone "constructor"', { timeZone: 'constructor' }, TIME_ZONE_ERROR],
];

const server = useTestServer();

test('a new site is listed with unknown CCTV and its creator as admin', async () => {
    const { admin } = await createSite(server);

    const [{ name, cctvState, level }] = (await admin.get('/sites')).body.items;
    assert.deepEqual([name, cctvState, level], ['Yard A', 'unknown', 'admin']);
});

test('a user who is not an admin cannot create a site', async () => {
    const user = await createUser(server);

    const { status } = await user.post('/sites', { name: 'Yard A', timeZone: 'Europe/London' });

    assert.equal(status, 403);
});

for (const [description, input, expectedError] of INVALID_INPUTS) {
    test(`${description} gets an inline error`, async () => {
        const admin = await createUser(server, { email: OWNER_EMAIL });

        const response = await admin.post('/sites', { name: 'Yard', timeZone: 'UTC', ...input });

        assert.deepEqual(response, {
            status: 400,
            body: { errorCode: 'invalid', ...expectedError },
        });
    });
}

test('a name is trimmed and otherwise kept as typed', async () => {
    const site = await createSite(server, { name: ' <b>Łódź & Co</b> ' });

    assert.equal((await readSite(site)).name, '<b>Łódź & Co</b>');
});

test('the length of a name is counted in characters', async () => {
    const name = '🚜'.repeat(60);

    assert.equal((await createSite(server, { name })).name, name);
});

test('a time zone is stored in its canonical spelling', async () => {
    const site = await createSite(server, { timeZone: ' america/new_york ' });

    assert.equal(site.timeZone, 'America/New_York');
});

test('an edit changes only the given fields', async () => {
    const site = await createSite(server);

    const { body } = await site.admin.patch(site.path, { invertColours: true });

    assert.deepEqual([body.invertColours, body.name], [true, 'Yard A']);
});

test('an edit increments stateVersion', async () => {
    const site = await createSite(server);

    const { body } = await site.admin.patch(site.path, { name: 'Yard B' });

    assert.equal(body.stateVersion, site.stateVersion + 1);
});

test('an edit with one invalid field saves nothing', async () => {
    const site = await createSite(server);

    await site.admin.patch(site.path, { name: 'Yard B', timeZone: 'Europe/Atlantis' });

    assert.equal((await readSite(site)).name, 'Yard A');
});

test('null is not read as false', async () => {
    const site = await createSite(server);

    const { body } = await site.admin.patch(site.path, { invertColours: null });

    assert.equal(body.field, 'invertColours');
});

test("a site is not in a non-member's list", async () => {
    await createSite(server);
    const user = await createUser(server);

    assert.deepEqual((await user.get('/sites')).body.items, []);
});

test('a demotion that commits while an edit waits refuses the edit', async () => {
    const site = await createSite(server);
    const lock = await holdSiteLock(server, site);
    const edit = site.admin.patch(site.path, { name: 'Yard B' });
    await lock.waitForBlockedQuery();

    await lock.client.query("UPDATE memberships SET level = 'user'");
    await lock.commit();

    assert.equal((await edit).status, 403);
});

test('a deleted site is gone', async () => {
    const site = await createSite(server);

    assert.equal((await site.admin.delete(site.path)).status, 204);
    assert.equal((await site.admin.get(site.path)).status, 404);
});

test('deleting a site frees its serials', async () => {
    const site = await createSite(server);
    const { serial } = await pairDevice(server, site, { type: 'cctv', state: 'armed' });

    await site.admin.delete(site.path);

    const device = await pairDevice(server, await createSite(server), { type: 'cctv', serial });
    assert.equal(device.state, 'unknown');
});
