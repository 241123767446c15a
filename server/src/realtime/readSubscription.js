import { listMissedPushes } from '../alerts/listMissedPushes.js';
import { getPushRoom, getSiteRoom, getUserRoom } from './messages.js';
import { readReplay } from './readReplay.js';

async function readPushSubscription(pool, user, alertsSince) {
    const alerts = await listMissedPushes(pool, user, alertsSince);
    return {
        rooms: [getPushRoom(user.id)],
        messages: alerts.map((payload) => ({ name: 'alert:push', payload })),
        lastSequenceNumbers: new Map(),
        isIncomplete: false,
    };
}

async function readSiteSubscription(pool, user, lastEventIds) {
    const { siteIds, events, ...replay } = await readReplay(pool, user.id, lastEventIds);
    return {
        rooms: [getUserRoom(user.id), ...siteIds.map(getSiteRoom)],
        messages: events.map((payload) => ({ name: 'event:new', payload })),
        ...replay,
    };
}

/** Returns the `rooms` that a handshake's `auth` asks for, and the `messages` that it has missed. */
export function readSubscription(pool, user, { isAlertsOnly, alertsSince, lastEventIds }) {
    return isAlertsOnly
        ? readPushSubscription(pool, user, alertsSince)
        : readSiteSubscription(pool, user, lastEventIds);
}
