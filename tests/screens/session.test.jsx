import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { startFakeBackend } from '../support/fakeBackend';
import { press } from '../support/interactions';
import { buildSite } from '../support/records';
import { launchApp, renderApp } from '../support/renderApp';

const refuseSession = createRefusalHandler(401, {
    errorCode: 'unauthenticated',
    message: 'Not accepted.',
});

async function launchSignedOut({ handlers, services } = {}) {
    const backend = await startFakeBackend({ sites: [buildSite()], handlers });
    return launchApp(backend, { services });
}

async function signOut() {
    await press('Settings', 'tab');
    await press('Sign out');
    await screen.findByText('Sign out of Palisade?');
    await press('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
}

test('signing in leads to the site list', async () => {
    await launchSignedOut();

    await press('Sign in');

    expect(await screen.findByText('Yard A')).toBeOnTheScreen();
});

test("a refused sign-in shows the server's message", async () => {
    await launchSignedOut({ handlers: { createSession: refuseSession } });

    await press('Sign in');

    expect(await screen.findByText('Not accepted.')).toBeOnTheScreen();
});

test('a failed sign-in can be retried', async () => {
    const { services } = await launchSignedOut();
    services.signInWithProvider.mockRejectedValueOnce(new Error('Browser is unavailable'));
    await press('Sign in');

    await press('Try again');

    expect(await screen.findByText('Yard A')).toBeOnTheScreen();
});

test("closing the provider's page shows no error", async () => {
    const { services } = await launchSignedOut({
        services: { signInWithProvider: jest.fn(async () => null) },
    });

    await press('Sign in');

    await waitFor(() => expect(services.signInWithProvider).toHaveBeenCalled());
    expect(
        await screen.findByRole('button', { name: 'Sign in', disabled: false }),
    ).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
    const { backend, quitApp } = await launchSignedOut();
    await press('Sign in');
    await screen.findByText('Yard A');
    await quitApp();

    await launchApp(backend).waitForConnectionStatus('online');

    expect(backend.getRequests('createSession')).toHaveLength(1);
});

test('a request carries the token', async () => {
    const { backend } = await renderApp();

    expect(backend.getRequests('listSites')[0].headers.authorization).toBe('Bearer test-token');
});

test('the socket handshake carries the token', async () => {
    const { backend } = await renderApp();

    expect(backend.realtime.handshakes[0].token).toBe('test-token');
});

test('a 401 returns to sign-in', async () => {
    await renderApp({ sites: [buildSite()], handlers: { listDevices: refuseSession } });

    await press(/Yard A/);

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('signing out ends the session on the server', async () => {
    const { backend } = await renderApp();

    await signOut();

    await waitFor(() => expect(backend.getRequests('deleteSession')).toHaveLength(1));
    expect(backend.getRequests('deleteSession')[0].headers.authorization).toBe('Bearer test-token');
});

test('signing out leaves no token or site in storage', async () => {
    const { quitApp } = await renderApp({ sites: [buildSite()] });

    await signOut();
    await quitApp();

    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedValues)).not.toMatch(/test-token|Yard A/);
});
