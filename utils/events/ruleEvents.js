export const RULE_EVENTS = {};
