import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { chunk, times } from 'lodash-es';
import { addMilliseconds } from '../src/time.js';
import { createApiClient } from './support/apiClient.js';
import { readFeed } from './support/readFeed.js';
import { countRows, createSerial, insertAdmin, insertSite } from './support/records.js';
import { startSystem } from './support/system.js';
import { waitForCondition } from './support/waitForCondition.js';

const LOCK_SERIALS = times(100, createSerial);
const LOCKS_PER_SITE = 10;
const REPORTS_PER_LOCK = 20;
const REPORT_COUNT = LOCK_SERIALS.length * REPORTS_PER_LOCK;
const KILL_AFTER_REPORT_COUNTS = [300, 900];

let system;
let api;
let reports;
const sites = [];
const reportCountsAtKill = [];

async function insertSites(admin) {
    for (const serials of chunk(LOCK_SERIALS, LOCKS_PER_SITE)) {
        const lockInputs = serials.map((serial) => ({ type: 'padlock', serial }));
        const site = await insertSite(system.context, admin, [{ type: 'cctv' }, ...lockInputs]);
        sites.push({ ...site, locks: site.devices.slice(1) });
    }
}

function countRecordedReports() {
    const fromClause = "events WHERE device_type = 'padlock' AND at >= $1";
    return countRows(system.context, fromClause, [reports[0].at]);
}

async function sendReports(deviceClient, serial) {
    for (const { state, at } of reports) {
        await deviceClient.sendReport({ serial }, state, { reportedAt: at });
    }
}

before(async () => {
    system = await startSystem({ serials: LOCK_SERIALS });
    const admin = await insertAdmin(system.context);
    await insertSites(admin);
    // An event takes its report's time, which therefore identifies the report.
    const firstReportedAt = new Date();
    reports = times(REPORTS_PER_LOCK, (index) => ({
        state: index % 2 === 0 ? 'open' : 'closed',
        at: addMilliseconds(firstReportedAt, index).toISOString(),
    }));
    const deviceClients = await Promise.all(
        LOCK_SERIALS.map((serial) => system.connectDevice(serial)),
    );
    let instance = await system.startLeader();
    // No recorder is connected, so these commands are pending at each SIGKILL.
    for (const site of sites) {
        await createApiClient(instance, admin).post(`${site.path}/cctv-commands`, {
            action: 'disarm',
        });
    }

    const publications = deviceClients.map((client, index) =>
        sendReports(client, LOCK_SERIALS[index]),
    );
    for (const reportCount of KILL_AFTER_REPORT_COUNTS) {
        await waitForCondition(async () => (await countRecordedReports()) >= reportCount);
        await instance.stop();
        reportCountsAtKill.push(await countRecordedReports());
        instance = await system.startInstance();
    }
    await Promise.all(publications);
    await waitForCondition(async () => (await countRecordedReports()) >= REPORT_COUNT);
    api = createApiClient(instance, admin);
});

after(() => system.stop());

test('after SIGKILL under load, each report is in the feed once and in order', async () => {
    assert.ok(reportCountsAtKill[0] < REPORT_COUNT, 'SIGKILL came after the last report');
    for (const site of sites) {
        const events = (await readFeed(api, site)).filter(({ at }) => at >= reports[0].at);
        for (const lock of site.locks) {
            const lockEvents = events.filter(({ deviceId }) => deviceId === lock.id);
            assert.deepEqual(
                lockEvents.map(({ details, at }) => ({ state: details.state, at })),
                reports,
            );
        }
    }
});

test('after SIGKILL under load, no command stays sent', async () => {
    const countCommands = (status) =>
        countRows(system.context, 'commands WHERE status = $1', [status]);

    await waitForCondition(async () => (await countCommands('sent')) === 0);

    assert.equal(await countCommands('timeout'), sites.length);
});
