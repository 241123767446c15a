import moment from 'moment-timezone';

export function formatSiteTime(instant, site) {
    return moment.tz(instant, site.timeZone).format('HH:mm');
}

/**
 * "Main gate is" or "Main gate and 3 other devices are". Only one device is named, so that the
 * size of a `site:cctv` message does not depend on the number of devices.
 */
export function formatSubject([firstDevice, ...otherDevices], singularVerb, pluralVerb) {
    if (otherDevices.length === 0) return `${firstDevice.name} ${singularVerb}`;
    const noun = otherDevices.length === 1 ? 'device' : 'devices';
    return `${firstDevice.name} and ${otherDevices.length} other ${noun} ${pluralVerb}`;
}
