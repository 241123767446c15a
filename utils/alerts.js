import { ALERT_TYPES } from '../constants/alerts';
import { COLORS } from '../constants/colors';
import { joinParts } from './text';
import { formatAge, MINUTE_MS } from './time';

/** A type from a newer server gets a warning bell. */
export function getAlertAppearance({ type }) {
    const { icon = 'bell-outline', isUrgent } = ALERT_TYPES[type] ?? {};
    return { icon, color: isUrgent ? COLORS.error : COLORS.warning };
}

/** The site's name, with the age of an alert that arrives late, as after a gap in signal. */
export function describeAlertOrigin({ siteName, createdAt }, now) {
    const isLate = now - new Date(createdAt) >= MINUTE_MS;
    return joinParts(siteName, isLate && formatAge(createdAt, now));
}
