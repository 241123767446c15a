import { createInvalidError, createNotFoundError } from '../errors.js';
import { authorizeMember } from '../members/authorizeMember.js';
import {
    findDeviceEvents,
    findMemberDeviceSiteId,
    findMemberEvent,
    findSiteEvents,
} from './queries.js';

const END_POSITION = {
    at: 'infinity',
    sequenceNumber: 0,
    id: '00000000-0000-0000-0000-000000000000',
};

async function resolveCursor(pool, userId, cursor) {
    const position = cursor ? await findMemberEvent(pool, userId, cursor) : END_POSITION;
    if (!position) throw createInvalidError('The list has changed. Reload it.', 'cursor');
    return position;
}

async function findAuthorizedDeviceEvents(pool, query) {
    const siteId = await findMemberDeviceSiteId(pool, query.userId, query.deviceId);
    if (!siteId) throw createNotFoundError('This device is not on any of your sites.');
    return query.siteId && query.siteId !== siteId ? [] : findDeviceEvents(pool, query);
}

/** Returns one page, newest first. `cursor` is the id of the last event of the previous page. */
export async function listEvents(pool, userId, { siteId, deviceId, cursor, limit }) {
    if (siteId) await authorizeMember(pool, { siteId, userId });
    const position = await resolveCursor(pool, userId, cursor);
    const query = { userId, siteId, deviceId, position, limit: limit + 1 };
    const events = deviceId
        ? await findAuthorizedDeviceEvents(pool, query)
        : await findSiteEvents(pool, query);

    const items = events.slice(0, limit);
    return { items, nextCursor: events.length > limit ? items.at(-1).id : null };
}
