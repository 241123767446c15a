import { screen, waitFor } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { changeAppState, press } from '../support/interactions';
import { openControl } from '../support/openControl';
import { buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openOnlineControl() {
    const app = await openControl();
    await screen.findByRole('button', { name: 'Arm', disabled: false });
    return app;
}

test('Arm stays disabled after a reconnect until the sites are reloaded', async () => {
    const { backend } = await openOnlineControl();
    backend.handlers.listSites = () => new Promise(() => {});

    changeAppState('background');
    changeAppState('active');

    await waitFor(() => expect(backend.getRequests('listSites')).toHaveLength(2));
    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
});

test('a request that does not reach the server shows the offline banner', async () => {
    const { backend } = await openOnlineControl();
    backend.handlers.sendCctvCommand = createRefusalHandler(502, 'Bad Gateway');

    await press('Arm');

    expect(await screen.findByText('Offline – showing last known states')).toBeOnTheScreen();
});

test('a command whose connection is lost says that its result is not known', async () => {
    const { backend, site } = await openOnlineControl();
    backend.realtime.setSilent(true);
    await press('Arm');
    await waitFor(() => expect(site.cctvState).toBe('arming'));

    backend.realtime.setReachable(false);

    expect(await screen.findByRole('status')).toHaveTextContent(/The result is not known yet/);
});

test('a lost permission removes its control at once', async () => {
    const { backend, site } = await openOnlineControl();

    site.permissions.canArm = false;
    backend.realtime.emit('membership:changed', { siteId: site.id });

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Arm' })).toBeNull());
});

test('a session that the server ends returns to sign-in', async () => {
    const { backend } = await openOnlineControl();

    backend.realtime.emit('session:ended', {});

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('returning to the foreground opens a new socket', async () => {
    const { backend, waitForConnectionStatus } = await openOnlineControl();

    changeAppState('background');
    changeAppState('active');
    await waitForConnectionStatus('online');

    expect(backend.realtime.handshakes).toHaveLength(2);
});

test('the site list says that it is updating until the sites are reloaded', async () => {
    const { backend } = await renderApp({ sites: [buildSite()] });
    backend.handlers.listSites = () => new Promise(() => {});

    changeAppState('background');
    changeAppState('active');

    expect(await screen.findByText('Updating…')).toBeOnTheScreen();
});

test("a command expires by the server's clock, not the phone's", async () => {
    const { backend, store } = await openOnlineControl();
    const serverTime = new Date(Date.now() + 3_600_000);
    backend.realtime.emit('replay:end', { shouldReloadFeed: false, serverTime });
    await waitFor(() => expect(store.getState().connection.clockOffsetMs).toBeGreaterThan(60_000));

    await press('Arm');
    await screen.findByRole('heading', { name: 'Armed' });

    const [{ body }] = backend.getRequests('sendCctvCommand');
    expect(new Date(body.expiresAt).getTime()).toBeGreaterThan(serverTime.getTime());
});
