import { raiseAlert } from './raiseAlert.js';

/** Raises an alert if the new state of an important `device` is wet or open. */
export async function raiseSensorAlert(transaction, device) {
    if (!device.isImportant) return;
    if (device.state === 'wet') {
        await raiseAlert(transaction, {
            type: 'flood',
            device,
            message: `Water detected at ${device.name}`,
        });
    }
    if (device.state === 'open') {
        await raiseAlert(transaction, {
            type: 'entranceOpened',
            device,
            message: `${device.name} opened`,
        });
    }
}
