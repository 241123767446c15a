import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from 'lodash-es';
import { createSite, pairDevice, readDevice } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function requestPairing(site, input) {
    const defaults = { serial: 'PL-1042', type: 'padlock', name: 'Main gate' };
    return site.admin.post(`${site.path}/devices`, { ...defaults, ...input });
}

test('a serial is trimmed and upper-cased', async () => {
    const { body } = await requestPairing(await createSite(server), { serial: ' pl-1042 ' });

    assert.equal(body.serial, 'PL-1042');
});

for (const serial of ['', 'PL1', 'P'.repeat(41), 'PL/1042', 'PL-#', 'PL+1042', 'PL 1042', 1042]) {
    test(`the serial ${JSON.stringify(serial)} gets an inline error`, async () => {
        const { body } = await requestPairing(await createSite(server), { serial });

        assert.deepEqual(body, {
            errorCode: 'invalid',
            field: 'serial',
            message: 'A serial number has 4 to 40 letters, digits or hyphens.',
        });
    });
}

test('a new device has not been heard from', async () => {
    const device = await pairDevice(server, await createSite(server), { type: 'padlock' });

    assert.deepEqual([device.state, device.lastSeen, device.pending], ['unknown', null, false]);
});

test('a new device is asked for its state', async () => {
    const device = await pairDevice(server, await createSite(server), { type: 'padlock' });

    const commands = await server.deviceNetwork.getAllCommands(device);

    assert.deepEqual(
        commands.map(({ action }) => action),
        ['reportState'],
    );
});

for (const [type, isImportant] of Object.entries({ floodSensor: true, contactSensor: false })) {
    test(`a ${type} starts with isImportant ${isImportant}`, async () => {
        const device = await pairDevice(server, await createSite(server), { type });

        assert.equal(device.isImportant, isImportant);
    });
}

test('a serial paired on the same site names its device', async () => {
    const site = await createSite(server);
    await requestPairing(site);

    const { body } = await requestPairing(site, { serial: 'pl-1042', name: 'Side gate' });

    assert.deepEqual(body, {
        errorCode: 'conflict',
        field: 'serial',
        message: 'This serial number is already paired as Main gate.',
    });
});

test('a serial belongs to one site, whatever the channel', async () => {
    await requestPairing(await createSite(server), { type: 'ioController', channel: 1 });

    const { body } = await requestPairing(await createSite(server), {
        type: 'ioController',
        channel: 2,
    });

    assert.equal(body.message, 'This serial number is already paired with another site.');
});

for (const [pairedChannel, newChannel, expectedStatus] of [
    [1, 2, 201],
    [1, 1, 409],
    [1, null, 409],
    [null, 1, 409],
]) {
    test(`channel ${newChannel} after channel ${pairedChannel} answers ${expectedStatus}`, async () => {
        const site = await createSite(server);
        await requestPairing(site, { type: 'ioController', channel: pairedChannel });

        const response = await requestPairing(site, { type: 'ioController', channel: newChannel });

        assert.equal(response.status, expectedStatus);
    });
}

for (const type of ['cctv', 'padlock', 'keybox']) {
    test(`a channel on a ${type} gets an inline error`, async () => {
        const { body } = await requestPairing(await createSite(server), { type, channel: 1 });

        assert.equal(body.field, 'channel');
    });
}

test('one of several sites that pair a serial at once succeeds', async () => {
    const sites = await Promise.all(times(5, () => createSite(server)));

    const responses = await Promise.all(
        sites.map((site, index) =>
            requestPairing(site, { type: 'ioController', channel: index + 1 }),
        ),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409, 409]);
});

test('a device can be renamed', async () => {
    const site = await createSite(server);
    const device = await pairDevice(server, site, { type: 'padlock' });

    await site.admin.patch(device.path, { name: ' Side gate ' });

    assert.equal((await readDevice(site, device)).name, 'Side gate');
});
