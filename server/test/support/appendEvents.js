import { times } from 'lodash-es';
import { appendEvent } from '../../src/events/appendEvent.js';
import { SENSOR_CAUSE } from '../../src/events/causes.js';
import { changeSite } from '../../src/sites/changeSite.js';

/** Appends `eventCount` events in one transaction, and returns them, oldest first. */
export function appendEvents(server, site, eventCount = 1) {
    return changeSite(server.context, site.id, (transaction) => {
        times(eventCount, () =>
            appendEvent(transaction, { kind: 'stateChanged', cause: SENSOR_CAUSE }),
        );
        return transaction.events;
    });
}

/** Messages arrive in commit order, so `client` then has all earlier messages too. */
export async function appendAndReceiveEvent(server, client, site) {
    const [event] = await appendEvents(server, site);
    await client.waitForPayload('event:new', ({ id }) => id === event.id);
}
