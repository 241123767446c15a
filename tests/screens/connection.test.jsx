import { screen, waitFor } from '@testing-library/react-native';
import { ApiRefusal } from '../support/fakeApi';
import { changeAppState, press } from '../support/interactions';
import { buildRecorder, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openControl() {
    const site = buildSite();
    const path = `/sites/${site.id}`;
    const app = await renderApp({ path, sites: [site], devices: [buildRecorder(site)] });
    await screen.findByRole('button', { name: 'Arm', disabled: false });
    return { ...app, site };
}

test('Arm stays disabled after a reconnect until the sites are reloaded', async () => {
    const { backend } = await openControl();
    backend.handlers.listSites = () => new Promise(() => {});

    changeAppState('background');
    changeAppState('active');

    await waitFor(() => expect(backend.getRequests('listSites')).toHaveLength(2));
    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
});

test('a request that does not reach the server shows the offline banner', async () => {
    const { backend } = await openControl();
    backend.handlers.sendCctvCommand = () => {
        throw new ApiRefusal(502, 'Bad Gateway');
    };

    await press('Arm');

    expect(await screen.findByText('Offline – showing last known states')).toBeOnTheScreen();
});

test('a command whose connection is lost says that its result is not known', async () => {
    const { backend, site } = await openControl();
    backend.realtime.setSilent(true);
    await press('Arm');
    await waitFor(() => expect(site.cctvState).toBe('arming'));

    backend.realtime.setReachable(false);

    expect(await screen.findByRole('status')).toHaveTextContent(/The result is not known yet/);
});

test('a lost permission removes its control at once', async () => {
    const { backend, site } = await openControl();

    site.permissions.canArm = false;
    backend.realtime.emit('membership:changed', { siteId: site.id });

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Arm' })).toBeNull());
});

test('a session that the server ends returns to sign-in', async () => {
    const { backend } = await openControl();

    backend.realtime.emit('session:ended', {});

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
