import { joinParts } from '../utils/text';
import { formatTimeZone } from '../utils/time';
import { useIsCompact } from './useIsCompact';

/** Returns "Yard A · London time" for a header, without the zone where it would be truncated. */
export function useZoneSubtitle(site) {
    return joinParts(site.name, !useIsCompact() && formatTimeZone(site.timeZone));
}
