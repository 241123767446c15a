import { captureScreen, captureLoadingAndError } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('events', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openTab('Events');
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await captureScreen(phone, 'events');

    await phone.getButton('Site: All sites').click();
    await captureScreen(phone, 'events-filter');

    await page.getByRole('radio', { name: 'Yard A' }).click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await captureScreen(phone, 'events-site');

    await phone.getButton('Device: All devices').click();
    await captureScreen(phone, 'events-device-filter');

    await phone.getButton('Close sheet').click();
    await phone.goOffline();
    await captureScreen(phone, 'events-offline');
});

test('events while loading and after a failure', async ({ phone, stack }) => {
    await phone.signIn('admin');
    await captureLoadingAndError(phone, {
        name: 'events',
        url: `${stack.apiUrl}/events*`,
        openScreen: () => phone.openTab('Events'),
    });
    await expect(phone.page.getByRole('listitem').first()).toBeVisible();
});

test('no events', async ({ phone }) => {
    await phone.signIn('newAdmin');
    await phone.openTab('Events');
    await expect(phone.getText('Nothing has happened yet')).toBeVisible();
    await captureScreen(phone, 'events-empty');
});
