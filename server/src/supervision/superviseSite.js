import { compact, min } from 'lodash-es';
import { requestState } from '../commands/sendCommand.js';
import { updateDevice } from '../devices/siteDevices.js';
import { rearmSite } from './rearmSite.js';
import { reconcileProblems } from './reconcileProblems.js';
import { retryArming } from './retryArming.js';

/** Requests the state that skipped reports carried. Returns the deadlines that remain. */
function endReportLimits(transaction) {
    const devices = transaction.devices.filter((device) => device.reportsLimitedUntil !== null);
    for (const device of devices) {
        if (device.reportsLimitedUntil > transaction.now) continue;
        updateDevice(transaction, device, { reportsLimitedUntil: null });
        requestState(transaction, device);
    }
    return devices.map((device) => device.reportsLimitedUntil);
}

/**
 * The last step of every site transaction: does what is due, and sets `site.nextCheckAt`.
 * It runs no query unless it raises an alert.
 */
export async function superviseSite(transaction) {
    const deadlines = [
        ...endReportLimits(transaction),
        ...(await rearmSite(transaction)),
        ...retryArming(transaction),
        ...(await reconcileProblems(transaction)),
    ];
    transaction.site.nextCheckAt = min(compact(deadlines)) ?? null;
}
