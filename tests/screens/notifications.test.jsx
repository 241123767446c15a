import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../dev/fakePush';
import { signOutRequested } from '../../store/session/slice';
import { buildAlert } from '../support/alertRecords';
import { press } from '../support/interactions';
import { buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

async function emitFakeAlert(kind, status) {
    const site = buildSite();
    const { services } = await renderApp({ sites: [site] });
    await screen.findByText('Your sites');
    act(() => services.pushGateway.emitAlert(kind, site, status));
}

const findControlScreen = () => screen.findByRole('button', { name: 'Site menu' });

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

test('the gateway is registered while signed in', async () => {
    const { services } = await renderApp();

    expect(services.pushGateway.isRegistered()).toBe(true);
});

test('signing out unregisters the gateway', async () => {
    const { services, store } = await renderApp();

    await act(async () => store.dispatch(signOutRequested()));

    await waitFor(() => expect(services.pushGateway.isRegistered()).toBe(false));
});
