import { generateCode } from '../support/accessCodes';
import { createApiClient } from '../support/api';
import { captureScreen, captureLoadingAndError } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { LONG_CODE_LABEL } from '../support/longNames';

test('code generator', async ({ phone, page, stack }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.getButton('Generate code').click();
    await captureScreen(phone, 'code-generator');

    await page.getByLabel('Label (optional)').fill('Scaffold delivery');
    await phone.pickTime('Until', '2020-01-06T09:00');
    await captureScreen(phone, 'code-generator-invalid');

    await page.getByRole('radio', { name: '1 hour' }).click();
    const code = await generateCode(phone, 'Scaffold delivery');
    await captureScreen(phone, 'code-ready');

    await phone.getButton('Close sheet').click();
    await captureScreen(phone, 'code-close-dialog');

    await phone.getButton('Close').click();
    await stack.simulator.enterCode('PL-1001', code);
    for (const digit of '12345') await stack.simulator.enterCode('KB-1001', digit);
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(phone.getText('Key box keypad blocked')).toBeVisible();
    await captureScreen(phone, 'code-events');
});

test('access codes', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Access codes');
    await expect(phone.getText('Cleaners')).toBeVisible();
    await captureScreen(phone, 'codes');

    await phone.getButton('New code').click();
    await page.getByRole('radio', { name: '7 days' }).click();
    await generateCode(phone, LONG_CODE_LABEL);
    await expect(phone.getButton('Share')).toBeInViewport({ ratio: 1 });
    await captureScreen(phone, 'code-ready-long-label');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Close').click();
    await phone.getButton(`Revoke the code for ${LONG_CODE_LABEL}`).click();
    await captureScreen(phone, 'codes-revoke-dialog');

    await phone.getButton('Cancel').click();
    await phone.goOffline();
    await captureScreen(phone, 'codes-offline');

    await phone.getText('Fence repair').scrollIntoViewIfNeeded();
    await captureScreen(phone, 'codes-ended');
});

test('access codes while loading, failed and empty', async ({ phone }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await captureLoadingAndError(phone, {
        name: 'codes',
        url: '**/sites/*/access-codes',
        openScreen: () => phone.openMenuItem('Access codes'),
    });

    await expect(phone.getText('No access codes')).toBeVisible();
    await captureScreen(phone, 'codes-empty');
});

test('code generator with many locks, one of them offline', async ({ phone, page, stack }) => {
    const api = await createApiClient(stack, 'admin');
    const sitePath = await api.findPath('/sites', 'Harbour Storage');
    for (const unitNumber of [1, 2, 3, 4]) {
        const lock = { type: 'padlock', serial: `PL-200${unitNumber}`, name: `Unit ${unitNumber}` };
        await api.sendRequest('POST', `${sitePath}/devices`, lock);
    }
    await stack.simulator.setPower('PL-1005', false);
    await phone.signInToSite('admin', 'Harbour Storage');
    await phone.getButton('Generate code').click();
    await expect(page.getByText('It accepts no codes')).toBeVisible();
    await captureScreen(phone, 'code-generator-offline-lock');

    await phone.getButton('Lock: Quay gate').click();
    await captureScreen(phone, 'code-generator-lock-choice');
});

test('code generator on a site without locks', async ({ phone, stack }) => {
    const api = await createApiClient(stack, 'newAdmin');
    await api.createSite('Timber Yard');
    await phone.signInToSite('newAdmin', 'Timber Yard');
    await phone.getButton('Generate code').click();
    await expect(phone.getText('No locks on this site')).toBeVisible();
    await captureScreen(phone, 'code-generator-no-locks');
});
