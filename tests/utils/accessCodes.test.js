import {
    formatPeriod,
    getPeriodError,
    movePeriodStart,
    resolvePeriod,
} from '../../utils/accessCodes';
import { describeEvent } from '../../utils/events/describeEvent';
import { buildDevice, buildEvent, buildSite } from '../support/records';

const NOW = Date.parse('2027-03-27T12:00:30Z');

const createPeriod = (from, to) => ({ validFrom: new Date(from), validTo: new Date(to) });

test.each([
    ['hour', 'Europe/London', '2027-03-27T13:00Z'],
    ['today', 'Asia/Tokyo', '2027-03-27T15:00Z'],
    ['week', 'Europe/London', '2027-04-03T11:00Z'],
])('the %s preset in %s runs from this minute to %s', (preset, timeZone, expectedEnd) => {
    expect(resolvePeriod({ preset }, timeZone, NOW)).toEqual(
        createPeriod('2027-03-27T12:00Z', expectedEnd),
    );
});

test.each([
    ['2027-04-01T08:00Z', '2027-04-01T08:00Z', 'The end must be after the start.'],
    ['2027-03-26T08:00Z', '2027-03-27T08:00Z', 'The end must be in the future.'],
    ['2027-04-01T08:00Z', '2027-06-30T08:01Z', 'A code can last 90 days at most.'],
    ['2027-04-01T08:00Z', '2027-06-30T08:00Z', undefined],
])('the error of %s to %s is: %s', (from, to, expectedError) => {
    expect(getPeriodError(createPeriod(from, to), NOW)).toBe(expectedError);
});

test.each([
    ['2027-04-01T09:00Z', '2027-04-01T10:00Z'],
    ['2027-04-02T09:00Z', '2027-04-02T11:00Z'],
])('moving the start of 08:00–10:00 on 1 April to %s ends it at %s', (start, expectedEnd) => {
    const period = createPeriod('2027-04-01T08:00Z', '2027-04-01T10:00Z');

    expect(movePeriodStart(period, new Date(start))).toEqual(createPeriod(start, expectedEnd));
});

test('moving the start leaves an end that was already before it', () => {
    const period = createPeriod('2027-04-03T08:00Z', '2027-04-01T10:00Z');

    expect(movePeriodStart(period, new Date('2027-04-02T08:00Z')).validTo).toEqual(period.validTo);
});

test("a period that crosses the site's midnight names both days", () => {
    const period = createPeriod('2027-04-01T14:00Z', '2027-04-01T16:00Z');

    expect(formatPeriod(period, 'Asia/Tokyo', NOW)).toMatch(
        /^Thu\s1\sApr,\s23:00 – Fri\s2\sApr,\s01:00 · Tokyo time$/,
    );
});

test('the feed names a rejected code and the reason', () => {
    const site = buildSite();
    const event = buildEvent(buildDevice(site), {
        kind: 'accessCodeRejected',
        source: 'code',
        details: { codeLabel: 'Cleaners', reason: 'expired' },
    });

    expect(describeEvent(event, site)).toMatchObject({
        title: 'Main gate rejected a code',
        cause: 'Code · Cleaners',
        note: 'The code has expired',
    });
});
