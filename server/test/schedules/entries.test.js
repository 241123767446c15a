import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'lodash-es';
import { MAX_ENTRY_COUNT } from '../../src/schedules/entries.js';
import { connectSocket } from '../support/connectSocket.js';
import { addMember, readEvents, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    createScheduledSite,
    DAILY_ARM,
    MONDAY_ARM,
    readNextEvent,
    runScheduleAt,
} from './scheduleFixtures.js';

const server = useTestServer();

async function readWeekdays(site) {
    return (await site.admin.get(site.entriesPath)).body.items.map(({ weekday }) => weekday);
}

test('one request adds an entry on each chosen day', async () => {
    const site = await createScheduledSite(server, { ...MONDAY_ARM, weekdays: [5, 1, 3] });

    assert.deepEqual(await readWeekdays(site), [1, 3, 5]);
});

test('every member is told of the new next event', async () => {
    const site = await createScheduledSite(server);
    const client = await connectSocket(server, await addMember(server, site, { level: 'user' }));

    await site.admin.post(site.entriesPath, MONDAY_ARM);

    const { nextEvent } = await client.waitForPayload('site:cctv', (state) => state.nextEvent);
    assert.deepEqual([nextEvent.at, nextEvent.action], ['2027-01-11T18:00:00.000Z', 'arm']);
});

test('an entry for earlier today first runs next week', async () => {
    const site = await createScheduledSite(server);
    server.setTime('2027-01-11T18:05Z');

    await site.admin.post(site.entriesPath, MONDAY_ARM);

    assert.deepEqual(await runScheduleAt(server, site, '2027-01-11T18:06Z'), []);
    assert.equal((await readNextEvent(site)).at, '2027-01-18T18:00:00.000Z');
});

test('a duplicate day and time is refused, and no other day is added', async () => {
    const site = await createScheduledSite(server, { ...MONDAY_ARM, weekdays: [7] });

    const { status, body } = await site.admin.post(site.entriesPath, DAILY_ARM);

    assert.deepEqual(
        [status, body.field, body.message],
        [409, 'time', 'Sunday already has an entry at 18:00.'],
    );
    assert.deepEqual(await readWeekdays(site), [7]);
});

test('an entry cannot be moved onto another', async () => {
    const site = await createScheduledSite(server, DAILY_ARM);

    const { status } = await site.admin.patch(site.entries[0].path, { weekday: 2 });

    assert.equal(status, 409);
});

for (const changes of [{ time: '24:00' }, { weekdays: [] }, { weekdays: [0] }, { action: 'on' }]) {
    test(`${JSON.stringify(changes)} is refused with its field`, async () => {
        const site = await createScheduledSite(server);

        const response = await site.admin.post(site.entriesPath, { ...MONDAY_ARM, ...changes });

        assert.deepEqual([response.status, response.body.field], [400, Object.keys(changes)[0]]);
    });
}

test('a full schedule refuses another entry', async () => {
    const inputs = range(MAX_ENTRY_COUNT / 7).map((index) => ({
        ...DAILY_ARM,
        time: `09:${10 + index}`,
    }));
    const site = await createScheduledSite(server, ...inputs);

    const { body } = await site.admin.post(site.entriesPath, MONDAY_ARM);

    assert.equal(body.message, 'A schedule holds up to 140 entries.');
});

test('a disabled entry does not run', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);

    await site.admin.patch(site.entries[0].path, { enabled: false });

    assert.deepEqual(await runScheduleAt(server, site, '2027-01-11T18:00Z'), []);
});

test('deleting the last entry clears the next event and the scheduled state', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    await runScheduleAt(server, site, '2027-01-11T18:00Z');

    await site.admin.delete(site.entries[0].path);

    const { nextEvent, scheduledCctvState } = await readSite(site);
    assert.deepEqual([nextEvent, scheduledCctvState], [null, null]);
});

test('the next event follows a change of time zone', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);

    await site.admin.patch(site.path, { timeZone: 'Europe/Paris' });

    assert.equal((await readNextEvent(site)).at, '2027-01-11T17:00:00.000Z');
});

test('the feed says who changed an entry, and to what', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);

    await site.admin.patch(site.entries[0].path, { time: '19:30' });

    const [{ actorName, details }] = await readEvents(site, 'scheduleEntryChanged');
    assert.deepEqual([actorName, details], ['Test Admin', { ...MONDAY_ARM, time: '19:30' }]);
});
