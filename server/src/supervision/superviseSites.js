import { changeSelectedSites } from '../sites/changeEachSite.js';

// Every site transaction ends with `superviseSite`, so an empty one does the due work.
function checkSite() {}

export function superviseSites(context) {
    const text = 'SELECT id AS site_id FROM sites WHERE next_check_at <= $1';
    return changeSelectedSites(context, { text, values: [context.getNow()] }, checkSite);
}
