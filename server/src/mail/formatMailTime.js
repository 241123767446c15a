import moment from 'moment-timezone';

/** Returns text such as "Mon 11 Jan, 12:00 (London time)". */
export function formatMailTime(instant, timeZone) {
    const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
    return `${moment.tz(instant, timeZone).format('ddd D MMM, HH:mm')} (${city}\u00a0time)`;
}
