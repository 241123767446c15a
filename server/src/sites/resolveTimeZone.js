import moment from 'moment-timezone';
import { createInvalidError } from '../errors.js';

/** Returns the canonical spelling of the IANA zone name `timeZone`. */
export function resolveTimeZone(timeZone) {
    const zone = moment.tz.zone(timeZone);
    if (!zone) throw createInvalidError('Choose a time zone from the list.', 'timeZone');
    return zone.name;
}
