import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press } from '../support/interactions';
import { buildDevice, buildEvent, buildRecorder, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const RULE_SENTENCE = 'When Main gate opens, disarm CCTV';

async function openRules({ level, hasRule = true, handlers } = {}) {
    const site = buildSite({ level, cctvState: 'armed', armedCctvCount: 1 });
    const padlock = buildDevice(site);
    const recorder = buildRecorder(site);
    const sensor = buildDevice(site, { type: 'floodSensor', name: 'Pump room', state: 'dry' });
    const rule = {
        id: randomUUID(),
        siteId: site.id,
        triggerDeviceId: padlock.id,
        triggerEvent: 'open',
        targetDeviceId: recorder.id,
        action: 'disarm',
        enabled: true,
        lastRunAt: null,
    };
    const rules = hasRule ? [rule] : [];
    const { backend } = await renderApp({
        path: `/sites/${site.id}/rules`,
        sites: [site],
        devices: [padlock, recorder, sensor],
        handlers: {
            listRules: () => ({ items: rules }),
            addRule({ body }) {
                rules.push({ ...rule, ...body });
                return rules.at(-1);
            },
            updateRule: ({ body }) => Object.assign(rule, body),
            deleteRule: () => void rules.pop(),
            ...handlers,
        },
    });
    return { backend, site, recorder, rule };
}

async function chooseDevice(label, name) {
    await press(new RegExp(`^${label}`));
    await press(new RegExp(name), 'radio');
}

function announceRuleRun({ backend, site, recorder, rule }) {
    rule.lastRunAt = new Date().toISOString();
    backend.updateDevice(recorder, { state: 'disarmed' });
    backend.updateSite(site, { cctvState: 'disarmed', armedCctvCount: 0 });
    const details = { state: 'disarmed', triggerDeviceName: 'Main gate', triggerState: 'open' };
    backend.realtime.emitEvent(buildEvent(recorder, { source: 'rule', details }));
}

test('check 4: when a rule fires, the CCTV is disarmed and the feed credits the rule', async () => {
    const app = await openRules();
    await press('Back');
    await screen.findByRole('heading', { name: 'Armed' });

    announceRuleRun(app);

    expect(await screen.findByRole('heading', { name: 'Disarmed' })).toBeOnTheScreen();
    await press('Back');
    await press('Events', 'tab');
    expect(await screen.findByRole('listitem')).toHaveTextContent(
        /CCTV disarmed.*Rule · Main gate opened/,
    );
});

test('the last run updates live', async () => {
    const app = await openRules();
    await screen.findByText('Has not run yet');

    announceRuleRun(app);

    expect(await screen.findByText(/^Last ran/)).toBeOnTheScreen();
});

test('a new rule on a lock starts with the member or code trigger', async () => {
    await openRules({ hasRule: false });

    await press('Add the first rule');
    await chooseDevice('Trigger device', 'Main gate');
    await chooseDevice('Target device', 'CCTV');
    await press('Disarm', 'radio');
    await press('Save rule');

    const name = 'When Main gate is opened by a member or code, disarm CCTV';
    expect(await screen.findByRole('switch', { name })).toBeChecked();
});

test('neither the trigger device nor a sensor is offered as the target', async () => {
    await openRules({ hasRule: false });
    await press('Add rule');
    await chooseDevice('Trigger device', 'Main gate');

    await press(/^Target device/);

    expect(await screen.findByRole('radio', { name: /CCTV/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Main gate|Pump room/ })).not.toBeOnTheScreen();
});

test('making the target the trigger asks for another target', async () => {
    await openRules();
    await press(new RegExp(`^${RULE_SENTENCE}`));

    await chooseDevice('Trigger device', 'CCTV');
    await press('Save rule');

    expect(await screen.findByText('Choose a device.')).toBeOnTheScreen();
});

test('the editor warns that any opening would disarm', async () => {
    await openRules();

    await press(new RegExp(`^${RULE_SENTENCE}`));

    expect(await screen.findByText(/even an intruder/)).toBeOnTheScreen();
});

test('a conflict with another rule is shown', async () => {
    const message = 'Another rule does the opposite to CCTV when this happens.';
    const updateRule = createRefusalHandler(409, {
        errorCode: 'conflict',
        message,
        field: 'action',
    });
    await openRules({ handlers: { updateRule } });

    await press(new RegExp(`^${RULE_SENTENCE}`));
    await press('Arm', 'radio');
    await press('Save rule');

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a rule can be switched off', async () => {
    await openRules();

    await press(RULE_SENTENCE, 'switch');

    expect(await screen.findByText('Switched off')).toBeOnTheScreen();
});

test('deleting the last rule shows the empty state', async () => {
    await openRules();

    await press(new RegExp(`^${RULE_SENTENCE}`));
    await press('Delete rule');
    await press('Delete');

    expect(await screen.findByText('No rules yet')).toBeOnTheScreen();
});

test('a manager who reaches the rules can go back to Control', async () => {
    await openRules({ level: 'manager' });

    await press('Go back');

    expect(await screen.findByRole('button', { name: 'Site menu' })).toBeOnTheScreen();
});

test('a manager cannot open the rules', async () => {
    await openRules({ level: 'manager' });

    expect(await screen.findByText('Not available at your level')).toBeOnTheScreen();
});
