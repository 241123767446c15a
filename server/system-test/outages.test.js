import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { addMilliseconds } from '../src/time.js';
import { connectSocket } from '../test/support/connectSocket.js';
import { createApiClient, readHealth } from './support/apiClient.js';
import { startSiteFixture } from './support/siteFixture.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { waitForCondition } from './support/waitForCondition.js';

const OUTAGE_DURATION_MS = 10_000;
const POSTGRES_PORT = 5432;

/** Starts a server whose link in the setting `settingName` passes through a proxy. */
async function startProxiedFixture(testContext, settingName) {
    const fixture = await startSiteFixture(testContext);
    const { system, admin, lock } = fixture;
    const proxy = system.addService(
        await startTcpProxy(system.environment[settingName], POSTGRES_PORT),
    );
    const instance = await system.startLeader({ [settingName]: proxy.url });
    const api = createApiClient(instance, admin);

    return {
        ...fixture,
        instance,
        api,
        requestOpen: (fields) => api.post(`${lock.path}/commands`, { action: 'open', ...fields }),
        waitForHealth: (isMatch) =>
            waitForCondition(async () => isMatch(await readHealth(instance))),
        /** Keeps the proxy's `fault` for 10 s, and at least until `runChecks` has finished. */
        async runOutage(fault, runChecks) {
            proxy[fault]();
            await Promise.all([runChecks(), delay(OUTAGE_DURATION_MS)]);
            proxy.restore();
        },
    };
}

/** The server is healthy, has the report that the outage delayed, and delivers a new command. */
async function assertRecovery({ instance, api, site, fleet, floodSensor, recorder, ...fixture }) {
    await fixture.waitForHealth(({ status }) => status === 200);
    await fixture.waitForState(instance, floodSensor, 'wet');
    await api.post(`${site.path}/cctv-commands`, { action: 'disarm' });
    await fixture.waitForState(instance, recorder, 'disarmed');
    assert.deepEqual(
        fleet.executedCommands.map(({ action }) => action),
        ['disarm'],
    );
}

describe('an outage of 10 s', { concurrency: true }, () => {
    for (const fault of ['cut', 'blackHole']) {
        test(`of PostgreSQL (${fault}) answers 503, opens no lock and loses no report`, async (testContext) => {
            const fixture = await startProxiedFixture(testContext, 'DATABASE_URL');
            const { instance, admin, fleet, floodSensor } = fixture;
            const phone = await connectSocket(instance, admin);

            await fixture.runOutage(fault, async () => {
                await fleet.sendReport(floodSensor, 'wet');
                const [response, health] = await Promise.all([
                    fixture.requestOpen(),
                    readHealth(instance),
                ]);
                assert.deepEqual([response.status, response.body.errorCode], [503, 'unavailable']);
                assert.deepEqual([health.status, health.body.isDatabaseConnected], [503, false]);
                await waitForCondition(() => phone.socket.disconnected);
            });

            await assertRecovery(fixture);
            await phone.waitForPayload('site:cctv', ({ cctvState }) => cctvState === 'disarmed');
        });
    }

    test('of the broker (cut) fails a command at once, and never sends it', async (testContext) => {
        const fixture = await startProxiedFixture(testContext, 'MQTT_URL');
        const { fleet, floodSensor } = fixture;

        await fixture.runOutage('cut', async () => {
            await fleet.sendReport(floodSensor, 'wet');
            await fixture.waitForHealth(
                ({ status, body }) => status === 503 && !body.isBrokerConnected,
            );
            const { body: command } = await fixture.requestOpen();
            assert.equal(command.status, 'failed');
            assert.equal(command.errorMessage, 'The server cannot reach devices right now.');
        });

        await assertRecovery(fixture);
    });

    test('of the broker (blackHole) opens no lock with a command that it delayed', async (testContext) => {
        const fixture = await startProxiedFixture(testContext, 'MQTT_URL');
        const { fleet, floodSensor } = fixture;

        await fixture.runOutage('blackHole', async () => {
            const expiresAt = addMilliseconds(new Date(), OUTAGE_DURATION_MS / 2);
            assert.equal((await fixture.requestOpen({ expiresAt })).status, 201);
            await fleet.sendReport(floodSensor, 'wet');
            await fixture.waitForHealth(
                ({ status, body }) => status === 503 && !body.isBrokerConnected,
            );
        });

        await assertRecovery(fixture);
    });

    test('of SMTP stops nothing else, and delays the alert mail', async (testContext) => {
        const fixture = await startProxiedFixture(testContext, 'SMTP_URL');
        const { system, fleet, floodSensor } = fixture;

        await fixture.runOutage('cut', async () => {
            await fleet.sendReport(floodSensor, 'wet');
            await fixture.waitForHealth(({ body }) => body.hasFailingMail);
            await assertRecovery(fixture);
        });

        await fixture.waitForHealth(({ body }) => !body.hasFailingMail);
        assert.equal(system.inbox.getMessages().length, 1);
    });
});
