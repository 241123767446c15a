import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SKIP_COUNT } from '../../src/schedules/overrides.js';
import { addMember, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    amendNextEvent,
    createScheduledSite,
    DAILY_ARM,
    DAILY_DISARM,
    MONDAY_ARM,
    readNextEvent,
    readOverrides,
    runScheduleAt,
} from './scheduleFixtures.js';

const server = useTestServer();
const runTasksAt = (site, instant) => runScheduleAt(server, site, instant);

async function createAmendedSite(changes) {
    const site = await createScheduledSite(server, MONDAY_ARM);
    const { body: override } = await amendNextEvent(site, changes);
    return { ...site, overridePath: `${site.overridesPath}/${override.id}` };
}

test('an occurrence that is moved earlier runs once, at the new time', async () => {
    const site = await createAmendedSite({ newAt: '2027-01-11T17:00:00Z' });

    assert.deepEqual(await runTasksAt(site, '2027-01-11T17:00Z'), ['arm']);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), []);
});

test('an occurrence that is moved later runs once, at the new time', async () => {
    const site = await createAmendedSite({ newAt: '2027-01-11T19:00:00Z' });

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), []);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T19:00Z'), ['arm']);
});

test('a new action applies to that occurrence only', async () => {
    const site = await createAmendedSite({ newAction: 'disarm' });

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), ['disarm']);
    assert.deepEqual(await runTasksAt(site, '2027-01-18T18:00Z'), ['arm']);
});

test('skipping the only entry makes the next event a week later', async () => {
    const site = await createAmendedSite({ skipped: true });

    assert.equal((await readNextEvent(site)).at, '2027-01-18T18:00:00.000Z');
});

test('a skip is listed until its time, and then deleted', async () => {
    const site = await createAmendedSite({ skipped: true });
    assert.equal((await readSite(site)).skippedOverrides.length, 1);

    await runTasksAt(site, '2027-01-11T18:00Z');

    assert.deepEqual((await readSite(site)).skippedOverrides, []);
    assert.deepEqual(await readOverrides(site), []);
});

test('a postponed occurrence can be postponed again after its usual time', async () => {
    const site = await createAmendedSite({ newAt: '2027-01-11T19:00:00Z' });
    await runTasksAt(site, '2027-01-11T18:45Z');

    await amendNextEvent(site, { newAt: '2027-01-11T20:00:00Z' });

    assert.deepEqual(await runTasksAt(site, '2027-01-11T19:00Z'), []);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T20:00Z'), ['arm']);
});

for (const newAt of ['2027-01-11T12:00:00Z', '2027-01-12T07:00:00Z']) {
    test(`${newAt} is refused as not between now and the following occurrence`, async () => {
        const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);

        const { status, body } = await amendNextEvent(site, { newAt });

        assert.deepEqual([status, body.field], [400, 'newAt']);
    });
}

test('a skip that arrives as the occurrence falls due is refused, and the occurrence runs', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:00Z');

    const { status } = await amendNextEvent(site, { skipped: true });

    assert.equal(status, 409);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), ['arm']);
});

test('a skip past the limit is refused', async () => {
    const site = await createScheduledSite(server, DAILY_ARM);
    for (let index = 0; index < MAX_SKIP_COUNT; index += 1) {
        await amendNextEvent(site, { skipped: true });
    }

    const { status } = await amendNextEvent(site, { skipped: true });

    assert.deepEqual([status, (await readOverrides(site)).length], [409, MAX_SKIP_COUNT]);
});

test('an undone skip runs at its usual time', async () => {
    const site = await createAmendedSite({ skipped: true });

    await site.admin.delete(site.overridePath);

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), ['arm']);
});

test('an amendment cannot be undone after it has run', async () => {
    const site = await createAmendedSite({ newAt: '2027-01-11T17:00:00Z' });
    await runTasksAt(site, '2027-01-11T17:00Z');

    const { body } = await site.admin.delete(site.overridePath);

    assert.equal(body.message, 'That event has already run.');
});

test('an amendment cannot be undone after the usual time, which would lose the arm', async () => {
    const site = await createAmendedSite({ newAt: '2027-01-11T19:00:00Z' });
    server.setTime('2027-01-11T18:30Z');

    const { status } = await site.admin.delete(site.overridePath);

    assert.equal(status, 409);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T19:00Z'), ['arm']);
});

test('changing an entry deletes its override', async () => {
    const site = await createAmendedSite({ skipped: true });

    await site.admin.patch(site.entries[0].path, { time: '18:30' });

    assert.deepEqual(await readOverrides(site), []);
});

test('changing the time zone deletes the overrides', async () => {
    const site = await createAmendedSite({ skipped: true });

    await site.admin.patch(site.path, { timeZone: 'Europe/Paris' });

    assert.deepEqual(await readOverrides(site), []);
});

for (const [level, expectedStatus] of Object.entries({ manager: 201, user: 403 })) {
    test(`a ${level} who amends the next event gets ${expectedStatus}`, async () => {
        const site = await createScheduledSite(server, MONDAY_ARM);
        const member = await addMember(server, site, { level, canArm: true });

        const { status } = await amendNextEvent(site, { skipped: true }, member);

        assert.equal(status, expectedStatus);
    });
}
