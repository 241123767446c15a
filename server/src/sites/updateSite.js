import { pick } from 'lodash-es';
import { applyCameraInput } from '../live-view/applyCameraInput.js';
import { resetSchedule } from '../schedules/resetSchedule.js';
import { changeRearmDelay } from '../supervision/changeRearmTimer.js';
import { resolveTimeZone } from './resolveTimeZone.js';

export async function updateSite(transaction, changes, { membership, cause }) {
    const { site } = transaction;
    Object.assign(site, pick(changes, ['name', 'invertColours']));
    if (changes.rearmDelayMinutes !== undefined) {
        changeRearmDelay(transaction, changes.rearmDelayMinutes, cause);
    }
    applyCameraInput(transaction, changes, membership);

    const previousTimeZone = site.timeZone;
    site.timeZone = resolveTimeZone(changes.timeZone ?? previousTimeZone);
    if (site.timeZone !== previousTimeZone) {
        await resetSchedule(transaction, previousTimeZone, cause);
    }
}
