import moment from 'moment-timezone';
import { ACTIONS } from '../constants/devices';

const LOCK_OPTIONS = {
    triggerEvents: ['authorizedOpen', 'open', 'closed'],
    actions: ['open', 'close'],
};

/** What a rule can use of each device type. The editor preselects the first of each list. */
export const RULE_OPTIONS_BY_DEVICE_TYPE = {
    cctv: { triggerEvents: ['armed', 'disarmed'], actions: ['arm', 'disarm'] },
    padlock: LOCK_OPTIONS,
    keybox: LOCK_OPTIONS,
    ioController: { triggerEvents: ['on', 'off'], actions: ['on', 'off'] },
    contactSensor: { triggerEvents: ['open', 'closed'], actions: [] },
    floodSensor: { triggerEvents: ['wet', 'dry'], actions: [] },
    otherSensor: { triggerEvents: ['on', 'off'], actions: [] },
};

export const TRIGGER_PHRASES = {
    authorizedOpen: 'is opened by a member or code',
    open: 'opens',
    closed: 'closes',
    armed: 'is armed',
    disarmed: 'is disarmed',
    on: 'turns on',
    off: 'turns off',
    wet: 'gets wet',
    dry: 'dries out',
};

export const listTriggerEvents = ({ type }) => RULE_OPTIONS_BY_DEVICE_TYPE[type].triggerEvents;
export const listActions = ({ type }) => RULE_OPTIONS_BY_DEVICE_TYPE[type].actions;

export function listTargetDevices(devices, triggerDeviceId) {
    return devices.filter(
        (device) => device.id !== triggerDeviceId && listActions(device).length > 0,
    );
}

/** Returns the devices that have another device to act on. */
export function listTriggerDevices(devices) {
    return devices.filter(({ id }) => listTargetDevices(devices, id).length > 0);
}

export function getTriggerState(triggerEvent) {
    return triggerEvent === 'authorizedOpen' ? 'open' : triggerEvent;
}

export function describeTrigger(deviceName, triggerEvent) {
    return `When ${deviceName} ${TRIGGER_PHRASES[triggerEvent]}`;
}

export function describeAction(deviceName, action) {
    return `${ACTIONS[action].label} ${deviceName}`;
}

export function describeRule({ triggerDeviceName, triggerEvent, targetDeviceName, action }) {
    const verb = ACTIONS[action].label.toLowerCase();
    return `${describeTrigger(triggerDeviceName, triggerEvent)}, ${verb} ${targetDeviceName}`;
}

export function describeLastRun({ enabled, lastRunAt }, timeZone, now) {
    if (!enabled) return 'Switched off';
    if (!lastRunAt) return 'Has not run yet';
    const localRunAt = moment.tz(lastRunAt, timeZone);
    const isToday = localRunAt.isSame(now, 'day');
    return `Last ran ${localRunAt.format(isToday ? '[today at] HH:mm' : 'D MMM [at] HH:mm')}`;
}
