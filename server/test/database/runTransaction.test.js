import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DatabaseUnavailableError } from '../../src/database/errors.js';
import { queryRow, runTransaction } from '../../src/database/query.js';
import { createConflictError } from '../../src/errors.js';
import { lockSite } from '../../src/sites/queries.js';
import { createSite, createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

const REFUSAL = createConflictError('Refused.');
const UNEXPECTED_ERROR = new TypeError('Unexpected');

/** Deletes every user in a transaction that ends with `error`, and returns its client. */
async function failTransaction(error) {
    let transactionClient;
    const completion = runTransaction(server.context.pool, async (client) => {
        transactionClient = client;
        await queryRow(client, 'DELETE FROM users');
        throw error;
    });
    await assert.rejects(completion, error);
    return transactionClient;
}

for (const error of [REFUSAL, UNEXPECTED_ERROR]) {
    test(`a transaction that throws a ${error.constructor.name} changes nothing`, async () => {
        const user = await createUser(server);

        await failTransaction(error);

        assert.equal((await user.get('/me')).status, 200);
    });
}

test('the client of a refused transaction stays usable', async () => {
    const client = await failTransaction(REFUSAL);

    assert.deepEqual(await queryRow(client, 'SELECT 1 AS value'), { value: 1 });
});

test('the client of a failed transaction is closed', async () => {
    const client = await failTransaction(UNEXPECTED_ERROR);

    await assert.rejects(queryRow(client, 'SELECT 1'), /not queryable/);
});

test('a connection that ends during a transaction is reported as an outage', async () => {
    const completion = runTransaction(server.context.pool, (client) =>
        queryRow(client, 'SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await assert.rejects(completion, DatabaseUnavailableError);
});

test('an invalid statement is not reported as an outage', async () => {
    await assert.rejects(queryRow(server.context.pool, 'SELECT 1 / 0'), { code: '22012' });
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
