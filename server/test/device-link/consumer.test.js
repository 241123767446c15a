import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { holdSiteLock, startDatabaseOutage } from '../support/databaseFaults.js';
import {
    createSite,
    createSiteWithLock,
    pairDevice,
    readDevice,
    readEvents,
} from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

const hasLogLine = (text) => server.logLines.some((line) => line.includes(text));

for (const payload of ['', '{"state":', 'null', '[]', '{"state":"open"}', 'x'.repeat(5000)]) {
    test(`the link survives the malformed report "${payload.slice(0, 20)}"`, async () => {
        const { site, lock } = await createSiteWithLock(server);

        await server.deviceNetwork.publish(lock, 'report', payload);
        await server.deviceNetwork.report(lock, 'open');

        assert.ok(hasLogLine('malformed device message'));
        assert.equal((await readDevice(site, lock)).state, 'open');
    });
}

test('a report from an unpaired serial is not kept for a later pairing', async () => {
    const site = await createSite(server);

    await server.deviceNetwork.report({ serial: 'PL-9999' }, 'open');

    const lock = await pairDevice(server, site, { type: 'padlock', serial: 'PL-9999' });
    assert.equal((await readDevice(site, lock)).state, 'unknown');
});

test('a report whose site is deleted while it waits does not stop the link', async () => {
    const deleted = await createSiteWithLock(server);
    const { site, lock } = await createSiteWithLock(server);
    const siteLock = await holdSiteLock(server, deleted.site);
    const acknowledgement = server.deviceNetwork.report(deleted.lock, 'open');
    await siteLock.waitForBlockedQuery();

    await siteLock.client.query('DELETE FROM sites WHERE id = $1', [deleted.site.id]);
    await siteLock.commit();
    await acknowledgement;
    await server.deviceNetwork.report(lock, 'open');

    assert.equal((await readDevice(site, lock)).state, 'open');
});

test('a report is retried until the database returns', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const outage = await startDatabaseOutage(server);
    const acknowledgement = server.deviceNetwork.report(lock, 'open');
    await waitUntil(() => hasLogLine('Device message failed'));

    await outage.end();
    await acknowledgement;

    assert.equal((await readDevice(site, lock)).state, 'open');
});

test('a report that the database can never store does not stop the link', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const { pool } = server.context;
    await pool.query('ALTER TABLE devices ADD CONSTRAINT battery_check CHECK (battery <> 13)');
    server.cleanupCallbacks.push(() =>
        pool.query('ALTER TABLE devices DROP CONSTRAINT battery_check'),
    );

    await server.deviceNetwork.report(lock, 'closed', { battery: 13 });
    await server.deviceNetwork.report(lock, 'open');

    assert.ok(hasLogLine('battery_check'));
    assert.equal((await readDevice(site, lock)).state, 'open');
});

test('a report that a restart interrupts is applied once', async () => {
    const { site, lock } = await createSiteWithLock(server);
    const siteLock = await holdSiteLock(server, site);
    const acknowledgement = server.deviceNetwork.report(lock, 'open');
    await siteLock.waitForBlockedQuery();

    await Promise.all([server.restartConsumer(), siteLock.commit(), acknowledgement]);

    const events = await readEvents(site, 'stateChanged');
    assert.deepEqual(
        events.map(({ details }) => details.state),
        ['open', 'closed'],
    );
});

test('a retained report is ignored at start', async () => {
    const site = await createSite(server);
    const serial = 'PL-RETAINED';
    const report = { reportId: randomUUID(), reportedAt: server.getNow(), state: 'open' };
    await server.deviceNetwork.publish({ serial }, 'report', report, { retain: true });
    const lock = await pairDevice(server, site, { type: 'padlock', serial, state: 'closed' });
    const otherLock = await pairDevice(server, site, { type: 'padlock' });

    await server.restartConsumer();
    // Messages are handled in order, so this one follows the retained report.
    await server.deviceNetwork.report(otherLock, 'closed');

    assert.equal((await readDevice(site, lock)).state, 'closed');
});
