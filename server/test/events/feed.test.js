import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { map } from 'lodash-es';
import { SECOND_MS } from '../../src/time.js';
import { appendEvents } from '../support/appendEvents.js';
import { createSite, pairDevice, readEvents, readSite } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function readPage(user, query) {
    return (await user.get(`/events?${new URLSearchParams(query)}`)).body;
}

async function readAllIds(user, query) {
    const { items, nextCursor } = await readPage(user, query);
    const laterIds = nextCursor ? await readAllIds(user, { ...query, cursor: nextCursor }) : [];
    return [...map(items, 'id'), ...laterIds];
}

test('a new site has an empty feed', async () => {
    const { admin } = await createSite(server);

    assert.deepEqual(await readPage(admin), { items: [], nextCursor: null });
});

test('pages list events of the same instant once each, newest first', async () => {
    const site = await createSite(server);
    const events = await appendEvents(server, site, 7);

    assert.deepEqual(await readAllIds(site.admin, { limit: 3 }), map(events, 'id').reverse());
});

test('pages merge more sites than fit on one page', async () => {
    const first = await createSite(server);
    const second = await createSite(server, { admin: first.admin });
    const third = await createSite(server, { admin: first.admin });
    const events = [];
    for (const site of [first, second, third, third, first, second, first]) {
        await server.advanceTime(SECOND_MS);
        events.push(...(await appendEvents(server, site)));
    }

    assert.deepEqual(await readAllIds(first.admin, { limit: 1 }), map(events, 'id').reverse());
});

test('a full last page has no cursor', async () => {
    const site = await createSite(server);
    await appendEvents(server, site, 3);

    assert.equal((await readPage(site.admin, { limit: 3 })).nextCursor, null);
});

test('a new event does not shift the next page', async () => {
    const site = await createSite(server);
    const [oldestEvent] = await appendEvents(server, site, 3);
    const { nextCursor } = await readPage(site.admin, { limit: 2 });

    await appendEvents(server, site);

    assert.deepEqual(await readAllIds(site.admin, { cursor: nextCursor }), [oldestEvent.id]);
});

test('the feed can be filtered by site', async () => {
    const site = await createSite(server);
    const [event] = await appendEvents(server, site);
    await appendEvents(server, await createSite(server, { admin: site.admin }));

    assert.deepEqual(await readAllIds(site.admin, { siteId: site.id }), [event.id]);
});

test('the feed can be filtered by device, page by page', async () => {
    const site = await createSite(server);
    const lock = await pairDevice(server, site, { type: 'padlock', state: 'open' });
    const lockEvents = await readEvents(site);
    await pairDevice(server, site, { type: 'cctv', state: 'armed' });

    const eventIds = await readAllIds(site.admin, { deviceId: lock.id, limit: 1 });

    assert.deepEqual(eventIds, map(lockEvents, 'id'));
});

test('a device filter under another site filter matches nothing', async () => {
    const site = await createSite(server);
    const lock = await pairDevice(server, site, { type: 'padlock' });
    const otherSite = await createSite(server, { admin: site.admin });

    assert.deepEqual(await readAllIds(site.admin, { siteId: otherSite.id, deviceId: lock.id }), []);
});

test('the feed omits the sites of other members', async () => {
    const site = await createSite(server);
    await appendEvents(server, await createSite(server));

    assert.deepEqual(await readAllIds(site.admin), []);
});

for (const [parameterName, eventField, errorCode] of [
    ['siteId', 'siteId', 'notFound'],
    ['deviceId', 'deviceId', 'notFound'],
    ['cursor', 'id', 'invalid'],
]) {
    test(`a ${parameterName} from another member's site is refused like an unknown one`, async () => {
        const { admin } = await createSite(server);
        const otherSite = await createSite(server);
        await pairDevice(server, otherSite, { type: 'padlock' });
        const [event] = await readEvents(otherSite);

        const body = await readPage(admin, { [parameterName]: event[eventField] });

        assert.equal(body.errorCode, errorCode);
        assert.deepEqual(body, await readPage(admin, { [parameterName]: randomUUID() }));
    });
}

for (const [field, value] of [
    ['limit', 0],
    ['limit', 201],
    ['limit', 'ten'],
    ['cursor', 'abc'],
]) {
    test(`${field}=${value} is invalid`, async () => {
        const { admin } = await createSite(server);

        assert.equal((await readPage(admin, { [field]: value })).field, field);
    });
}

test('a site carries the id and time of its last event', async () => {
    const site = await createSite(server);
    const [event] = await appendEvents(server, site);

    const { lastEventId, lastEventAt } = await readSite(site);

    assert.deepEqual([lastEventId, lastEventAt], [event.id, event.at.toISOString()]);
});
