import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const getPhoneTimeZone = () => moment.tz.guess();

export function getTimeZoneCity(timeZone) {
    return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

export function formatTimeZone(timeZone) {
    return `${getTimeZoneCity(timeZone)} time`;
}

/** Returns the zone's name if its clock differs from the phone's at `instant`, else undefined. */
export function formatForeignTimeZone(instant, timeZone) {
    const isSameOffset = moment.tz(instant, timeZone).utcOffset() === moment(instant).utcOffset();
    return isSameOffset ? undefined : formatTimeZone(timeZone);
}

/** Numbers the calendar days of `timeZone`. It creates no moment, so a list can call it per row. */
export function getLocalDayIndex(instant, timeZone) {
    const timestamp = Date.parse(instant);
    const localTimestamp = timestamp - moment.tz.zone(timeZone).utcOffset(timestamp) * MINUTE_MS;
    return Math.floor(localTimestamp / DAY_MS);
}

export function formatTime(instant, timeZone) {
    return moment.tz(instant, timeZone).format('HH:mm');
}

export function formatDateTime(instant, timeZone) {
    return moment.tz(instant, timeZone).format('ddd D MMM, HH:mm');
}

function formatPastInstant(instant, { timeZone, now }, formats) {
    const localNow = moment.tz(now, timeZone);
    const localInstant = moment.tz(instant, timeZone);
    if (localInstant.isSame(localNow, 'day')) return localInstant.format(formats.today);
    if (localInstant.isSame(localNow.subtract(1, 'day'), 'day'))
        return localInstant.format(formats.yesterday);
    return localInstant.format(formats.earlier);
}

/** "Today", "Yesterday" or "Monday 4 January 2027". */
export function formatDay(instant, timeZone, now) {
    return formatPastInstant(
        instant,
        { timeZone, now },
        { today: '[Today]', yesterday: '[Yesterday]', earlier: 'dddd D MMMM YYYY' },
    );
}

/** "18:00", "yesterday 18:00" or "4 Jan, 18:00". */
export function formatPastTime(instant, timeZone, now) {
    return formatPastInstant(
        instant,
        { timeZone, now },
        { today: 'HH:mm', yesterday: '[yesterday] HH:mm', earlier: 'D MMM, HH:mm' },
    );
}

/** "just now", "4 min ago", "2 h ago" or "3 d ago". */
export function formatAge(instant, now) {
    const age = moment.duration(now - new Date(instant));
    if (age.asMinutes() < 1) return 'just now';
    if (age.asHours() < 1) return `${Math.floor(age.asMinutes())} min ago`;
    if (age.asDays() < 1) return `${Math.floor(age.asHours())} h ago`;
    return `${Math.floor(age.asDays())} d ago`;
}
