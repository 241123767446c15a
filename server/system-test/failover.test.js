import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addMilliseconds, DAY_MS } from '../src/time.js';
import { connectSocket } from '../test/support/connectSocket.js';
import { createApiClient } from './support/apiClient.js';
import { readFeed } from './support/readFeed.js';
import { countRows, insertScheduleEntry } from './support/records.js';
import { startSiteFixture } from './support/siteFixture.js';
import { SUBSCRIPTION_LOG_TEXT } from './support/system.js';
import { waitForCondition } from './support/waitForCondition.js';

const REPORT_PAIR_COUNT = 20;
const SCHEDULE_DELAY_MS = 3000;

async function startTwoInstances(testContext) {
    const fixture = await startSiteFixture(testContext);
    const leader = await fixture.system.startLeader();
    const standby = await fixture.system.startInstance();
    return { ...fixture, leader, standby, api: createApiClient(standby, fixture.admin) };
}

async function sendReportPairs({ fleet, lock }) {
    for (let index = 0; index < REPORT_PAIR_COUNT; index += 1) {
        await fleet.sendReport(lock, 'open');
        await fleet.sendReport(lock, 'closed');
    }
}

/** Moves a weekly entry's next occurrence to a moment from now, to avoid waiting for a minute. */
async function scheduleSoon({ system, admin, api, site }, action) {
    const originalAt = addMilliseconds(new Date(), DAY_MS);
    await insertScheduleEntry(system.context, admin, { site, action, at: originalAt });
    const { nextEvent } = (await api.get(site.path)).body;
    const newAt = addMilliseconds(new Date(), SCHEDULE_DELAY_MS);
    const { status } = await api.post(`${site.path}/schedule-overrides`, {
        originalAt: nextEvent.originalAt,
        newAt,
    });
    assert.equal(status, 201);
}

/** The standby is the leader, and has sent no command again by the time it handles a report. */
async function assertOneCommandAfterTakeover({ system, standby, fleet, lock, ...fixture }) {
    await standby.waitForLine(SUBSCRIPTION_LOG_TEXT);
    await fixture.waitForState(standby, fixture.recorder, 'disarmed');
    await fleet.sendReport(lock, 'open');
    await fixture.waitForState(standby, lock, 'open');
    assert.equal(await countRows(system.context, 'commands'), 1);
    assert.equal(fleet.receivedCommands.length, 1);
}

const getEventIds = (phone) => phone.getPayloads('event:new').map(({ id }) => id);

describe('two instances', { concurrency: 2 }, () => {
    for (const signal of ['SIGKILL', 'SIGSTOP']) {
        test(`phones on both get every event when the leader gets ${signal}`, async (testContext) => {
            const fixture = await startTwoInstances(testContext);
            const { admin, api, site, leader, standby } = fixture;
            const initialEvents = await readFeed(api, site);
            const leaderPhone = await connectSocket(leader, admin);
            const standbyPhone = await connectSocket(standby, admin);

            await sendReportPairs(fixture);
            await leaderPhone.waitForPayload('event:new');
            leader.sendSignal(signal);
            await sendReportPairs(fixture);

            await waitForCondition(() => getEventIds(standbyPhone).length >= 4 * REPORT_PAIR_COUNT);
            // A load balancer sends the leader's phone to the remaining instance.
            const lastEventIds = { [site.id]: getEventIds(leaderPhone).at(-1) };
            const movedPhone = await connectSocket(standby, admin, lastEventIds);
            const events = (await readFeed(api, site)).slice(initialEvents.length);
            const expectedIds = events.map(({ id }) => id);
            assert.equal(expectedIds.length, 4 * REPORT_PAIR_COUNT);
            assert.deepEqual(getEventIds(standbyPhone), expectedIds);
            assert.deepEqual(
                [...getEventIds(leaderPhone), ...getEventIds(movedPhone)],
                expectedIds,
            );
        });
    }

    test('an occurrence that ran before the leader was killed does not run again', async (testContext) => {
        const fixture = await startTwoInstances(testContext);
        await scheduleSoon(fixture, 'disarm');
        await waitForCondition(() => fixture.fleet.receivedCommands.length > 0);

        await fixture.leader.stop();

        await assertOneCommandAfterTakeover(fixture);
    });

    test('an occurrence that falls due while the leader hangs runs once', async (testContext) => {
        const fixture = await startTwoInstances(testContext);
        await scheduleSoon(fixture, 'disarm');

        fixture.leader.sendSignal('SIGSTOP');
        await fixture.waitForState(fixture.standby, fixture.recorder, 'disarmed');
        fixture.leader.sendSignal('SIGCONT');
        await fixture.leader.waitForLine('Dedicated database connection failed');

        await assertOneCommandAfterTakeover(fixture);
    });
});
