import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { map } from 'lodash-es';
import { MAX_MISSED_PUSH_COUNT } from '../../src/alerts/listMissedPushes.js';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import { createAlert, PREFERENCES_PATH } from '../support/alerts.js';
import { connectPushGateway } from '../support/connectSocket.js';
import { createSite, createUser } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function readReplayedIds(user, alertsSince) {
    const gateway = await connectPushGateway(server, user, alertsSince);
    return map(gateway.getPayloads('alert:push'), 'id');
}

test('an alert raised while the gateway was disconnected is pushed when it reconnects', async () => {
    const site = await createSite(server);
    const alert = await createAlert(server, site);

    assert.deepEqual(await readReplayedIds(site.admin, START_TIME), [alert.id]);
});

test('an alert from before alertsSince is not replayed', async () => {
    const site = await createSite(server);
    await createAlert(server, site);

    assert.deepEqual(await readReplayedIds(site.admin, addMilliseconds(START_TIME, MINUTE_MS)), []);
});

test('an acknowledged alert is not replayed', async () => {
    const site = await createSite(server);
    await site.admin.post((await createAlert(server, site)).path);

    assert.deepEqual(await readReplayedIds(site.admin, START_TIME), []);
});

test('an alert of a type that is switched off is not replayed', async () => {
    const site = await createSite(server);
    await site.admin.put(PREFERENCES_PATH, { flood: false });
    await createAlert(server, site);

    assert.deepEqual(await readReplayedIds(site.admin, START_TIME), []);
});

test('an alert is not replayed to a non-member', async () => {
    await createAlert(server, await createSite(server));

    assert.deepEqual(await readReplayedIds(await createUser(server), START_TIME), []);
});

test('repeats of one alert are replayed as the latest one', async () => {
    const site = await createSite(server);
    const floodAlert = await createAlert(server, site);
    await createAlert(server, site, { type: 'entranceOpened' });
    const latestOpening = await createAlert(server, site, { type: 'entranceOpened' });

    assert.deepEqual(await readReplayedIds(site.admin, START_TIME), [
        floodAlert.id,
        latestOpening.id,
    ]);
});

test('past the limit the newest alerts are replayed, oldest first', async () => {
    const site = await createSite(server);
    const alertIds = [];
    for (let index = 0; index <= MAX_MISSED_PUSH_COUNT; index += 1) {
        const device = { id: randomUUID() };
        alertIds.push((await createAlert(server, site, { device })).id);
    }

    assert.deepEqual(await readReplayedIds(site.admin, START_TIME), alertIds.slice(1));
});

for (const alertsSince of [undefined, null, 'yesterday', {}]) {
    test(`an alertsSince of ${JSON.stringify(alertsSince)} replays nothing`, async () => {
        const site = await createSite(server);
        await createAlert(server, site);

        assert.deepEqual(await readReplayedIds(site.admin, alertsSince), []);
    });
}
