import { createNotFoundError } from '../errors.js';

export function getDevice(devices, deviceId) {
    const device = devices.find(({ id }) => id === deviceId);
    if (!device) throw createNotFoundError('This device is not on this site.');
    return device;
}

/** Assigns `changes` to a device of the transaction, to be saved and announced at commit. */
export function updateDevice(transaction, device, changes) {
    Object.assign(device, changes);
    transaction.changedDevices.add(device);
}
