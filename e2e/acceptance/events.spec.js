import { expect, test } from '../support/fixtures';

test('the device filter asks for a site, and then shows one device', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openTab('Events');

    await phone.getButton('Device: All devices').click();
    await page.getByRole('radio', { name: 'Yard A' }).click();
    await page.getByRole('radio', { name: 'Floodlights' }).click();

    await expect(phone.getButton('Site: Yard A')).toBeVisible();
    await expect(page.getByRole('listitem').first()).toContainText('Floodlights');
    await expect(page.getByRole('listitem').filter({ hasNotText: 'Floodlights' })).toHaveCount(0);
});
