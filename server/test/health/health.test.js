import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDatabaseOutage } from '../support/databaseFaults.js';
import { createClient } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('the health check passes without a session', async () => {
    assert.deepEqual(await createClient(server).get('/health'), {
        status: 200,
        body: { isDatabaseConnected: true, isBrokerConnected: true, hasFailingMail: false },
    });
});

test('the health check fails while the database is down', async () => {
    await startDatabaseOutage(server);

    assert.deepEqual(await createClient(server).get('/health'), {
        status: 503,
        body: { isDatabaseConnected: false, isBrokerConnected: true, hasFailingMail: false },
    });
});
