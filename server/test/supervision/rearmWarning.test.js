import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/time.js';
import { addMember } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { createRearmingSite, pairGate, runCctvCommand } from './supervisionFixtures.js';

const WARNING_DELAY_MS = 25 * MINUTE_MS;

const server = useTestServer();

async function startAdminVisit() {
    const fixture = await createRearmingSite(server);
    await runCctvCommand(server, fixture, 'disarm');
    return fixture;
}

async function pairDisarmingGate({ site, recorder }) {
    const gate = await pairGate(server, site);
    await site.admin.post(`${site.path}/rules`, {
        triggerDeviceId: gate.id,
        triggerEvent: 'open',
        targetDeviceId: recorder.id,
        action: 'disarm',
    });
    return gate;
}

/** A new keyholder opens a gate whose rule disarms the site. Returns that keyholder. */
async function startKeyholderVisit(fixture) {
    const gate = await pairDisarmingGate(fixture);
    const keyholder = await addMember(server, fixture.site, { level: 'user', lockIds: [gate.id] });
    await keyholder.post(`${gate.path}/commands`, { action: 'open' });
    await server.deviceNetwork.confirmLastCommand(gate);
    await server.deviceNetwork.confirmLastCommand(fixture.recorder);
    return keyholder;
}

async function readWarnedUserIds() {
    const { rows } = await server.context.pool.query(
        "SELECT recipient_user_id FROM alerts WHERE type = 'rearmWarning' ORDER BY sequence_number",
    );
    return rows.map((row) => row.recipient_user_id);
}

test('nobody is warned earlier than five minutes before', async () => {
    await startAdminVisit();

    await server.advanceTime(WARNING_DELAY_MS - 1);

    assert.deepEqual(await readWarnedUserIds(), []);
});

test('whoever disarmed is warned once', async () => {
    const { site } = await startAdminVisit();

    await server.advanceTime(WARNING_DELAY_MS);
    await site.admin.patch(site.path, { name: 'Yard B' });

    assert.deepEqual(await readWarnedUserIds(), [site.admin.id]);
});

test('an extension brings a new warning', async () => {
    const { site } = await startAdminVisit();
    await server.advanceTime(WARNING_DELAY_MS);

    await site.admin.post(`${site.path}/rearm-extensions`);
    await server.advanceTime(30 * MINUTE_MS);

    assert.deepEqual(await readWarnedUserIds(), [site.admin.id, site.admin.id]);
});

test('the member whose opening fired the rule is warned, though two gates share a name', async () => {
    const fixture = await createRearmingSite(server);
    await pairGate(server, fixture.site);
    const keyholder = await startKeyholderVisit(fixture);

    await server.advanceTime(WARNING_DELAY_MS);

    assert.deepEqual(await readWarnedUserIds(), [keyholder.id]);
});

test('a member who arrives after the warning is warned too', async () => {
    const fixture = await startAdminVisit();
    await server.advanceTime(WARNING_DELAY_MS);

    const keyholder = await startKeyholderVisit(fixture);

    assert.deepEqual(await readWarnedUserIds(), [fixture.site.admin.id, keyholder.id]);
});

test("an opening by nobody known does not cancel the member's warning", async () => {
    const fixture = await startAdminVisit();
    await server.deviceNetwork.report(await pairDisarmingGate(fixture), 'open');
    await server.deviceNetwork.confirmLastCommand(fixture.recorder);

    await server.advanceTime(WARNING_DELAY_MS);

    assert.deepEqual(await readWarnedUserIds(), [fixture.site.admin.id]);
});
