import { queryRow, queryRows } from '../database/query.js';
import { getDevice } from '../devices/siteDevices.js';
import { createNotFoundError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';

/** Revokes the active and upcoming codes that have `accessCodeId`, or that `userId` created. */
async function revokeCodes(transaction, { accessCodeId, userId }, cause) {
    const { client, site, devices, now } = transaction;
    const accessCodes = await queryRows(
        client,
        `UPDATE access_codes SET revoked = true, revoked_at = $2
         WHERE site_id = $1 AND NOT revoked AND valid_to > $2 AND (id = $3 OR created_by = $4)
         RETURNING lock_id, label`,
        [site.id, now, accessCodeId, userId],
    );
    for (const { lockId, label } of accessCodes) {
        appendEvent(transaction, {
            kind: 'accessCodeRevoked',
            device: getDevice(devices, lockId),
            cause,
            details: { codeLabel: label },
        });
    }
}

/** A code that is already revoked or expired stays as it is. */
export async function revokeCode(transaction, accessCodeId, cause) {
    const accessCode = await queryRow(
        transaction.client,
        'SELECT id FROM access_codes WHERE site_id = $1 AND id = $2',
        [transaction.site.id, accessCodeId],
    );
    if (!accessCode) throw createNotFoundError('This code is not on this site.');
    await revokeCodes(transaction, { accessCodeId }, cause);
}

export function revokeCodesCreatedBy(transaction, userId, cause) {
    return revokeCodes(transaction, { userId }, cause);
}
