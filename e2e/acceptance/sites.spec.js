import { expect, test } from '../support/fixtures';

async function signInThroughProvider(phone, personName) {
    const popupOpened = phone.page.waitForEvent('popup');
    await phone.getButton('Sign in').click();
    await (await popupOpened).getByRole('button', { name: personName }).click();
}

test('check 1: a new admin signs in, sees no sites, and adds Yard A', async ({ phone, page }) => {
    await page.goto('/');
    await signInThroughProvider(phone, 'Alex Morgan');
    await expect(phone.getText('No sites yet – add one')).toBeVisible();

    await phone.getButton('Add site').first().click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Yard A');
    await phone.getButton('Save').click();

    await expect(page.getByRole('button', { name: 'Yard A' })).toContainText('Unknown');
});

test('a recorder paired by its typed serial reports its state', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openSite('Yard A');
    await phone.openMenuItem('Pair device');

    await page.getByLabel('Serial number').fill(' cctv-9001 ');
    await page.getByRole('textbox', { name: 'Name' }).fill('Rear cameras');
    await phone.getButton('Pair').click();

    await expect(phone.getButton('Rear cameras, Disarmed')).toBeVisible();
});

test('a deleted site leaves the list', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openSite('Yard A');
    await phone.openMenuItem('Edit site');

    await phone.getButton('Delete site').click();
    await phone.getButton('Delete').click();

    await expect(page.getByRole('button', { name: 'North Compound' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Yard A' })).toHaveCount(0);
});
