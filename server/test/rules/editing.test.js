import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_RULE_COUNT } from '../../src/rules/rules.js';
import { pairDevice, readEvents } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { createArmedSite, createRule, postRule, readRules } from './ruleFixtures.js';

const server = useTestServer();

const getRefusal = ({ status, body }) => [status, body.field];

test('a device cannot be both trigger and target', async () => {
    const site = await createArmedSite(server);

    const response = await postRule(site, { targetDeviceId: site.padlock.id, action: 'close' });

    assert.deepEqual(getRefusal(response), [400, 'targetDeviceId']);
});

test('the trigger event must suit the trigger device', async () => {
    const site = await createArmedSite(server);

    const response = await postRule(site, { triggerEvent: 'wet' });

    assert.deepEqual(getRefusal(response), [400, 'triggerEvent']);
});

test('only a lock has authorizedOpen', async () => {
    const site = await createArmedSite(server);
    const sensor = await pairDevice(server, site, { type: 'contactSensor' });

    const response = await postRule(site, {
        triggerDeviceId: sensor.id,
        triggerEvent: 'authorizedOpen',
    });

    assert.deepEqual(getRefusal(response), [400, 'triggerEvent']);
});

test('the action must suit the target device', async () => {
    const site = await createArmedSite(server);

    assert.deepEqual(getRefusal(await postRule(site, { action: 'open' })), [400, 'action']);
});

test("another site's device is refused", async () => {
    const site = await createArmedSite(server);
    const otherSite = await createArmedSite(server);

    const response = await postRule(site, { targetDeviceId: otherSite.recorder.id });

    assert.deepEqual(getRefusal(response), [400, 'targetDeviceId']);
});

test('a duplicate rule is refused', async () => {
    const site = await createArmedSite(server);
    await createRule(site);

    assert.equal((await postRule(site)).body.message, 'This rule already exists.');
});

for (const triggerEvent of ['open', 'authorizedOpen']) {
    test(`a rule on ${triggerEvent} cannot oppose a rule on open, even a disabled one`, async () => {
        const site = await createArmedSite(server);
        await createRule(site, { enabled: false });

        const response = await postRule(site, { triggerEvent, action: 'arm' });

        assert.deepEqual(getRefusal(response), [409, 'action']);
    });
}

test('an edit cannot make a rule oppose another', async () => {
    const site = await createArmedSite(server);
    await createRule(site, { triggerEvent: 'authorizedOpen' });
    const rule = await createRule(site, { triggerEvent: 'closed', action: 'arm' });

    const response = await site.admin.patch(rule.path, { triggerEvent: 'open' });

    assert.deepEqual(getRefusal(response), [409, 'action']);
});

test('an edit of a disabled rule leaves it disabled', async () => {
    const site = await createArmedSite(server);
    const rule = await createRule(site, { enabled: false });

    await site.admin.patch(rule.path, { action: 'arm' });

    const [{ action, enabled }] = await readRules(site);
    assert.deepEqual([action, enabled], ['arm', false]);
});

test('a rule past the limit is refused', async () => {
    const site = await createArmedSite(server);
    for (let index = 0; index < MAX_RULE_COUNT / 2; index += 1) {
        const sensor = await pairDevice(server, site, { type: 'contactSensor' });
        await createRule(site, { triggerDeviceId: sensor.id, triggerEvent: 'open' });
        await createRule(site, { triggerDeviceId: sensor.id, triggerEvent: 'closed' });
    }

    assert.equal((await postRule(site)).body.message, 'A site can have up to 100 rules.');
});

test('the feed describes a deleted rule', async () => {
    const site = await createArmedSite(server);
    const rule = await createRule(site);

    await site.admin.delete(rule.path);

    const [{ details }] = await readEvents(site, 'ruleDeleted');
    assert.deepEqual(details, {
        triggerDeviceName: 'padlock',
        triggerEvent: 'open',
        targetDeviceName: 'cctv',
        action: 'disarm',
    });
});

for (const deviceKey of ['padlock', 'recorder']) {
    test(`deleting the ${deviceKey} deletes its rule`, async () => {
        const site = await createArmedSite(server);
        await createRule(site);

        await site.admin.delete(site[deviceKey].path);

        assert.deepEqual(await readRules(site), []);
    });
}
