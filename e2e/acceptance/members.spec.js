import { expect, test } from '../support/fixtures';
import { getRow, inviteToMainGate, openUsers, waitForMail } from '../support/members';

test('check 8: a manager has no admin option, and the server refuses it', async ({
    phone,
    page,
}) => {
    const { token } = await openUsers(phone, 'manager');
    await getRow(phone, 'Tom Okafor').click();
    await expect(page.getByRole('radio')).toHaveText(['User', 'Manager']);

    await page.getByRole('radio', { name: 'Manager' }).click();
    const saveRequest = page.waitForRequest((request) => request.method() === 'PATCH');
    await phone.getButton('Save').click();
    const response = await page.request.patch((await saveRequest).url(), {
        headers: { Authorization: `Bearer ${token}` },
        data: { level: 'admin' },
    });

    expect(response.status()).toBe(403);
    await expect(getRow(phone, 'Tom Okafor')).toContainText('Manager');
});

test('an invited person signs in and can open only the lock they were given', async ({
    phone,
    secondPhone,
    stack,
}) => {
    await openUsers(phone, 'admin');
    await inviteToMainGate(phone, ' Ana@Example.COM ');
    expect((await waitForMail(stack, 'invited you to Yard A')).to).toEqual(['ana@example.com']);

    await secondPhone.page.goto('/');
    const popupOpened = secondPhone.page.waitForEvent('popup');
    await secondPhone.getButton('Sign in').click();
    const popup = await popupOpened;
    await popup.getByLabel('Another e-mail address').fill('ana@example.com');
    await popup.getByRole('button', { name: 'Continue' }).click();
    await secondPhone.openSite('Yard A');
    await secondPhone.getButton('Open Main gate').click();
    await secondPhone.getButton('Open').click();

    await expect(secondPhone.getButton('Main gate, Open')).toBeVisible();
    await expect(secondPhone.getButton('Open Key box')).toHaveCount(0);
    await expect(phone.getText('4 members')).toBeVisible();
});

test("a change of access and a removal reach the member's phone at once", async ({
    phone,
    page,
    secondPhone,
}) => {
    await secondPhone.signIn('keyholder');
    await secondPhone.openSite('Yard A');
    await openUsers(phone, 'admin');

    await getRow(phone, 'Tom Okafor').click();
    await page.getByRole('switch', { name: 'Open Key box' }).click();
    await phone.getButton('Save').click();
    await expect(secondPhone.getButton('Open Key box')).toBeVisible();

    await getRow(phone, 'Tom Okafor').click();
    await phone.getButton('Remove from Yard A').click();
    await phone.getButton('Remove').click();
    await expect(secondPhone.getText('You no longer have access to Yard A')).toBeVisible();
    await expect(secondPhone.getText('Ask for an invitation')).toBeVisible();
});
