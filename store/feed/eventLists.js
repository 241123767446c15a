// Operations on arrays of events in the server's order, newest first. None mutates its arguments.

function isNewer(first, second) {
    if (first.at !== second.at) return first.at > second.at;
    if (first.sequenceNumber !== second.sequenceNumber)
        return first.sequenceNumber > second.sequenceNumber;
    return first.id > second.id;
}

/** An event older than all loaded ones is left to a later page, if the list `hasMore`. */
export function insertEvent(events, event, hasMore) {
    const index = events.findIndex((listedEvent) => !isNewer(listedEvent, event));
    if (index === -1) return hasMore ? events : [...events, event];
    if (events[index].id === event.id) return events;
    return [...events.slice(0, index), event, ...events.slice(index)];
}

export function matchesFilter(event, { siteId, deviceId }) {
    return (!siteId || event.siteId === siteId) && (!deviceId || event.deviceId === deviceId);
}
