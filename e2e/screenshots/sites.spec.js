import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { LONG_SITE_NAME } from '../support/longNames';

test('sign-in', async ({ phone, page }) => {
    await page.goto('/');
    await expect(phone.getButton('Sign in')).toBeVisible();
    await captureScreen(phone, 'sign-in');

    await page.route('**/auth/provider', (route) => route.abort());
    await phone.getButton('Sign in').click();
    await expect(phone.getButton('Try again')).toBeVisible();
    await captureScreen(phone, 'sign-in-error');
});

test('site list', async ({ phone }) => {
    await phone.signIn('admin');
    await expect(phone.getText('Yard A')).toBeVisible();
    await captureScreen(phone, 'sites');
});

test('site list while loading and after a failure', async ({ phone, page }) => {
    await page.route('**/sites', () => {});
    await phone.signIn('admin');
    await captureScreen(phone, 'sites-loading');

    await phone.goOffline();
    await expect(phone.getText('Could not load your sites')).toBeVisible();
    await captureScreen(phone, 'sites-error');
});

test('site list without an invitation', async ({ phone }) => {
    await phone.signIn('visitor@example.com');
    await expect(phone.getText('Ask for an invitation')).toBeVisible();
    await captureScreen(phone, 'sites-uninvited');
});

test('adding a site', async ({ phone, page }) => {
    await phone.signIn('newAdmin');
    await expect(phone.getText('No sites yet – add one')).toBeVisible();
    await captureScreen(phone, 'sites-empty');

    await phone.getButton('Add site').first().click();
    await phone.getButton('Save').click();
    await captureScreen(phone, 'site-form-error');

    await phone.getRow('Time zone').click();
    await captureScreen(phone, 'site-form-time-zone');

    await phone.getButton('Close sheet').click();
    await page.getByLabel('Name', { exact: true }).fill(LONG_SITE_NAME);
    await phone.getButton('Save').click();
    await phone.openSite(LONG_SITE_NAME);
    await expect(phone.getText('Pair your first device')).toBeVisible();
    await captureScreen(phone, 'control-empty');
});

test('editing a site', async ({ phone }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Edit site');
    await captureScreen(phone, 'site-form');

    await phone.getButton('Delete site').click();
    await captureScreen(phone, 'site-delete');
});
