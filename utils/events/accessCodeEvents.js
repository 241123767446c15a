export const ACCESS_CODE_EVENTS = {};
