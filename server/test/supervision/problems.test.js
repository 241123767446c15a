import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCause, SCHEDULE_CAUSE, SENSOR_CAUSE } from '../../src/events/causes.js';
import { pairDevice } from '../../src/devices/pairDevice.js';
import { updateDevice } from '../../src/devices/siteDevices.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { superviseSite } from '../../src/supervision/superviseSite.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { connectSocket } from '../support/connectSocket.js';
import { createSite } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';
import {
    createSiteInArmedHours,
    createSiteWithRecorder,
    pairGate,
    readAlertTypes,
    readProblemMessages,
    runCctvCommand,
} from './supervisionFixtures.js';

const server = useTestServer();

const LONG_NAME = '𠮷'.repeat(60);
const RECORDER_FAULTS = [
    { automaticArm: { cause: SCHEDULE_CAUSE, requestedAt: START_TIME, hasFailed: true } },
    { disarm: { at: START_TIME, cause: SENSOR_CAUSE } },
    { disarm: { at: START_TIME, cause: createManualCause({ id: null, displayName: LONG_NAME }) } },
    { state: 'disarmed' },
    { state: 'armed' },
];

function getFaults(index) {
    if (index < RECORDER_FAULTS.length) return RECORDER_FAULTS[index];
    if (index === RECORDER_FAULTS.length) return { state: 'wet', isImportant: true };
    return {
        state: 'open',
        faultType: index % 2 === 0 ? 'forced' : 'jammed',
        battery: 1,
        offlineSince: START_TIME,
        isClockWrong: true,
        reportsLimitedUntil: new Date('2027-01-12T00:00:00Z'),
    };
}

async function pairFaultyDevices(transaction) {
    Object.assign(transaction.site, {
        scheduledCctvState: 'armed',
        scheduledCctvStateAt: START_TIME,
    });
    for (let index = 0; index < 200; index += 1) {
        const type = index < RECORDER_FAULTS.length ? 'cctv' : 'padlock';
        const input = { serial: `LARGE-${index}`, type, name: LONG_NAME };
        updateDevice(
            transaction,
            await pairDevice(transaction, input, SENSOR_CAUSE),
            getFaults(index),
        );
    }
}

async function openGateOnSite(cctvState) {
    const fixture = await createSiteWithRecorder(server, cctvState);
    return { ...fixture, gate: await pairGate(server, fixture.site, { state: 'open' }) };
}

for (const [faultType, message] of [
    ['forced', 'Gate was forced'],
    ['jammed', 'Gate is jammed'],
]) {
    test(`a ${faultType} lock is a problem and alerts at once`, async () => {
        const { site, gate } = await openGateOnSite('disarmed');

        await server.deviceNetwork.report(gate, 'open', { faultType });

        assert.deepEqual(await readProblemMessages(site), [message]);
        assert.deepEqual(await readAlertTypes(server, site), ['lockFault']);
    });
}

test('an entrance that is open for 15 minutes on an armed site alerts', async () => {
    const { site } = await openGateOnSite('armed');
    await server.advanceTime(15 * MINUTE_MS - 1);
    assert.deepEqual(await readProblemMessages(site), []);

    await server.advanceTime(1);

    assert.deepEqual(await readProblemMessages(site), ['Gate was left open']);
    assert.deepEqual(await readAlertTypes(server, site), ['entranceLeftOpen']);
});

test('the time before arming does not count for an open entrance', async () => {
    const fixture = await openGateOnSite('disarmed');
    await server.advanceTime(HOUR_MS);

    await runCctvCommand(server, fixture, 'arm');
    await server.advanceTime(14 * MINUTE_MS);

    assert.deepEqual(await readProblemMessages(fixture.site), []);
});

test('closing the entrance clears the problem', async () => {
    const { site, gate } = await openGateOnSite('armed');
    await server.advanceTime(HOUR_MS);

    await server.deviceNetwork.report(gate, 'closed');

    assert.deepEqual(await readProblemMessages(site), []);
});

test('site:cctv fits a notification with 200 faulty devices with long names', async () => {
    const site = await createSite(server, { name: LONG_NAME });
    await changeSite(server.context, site.id, pairFaultyDevices);
    const client = await connectSocket(server, site.admin);

    await server.advanceTime(15 * MINUTE_MS);

    const state = await client.waitForPayload(
        'site:cctv',
        ({ problems }) => problems.length === 12,
    );
    assert.ok(Buffer.byteLength(JSON.stringify(state)) < 6000);
});

test('supervision runs no query when it has no alert to raise', async (testContext) => {
    const fixture = await createSiteInArmedHours(server);
    await runCctvCommand(server, fixture, 'disarm');

    const queryCount = await changeSite(server.context, fixture.site.id, async (transaction) => {
        const query = testContext.mock.method(transaction.client, 'query');
        await superviseSite(transaction);
        return query.mock.callCount();
    });

    assert.equal(queryCount, 0);
});
