import { expect, test } from '../support/fixtures';

async function openSimulatorSite(secondPhone, stack, siteName) {
    await secondPhone.page.goto(stack.simulatorUrl);
    return secondPhone.page.getByRole('region', { name: siteName });
}

const clickButton = (card, name) => card.getByRole('button', { name }).click();
const setFastClock = (card) => card.getByLabel('Clock').selectOption('12 s fast');

async function setLowBattery(card) {
    await card.getByLabel('Battery (%)').fill('9');
    await card.getByLabel('Battery (%)').blur();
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

for (const [deviceName, injectFault, expectedProblem] of [
    ['Compound gate', (card) => clickButton(card, 'Jam'), 'Compound gate is jammed'],
    ['Compound gate', (card) => clickButton(card, 'Force open'), 'Compound gate was forced'],
    ['Compound gate', setLowBattery, 'Compound gate has a low battery'],
    ['Compound gate', setFastClock, 'Compound gate has the wrong time'],
    [
        'Compound gate',
        (card) => clickButton(card, 'Report burst'),
        'Compound gate is reporting too often',
    ],
    ['CCTV', (card) => clickButton(card, 'Restart'), /^CCTV disarmed unexpectedly/],
]) {
    test(`the simulator page produces the problem ${expectedProblem}`, async ({
        phone,
        secondPhone,
        stack,
    }) => {
        await phone.signInToSite('admin', 'North Compound');
        const site = await openSimulatorSite(secondPhone, stack, 'North Compound');
        const card = site.getByRole('article', { name: deviceName });
        await card.getByText('Faults').click();

        await injectFault(card);

        await expect(phone.getText(expectedProblem)).toBeVisible();
    });
}

test('a less urgent problem shows its advice once it is expanded', async ({ phone, stack }) => {
    const advice = phone.getText('Replace the battery before it runs out.');
    await stack.simulator.reportFault('PL-1002', 'jammed');
    await phone.signInToSite('admin', 'Riverside Depot');
    await expect(phone.getButton('Lorry gate has a low battery')).toBeVisible();
    await expect(advice).toBeHidden();

    await phone.getButton('Lorry gate has a low battery').click();

    await expect(advice).toBeVisible();
});
