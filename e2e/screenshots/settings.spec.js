import { createApiClient } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('settings', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openTab('Settings');
    await expect(phone.getSwitch('Flood')).toBeEnabled();
    await captureScreen(phone, 'settings');

    await phone.getRow('Device trouble').click();
    await phone.getSwitch('Wrong clock').click();
    await captureScreen(phone, 'settings-group');
    await phone.getButton('Close sheet').click();

    await phone.getSwitch('Invert colours for Riverside Depot').click();
    await page.mouse.wheel(0, 2000);
    await captureScreen(phone, 'settings-foot');

    await phone.getButton('Test alerts').click();
    await phone.getSwitch('Permission granted').click();
    await captureScreen(phone, 'settings-test-alerts');

    await phone.getRow('Send a flood alert').click();
    await captureScreen(phone, 'alerts-banner');

    await phone.getButton('Dismiss alert').click();
    await phone.getButton('Sign out').scrollIntoViewIfNeeded();
    await captureScreen(phone, 'settings-denied');
});

test('settings with many sites', async ({ phone, page, stack }) => {
    const api = await createApiClient(stack, 'admin');
    for (let plotNumber = 1; plotNumber <= 8; plotNumber += 1) {
        await api.createSite(`Plot ${plotNumber}`);
    }
    await phone.signIn('admin');
    await phone.openTab('Settings');
    await phone.getRow('Choose a site').click();
    await captureScreen(phone, 'settings-site-chooser');

    await page.getByRole('radio', { name: 'Plot 2' }).click();
    await phone.getSwitch('Invert colours for Plot 2').click();
    await page.mouse.wheel(0, 2000);
    await captureScreen(phone, 'settings-many-sites');
});
