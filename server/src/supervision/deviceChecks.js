import { isEntrance } from '../devices/deviceTypes.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';
import { formatSubject } from './problemText.js';

const LOW_BATTERY_PERCENT = 20;
/** Above the low level, so that a reading that fluctuates around 20% alerts once. */
export const RECOVERED_BATTERY_PERCENT = 25;
// Longer than the heartbeat interval, so that one alert covers every device of an outage.
const OFFLINE_ALERT_DELAY_MS = 61 * SECOND_MS;

function describeOutage(offlineDevices, { devices }) {
    const isWholeSite = devices.length > 1 && offlineDevices.length === devices.length;
    if (isWholeSite) return 'All devices are offline';
    return `${formatSubject(offlineDevices, 'is', 'are')} offline`;
}

/** @type {import('./checks.js').Check} */
export const FORCED_LOCK_CHECK = {
    kind: 'lockForced',
    isMatch: (device) => device.faultType === 'forced',
    describe: (devices) => `${formatSubject(devices, 'was', 'were')} forced`,
    advice: 'Someone may be on site. Check the cameras before anyone goes there.',
    alertType: 'lockFault',
};

/** @type {import('./checks.js').Check[]} */
export const DEVICE_CHECKS = [
    {
        // `raiseSensorAlert` alerts on the reading itself.
        kind: 'flood',
        isMatch: (device) => device.isImportant && device.state === 'wet',
        describe: (devices) => `${formatSubject(devices, 'is', 'are')} wet`,
        advice: 'Water was detected. Have someone check the site.',
    },
    {
        kind: 'offline',
        isMatch: (device) => device.offlineSince !== null,
        describe: describeOutage,
        advice: 'Check the power and the signal on site.',
        alertType: 'siteOffline',
        alertDelayMs: OFFLINE_ALERT_DELAY_MS,
    },
    {
        kind: 'entranceLeftOpen',
        isMatch: (device, { isArmed }) => isArmed && isEntrance(device) && device.state === 'open',
        describe: (devices) => `${formatSubject(devices, 'was', 'were')} left open`,
        advice: 'Open for over 15 minutes while the site is armed.',
        gracePeriodMs: 15 * MINUTE_MS,
        alertType: 'entranceLeftOpen',
    },
    {
        kind: 'lockJammed',
        isMatch: (device) => device.faultType === 'jammed',
        describe: (devices) => `${formatSubject(devices, 'is', 'are')} jammed`,
        advice: 'Clear what blocks the lock, then open and close it.',
        alertType: 'lockFault',
    },
    {
        kind: 'reportLimit',
        isMatch: (device) => device.reportsLimitedUntil !== null,
        describe: (devices) => `${formatSubject(devices, 'is', 'are')} reporting too often`,
        advice: 'The state shown may be out of date. Check for a loose contact or wire.',
        alertType: 'reportLimit',
    },
    {
        kind: 'lowBattery',
        isMatch: ({ battery }, state, wasMatch) =>
            battery !== null &&
            battery < (wasMatch ? RECOVERED_BATTERY_PERCENT : LOW_BATTERY_PERCENT),
        describe: (devices) => `${formatSubject(devices, 'has', 'have')} a low battery`,
        advice: 'Replace the battery before it runs out.',
        alertType: 'lowBattery',
    },
    {
        kind: 'clockDrift',
        isMatch: (device) => device.isClockWrong,
        describe: (devices) => `${formatSubject(devices, 'has', 'have')} the wrong time`,
        advice: 'Commands, codes and rules may not work until the clock is corrected.',
        alertType: 'clockDrift',
    },
];
