import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PREFERENCES_PATH } from '../support/alerts.js';
import { createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('every notification switch starts on', async () => {
    const { body } = await (await createUser(server)).get(PREFERENCES_PATH);

    assert.deepEqual(new Set(Object.values(body)), new Set([true]));
});

test('changing one switch keeps the others', async () => {
    const user = await createUser(server);

    await user.put(PREFERENCES_PATH, { flood: false });
    await user.put(PREFERENCES_PATH, { emailCopies: false });

    const { flood, emailCopies, lowBattery } = (await user.get(PREFERENCES_PATH)).body;
    assert.deepEqual([flood, emailCopies, lowBattery], [false, false, true]);
});

test('an unknown switch is refused', async () => {
    const user = await createUser(server);

    assert.equal((await user.put(PREFERENCES_PATH, { fire: false })).status, 400);
});
