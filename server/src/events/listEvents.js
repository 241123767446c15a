import { createInvalidError } from '../errors.js';
import { authorizeMember } from '../members/authorizeMember.js';
import { findDeviceEvents, findEvent, findSiteEvents } from './queries.js';

const END_POSITION = {
    at: 'infinity',
    sequenceNumber: 0,
    id: '00000000-0000-0000-0000-000000000000',
};

async function resolveCursor(pool, cursor) {
    const position = cursor ? await findEvent(pool, cursor) : END_POSITION;
    if (!position) throw createInvalidError('The list has changed. Reload it.', 'cursor');
    return position;
}

async function findAuthorizedDeviceEvents(pool, query) {
    // A deleted device keeps its history, so its site is read from its events.
    const events = await findDeviceEvents(pool, query);
    if (events.length === 0) return events;
    const { siteId } = events[0];
    await authorizeMember(pool, { siteId, userId: query.userId });
    return query.siteId && query.siteId !== siteId ? [] : events;
}

/** Returns one page, newest first. `cursor` is the id of the last event of the previous page. */
export async function listEvents(pool, userId, { siteId, deviceId, cursor, limit }) {
    if (siteId) await authorizeMember(pool, { siteId, userId });
    const position = await resolveCursor(pool, cursor);
    const query = { userId, siteId, deviceId, position, limit: limit + 1 };
    const events = deviceId
        ? await findAuthorizedDeviceEvents(pool, query)
        : await findSiteEvents(pool, query);

    const items = events.slice(0, limit);
    return { items, nextCursor: events.length > limit ? items.at(-1).id : null };
}
