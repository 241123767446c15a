import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PENDING_INVITATIONS } from '../../src/invitations/sendInvitation.js';
import { DAY_MS } from '../../src/time.js';
import {
    addMember,
    createClient,
    createSite,
    pairDevice,
    readEvents,
} from '../support/fixtures.js';
import {
    createInvitation,
    INVITED_EMAIL,
    postInvitation,
    readInvitations,
} from '../support/invitations.js';
import { deliverMail } from '../support/mailServer.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('the mail names the inviter, the site, the access and the deadline', async () => {
    const site = await createSite(server);
    const gate = await pairDevice(server, site, { type: 'padlock', name: 'Main gate' });
    await createInvitation(site, { lockIds: [gate.id] });

    const [mail] = await deliverMail(server);

    assert.deepEqual(mail.to, [INVITED_EMAIL]);
    assert.equal(mail.subject, 'Test Admin invited you to Yard A on Palisade');
    for (const body of [mail.text, mail.html]) {
        assert.match(body, /open Main gate.*Mon 18 Jan, 12:00 \(London\stime\)/s);
    }
});

test('a site name with markup appears as typed in the mail', async () => {
    await createInvitation(await createSite(server, { name: '<b>Łódź & Co</b>' }));

    const [mail] = await deliverMail(server);

    assert.ok(mail.subject.includes('<b>Łódź & Co</b>') && mail.text.includes('<b>Łódź & Co</b>'));
    assert.ok(mail.html.includes('&lt;b&gt;Łódź &amp; Co&lt;/b&gt;') && !mail.html.includes('<b>'));
});

test('the link in the mail redirects to the site in the app', async () => {
    const site = await createSite(server);
    await createInvitation(site);
    const [mail] = await deliverMail(server);

    const response = await server.app.inject(mail.text.match(/https:\S+/)[0]);

    assert.equal(response.headers.location, `com.palisade.control://sites/${site.id}`);
});

test('the redirect accepts only a site id', async () => {
    assert.equal((await createClient(server).get('/open?siteId=../settings')).status, 400);
});

test('re-sending delivers another mail', async () => {
    const site = await createSite(server);
    const invitation = await createInvitation(site);
    await deliverMail(server);

    await site.admin.post(`${invitation.path}/renewal`);

    assert.equal((await deliverMail(server)).length, 1);
});

test('cancelling withdraws a mail that is still queued', async () => {
    const site = await createSite(server);
    const invitation = await createInvitation(site);

    await site.admin.delete(invitation.path);

    assert.deepEqual(await deliverMail(server), []);
});

test('the feed does not reveal the invited address', async () => {
    const site = await createSite(server);
    await createInvitation(site);

    assert.deepEqual((await readEvents(site, 'invitationSent'))[0].details, { level: 'user' });
});

for (const email of [
    '',
    'tom',
    'tom@example',
    'a@example.com, b@example.com',
    'a@example.com\nb',
]) {
    test(`the address ${JSON.stringify(email)} is refused on its field`, async () => {
        const { status, body } = await postInvitation(await createSite(server), { email });

        assert.deepEqual([status, body.field], [400, 'email']);
    });
}

test('inviting a member answers 409', async () => {
    const site = await createSite(server);
    await addMember(server, site, { level: 'user', email: INVITED_EMAIL });

    assert.equal((await postInvitation(site)).status, 409);
});

test('inviting an address with a pending invitation answers 409', async () => {
    const site = await createSite(server);
    await createInvitation(site);

    assert.equal((await postInvitation(site)).status, 409);
});

test('a new invitation replaces an expired one', async () => {
    const site = await createSite(server);
    await createInvitation(site);
    await server.advanceTime(7 * DAY_MS);

    await createInvitation(site, { level: 'manager' });

    const summaries = (await readInvitations(site)).map(({ level, status }) => [level, status]);
    assert.deepEqual(summaries, [['manager', 'pending']]);
});

test(`a site has at most ${MAX_PENDING_INVITATIONS} pending invitations`, async () => {
    const site = await createSite(server);
    for (let index = 0; index < MAX_PENDING_INVITATIONS; index += 1) {
        await createInvitation(site, { email: `person${index}@example.com` });
    }

    assert.equal((await postInvitation(site)).status, 409);
});
