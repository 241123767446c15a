import { isLock } from '../devices/deviceTypes.js';
import { getDevice } from '../devices/siteDevices.js';
import { createInvalidError } from '../errors.js';

/**
 * Returns the `{ level, canArm, lockIds }` to store. Only the level `user` keeps individual grants,
 * so that a later demotion starts from none.
 */
export function resolveAccess(devices, { level, canArm = false, lockIds = [] }) {
    if (!lockIds.every((lockId) => isLock(getDevice(devices, lockId)))) {
        throw createInvalidError('Choose only padlocks and key boxes.', 'lockIds');
    }
    return level === 'user' ? { level, canArm, lockIds } : { level, canArm: false, lockIds: [] };
}
