import { mapValues } from 'lodash-es';
import { isRecorder } from '../devices/deviceTypes.js';
import { createForbiddenError } from '../errors.js';

export const LEVELS = ['admin', 'manager', 'user'];

const ADMIN = ['admin'];
const ADMIN_AND_MANAGER = ['admin', 'manager'];

// Every member may see the site, its devices, schedule, feed, alerts and live view.
export const PERMISSIONS = {
    canArm: { levels: ADMIN_AND_MANAGER, activity: 'arm or disarm this site' },
    canOperateAllLocks: { levels: ADMIN_AND_MANAGER, activity: 'open or close this lock' },
    canSwitchOutputs: { levels: ADMIN_AND_MANAGER, activity: 'switch outputs' },
    canAmendSchedule: { levels: ADMIN_AND_MANAGER, activity: 'amend the next event' },
    canManageAccessCodes: { levels: ADMIN_AND_MANAGER, activity: 'manage access codes' },
    canEditSite: { levels: ADMIN_AND_MANAGER, activity: 'edit this site' },
    canManageMembers: { levels: ADMIN_AND_MANAGER, activity: 'manage users' },
    canManageAdmins: { levels: ADMIN, activity: 'add, change or remove an admin' },
    canManageDevices: { levels: ADMIN, activity: 'manage devices' },
    canEditCamera: { levels: ADMIN, activity: 'change the camera address' },
    canEditSchedule: { levels: ADMIN, activity: 'edit the weekly schedule' },
    canManageRules: { levels: ADMIN, activity: 'manage rules' },
    canDeleteSite: { levels: ADMIN, activity: 'delete this site' },
};

/** A membership can add two things to its level: arming, and the locks in `lockIds`. */
export function getPermissions({ level, canArm, lockIds }) {
    const permissions = mapValues(PERMISSIONS, ({ levels }) => levels.includes(level));
    return { ...permissions, canArm: permissions.canArm || canArm, lockIds };
}

export function assertPermission(membership, permissionName) {
    if (!getPermissions(membership)[permissionName]) {
        const { activity } = PERMISSIONS[permissionName];
        throw createForbiddenError(`You are not allowed to ${activity}.`);
    }
}

export function assertCanCommandDevice(membership, device) {
    if (isRecorder(device)) return assertPermission(membership, 'canArm');
    if (device.type === 'ioController') return assertPermission(membership, 'canSwitchOutputs');
    if (!membership.lockIds.includes(device.id)) assertPermission(membership, 'canOperateAllLocks');
}

function getManagingPermissionName(level) {
    return level === 'admin' ? 'canManageAdmins' : 'canManageMembers';
}

/** Returns whether `membership` may add, change or remove a member or invitation at `level`. */
export function canManageLevel(membership, level) {
    return getPermissions(membership)[getManagingPermissionName(level)];
}

export function assertCanManageLevel(membership, level) {
    assertPermission(membership, getManagingPermissionName(level));
}
