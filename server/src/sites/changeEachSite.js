import pMap from 'p-map';
import { queryRows } from '../database/query.js';
import { changeSite } from './changeSite.js';

// Leaves most of the pool's ten connections to requests and device reports.
const CONCURRENCY = 4;

/** For background tasks: a failure on one site is logged, and the next poll finds it again. */
export async function changeEachSite(context, siteIds, applyChange) {
    async function changeOneSite(siteId) {
        try {
            await changeSite(context, siteId, applyChange);
        } catch (error) {
            context.logger.error({ err: error, siteId }, `${applyChange.name} failed`);
        }
    }
    await pMap(siteIds, changeOneSite, { concurrency: CONCURRENCY });
}

/** @param query `{ text, values }` of a statement that selects distinct `site_id` values. */
export async function changeSelectedSites(context, { text, values }, applyChange) {
    const rows = await queryRows(context.pool, text, values);
    const siteIds = rows.map(({ siteId }) => siteId);
    await changeEachSite(context, siteIds, applyChange);
}
