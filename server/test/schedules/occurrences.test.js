import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { range } from 'lodash-es';
import moment from 'moment-timezone';
import { findNextOccurrence, listOccurrences } from '../../src/schedules/occurrences.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 200 };
const DAY_MINUTES = DAY_MS / MINUTE_MS;
const REFERENCE_DURATION_MS = 16 * DAY_MS;

// A date on which the zone changes its UTC offset, if it ever does.
const TRANSITIONS = [
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['America/New_York', '2027-11-07'],
    ['America/Havana', '2025-03-09'],
    ['America/Santiago', '2027-04-04'],
    ['America/Nuuk', '2027-03-28'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Pacific/Chatham', '2027-09-26'],
    ['Pacific/Kiritimati', '2027-01-03'],
    ['Pacific/Pago_Pago', '2027-01-03'],
];

const formatMinuteOfDay = (minute) => moment.utc(minute * MINUTE_MS).format('HH:mm');

const weekdayArbitrary = fc.oneof(fc.integer({ min: 1, max: 7 }), fc.constantFrom(6, 7));
// Half of the times are quarter hours from 23:00 to 03:45, when offsets change.
const timeArbitrary = fc
    .oneof(
        fc.integer({ min: 0, max: DAY_MINUTES - 1 }),
        fc.integer({ min: -4, max: 15 }).map((quarterIndex) => quarterIndex * 15),
    )
    .map(formatMinuteOfDay);
const entriesArbitrary = fc.uniqueArray(
    fc.record({
        weekday: weekdayArbitrary,
        time: timeArbitrary,
        action: fc.constantFrom('arm', 'disarm'),
    }),
    { minLength: 1, maxLength: 8, selector: ({ weekday, time }) => `${weekday} ${time}` },
);
const scenarioArbitrary = fc
    .tuple(
        fc.constantFrom(...TRANSITIONS),
        entriesArbitrary,
        fc.integer({ min: -3 * DAY_MINUTES, max: DAY_MINUTES }),
    )
    .map(([[timeZone, date], entries, offsetMinutes]) => ({
        schedule: { timeZone, entries, overrides: [] },
        after: addMilliseconds(new Date(date), offsetMinutes * MINUTE_MS),
    }));

/** Steps through every minute. An entry runs when the wall clock first reaches or passes it. */
function listReferenceOccurrences({ timeZone, entries }, after) {
    const zone = moment.tz.zone(timeZone);
    const getWallClockMs = (timestamp) => timestamp - zone.utcOffset(timestamp) * MINUTE_MS;
    function findEntry(wallClockMs) {
        const date = new Date(wallClockMs);
        return entries.find(
            ({ weekday, time }) =>
                weekday % 7 === date.getUTCDay() &&
                Number(time.slice(0, 2)) === date.getUTCHours() &&
                Number(time.slice(3)) === date.getUTCMinutes(),
        );
    }

    const startMs = after.getTime() - DAY_MS;
    const endMs = after.getTime() + REFERENCE_DURATION_MS;
    const occurrences = [];
    let latestWallClockMs = getWallClockMs(startMs);
    for (const timestamp of range(startMs, endMs + 1, MINUTE_MS)) {
        let dueEntry;
        while (latestWallClockMs < getWallClockMs(timestamp)) {
            latestWallClockMs += MINUTE_MS;
            dueEntry = findEntry(latestWallClockMs) ?? dueEntry;
        }
        if (dueEntry && timestamp > after) {
            occurrences.push({ at: new Date(timestamp), action: dueEntry.action });
        }
    }
    return occurrences;
}

const getTimeAndAction = ({ at, action }) => ({ at, action });

function assertForAllScenarios(assertScenario) {
    const property = fc.property(scenarioArbitrary, ({ schedule, after }) =>
        assertScenario({ schedule, after, expected: listReferenceOccurrences(schedule, after) }),
    );
    fc.assert(property, PROPERTY_OPTIONS);
}

test('the occurrences equal those of a minute-by-minute reference', () => {
    assertForAllScenarios(({ schedule, after, expected }) => {
        const until = addMilliseconds(after, REFERENCE_DURATION_MS);

        assert.deepEqual(listOccurrences(schedule, after, until).map(getTimeAndAction), expected);
    });
});

test('the next occurrence is the first of the reference', () => {
    assertForAllScenarios(({ schedule, after, expected }) => {
        assert.deepEqual(getTimeAndAction(findNextOccurrence(schedule, after)), expected[0]);
    });
});

test('after a skip, the next occurrence is the second of the reference', () => {
    assertForAllScenarios(({ schedule, after, expected }) => {
        const overrides = [{ originalAt: expected[0].at, skipped: true }];

        const occurrence = findNextOccurrence({ ...schedule, overrides }, after);

        assert.deepEqual(getTimeAndAction(occurrence), expected[1]);
    });
});
