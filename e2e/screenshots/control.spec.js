import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('control', async ({ phone, page, stack }) => {
    await phone.signIn('admin');
    await phone.openSite('Yard A');
    await expect(phone.getButton('Open Main gate')).toBeEnabled();
    await capture(phone, 'control-disarmed');

    await stack.simulator.setState('KB-1001', 'open');
    await phone.getButton('Arm').click();
    await expect(phone.getButton('Disarm')).toBeVisible();
    await capture(phone, 'control');

    await phone.getButton('Site menu').click();
    await capture(phone, 'control-menu');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Open Main gate').click();
    await capture(phone, 'control-open-dialog');

    await phone.getButton('Cancel').click();
    await page.context().setOffline(true);
    await expect(phone.getText('Offline – showing last known states')).toBeVisible();
    await capture(phone, 'control-offline');
});

test('control with commands in flight', async ({ phone, stack }) => {
    await stack.simulator.setMode('CCTV-1001', 'silent');
    await stack.simulator.setMode('PL-1001', 'failing');
    await phone.signIn('keyholder');
    await phone.openSite('Yard A');
    await phone.getButton('Arm').click();
    await phone.getButton('Open Main gate').click();
    await phone.getButton('Open').click();
    await expect(phone.getText('Main gate did not open')).toBeVisible();
    await capture(phone, 'control-keyholder-pending');
});

test('devices', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openSite('Yard A');
    await phone.getButton('Main gate, Closed').click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await capture(phone, 'device');

    await phone.getButton('Edit device').click();
    await capture(phone, 'device-edit');

    await phone.getButton('Pair a new device').click();
    await page.getByRole('radio', { name: 'Contact sensor' }).click();
    await page.getByLabel('Serial number').fill('cs-1001');
    await page.getByRole('textbox', { name: 'Name' }).fill('Rear gate');
    await phone.getButton('Pair').click();
    await expect(page.getByText('already paired')).toBeVisible();
    await capture(phone, 'device-pair');
});
