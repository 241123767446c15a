import { getDevice, updateDevice } from '../../../src/devices/siteDevices.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, MINUTE_MS } from '../../../src/time.js';

const PROBLEM_AGE_MS = 35 * MINUTE_MS;

/** A low battery does not depend on the hour, and the simulator resumes the stored reading. */
export async function seedProblem({ context, sites }) {
    const site = sites['Riverside Depot'];
    const raisedAt = addMilliseconds(context.getNow(), -PROBLEM_AGE_MS);
    await changeSite({ ...context, getNow: () => raisedAt }, site.id, (transaction) => {
        const lock = getDevice(transaction.devices, site.devices['Lorry gate'].id);
        updateDevice(transaction, lock, { battery: 12 });
    });
}
