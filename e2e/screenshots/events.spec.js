import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('events', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openTab('Events');
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await capture(phone, 'events');

    await phone.getButton('Site: All sites').click();
    await capture(phone, 'events-filter');

    await page.getByRole('radio', { name: 'Yard A' }).click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await capture(phone, 'events-site');
});

test('no events', async ({ phone }) => {
    await phone.signIn('newAdmin');
    await phone.openTab('Events');
    await expect(phone.getText('Nothing has happened yet')).toBeVisible();
    await capture(phone, 'events-empty');
});
