import { captureScreen, captureLoadingAndError, captureMail } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { LONG_EMAIL } from '../support/longNames';
import { waitForMail } from '../support/mail';
import { inviteToMainGate, openUsers } from '../support/members';

test('users', async ({ phone, page, stack }) => {
    await openUsers(phone, 'admin');
    await expect(phone.getRow('Tom Okafor')).toBeVisible();
    await captureScreen(phone, 'users');

    for (const [rowText, name] of [
        ['Tom Okafor', 'users-keyholder'],
        ['Priya Shah (you)', 'users-only-admin'],
        ['sam.reid', 'users-invitation'],
    ]) {
        await phone.getRow(rowText).click();
        await captureScreen(phone, name);
        await phone.getButton('Close sheet').click();
    }

    await phone.getRow('Marta Bell').click();
    await captureScreen(phone, 'users-manager');
    await phone.getButton('Remove from Yard A').click();
    await captureScreen(phone, 'users-remove');
    await phone.getButton('Cancel').click();
    await phone.getButton('Close sheet').click();

    await inviteToMainGate(phone, 'tom@example.com');
    await expect(page.getByText('already a member')).toBeVisible();
    await captureScreen(phone, 'users-invite-error');

    await page.getByLabel('E-mail address').fill(LONG_EMAIL);
    await phone.getButton('Send invitation').click();
    await expect(phone.getRow(LONG_EMAIL)).toBeVisible();
    await captureScreen(phone, 'users-invited');
    await captureMail(phone, await waitForMail(stack, 'invited you'), 'mail-invitation');
});

test('users while loading, failed and alone', async ({ phone }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await captureLoadingAndError(phone, {
        name: 'users',
        url: '**/members',
        openScreen: () => phone.openMenuItem('Users'),
    });

    await expect(phone.getText('Just you so far')).toBeVisible();
    await captureScreen(phone, 'users-empty');
});

test('users for a manager', async ({ phone }) => {
    await openUsers(phone, 'manager');
    await phone.getRow('Tom Okafor').click();
    await captureScreen(phone, 'users-as-manager');
});
