import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { times } from 'lodash-es';
import { handleDeviceMessage } from '../../src/device-link/handleDeviceMessage.js';
import {
    countReport,
    MAX_REPORTS_PER_MINUTE,
    REPORT_LIMIT_DURATION_MS,
} from '../../src/devices/reportLimit.js';
import { STATE_REQUEST_INTERVAL_MS } from '../../src/supervision/requestSkippedStates.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createSite, readDevice, readSite } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';
import {
    countStateRequests,
    pairGate,
    readAlertTypes,
    readProblemMessages,
} from './supervisionFixtures.js';

const server = useTestServer();

/** Returns a closed gate that has sent as many reports as the limit allows, `intervalMs` apart. */
async function createGateAtLimit(intervalMs = 0) {
    const site = await createSite(server);
    const gate = await pairGate(server, site, { state: undefined });
    for (let index = 0; index < MAX_REPORTS_PER_MINUTE; index += 1) {
        const reportedAt = addMilliseconds(START_TIME, index * intervalMs).toISOString();
        const body = { reportId: randomUUID(), reportedAt, state: 'closed' };
        await handleDeviceMessage(server.context, {
            serial: gate.serial,
            messageType: 'report',
            body,
        });
    }
    return { site, gate };
}

test('reports past the limit are skipped, with one alert', async () => {
    const { site, gate } = await createGateAtLimit();
    assert.deepEqual(await readAlertTypes(server, site), []);

    await server.deviceNetwork.report(gate, 'open');
    await server.deviceNetwork.report(gate, 'open');

    assert.equal((await readDevice(site, gate)).state, 'closed');
    assert.deepEqual(await readAlertTypes(server, site), ['reportLimit']);
});

test('a skipped report takes no database connection', async (testContext) => {
    const { gate } = await createGateAtLimit();
    await server.deviceNetwork.report(gate, 'open');
    const connect = testContext.mock.method(server.context.pool, 'connect');

    await server.deviceNetwork.report(gate, 'open');

    assert.equal(connect.mock.callCount(), 0);
});

test('afterwards the state is requested and accepted, and the problem clears', async () => {
    const { site, gate } = await createGateAtLimit();
    await server.deviceNetwork.report(gate, 'open');
    const requestCount = await countStateRequests(server, gate);

    await server.advanceTime(REPORT_LIMIT_DURATION_MS);
    await server.deviceNetwork.report(gate, 'open', { isSnapshot: true });

    assert.equal(await countStateRequests(server, gate), requestCount + 1);
    assert.equal((await readDevice(site, gate)).state, 'open');
    assert.deepEqual(await readProblemMessages(site), []);
});

/** Returns an open gate whose last accepted report said closed, just after its limit expired. */
async function createGateAfterLimit() {
    const { site, gate } = await createGateAtLimit();
    await server.deviceNetwork.report(gate, 'open');
    await server.advanceTime(REPORT_LIMIT_DURATION_MS);
    return { site, gate };
}

test('the state from before the limit does not count while its request is unanswered', async () => {
    const { site } = await createGateAfterLimit();

    assert.equal((await readSite(site)).closedEntranceCount, 0);
});

test('a device is marked stale while its request is unanswered', async () => {
    const { site, gate } = await createGateAfterLimit();

    assert.equal((await readDevice(site, gate)).isStateStale, true);
});

test('an unanswered state request is repeated', async () => {
    const { gate } = await createGateAfterLimit();
    const requestCount = await countStateRequests(server, gate);

    await server.advanceTime(STATE_REQUEST_INTERVAL_MS);

    assert.equal(await countStateRequests(server, gate), requestCount + 1);
});

test('the limit is cleared for a device that has gone offline', async () => {
    const { site, gate } = await createGateAfterLimit();
    await server.deviceNetwork.publish(gate, 'availability', 'offline');

    await server.advanceTime(STATE_REQUEST_INTERVAL_MS);

    assert.deepEqual(await readProblemMessages(site), [`${gate.name} is offline`]);
});

test('a backlog that is dated over several minutes is not limited', async () => {
    await server.advanceTime(HOUR_MS);
    const { site, gate } = await createGateAtLimit(2 * SECOND_MS);

    await server.deviceNetwork.report(gate, 'open', { reportedAt: '2027-01-11T12:03:59Z' });

    assert.equal((await readDevice(site, gate)).state, 'open');
});

test('the retries of one report count once', () => {
    const report = { reportedAt: START_TIME.toISOString() };
    countReport(server.context, 'PL-RETRIED', report);

    assert.equal(countReport(server.context, 'PL-RETRIED', report), 1);
});

/** Counts reports of a new serial, dated `offsetsMs` from now, and returns the highest count. */
function getHighestCount(offsetsMs) {
    const serial = randomUUID();
    const counts = offsetsMs.map((offsetMs) => {
        const reportedAt = addMilliseconds(START_TIME, offsetMs).toISOString();
        return countReport(server.context, serial, { reportedAt });
    });
    return Math.max(...counts);
}

for (const [description, getOffsetMs] of Object.entries({
    'alternate between now and an hour ago': (index) => (index % 2) * -HOUR_MS,
    'run backwards': (index) => index * -MINUTE_MS,
    'run into the future': (index) => index * MINUTE_MS,
    'run forwards from years ago': (index) => index * MINUTE_MS - 3650 * DAY_MS,
})) {
    test(`reports whose times ${description} are limited`, () => {
        const reportCount = MAX_REPORTS_PER_MINUTE + 1;

        assert.equal(getHighestCount(times(reportCount, getOffsetMs)), reportCount);
    });
}

test('the backlog of a day, at a report a second, is not limited', () => {
    const offsetsMs = times(DAY_MS / SECOND_MS, (index) => index * SECOND_MS - DAY_MS);

    assert.equal(getHighestCount(offsetsMs), 60);
});

test('a device whose clock has stopped is counted afresh each minute', () => {
    const createReport = () => ({ reportedAt: START_TIME.toISOString() });
    countReport(server.context, 'PL-STOPPED', createReport());

    server.setTime(addMilliseconds(START_TIME, MINUTE_MS));

    assert.equal(countReport(server.context, 'PL-STOPPED', createReport()), 1);
});
