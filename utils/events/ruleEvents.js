import { describeRule } from '../rules';

const createRuleDescriber =
    (title) =>
    ({ details }) => ({ title, note: describeRule(details), icon: 'lightning-bolt-outline' });

export const RULE_EVENTS = {
    ruleAdded: createRuleDescriber('Rule added'),
    ruleChanged: createRuleDescriber('Rule changed'),
    ruleEnabled: createRuleDescriber('Rule switched on'),
    ruleDisabled: createRuleDescriber('Rule switched off'),
    ruleDeleted: createRuleDescriber('Rule deleted'),
};
