import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../dev/fakePush';
import { signOutRequested } from '../../store/session/slice';
import { press } from '../support/interactions';
import { buildAlert } from '../support/memberRecords';
import { buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const acknowledgeAs = (alert, acknowledgedByName) =>
    Object.assign(alert, { acknowledgedAt: new Date().toISOString(), acknowledgedByName });

async function openAlerts() {
    const site = buildSite();
    const alert = buildAlert(site);
    const app = await renderApp({
        path: '/alerts',
        sites: [site],
        alerts: [alert],
        handlers: { acknowledgeAlert: () => acknowledgeAs(alert, 'Test Admin') },
    });
    await screen.findByText(alert.message);
    return { ...app, alert };
}

async function emitFakeAlert(kind, status) {
    const site = buildSite();
    const { services } = await renderApp({ sites: [site] });
    await screen.findByText('Your sites');
    act(() => services.pushGateway.emitAlert(kind, site, status));
}

const findControlScreen = () => screen.findByRole('button', { name: 'Site menu' });

test('the bell counts a new alert and leads to it', async () => {
    const site = buildSite();
    const { backend } = await renderApp({ sites: [site] });
    const alert = buildAlert(site);

    backend.alerts.push(alert);
    backend.realtime.emit('alert:new', alert);
    await press('Alerts, 1 not acknowledged');

    expect(await screen.findByText('Water detected at Pump room')).toBeOnTheScreen();
});

test('without alerts the screen says so', async () => {
    await renderApp({ path: '/alerts' });

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

test('acknowledging names the member and removes the button', async () => {
    await openAlerts();

    await press('Acknowledge');

    expect(await screen.findByText(/^Test Admin · /)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test("another member's acknowledgement appears at once", async () => {
    const { backend, alert } = await openAlerts();

    backend.realtime.emit('alert:acknowledged', acknowledgeAs(alert, 'Tom Okafor'));

    expect(await screen.findByText(/^Tom Okafor · /)).toBeOnTheScreen();
});

test('an alert cannot be acknowledged offline', async () => {
    const { backend, waitForConnectionStatus } = await openAlerts();

    backend.realtime.setReachable(false);
    await waitForConnectionStatus('offline');

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});

test('tapping a listed alert opens its site', async () => {
    await openAlerts();

    await press(/Water detected/);

    expect(await findControlScreen()).toBeOnTheScreen();
});

test('tapping a notification opens its site', async () => {
    await emitFakeAlert('flood', 'tapped');

    expect(await findControlScreen()).toBeOnTheScreen();
});

test("tapping a notification leaves another site's screen for its own site", async () => {
    const sites = [buildSite(), buildSite({ name: 'Yard B' })];
    const { services } = await renderApp({ path: `/sites/${sites[0].id}/pair-device`, sites });
    await screen.findByLabelText('Serial number');

    act(() => services.pushGateway.emitAlert('flood', sites[1], 'tapped'));

    expect(await screen.findByRole('heading', { name: 'Yard B' })).toBeOnTheScreen();
});

test('the tap that launched the app opens its site', async () => {
    const site = buildSite();
    const onAlert = (handler) => handler(buildAlert(site), 'tapped');

    await renderApp({ sites: [site], services: { pushGateway: { ...createFakePush(), onAlert } } });

    expect(await findControlScreen()).toBeOnTheScreen();
});

test('an alert without a notification shows a banner that opens its site', async () => {
    await emitFakeAlert('contact', 'notShown');

    await press(/Test gate opened/);

    expect(await findControlScreen()).toBeOnTheScreen();
});

test('an alert with a notification shows no banner', async () => {
    await emitFakeAlert('contact', 'shown');

    expect(screen.queryByText('Test gate opened')).toBeNull();
});

test('the gateway is registered from sign-in until sign-out', async () => {
    const { services, store } = await renderApp();
    expect(services.pushGateway.isRegistered()).toBe(true);

    await act(async () => store.dispatch(signOutRequested()));

    await waitFor(() => expect(services.pushGateway.isRegistered()).toBe(false));
});
