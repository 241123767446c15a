import { canCreateSites } from '../auth/users.js';
import { queryRow, runTransaction } from '../database/query.js';
import { createForbiddenError } from '../errors.js';
import { applyCameraInput } from '../live-view/applyCameraInput.js';
import { emitMembershipChanged } from '../realtime/messages.js';
import { beginSiteTransaction, saveSiteTransaction } from './changeSite.js';
import { resolveTimeZone } from './resolveTimeZone.js';
import { summarizeDevices } from './summarizeDevices.js';

/** Creates a site with `user` as its admin, and returns its id. */
export async function createSite(context, user, input) {
    if (!(await canCreateSites(context, user))) {
        throw createForbiddenError('Only an admin can add a site.');
    }
    return runTransaction(context.pool, async (client) => {
        const { id: siteId } = await queryRow(
            client,
            `INSERT INTO sites (name, time_zone, created_by, device_summary, schedule_processed_until)
             VALUES ($1, $2, $3, $4, $5) RETURNING id`,
            [
                input.name,
                resolveTimeZone(input.timeZone),
                user.id,
                summarizeDevices([]),
                context.getNow(),
            ],
        );
        const membership = await queryRow(
            client,
            "INSERT INTO memberships (site_id, user_id, level) VALUES ($1, $2, 'admin') RETURNING *",
            [siteId, user.id],
        );
        const transaction = await beginSiteTransaction(context, client, siteId);
        applyCameraInput(transaction, input, membership);
        emitMembershipChanged(transaction, user.id);
        await saveSiteTransaction(transaction);
        return siteId;
    });
}
