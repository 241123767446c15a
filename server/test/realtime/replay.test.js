import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { map, range, sum } from 'lodash-es';
import { getSiteRoom, publishMessages } from '../../src/realtime/messages.js';
import { MAX_REPLAYED_EVENTS_PER_SITE } from '../../src/realtime/readReplay.js';
import { appendAndReceiveEvent, appendEvents } from '../support/appendEvents.js';
import { connectSocket } from '../support/connectSocket.js';
import { createSite } from '../support/fixtures.js';
import { createSiteWithMember } from '../support/members.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const getSequenceNumbers = (client) => map(client.getPayloads('event:new'), 'sequenceNumber');
const shouldReloadFeed = (client) => client.getPayloads('replay:end')[0].shouldReloadFeed;

test('the events after the last seen one are replayed', async () => {
    const site = await createSite(server);
    const events = await appendEvents(server, site, 4);

    const client = await connectSocket(server, site.admin, { [site.id]: events[1].id });

    assert.deepEqual(getSequenceNumbers(client), [3, 4]);
});

test('a site that the client does not list is not replayed', async () => {
    const site = await createSite(server);
    await appendEvents(server, site);

    const client = await connectSocket(server, site.admin, {});

    assert.deepEqual([getSequenceNumbers(client), shouldReloadFeed(client)], [[], false]);
});

test('300 missed events are replayed in order, and none of a site left meanwhile', async () => {
    const { site: removedSite, member } = await createSiteWithMember(server, { level: 'admin' });
    const site = await createSite(server, { admin: member });
    const events = await appendEvents(server, site, 300);
    await appendEvents(server, removedSite, 3);
    await removedSite.admin.delete(member.path);

    const client = await connectSocket(server, member, { [site.id]: null, [removedSite.id]: null });

    assert.deepEqual(map(client.getPayloads('event:new'), 'id'), map(events, 'id'));
});

test('500 missed events are replayed', async () => {
    const site = await createSite(server);
    await appendEvents(server, site, MAX_REPLAYED_EVENTS_PER_SITE);

    const client = await connectSocket(server, site.admin, { [site.id]: null });

    assert.deepEqual(
        [getSequenceNumbers(client), shouldReloadFeed(client)],
        [range(1, 501), false],
    );
});

test('501 missed events ask for a reload, and live events continue', async () => {
    const site = await createSite(server);
    await appendEvents(server, site, MAX_REPLAYED_EVENTS_PER_SITE + 1);

    const client = await connectSocket(server, site.admin, { [site.id]: null });
    await appendAndReceiveEvent(server, client, site);

    assert.deepEqual([getSequenceNumbers(client), shouldReloadFeed(client)], [[502], true]);
});

test('a last event id that the site does not have asks for a reload', async () => {
    const site = await createSite(server);
    await appendEvents(server, site);

    const client = await connectSocket(server, site.admin, { [site.id]: randomUUID() });

    assert.equal(shouldReloadFeed(client), true);
});

for (const lastEventIds of ['text', [], { '\u0000': null }]) {
    test(`the malformed lastEventIds ${JSON.stringify(lastEventIds)} asks for a reload`, async () => {
        const { admin } = await createSite(server);

        assert.equal(shouldReloadFeed(await connectSocket(server, admin, lastEventIds)), true);
    });
}

test('a notification that arrives after its event was replayed is not delivered', async () => {
    const site = await createSite(server);
    const [event] = await appendEvents(server, site);
    const client = await connectSocket(server, site.admin, { [site.id]: null });

    await publishMessages(server.context.pool, [
        { room: getSiteRoom(site.id), name: 'event:new', payload: event },
    ]);

    await appendAndReceiveEvent(server, client, site);
    assert.deepEqual(getSequenceNumbers(client), [1, 2]);
});

test('each event arrives once and in order while writers run during the handshake', async () => {
    const batchSizesArbitrary = fc.array(fc.integer({ min: 1, max: 3 }), {
        minLength: 2,
        maxLength: 8,
    });
    const scenarioArbitrary = fc.record({
        seenCount: fc.nat(3),
        missedCount: fc.nat(20),
        writers: fc.array(batchSizesArbitrary, { minLength: 1, maxLength: 4 }),
    });
    const property = fc.asyncProperty(
        scenarioArbitrary,
        async ({ seenCount, missedCount, writers }) => {
            const site = await createSite(server);
            const lastSeenEvent = (await appendEvents(server, site, seenCount)).at(-1);
            await appendEvents(server, site, missedCount);

            const [client] = await Promise.all([
                connectSocket(server, site.admin, { [site.id]: lastSeenEvent?.id ?? null }),
                ...writers.map(async (batchSizes) => {
                    for (const batchSize of batchSizes) await appendEvents(server, site, batchSize);
                }),
            ]);
            await appendAndReceiveEvent(server, client, site);

            const eventCount = seenCount + missedCount + sum(writers.flat()) + 1;
            assert.deepEqual(getSequenceNumbers(client), range(seenCount + 1, eventCount + 1));
        },
    );

    await fc.assert(property, { seed: 1042, numRuns: 25, endOnFailure: true });
});
