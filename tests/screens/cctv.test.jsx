import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { createRefusalHandler } from '../support/fakeApi';
import { press } from '../support/interactions';
import { openControl } from '../support/openControl';

async function armSilentRecorder() {
    const app = await openControl();
    app.backend.realtime.setSilent(true);
    await press('Arm');
    await waitFor(() => expect(app.site.cctvState).toBe('arming'));
    return app;
}

const findCctvState = (name) => screen.findByRole('heading', { name });

test('the card reads Arming until the recorder answers', async () => {
    await armSilentRecorder();

    expect(await findCctvState('Arming…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arming…' })).toBeDisabled();
});

test('check 2: the card reads Armed once the recorder confirms', async () => {
    const { backend } = await armSilentRecorder();

    backend.realtime.confirmCommands();

    expect(await findCctvState('Armed')).toBeOnTheScreen();
});

test('check 2: the feed credits the member who armed', async () => {
    await openControl();
    await press('Arm');
    await findCctvState('Armed');

    await press('Back');
    await press('Events', 'tab');

    expect(await screen.findByRole('listitem')).toHaveTextContent(/CCTV armed.*Test Admin/);
});

test('check 3: a timeout reverts the card and says that the device did not respond', async () => {
    const { backend } = await armSilentRecorder();

    backend.realtime.timeOutCommands();

    expect(await screen.findByRole('status')).toHaveTextContent(/Device did not respond/);
    expect(await findCctvState('Disarmed')).toBeOnTheScreen();
});

test('a result that arrives before the response ends the command', async () => {
    await openControl();

    await press('Arm');

    expect(await screen.findByRole('button', { name: 'Disarm' })).toBeEnabled();
});

test('the success haptic waits for the confirmation', async () => {
    const { backend } = await armSilentRecorder();
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();

    backend.realtime.confirmCommands();

    await waitFor(() =>
        expect(Haptics.notificationAsync).toHaveBeenCalledWith(
            Haptics.NotificationFeedbackType.Success,
        ),
    );
});

test("a device error shows the device's message", async () => {
    const { backend } = await armSilentRecorder();

    backend.realtime.failCommands('Disk full');

    expect(await screen.findByRole('status')).toHaveTextContent(/CCTV did not arm.*Disk full/);
});

test("a refusal shows the server's message", async () => {
    const { backend } = await openControl();
    backend.handlers.sendCctvCommand = createRefusalHandler(403, {
        errorCode: 'forbidden',
        message: 'You are not allowed.',
    });

    await press('Arm');

    expect(await screen.findByRole('status')).toHaveTextContent(/You are not allowed\./);
});

test('a member who may not arm sees no Arm button', async () => {
    await openControl({ level: 'user' });

    await findCctvState('Disarmed');

    expect(screen.queryByRole('button', { name: 'Arm' })).toBeNull();
});

test('recorders in different states are counted, and never shown as Armed', async () => {
    await openControl({ cctvCount: 2, armedCctvCount: 1 });

    expect(await findCctvState('1 of 2 armed')).toBeOnTheScreen();
});

test('an unknown state offers both Arm and Disarm', async () => {
    await openControl({ cctvState: 'unknown' });

    expect(await screen.findAllByRole('button', { name: /^(Arm|Disarm)$/ })).toHaveLength(2);
});

test('the card shows the last state of an offline recorder, with its age', async () => {
    const { backend, site } = await openControl({ cctvState: 'armed' });
    await screen.findByRole('heading', { name: 'Armed' });

    backend.updateDevice(backend.devices[0], { isOffline: true });
    backend.updateSite(site, { cctvState: 'unknown' });

    expect(await screen.findByText('Armed when last seen, just now')).toBeOnTheScreen();
});

test('the card names the open entrances', async () => {
    const deviceFields = [
        { state: 'open' },
        { state: 'open', type: 'contactSensor', name: 'Side gate' },
        { state: 'open', type: 'keybox', name: 'Key box' },
    ];

    await openControl({}, { deviceFields });

    expect(await screen.findByText('Main gate and Side gate are open')).toBeOnTheScreen();
});

test('Arm stays one tap while an entrance is open', async () => {
    await openControl({}, { deviceFields: [{ state: 'open' }] });
    await screen.findByText('Main gate is open');

    await press('Arm');

    expect(await findCctvState('Armed')).toBeOnTheScreen();
});
