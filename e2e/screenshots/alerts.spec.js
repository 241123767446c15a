import { captureScreen, captureLoadingAndError, captureMail } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mail';

test('alerts', async ({ phone, stack }) => {
    await phone.signIn('admin');
    await stack.simulator.setState('CS-1001', 'open');
    await stack.simulator.setState('FS-1001', 'wet');
    const mail = await waitForMail(stack, 'Water detected');
    await captureScreen(phone, 'alerts-bell');

    await phone.getRow('Alerts').click();
    await expect(phone.getText('Water detected at Pump room')).toBeVisible();
    await captureScreen(phone, 'alerts');

    await phone.goOffline();
    await expect(phone.getButton('Acknowledge').first()).toBeDisabled();
    await captureScreen(phone, 'alerts-offline');

    await phone.goOnline();
    await captureMail(phone, mail, 'mail-alert');
});

test('alerts while loading, failed and empty', async ({ phone, stack }) => {
    async function openScreen() {
        await phone.signIn('newAdmin');
        await phone.getButton('Alerts').click();
    }
    await captureLoadingAndError(phone, {
        name: 'alerts',
        url: `${stack.apiUrl}/alerts`,
        openScreen,
    });

    await expect(phone.getText('No alerts')).toBeVisible();
    await captureScreen(phone, 'alerts-empty');
});
