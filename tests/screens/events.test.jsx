import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiRefusal } from '../support/fakeApi';
import { press } from '../support/interactions';
import { buildDevice, buildEvent, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const DAY_MS = 86_400_000;

function createScenario() {
    const sites = [buildSite(), buildSite({ name: 'Depot' })];
    const devices = [
        buildDevice(sites[0]),
        buildDevice(sites[0], { name: 'Rear gate' }),
        buildDevice(sites[1], { name: 'Lorry gate' }),
    ];
    return { path: '/events', sites, devices };
}

async function openEvents(createEvents = (devices) => devices.map((device) => buildEvent(device))) {
    const scenario = createScenario();
    const app = await renderApp({ ...scenario, events: createEvents(scenario.devices) });
    await screen.findAllByRole('listitem');
    return { ...app, mainGate: scenario.devices[0] };
}

const getTitles = () =>
    screen.getAllByText(/gate (opened|closed)$/).map((title) => title.props.children);
const buildOpening = (device, fields) =>
    buildEvent(device, { details: { state: 'open' }, ...fields });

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
    await renderApp(createScenario());

    expect(await screen.findByText('Nothing has happened yet')).toBeOnTheScreen();
});

test('a live event appears first', async () => {
    const { backend, mainGate } = await openEvents();

    backend.realtime.emitEvent(buildOpening(mainGate));

    await waitFor(() => expect(getTitles()[0]).toBe('Main gate opened'));
});

test('a row shows the event, who caused it, the site and the time', async () => {
    await openEvents(([gate]) => [
        buildOpening(gate, {
            source: 'manual',
            actorName: 'Test Keyholder',
            at: '2026-07-01T17:05:00.000Z',
        }),
    ]);

    expect(screen.getByRole('listitem')).toHaveTextContent(
        /Main gate opened.*Test Keyholder · Yard A.*18:05/,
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

    await waitFor(() => expect(getTitles()).toEqual(['Lorry gate closed']));
});

test('the feed filters by device', async () => {
    await openEvents();
    await press('Site: All sites');
    await press('Yard A', 'radio');

    await press('Device: All devices');
    await press('Rear gate', 'radio');

    await waitFor(() => expect(getTitles()).toEqual(['Rear gate closed']));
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

    backend.realtime.emitEvent(buildOpening(mainGate));

    await screen.findByRole('button', { name: '1 new event' });
    expect(screen.queryByText('Main gate opened')).toBeNull();
});

test('the button shows the waiting events', async () => {
    const { backend, mainGate } = await openEvents();
    scrollDown();
    backend.realtime.emitEvent(buildOpening(mainGate));

    await press('1 new event');

    expect(await screen.findByText('Main gate opened')).toBeOnTheScreen();
});

test('a feed that failed to load can be retried', async () => {
    const listEvents = jest
        .fn(() => ({ items: [], nextCursor: null }))
        .mockRejectedValueOnce(new ApiRefusal(500, { errorCode: 'internal', message: 'Failed.' }));
    await renderApp({ ...createScenario(), handlers: { listEvents } });

    await press('Try again');

    expect(await screen.findByText('Nothing has happened yet')).toBeOnTheScreen();
});

test('events missed while disconnected appear once each, in order', async () => {
    const { backend, mainGate, waitForConnectionStatus } = await openEvents(([gate]) => [
        buildEvent(gate),
    ]);
    backend.realtime.setReachable(false);
    await waitForConnectionStatus('offline');

    backend.realtime.emitEvent(buildOpening(mainGate));
    backend.realtime.emitEvent(buildEvent(mainGate));
    backend.realtime.setReachable(true);
    await waitForConnectionStatus('online');

    expect(getTitles()).toEqual(['Main gate closed', 'Main gate opened', 'Main gate closed']);
    expect(backend.getRequests('listEvents')).toHaveLength(1);
});

test('the feed reloads when the server cannot replay what was missed', async () => {
    const { backend, mainGate } = await openEvents();
    backend.realtime.events.push(buildOpening(mainGate));

    backend.realtime.emit('replay:end', { shouldReloadFeed: true, serverTime: new Date() });

    expect(await screen.findByText('Main gate opened')).toBeOnTheScreen();
});

test('the events of a site that was lost while disconnected are dropped', async () => {
    const { backend, waitForConnectionStatus } = await openEvents();
    backend.realtime.setReachable(false);
    await waitForConnectionStatus('offline');

    backend.sites.shift();
    backend.realtime.setReachable(true);

    await waitFor(() => expect(getTitles()).toEqual(['Lorry gate closed']));
});
