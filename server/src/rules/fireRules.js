import { uniqBy } from 'lodash-es';
import { sendCommand } from '../commands/sendCommand.js';
import { getDevice } from '../devices/siteDevices.js';
import { createRuleCause } from '../events/causes.js';

function getTriggerEvents({ state, stateCause }) {
    const isAuthorizedOpen = state === 'open' && ['manual', 'code'].includes(stateCause.source);
    return isAuthorizedOpen ? [state, 'authorizedOpen'] : [state];
}

/** Runs the enabled rules that the new state of `triggerDevice` matches. */
export function fireRules(transaction, triggerDevice) {
    const triggerEvents = getTriggerEvents(triggerDevice);
    const rules = triggerDevice.rules.filter((rule) => triggerEvents.includes(rule.triggerEvent));
    transaction.firedRuleIds.push(...rules.map(({ id }) => id));

    // Rules on `open` and on `authorizedOpen` can share a target, which gets one command.
    for (const rule of uniqBy(rules, 'targetDeviceId')) {
        sendCommand(transaction, getDevice(transaction.devices, rule.targetDeviceId), {
            action: rule.action,
            cause: createRuleCause(triggerDevice),
        });
    }
}
