import { maxBy } from 'lodash-es';
import { isEntrance, isRecorder, isStateKnown } from '../devices/deviceTypes.js';

function getCctvState(recorders) {
    const pendingActions = recorders.map((recorder) => recorder.pendingCommand?.action);
    if (pendingActions.includes('disarm')) return 'disarming';
    if (pendingActions.includes('arm')) return 'arming';
    if (recorders.length === 0 || !recorders.every(isStateKnown)) return 'unknown';
    return recorders.every((recorder) => recorder.state === 'armed') ? 'armed' : 'disarmed';
}

export function summarizeDevices(devices) {
    const recorders = devices.filter(isRecorder);
    const entrances = devices.filter(isEntrance);
    const lastChangedRecorder = maxBy(recorders, 'stateChangedAt');
    return {
        cctvState: getCctvState(recorders),
        cctvChangedAt: lastChangedRecorder?.stateChangedAt ?? null,
        cctvCause: lastChangedRecorder?.stateCause ?? null,
        cctvCount: recorders.length,
        armedCctvCount: recorders.filter(
            (device) => isStateKnown(device) && device.state === 'armed',
        ).length,
        entranceCount: entrances.length,
        openEntranceCount: entrances.filter((device) => device.state === 'open').length,
        closedEntranceCount: entrances.filter(
            (device) => isStateKnown(device) && device.state === 'closed',
        ).length,
    };
}
