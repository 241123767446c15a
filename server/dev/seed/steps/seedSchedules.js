import { createManualCause } from '../../../src/events/causes.js';
import { addEntries } from '../../../src/schedules/entries.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, DAY_MS } from '../../../src/time.js';

const SCHEDULE_AGE_MS = 5 * DAY_MS;
const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const DAILY_SCHEDULE = [
    { weekdays: ALL_WEEKDAYS, time: '07:00', action: 'disarm' },
    { weekdays: ALL_WEEKDAYS, time: '18:00', action: 'arm' },
];

const SCHEDULE_BY_SITE_NAME = {
    'Yard A': DAILY_SCHEDULE,
    'Riverside Depot': DAILY_SCHEDULE,
    'North Compound': [
        { weekdays: [1, 2, 3, 4, 5], time: '09:30', action: 'disarm' },
        { weekdays: [1, 2, 3, 4], time: '17:30', action: 'arm' },
        { weekdays: [5], time: '15:00', action: 'arm' },
        { weekdays: [6], time: '10:00', action: 'disarm' },
        { weekdays: [6], time: '13:00', action: 'arm' },
    ],
    'Solar Farm East': [{ weekdays: ALL_WEEKDAYS, time: '20:00', action: 'arm' }],
};

// Only the feed is backdated: `scheduleProcessedUntil` stays at the present, so nothing is due.
export async function seedSchedules({ context, users, sites }) {
    const createdAt = addMilliseconds(context.getNow(), -SCHEDULE_AGE_MS);
    const cause = createManualCause(users.admin);
    for (const [siteName, inputs] of Object.entries(SCHEDULE_BY_SITE_NAME)) {
        const siteId = sites[siteName].id;
        await changeSite({ ...context, getNow: () => createdAt }, siteId, async (transaction) => {
            for (const input of inputs) await addEntries(transaction, input, cause);
        });
    }
}
