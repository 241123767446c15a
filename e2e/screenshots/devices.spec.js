import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('device detail', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.getButton('Main gate, Closed').click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await captureScreen(phone, 'device');

    await phone.getButton('Edit device').click();
    await captureScreen(phone, 'device-edit');

    await phone.getButton('Delete device').click();
    await captureScreen(phone, 'device-delete');
});

test('a deleted device', async ({ phone, page }) => {
    await phone.signInToSite('keyholder', 'Yard A');
    await page.goto(`${page.url()}/devices/${crypto.randomUUID()}`);
    await expect(phone.getText('This device was deleted')).toBeVisible();
    await captureScreen(phone, 'device-deleted');
});

test('pairing', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Pair device');
    await captureScreen(phone, 'device-pair');

    await phone.getRow('Type: ').click();
    await captureScreen(phone, 'device-pair-type');

    await page.getByRole('radio', { name: 'Contact sensor' }).click();
    await page.getByLabel('Serial number').fill('cs-1001');
    await page.getByRole('textbox', { name: 'Name' }).fill('Rear gate');
    await phone.getButton('Pair').click();
    await expect(page.getByText('already paired')).toBeVisible();
    await captureScreen(phone, 'device-pair-error');

    await page.getByLabel('Serial number').fill('cs-7001');
    await phone.getButton('Pair').click();
    await phone.getButton('Rear gate, Not heard from yet').click();
    await expect(page.getByRole('listitem')).toBeVisible();
    await captureScreen(phone, 'device-unheard');
});
