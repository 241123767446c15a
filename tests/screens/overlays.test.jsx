import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { press, typeInto } from '../support/interactions';
import { buildDevice, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const testOnAndroid = Platform.select({ android: test, ios: test.skip });

async function openEditSheet() {
    const sites = [buildSite(), buildSite({ name: 'Yard B' })];
    const gate = buildDevice(sites[0]);
    const path = `/sites/${sites[0].id}/devices/${gate.id}`;
    const { services } = await renderApp({ path, sites, devices: [gate] });
    await press('Edit device');
    await screen.findByLabelText('Name');

    async function tapOtherSiteAlert() {
        act(() => services.pushGateway.emitAlert('flood', sites[1], 'tapped'));
        await screen.findByRole('heading', { name: 'Yard B' });
    }
    return { tapOtherSiteAlert };
}

const pressHardwareBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('screen readers skip the screen beneath a sheet', async () => {
    await openEditSheet();

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Back' })).toBeNull());
});

test("a sheet does not cover the screen of another site's alert", async () => {
    const { tapOtherSiteAlert } = await openEditSheet();

    await tapOtherSiteAlert();

    expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a sheet returns with its screen and keeps typed text', async () => {
    const { tapOtherSiteAlert } = await openEditSheet();
    await typeInto('Name', 'Front gate');
    await tapOtherSiteAlert();

    await press('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Front gate');
});

testOnAndroid('the back button closes a sheet and stays on its screen', async () => {
    await openEditSheet();

    pressHardwareBack();

    expect(await screen.findByRole('button', { name: 'Edit device' })).toBeOnTheScreen();
});

testOnAndroid('the back button closes only the top overlay', async () => {
    await openEditSheet();
    await press('Delete device');
    await screen.findByRole('button', { name: 'Cancel' });

    pressHardwareBack();

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
