import { expect, test } from '../support/fixtures';

async function openYard(phone, loginKey = 'admin') {
    await phone.signInToSite(loginKey, 'Yard A');
    await expect(phone.getButton('Open Main gate')).toBeEnabled();
}

test('check 2: arming is confirmed by the device and credited in the feed', async ({
    phone,
    page,
}) => {
    await openYard(phone);

    await Promise.all([
        expect(phone.getHeading('Arming…')).toBeVisible(),
        phone.getButton('Arm').click(),
    ]);
    await expect(phone.getHeading('Armed')).toBeVisible();

    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(page.getByRole('listitem').first()).toContainText(/CCTV armed.*Priya Shah/);
});

test('check 3: arming a silent recorder times out and reverts', async ({ phone, stack }) => {
    await stack.simulator.setMode('CCTV-1001', 'silent');
    await openYard(phone);

    await phone.getButton('Arm').click();

    await phone.waitForCommandTimeout();
    await expect(phone.getHeading('Disarmed')).toBeVisible();
});

test("sliding opens the lock on another member's phone too", async ({
    phone,
    secondPhone,
    page,
}) => {
    await openYard(secondPhone, 'manager');
    await openYard(phone, 'keyholder');
    await phone.getButton('Open Main gate').hover();
    const track = await phone.getButton('Open Main gate').boundingBox();

    await page.mouse.move(track.x + 20, track.y + 20);
    await page.mouse.down();
    await page.mouse.move(track.x + track.width + 20, track.y + 20, { steps: 12 });
    await page.mouse.up();

    await expect(secondPhone.getButton('Main gate, Open')).toBeVisible();
});

test('check 10: offline shows the banner and disables the commands', async ({ phone, page }) => {
    await openYard(phone);

    await page.context().setOffline(true);

    await expect(page.getByRole('alert')).toContainText('Offline – showing last known states');
    await expect(phone.getButton('Arm')).toBeDisabled();
    await expect(phone.getButton('Open Main gate')).toBeDisabled();
});

test('what happened while offline appears once after reconnecting', async ({
    phone,
    page,
    stack,
}) => {
    await phone.signIn('admin');
    await phone.openTab('Events');
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await phone.goOffline();

    await stack.simulator.setState('IO-1001', 'on', { channel: 2 });
    await phone.goOnline();

    await expect(phone.getText('Siren turned on')).toHaveCount(1);
});
