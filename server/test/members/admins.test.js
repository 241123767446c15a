import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInvitation, postInvitation } from '../support/invitations.js';
import { createSiteWithMember } from '../support/members.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function countAdmins() {
    const { pool } = server.context;
    return (await pool.query("SELECT FROM memberships WHERE level = 'admin'")).rowCount;
}

const getAdminInvitationPath = async (site) =>
    (await createInvitation(site, { level: 'admin' })).path;

const REFUSED_MANAGER_REQUESTS = {
    'set a level to admin': (site, manager) => manager.patch(manager.path, { level: 'admin' }),
    'demote an admin': (site, manager) => manager.patch(site.admin.path, { level: 'user' }),
    'remove an admin': (site, manager) => manager.delete(site.admin.path),
    'invite an admin': (site, inviter) => postInvitation(site, { inviter, level: 'admin' }),
    'cancel an invitation to admin': async (site, manager) =>
        manager.delete(await getAdminInvitationPath(site)),
    're-send an invitation to admin': async (site, manager) =>
        manager.post(`${await getAdminInvitationPath(site)}/renewal`),
};
for (const [activity, sendRequest] of Object.entries(REFUSED_MANAGER_REQUESTS)) {
    test(`check 8: a manager cannot ${activity}`, async () => {
        const { site, member } = await createSiteWithMember(server, { level: 'manager' });

        assert.equal((await sendRequest(site, member)).status, 403);
    });
}

test('the only admin cannot step down', async () => {
    const { site } = await createSiteWithMember(server, { level: 'manager' });

    assert.equal((await site.admin.patch(site.admin.path, { level: 'manager' })).status, 409);
});

test('the only admin cannot leave', async () => {
    const { site } = await createSiteWithMember(server, { level: 'manager' });

    assert.equal((await site.admin.delete(site.admin.path)).status, 409);
});

const CONCURRENT_REQUESTS = {
    'demote each other': (caller, other) => caller.patch(other.path, { level: 'manager' }),
    'remove each other': (caller, other) => caller.delete(other.path),
    'step down': (caller) => caller.patch(caller.path, { level: 'user' }),
    leave: (caller) => caller.delete(caller.path),
};
for (const [activity, sendRequest] of Object.entries(CONCURRENT_REQUESTS)) {
    test(`one admin remains when two ${activity} at once`, async () => {
        const { site, member } = await createSiteWithMember(server, { level: 'admin' });

        await Promise.all([sendRequest(site.admin, member), sendRequest(member, site.admin)]);

        assert.equal(await countAdmins(), 1);
    });
}
