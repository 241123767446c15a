import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '../../src/commands/sendCommand.js';
import { pairDevice, readDevice, readEvents } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';
import { createArmedSite, createRule, readRules } from './ruleFixtures.js';

const server = useTestServer();

async function createSiteWithRule(ruleFields) {
    const site = await createArmedSite(server);
    return { ...site, rule: await createRule(site, ruleFields) };
}

const getRecorderActions = (site) => server.deviceNetwork.getActions(site.recorder);

async function openPadlockAsMember({ admin, padlock }) {
    await admin.post(`${padlock.path}/commands`, { action: 'open' });
    await server.deviceNetwork.confirmLastCommand(padlock);
}

async function addSirenOnDisarm(site) {
    const siren = await pairDevice(server, site, { type: 'ioController', state: 'off' });
    await createRule(site, {
        triggerDeviceId: site.recorder.id,
        triggerEvent: 'disarmed',
        targetDeviceId: siren.id,
        action: 'on',
    });
    return siren;
}

test('the feed credits the result to the rule and its trigger', async () => {
    const site = await createSiteWithRule();

    await server.deviceNetwork.report(site.padlock, 'open');
    await server.deviceNetwork.confirmLastCommand(site.recorder);

    const [{ source, details }] = await readEvents(site, 'stateChanged');
    assert.equal(source, 'rule');
    assert.deepEqual(details, {
        state: 'disarmed',
        triggerDeviceName: 'padlock',
        triggerState: 'open',
    });
});

test('a rule records its last run', async () => {
    const site = await createSiteWithRule();

    await server.deviceNetwork.report(site.padlock, 'open');

    assert.equal((await readRules(site))[0].lastRunAt, START_TIME.toISOString());
});

test('a disabled rule does not fire', async () => {
    const site = await createSiteWithRule();
    await site.admin.patch(site.rule.path, { enabled: false });

    await server.deviceNetwork.report(site.padlock, 'open');

    assert.deepEqual(await getRecorderActions(site), []);
});

test('authorizedOpen fires when a member opens the lock', async () => {
    const site = await createSiteWithRule({ triggerEvent: 'authorizedOpen' });

    await openPadlockAsMember(site);

    assert.deepEqual(await getRecorderActions(site), ['disarm']);
});

test('authorizedOpen fires when a code opens the lock', async () => {
    const site = await createSiteWithRule({ triggerEvent: 'authorizedOpen' });
    const { body } = await site.admin.post(`${site.path}/access-codes`, {
        lockId: site.padlock.id,
        validFrom: START_TIME,
        validTo: '2027-01-12T12:00:00Z',
    });

    const attempt = { code: body.code, attemptedAt: START_TIME };
    await server.deviceNetwork.publish(site.padlock, 'code-attempt', attempt);
    await server.deviceNetwork.confirmLastCommand(site.padlock);

    assert.deepEqual(await getRecorderActions(site), ['disarm']);
});

test('authorizedOpen does not fire for an opening without a command', async () => {
    const site = await createSiteWithRule({ triggerEvent: 'authorizedOpen' });

    await server.deviceNetwork.report(site.padlock, 'open');

    assert.deepEqual(await getRecorderActions(site), []);
});

test('rules on open and authorizedOpen send one target one command', async () => {
    const site = await createSiteWithRule();
    await createRule(site, { triggerEvent: 'authorizedOpen' });

    await openPadlockAsMember(site);

    assert.deepEqual(await getRecorderActions(site), ['disarm']);
});

for (const delayMs of [0, COMMAND_TIMEOUT_MS]) {
    test(`a rule's result after ${delayMs} ms fires no further rule`, async () => {
        const site = await createSiteWithRule();
        const siren = await addSirenOnDisarm(site);
        await server.deviceNetwork.report(site.padlock, 'open');

        await server.advanceTime(delayMs);
        await server.deviceNetwork.confirmLastCommand(site.recorder);

        assert.deepEqual(await server.deviceNetwork.getActions(siren), []);
    });
}

test('a report that is delivered twice fires a rule once', async () => {
    const site = await createSiteWithRule();
    const reportId = randomUUID();

    await server.deviceNetwork.report(site.padlock, 'open', { reportId });
    await server.deviceNetwork.report(site.padlock, 'closed');
    await server.deviceNetwork.report(site.padlock, 'open', { reportId });

    assert.deepEqual(await getRecorderActions(site), ['disarm']);
});

test('a retained open report at start leaves the site armed', async () => {
    const site = await createArmedSite(server);
    const serial = 'PL-RETAINED';
    const report = { reportId: randomUUID(), reportedAt: server.getNow(), state: 'open' };
    await server.deviceNetwork.publish({ serial }, 'report', report, { retain: true });
    const padlock = await pairDevice(server, site, { type: 'padlock', serial, state: 'closed' });
    await createRule(site, { triggerDeviceId: padlock.id });

    await server.restartConsumer();
    // A site's messages are handled in order, so this one follows the retained report.
    await server.deviceNetwork.report(site.padlock, 'closed');

    assert.deepEqual(await getRecorderActions(site), []);
});

const NON_TRIGGERING_REPORT_FIELDS = {
    'a snapshot after a reconnect': { isSnapshot: true },
    'a report from five hours ago': { reportedAt: '2027-01-11T07:00:00Z' },
    'a report from a clock that is an hour fast': { reportedAt: '2027-01-11T13:00:00Z' },
    'a forced lock': { faultType: 'forced' },
};

for (const [title, fields] of Object.entries(NON_TRIGGERING_REPORT_FIELDS)) {
    test(`${title} shows the lock open and fires no rule`, async () => {
        const site = await createSiteWithRule();

        await server.deviceNetwork.report(site.padlock, 'open', fields);

        assert.equal((await readDevice(site, site.padlock)).state, 'open');
        assert.deepEqual(await getRecorderActions(site), []);
    });
}
