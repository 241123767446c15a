import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { press } from '../support/interactions';
import { openDeviceEditSheet } from '../support/openDeviceEditSheet';

const pressHardwareBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button closes a sheet and stays on its screen', async () => {
    await openDeviceEditSheet();

    pressHardwareBack();

    expect(await screen.findByRole('button', { name: 'Edit device' })).toBeOnTheScreen();
});

test('the back button closes only the top overlay', async () => {
    await openDeviceEditSheet();
    await press('Delete device');
    await screen.findByRole('button', { name: 'Cancel' });

    pressHardwareBack();

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
