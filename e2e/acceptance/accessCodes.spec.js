import { generateCode } from '../support/accessCodes';
import { expect, test } from '../support/fixtures';

async function openGenerator(phone) {
    await phone.signInToSite('manager', 'Yard A');
    await phone.getButton('Generate code').click();
}

/** Types `code` on the simulator page, and returns the keypad's status element. */
async function typeOnKeypad({ browser, stack }, code) {
    const simulatorPage = await browser.newPage();
    await simulatorPage.goto(stack.simulatorUrl);
    const lockCard = simulatorPage.getByRole('article', { name: 'Main gate' });
    await lockCard.getByLabel('Keypad code').fill(code);
    await lockCard.getByRole('button', { name: 'Enter' }).click();
    return lockCard.getByRole('status');
}

test('check 7: an end before the start shows an error and disables Generate', async ({ phone }) => {
    await openGenerator(phone);

    await phone.pickTime('From', '2040-01-12T08:00');
    await phone.pickTime('Until', '2040-01-11T17:00');

    await expect(phone.getText('The end must be after the start.')).toBeVisible();
    await expect(phone.getButton('Generate')).toBeDisabled();
});

test("a code typed on the simulator opens its lock and appears in another member's feed", async ({
    browser,
    stack,
    phone,
    secondPhone,
}) => {
    await secondPhone.signIn('keyholder');
    await secondPhone.openTab('Events');
    await openGenerator(phone);
    const code = await generateCode(phone, 'Scaffold delivery');

    const keypadStatus = await typeOnKeypad({ browser, stack }, code);

    await expect(keypadStatus).toHaveText('Code accepted: opened');
    await expect(
        secondPhone.page.getByRole('listitem').filter({ hasText: 'Code · Scaffold delivery' }),
    ).toContainText('Main gate opened');
});

test('Copy puts the digits on the clipboard', async ({ context, page, phone }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openGenerator(phone);
    const code = await generateCode(phone, '');

    await phone.getButton('Copy').click();

    await expect(phone.getButton('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test('a code revoked in the app is rejected at the keypad', async ({ browser, stack, phone }) => {
    await openGenerator(phone);
    const code = await generateCode(phone, 'Scaffold delivery');
    await phone.getButton('Copy').click();
    await phone.getButton('Close sheet').click();
    await phone.openMenuItem('Access codes');
    await phone.getButton('Revoke the code for Scaffold delivery').click();
    await phone.getButton('Revoke').click();
    await expect(phone.getText('Code revoked')).toBeVisible();

    const keypadStatus = await typeOnKeypad({ browser, stack }, code);

    await expect(keypadStatus).toHaveText('Code rejected');
});
