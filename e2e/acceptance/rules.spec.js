import { expect, test } from '../support/fixtures';
import { chooseRuleClause } from '../support/scheduleSteps';

test('check 4: an opening padlock disarms the CCTV by rule', async ({ phone, page, stack }) => {
    await phone.signIn('admin');
    await phone.openSite('Harbour Storage');
    await expect(page.getByRole('heading', { name: 'Armed', exact: true })).toBeVisible();
    await phone.openMenuItem('Rules');
    await phone.getButton('Add rule').click();
    await chooseRuleClause(phone, 'Trigger device', {
        deviceName: 'Quay gate',
        valueLabel: 'Opens',
    });
    await chooseRuleClause(phone, 'Target device', { deviceName: 'CCTV', valueLabel: 'Disarm' });
    await phone.getButton('Save rule').click();
    await expect(phone.getText('Has not run yet')).toBeVisible();
    await phone.getButton('Back').click();

    await stack.simulator.setState('PL-1005', 'open');

    await expect(page.getByRole('heading', { name: 'Disarmed', exact: true })).toBeVisible();
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(
        page.getByRole('listitem').filter({ hasText: 'Rule · Quay gate opened' }),
    ).toContainText('CCTV disarmed');
});
