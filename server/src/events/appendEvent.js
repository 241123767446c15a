import { randomUUID } from 'node:crypto';
import { emitToSite } from '../realtime/messages.js';

/** Adds an event to the site's log. Names are copied, so that history outlives their owners. */
export function appendEvent(transaction, { kind, cause, device, details, at = transaction.now }) {
    const { site } = transaction;
    const event = {
        id: randomUUID(),
        siteId: site.id,
        sequenceNumber: site.lastSequenceNumber + 1,
        kind,
        source: cause.source,
        at,
        deviceId: device?.id ?? null,
        deviceName: device?.name ?? null,
        deviceType: device?.type ?? null,
        actorUserId: cause.actorUserId,
        actorName: cause.actorName,
        details: { ...cause.details, ...details },
    };
    site.lastSequenceNumber = event.sequenceNumber;
    site.lastEventId = event.id;
    if (at > site.lastEventAt) site.lastEventAt = at;
    transaction.events.push(event);
    emitToSite(transaction, 'event:new', event);
}
