import moment from 'moment-timezone';
import { ACTIONS } from '../constants/devices';
import { resolveStateColor } from './colors';
import { getDeviceIcon } from './devices';
import { joinParts } from './text';
import { formatForeignTimeZone } from './time';

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const SCHEDULE_ACTION_OPTIONS = ['arm', 'disarm'].map((value) => ({
    value,
    label: ACTIONS[value].label,
}));

export const getWeekdayName = (weekday) => moment.weekdays(weekday % 7);
export const getShortWeekdayName = (weekday) => moment.weekdaysShort(weekday % 7);

/** "Monday", "Mon, Wed", "Mon to Fri" or "every day". `weekdays` are in ascending order. */
export function formatWeekdays(weekdays) {
    if (weekdays.length === 1) return getWeekdayName(weekdays[0]);
    if (weekdays.length === WEEKDAYS.length) return 'every day';
    const names = weekdays.map(getShortWeekdayName);
    const isRange = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
    return isRange ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}

/** "Tuesday 07:00", with the date once the weekday is ambiguous, and the zone if it is foreign. */
export function formatOccurrenceTime(instant, timeZone, now) {
    const localInstant = moment.tz(instant, timeZone);
    const isWithinWeek = localInstant.isBefore(moment.tz(now, timeZone).add(1, 'week'), 'day');
    return joinParts(
        localInstant.format(isWithinWeek ? 'dddd HH:mm' : 'dddd D MMM, HH:mm'),
        formatForeignTimeZone(instant, timeZone),
    );
}

export function getActionAppearance(action, invertColours) {
    const { state } = ACTIONS[action];
    return { icon: getDeviceIcon('cctv', state), color: resolveStateColor(state, invertColours) };
}

/** Returns the amendment of the site's next event, if it has one, and then its skips. */
export function listOverrides({ nextEvent, skippedOverrides }) {
    const skips = skippedOverrides.map((override) => ({ ...override, skipped: true }));
    if (!nextEvent?.overrideId) return skips;
    const { overrideId: id, originalAt, originalAction } = nextEvent;
    return [{ id, originalAt, originalAction, skipped: false }, ...skips];
}
