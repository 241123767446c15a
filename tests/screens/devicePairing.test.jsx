import { screen } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import { buildDevice, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

function openPairing(pairDevice) {
    const site = buildSite({ cctvState: 'unknown', cctvCount: 0 });
    return renderApp({
        path: `/sites/${site.id}/pair-device`,
        sites: [site],
        handlers: { pairDevice },
    });
}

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

    expect(
        await screen.findByRole('button', { name: 'Recorder, Not heard from yet' }),
    ).toBeOnTheScreen();
});

test('a malformed serial gets an inline message', async () => {
    await openPairing();

    await submitSerial('a/b');

    expect(await screen.findByText(/4 to 40 letters/)).toBeOnTheScreen();
});

test('a serial that is already paired gets an inline message, not a toast', async () => {
    await openPairing(
        createRefusalHandler(409, {
            errorCode: 'conflict',
            message: 'Already paired.',
            field: 'serial',
        }),
    );

    await submitSerial(' cctv-1001 ');

    expect(await screen.findByText('Already paired.')).toBeOnTheScreen();
    expect(screen.queryByRole('status')).toBeNull();
});
