import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { COLORS } from '../../constants/colors';
import * as deviceUtils from '../../utils/devices';
import { ApiRefusal } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import { buildDevice, buildEvent, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const FULL_SLIDE_DISTANCE = 300;

async function openSite({
    site = buildSite({ cctvState: 'unknown', cctvCount: 0 }),
    deviceFields = [{}],
    subpath = () => '',
    handlers,
} = {}) {
    const devices = deviceFields.map((fields) => buildDevice(site, fields));
    const app = await renderApp({
        path: `/sites/${site.id}${subpath(devices[0])}`,
        sites: [site],
        devices,
        events: devices.map((device) => buildEvent(device)),
        handlers,
    });
    return { ...app, site, device: devices[0] };
}

const openDeviceDetail = (options) =>
    openSite({ subpath: ({ id }) => `/devices/${id}`, ...options });
const openPairing = (pairDevice) =>
    openSite({ deviceFields: [], subpath: () => '/pair-device', handlers: { pairDevice } });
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

describe('tiles', () => {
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
});

describe('device detail', () => {
    test.each(['Battery: 82%', 'Signal: Strong', 'Last seen: Just now'])(
        'shows %s',
        async (label) => {
            await openDeviceDetail();

            expect(await screen.findByLabelText(label)).toBeOnTheScreen();
        },
    );

    test("lists only this device's history", async () => {
        await openDeviceDetail({ deviceFields: [{}, { name: 'Rear gate' }] });

        expect(await screen.findByRole('listitem')).toHaveTextContent(/Main gate closed/);
    });

    test('an admin renames the device', async () => {
        const { backend, device } = await openDeviceDetail();
        backend.handlers.updateDevice = ({ body }) => backend.updateDevice(device, body);

        await press('Edit device');
        await typeInto('Name', 'Front gate');
        await press('Save');

        expect(await screen.findByRole('heading', { name: 'Front gate' })).toBeOnTheScreen();
    });

    test('closing the edit sheet asks before it discards typed text', async () => {
        await openDeviceDetail();
        await press('Edit device');
        await typeInto('Name', 'Front gate');

        await press('Close sheet');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('a deleted device leaves Control', async () => {
        await openDeviceDetail({ handlers: { deleteDevice: () => undefined } });

        await press('Edit device');
        await press('Delete device');
        await press('Delete');

        expect(await screen.findByText('Pair your first device')).toBeOnTheScreen();
    });

    test('a manager cannot edit the device', async () => {
        await openDeviceDetail({ site: buildSite({ level: 'manager' }) });

        await screen.findByRole('heading', { name: 'Main gate' });

        expect(screen.queryByRole('button', { name: 'Edit device' })).toBeNull();
    });
});

describe('pairing', () => {
    async function submitSerial(serial) {
        await typeInto('Serial number', serial);
        await typeInto('Name', 'Recorder');
        await press('Pair');
    }

    test('a paired device is not heard from until it reports', async () => {
        await openPairing(({ params, body }) =>
            buildDevice({ id: params.siteId }, { ...body, state: 'unknown' }),
        );

        await submitSerial('CCTV-9001');

        expect(await findTile('Recorder, Not heard from yet')).toBeOnTheScreen();
    });

    test('a malformed serial gets an inline message', async () => {
        await openPairing();

        await submitSerial('a/b');

        expect(await screen.findByText(/4 to 40 letters/)).toBeOnTheScreen();
    });

    test('a serial that is already paired gets an inline message, not a toast', async () => {
        await openPairing(() => {
            throw new ApiRefusal(409, {
                errorCode: 'conflict',
                message: 'Already paired.',
                field: 'serial',
            });
        });

        await submitSerial(' cctv-1001 ');

        expect(await screen.findByText('Already paired.')).toBeOnTheScreen();
        expect(screen.queryByRole('status')).toBeNull();
    });
});
