import { createApiClient } from '../support/api';
import { captureScreen, captureLoadingAndError } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('control', async ({ phone, stack }) => {
    await phone.signInToSite('admin', 'Yard A');
    await expect(phone.getButton('Open Main gate')).toBeEnabled();
    await captureScreen(phone, 'control-disarmed');

    await stack.simulator.setState('KB-1001', 'open');
    await phone.getButton('Arm').click();
    await expect(phone.getButton('Disarm')).toBeVisible();
    await captureScreen(phone, 'control');

    await phone.getButton('Site menu').click();
    await captureScreen(phone, 'control-menu');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Open Main gate').click();
    await captureScreen(phone, 'control-open-dialog');

    await phone.getButton('Cancel').click();
    await phone.goOffline();
    await captureScreen(phone, 'control-offline');
});

test('control with commands in flight', async ({ phone, stack }) => {
    await stack.simulator.setMode('CCTV-1001', 'silent');
    await stack.simulator.setMode('PL-1001', 'failing');
    await phone.signInToSite('keyholder', 'Yard A');
    await phone.getButton('Arm').click();
    await phone.openLock('Main gate');
    await expect(phone.getText('Main gate did not open')).toBeVisible();
    await captureScreen(phone, 'control-keyholder-pending');
});

test('control after a timeout', async ({ phone, stack }) => {
    await stack.simulator.setMode('PL-1001', 'silent');
    await phone.signInToSite('manager', 'Yard A');
    await phone.openLock('Main gate');
    await captureScreen(phone, 'control-lock-pending');

    await phone.waitForCommandTimeout();
    await captureScreen(phone, 'control-timeout');
});

test('control with inverted colours', async ({ phone, stack }) => {
    const api = await createApiClient(stack, 'admin');
    await api.sendRequest('PATCH', await api.findPath('/sites', 'Riverside Depot'), {
        invertColours: true,
    });
    await phone.signInToSite('admin', 'Riverside Depot');
    await expect(phone.getButton('Close Lorry gate')).toBeEnabled();
    await captureScreen(phone, 'control-inverted');
});

test('control with two recorders', async ({ phone, stack }) => {
    await stack.simulator.setState('CCTV-1004-B', 'disarmed');
    await phone.signInToSite('admin', 'Solar Farm East');
    await expect(phone.getHeading('1 of 2 armed')).toBeVisible();
    await captureScreen(phone, 'control-mixed');

    await phone.getButton('South CCTV, Disarmed').hover();
    await phone.page.mouse.wheel(0, 2000);
    await captureScreen(phone, 'control-recorders');
});

test('control while loading and after a failure', async ({ phone }) => {
    await captureLoadingAndError(phone, {
        name: 'control',
        url: '**/sites/*/devices',
        openScreen: () => phone.signInToSite('admin', 'Yard A'),
    });
    await expect(phone.getButton('Open Main gate')).toBeEnabled();
});
