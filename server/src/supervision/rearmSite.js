import { compact, uniq } from 'lodash-es';
import { raiseAlert } from '../alerts/raiseAlert.js';
import { sendCommand } from '../commands/sendCommand.js';
import { createConflictError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { createCause } from '../events/causes.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { formatSiteTime } from './problemText.js';
import { getEffectiveRearmAt, isDisarmedInArmedHours, isScheduleOverdue } from './recorderStates.js';
import { rearmDelayMinutesSchema } from './schemas.js';

const WARNING_PERIOD_MS = 5 * MINUTE_MS;
const EXTENSION_MS = 30 * MINUTE_MS;
const MAX_DELAY_MS = rearmDelayMinutesSchema.maximum * MINUTE_MS;
const REARM_CAUSE = createCause('schedule', { isRearm: true });

function setRearmAt(site, rearmAt) {
    Object.assign(site, { rearmAt, isRearmWarningSent: false });
}

async function warnVisitors(transaction, recorders) {
    const { site } = transaction;
    site.isRearmWarningSent = true;
    for (const userId of uniq(compact(recorders.map(({ disarm }) => disarm.visitorUserId)))) {
        await raiseAlert(transaction, {
            type: 'rearmWarning',
            message: `Re-arms at ${formatSiteTime(site.rearmAt, site)}. Extend it if you are still on site.`,
            recipientUserId: userId,
        });
    }
}

/** Starts, ends or acts on the site's re-arm timer. Returns the deadlines that remain. */
export async function rearmSite(transaction) {
    const { site, devices, now } = transaction;
    const recorders = devices.filter(
        (device) => isDisarmedInArmedHours(device, site) && !device.automaticArm,
    );
    if (site.rearmDelayMinutes === null || recorders.length === 0) {
        setRearmAt(site, null);
        return [];
    }
    site.rearmAt ??= addMilliseconds(now, site.rearmDelayMinutes * MINUTE_MS);

    if (isScheduleOverdue(transaction) || !getEffectiveRearmAt(site)) return [];

    if (site.rearmAt <= now) {
        for (const recorder of recorders) {
            sendCommand(transaction, recorder, { action: 'arm', cause: REARM_CAUSE });
        }
        setRearmAt(site, null);
        return [];
    }
    const warningAt = addMilliseconds(site.rearmAt, -WARNING_PERIOD_MS);
    if (warningAt <= now && !site.isRearmWarningSent) await warnVisitors(transaction, recorders);
    return [site.isRearmWarningSent ? site.rearmAt : warningAt];
}

export function extendRearm(transaction, cause) {
    const { site, now } = transaction;
    if (!getEffectiveRearmAt(site))
        throw createConflictError('This site is not waiting to re-arm.');
    const rearmAt = addMilliseconds(site.rearmAt, EXTENSION_MS);
    if (rearmAt - now > MAX_DELAY_MS) {
        throw createConflictError('Re-arming cannot be put off by more than 8 hours.');
    }
    setRearmAt(site, rearmAt);
    appendEvent(transaction, { kind: 'rearmExtended', cause, details: { rearmAt } });
}

/** A running timer starts again from now, so that a shorter delay never arms without a warning. */
export function changeRearmDelay(transaction, rearmDelayMinutes, cause) {
    const { site } = transaction;
    if (rearmDelayMinutes === site.rearmDelayMinutes) return;
    site.rearmDelayMinutes = rearmDelayMinutes;
    setRearmAt(site, null);
    appendEvent(transaction, { kind: 'rearmDelayChanged', cause, details: { rearmDelayMinutes } });
}
