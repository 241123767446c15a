export const SCHEDULE_EVENTS = {};
