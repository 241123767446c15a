import { requestState } from '../commands/sendCommand.js';
import { RECOVERED_BATTERY_PERCENT } from '../supervision/deviceChecks.js';
import { SECOND_MS } from '../time.js';
import { isStateKnown } from './deviceTypes.js';
import { updateDevice } from './siteDevices.js';

const MAX_CLOCK_OFFSET_MS = 5 * SECOND_MS;

/** A delayed heartbeat looks like a slow clock, so a slow clock needs two readings that agree. */
function isClockWrong(device, clockOffsetMs) {
    if (Math.abs(clockOffsetMs) <= MAX_CLOCK_OFFSET_MS) return false;
    if (clockOffsetMs > 0 || device.isClockWrong) return true;
    return (
        device.clockOffsetMs < -MAX_CLOCK_OFFSET_MS &&
        Math.abs(clockOffsetMs - device.clockOffsetMs) <= MAX_CLOCK_OFFSET_MS
    );
}

export function getHeartbeatChanges(device, { sentAt, receivedAt, battery, signalStrength }) {
    const clockOffsetMs = new Date(sentAt) - receivedAt;
    // For a device whose state is not known, `lastSeen` stays the age of its last known state.
    const isNewer = isStateKnown(device) && receivedAt > device.lastSeen;
    return {
        lastSeen: isNewer ? receivedAt : device.lastSeen,
        battery: battery ?? device.battery,
        signalStrength: signalStrength ?? device.signalStrength,
        clockOffsetMs,
        isClockWrong: isClockWrong(device, clockOffsetMs),
    };
}

/** A routine heartbeat cannot raise or clear a problem, so it needs no site transaction. */
export function isRoutineHeartbeat(device, heartbeat) {
    const changes = getHeartbeatChanges(device, heartbeat);
    const isBatteryRoutine =
        changes.battery === device.battery ||
        Math.min(changes.battery, device.battery ?? Infinity) >= RECOVERED_BATTERY_PERCENT;
    return isStateKnown(device) && isBatteryRoutine && changes.isClockWrong === device.isClockWrong;
}

export function applyHeartbeat(transaction, device, heartbeat) {
    updateDevice(transaction, device, getHeartbeatChanges(device, heartbeat));
    if (!isStateKnown(device)) requestState(transaction, device);
}
