import { queryRow } from '../database/query.js';
import { createSiteNotFoundError } from '../sites/errors.js';
import { assertPermission } from './permissions.js';

/** Returns the user's membership. To a non-member the site does not exist. */
export async function authorizeMember(database, { siteId, userId, permissionName }) {
    const membership = await queryRow(
        database,
        'SELECT * FROM memberships WHERE site_id = $1 AND user_id = $2',
        [siteId, userId],
    );
    if (!membership) throw createSiteNotFoundError();
    if (permissionName) assertPermission(membership, permissionName);
    return membership;
}
