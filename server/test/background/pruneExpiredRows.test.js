import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BATCH_ROW_COUNT, pruneExpiredRows } from '../../src/background/pruneExpiredRows.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { createSiteWithLock } from '../support/fixtures.js';
import { createInvitation } from '../support/invitations.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Fills every pruned table, and `events`, with rows from `START_TIME`. */
async function createHistory() {
    const { site, lock } = await createSiteWithLock(server);
    await site.admin.post(`${lock.path}/commands`, { action: 'open' });
    await server.deviceNetwork.confirmLastCommand(lock);
    const invitation = await createInvitation(site);
    return { lock, invitation };
}

async function countRowsAfterPruning(table, instant) {
    server.setTime(instant);
    await pruneExpiredRows(server.context);
    return (await server.context.pool.query(`SELECT FROM ${table}`)).rowCount;
}

async function assertPrunedAt(table, instant) {
    assert.notEqual(await countRowsAfterPruning(table, addMilliseconds(instant, -1)), 0);
    assert.equal(await countRowsAfterPruning(table, instant), 0);
}

const addDays = (instant, dayCount) => addMilliseconds(new Date(instant), dayCount * DAY_MS);

for (const [table, dayCount] of [
    ['processed_reports', 14],
    ['sessions', 30],
    ['commands', 90],
]) {
    test(`${table} are pruned after ${dayCount} days`, async () => {
        await createHistory();

        await assertPrunedAt(table, addDays(START_TIME, dayCount));
    });
}

test('invitations are pruned 30 days after they expire', async () => {
    const { invitation } = await createHistory();

    await assertPrunedAt('invitations', addDays(invitation.expiresAt, 30));
});

test('events are kept', async () => {
    await createHistory();
    const { rowCount: eventCount } = await server.context.pool.query('SELECT FROM events');

    assert.equal(await countRowsAfterPruning('events', addDays(START_TIME, 3650)), eventCount);
});

test('one run prunes more rows than a batch holds', async () => {
    const { lock } = await createHistory();
    await server.context.pool.query(
        `INSERT INTO processed_reports (device_id, report_id, processed_at)
         SELECT $1, gen_random_uuid(), $2 FROM generate_series(0, $3)`,
        [lock.id, START_TIME, BATCH_ROW_COUNT],
    );

    assert.equal(await countRowsAfterPruning('processed_reports', addDays(START_TIME, 14)), 0);
});
