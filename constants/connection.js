export const OFFLINE_MESSAGE = 'Offline – showing last known states';
