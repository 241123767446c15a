import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startReportLimit } from '../../src/devices/reportLimit.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { createSite, pairDevice, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('a site with two recorders is armed only when both confirm', async () => {
    const site = await createSite(server);
    const firstRecorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });
    const secondRecorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });
    await site.admin.post(`${site.path}/cctv-commands`, { action: 'arm' });

    await server.deviceNetwork.confirmLastCommand(firstRecorder);
    assert.equal((await readSite(site)).cctvState, 'arming');

    await server.deviceNetwork.confirmLastCommand(secondRecorder);
    assert.equal((await readSite(site)).cctvState, 'armed');
});

test('a site with one of two recorders armed is disarmed', async () => {
    const site = await createSite(server);
    await pairDevice(server, site, { type: 'cctv', state: 'armed' });
    await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });

    const { cctvState, armedCctvCount, cctvCount } = await readSite(site);

    assert.deepEqual([cctvState, armedCctvCount, cctvCount], ['disarmed', 1, 2]);
});

test('a site is unknown while one of its recorders has not reported', async () => {
    const site = await createSite(server);
    await pairDevice(server, site, { type: 'cctv', state: 'armed' });
    await pairDevice(server, site, { type: 'cctv' });

    assert.equal((await readSite(site)).cctvState, 'unknown');
});

test("a site is unknown while its recorder's reports are being skipped", async () => {
    const site = await createSite(server);
    const { serial } = await pairDevice(server, site, { type: 'cctv', state: 'armed' });

    await changeSite(server.context, site.id, (transaction) =>
        startReportLimit(transaction, serial),
    );

    assert.equal((await readSite(site)).cctvState, 'unknown');
});

test('open padlocks and contact sensors count as open entrances', async () => {
    const site = await createSite(server);
    await pairDevice(server, site, { type: 'padlock', state: 'open' });
    await pairDevice(server, site, { type: 'contactSensor', state: 'open' });
    await pairDevice(server, site, { type: 'contactSensor', state: 'closed' });
    await pairDevice(server, site, { type: 'keybox', state: 'open' });

    const { entranceCount, openEntranceCount } = await readSite(site);

    assert.deepEqual([entranceCount, openEntranceCount], [3, 2]);
});

test('an entrance that is offline does not count as closed', async () => {
    const site = await createSite(server);
    await pairDevice(server, site, { type: 'contactSensor', state: 'closed' });
    const lock = await pairDevice(server, site, { type: 'padlock', state: 'closed' });

    await server.deviceNetwork.publish(lock, 'availability', 'offline');

    assert.equal((await readSite(site)).closedEntranceCount, 1);
});
