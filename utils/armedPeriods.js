import moment from 'moment-timezone';
import { WEEKDAYS } from './schedule';

export const DAY_MINUTES = 24 * 60;

/**
 * Returns `{ weekday, periods }` for each day, where a period is `{ start, end }` in minutes since
 * midnight. `entries` are in weekly order, and the week starts in the state in which it ends.
 */
export function listArmedPeriods(entries) {
    const enabledEntries = entries.filter(({ enabled }) => enabled);
    let isArmed = enabledEntries.at(-1)?.action === 'arm';

    return WEEKDAYS.map((weekday) => {
        const periods = [];
        let start = 0;
        for (const entry of enabledEntries) {
            if (entry.weekday !== weekday || (entry.action === 'arm') === isArmed) continue;
            const minute = moment.duration(entry.time).asMinutes();
            if (isArmed && minute > start) periods.push({ start, end: minute });
            isArmed = !isArmed;
            start = minute;
        }
        if (isArmed) periods.push({ start, end: DAY_MINUTES });
        return { weekday, periods };
    });
}

/** Rounds down to a tenth, so that a short gap never reads as a fully armed week. */
export function countArmedHours(days) {
    const minuteCount = days
        .flatMap(({ periods }) => periods)
        .reduce((total, { start, end }) => total + end - start, 0);
    return Math.floor(minuteCount / 6) / 10;
}
