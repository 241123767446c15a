import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSchedules } from '../../src/schedules/runSchedules.js';
import { pairDevice, readEvents, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    createScheduledSite,
    DAILY_ARM,
    DAILY_DISARM,
    MONDAY_ARM,
    readNextEvent,
    runScheduleAt,
} from './scheduleFixtures.js';

const server = useTestServer();
const runTasksAt = (site, instant) => runScheduleAt(server, site, instant);

test('an occurrence runs at its time, once', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);

    assert.deepEqual(await runTasksAt(site, '2027-01-11T17:59:59.999Z'), []);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), ['arm']);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00:01Z'), []);
});

test('the feed credits the schedule', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);

    await runTasksAt(site, '2027-01-11T18:00Z');

    const [{ source, details }] = await readEvents(site, 'stateChanged');
    assert.deepEqual([source, details.state], ['schedule', 'armed']);
});

test('an occurrence sets the scheduled state and the next event', async () => {
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);

    await runTasksAt(site, '2027-01-11T18:00Z');

    const { scheduledCctvState, nextEvent } = await readSite(site);
    assert.deepEqual([scheduledCctvState, nextEvent.at], ['armed', '2027-01-12T07:00:00.000Z']);
});

test('an occurrence commands every recorder', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    const secondRecorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });

    await runTasksAt(site, '2027-01-11T18:00Z');

    assert.deepEqual(await server.deviceNetwork.getActions(secondRecorder), ['arm']);
});

test('two concurrent runners send one command', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:00Z');

    await Promise.all([runSchedules(server.context), runSchedules(server.context)]);

    assert.deepEqual(await server.deviceNetwork.getActions(site.recorder), ['arm']);
});

test('daily entries keep their local times when the clocks go forward', async () => {
    server.setTime('2027-03-27T12:00Z');
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);

    assert.deepEqual(await runTasksAt(site, '2027-03-27T18:00Z'), ['arm']);
    assert.deepEqual(await runTasksAt(site, '2027-03-28T05:59Z'), []);
    assert.deepEqual(await runTasksAt(site, '2027-03-28T06:00Z'), ['disarm']);
});

test('a missing time runs once, at the next valid minute', async () => {
    server.setTime('2027-03-27T12:00Z');
    const site = await createScheduledSite(server, { weekdays: [7], time: '01:30', action: 'arm' });

    assert.deepEqual(await runTasksAt(site, '2027-03-28T01:00Z'), ['arm']);
    assert.equal((await readNextEvent(site)).at, '2027-04-04T00:30:00.000Z');
});

test('a missing time stays ahead of a later entry', async () => {
    server.setTime('2027-03-27T12:00Z');
    const site = await createScheduledSite(
        server,
        { weekdays: [7], time: '01:45', action: 'disarm' },
        { weekdays: [7], time: '02:15', action: 'arm' },
    );

    assert.deepEqual(await runTasksAt(site, '2027-03-28T01:00Z'), ['disarm']);
    assert.deepEqual(await runTasksAt(site, '2027-03-28T01:15Z'), ['arm']);
    assert.equal((await readSite(site)).cctvState, 'armed');
});

test('a repeated time runs once, even with a restart between its two occurrences', async () => {
    server.setTime('2027-10-30T12:00Z');
    const site = await createScheduledSite(server, { weekdays: [7], time: '01:30', action: 'arm' });

    assert.deepEqual(await runTasksAt(site, '2027-10-31T00:30Z'), ['arm']);
    await server.restartConsumer();
    assert.deepEqual(await runTasksAt(site, '2027-10-31T01:10Z'), []);
    assert.deepEqual(await runTasksAt(site, '2027-10-31T01:30Z'), []);
});

test('an edit in the instant that an occurrence is due does not lose it', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:00Z');

    await site.admin.post(site.entriesPath, DAILY_DISARM);
    await server.runDueTasks();

    assert.deepEqual(await server.deviceNetwork.getActions(site.recorder), ['arm']);
});

test('a refused edit in that instant leaves the occurrence to the runner', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:00Z');

    const { status } = await site.admin.post(site.entriesPath, MONDAY_ARM);

    assert.equal(status, 409);
    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00Z'), ['arm']);
});

test('a change of time zone in that instant does not lose the occurrence', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:00Z');

    await site.admin.patch(site.path, { timeZone: 'America/New_York' });

    assert.deepEqual(await server.deviceNetwork.getActions(site.recorder), ['arm']);
});

test('an edit on an instance whose clock is behind does not repeat an occurrence', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    await runTasksAt(site, '2027-01-11T18:00Z');

    server.setTime('2027-01-11T17:59:59Z');
    await site.admin.post(site.entriesPath, DAILY_DISARM);

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:00:01Z'), []);
});
