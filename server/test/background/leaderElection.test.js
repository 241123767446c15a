import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLeaderElection } from '../../src/background/leaderElection.js';
import { startPolling } from '../../src/background/startPolling.js';
import { lockSite } from '../../src/sites/queries.js';
import { startDatabaseOutage } from '../support/databaseFaults.js';
import { createSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

/** Starts an instance that appends to `log` when its work starts and stops. */
function startInstance(name, log) {
    const election = startLeaderElection(server.context, () => {
        log.push(`${name} started`);
        return { stop: () => log.push(`${name} stopped`) };
    });
    server.cleanupCallbacks.push(election.stop);
    return election;
}

async function hasRefusedCandidate() {
    const { rowCount } = await server.context.pool.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND state = 'idle'
           AND query LIKE 'SELECT pg_try_advisory_lock%'
           AND pid NOT IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory')`,
    );
    return rowCount > 0;
}

test('a second instance leads only after the first has stopped its work', async () => {
    const log = [];
    const first = startInstance('first', log);
    await waitUntil(() => log.length === 1);
    startInstance('second', log);
    await waitUntil(hasRefusedCandidate);

    await first.stop();

    await waitUntil(() => log.length === 3);
    assert.deepEqual(log, ['first started', 'first stopped', 'second started']);
});

test('a leader stops its work during a database outage, and resumes afterwards', async () => {
    const log = [];
    startInstance('leader', log);
    await waitUntil(() => log.length === 1);

    const outage = await startDatabaseOutage(server);
    await waitUntil(() => log.length === 2);
    await outage.end();

    await waitUntil(() => log.length === 3);
    assert.deepEqual(log, ['leader started', 'leader stopped', 'leader started']);
});

test('an instance that hangs inside a transaction loses its site lock', async () => {
    const site = await createSite(server);
    const client = await server.context.pool.connect();
    server.cleanupCallbacks.push(() => client.release(true));
    await client.query('BEGIN');
    await lockSite(client, site.id);

    await waitUntil(async () => (await site.admin.patch(site.path, { name: 'Yard B' })).body.id);

    await assert.rejects(client.query('COMMIT'));
});

test('polling continues after a task fails', async () => {
    let runCount = 0;
    function failTask() {
        runCount += 1;
        throw new Error('Task error');
    }

    const poller = startPolling(server.context, failTask, 1);
    server.cleanupCallbacks.push(poller.stop);

    await waitUntil(() => runCount > 1);
    assert.match(server.logLines.join(''), /failTask failed/);
});
