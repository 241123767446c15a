import { updateDevice } from './siteDevices.js';

/** Marks every channel of `serial`. Only a report ends this, since the state may have changed. */
export function markOffline(transaction, serial) {
    for (const device of transaction.devices) {
        if (device.serial === serial && device.offlineSince === null) {
            updateDevice(transaction, device, { offlineSince: transaction.now });
        }
    }
}
