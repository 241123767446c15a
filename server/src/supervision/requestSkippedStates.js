import { requestState } from '../commands/sendCommand.js';
import { isStateKnown } from '../devices/deviceTypes.js';
import { clearReportLimit } from '../devices/reportLimit.js';
import { updateDevice } from '../devices/siteDevices.js';
import { addMilliseconds, SECOND_MS } from '../time.js';

export const STATE_REQUEST_INTERVAL_MS = 30 * SECOND_MS;

function requestSkippedState(transaction, device) {
    // A device that is offline or has never reported counts as unknown without the limit.
    if (!isStateKnown(device)) return clearReportLimit(transaction, device);
    updateDevice(transaction, device, {
        reportsLimitedUntil: addMilliseconds(transaction.now, STATE_REQUEST_INTERVAL_MS),
        isStateRequested: true,
    });
    requestState(transaction, device);
}

/**
 * Requests the state of each device whose report limit has expired. A request can be lost, so the
 * limit is extended until a report arrives. Returns the deadlines that remain.
 */
export function requestSkippedStates(transaction) {
    const devices = transaction.devices.filter((device) => device.reportsLimitedUntil !== null);
    for (const device of devices) {
        if (device.reportsLimitedUntil <= transaction.now) requestSkippedState(transaction, device);
    }
    return devices.map((device) => device.reportsLimitedUntil);
}
