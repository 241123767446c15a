import { queryRow } from '../database/query.js';
import { isLock } from '../devices/deviceTypes.js';
import { getDevice } from '../devices/siteDevices.js';
import { createConflictError, createInvalidError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { DAY_MS } from '../time.js';
import { drawCode, hashCode } from './codeSecrets.js';
import { getCodeStatus } from './codeStatus.js';

const MAX_VALIDITY_DAYS = 90;
const MAX_ACTIVE_CODE_COUNT = 50;

function assertValidPeriod({ validFrom, validTo }, now) {
    // Negated, so that an instant that `Date` cannot parse fails too.
    if (!(validTo > validFrom)) {
        throw createInvalidError('The end must be after the start.', 'validTo');
    }
    if (validTo <= now) throw createInvalidError('The end must be in the future.', 'validTo');
    if (validTo - validFrom > MAX_VALIDITY_DAYS * DAY_MS) {
        throw createInvalidError(`A code can last ${MAX_VALIDITY_DAYS} days at most.`, 'validTo');
    }
}

/** Upcoming codes count too. The site lock keeps the count true until the commit. */
async function assertLockHasCapacity({ client, now }, lock) {
    const { codeCount } = await queryRow(
        client,
        `SELECT count(*)::integer AS code_count FROM access_codes
         WHERE lock_id = $1 AND NOT revoked AND valid_to > $2`,
        [lock.id, now],
    );
    if (codeCount >= MAX_ACTIVE_CODE_COUNT) {
        throw createConflictError(
            `${lock.name} already has ${MAX_ACTIVE_CODE_COUNT} active or upcoming codes. Revoke one first.`,
            'lockId',
        );
    }
}

/** Draws until the code is one that `lock` has never had. */
async function insertUniqueCode(transaction, lock, fields) {
    const { context, client, site } = transaction;
    const { label, validFrom, validTo, createdBy } = fields;
    const code = drawCode();
    const codeHash = hashCode(context.settings, lock, code);
    const accessCode = await queryRow(
        client,
        `INSERT INTO access_codes (site_id, lock_id, code_hash, label, valid_from, valid_to, created_by)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (lock_id, code_hash) DO NOTHING RETURNING *`,
        [site.id, lock.id, codeHash, label, validFrom, validTo, createdBy],
    );
    return accessCode ? { ...accessCode, code } : insertUniqueCode(transaction, lock, fields);
}

/** Returns the new record with its `code`, which cannot be read again. */
export async function generateCode(transaction, { lockId, label = '', ...input }, cause) {
    const lock = getDevice(transaction.devices, lockId);
    if (!isLock(lock)) throw createInvalidError('Choose a padlock or a key box.', 'lockId');
    const period = { validFrom: new Date(input.validFrom), validTo: new Date(input.validTo) };
    assertValidPeriod(period, transaction.now);
    await assertLockHasCapacity(transaction, lock);

    const accessCode = await insertUniqueCode(transaction, lock, {
        ...period,
        label,
        createdBy: cause.actorUserId,
    });
    appendEvent(transaction, {
        kind: 'accessCodeGenerated',
        device: lock,
        cause,
        details: { codeLabel: label, ...period },
    });
    return {
        ...accessCode,
        lockName: lock.name,
        lockType: lock.type,
        createdByName: cause.actorName,
        status: getCodeStatus(accessCode, transaction.now),
    };
}
