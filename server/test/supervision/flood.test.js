import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSite, pairDevice } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { readAlertTypes, readProblemMessages } from './supervisionFixtures.js';

const server = useTestServer();

async function createFloodedSite(input) {
    const site = await createSite(server);
    const sensor = await pairDevice(server, site, {
        type: 'floodSensor',
        name: 'Pump room',
        state: 'wet',
        ...input,
    });
    return { site, sensor };
}

test('an important flood sensor that is wet is a problem', async () => {
    const { site } = await createFloodedSite();

    assert.deepEqual(await readProblemMessages(site), ['Pump room is wet']);
});

test('the problem adds no alert to that of the reading', async () => {
    const { site } = await createFloodedSite();

    assert.deepEqual(await readAlertTypes(server, site), ['flood']);
});

test('a dry reading clears the problem', async () => {
    const { site, sensor } = await createFloodedSite();

    await server.deviceNetwork.report(sensor, 'dry');

    assert.deepEqual(await readProblemMessages(site), []);
});

test('a flood sensor that is not important is not a problem', async () => {
    const { site } = await createFloodedSite({ isImportant: false });

    assert.deepEqual(await readProblemMessages(site), []);
});
