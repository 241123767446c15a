import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/time.js';
import { connectSocket } from '../support/connectSocket.js';
import { createSite, pairDevice, readEvents } from '../support/fixtures.js';
import {
    createInvitation,
    postInvitation,
    readInvitations,
    signInAsInvitee,
} from '../support/invitations.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const readLevels = async (user) => (await user.get('/sites')).body.items.map(({ level }) => level);

test('an invited person signs in and can open only the lock they were given', async () => {
    const site = await createSite(server);
    const gate = await pairDevice(server, site, { type: 'padlock', state: 'closed' });
    const keyBox = await pairDevice(server, site, { type: 'keybox', state: 'closed' });
    await createInvitation(site, { lockIds: [gate.id] });

    const invitee = await signInAsInvitee(server);

    assert.equal((await invitee.post(`${gate.path}/commands`, { action: 'open' })).status, 201);
    assert.equal((await invitee.post(`${keyBox.path}/commands`, { action: 'open' })).status, 403);
});

test('an address matches whatever its letter case and surrounding spaces', async () => {
    await createInvitation(await createSite(server), { email: ' Tom@Example.COM ' });

    assert.deepEqual(await readLevels(await signInAsInvitee(server)), ['user']);
});

test('one sign-in accepts the invitations of every site', async () => {
    const site = await createSite(server);
    const otherSite = await createSite(server, { admin: site.admin, name: 'Yard B' });
    await createInvitation(site);
    await createInvitation(otherSite, { level: 'manager' });

    assert.deepEqual(await readLevels(await signInAsInvitee(server)), ['user', 'manager']);
});

test('accepting ends the invitation', async () => {
    const site = await createSite(server);
    await createInvitation(site);

    await signInAsInvitee(server);

    assert.deepEqual(await readInvitations(site), []);
});

test('the feed records the new member', async () => {
    const site = await createSite(server);
    await createInvitation(site);

    await signInAsInvitee(server);

    const [event] = await readEvents(site, 'memberAdded');
    assert.deepEqual(event.details, { memberName: 'Tom', level: 'user' });
});

test('an unverified address accepts nothing', async () => {
    await createInvitation(await createSite(server));

    const invitee = await signInAsInvitee(server, { email_verified: false });

    assert.deepEqual(await readLevels(invitee), []);
});

test('an existing user with an unverified address does not gain the site', async () => {
    const invitee = await signInAsInvitee(server, { email_verified: false });

    await createInvitation(await createSite(server));

    assert.deepEqual(await readLevels(invitee), []);
});

test('an existing user gains the site at once, on an open socket too', async () => {
    const site = await createSite(server);
    const invitee = await signInAsInvitee(server);
    const client = await connectSocket(server, invitee);

    const invitation = await createInvitation(site);

    assert.equal(invitation.status, 'accepted');
    assert.equal((await client.waitForPayload('membership:changed')).siteId, site.id);
    assert.deepEqual(await readLevels(invitee), ['user']);
});

test('an invitation that is sent during the first sign-in is accepted', async () => {
    const site = await createSite(server);

    const [invitee] = await Promise.all([signInAsInvitee(server), postInvitation(site)]);

    assert.deepEqual(await readLevels(invitee), ['user']);
});

test('a sign-in fails if its invitation cannot be accepted', async () => {
    await createInvitation(await createSite(server));
    const { pool } = server.context;
    await pool.query("ALTER TABLE memberships ADD CONSTRAINT no_users CHECK (level <> 'user')");
    server.cleanupCallbacks.push(() =>
        pool.query('ALTER TABLE memberships DROP CONSTRAINT no_users'),
    );

    await assert.rejects(signInAsInvitee(server), { constraint: 'no_users' });
});

for (const [ageMs, levels] of [
    [7 * DAY_MS - 1, ['user']],
    [7 * DAY_MS, []],
]) {
    test(`an invitation that is ${ageMs} ms old gives ${levels.length} memberships`, async () => {
        await createInvitation(await createSite(server));

        await server.advanceTime(ageMs);

        assert.deepEqual(await readLevels(await signInAsInvitee(server)), levels);
    });
}

test('re-sending renews an expired invitation', async () => {
    const site = await createSite(server);
    const invitation = await createInvitation(site);
    await server.advanceTime(8 * DAY_MS);

    await site.admin.post(`${invitation.path}/renewal`);

    assert.deepEqual(await readLevels(await signInAsInvitee(server)), ['user']);
});

test('a cancelled invitation cannot be accepted', async () => {
    const site = await createSite(server);
    const invitation = await createInvitation(site);

    await site.admin.delete(invitation.path);

    assert.deepEqual(await readLevels(await signInAsInvitee(server)), []);
});

test('a lock that was deleted after the invitation is not granted', async () => {
    const site = await createSite(server);
    const gate = await pairDevice(server, site, { type: 'padlock' });
    await createInvitation(site, { lockIds: [gate.id] });
    await site.admin.delete(gate.path);

    const invitee = await signInAsInvitee(server);

    assert.deepEqual((await invitee.get(site.path)).body.permissions.lockIds, []);
});
