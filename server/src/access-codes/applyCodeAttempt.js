import { queueDeviceCommand, sendCommand } from '../commands/sendCommand.js';
import { queryRow } from '../database/query.js';
import { appendEvent } from '../events/appendEvent.js';
import { createCause, SENSOR_CAUSE } from '../events/causes.js';
import { SECOND_MS } from '../time.js';
import { hashCode } from './codeSecrets.js';
import { getCodeStatus } from './codeStatus.js';
import { readKeypadState, recordAttempt } from './keypadAttempts.js';

const MAX_ATTEMPT_AGE_MS = 10 * SECOND_MS;
// An `open` that is unanswered for longer may never have reached the lock.
export const LOCK_RESPONSE_TIME_MS = 5 * SECOND_MS;
const REJECTION_REASON_BY_STATUS = { upcoming: 'early', expired: 'expired', revoked: 'revoked' };

const createCodeCause = (accessCode) => createCause('code', { codeLabel: accessCode.label });

/** Returns undefined for an attempt that opens the lock. */
function getRejectionReason({ attempt, accessCode, keypadState }, now) {
    if (keypadState.isBlocked) return 'blocked';
    // An attempt dated in the future could be replayed after its stored row is deleted.
    if (Math.abs(now - attempt.attemptedAt) > MAX_ATTEMPT_AGE_MS) return 'stale';
    if (!accessCode) return 'wrong';
    return REJECTION_REASON_BY_STATUS[getCodeStatus(accessCode, now)];
}

function rejectCode(transaction, lock, { accessCode, reason }) {
    queueDeviceCommand(transaction, lock, { action: 'rejectCode' });
    appendEvent(transaction, {
        kind: 'accessCodeRejected',
        device: lock,
        cause: accessCode ? createCodeCause(accessCode) : SENSOR_CAUSE,
        details: { reason },
    });
}

function isOpening({ pendingCommand }, now) {
    return (
        pendingCommand?.action === 'open' &&
        now - new Date(pendingCommand.createdAt) < LOCK_RESPONSE_TIME_MS
    );
}

async function acceptCode(transaction, lock, accessCode) {
    await queryRow(transaction.client, 'UPDATE access_codes SET last_used_at = $2 WHERE id = $1', [
        accessCode.id,
        transaction.now,
    ]);
    // Superseding the pending `open` would record a failure for a lock that is opening.
    if (isOpening(lock, transaction.now)) return;
    sendCommand(transaction, lock, { action: 'open', cause: createCodeCause(accessCode) });
}

/** Answers a keypad with `open` or `rejectCode`. A redelivered attempt is ignored. */
export async function applyCodeAttempt(transaction, lock, { code, attemptedAt }) {
    const { context, client, now } = transaction;
    const attempt = {
        codeHash: hashCode(context.settings, lock, code),
        attemptedAt: new Date(attemptedAt),
    };
    const keypadState = await readKeypadState(transaction, lock, attempt);
    if (keypadState.isDuplicate) return;

    const accessCode = await queryRow(
        client,
        'SELECT * FROM access_codes WHERE lock_id = $1 AND code_hash = $2',
        [lock.id, attempt.codeHash],
    );
    const reason = getRejectionReason({ attempt, accessCode, keypadState }, now);
    if (reason) rejectCode(transaction, lock, { accessCode, reason });
    else await acceptCode(transaction, lock, accessCode);

    await recordAttempt(transaction, lock, { attempt, isWrong: reason === 'wrong', keypadState });
}
