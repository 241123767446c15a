import { compact, uniq } from 'lodash-es';
import { raiseAlert } from '../alerts/raiseAlert.js';
import { sendCommand } from '../commands/sendCommand.js';
import { createCause } from '../events/causes.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { formatSiteTime } from './problemText.js';
import {
    getEffectiveRearmAt,
    isDisarmedInArmedHours,
    isScheduleOverdue,
} from './recorderStates.js';

const WARNING_PERIOD_MS = 5 * MINUTE_MS;
const REARM_CAUSE = createCause('schedule', { isRearm: true });

export function setRearmAt(site, rearmAt) {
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
