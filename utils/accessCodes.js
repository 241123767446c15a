import moment from 'moment-timezone';
import { joinParts, preventLineBreaks } from './text';
import { formatDateTime, formatForeignTimeZone, formatTime, formatTimeZone } from './time';

const MAX_VALIDITY_DAYS = 90;

export const isCurrentCode = ({ status }) => status === 'active' || status === 'upcoming';

/** `getEnd` takes the start as a moment in the site's time zone. */
export const VALIDITY_PRESETS = {
    hour: { label: '1 hour', getEnd: (start) => start.add(1, 'hour') },
    today: { label: 'Today', getEnd: (start) => start.add(1, 'day').startOf('day') },
    week: { label: '7 days', getEnd: (start) => start.add(7, 'days') },
};

/**
 * Returns `{ validFrom, validTo }` as dates. A preset starts in the minute of `now`.
 * @param validity `{ preset }`, or `{ preset: 'custom', period }`
 */
export function resolvePeriod({ preset, period }, timeZone, now) {
    if (preset === 'custom') return period;
    const start = moment.tz(now, timeZone).startOf('minute');
    return {
        validFrom: start.toDate(),
        validTo: VALIDITY_PRESETS[preset].getEnd(start.clone()).toDate(),
    };
}

/** A start that passes the end moves the end too, so that the duration stays the same. */
export function movePeriodStart(period, validFrom) {
    const durationMs = period.validTo - period.validFrom;
    if (validFrom < period.validTo || durationMs <= 0) return { ...period, validFrom };
    return { validFrom, validTo: new Date(validFrom.getTime() + durationMs) };
}

/** Returns undefined for a period that the server accepts. */
export function getPeriodError({ validFrom, validTo }, now) {
    if (validTo <= validFrom) return 'The end must be after the start.';
    if (validTo <= now) return 'The end must be in the future.';
    if (moment.duration(validTo - validFrom).asDays() > MAX_VALIDITY_DAYS) {
        return `A code can last ${MAX_VALIDITY_DAYS} days at most.`;
    }
    return undefined;
}

/** "Tue 12 Jan, 08:00", with the year if it is not that of `now`. */
export function formatPeriodBoundary(instant, timeZone, now) {
    const localInstant = moment.tz(instant, timeZone);
    return localInstant.isSame(now, 'year')
        ? formatDateTime(instant, timeZone)
        : localInstant.format('ddd D MMM YYYY, HH:mm');
}

/** The end has no date if it is on the day of the start. */
function formatBoundaries({ validFrom, validTo }, timeZone, now) {
    const endText = moment.tz(validFrom, timeZone).isSame(validTo, 'day')
        ? formatTime(validTo, timeZone)
        : formatPeriodBoundary(validTo, timeZone, now);
    return [formatPeriodBoundary(validFrom, timeZone, now), endText];
}

/** "Tue 12 Jan, 08:00 – 17:00". It wraps only at the dash, and names a zone that is not the phone's. */
export function formatPeriod(period, timeZone, now) {
    return joinParts(
        formatBoundaries(period, timeZone, now).map(preventLineBreaks).join(' – '),
        formatForeignTimeZone(period.validFrom, timeZone),
    );
}

/** The recipient can be in any time zone, so the site's is always named. */
export function formatShareText(accessCode, site, now) {
    const periodText = formatBoundaries(accessCode, site.timeZone, now).join(' – ');
    return [
        `Your access code for ${accessCode.lockName} at ${site.name} is ${accessCode.code}.`,
        `Valid ${periodText} (${formatTimeZone(site.timeZone)}).`,
    ].join('\n');
}
