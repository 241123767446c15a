import { expect, test } from '../support/fixtures';

async function openSimulatorSite(secondPhone, stack, siteName) {
    await secondPhone.page.goto(stack.simulatorUrl);
    return secondPhone.page.getByRole('region', { name: siteName });
}

test('a power cut takes an armed site out of the count until power returns', async ({
    phone,
    secondPhone,
    stack,
}) => {
    await phone.signIn('admin');
    await expect(phone.getText('3 of 5 sites armed')).toBeVisible();
    const site = await openSimulatorSite(secondPhone, stack, 'North Compound');

    await site.getByRole('button', { name: 'Cut power' }).click();

    await expect(phone.getText('All devices are offline')).toBeVisible();
    await expect(phone.getText('2 of 5 sites armed')).toBeVisible();
    await expect(phone.getRow(/entrance/).first()).toContainText('North Compound');

    await site.getByRole('button', { name: 'Restore power' }).click();

    await expect(phone.getText('3 of 5 sites armed')).toBeVisible();
    await expect(phone.getText('1 needs attention')).toBeVisible();
});

test('the simulator page produces the faults of a lock and of a recorder', async ({
    phone,
    secondPhone,
    stack,
}) => {
    await phone.signInToSite('admin', 'North Compound');
    const site = await openSimulatorSite(secondPhone, stack, 'North Compound');
    const gate = site.getByRole('article', { name: 'Compound gate' });
    const recorder = site.getByRole('article', { name: 'CCTV' });
    await gate.getByText('Faults').click();
    await recorder.getByText('Faults').click();

    await gate.getByRole('button', { name: 'Jam' }).click();
    await expect(phone.getText('Compound gate is jammed')).toBeVisible();
    await gate.getByRole('button', { name: 'Force open' }).click();
    await expect(phone.getText('Compound gate was forced')).toBeVisible();
    await gate.getByLabel('Battery (%)').fill('9');
    await gate.getByLabel('Battery (%)').blur();
    await expect(phone.getText('Compound gate has a low battery')).toBeVisible();
    await gate.getByLabel('Clock').selectOption('12 s fast');
    await expect(phone.getText('Compound gate has the wrong time')).toBeVisible();
    await gate.getByRole('button', { name: 'Report burst' }).click();
    await expect(phone.getText('Compound gate is reporting too often')).toBeVisible();
    await recorder.getByRole('button', { name: 'Restart' }).click();
    await expect(phone.getText(/^CCTV disarmed unexpectedly/)).toBeVisible();
});

test('a less urgent problem shows its advice once it is expanded', async ({ phone, stack }) => {
    const advice = phone.getText('Replace the battery before it runs out.');
    await stack.simulator.reportFault('PL-1002', 'jammed');
    await phone.signInToSite('admin', 'Riverside Depot');
    await expect(phone.getButton('Lorry gate has a low battery')).toBeVisible();
    await expect(advice).toBeHidden();

    await phone.getButton('Lorry gate has a low battery').click();

    await expect(advice).toBeVisible();
});
