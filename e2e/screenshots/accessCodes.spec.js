import { generateCode, pickCodeTime } from '../support/accessCodes';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';

const LONG_LABEL = 'Scaffolding contractors for the north warehouse roof repairs';

async function openSite(phone, siteName) {
    await phone.signIn('admin');
    await phone.openSite(siteName);
}

test('code generator', async ({ phone, page, stack }) => {
    await openSite(phone, 'Yard A');
    await phone.getButton('Generate code').click();
    await capture(phone, 'code-generator');

    await page.getByLabel('Label (optional)').fill('Scaffold delivery');
    await pickCodeTime(phone, 'Until', `${new Date().toISOString().slice(0, 10)}T00:00`);
    await capture(phone, 'code-generator-invalid');

    await page.getByRole('radio', { name: '1 hour' }).click();
    const code = await generateCode(phone, 'Scaffold delivery');
    await capture(phone, 'code-ready');

    await phone.getButton('Close sheet').click();
    await capture(phone, 'code-close-dialog');

    await phone.getButton('Close').click();
    await stack.simulator.enterCode('PL-1001', code);
    for (const digit of '12345') await stack.simulator.enterCode('KB-1001', digit);
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(phone.getText('Key box keypad blocked')).toBeVisible();
    await capture(phone, 'code-events');
});

test('access codes', async ({ phone, page }) => {
    await openSite(phone, 'Yard A');
    await phone.openMenuItem('Access codes');
    await expect(phone.getText('Cleaners')).toBeVisible();
    await capture(phone, 'codes');

    await phone.getButton('New code').click();
    await page.getByRole('radio', { name: '7 days' }).click();
    await generateCode(phone, LONG_LABEL);
    await expect(phone.getButton('Share')).toBeInViewport({ ratio: 1 });
    await capture(phone, 'code-ready-long-label');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Close').click();
    await phone.getButton(`Revoke the code for ${LONG_LABEL}`).click();
    await capture(phone, 'codes-revoke-dialog');

    await phone.getButton('Cancel').click();
    await page.context().setOffline(true);
    await expect(phone.getText('Offline – showing last known states')).toBeVisible();
    await capture(phone, 'codes-offline');

    await phone.getText('Fence repair').scrollIntoViewIfNeeded();
    await capture(phone, 'codes-ended');
});

test('access codes while loading, failed and empty', async ({ phone, page, stack }) => {
    await openSite(phone, 'Harbour Storage');
    const codesUrl = `${stack.apiUrl}/sites/*/access-codes`;
    const heldRoute = new Promise((resolve) => page.route(codesUrl, resolve, { times: 1 }));
    await phone.openMenuItem('Access codes');
    await capture(phone, 'codes-loading');

    const json = { errorCode: 'internal', message: 'Something went wrong on the server.' };
    await (await heldRoute).fulfill({ status: 500, json });
    await expect(phone.getText('Could not load the codes')).toBeVisible();
    await capture(phone, 'codes-error');

    await phone.getButton('Try again').click();
    await expect(phone.getText('No access codes')).toBeVisible();
    await capture(phone, 'codes-empty');
});

test('code generator with many locks, one of them offline', async ({ phone, page, stack }) => {
    const { token } = await stack.signIn('admin');
    const headers = { Authorization: `Bearer ${token}` };
    const { items } = await (await page.request.get(`${stack.apiUrl}/sites`, { headers })).json();
    const site = items.find(({ name }) => name === 'Harbour Storage');
    for (const unitNumber of [1, 2, 3, 4]) {
        await page.request.post(`${stack.apiUrl}/sites/${site.id}/devices`, {
            headers,
            data: { type: 'padlock', serial: `PL-200${unitNumber}`, name: `Unit ${unitNumber}` },
        });
    }
    await stack.simulator.setPower('PL-1005', false);
    await openSite(phone, 'Harbour Storage');
    await phone.getButton('Generate code').click();
    await expect(page.getByText('It accepts no codes')).toBeVisible();
    await capture(phone, 'code-generator-offline-lock');

    await phone.getButton('Lock: Quay gate').click();
    await capture(phone, 'code-generator-lock-choice');
});

test('code generator on a site without locks', async ({ phone, page, stack }) => {
    const { token } = await stack.signIn('newAdmin');
    await page.request.post(`${stack.apiUrl}/sites`, {
        headers: { Authorization: `Bearer ${token}` },
        data: { name: 'Timber Yard', timeZone: 'Europe/London' },
    });
    await phone.signIn('newAdmin');
    await phone.openSite('Timber Yard');
    await phone.getButton('Generate code').click();
    await expect(phone.getText('No locks on this site')).toBeVisible();
    await capture(phone, 'code-generator-no-locks');
});
