import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import nodemailer from 'nodemailer';
import { dropDatabase } from '../../dev/database.js';
import { startDevStack } from '../../dev/startDevStack.js';
import { waitUntil } from '../support/waitUntil.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const databaseName = `palisade_test_${randomBytes(6).toString('hex')}`;
let stack;

before(async () => {
    stack = await startDevStack({ databaseName });
});

after(async () => {
    await stack.stop();
    await dropDatabase(databaseName);
});

async function requestApi(loginKey, path, method = 'GET') {
    const { token } = await stack.signIn(loginKey);
    const headers = { authorization: `Bearer ${token}` };
    return (await fetch(stack.apiUrl + path, { method, headers })).json();
}

const readItems = async (loginKey, path) => (await requestApi(loginKey, path)).items;

for (const [loginKey, expectedNames] of Object.entries({
    admin: ['Harbour Storage', 'North Compound', 'Riverside Depot', 'Solar Farm East', 'Yard A'],
    manager: ['North Compound', 'Riverside Depot', 'Yard A'],
    keyholder: ['Yard A'],
    newAdmin: [],
})) {
    test(`the ${loginKey} login has its seeded sites`, async () => {
        const sites = await readItems(loginKey, '/sites');

        assert.deepEqual(sites.map(({ name }) => name).sort(), expectedNames);
    });
}

test('signing in with an invited address accepts the invitation', async () => {
    const sites = await readItems('sam.reid@example.com', '/sites');

    assert.deepEqual(
        sites.map(({ name }) => name),
        ['Yard A'],
    );
});

test('the last change in the history of each device is its current state', async () => {
    const { rows } = await stack.context.pool.query(
        `SELECT DISTINCT ON (devices.id) devices.state, events.details ->> 'state' AS last_state
         FROM devices JOIN events ON events.device_id = devices.id AND kind = 'stateChanged'
         ORDER BY devices.id, events.at DESC`,
    );

    assert.notEqual(rows.length, 0);
    assert.deepEqual(
        rows.filter((row) => row.state !== row.last_state),
        [],
    );
});

test('a restart keeps changed states and adds no event', async () => {
    await stack.simulator.setState('KB-1001', 'open');
    const expectedEvents = await waitUntil(async () => {
        const events = await readItems('admin', '/events');
        return events[0].deviceName === 'Key box' && events[0].source === 'sensor' && events;
    });

    await stack.stop();
    stack = await startDevStack({ databaseName });

    assert.deepEqual(await readItems('admin', '/events'), expectedEvents);
});

test('the browser preview may send an authorised PATCH', async () => {
    const { headers } = await fetch(`${stack.apiUrl}/sites`, {
        method: 'OPTIONS',
        headers: {
            origin: PREVIEW_ORIGIN,
            'access-control-request-method': 'PATCH',
            'access-control-request-headers': 'authorization',
        },
    });

    assert.equal(headers.get('access-control-allow-origin'), PREVIEW_ORIGIN);
    assert.match(headers.get('access-control-allow-methods'), /PATCH/);
    assert.equal(headers.get('access-control-allow-headers'), 'authorization');
});

test('the browser preview may frame the player page', async () => {
    const site = (await readItems('admin', '/sites')).find(({ hasLiveView }) => hasLiveView);
    const { url } = await requestApi('admin', `/sites/${site.id}/live-view-tokens`, 'POST');

    const { headers } = await fetch(url);

    assert.equal(headers.get('x-frame-options'), null);
    assert.match(headers.get('content-security-policy'), /frame-ancestors http:\/\/localhost:\*/);
});

test('mail sent to the SMTP address reaches the inbox', async () => {
    const { smtpUrl, mailFrom } = stack.context.settings;

    await nodemailer
        .createTransport(smtpUrl)
        .sendMail({ from: mailFrom, to: 'sam@example.com', subject: 'Łódź & Co', text: 'Hello' });

    const { to } = stack.inbox.getMessages().find(({ subject }) => subject === 'Łódź & Co');
    assert.deepEqual(to, ['sam@example.com']);
});
