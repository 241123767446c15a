import { isLock, isRecorder } from '../devices';
import { joinParts } from '../text';

export const STATE_CHANGE_PHRASES = {
    armed: 'armed',
    disarmed: 'disarmed',
    open: 'opened',
    closed: 'closed',
    on: 'turned on',
    off: 'turned off',
    wet: 'wet',
    dry: 'dry',
};

function describeDeviceOrigin(type) {
    if (!type) return undefined;
    if (isLock({ type })) return 'At the lock';
    return isRecorder({ type }) ? 'At the recorder' : 'Sensor';
}

/** Says who or what caused an event. */
export function describeCause({ source, actorName, details, deviceType }) {
    switch (source) {
        case 'manual':
            return actorName;
        case 'schedule':
            return 'Schedule';
        case 'rule':
            return `Rule · ${details.triggerDeviceName} ${STATE_CHANGE_PHRASES[details.triggerState]}`;
        case 'code':
            return joinParts('Code', details.codeLabel);
        default:
            return describeDeviceOrigin(deviceType);
    }
}
