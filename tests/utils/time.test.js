import { getLocalDayIndex } from '../../utils/time';

test("a day starts at the site's midnight, not at UTC's", () => {
    const beforeMidnight = getLocalDayIndex('2027-07-01T22:59:00Z', 'Europe/London');
    const afterMidnight = getLocalDayIndex('2027-07-01T23:00:00Z', 'Europe/London');

    expect(afterMidnight).toBe(beforeMidnight + 1);
});
