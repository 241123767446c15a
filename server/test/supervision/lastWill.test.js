import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createSite, pairDevice, readAlerts, readDevice, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import {
    countStateRequests,
    createSiteWithRecorder,
    pairGate,
    readAlertTypes,
    readProblemMessages,
    sendHeartbeat,
    sendLastWill,
} from './supervisionFixtures.js';

const server = useTestServer();

test('a site whose recorder is offline no longer counts as armed', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');

    await sendLastWill(server, recorder);

    assert.equal((await readSite(site)).cctvState, 'unknown');
    assert.deepEqual(await readProblemMessages(site), ['CCTV is offline']);
});

test('a power cut raises one alert for the site, after 60 seconds', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    const gate = await pairGate(server, site);
    await sendLastWill(server, gate);
    await server.advanceTime(MINUTE_MS);
    await sendLastWill(server, recorder);
    assert.deepEqual(await readAlertTypes(server, site), []);

    await server.advanceTime(SECOND_MS);
    await server.advanceTime(HOUR_MS);

    assert.deepEqual(await readAlerts(server, site), [
        { type: 'siteOffline', message: 'All devices are offline' },
    ]);
});

test('a device that has long been offline does not hide a new outage', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await sendLastWill(server, await pairGate(server, site));
    await server.advanceTime(HOUR_MS);

    await sendLastWill(server, recorder);
    await server.advanceTime(HOUR_MS);

    const alerts = await readAlerts(server, site);
    assert.deepEqual(
        alerts.map(({ message }) => message),
        ['Gate is offline', 'CCTV is offline'],
    );
});

test('an outage of under 60 seconds raises no alert', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await sendLastWill(server, recorder);
    await server.advanceTime(59 * SECOND_MS);

    await server.deviceNetwork.report(recorder, 'armed', { isSnapshot: true });
    await server.advanceTime(HOUR_MS);

    assert.deepEqual(await readAlertTypes(server, site), []);
    assert.equal((await readSite(site)).cctvState, 'armed');
});

test('a returning recorder is asked for its state before it counts as armed', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await sendLastWill(server, recorder);
    const requestCount = await countStateRequests(server, recorder);

    await server.deviceNetwork.publish(recorder, 'availability', 'online');
    await sendHeartbeat(server, recorder);

    assert.equal((await readSite(site)).cctvState, 'unknown');
    assert.equal(await countStateRequests(server, recorder), requestCount + 1);
});

test('an open sensor that returns still open raises no new opening alert', async () => {
    const site = await createSite(server);
    const sensor = await pairGate(server, site, {
        type: 'contactSensor',
        state: 'open',
        isImportant: true,
    });
    await sendLastWill(server, sensor);

    await server.deviceNetwork.report(sensor, 'open', { isSnapshot: true });

    assert.deepEqual(await readAlertTypes(server, site), ['entranceOpened']);
});

test('a retained last will is applied at start', async () => {
    const site = await createSite(server);
    const serial = 'PL-RETAINED';
    await sendLastWill(server, { serial }, { retain: true });
    const gate = await pairGate(server, site, { serial });

    await server.restartConsumer();

    assert.ok(await waitUntil(async () => (await readDevice(site, gate)).isOffline));
});

test('the last will of a controller covers all its channels', async () => {
    const { site } = await createSiteWithRecorder(server, 'armed');
    const output = { type: 'ioController', serial: 'IO-2001', state: 'off' };
    await pairDevice(server, site, { ...output, name: 'Lights', channel: 1 });
    await pairDevice(server, site, { ...output, name: 'Siren', channel: 2 });

    await sendLastWill(server, output);

    assert.deepEqual(await readProblemMessages(site), ['Lights and 1 other device are offline']);
});

test('deleting an offline device clears its problem', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');
    await sendLastWill(server, recorder);

    await site.admin.delete(recorder.path);

    assert.deepEqual(await readProblemMessages(site), []);
});
