import { expect, test } from '../support/fixtures';
import { chooseRuleClause } from '../support/rules';

test('check 4: an opening padlock disarms the CCTV by rule', async ({ phone, page, stack }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await expect(phone.getHeading('Armed')).toBeVisible();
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

    await expect(phone.getHeading('Disarmed')).toBeVisible();
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(
        page.getByRole('listitem').filter({ hasText: 'Rule · Quay gate opened' }),
    ).toContainText('CCTV disarmed');
});
