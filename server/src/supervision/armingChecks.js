import { truncate } from 'lodash-es';
import { isRecorder } from '../devices/deviceTypes.js';
import { HOUR_MS } from '../time.js';
import { formatSiteTime } from './problemText.js';
import {
    getEffectiveRearmAt,
    hasArmingFailed,
    isDisarmedInArmedHours,
    isDisarmUncommanded,
} from './recorderStates.js';

const MAX_ACTOR_NAME_LENGTH = 60;

function describeVisit([{ disarm }], { site }) {
    const { actorName } = disarm.cause;
    const actor = actorName ? truncate(actorName, { length: MAX_ACTOR_NAME_LENGTH }) : 'a rule';
    return `Disarmed by ${actor} at ${formatSiteTime(disarm.at, site)}`;
}

/** @type {import('./checks.js').Check[]} */
export const ARMING_CHECKS = [
    {
        kind: 'armingFailed',
        isMatch: hasArmingFailed,
        describe: ([{ automaticArm }], { site }) =>
            `Did not arm at ${formatSiteTime(automaticArm.requestedAt, site)}`,
        advice: 'Three attempts failed. Try again, or have the recorder checked.',
        remedy: 'arm',
        alertType: 'armingFailed',
    },
    {
        kind: 'unexpectedDisarm',
        isMatch: isDisarmUncommanded,
        describe: ([{ name, disarm }], { site }) =>
            `${name} disarmed unexpectedly at ${formatSiteTime(disarm.at, site)}`,
        advice: 'No command was sent. The recorder restarted, or was disarmed on site.',
        remedy: 'arm',
        alertType: 'unexpectedDisarm',
    },
    {
        kind: 'leftDisarmed',
        isMatch: (device, { site }) =>
            isDisarmedInArmedHours(device, site) &&
            !isDisarmUncommanded(device) &&
            !hasArmingFailed(device),
        describe: describeVisit,
        advice: 'The schedule has this site armed. Arm it when the visit is over.',
        remedy: 'arm',
        alertType: 'leftDisarmed',
        alertDelayMs: HOUR_MS,
        isAlertDeferred: (device, { site }) =>
            Boolean(getEffectiveRearmAt(site) ?? device.automaticArm),
        describeAlert: (devices, state) => `${describeVisit(devices, state)}, and not armed since`,
    },
    {
        // Any other difference from the schedule, such as a recorder paired during armed hours.
        kind: 'notArmed',
        isMatch: (device, { site }) =>
            site.scheduledCctvState === 'armed' &&
            device.state === 'disarmed' &&
            !device.pendingCommand &&
            !device.automaticArm &&
            !isDisarmUncommanded(device) &&
            !isDisarmedInArmedHours(device, site),
        describe: (devices, { site }) =>
            `Should have been armed since ${formatSiteTime(site.scheduledCctvStateAt, site)}`,
        advice: 'The schedule has this site armed.',
        remedy: 'arm',
        alertType: 'leftDisarmed',
        alertDelayMs: HOUR_MS,
    },
    {
        kind: 'notDisarmed',
        isMatch: (device, { site }) =>
            isRecorder(device) &&
            site.scheduledCctvState === 'disarmed' &&
            device.state === 'armed' &&
            !device.pendingCommand &&
            device.stateChangedAt < site.scheduledCctvStateAt,
        describe: (devices, { site }) =>
            `Did not disarm at ${formatSiteTime(site.scheduledCctvStateAt, site)}`,
        advice: 'Anyone who arrives may set off the alarm.',
        remedy: 'disarm',
    },
];
