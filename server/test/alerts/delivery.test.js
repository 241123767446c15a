import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/time.js';
import { createAlert, PREFERENCES_PATH } from '../support/alerts.js';
import { connectPushGateway, connectSocket } from '../support/connectSocket.js';
import {
    addMember,
    createSite,
    createSiteWithLock,
    createUser,
    pairDevice,
} from '../support/fixtures.js';
import { deliverMail, deliverMailAndListRecipients } from '../support/mailServer.js';
import { OWNER_EMAIL, useTestServer } from '../support/testServer.js';

const server = useTestServer();

const pairFloodSensor = (site) =>
    pairDevice(server, site, { type: 'floodSensor', name: 'Pump room', state: 'dry' });

async function reportFlood(sensor) {
    await server.deviceNetwork.report(sensor, 'wet');
    await server.deviceNetwork.report(sensor, 'dry');
}

/** Returns the names of the alert messages that `user` receives because of `runAction`. */
async function recordAlertMessages(user, runAction) {
    const client = await connectSocket(server, user);
    const gateway = await connectPushGateway(server, user);
    await runAction();
    // Messages arrive in commit order, so `session:ended` follows every alert.
    await user.delete('/auth/session');
    await client.waitForPayload('session:ended');
    await gateway.waitForPayload('session:ended');
    const names = [...client.messages, ...gateway.messages].map(({ name }) => name);
    return names.filter((name) => name.startsWith('alert:'));
}

test('every wet reading is pushed to a subscribed member', async () => {
    const site = await createSite(server);
    const sensor = await pairFloodSensor(site);

    const names = await recordAlertMessages(site.admin, async () => {
        await reportFlood(sensor);
        await reportFlood(sensor);
    });

    assert.deepEqual(names, ['alert:new', 'alert:new', 'alert:push', 'alert:push']);
});

test("an unsubscribed member's list is updated without a push", async () => {
    const site = await createSite(server);
    await site.admin.put(PREFERENCES_PATH, { flood: false });

    const names = await recordAlertMessages(site.admin, () => createAlert(server, site));

    assert.deepEqual(names, ['alert:new']);
});

const EXCLUDED_USERS = {
    'a non-member': async () => [await createUser(server), {}],
    'a keyholder, for armingFailed': async (site) => [
        await addMember(server, site, { level: 'user' }),
        { type: 'armingFailed' },
    ],
    'a member other than the one recipient': async (site) => [
        await addMember(server, site, { level: 'admin' }),
        { type: 'rearmWarning', recipientUserId: site.admin.id },
    ],
};
for (const [description, createExcludedUser] of Object.entries(EXCLUDED_USERS)) {
    test(`no socket message or mail reaches ${description}`, async () => {
        const site = await createSite(server);
        const [user, fields] = await createExcludedUser(site);

        const names = await recordAlertMessages(user, async () => {
            await site.admin.post((await createAlert(server, site, fields)).path);
        });

        assert.deepEqual(names, []);
        assert.deepEqual(await deliverMailAndListRecipients(server), [OWNER_EMAIL]);
    });
}

test('a flood is mailed once to each subscribed member with a verified address', async () => {
    const site = await createSite(server);
    await addMember(server, site, { level: 'user', email: 'subscribed@example.com' });
    await addMember(server, site, { level: 'user', email_verified: false });
    for (const changes of [{ flood: false }, { emailCopies: false }]) {
        await (await addMember(server, site, { level: 'user' })).put(PREFERENCES_PATH, changes);
    }

    await reportFlood(await pairFloodSensor(site));

    const recipients = await deliverMailAndListRecipients(server);
    assert.deepEqual(recipients, [OWNER_EMAIL, 'subscribed@example.com']);
});

test("the mail names the site, the device and the site's time", async () => {
    const site = await createSite(server, { timeZone: 'Europe/Warsaw' });
    await reportFlood(await pairFloodSensor(site));

    const [mail] = await deliverMail(server);

    assert.equal(mail.subject, 'Yard A: Water detected at Pump room');
    assert.match(mail.text, /Mon 11 Jan, 13:00 \(Warsaw\stime\)/);
});

test('a device that alerts every minute is mailed once in five minutes', async () => {
    const sensor = await pairFloodSensor(await createSite(server));

    for (let minute = 0; minute <= 5; minute += 1) {
        await reportFlood(sensor);
        server.setTime(server.getNow().getTime() + MINUTE_MS);
    }

    const times = (await deliverMail(server)).map(({ text }) => text.match(/\d\d:\d\d/)[0]);
    assert.deepEqual(times.sort(), ['12:00', '12:05']);
});

test('the mail limit is separate for each device and alert type', async () => {
    const site = await createSite(server);
    const sensor = await pairFloodSensor(site);

    await createAlert(server, site, { type: 'lowBattery', device: sensor });
    await reportFlood(sensor);
    await reportFlood(await pairFloodSensor(site));

    assert.equal((await deliverMail(server)).length, 3);
});

test('a lock that is forced just after it jammed is mailed as forced too', async () => {
    const { lock } = await createSiteWithLock(server);
    await server.deviceNetwork.report(lock, 'closed', { faultType: 'jammed' });

    await server.deviceNetwork.report(lock, 'open', { faultType: 'forced' });

    const subjects = (await deliverMail(server)).map(({ subject }) => subject);
    assert.deepEqual(subjects.sort(), ['Yard A: Gate is jammed', 'Yard A: Gate was forced']);
});

test('a repeat with another time in its message is not mailed again', async () => {
    const site = await createSite(server);
    const type = 'unexpectedDisarm';

    await createAlert(server, site, { type, message: 'CCTV disarmed unexpectedly at 12:00' });
    await createAlert(server, site, { type, message: 'CCTV disarmed unexpectedly at 12:01' });

    assert.equal((await deliverMail(server)).length, 1);
});

test('a report that is delivered twice is pushed once', async () => {
    const site = await createSite(server);
    const sensor = await pairFloodSensor(site);
    const reportId = randomUUID();

    const names = await recordAlertMessages(site.admin, async () => {
        await server.deviceNetwork.report(sensor, 'wet', { reportId });
        await server.deviceNetwork.report(sensor, 'dry');
        await server.deviceNetwork.report(sensor, 'wet', { reportId });
    });

    assert.deepEqual(names, ['alert:new', 'alert:push']);
});
