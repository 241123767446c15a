import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { createRefusalHandler } from '../support/fakeApi';
import { pickDate, press } from '../support/interactions';
import { buildNextEvent, buildRecorder, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const MONDAY_ARM = { weekday: 1, time: '18:00', action: 'arm' };

async function openSchedule({ level, entries: entryFields = [], handlers } = {}) {
    const site = buildSite({ level });
    const buildEntry = (fields) => ({
        id: randomUUID(),
        siteId: site.id,
        enabled: true,
        ...fields,
    });
    const entries = entryFields.map(buildEntry);
    const { backend } = await renderApp({
        path: `/sites/${site.id}/schedule`,
        sites: [site],
        devices: [buildRecorder(site)],
        handlers: {
            listScheduleEntries: () => ({ items: entries }),
            addScheduleEntries({ body: { weekdays, ...fields } }) {
                entries.push(...weekdays.map((weekday) => buildEntry({ weekday, ...fields })));
                return { items: entries };
            },
            updateScheduleEntry: ({ body }) => Object.assign(entries[0], body),
            deleteScheduleEntry: () => void entries.shift(),
            ...handlers,
        },
    });
    return { backend, site };
}

test('check 5: Monday 18:00 arm, added to an empty schedule, is the next event', async () => {
    const { backend, site } = await openSchedule();
    await press('Add the first entry');
    await press('Monday', 'checkbox');
    await press('Add to schedule');
    await screen.findByRole('button', { name: 'Edit Monday 18:00 arm' });

    const at = moment.tz('18:00', 'HH:mm', site.timeZone).isoWeekday(8).toISOString();
    backend.updateSite(site, { nextEvent: buildNextEvent(at, 'arm') });
    await press('Back');

    expect(await screen.findByText(/^Next: Arm · Monday.* 18:00/)).toBeOnTheScreen();
});

test('one form adds a working week', async () => {
    const { backend } = await openSchedule();

    await press('Add entry');
    await press('Disarm', 'radio');
    await press('Time: 18:00');
    await pickDate('2027-01-11T07:30:00Z');
    await press('Mon to Fri');
    await press('Add to schedule');

    await screen.findByRole('button', { name: 'Edit Monday 07:30 disarm' });
    expect(backend.getRequests('addScheduleEntries').map(({ body }) => body)).toEqual([
        { weekdays: [1, 2, 3, 4, 5], time: '07:30', action: 'disarm' },
    ]);
});

test('an entry needs a day', async () => {
    await openSchedule();

    await press('Add entry');
    await press('Add to schedule');

    expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('a duplicate shows an inline error until the days change', async () => {
    const message = 'Monday already has an entry at 18:00.';
    const addScheduleEntries = createRefusalHandler(409, {
        errorCode: 'conflict',
        message,
        field: 'time',
    });
    await openSchedule({ entries: [MONDAY_ARM], handlers: { addScheduleEntries } });
    await press('Add entry');
    await press('Every day');

    await press('Add to schedule');
    expect(await screen.findByText(message)).toBeOnTheScreen();

    await press('Monday', 'checkbox');
    await waitFor(() => expect(screen.queryByText(message)).not.toBeOnTheScreen());
});

test('an entry can be moved to another day', async () => {
    await openSchedule({ entries: [MONDAY_ARM] });

    await press('Edit Monday 18:00 arm');
    await press('Friday', 'radio');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Edit Friday 18:00 arm' })).toBeOnTheScreen();
});

test('an entry that is switched off leaves the chart', async () => {
    await openSchedule({ entries: [MONDAY_ARM] });

    await press('Monday 18:00 arm', 'switch');

    expect(await screen.findByText('Every entry is switched off')).toBeOnTheScreen();
});

test('deleting the last entry shows the empty state', async () => {
    await openSchedule({ entries: [MONDAY_ARM] });

    await press('Edit Monday 18:00 arm');
    await press('Delete entry');
    await press('Delete');

    expect(await screen.findByRole('heading', { name: 'No scheduled events' })).toBeOnTheScreen();
});

test('the chart carries the armed state across the end of the week', async () => {
    await openSchedule({ entries: [{ weekday: 1, time: '07:30', action: 'disarm' }, MONDAY_ARM] });

    expect(await screen.findByText('Armed 157.5 of 168 hours')).toBeOnTheScreen();
    expect(
        screen.getByLabelText('Monday: armed 00:00 to 07:30 and 18:00 to 00:00'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday: armed all day')).toBeOnTheScreen();
});

test('a manager sees the schedule read-only', async () => {
    await openSchedule({ level: 'manager', entries: [MONDAY_ARM] });

    expect(await screen.findByText('18:00')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Add entry|Edit)/ })).not.toBeOnTheScreen();
});
