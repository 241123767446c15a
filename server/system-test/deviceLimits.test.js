import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { times } from 'lodash-es';
import { MAX_MESSAGES_PER_MINUTE } from '../src/device-link/createMessageLimiter.js';
import { getDeviceTopic, MAX_MESSAGE_BYTES } from '../src/device-link/protocol.js';
import { MAX_REPORTS_PER_MINUTE } from '../src/devices/reportLimit.js';
import { createApiClient } from './support/apiClient.js';
import { insertAdmin, insertSite } from './support/records.js';
import { startSystem } from './support/system.js';
import { waitForCondition } from './support/waitForCondition.js';

const FLOOD_MESSAGE_COUNT = 3000;
// Background tasks can add a few transactions of their own.
const BACKGROUND_TRANSACTION_COUNT = 10;

let system;
let admin;
let api;
let fleet;

before(async () => {
    system = await startSystem();
    admin = await insertAdmin(system.context);
    api = createApiClient(await system.startLeader(), admin);
    fleet = await system.connectFleet();
});

after(() => system.stop());

const insertLockSite = () => insertSite(system.context, admin, [{ type: 'padlock' }]);
const createReport = (state, fields) =>
    JSON.stringify({ reportId: randomUUID(), reportedAt: new Date(), state, ...fields });

/**
 * Publishes `payloads` as one lock, then a report from another site, and waits for that report.
 * Returns the number of transactions on the first site that it had to wait for.
 */
async function countBlockingTransactions(messageType, payloads) {
    const site = await insertLockSite();
    const [otherLock] = (await insertLockSite()).devices;
    const readVersion = async () => (await api.get(site.path)).body.stateVersion;
    const initialVersion = await readVersion();

    const topic = getDeviceTopic(site.devices[0].serial, messageType);
    await Promise.all(
        payloads.map((payload) => fleet.client.publishAsync(topic, payload, { qos: 1 })),
    );
    await fleet.sendReport(otherLock, 'open');
    await waitForCondition(async () => (await api.get(otherLock.path)).body.state === 'open');
    return (await readVersion()) - initialVersion;
}

test('malformed and oversized reports change nothing and block nothing', async () => {
    const payloads = [
        '{"state":',
        createReport('ajar'),
        createReport('open', { padding: 'x'.repeat(MAX_MESSAGE_BYTES) }),
    ];

    assert.equal(await countBlockingTransactions('report', payloads), 0);
});

for (const [messageType, limit, createPayload] of [
    ['report', MAX_REPORTS_PER_MINUTE, (index) => createReport(index % 2 ? 'closed' : 'open')],
    ['availability', MAX_MESSAGES_PER_MINUTE, () => 'offline'],
    [
        'code-attempt',
        MAX_MESSAGES_PER_MINUTE,
        (index) => JSON.stringify({ code: String(index), attemptedAt: new Date() }),
    ],
    ['heartbeat', 0, () => JSON.stringify({ sentAt: new Date() })],
]) {
    test(`a flood of ${messageType} messages costs other sites no more than its limit`, async () => {
        const payloads = times(FLOOD_MESSAGE_COUNT, createPayload);

        const transactionCount = await countBlockingTransactions(messageType, payloads);

        assert.ok(
            transactionCount <= limit + BACKGROUND_TRANSACTION_COUNT,
            `${transactionCount} transactions`,
        );
    });
}
