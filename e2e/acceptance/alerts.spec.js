import { createPushGateway } from '../../services/pushGateway';
import { expect, test } from '../support/fixtures';
import { findMails } from '../support/mail';

const FLOOD_MESSAGE = 'Water detected at Pump room';
const GREEN = 'rgb(38, 208, 124)';
const RED = 'rgb(255, 107, 104)';

/** Registers the production gateway, with a recorder in place of the phone's notifications. */
async function registerGateway(stack, loginKey) {
    const messages = [];
    const gateway = createPushGateway(stack.apiUrl, {
        requestPermission: async () => true,
        showAlert: async (alert) => messages.push(alert.message),
        dismissAll() {},
    });
    await gateway.register((await stack.signIn(loginKey)).token);
    return { messages, unregister: gateway.unregister };
}

async function unsubscribeFromFloods(phone, loginKey) {
    await phone.signIn(loginKey);
    await phone.openTab('Settings');
    const saveResponse = phone.page.waitForResponse(
        (response) => response.request().method() === 'PUT',
    );
    await phone.getSwitch('Flood').click();
    await saveResponse;
}

test('check 9: Invert colours swaps open and closed on that site only', async ({
    phone,
    stack,
}) => {
    const getState = (name, state) =>
        phone.getButton(`${name}, ${state}`).getByText(state, { exact: true });
    await stack.simulator.setState('KB-1001', 'open');
    await phone.signIn('admin');
    await phone.openTab('Settings');

    await phone.getSwitch('Invert colours for Yard A').click();
    await phone.openTab('Sites');

    await phone.openSite('Yard A');
    await expect(getState('Main gate', 'Closed')).toHaveCSS('color', RED);
    await expect(getState('Key box', 'Open')).toHaveCSS('color', GREEN);
    await phone.getButton('Back').click();
    await phone.openSite('Riverside Depot');
    await expect(getState('Workshop door', 'Closed')).toHaveCSS('color', GREEN);
    await expect(getState('Lorry gate', 'Open')).toHaveCSS('color', RED);
});

test('a flood shows under the bell of an unsubscribed member', async ({ phone, stack }) => {
    await unsubscribeFromFloods(phone, 'keyholder');
    await phone.openTab('Sites');

    await stack.simulator.setState('FS-1001', 'wet');

    await phone.getButton('Alerts, 1 not acknowledged').click();
    await expect(phone.getText(FLOOD_MESSAGE)).toBeVisible();
});

test('a flood reaches the gateway and inbox of subscribed members only', async ({
    phone,
    stack,
}) => {
    const subscribed = await registerGateway(stack, 'manager');
    const unsubscribed = await registerGateway(stack, 'keyholder');
    await unsubscribeFromFloods(phone, 'keyholder');

    await stack.simulator.setState('FS-1001', 'wet');
    await expect.poll(() => subscribed.messages).toEqual([FLOOD_MESSAGE]);
    // Everyone gets this later alert, so its arrival shows that the flood's delivery has ended.
    await stack.simulator.setState('CS-1001', 'open');

    await expect.poll(() => subscribed.messages).toEqual([FLOOD_MESSAGE, 'Side gate opened']);
    await expect.poll(() => unsubscribed.messages).toEqual(['Side gate opened']);
    await expect.poll(() => findMails(stack, 'Side gate opened')).toHaveLength(3);
    const listFloodRecipients = () =>
        findMails(stack, FLOOD_MESSAGE)
            .flatMap(({ to }) => to)
            .sort();
    await expect.poll(listFloodRecipients).toEqual(['marta@example.com', 'priya@example.com']);
    subscribed.unregister();
    unsubscribed.unregister();
});

test('acknowledging shows another member who is dealing with it', async ({
    phone,
    page,
    secondPhone,
    stack,
}) => {
    await stack.simulator.setState('FS-1001', 'wet');
    await phone.signIn('admin');
    await phone.getRow('Alerts').click();
    await secondPhone.signIn('keyholder');
    await secondPhone.getRow('Alerts').click();

    await secondPhone.getButton('Acknowledge').click();

    await expect(page.getByRole('group', { name: FLOOD_MESSAGE })).toContainText('Tom Okafor');
});
