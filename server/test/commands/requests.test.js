import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from 'lodash-es';
import { addMember, createSite, pairDevice } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const PERMISSION_CASES = [
    [{ level: 'manager' }, 'cctv', 'disarm', 201],
    [{ level: 'manager' }, 'padlock', 'open', 201],
    [{ level: 'manager' }, 'ioController', 'on', 201],
    [{ level: 'user' }, 'cctv', 'disarm', 403],
    [{ level: 'user' }, 'keybox', 'open', 403],
    [{ level: 'user', canArm: true }, 'cctv', 'disarm', 201],
    [{ level: 'user', canArm: true }, 'padlock', 'open', 403],
    [{ level: 'user', canArm: true }, 'ioController', 'on', 403],
];

const server = useTestServer();

async function createSiteWithDevice(type) {
    const site = await createSite(server);
    return { site, device: await pairDevice(server, site, { type }) };
}

const requestCommand = (user, device, input) => user.post(`${device.path}/commands`, input);

for (const [membership, type, action, expectedStatus] of PERMISSION_CASES) {
    test(`${action} on a ${type} by ${JSON.stringify(membership)} answers ${expectedStatus}`, async () => {
        const { site, device } = await createSiteWithDevice(type);
        const member = await addMember(server, site, membership);

        assert.equal((await requestCommand(member, device, { action })).status, expectedStatus);
    });
}

test('a keyholder opens only the locks in lockIds', async () => {
    const { site, device: lock } = await createSiteWithDevice('padlock');
    const otherLock = await pairDevice(server, site, { type: 'padlock' });
    const keyholder = await addMember(server, site, { level: 'user', lockIds: [lock.id] });

    await requestCommand(keyholder, lock, { action: 'open' });
    await requestCommand(keyholder, otherLock, { action: 'open' });

    assert.deepEqual(await server.deviceNetwork.getActions(lock), ['open']);
    assert.deepEqual(await server.deviceNetwork.getActions(otherLock), []);
});

test('a keyholder without canArm cannot disarm the site', async () => {
    const { site } = await createSiteWithDevice('cctv');
    const keyholder = await addMember(server, site, { level: 'user' });

    const { body } = await keyholder.post(`${site.path}/cctv-commands`, { action: 'disarm' });

    assert.equal(body.message, 'You are not allowed to arm or disarm this site.');
});

test('a command carries its id and channel, and expires after 20 seconds', async () => {
    const site = await createSite(server);
    const output = await pairDevice(server, site, { type: 'ioController', channel: 2 });

    const { body } = await requestCommand(site.admin, output, { action: 'on' });

    assert.deepEqual(await server.deviceNetwork.getCommands(output), [
        {
            serial: output.serial,
            commandId: body.id,
            action: 'on',
            channel: 2,
            expiresAt: '2027-01-11T12:00:20.000Z',
        },
    ]);
});

for (const [requestedExpiry, expectedExpiry] of [
    ['2027-01-11T12:00:05.000Z', '2027-01-11T12:00:05.000Z'],
    ['2027-01-11T13:00:00.000Z', '2027-01-11T12:00:20.000Z'],
]) {
    test(`a request that expires at ${requestedExpiry} is sent with ${expectedExpiry}`, async () => {
        const { site, device } = await createSiteWithDevice('padlock');

        await requestCommand(site.admin, device, { action: 'open', expiresAt: requestedExpiry });

        assert.equal((await server.deviceNetwork.getCommands(device))[0].expiresAt, expectedExpiry);
    });
}

test('an expired request is refused and nothing is sent', async () => {
    const { site, device } = await createSiteWithDevice('padlock');

    const response = await requestCommand(site.admin, device, {
        action: 'open',
        expiresAt: START_TIME,
    });

    assert.equal(response.status, 409);
    assert.deepEqual(await server.deviceNetwork.getActions(device), []);
});

test('an action that does not suit the device is refused', async () => {
    const { site, device } = await createSiteWithDevice('contactSensor');

    const { status, body } = await requestCommand(site.admin, device, { action: 'open' });

    assert.deepEqual([status, body.field], [400, 'action']);
});

test('of several simultaneous commands one is sent and the rest answer 409', async () => {
    const { site, device } = await createSiteWithDevice('padlock');

    const responses = await Promise.all(
        times(4, () => requestCommand(site.admin, device, { action: 'open' })),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409]);
    assert.deepEqual(await server.deviceNetwork.getActions(device), ['open']);
});

test('no recorder is commanded while another is still answering', async () => {
    const { site, device: idleRecorder } = await createSiteWithDevice('cctv');
    const busyRecorder = await pairDevice(server, site, { type: 'cctv' });
    await requestCommand(site.admin, busyRecorder, { action: 'disarm' });

    const { status } = await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });

    assert.equal(status, 409);
    assert.deepEqual(await server.deviceNetwork.getActions(idleRecorder), []);
});

test('a site without a recorder cannot be armed', async () => {
    const site = await createSite(server);

    const { body } = await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });

    assert.equal(body.message, 'This site has no CCTV paired.');
});
