import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInvitation, readInvitations } from '../support/invitations.js';
import { createAccessCode, createSiteWithMember } from '../support/members.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function countActiveCodes() {
    const { rowCount } = await server.context.pool.query(
        'SELECT FROM access_codes WHERE NOT revoked',
    );
    return rowCount;
}

const LOSSES_OF_PERMISSION = {
    removal: (site, member) => site.admin.delete(member.path),
    'demotion to user': (site, member) => site.admin.patch(member.path, { level: 'user' }),
};
for (const [description, losePermission] of Object.entries(LOSSES_OF_PERMISSION)) {
    test(`${description} revokes that member's codes only`, async () => {
        const { site, member } = await createSiteWithMember(server, { level: 'manager' });
        await createAccessCode(server, site, member);
        await createAccessCode(server, site, site.admin);

        await losePermission(site, member);

        assert.equal(await countActiveCodes(), 1);
    });

    test(`${description} cancels that member's invitations only`, async () => {
        const { site, member } = await createSiteWithMember(server, { level: 'manager' });
        await createInvitation(site, { inviter: member });
        const otherInvitation = await createInvitation(site, { email: 'other@example.com' });

        await losePermission(site, member);

        assert.deepEqual(
            (await readInvitations(site)).map(({ id }) => id),
            [otherInvitation.id],
        );
    });
}

test('an admin who becomes a manager loses only their invitations to admin', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'admin' });
    await createAccessCode(server, site, member);
    await createInvitation(site, { inviter: member, level: 'admin' });
    await createInvitation(site, { inviter: member, email: 'other@example.com' });

    const { body } = await site.admin.patch(member.path, { level: 'manager' });

    assert.deepEqual(
        (await readInvitations(site)).map(({ level }) => level),
        ['user'],
    );
    assert.equal(body.activeCodeCount, 1);
});
