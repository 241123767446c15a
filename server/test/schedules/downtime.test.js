import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSchedules } from '../../src/schedules/runSchedules.js';
import { pairDevice, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    amendNextEvent,
    createScheduledSite,
    DAILY_ARM,
    DAILY_DISARM,
    MONDAY_ARM,
    runScheduleAt,
} from './scheduleFixtures.js';

const server = useTestServer();
const runTasksAt = (site, instant) => runScheduleAt(server, site, instant);

async function disarmManually(site, instant) {
    server.setTime(instant);
    await site.admin.post(`${site.path}/cctv-commands`, { action: 'disarm' });
    await server.deviceNetwork.confirmLastCommand(site.recorder);
}

test('a missed arm runs when the server returns', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:20Z'), ['arm']);
});

test('only the latest missed occurrence runs', async () => {
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);

    assert.deepEqual(await runTasksAt(site, '2027-01-14T23:00Z'), ['arm']);
});

test('a missed disarm runs 15 minutes late', async () => {
    const site = await createScheduledSite(server, DAILY_DISARM);

    assert.deepEqual(await runTasksAt(site, '2027-01-12T07:15Z'), ['disarm']);
});

test('a missed disarm does not run any later', async () => {
    const site = await createScheduledSite(server, DAILY_DISARM);

    assert.deepEqual(await runTasksAt(site, '2027-01-12T07:15:01Z'), []);
});

test('a missed arm does not run after a member has disarmed', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    await disarmManually(site, '2027-01-11T18:10Z');

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:20Z'), []);
});

test('an unanswered disarm past its deadline does not cancel a missed arm', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:10Z');
    await site.admin.post(`${site.path}/cctv-commands`, { action: 'disarm' });
    server.setTime('2027-01-11T18:20Z');

    await runSchedules(server.context);

    assert.deepEqual(await server.deviceNetwork.getActions(site.recorder), ['disarm', 'arm']);
});

test('a command to one recorder does not cancel the missed arm of another', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    const otherRecorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });
    server.setTime('2027-01-11T18:10Z');
    await site.admin.post(`${otherRecorder.path}/commands`, { action: 'arm' });
    await server.deviceNetwork.confirmLastCommand(otherRecorder);

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:20Z'), ['arm']);
});

test('a missed disarm does not run after arming at the recorder', async () => {
    const site = await createScheduledSite(server, DAILY_DISARM);
    server.setTime('2027-01-12T07:05Z');
    await server.deviceNetwork.report(site.recorder, 'armed');

    assert.deepEqual(await runTasksAt(site, '2027-01-12T07:10Z'), []);
});

test('a missed arm runs after the recorder has restarted disarmed', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    await server.deviceNetwork.report(site.recorder, 'armed');
    server.setTime('2027-01-11T18:10Z');
    await server.deviceNetwork.report(site.recorder, 'disarmed', { isSnapshot: true });

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:20Z'), ['arm']);
});

test('a restart does not repeat an arm that a member has since reversed', async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    await runTasksAt(site, '2027-01-11T18:00Z');
    await disarmManually(site, '2027-01-11T19:00Z');

    await server.restartConsumer();

    assert.deepEqual(await runTasksAt(site, '2027-01-11T19:10Z'), []);
});

test('a restart after a skipped disarm sends no command and shows no problem', async () => {
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);
    await runTasksAt(site, '2027-01-11T18:00Z');
    await amendNextEvent(site, { skipped: true });
    server.setTime('2027-01-12T07:05Z');
    await server.restartConsumer();
    await server.deviceNetwork.report(site.recorder, 'armed', { isSnapshot: true });

    const actions = await runTasksAt(site, '2027-01-12T07:05Z');

    const { scheduledCctvState, problems } = await readSite(site);
    assert.deepEqual([actions, scheduledCctvState, problems], [[], 'armed', []]);
});

test('an unconfirmed arm is not retried after downtime that outlasted the armed hours', async () => {
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);
    server.setTime('2027-01-11T18:00Z');
    await server.runDueTasks();

    assert.deepEqual(await runTasksAt(site, '2027-01-12T09:00Z'), []);
});

test('an unconfirmed arm is retried after downtime within the armed hours', async () => {
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);
    server.setTime('2027-01-11T18:00Z');
    await server.runDueTasks();

    assert.deepEqual(await runTasksAt(site, '2027-01-11T23:00Z'), ['arm']);
});

test("a missed arm runs after a member's disarm that failed", async () => {
    const site = await createScheduledSite(server, MONDAY_ARM);
    server.setTime('2027-01-11T18:10Z');
    await site.admin.post(`${site.path}/cctv-commands`, { action: 'disarm' });

    assert.deepEqual(await runTasksAt(site, '2027-01-11T18:20Z'), ['arm']);
});

test('a re-arm does not run after downtime that outlasted the armed hours', async () => {
    const site = await createScheduledSite(server, DAILY_ARM, DAILY_DISARM);
    await site.admin.patch(site.path, { rearmDelayMinutes: 30 });
    await runTasksAt(site, '2027-01-11T18:00Z');
    await disarmManually(site, '2027-01-11T19:00Z');
    server.setTime('2027-01-12T09:00Z');

    // A report can be handled before the schedule runner's first poll.
    await server.deviceNetwork.report(site.recorder, 'disarmed', { isSnapshot: true });

    assert.deepEqual(await server.deviceNetwork.getActions(site.recorder), ['arm', 'disarm']);
});
