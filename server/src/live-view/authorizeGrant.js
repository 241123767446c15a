import { queryRow } from '../database/query.js';
import { createNotFoundError } from '../errors.js';
import { createSiteNotFoundError } from '../sites/errors.js';

/** Returns the grant's site if the session is live, its user is a member and there is a camera. */
export async function authorizeGrant({ pool, getNow }, { sessionId, siteId }) {
    const site = await queryRow(
        pool,
        `SELECT sites.id, sites.name, sites.rtsp_url, sites.encrypted_rtsp_credentials
         FROM sessions
         JOIN memberships ON memberships.user_id = sessions.user_id
         JOIN sites ON sites.id = memberships.site_id
         WHERE sessions.id = $1 AND sites.id = $2 AND sessions.expires_at > $3`,
        [sessionId, siteId, getNow()],
    );
    if (!site) throw createSiteNotFoundError();
    if (!site.rtspUrl) throw createNotFoundError('This site has no camera.');
    return site;
}
