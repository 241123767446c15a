import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveLocalTime } from '../../src/schedules/resolveLocalTime.js';

const CASES = [
    ['a winter time', '2027-01-11', '18:00', 'Europe/London', '2027-01-11T18:00Z'],
    ['a summer time', '2027-07-05', '18:00', 'Europe/London', '2027-07-05T17:00Z'],
    ['a missing time', '2027-03-28', '01:30', 'Europe/London', '2027-03-28T01:00Z'],
    ['a repeated time', '2027-10-31', '01:30', 'Europe/London', '2027-10-31T00:30Z'],
    ['a missing midnight', '2025-03-09', '00:00', 'America/Havana', '2025-03-09T05:00Z'],
    [
        'a time in a 30-minute gap',
        '2027-10-03',
        '02:10',
        'Australia/Lord_Howe',
        '2027-10-02T15:30Z',
    ],
    ['a time on a missing day', '2011-12-30', '12:00', 'Pacific/Apia', '2011-12-30T10:00Z'],
];

for (const [title, localDate, localTime, timeZone, expected] of CASES) {
    test(`${title} in ${timeZone} resolves to ${expected}`, () => {
        assert.deepEqual(resolveLocalTime(localDate, localTime, timeZone), new Date(expected));
    });
}

test('a malformed time throws', () => {
    assert.throws(() => resolveLocalTime('2027-01-11', '25:00', 'Europe/London'), /"25:00"/);
});
