import { pick } from 'lodash-es';
import { resolveTimeZone } from './resolveTimeZone.js';

export async function updateSite(transaction, changes) {
    const { site } = transaction;
    Object.assign(site, pick(changes, ['name', 'invertColours', 'rearmDelayMinutes']));
    if (changes.timeZone !== undefined) site.timeZone = resolveTimeZone(changes.timeZone);
}
