import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mail';
import { inviteToMainGate, openUsers } from '../support/members';

test('check 8: a manager has no admin option, and the server refuses it', async ({
    phone,
    page,
}) => {
    const { token } = await openUsers(phone, 'manager');
    await phone.getRow('Tom Okafor').click();
    await expect(page.getByRole('radio')).toHaveText(['User', 'Manager']);

    await page.getByRole('radio', { name: 'Manager' }).click();
    const saveRequest = page.waitForRequest((request) => request.method() === 'PATCH');
    await phone.getButton('Save').click();
    const response = await page.request.patch((await saveRequest).url(), {
        headers: { Authorization: `Bearer ${token}` },
        data: { level: 'admin' },
    });

    expect(response.status()).toBe(403);
    await expect(phone.getRow('Tom Okafor')).toContainText('Manager');
});

test('an invited person signs in and can open only the lock they were given', async ({
    phone,
    secondPhone,
    stack,
}) => {
    await openUsers(phone, 'admin');
    await inviteToMainGate(phone, ' Ana@Example.COM ');
    expect((await waitForMail(stack, 'invited you to Yard A')).to).toEqual(['ana@example.com']);

    const providerPage = await secondPhone.openProvider();
    await providerPage.getByLabel('Another e-mail address').fill('ana@example.com');
    await providerPage.getByRole('button', { name: 'Continue' }).click();
    await secondPhone.openSite('Yard A');
    await secondPhone.openLock('Main gate');

    await expect(secondPhone.getButton('Main gate, Open')).toBeVisible();
    await expect(secondPhone.getButton('Open Key box')).toHaveCount(0);
    await expect(phone.getText('4 members')).toBeVisible();
});

test("a change of access reaches the member's phone at once", async ({ phone, secondPhone }) => {
    await secondPhone.signInToSite('keyholder', 'Yard A');
    await openUsers(phone, 'admin');

    await phone.getRow('Tom Okafor').click();
    await phone.getSwitch('Open Key box').click();
    await phone.getButton('Save').click();

    await expect(secondPhone.getButton('Open Key box')).toBeVisible();
});

test("a removal reaches the member's phone at once", async ({ phone, secondPhone }) => {
    await secondPhone.signInToSite('keyholder', 'Yard A');
    await openUsers(phone, 'admin');

    await phone.getRow('Tom Okafor').click();
    await phone.getButton('Remove from Yard A').click();
    await phone.getButton('Remove').click();

    await expect(secondPhone.getText('You no longer have access to Yard A')).toBeVisible();
    await expect(secondPhone.getText('Ask for an invitation')).toBeVisible();
});
