// What a recorder's stored `disarm` and `automaticArm` mean, given the site's schedule.

export const isDisarmUncommanded = ({ disarm }) => disarm?.cause.source === 'sensor';

export const hasArmingFailed = ({ automaticArm }) => Boolean(automaticArm?.hasFailed);

export function isDisarmedInArmedHours({ disarm }, site) {
    return (
        disarm !== null &&
        site.scheduledCctvState === 'armed' &&
        new Date(disarm.at) >= site.scheduledCctvStateAt
    );
}

/** After downtime, the schedule runner decides whether these are armed hours before anything arms. */
export function isScheduleOverdue({ site, now }) {
    return site.nextEvent !== null && new Date(site.nextEvent.at) <= now;
}

/** Returns `site.rearmAt`, or null when the next scheduled event comes first and replaces it. */
export function getEffectiveRearmAt({ rearmAt, nextEvent }) {
    return nextEvent && new Date(nextEvent.at) <= rearmAt ? null : rearmAt;
}
