import { captureScreen, captureLoadingAndError } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { LONG_DEVICE_NAME } from '../support/longNames';
import { chooseRuleClause } from '../support/rules';

test('rules', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.openLock('Main gate');
    await phone.openMenuItem('Rules');
    await expect(page.getByText('Last ran')).toBeVisible();
    await captureScreen(phone, 'rules');

    await phone.getRow('When Main gate is opened').click();
    await page.getByRole('radio', { name: 'Opens', exact: true }).click();
    await captureScreen(phone, 'rule-edit');
});

test('rules with a long name', async ({ phone, page, stack }) => {
    await stack.context.pool.query("UPDATE devices SET name = $1 WHERE serial = 'PL-1001'", [
        LONG_DEVICE_NAME,
    ]);
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Rules');
    await expect(phone.getText('Has not run yet')).toBeVisible();
    await captureScreen(phone, 'rules-long-name');

    await phone.getButton('Add rule').click();
    await chooseRuleClause(phone, 'Trigger device', {
        deviceName: LONG_DEVICE_NAME,
        valueLabel: 'Opens',
    });
    await chooseRuleClause(phone, 'Target device', { deviceName: 'CCTV', valueLabel: 'Arm' });
    await phone.getButton('Save rule').click();
    await expect(page.getByText('Another rule does the opposite')).toBeVisible();
    await captureScreen(phone, 'rule-conflict');
});

test('rules of a new site', async ({ phone }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await captureLoadingAndError(phone, {
        name: 'rules',
        url: '**/sites/*/rules',
        openScreen: () => phone.openMenuItem('Rules'),
    });
    await expect(phone.getText('No rules yet')).toBeVisible();
    await captureScreen(phone, 'rules-empty');

    await phone.getButton('Add the first rule').click();
    await phone.getButton('Save rule').click();
    await captureScreen(phone, 'rule-new');
});
