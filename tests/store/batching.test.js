import { waitFor } from '@testing-library/react-native';
import { eventReceived } from '../../store/socketActions';
import { buildDevice, buildEvent, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

test('a burst of socket messages notifies components only after its last message', async () => {
    const site = buildSite();
    const events = Array.from({ length: 100 }, () => buildEvent(buildDevice(site)));
    const { store } = await renderApp({ sites: [site] });
    const notifiedEventIds = new Set();
    store.subscribe(() => notifiedEventIds.add(store.getState().feed.lastEventIds[site.id]));

    events.forEach((event) => store.dispatch(eventReceived(event)));

    await waitFor(() => expect([...notifiedEventIds]).toEqual([events.at(-1).id]));
});
