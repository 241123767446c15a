import { COLORS } from '../constants/colors';
import { formatCount } from './text';

const ICON_BY_KIND = {
    lockForced: 'lock-open-alert-outline',
    flood: 'water-alert-outline',
    leftDisarmed: 'account-clock-outline',
    offline: 'wifi-off',
    entranceLeftOpen: 'unlock',
    lockJammed: 'lock-alert-outline',
    lowBattery: 'battery-alert-variant-outline',
    clockDrift: 'clock-alert-outline',
};

const URGENT_KINDS = ['lockForced', 'flood'];

export function getProblemAppearance(kind) {
    return {
        icon: ICON_BY_KIND[kind] ?? 'alert-triangle',
        color: URGENT_KINDS.includes(kind) ? COLORS.error : COLORS.warning,
    };
}

/** "Off", "After 30 minutes" or "After 2 hours". */
export function formatRearmDelay(minutes) {
    if (minutes === null) return 'Off';
    const isWholeHours = minutes % 60 === 0;
    return `After ${isWholeHours ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute')}`;
}
