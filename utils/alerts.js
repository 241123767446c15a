import { ALERT_TYPES } from '../constants/alerts';
import { COLORS } from '../constants/colors';

/** A type from a newer server gets a warning bell. */
export function getAlertAppearance({ type }) {
    const { icon = 'bell-outline', isUrgent } = ALERT_TYPES[type] ?? {};
    return { icon, color: isUrgent ? COLORS.error : COLORS.warning };
}
