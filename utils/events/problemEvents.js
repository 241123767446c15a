export const PROBLEM_EVENTS = {};
