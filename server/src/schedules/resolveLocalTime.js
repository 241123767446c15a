import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../time.js';

/**
 * Returns the timestamps at which the clocks of `zone` show `wallClockMs`: none in a daylight-saving
 * gap, and two in an overlap. Offsets are in minutes west of UTC.
 */
function listTimestamps(zone, wallClockMs) {
    const nearbyOffsets = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map((timestamp) =>
        zone.utcOffset(timestamp),
    );
    return nearbyOffsets
        .filter((offset) => zone.utcOffset(wallClockMs + offset * MINUTE_MS) === offset)
        .map((offset) => wallClockMs + offset * MINUTE_MS);
}

/**
 * Returns the instant of `localTime` (HH:mm) on `localDate` (YYYY-MM-DD) in `timeZone`. A missing
 * time resolves to the next valid minute, and a repeated time to its first occurrence.
 */
export function resolveLocalTime(localDate, localTime, timeZone) {
    const zone = moment.tz.zone(timeZone);
    let wallClockMs = Date.parse(`${localDate}T${localTime}Z`);
    if (Number.isNaN(wallClockMs)) {
        throw new RangeError(`Invalid localDate "${localDate}" or localTime "${localTime}"`);
    }
    while (listTimestamps(zone, wallClockMs).length === 0) wallClockMs += MINUTE_MS;
    return new Date(Math.min(...listTimestamps(zone, wallClockMs)));
}
