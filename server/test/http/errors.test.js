import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_REQUESTS_PER_MINUTE } from '../../src/plugins/rateLimit.js';
import { startDatabaseOutage } from '../support/databaseFaults.js';
import { createClient, createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function sendRawJson(method, url, payload) {
    const { token } = await createUser(server);
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return server.app.inject({ method, url, payload, headers });
}

for (const payload of ['{"name":', '', 'null', '[]', '{"__proto__":{"name":"Yard A"}}']) {
    test(`the body "${payload}" answers 400`, async () => {
        const response = await sendRawJson('POST', '/sites', payload);

        assert.equal(response.statusCode, 400);
        assert.deepEqual(response.json(), {
            errorCode: 'invalid',
            message: 'The request is not valid.',
        });
    });
}

test('a route without a body accepts a JSON content type', async () => {
    assert.equal((await sendRawJson('DELETE', '/auth/session', '')).statusCode, 204);
});

test('an oversized body answers 413', async () => {
    const response = await sendRawJson('POST', '/sites', JSON.stringify({ name: 'x'.repeat(1e6) }));

    assert.deepEqual([response.statusCode, response.json().errorCode], [413, 'tooLarge']);
});

test('an unknown field is named', async () => {
    const user = await createUser(server);

    const { body } = await user.post('/sites', { name: 'Yard', timeZone: 'UTC', colour: 'red' });

    assert.equal(body.field, 'colour');
});

test('a malformed id answers 400', async () => {
    const user = await createUser(server);

    const { status, body } = await user.get('/sites/yard-a');

    assert.deepEqual([status, body.field], [400, 'siteId']);
});

for (const [description, path] of [
    ['an invalid escape sequence', '/sites/%zz'],
    ['an overlong parameter', `/sites/${'x'.repeat(2000)}`],
]) {
    test(`a path with ${description} answers 400 in the common format`, async () => {
        assert.deepEqual(await createClient(server).get(path), {
            status: 400,
            body: { errorCode: 'invalid', message: 'The request is not valid.' },
        });
    });
}

test('an unknown route answers 404', async () => {
    const { status, body } = await createClient(server).get('/absent');

    assert.deepEqual([status, body.errorCode], [404, 'notFound']);
});

test('the rate limit stops one session and not another', async () => {
    const user = await createUser(server);
    const otherUser = await createUser(server);
    for (let count = 0; count < MAX_REQUESTS_PER_MINUTE; count += 1) await user.get('/sites');

    const { status, body } = await user.get('/sites');

    assert.deepEqual([status, body.errorCode], [429, 'rateLimited']);
    assert.equal((await otherUser.get('/sites')).status, 200);
});

test('a database outage neither signs the user out nor shows its cause', async () => {
    const user = await createUser(server);
    await startDatabaseOutage(server);

    assert.deepEqual(await user.get('/me'), {
        status: 503,
        body: {
            errorCode: 'unavailable',
            message: 'The server cannot reach its database. Try again shortly.',
        },
    });
});
