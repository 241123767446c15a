import { LEVELS } from '../members/permissions.js';

export const ALERT_TYPES = [
    'flood',
    'entranceOpened',
    'entranceLeftOpen',
    'keypadBlocked',
    'lockFault',
    'armingFailed',
    'unexpectedDisarm',
    'leftDisarmed',
    'rearmWarning',
    'siteOffline',
    'lowBattery',
    'clockDrift',
    'reportLimit',
];

export function getRecipientLevels(alertType) {
    return alertType === 'armingFailed' ? ['admin', 'manager'] : LEVELS;
}
