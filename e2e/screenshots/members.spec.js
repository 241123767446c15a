import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { getRow, getSwitch, inviteToMainGate, openUsers, waitForMail } from '../support/members';

const LONG_EMAIL = 'alexandra.featherstonehaugh.cholmondeley@northumberland.example.com';

async function captureMail(phone, mail, name) {
    await phone.page.context().setOffline(false);
    await phone.page.route('/mail', (route) =>
        route.fulfill({ contentType: 'text/html', body: mail.html }),
    );
    await phone.page.goto('/mail');
    await capture(phone, name);
}

test('users', async ({ phone, page, stack }) => {
    await openUsers(phone, 'admin');
    await expect(getRow(phone, 'Tom Okafor')).toBeVisible();
    await capture(phone, 'users');

    for (const [rowText, name] of [
        ['Tom Okafor', 'users-keyholder'],
        ['Priya Shah (you)', 'users-only-admin'],
        ['sam.reid', 'users-invitation'],
    ]) {
        await getRow(phone, rowText).click();
        await capture(phone, name);
        await phone.getButton('Close sheet').click();
    }

    await getRow(phone, 'Marta Bell').click();
    await capture(phone, 'users-manager');
    await phone.getButton('Remove from Yard A').click();
    await capture(phone, 'users-remove');
    await phone.getButton('Cancel').click();
    await phone.getButton('Close sheet').click();

    await inviteToMainGate(phone, 'tom@example.com');
    await expect(page.getByText('already a member')).toBeVisible();
    await capture(phone, 'users-invite-error');

    await page.getByLabel('E-mail address').fill(LONG_EMAIL);
    await phone.getButton('Send invitation').click();
    await expect(getRow(phone, LONG_EMAIL)).toBeVisible();
    await capture(phone, 'users-invited');
    await captureMail(phone, await waitForMail(stack, 'invited you'), 'mail-invitation');
});

test('users while loading, offline and alone', async ({ phone, page }) => {
    await page.route('**/members', () => {});
    await openUsers(phone, 'admin', 'Harbour Storage');
    await capture(phone, 'users-loading');

    await page.context().setOffline(true);
    await expect(phone.getText('Could not load the users')).toBeVisible();
    await capture(phone, 'users-error');

    await page.unroute('**/members');
    await page.context().setOffline(false);
    await expect(phone.getText('Just you so far')).toBeVisible();
    await capture(phone, 'users-empty');
});

test('alerts', async ({ phone, page, stack }) => {
    await phone.signIn('admin');
    await stack.simulator.setState('CS-1001', 'open');
    await stack.simulator.setState('FS-1001', 'wet');
    const mail = await waitForMail(stack, 'Water detected');
    await capture(phone, 'alerts-bell');

    await getRow(phone, 'Alerts').click();
    await expect(phone.getText('Water detected at Pump room')).toBeVisible();
    await capture(phone, 'alerts');

    await page.context().setOffline(true);
    await expect(phone.getButton('Acknowledge').first()).toBeDisabled();
    await capture(phone, 'alerts-offline');
    await captureMail(phone, mail, 'mail-alert');
});

test('alerts while loading, offline and empty', async ({ phone, page, stack }) => {
    const heldRoutes = [];
    await page.route(`${stack.apiUrl}/alerts`, (route) => heldRoutes.push(route), { times: 1 });
    await phone.signIn('newAdmin');
    await phone.getButton('Alerts').click();
    await capture(phone, 'alerts-loading');

    await page.context().setOffline(true);
    await heldRoutes[0].abort();
    await expect(phone.getText('Could not load the alerts')).toBeVisible();
    await capture(phone, 'alerts-error');

    await page.context().setOffline(false);
    await expect(phone.getText('No alerts')).toBeVisible();
    await capture(phone, 'alerts-empty');
});

test('settings', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openTab('Settings');
    await expect(getSwitch(phone, 'Flood')).toBeEnabled();
    await capture(phone, 'settings');

    await getRow(phone, 'Device trouble').click();
    await getSwitch(phone, 'Wrong clock').click();
    await capture(phone, 'settings-group');
    await phone.getButton('Close sheet').click();

    await getSwitch(phone, 'Invert colours for Riverside Depot').click();
    await page.mouse.wheel(0, 2000);
    await capture(phone, 'settings-foot');

    await phone.getButton('Test alerts').click();
    await getSwitch(phone, 'Permission granted').click();
    await capture(phone, 'settings-test-alerts');

    await getRow(phone, 'Send a flood alert').click();
    await capture(phone, 'alerts-banner');

    await phone.getButton('Dismiss alert').click();
    await phone.getButton('Sign out').scrollIntoViewIfNeeded();
    await capture(phone, 'settings-denied');
});

test('settings with many sites', async ({ phone, page, stack }) => {
    const { token } = await stack.signIn('admin');
    for (let plotNumber = 1; plotNumber <= 8; plotNumber += 1) {
        await page.request.post(`${stack.apiUrl}/sites`, {
            headers: { Authorization: `Bearer ${token}` },
            data: { name: `Plot ${plotNumber}`, timeZone: 'Europe/London' },
        });
    }
    await phone.signIn('admin');
    await phone.openTab('Settings');
    await getRow(phone, 'Choose a site').click();
    await capture(phone, 'settings-site-chooser');

    await page.getByRole('radio', { name: 'Plot 2' }).click();
    await getSwitch(phone, 'Invert colours for Plot 2').click();
    await page.mouse.wheel(0, 2000);
    await capture(phone, 'settings-many-sites');
});
