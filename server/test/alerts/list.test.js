import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_UNACKNOWLEDGED_ALERTS } from '../../src/alerts/listAlerts.js';
import { createAlert, readAlertList } from '../support/alerts.js';
import { connectSocket } from '../support/connectSocket.js';
import { createSite, createSiteWithLock } from '../support/fixtures.js';
import { createSiteWithMember } from '../support/members.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const readAlertIds = async (user) => (await readAlertList(user)).items.map(({ id }) => id);

test('unacknowledged alerts come first, each group newest first', async () => {
    const site = await createSite(server);
    const first = await createAlert(server, site);
    const second = await createAlert(server, site);
    const third = await createAlert(server, site, { type: 'lowBattery' });

    await site.admin.post(third.path);

    assert.deepEqual(await readAlertIds(site.admin), [second.id, first.id, third.id]);
});

test('the count includes alerts beyond the end of the list', async () => {
    const site = await createSite(server);
    for (let index = 0; index <= MAX_UNACKNOWLEDGED_ALERTS; index += 1) {
        await createAlert(server, site);
    }

    const { items, unacknowledgedCount } = await readAlertList(site.admin);

    assert.equal(items.length, MAX_UNACKNOWLEDGED_ALERTS);
    assert.equal(unacknowledgedCount, MAX_UNACKNOWLEDGED_ALERTS + 1);
});

for (const [description, getFields] of Object.entries({
    'for higher levels': () => ({ type: 'armingFailed' }),
    'for another member': (site) => ({ type: 'rearmWarning', recipientUserId: site.admin.id }),
})) {
    test(`an alert ${description} is not listed`, async () => {
        const { site, member } = await createSiteWithMember(server, { level: 'user' });

        await createAlert(server, site, getFields(site));

        assert.deepEqual(await readAlertList(member), { items: [], unacknowledgedCount: 0 });
    });

    test(`an alert ${description} cannot be acknowledged`, async () => {
        const { site, member } = await createSiteWithMember(server, { level: 'user' });
        const alert = await createAlert(server, site, getFields(site));

        assert.equal((await member.post(alert.path)).status, 404);
    });
}

test("a removed member no longer sees the site's alerts", async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user' });
    await createAlert(server, site);

    await site.admin.delete(member.path);

    assert.deepEqual(await readAlertIds(member), []);
});

test('acknowledging tells the other members who is dealing with it', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user', name: 'Tom' });
    const client = await connectSocket(server, site.admin);

    await member.post((await createAlert(server, site)).path);

    assert.equal((await client.waitForPayload('alert:acknowledged')).acknowledgedByName, 'Tom');
});

test('the first acknowledgement stays', async () => {
    const { site, member } = await createSiteWithMember(server, { level: 'user', name: 'Tom' });
    const alert = await createAlert(server, site);
    await member.post(alert.path);

    assert.equal((await site.admin.post(alert.path)).body.acknowledgedByName, 'Tom');
});

test('an acknowledgement covers earlier repeats and no later one', async () => {
    const site = await createSite(server);
    await createAlert(server, site);
    const alert = await createAlert(server, site);
    const laterAlert = await createAlert(server, site);

    await site.admin.post(alert.path);

    const { items, unacknowledgedCount } = await readAlertList(site.admin);
    assert.deepEqual([unacknowledgedCount, items[0].id], [1, laterAlert.id]);
});

test('acknowledging that a lock is jammed leaves open the alert that it was forced', async () => {
    const { site, lock } = await createSiteWithLock(server);
    await server.deviceNetwork.report(lock, 'open', { faultType: 'forced' });
    await server.deviceNetwork.report(lock, 'open', { faultType: 'jammed' });
    const [jammedAlert] = (await readAlertList(site.admin)).items;

    await site.admin.post(`${site.path}/alerts/${jammedAlert.id}/acknowledgement`);

    const { items } = await readAlertList(site.admin);
    const openAlerts = items.filter(({ acknowledgedAt }) => acknowledgedAt === null);
    assert.deepEqual(
        openAlerts.map(({ message }) => message),
        ['Gate was forced'],
    );
});
