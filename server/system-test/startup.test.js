import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { findFreePort } from './support/findFreePort.js';
import { spawnServer } from './support/serverProcess.js';
import { startSystem } from './support/system.js';

let system;

beforeEach(async () => {
    system = await startSystem();
});

afterEach(() => system.stop());

async function assertRefusesToStart(environmentOverrides, expectedPattern) {
    const environment = { ...system.environment, ...environmentOverrides };
    const instance = system.addService(await spawnServer(environment));

    assert.equal(await instance.waitForExitCode(), 1);
    assert.equal(instance.lines.length, 1);
    assert.match(JSON.parse(instance.lines[0]).msg, expectedPattern);
}

test('the server refuses a database that was never migrated', async () => {
    await system.context.pool.query('DROP SCHEMA public CASCADE');

    await assertRefusesToStart({}, /lacks migration 001_.*npm run migrate/);
});

test('the server refuses a database that lacks one migration', async () => {
    await system.context.pool.query("DELETE FROM migrations WHERE name = '004_events'");

    await assertRefusesToStart({}, /lacks migration 004_events/);
});

test('the server refuses to start without its database', async () => {
    const databaseUrl = `postgres://palisade@127.0.0.1:${await findFreePort()}/palisade`;

    await assertRefusesToStart({ DATABASE_URL: databaseUrl }, /Database is unavailable/);
});

test('the server refuses an invalid setting', async () => {
    await assertRefusesToStart({ SECRET_KEY: 'abcd' }, /SECRET_KEY/);
});

test('SIGTERM stops the server cleanly', async () => {
    const instance = await system.startLeader();

    instance.sendSignal('SIGTERM');

    assert.equal(await instance.waitForExitCode(), 0);
});
