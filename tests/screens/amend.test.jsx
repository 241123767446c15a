import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { pickDate, press } from '../support/interactions';
import { buildNextEvent, buildRecorder, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

function getInstant(dayOffset, time) {
    return moment.tz(time, 'HH:mm', 'Europe/London').add(dayOffset, 'days').toISOString();
}

const ARM_EVENT = buildNextEvent(getInstant(2, '18:00'), 'arm');
const DISARM_EVENT = buildNextEvent(getInstant(3, '07:00'), 'disarm');
const SKIPPED_ARM = { id: randomUUID(), originalAt: ARM_EVENT.at, originalAction: 'arm' };

async function openScheduledSite(siteFields) {
    const site = buildSite({ nextEvent: ARM_EVENT, ...siteFields });
    const { backend } = await renderApp({
        path: `/sites/${site.id}`,
        sites: [site],
        devices: [buildRecorder(site)],
        handlers: {
            listScheduleEntries: () => ({ items: [] }),
            saveScheduleOverride({ body: { newAt = null, newAction = null, skipped = false } }) {
                const amendedEvent = {
                    ...ARM_EVENT,
                    at: newAt,
                    action: newAction,
                    overrideId: SKIPPED_ARM.id,
                };
                backend.updateSite(site, {
                    nextEvent: skipped ? DISARM_EVENT : amendedEvent,
                    skippedOverrides: skipped ? [SKIPPED_ARM] : [],
                });
                return { ...SKIPPED_ARM, siteId: site.id, newAt, newAction, skipped };
            },
            undoScheduleOverride() {
                backend.updateSite(site, { nextEvent: ARM_EVENT, skippedOverrides: [] });
            },
        },
    });
    return { backend, site };
}

const waitForSheetToClose = () =>
    waitFor(() => expect(screen.queryByText('Amend next event')).not.toBeOnTheScreen());

test('check 6: a skip shows the following occurrence, and changes no weekly entry', async () => {
    const { backend } = await openScheduledSite();

    await press('Amend');
    await press('Skip this event');
    await press('Skip');

    await waitForSheetToClose();
    expect(await screen.findByText(/^Next: Disarm · \w+ 07:00/)).toBeOnTheScreen();
    expect(backend.getRequests('saveScheduleOverride')[0].body).toEqual({
        originalAt: ARM_EVENT.at,
        skipped: true,
    });
    expect(backend.getRequests('updateScheduleEntry')).toEqual([]);
});

test('a skip can be undone from Control', async () => {
    await openScheduledSite({ nextEvent: DISARM_EVENT, skippedOverrides: [SKIPPED_ARM] });

    await press(/^Undo skip/);

    expect(await screen.findByText(/^Next: Arm · \w+ 18:00/)).toBeOnTheScreen();
});

test('a shift is explained, saved and shown as the next event', async () => {
    await openScheduledSite();

    await press('Amend schedule');
    await press('30 minutes later', 'checkbox');
    await screen.findByText('Yard A stays disarmed 30 minutes longer.');
    await press('Save change');

    await waitForSheetToClose();
    expect(await screen.findByText(/^Next: Arm · \w+ 18:30/)).toBeOnTheScreen();
});

test('restoring the usual time undoes the amendment', async () => {
    const nextEvent = { ...ARM_EVENT, at: getInstant(2, '18:30'), overrideId: randomUUID() };
    const { backend } = await openScheduledSite({ nextEvent });

    await press('Amend');
    await press('30 minutes earlier', 'checkbox');
    await press('Save change');

    await waitForSheetToClose();
    expect(backend.getRequests('undoScheduleOverride')[0].params.overrideId).toBe(
        nextEvent.overrideId,
    );
});

test('a time in the past shows an inline error and cannot be saved', async () => {
    await openScheduledSite();

    await press('Amend');
    await press('Pick');
    await pickDate(getInstant(-1, '18:00'));

    expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save change' })).toBeDisabled();
});

test('a skip confirmation closes when the next event changes', async () => {
    const { backend, site } = await openScheduledSite();
    await press('Amend');
    await press('Skip this event');
    await screen.findByText('Skip arming?');

    backend.updateSite(site, { nextEvent: DISARM_EVENT });

    await waitFor(() =>
        expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen(),
    );
});

test('without a next event, Amend schedule opens the Schedule screen', async () => {
    await openScheduledSite({ nextEvent: null });

    await press('Amend schedule');

    expect(await screen.findByRole('button', { name: 'Add the first entry' })).toBeOnTheScreen();
});

test('a keyholder sees a skip, but can neither amend nor undo', async () => {
    await openScheduledSite({
        level: 'user',
        nextEvent: DISARM_EVENT,
        skippedOverrides: [SKIPPED_ARM],
    });

    expect(await screen.findByText(/^Skipped: Arm/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Amend|Undo)/ })).not.toBeOnTheScreen();
});
