import { max, range, sortBy } from 'lodash-es';
import { addMilliseconds, DAY_MS } from '../time.js';
import { resolveLocalTime } from './resolveLocalTime.js';

/**
 * @typedef {object} Schedule
 * @property {string} timeZone
 * @property entries The enabled weekly entries.
 * @property overrides
 */

// A week, and a day for a change of UTC offset.
const MAX_OCCURRENCE_INTERVAL_MS = 8 * DAY_MS;

/** Returns the dates that the interval can touch in any time zone. */
function listCalendarDays(after, until) {
    const firstDayIndex = Math.floor(after / DAY_MS) - 1;
    const lastDayIndex = Math.floor(until / DAY_MS) + 1;
    return range(firstDayIndex, lastDayIndex + 1).map((dayIndex) => {
        const midnight = new Date(dayIndex * DAY_MS);
        return {
            localDate: midnight.toISOString().slice(0, 10),
            weekday: midnight.getUTCDay() || 7,
        };
    });
}

function listWeeklyOccurrences({ entries, timeZone }, after, until) {
    const sortedEntries = sortBy(entries, 'time');
    return listCalendarDays(after, until).flatMap(({ localDate, weekday }) =>
        sortedEntries
            .filter((entry) => entry.weekday === weekday)
            .map(({ id, time, action }) => {
                const at = resolveLocalTime(localDate, time, timeZone);
                return {
                    at,
                    action,
                    originalAt: at,
                    originalAction: action,
                    entryId: id,
                    overrideId: null,
                };
            }),
    );
}

export function getAmendedOccurrence(override) {
    const { id, entryId, originalAt, originalAction, newAt, newAction } = override;
    return {
        at: newAt ?? originalAt,
        action: newAction ?? originalAction,
        originalAt,
        originalAction,
        entryId,
        overrideId: id,
    };
}

/** Returns the occurrences later than `after`, up to and including `until`, earliest first. */
export function listOccurrences(schedule, after, until) {
    const { overrides } = schedule;
    const overriddenTimestamps = new Set(overrides.map(({ originalAt }) => originalAt.getTime()));
    const occurrences = [
        ...listWeeklyOccurrences(schedule, after, until).filter(
            ({ at }) => !overriddenTimestamps.has(at.getTime()),
        ),
        ...overrides.filter(({ skipped }) => !skipped).map(getAmendedOccurrence),
    ].filter(({ at }) => at > after && at <= until);

    // The last occurrence of an instant wins: an amended one, or else the later written time.
    const occurrenceByTimestamp = new Map(
        occurrences.map((occurrence) => [occurrence.at.getTime(), occurrence]),
    );
    return sortBy([...occurrenceByTimestamp.values()], 'at');
}

/** Returns the earliest occurrence later than `after`, or undefined without enabled entries. */
export function findNextOccurrence(schedule, after) {
    const lastOverriddenAt = max([
        after,
        ...schedule.overrides.map(({ originalAt }) => originalAt),
    ]);
    const until = addMilliseconds(lastOverriddenAt, MAX_OCCURRENCE_INTERVAL_MS);
    return listOccurrences(schedule, after, until)[0];
}
