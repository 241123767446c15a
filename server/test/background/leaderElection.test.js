import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLeaderElection } from '../../src/background/leaderElection.js';
import { startDatabaseOutage } from '../support/databaseFaults.js';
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
