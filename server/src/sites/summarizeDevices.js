import { maxBy } from 'lodash-es';
import { isEntrance, isRecorder, isStateKnown } from '../devices/deviceTypes.js';

// While a device's reports are being skipped, its stored state can be wrong.
const isStateCurrent = (device) => isStateKnown(device) && !device.reportsLimitedUntil;

function getCctvState(recorders) {
    const pendingActions = recorders.map((recorder) => recorder.pendingCommand?.action);
    if (pendingActions.includes('disarm')) return 'disarming';
    if (pendingActions.includes('arm')) return 'arming';
    if (recorders.length === 0 || !recorders.every(isStateCurrent)) return 'unknown';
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
            (device) => isStateCurrent(device) && device.state === 'armed',
        ).length,
        entranceCount: entrances.length,
        openEntranceCount: entrances.filter((device) => device.state === 'open').length,
        closedEntranceCount: entrances.filter(
            (device) => isStateCurrent(device) && device.state === 'closed',
        ).length,
    };
}
