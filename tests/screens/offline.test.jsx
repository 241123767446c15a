import { act, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo } from 'react-native';
import { commandRequested } from '../../store/commands/slice';
import { connectionLost } from '../../store/connection/slice';
import { press } from '../support/interactions';
import { openControl } from '../support/openControl';
import { launchApp } from '../support/renderApp';

const BANNER_TEXT = 'Offline – showing last known states';

async function openControlWithGate() {
    const app = await openControl({}, { deviceFields: [{ state: 'open' }] });
    await screen.findByRole('button', { name: 'Close Main gate', disabled: false });
    return { ...app, gate: app.backend.devices[1] };
}

async function disconnect({ backend }) {
    backend.realtime.setReachable(false);
    await screen.findByText(BANNER_TEXT);
}

async function reconnect({ backend, waitForConnectionStatus }) {
    backend.realtime.setReachable(true);
    await waitForConnectionStatus('online');
}

test('check 10: an unreachable server shows the banner and disables the commands', async () => {
    await disconnect(await openControlWithGate());

    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close Main gate' })).toBeDisabled();
});

test('losing the network shows the banner without waiting for the socket', async () => {
    await openControlWithGate();
    const [[handleNetworkState]] = addNetworkStateListener.mock.calls;

    act(() => handleNetworkState({ isConnected: false }));

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('a command requested while offline is not sent after reconnecting', async () => {
    const app = await openControlWithGate();
    await disconnect(app);

    act(() => void app.store.dispatch(commandRequested({ siteId: app.site.id, action: 'arm' })));
    await reconnect(app);

    expect(app.backend.getRequests('sendCctvCommand')).toEqual([]);
});

test('states that changed while offline are shown after reconnecting', async () => {
    const app = await openControlWithGate();
    await disconnect(app);

    app.backend.updateDevice(app.gate, { state: 'closed' });
    await reconnect(app);

    expect(await screen.findByRole('button', { name: 'Main gate, Closed' })).toBeOnTheScreen();
});

test('a lock stays disabled after reconnecting until its state has been reloaded', async () => {
    const app = await openControlWithGate();
    await disconnect(app);

    app.backend.handlers.listDevices = () => new Promise(() => {});
    await reconnect(app);

    expect(screen.getByRole('button', { name: 'Close Main gate' })).toBeDisabled();
});

test('a disconnection during arming shows Unknown, with no spinner', async () => {
    const app = await openControlWithGate();
    app.backend.realtime.setSilent(true);
    await press('Arm');
    await waitFor(() =>
        expect(app.store.getState().sites.byId[app.site.id].cctvState).toBe('arming'),
    );

    await disconnect(app);

    expect(screen.getByRole('heading', { name: 'Unknown' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { busy: true })).toBeNull();
});

test('a start without a connection shows the last known states', async () => {
    const { backend, path, quitApp } = await openControlWithGate();
    await quitApp();
    backend.realtime.setReachable(false);

    launchApp(backend, { path });

    await screen.findByText(BANNER_TEXT);
    expect(screen.getByRole('button', { name: 'Main gate, Open' })).toBeOnTheScreen();
});

test('a server that was restored from a backup replaces newer states', async () => {
    const app = await openControlWithGate();
    app.backend.updateSite(app.site, { cctvState: 'armed' });
    app.backend.updateDevice(app.gate, { state: 'closed' });
    await screen.findByRole('button', { name: 'Main gate, Closed' });
    await disconnect(app);

    Object.assign(app.site, { cctvState: 'disarmed', stateVersion: 1 });
    Object.assign(app.gate, { state: 'open', stateVersion: 1 });
    await reconnect(app);

    expect(await screen.findByRole('heading', { name: 'Disarmed' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Main gate, Open' })).toBeOnTheScreen();
});

test('an outage is announced to screen readers once', async () => {
    const app = await openControlWithGate();
    await disconnect(app);

    act(() => void app.store.dispatch(connectionLost()));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[BANNER_TEXT]]);
});
