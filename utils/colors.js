import { COLORS } from '../constants/colors';
import { TRANSITIONAL_STATES } from '../constants/devices';

const SECURE_STATES = ['armed', 'closed', 'dry'];
const OPEN_STATES = ['disarmed', 'open', 'wet'];

/** @param hexColor `#RRGGBB` */
export function addAlpha(hexColor, alpha) {
    return (
        hexColor +
        Math.round(alpha * 255)
            .toString(16)
            .padStart(2, '0')
    );
}

export function getTintedSurface(hexColor) {
    return { backgroundColor: addAlpha(hexColor, 0.11), borderColor: addAlpha(hexColor, 0.25) };
}

export function resolveStateColor(state, invertColours = false) {
    if (SECURE_STATES.includes(state)) return invertColours ? COLORS.open : COLORS.secure;
    if (OPEN_STATES.includes(state)) return invertColours ? COLORS.secure : COLORS.open;
    if (TRANSITIONAL_STATES.includes(state)) return COLORS.warning;
    return state === 'on' ? COLORS.actionText : COLORS.neutral;
}
