import { DEVICE_TYPES, isLock } from '../devices/deviceTypes.js';
import { createConflictError, createInvalidError } from '../errors.js';

function getRuleDevice(devices, rule, field) {
    const device = devices.find(({ id }) => id === rule[field]);
    if (!device) throw createInvalidError('Choose a device on this site.', field);
    return device;
}

function listTriggerEvents(device) {
    const { states } = DEVICE_TYPES[device.type];
    return isLock(device) ? [...states, 'authorizedOpen'] : states;
}

function getTriggerState({ triggerEvent }) {
    return triggerEvent === 'authorizedOpen' ? 'open' : triggerEvent;
}

// Disabled rules count, so that enabling a rule never causes a conflict.
function assertNoConflict(rule, otherRules, targetDevice) {
    const overlappingRules = otherRules.filter(
        (otherRule) =>
            otherRule.triggerDeviceId === rule.triggerDeviceId &&
            otherRule.targetDeviceId === rule.targetDeviceId &&
            getTriggerState(otherRule) === getTriggerState(rule),
    );
    if (overlappingRules.some(({ action }) => action !== rule.action)) {
        throw createConflictError(
            `Another rule does the opposite to ${targetDevice.name} when this happens. Change or delete it first.`,
            'action',
        );
    }
    if (overlappingRules.some(({ triggerEvent }) => triggerEvent === rule.triggerEvent)) {
        throw createConflictError('This rule already exists.', 'action');
    }
}

export function assertValidRule(rule, { devices, otherRules }) {
    const triggerDevice = getRuleDevice(devices, rule, 'triggerDeviceId');
    const targetDevice = getRuleDevice(devices, rule, 'targetDeviceId');
    if (triggerDevice === targetDevice) {
        throw createInvalidError('A device cannot trigger itself.', 'targetDeviceId');
    }
    if (!listTriggerEvents(triggerDevice).includes(rule.triggerEvent)) {
        throw createInvalidError(`${triggerDevice.name} does not report that.`, 'triggerEvent');
    }
    if (!DEVICE_TYPES[targetDevice.type].actions.includes(rule.action)) {
        throw createInvalidError(`${targetDevice.name} cannot do that.`, 'action');
    }
    assertNoConflict(rule, otherRules, targetDevice);
}
