import { sumBy } from 'lodash-es';
import { createAjv } from '../createAjv.js';
import { queryRows } from '../database/query.js';
import { createNullableSchema, uuidSchema } from '../schemas.js';

export const MAX_REPLAYED_EVENTS_PER_SITE = 500;
const MAX_REPLAYED_EVENTS = 5000;

const validateLastEventIds = createAjv().compile({
    type: 'object',
    propertyNames: uuidSchema,
    additionalProperties: createNullableSchema(uuidSchema),
});

function findReplayRanges(pool, userId, lastEventIds) {
    return queryRows(
        pool,
        `SELECT sites.id AS site_id,
                coalesce(events.sequence_number, 0) AS after_sequence_number,
                sites.last_sequence_number
         FROM memberships
         JOIN sites ON sites.id = memberships.site_id
         LEFT JOIN events ON events.id = ($2::jsonb ->> sites.id::text)::uuid
                         AND events.site_id = sites.id
         WHERE memberships.user_id = $1`,
        [userId, lastEventIds],
    );
}

function findEventsInRanges(pool, ranges) {
    return queryRows(
        pool,
        `SELECT events.*
         FROM jsonb_to_recordset($1) AS range(
             "siteId" uuid, "afterSequenceNumber" integer, "lastSequenceNumber" integer
         )
         JOIN events ON events.site_id = range."siteId"
                    AND events.sequence_number > range."afterSequenceNumber"
                    AND events.sequence_number <= range."lastSequenceNumber"
         ORDER BY events.site_id, events.sequence_number`,
        [JSON.stringify(ranges)],
    );
}

/**
 * Returns the user's site ids and the events that follow `lastEventIds`, which maps a site id to
 * the last event id seen there, or to null if the site had none. Other sites are not replayed.
 * `lastSequenceNumbers` maps each of those site ids to the last event that needs no live delivery.
 */
export async function readReplay(pool, userId, lastEventIds = {}) {
    const isValid = validateLastEventIds(lastEventIds);
    const knownEventIds = isValid ? lastEventIds : {};
    const ranges = await findReplayRanges(pool, userId, knownEventIds);

    const countEvents = (range) => range.lastSequenceNumber - range.afterSequenceNumber;
    const hasUnknownEventId = (range) =>
        knownEventIds[range.siteId] !== null && range.afterSequenceNumber === 0;
    const requestedRanges = ranges.filter((range) => range.siteId in knownEventIds);
    const missedRanges = requestedRanges.filter((range) => countEvents(range) > 0);
    const isIncomplete =
        !isValid ||
        requestedRanges.some(hasUnknownEventId) ||
        sumBy(missedRanges, countEvents) > MAX_REPLAYED_EVENTS ||
        missedRanges.some((range) => countEvents(range) > MAX_REPLAYED_EVENTS_PER_SITE);

    return {
        siteIds: ranges.map((range) => range.siteId),
        events: isIncomplete ? [] : await findEventsInRanges(pool, missedRanges),
        lastSequenceNumbers: new Map(
            requestedRanges.map((range) => [range.siteId, range.lastSequenceNumber]),
        ),
        isIncomplete,
    };
}
