import { isMatch, pick } from 'lodash-es';
import { queryRow, queryRows } from '../database/query.js';
import { getDevice } from '../devices/siteDevices.js';
import { createConflictError, createNotFoundError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { assertValidRule } from './assertValidRule.js';
import { DEFINITION_FIELDS } from './schemas.js';

export const MAX_RULE_COUNT = 100;

export function findRules(database, siteId) {
    return queryRows(database, 'SELECT * FROM rules WHERE site_id = $1 ORDER BY created_at, id', [
        siteId,
    ]);
}

function getRule(rules, ruleId) {
    const rule = rules.find(({ id }) => id === ruleId);
    if (!rule) throw createNotFoundError('This rule no longer exists.');
    return rule;
}

function appendRuleEvent(transaction, { kind, cause, rule }) {
    const { devices } = transaction;
    const details = {
        triggerDeviceName: getDevice(devices, rule.triggerDeviceId).name,
        triggerEvent: rule.triggerEvent,
        targetDeviceName: getDevice(devices, rule.targetDeviceId).name,
        action: rule.action,
    };
    appendEvent(transaction, { kind, cause, details });
}

export async function addRule(transaction, input, cause) {
    const { client, site, devices, now } = transaction;
    const otherRules = await findRules(client, site.id);
    if (otherRules.length >= MAX_RULE_COUNT) {
        throw createConflictError(`A site can have up to ${MAX_RULE_COUNT} rules.`);
    }
    assertValidRule(input, { devices, otherRules });

    const { triggerDeviceId, triggerEvent, targetDeviceId, action, enabled = true } = input;
    const rule = await queryRow(
        client,
        `INSERT INTO rules
            (site_id, trigger_device_id, trigger_event, target_device_id, action, enabled, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
        [site.id, triggerDeviceId, triggerEvent, targetDeviceId, action, enabled, now],
    );
    appendRuleEvent(transaction, { kind: 'ruleAdded', cause, rule });
    return rule;
}

export async function updateRule(transaction, { ruleId, changes }, cause) {
    const { client, site, devices } = transaction;
    const rules = await findRules(client, site.id);
    const storedRule = getRule(rules, ruleId);
    if (isMatch(storedRule, changes)) return storedRule;

    const isRedefined = !isMatch(storedRule, pick(changes, DEFINITION_FIELDS));
    const rule = {
        ...storedRule,
        ...changes,
        lastRunAt: isRedefined ? null : storedRule.lastRunAt,
    };
    assertValidRule(rule, { devices, otherRules: rules.filter(({ id }) => id !== ruleId) });

    const { triggerDeviceId, triggerEvent, targetDeviceId, action, enabled, lastRunAt } = rule;
    await queryRow(
        client,
        `UPDATE rules SET trigger_device_id = $2, trigger_event = $3, target_device_id = $4,
                          action = $5, enabled = $6, last_run_at = $7
         WHERE id = $1`,
        [ruleId, triggerDeviceId, triggerEvent, targetDeviceId, action, enabled, lastRunAt],
    );
    const toggleKind = enabled ? 'ruleEnabled' : 'ruleDisabled';
    appendRuleEvent(transaction, { kind: isRedefined ? 'ruleChanged' : toggleKind, cause, rule });
    return rule;
}

export async function deleteRule(transaction, ruleId, cause) {
    const { client, site } = transaction;
    const rule = getRule(await findRules(client, site.id), ruleId);
    await queryRow(client, 'DELETE FROM rules WHERE id = $1', [ruleId]);
    appendRuleEvent(transaction, { kind: 'ruleDeleted', cause, rule });
}
