import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { COLORS } from '../../constants/colors';
import { createFakePush } from '../../dev/fakePush';
import { reconnectRequested } from '../../store/connection/slice';
import { createRefusalHandler } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import { buildDevice, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const PERMISSION_TITLE = 'Notifications are off for Palisade';

const openSettings = (options) => renderApp({ path: '/settings', ...options });

function openSettingsWithoutPermission() {
    const pushGateway = createFakePush();
    pushGateway.setPermissionGranted(false);
    return openSettings({ services: { pushGateway } });
}

test.each([
    ['Yard A', COLORS.open, COLORS.secure],
    ['Yard B', COLORS.secure, COLORS.open],
])(
    'check 9: after inverting Yard A, %s shows closed in %s and open in %s',
    async (name, closedColor, openColor) => {
        const sites = [buildSite(), buildSite({ name: 'Yard B' })];
        const devices = sites.flatMap((site) => [
            buildDevice(site, { type: 'contactSensor' }),
            buildDevice(site, { type: 'contactSensor', state: 'open' }),
        ]);
        await openSettings({ sites, devices });

        await press('Invert colours for Yard A', 'switch');
        await waitFor(() => expect(sites[0].invertColours).toBe(true));
        await press('Sites', 'tab');
        await press(new RegExp(name));

        expect(await screen.findByText('Closed')).toHaveStyle({ color: closedColor });
        expect(screen.getByText('Open')).toHaveStyle({ color: openColor });
    },
);

test('Invert colours lists only the sites that the member may edit', async () => {
    await openSettings({
        sites: [buildSite({ level: 'manager' }), buildSite({ name: 'Yard B', level: 'user' })],
    });

    await screen.findByRole('switch', { name: 'Invert colours for Yard A' });

    expect(screen.queryByRole('switch', { name: 'Invert colours for Yard B' })).toBeNull();
});

test('with 1,000 sites only the switch of the chosen site is rendered', async () => {
    const sites = Array.from({ length: 1000 }, (_, index) => buildSite({ name: `Plot ${index}` }));
    await openSettings({ sites });

    await press(/Choose a site/);
    await typeInto('Search sites', 'plot 742');
    await press('Plot 742', 'radio');
    await press('Invert colours for Plot 742', 'switch');

    await waitFor(() => expect(sites[742].invertColours).toBe(true));
    expect(screen.getAllByRole('switch', { name: /Invert colours/ })).toHaveLength(1);
});

test('a switch in a group is saved and counted', async () => {
    const { backend } = await openSettings();
    await press(/Device trouble/);

    await press('Low battery', 'switch');
    await press('Close sheet');

    await waitFor(() => expect(backend.preferences.lowBattery).toBe(false));
    expect(await screen.findByText('3 of 4 on')).toBeOnTheScreen();
});

test('a switch whose save fails moves back and says why', async () => {
    const { backend } = await openSettings();
    backend.handlers.updateNotificationPreferences = createRefusalHandler(500, {
        errorCode: 'internal',
        message: 'Try again.',
    });

    await press('Flood', 'switch');

    expect(await screen.findByRole('status')).toHaveTextContent(/Try again\./);
    expect(screen.getByRole('switch', { name: 'Flood' })).toBeChecked();
});

test('turning e-mail copies off warns about alerts in the background', async () => {
    await openSettings();

    await press('E-mail copies', 'switch');

    expect(await screen.findByText(/alerts will not reach you/)).toBeOnTheScreen();
});

test('a denied permission is explained', async () => {
    await openSettingsWithoutPermission();

    expect(await screen.findByText(PERMISSION_TITLE)).toBeOnTheScreen();
});

test("the explanation links to the phone's settings", async () => {
    const openPhoneSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openSettingsWithoutPermission();

    await press('Open phone settings');

    expect(openPhoneSettings).toHaveBeenCalled();
});

test('the explanation goes when the app returns with permission', async () => {
    const { services, store } = await openSettingsWithoutPermission();
    await screen.findByText(PERMISSION_TITLE);

    services.pushGateway.setPermissionGranted(true);
    await act(async () => store.dispatch(reconnectRequested()));

    await waitFor(() => expect(screen.queryByText(PERMISSION_TITLE)).toBeNull());
});
