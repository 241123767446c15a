import { act, screen, waitFor } from '@testing-library/react-native';
import { press, typeInto } from '../support/interactions';
import { openDeviceEditSheet } from '../support/openDeviceEditSheet';

async function tapOtherSiteAlert({ services, otherSite }) {
    act(() => services.pushGateway.emitAlert('flood', otherSite, 'tapped'));
    await screen.findByRole('heading', { name: otherSite.name });
}

test('screen readers skip the screen beneath a sheet', async () => {
    await openDeviceEditSheet();

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Back' })).toBeNull());
});

test("a sheet does not cover the screen of another site's alert", async () => {
    const app = await openDeviceEditSheet();

    await tapOtherSiteAlert(app);

    expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a sheet returns with its screen and keeps typed text', async () => {
    const app = await openDeviceEditSheet();
    await typeInto('Name', 'Front gate');
    await tapOtherSiteAlert(app);

    await press('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Front gate');
});
