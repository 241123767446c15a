import { expect, test } from '../support/fixtures';

test('check 1: a new admin signs in, sees no sites, and adds Yard A', async ({ phone, page }) => {
    const providerPage = await phone.openProvider();
    await providerPage.getByRole('button', { name: 'Alex Morgan' }).click();
    await expect(phone.getText('No sites yet – add one')).toBeVisible();

    await phone.getButton('Add site').first().click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Yard A');
    await phone.getButton('Save').click();

    await expect(phone.getRow('Yard A')).toContainText('Unknown');
});

test('a recorder paired by its typed serial reports its state', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Pair device');

    await page.getByLabel('Serial number').fill(' cctv-9001 ');
    await page.getByRole('textbox', { name: 'Name' }).fill('Rear cameras');
    await phone.getButton('Pair').click();

    await expect(phone.getButton('Rear cameras, Disarmed')).toBeVisible();
});

test('a deleted site leaves the list', async ({ phone }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Edit site');

    await phone.getButton('Delete site').click();
    await phone.getButton('Delete').click();

    await expect(phone.getRow('North Compound')).toBeVisible();
    await expect(phone.getRow('Yard A')).toHaveCount(0);
});
