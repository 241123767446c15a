import moment from 'moment-timezone';
import { formatOccurrenceTime } from './schedule';
import { formatCount } from './text';
import { formatTime } from './time';

const PRIOR_STATE_BY_ACTION = { arm: 'disarmed', disarm: 'armed' };

function formatDuration(minuteCount) {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    return [hours && formatCount(hours, 'hour'), minutes && formatCount(minutes, 'minute')]
        .filter(Boolean)
        .join(' ');
}

/** Says what running the site's next event as `{ at, action }` means, compared with the usual one. */
export function describeAmendment({ name, timeZone, cctvState, nextEvent }, { at, action }) {
    const { originalAt, originalAction } = nextEvent;
    const time = formatTime(at, timeZone);
    if (action !== originalAction)
        return `${name} will ${action} at ${time} instead of ${originalAction}ing.`;

    const shiftMinutes = moment(at).diff(originalAt, 'minutes');
    const duration = formatDuration(Math.abs(shiftMinutes));
    if (shiftMinutes === 0) return `${name} will ${action} at ${time}, as usual.`;
    if (shiftMinutes < 0) return `${name} will ${action} ${duration} earlier than usual.`;
    // "Stays armed" is true only of a site that is armed now.
    if (cctvState === PRIOR_STATE_BY_ACTION[action])
        return `${name} stays ${cctvState} ${duration} longer.`;
    return `${name} will ${action} ${duration} later than usual.`;
}

export function describeSkip({ name, timeZone, nextEvent: { at, action } }, now) {
    const time = formatOccurrenceTime(at, timeZone, now);
    return `${name} will not ${action} as planned (${time}). The CCTV is left as it is until the following event.`;
}
