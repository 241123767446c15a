import { queryRows } from '../database/query.js';
import { getCodeStatus } from './codeStatus.js';

export const MAX_LISTED_ENDED_CODE_COUNT = 100;

/**
 * Returns every active and upcoming code, earliest start first, followed by the most recently
 * revoked or expired ones, latest first.
 */
export async function listCodes({ pool, getNow }, siteId) {
    const now = getNow();
    const accessCodes = await queryRows(
        pool,
        `WITH listed_codes AS (
             SELECT *, NULL::timestamptz AS ended_at FROM access_codes
             WHERE site_id = $1 AND NOT revoked AND coalesce(revoked_at, valid_to) > $2
             UNION ALL (
                 SELECT *, coalesce(revoked_at, valid_to) FROM access_codes
                 WHERE site_id = $1 AND (revoked OR valid_to <= $2)
                 ORDER BY coalesce(revoked_at, valid_to) DESC LIMIT $3
             )
         )
         SELECT listed_codes.*, devices.name AS lock_name, devices.type AS lock_type,
                users.display_name AS created_by_name
         FROM listed_codes
         JOIN devices ON devices.id = listed_codes.lock_id
         JOIN users ON users.id = listed_codes.created_by
         ORDER BY ended_at DESC NULLS FIRST, valid_from, listed_codes.id`,
        [siteId, now, MAX_LISTED_ENDED_CODE_COUNT],
    );
    return accessCodes.map((accessCode) => ({
        ...accessCode,
        status: getCodeStatus(accessCode, now),
    }));
}
