import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '../../src/commands/sendCommand.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import {
    createRearmingSite,
    readAlertTypes,
    readProblemMessages,
    runCctvCommand,
} from './supervisionFixtures.js';

const server = useTestServer();

/** A member disarms at 12:00. */
async function startVisit(rearmDelayMinutes) {
    const fixture = await createRearmingSite(server, rearmDelayMinutes);
    await runCctvCommand(server, fixture, 'disarm');
    return fixture;
}

const extendRearm = (site) => site.admin.post(`${site.path}/rearm-extensions`);

test('a site does not re-arm until the setting is on', async () => {
    const { recorder } = await startVisit(null);

    await server.advanceTime(9 * HOUR_MS);

    assert.deepEqual(await server.deviceNetwork.getActions(recorder), ['arm', 'disarm']);
});

test('a site re-arms after its delay', async () => {
    const { site, recorder } = await startVisit();
    assert.equal((await readSite(site)).rearmAt, '2027-01-11T12:30:00.000Z');

    await server.advanceTime(30 * MINUTE_MS);
    await server.deviceNetwork.confirmLastCommand(recorder);

    const { cctvState, rearmAt, problems } = await readSite(site);
    assert.deepEqual([cctvState, rearmAt, problems], ['armed', null, []]);
});

test('a re-arm that fell due during downtime runs after the restart', async () => {
    const { site } = await startVisit();
    server.setTime('2027-01-11T14:00:00Z');

    await server.restartConsumer();
    await server.runDueTasks();

    assert.equal((await readSite(site)).cctvState, 'arming');
});

test('an extension adds 30 minutes', async () => {
    const { site } = await startVisit();

    await extendRearm(site);

    assert.equal((await readSite(site)).rearmAt, '2027-01-11T13:00:00.000Z');
});

test('an extension past eight hours from now is refused', async () => {
    const { site } = await startVisit(480);

    assert.equal((await extendRearm(site)).status, 409);
});

test('an extension without a running timer is refused', async () => {
    const { site } = await createRearmingSite(server);

    assert.equal((await extendRearm(site)).status, 409);
});

test('a running timer replaces the alert after 60 minutes', async () => {
    const { site } = await startVisit(120);

    await server.advanceTime(90 * MINUTE_MS);

    assert.deepEqual(await readAlertTypes(server, site), []);
});

test('a timer that would end after the next scheduled event does not replace the alert', async () => {
    const { site } = await startVisit(240);
    const nextEvent = { at: '2027-01-11T15:00:00Z' };
    await server.context.pool.query('UPDATE sites SET next_event = $1, next_check_at = $2', [
        nextEvent,
        server.getNow(),
    ]);

    await server.advanceTime(HOUR_MS);

    assert.deepEqual(await readAlertTypes(server, site), ['leftDisarmed']);
});

test('a shorter delay counts from the change', async () => {
    const { site } = await startVisit(120);
    await server.advanceTime(HOUR_MS);

    const { body } = await site.admin.patch(site.path, { rearmDelayMinutes: 15 });

    assert.equal(body.rearmAt, '2027-01-11T13:15:00.000Z');
});

test('a re-arm that fails three times is a failed arm, and starts no new timer', async () => {
    const { site } = await startVisit();
    await server.advanceTime(30 * MINUTE_MS);

    for (let index = 0; index < 3; index += 1) await server.advanceTime(COMMAND_TIMEOUT_MS);

    assert.deepEqual(await readProblemMessages(site), ['Did not arm at 12:30']);
    assert.equal((await readSite(site)).rearmAt, null);
});
