import { capture } from '../support/capture';
import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { expect, test } from '../support/fixtures';
import { chooseRuleClause } from '../support/scheduleSteps';

const LONG_NAME = 'North perimeter vehicle gate beside the weighbridge and wash';

test('rules', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openSite('Yard A');
    await phone.getButton('Open Main gate').click();
    await phone.getButton('Open').click();
    await phone.openMenuItem('Rules');
    await expect(page.getByText('Last ran')).toBeVisible();
    await capture(phone, 'rules');

    await page.getByRole('button', { name: 'When Main gate is opened' }).click();
    await page.getByRole('radio', { name: 'Opens', exact: true }).click();
    await capture(phone, 'rule-edit');
});

test('rules with a long name', async ({ phone, page, stack }) => {
    await stack.context.pool.query("UPDATE devices SET name = $1 WHERE serial = 'PL-1001'", [
        LONG_NAME,
    ]);
    await phone.signIn('admin');
    await phone.openSite('Yard A');
    await phone.openMenuItem('Rules');
    await expect(phone.getText('Has not run yet')).toBeVisible();
    await capture(phone, 'rules-long-name');

    await phone.getButton('Add rule').click();
    await chooseRuleClause(phone, 'Trigger device', { deviceName: LONG_NAME, valueLabel: 'Opens' });
    await chooseRuleClause(phone, 'Target device', { deviceName: 'CCTV', valueLabel: 'Arm' });
    await phone.getButton('Save rule').click();
    await expect(page.getByText('Another rule does the opposite')).toBeVisible();
    await capture(phone, 'rule-conflict');
});

test('rules of a new site', async ({ phone }) => {
    await phone.signIn('admin');
    await phone.openSite('Harbour Storage');
    await captureLoadingAndError(phone, { menuItem: 'Rules', url: '**/sites/*/rules' });
    await expect(phone.getText('No rules yet')).toBeVisible();
    await capture(phone, 'rules-empty');

    await phone.getButton('Add the first rule').click();
    await phone.getButton('Save rule').click();
    await capture(phone, 'rule-new');
});
