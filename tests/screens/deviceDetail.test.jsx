import { screen } from '@testing-library/react-native';
import { press, typeInto } from '../support/interactions';
import { buildDevice, buildEvent, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openDeviceDetail({ level, deviceFields = [{}], handlers } = {}) {
    const site = buildSite({ level, cctvState: 'unknown', cctvCount: 0 });
    const devices = deviceFields.map((fields) => buildDevice(site, fields));
    const [device] = devices;
    const app = await renderApp({
        path: `/sites/${site.id}/devices/${device.id}`,
        sites: [site],
        devices,
        events: devices.map((eventDevice) =>
            buildEvent(eventDevice, { details: { state: eventDevice.state } }),
        ),
        handlers,
    });
    return { ...app, device };
}

test.each(['Battery: 82%', 'Signal: Strong', 'Last seen: Just now'])(
    'the screen shows %s',
    async (label) => {
        await openDeviceDetail();

        expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    },
);

test("the history lists only this device's events", async () => {
    await openDeviceDetail({
        deviceFields: [{ state: 'closed' }, { name: 'Rear gate', state: 'open' }],
    });

    expect(await screen.findByRole('listitem')).toHaveTextContent(/Closed/);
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
    await openDeviceDetail({ level: 'manager' });

    await screen.findByRole('heading', { name: 'Main gate' });

    expect(screen.queryByRole('button', { name: 'Edit device' })).toBeNull();
});
