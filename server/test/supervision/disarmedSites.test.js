import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { pairDevice, readAlerts, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    createSiteInArmedHours,
    createSiteWithRecorder,
    readAlertTypes,
    readProblemMessages,
    runCctvCommand,
    runScheduledAction,
} from './supervisionFixtures.js';

const server = useTestServer();

async function startVisit() {
    const fixture = await createSiteInArmedHours(server);
    await server.advanceTime(HOUR_MS);
    await runCctvCommand(server, fixture, 'disarm');
    return fixture;
}

test('an armed recorder that restarts disarmed has no actor and alerts at once', async () => {
    const { site, recorder } = await createSiteWithRecorder(server, 'armed');

    await server.deviceNetwork.report(recorder, 'disarmed', { isSnapshot: true });

    const { cctvState, cctvCause } = await readSite(site);
    assert.deepEqual([cctvState, cctvCause.actorUserId], ['disarmed', null]);
    assert.deepEqual(await readAlerts(server, site), [
        { type: 'unexpectedDisarm', message: 'CCTV disarmed unexpectedly at 12:00' },
    ]);
});

test('a first report of disarmed is not a problem', async () => {
    const { site } = await createSiteWithRecorder(server, 'disarmed');

    assert.deepEqual(await readProblemMessages(site), []);
});

test('a confirmed scheduled disarm clears an unexpected one', async () => {
    const { site, recorder } = await createSiteInArmedHours(server);
    await server.deviceNetwork.report(recorder, 'disarmed');

    await runScheduledAction(server, site, 'disarm');
    await server.deviceNetwork.confirmLastCommand(recorder);

    assert.deepEqual(await readProblemMessages(site), []);
});

test('a site armed early by hand is not a problem', async () => {
    const fixture = await createSiteWithRecorder(server, 'armed');
    await runScheduledAction(server, fixture.site, 'disarm');
    await server.deviceNetwork.confirmLastCommand(fixture.recorder);
    await server.advanceTime(HOUR_MS);

    await runCctvCommand(server, fixture, 'arm');

    assert.deepEqual(await readProblemMessages(fixture.site), []);
});

test('a disarm on a site without a schedule is not a problem', async () => {
    const fixture = await createSiteWithRecorder(server, 'armed');

    await runCctvCommand(server, fixture, 'disarm');

    assert.deepEqual(await readProblemMessages(fixture.site), []);
});

test('a disarm in armed hours is a problem that names the member', async () => {
    const { site } = await startVisit();

    assert.deepEqual(await readProblemMessages(site), ['Disarmed by Test Admin at 13:00']);
});

test('a site left disarmed alerts once, after 60 minutes', async () => {
    const { site } = await startVisit();
    await server.advanceTime(HOUR_MS - 1);
    assert.deepEqual(await readAlertTypes(server, site), []);

    await server.advanceTime(1);
    await server.advanceTime(HOUR_MS);

    assert.deepEqual(await readAlertTypes(server, site), ['leftDisarmed']);
});

test('a second disarm does not postpone the alert', async () => {
    const fixture = await startVisit();
    await server.advanceTime(50 * MINUTE_MS);
    await runCctvCommand(server, fixture, 'disarm');

    await server.advanceTime(10 * MINUTE_MS);

    assert.deepEqual(await readAlertTypes(server, fixture.site), ['leftDisarmed']);
});

test('arming after the visit prevents the alert', async () => {
    const fixture = await startVisit();

    await runCctvCommand(server, fixture, 'arm');
    await server.advanceTime(2 * HOUR_MS);

    assert.deepEqual(await readAlertTypes(server, fixture.site), []);
});

test('a disarmed recorder that is paired in armed hours is a problem', async () => {
    const { site } = await createSiteInArmedHours(server);

    await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });

    assert.deepEqual(await readProblemMessages(site), ['Should have been armed since 12:00']);
});
