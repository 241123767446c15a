import { createManualCause } from '../../../src/events/causes.js';
import { addRule } from '../../../src/rules/rules.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../../src/time.js';

const RULE_AGE_MS = 4 * DAY_MS;

// The arming rule starts disabled, so that trying the gate leaves the site disarmed.
const YARD_RULES = [
    { trigger: 'Main gate', triggerEvent: 'authorizedOpen', target: 'CCTV', action: 'disarm' },
    { trigger: 'Main gate', triggerEvent: 'closed', target: 'CCTV', action: 'arm', enabled: false },
    {
        trigger: 'Side gate',
        triggerEvent: 'open',
        target: 'Floodlights',
        action: 'on',
        enabled: false,
    },
];

export async function seedRules({ context, users, sites }) {
    const { id: siteId, devices } = sites['Yard A'];
    for (const [index, { trigger, target, ...fields }] of YARD_RULES.entries()) {
        const createdAt = addMilliseconds(context.getNow(), index * MINUTE_MS - RULE_AGE_MS);
        const input = {
            ...fields,
            triggerDeviceId: devices[trigger].id,
            targetDeviceId: devices[target].id,
        };
        await changeSite({ ...context, getNow: () => createdAt }, siteId, (transaction) =>
            addRule(transaction, input, createManualCause(users.admin)),
        );
    }
}
