import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { COLORS } from '../../constants/colors';
import * as deviceUtils from '../../utils/devices';
import { press } from '../support/interactions';
import { buildDevice, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const FULL_SLIDE_DISTANCE = 300;

async function openSite({
    site = buildSite({ cctvState: 'unknown', cctvCount: 0 }),
    deviceFields = [{}],
} = {}) {
    const devices = deviceFields.map((fields) => buildDevice(site, fields));
    const app = await renderApp({ path: `/sites/${site.id}`, sites: [site], devices });
    return { ...app, site, device: devices[0] };
}

const findTile = (name) => screen.findByRole('button', { name });

async function slideMainGate(translationX, finalState = State.END) {
    await screen.findByRole('button', { name: 'Open Main gate', disabled: false });
    await act(async () =>
        fireGestureHandler(getByGestureTestId('Slide Main gate'), [
            { state: State.BEGAN },
            { state: State.ACTIVE, translationX },
            { state: finalState, translationX },
        ]),
    );
}

test('a site without devices says to pair the first', async () => {
    await openSite({ deviceFields: [] });

    expect(await screen.findByText('Pair your first device')).toBeOnTheScreen();
});

test('a full slide opens a lock', async () => {
    await openSite();

    await slideMainGate(FULL_SLIDE_DISTANCE);

    expect(await findTile('Main gate, Open')).toBeOnTheScreen();
});

test.each([
    ['short', 12, State.END],
    ['cancelled', FULL_SLIDE_DISTANCE, State.CANCELLED],
])('a %s slide opens nothing', async (description, distance, finalState) => {
    await openSite();

    await slideMainGate(distance, finalState);

    expect(screen.getByRole('button', { name: 'Open Main gate' })).toBeEnabled();
});

test('a tap on the slider asks before it opens', async () => {
    const { backend } = await openSite();

    await press('Open Main gate');

    await screen.findByText('Open Main gate?');
    expect(backend.getRequests('sendDeviceCommand')).toEqual([]);
});

test('an open lock closes with one tap', async () => {
    await openSite({ deviceFields: [{ state: 'open' }] });

    await press('Close Main gate');

    expect(await findTile('Main gate, Closed')).toBeOnTheScreen();
});

test('an output switches on', async () => {
    await openSite({ deviceFields: [{ type: 'ioController', name: 'Siren', state: 'off' }] });

    await press('Turn on Siren');

    expect(await findTile('Siren, On')).toBeOnTheScreen();
});

test("another member's command disables the tile", async () => {
    const { backend, device } = await openSite();
    await findTile('Main gate, Closed');

    backend.updateDevice(device, { pending: true, pendingAction: 'open' });

    expect(await screen.findByRole('button', { name: 'Opening…' })).toBeDisabled();
});

test('a keyholder has controls only for the locks they were given', async () => {
    const lockId = '6d1b1c0e-5a0a-4c47-9f0e-3b1f6a2d7c11';
    const site = buildSite({ level: 'user', permissions: { lockIds: [lockId] } });

    await openSite({
        site,
        deviceFields: [
            { id: lockId },
            { type: 'keybox', name: 'Key box' },
            { type: 'ioController', name: 'Siren', state: 'off' },
        ],
    });

    expect(await screen.findAllByRole('button', { name: /^(Open|Turn on) / })).toEqual([
        screen.getByRole('button', { name: 'Open Main gate' }),
    ]);
});

test.each([
    [false, COLORS.secure],
    [true, COLORS.open],
])('with invertColours %s a closed lock is %s', async (invertColours, expectedColor) => {
    await openSite({ site: buildSite({ invertColours }) });

    expect(await screen.findByText('Closed')).toHaveStyle({ color: expectedColor });
});

test('a device whose reports were skipped reads Unknown', async () => {
    await openSite({ deviceFields: [{ state: 'closed', isStateStale: true }] });

    expect(await screen.findByRole('button', { name: 'Main gate, Unknown' })).toBeOnTheScreen();
});

test('an offline device shows its last state and its age', async () => {
    const lastSeen = new Date(Date.now() - 2.5 * 3_600_000).toISOString();

    await openSite({ deviceFields: [{ isOffline: true, lastSeen }] });

    expect(await screen.findByText('Closed when last seen, 2 h ago')).toBeOnTheScreen();
});

test("one device's report renders no other tile", async () => {
    const { backend, site, device } = await openSite({
        deviceFields: [{}, { name: 'Rear gate' }],
    });
    await screen.findByRole('button', { name: 'Open Rear gate', disabled: false });
    const getAppearance = jest.spyOn(deviceUtils, 'getDeviceAppearance');

    backend.updateSite(site, { openEntranceCount: 1 });
    backend.updateDevice(device, { state: 'open' });
    await findTile('Main gate, Open');

    expect(getAppearance.mock.calls.map(([{ name }]) => name)).toEqual(['Main gate']);
});
