import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    buildOpeningEvent,
    createFeedScenario,
    getEventTitles,
    openEvents,
} from '../support/eventFeed';
import { ApiRefusal } from '../support/fakeApi';
import { press } from '../support/interactions';
import { buildEvent } from '../support/records';
import { renderApp } from '../support/renderApp';

const DAY_MS = 86_400_000;

function scrollDown() {
    fireEvent.scroll(screen.getByLabelText('Event list'), {
        nativeEvent: {
            contentOffset: { y: 400 },
            contentSize: { height: 4000 },
            layoutMeasurement: { height: 700 },
        },
    });
}

test('an empty feed says that nothing has happened yet', async () => {
    await renderApp(createFeedScenario());

    expect(await screen.findByText('Nothing has happened yet')).toBeOnTheScreen();
});

test('a live event appears first', async () => {
    const { backend, mainGate } = await openEvents();

    backend.realtime.emitEvent(buildOpeningEvent(mainGate));

    await waitFor(() => expect(getEventTitles()[0]).toBe('Main gate opened'));
});

test('a row shows the event, who caused it, the site and the time', async () => {
    await openEvents(([gate]) => [
        buildOpeningEvent(gate, {
            source: 'manual',
            actorName: 'Test Keyholder',
            at: '2026-07-01T17:05:00.000Z',
        }),
    ]);

    expect(screen.getByRole('listitem')).toHaveTextContent(
        /Main gate opened.*18:05.*Test Keyholder · Yard A/,
    );
});

test('events are grouped by day', async () => {
    const yesterday = new Date(Date.now() - DAY_MS).toISOString();

    await openEvents(([gate]) => [
        buildEvent(gate, { at: yesterday }),
        buildEvent(gate),
        buildEvent(gate),
    ]);

    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

test('the feed filters by site', async () => {
    await openEvents();

    await press('Site: All sites');
    await press('Depot', 'radio');

    await waitFor(() => expect(getEventTitles()).toEqual(['Lorry gate closed']));
});

test('the feed filters by device', async () => {
    await openEvents();
    await press('Site: All sites');
    await press('Yard A', 'radio');

    await press('Device: All devices');
    await press('Rear gate', 'radio');

    await waitFor(() => expect(getEventTitles()).toEqual(['Rear gate closed']));
});

test('reaching the end asks for the page after the last event', async () => {
    const { backend } = await openEvents(([gate]) =>
        Array.from({ length: 51 }, () => buildEvent(gate)),
    );

    fireEvent(screen.getByLabelText('Event list'), 'endReached');

    await waitFor(() =>
        expect(backend.getRequests('listEvents').at(-1).query.cursor).toBe(
            backend.realtime.events[1].id,
        ),
    );
});

test('a new event waits behind a button while the user reads further down', async () => {
    const { backend, mainGate } = await openEvents();
    scrollDown();

    backend.realtime.emitEvent(buildOpeningEvent(mainGate));

    await screen.findByRole('button', { name: '1 new event' });
    expect(screen.queryByText('Main gate opened')).toBeNull();
});

test('the button shows the waiting events', async () => {
    const { backend, mainGate } = await openEvents();
    scrollDown();
    backend.realtime.emitEvent(buildOpeningEvent(mainGate));

    await press('1 new event');

    expect(await screen.findByText('Main gate opened')).toBeOnTheScreen();
});

test('a feed that failed to load can be retried', async () => {
    const listEvents = jest
        .fn(() => ({ items: [], nextCursor: null }))
        .mockRejectedValueOnce(new ApiRefusal(500, { errorCode: 'internal', message: 'Failed.' }));
    await renderApp({ ...createFeedScenario(), handlers: { listEvents } });

    await press('Try again');

    expect(await screen.findByText('Nothing has happened yet')).toBeOnTheScreen();
});
