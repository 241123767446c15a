import { ACTIONS, DEVICE_TYPES, STATE_LABELS } from '../constants/devices';
import { resolveStateColor } from './colors';

export const isRecorder = ({ type }) => type === 'cctv';
export const isLock = ({ type }) => type === 'padlock' || type === 'keybox';
export const isOutput = ({ type }) => type === 'ioController';
export const isSensor = ({ type }) => type.endsWith('Sensor');

export function getDeviceIcon(type, state) {
    return DEVICE_TYPES[type].icons[state] ?? DEVICE_TYPES[type].icon;
}

/** A device whose state can be out of date is grey, whatever it last reported. */
export function getDeviceAppearance(device, invertColours) {
    const icon = getDeviceIcon(device.type, device.state);
    if (device.isOffline) return { icon, color: resolveStateColor('unknown'), label: 'Offline' };
    if (device.isStateStale)
        return { icon, color: resolveStateColor('unknown'), label: STATE_LABELS.unknown };
    return {
        icon,
        color: resolveStateColor(device.state, invertColours),
        label: device.state === 'unknown' ? 'Not heard from yet' : STATE_LABELS[device.state],
    };
}

export function getCctvAppearance(site) {
    const isMixed = site.cctvState === 'disarmed' && site.armedCctvCount > 0;
    return {
        icon: getDeviceIcon('cctv', site.cctvState),
        color: resolveStateColor(site.cctvState, site.invertColours),
        label: isMixed
            ? `${site.armedCctvCount} of ${site.cctvCount} armed`
            : STATE_LABELS[site.cctvState],
    };
}

/** "Main gate did not open". */
export function describeFailedAction(deviceName, action) {
    return `${deviceName} did not ${ACTIONS[action].label.toLowerCase()}`;
}

export function canCommandDevice(permissions, device) {
    if (isRecorder(device)) return permissions.canArm;
    if (isOutput(device)) return permissions.canSwitchOutputs;
    return (
        isLock(device) &&
        (permissions.canOperateAllLocks || permissions.lockIds.includes(device.id))
    );
}
