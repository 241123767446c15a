import { uniqBy } from 'lodash-es';
import { sendCommand } from '../commands/sendCommand.js';
import { queryRows } from '../database/query.js';
import { getDevice } from '../devices/siteDevices.js';
import { createRuleCause } from '../events/causes.js';

function getTriggerEvents({ state, stateCause }) {
    const isAuthorizedOpen = state === 'open' && ['manual', 'code'].includes(stateCause.source);
    return isAuthorizedOpen ? [state, 'authorizedOpen'] : [state];
}

/** Runs the enabled rules that the new state of `triggerDevice` matches. */
export async function fireRules(transaction, triggerDevice) {
    const rules = await queryRows(
        transaction.client,
        `UPDATE rules SET last_run_at = $3
         WHERE trigger_device_id = $1 AND trigger_event = ANY ($2) AND enabled
         RETURNING *`,
        [triggerDevice.id, getTriggerEvents(triggerDevice), transaction.now],
    );
    // Rules on `open` and on `authorizedOpen` can share a target, which gets one command.
    for (const rule of uniqBy(rules, 'targetDeviceId')) {
        await sendCommand(transaction, getDevice(transaction.devices, rule.targetDeviceId), {
            action: rule.action,
            cause: createRuleCause(triggerDevice),
        });
    }
}
