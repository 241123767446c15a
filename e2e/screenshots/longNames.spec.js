import { createApiClient } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { LONG_DEVICE_NAME, LONG_EMAIL, LONG_SITE_NAME } from '../support/longNames';

/** Renames Yard A and its main gate, and makes `LONG_EMAIL` an admin there. */
async function applyLongNames(stack) {
    const api = await createApiClient(stack, 'admin');
    const sitePath = await api.findPath('/sites', 'Yard A');
    const devicePath = await api.findPath(`${sitePath}/devices`, 'Main gate');
    await api.sendRequest('PATCH', sitePath, { name: LONG_SITE_NAME });
    await api.sendRequest('PATCH', devicePath, { name: LONG_DEVICE_NAME });
    await api.sendRequest('POST', `${sitePath}/invitations`, { email: LONG_EMAIL, level: 'admin' });
}

test.beforeEach(({ stack }) => applyLongNames(stack));

test('a site and a lock with long names', async ({ phone, page }) => {
    await phone.signInToSite(LONG_EMAIL, LONG_SITE_NAME);
    await phone.getButton('Arm').click();
    await expect(phone.getHeading('Armed')).toBeVisible();
    await phone.getButton(`Open ${LONG_DEVICE_NAME}`).click();
    await captureScreen(phone, 'long-open-dialog');

    await phone.getButton('Open').click();
    await expect(phone.getHeading('Disarmed')).toBeVisible();
    await captureScreen(phone, 'long-control');

    await phone.getButton('Generate code').click();
    await captureScreen(phone, 'long-code-generator');

    await phone.getButton('Close sheet').click();
    await phone.getButton(`${LONG_DEVICE_NAME}, Open`).click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await captureScreen(phone, 'long-device');

    await phone.getButton('Back').click();
    await phone.getButton('Back').click();
    await captureScreen(phone, 'long-sites');

    await phone.openTab('Events');
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await captureScreen(phone, 'long-events');

    await phone.chooseOption('Device', LONG_DEVICE_NAME);
    await captureScreen(phone, 'long-events-filtered');
});

test('a member with a long name', async ({ phone }) => {
    await phone.signIn(LONG_EMAIL);
    await phone.openTab('Settings');
    await expect(phone.getSwitch('Flood')).toBeEnabled();
    await captureScreen(phone, 'long-settings');

    await phone.openTab('Sites');
    await phone.openSite(LONG_SITE_NAME);
    await phone.openMenuItem('Users');
    await expect(phone.getRow('(you)')).toBeVisible();
    await captureScreen(phone, 'long-users');

    await phone.getRow('(you)').click();
    await captureScreen(phone, 'long-member');

    await phone.getButton('Close sheet').click();
    await phone.getRow('Tom Okafor').click();
    await captureScreen(phone, 'long-keyholder');
});
