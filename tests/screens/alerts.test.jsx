import { screen } from '@testing-library/react-native';
import { buildAlert } from '../support/alertRecords';
import { press } from '../support/interactions';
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

    expect(await screen.findByRole('button', { name: 'Site menu' })).toBeOnTheScreen();
});
