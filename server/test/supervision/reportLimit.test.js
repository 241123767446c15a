import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { handleDeviceMessage } from '../../src/device-link/handleDeviceMessage.js';
import {
    countReport,
    MAX_REPORTS_PER_MINUTE,
    REPORT_LIMIT_DURATION_MS,
} from '../../src/devices/reportLimit.js';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../../src/time.js';
import { createSite, readDevice } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';
import { countStateRequests, pairGate, readAlertTypes, readProblemMessages } from './fixtures.js';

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
