import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test("a keyholder's screens", async ({ phone }) => {
    await phone.signIn('keyholder');
    await expect(phone.getText('Yard A')).toBeVisible();
    await captureScreen(phone, 'keyholder-sites');

    await phone.openSite('Yard A');
    await expect(phone.getButton('Open Main gate')).toBeEnabled();
    await captureScreen(phone, 'keyholder-control');

    await phone.getButton('Site menu').click();
    await captureScreen(phone, 'keyholder-menu');
});

test('screens that a keyholder may not use', async ({ phone, page }) => {
    await phone.signInToSite('keyholder', 'Yard A');
    const siteUrl = page.url();
    for (const route of ['access-codes', 'edit', 'pair-device', 'rules', 'users']) {
        await page.goto(`${siteUrl}/${route}`);
        await expect(phone.getText('Not available at your level')).toBeVisible();
        await captureScreen(phone, `not-permitted-${route}`);
    }
});
