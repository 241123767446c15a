import { screen, waitFor } from '@testing-library/react-native';
import { buildOpeningEvent, getEventTitles, openEvents } from '../support/eventFeed';
import { buildEvent } from '../support/records';

test('events missed while disconnected appear once each, in order', async () => {
    const { backend, mainGate, waitForConnectionStatus } = await openEvents(([gate]) => [
        buildEvent(gate),
    ]);
    backend.realtime.setReachable(false);
    await waitForConnectionStatus('offline');

    backend.realtime.emitEvent(buildOpeningEvent(mainGate));
    backend.realtime.emitEvent(buildEvent(mainGate));
    backend.realtime.setReachable(true);
    await waitForConnectionStatus('online');

    expect(getEventTitles()).toEqual(['Main gate closed', 'Main gate opened', 'Main gate closed']);
    expect(backend.getRequests('listEvents')).toHaveLength(1);
});

test('the feed reloads when the server cannot replay what was missed', async () => {
    const { backend, mainGate } = await openEvents();
    backend.realtime.events.push(buildOpeningEvent(mainGate));

    backend.realtime.emit('replay:end', { shouldReloadFeed: true, serverTime: new Date() });

    expect(await screen.findByText('Main gate opened')).toBeOnTheScreen();
});

test('the events of a site that was lost while disconnected are dropped', async () => {
    const { backend, waitForConnectionStatus } = await openEvents();
    backend.realtime.setReachable(false);
    await waitForConnectionStatus('offline');

    backend.sites.shift();
    backend.realtime.setReachable(true);

    await waitFor(() => expect(getEventTitles()).toEqual(['Lorry gate closed']));
});
