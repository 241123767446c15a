import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/time.js';
import { connectSocket } from '../support/connectSocket.js';
import { addMember, createSite, pairDevice, readEvents } from '../support/fixtures.js';
import { createAccessCode, createSiteWithMember, readMembers } from '../support/members.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('members are listed by level, then by name', async () => {
    const site = await createSite(server);
    await addMember(server, site, { level: 'user', name: 'Bea' });
    await addMember(server, site, { level: 'user', name: 'ana' });
    await addMember(server, site, { level: 'manager', name: 'Zoe' });

    const names = (await readMembers(site)).map(({ displayName }) => displayName);

    assert.deepEqual(names, ['Test Admin', 'Zoe', 'ana', 'Bea']);
});

test('a keyholder gains a lock and arming', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });
    const gate = await pairDevice(server, site, { type: 'padlock' });

    await site.admin.patch(member.path, { canArm: true, lockIds: [gate.id] });

    const { canArm, lockIds } = (await member.get(site.path)).body.permissions;
    assert.deepEqual({ canArm, lockIds }, { canArm: true, lockIds: [gate.id] });
});

test('a device that is not a lock cannot be granted', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });
    const sensor = await pairDevice(server, site, { type: 'floodSensor' });

    assert.equal((await site.admin.patch(member.path, { lockIds: [sensor.id] })).status, 400);
});

test('grants do not survive a promotion and a demotion', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user', canArm: true });

    await site.admin.patch(member.path, { level: 'manager' });
    const { body } = await site.admin.patch(member.path, { level: 'user' });

    assert.equal(body.canArm, false);
});

test("a change of level reaches the member's socket", async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });
    const client = await connectSocket(server, member);

    await site.admin.patch(member.path, { level: 'manager' });

    assert.equal((await client.waitForPayload('membership:changed')).siteId, site.id);
});

test('the feed records a change of level', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });

    await site.admin.patch(member.path, { level: 'manager' });

    assert.equal((await readEvents(site, 'memberChanged'))[0].details.level, 'manager');
});

test('saving the same access appends no event', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });

    await site.admin.patch(member.path, { level: 'user' });

    assert.deepEqual(await readEvents(site, 'memberChanged'), []);
});

test('a removed member is told, and receives no later event of the site', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });
    const client = await connectSocket(server, member);

    await site.admin.delete(member.path);
    await member.delete('/auth/session');

    await client.waitForPayload('session:ended');
    assert.deepEqual(
        client.messages.map(({ name }) => name),
        ['replay:end', 'membership:removed', 'session:ended'],
    );
});

test("the list counts a member's active codes and leaves out expired ones", async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'manager' });
    await createAccessCode(server, site, member);
    await server.advanceTime(2 * DAY_MS);
    await createAccessCode(server, site, member);

    const counts = (await readMembers(site)).map(({ activeCodeCount }) => activeCodeCount);

    assert.deepEqual(counts, [0, 1]);
});
