export const OFFLINE_MESSAGE = 'Offline – showing last known states';
export const UPDATING_MESSAGE = 'Updating…';
