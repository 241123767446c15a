import { raiseAlert } from '../alerts/raiseAlert.js';
import { queryRow } from '../database/query.js';
import { appendEvent } from '../events/appendEvent.js';
import { SENSOR_CAUSE } from '../events/causes.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';

const MAX_WRONG_CODE_COUNT = 5;
// Both the window in which wrong codes are counted and the duration of the block.
const BLOCK_MINUTES = 5;
const BLOCK_MS = BLOCK_MINUTES * MINUTE_MS;

/** Returns `{ isDuplicate, isBlocked, wrongCodeCount }`, from the lock's earlier attempts. */
export async function readKeypadState({ client, now }, lock, { codeHash, attemptedAt }) {
    await queryRow(client, 'DELETE FROM code_attempts WHERE lock_id = $1 AND processed_at <= $2', [
        lock.id,
        addMilliseconds(now, -BLOCK_MS),
    ]);
    return queryRow(
        client,
        `SELECT count(*) FILTER (WHERE code_hash = $2 AND attempted_at = $3) > 0 AS is_duplicate,
                count(*) FILTER (WHERE blocked_until > $4) > 0 AS is_blocked,
                count(*) FILTER (WHERE is_wrong)::integer AS wrong_code_count
         FROM code_attempts WHERE lock_id = $1`,
        [lock.id, codeHash, attemptedAt, now],
    );
}

async function announceBlock(transaction, lock, blockedUntil) {
    appendEvent(transaction, {
        kind: 'accessCodeKeypadBlocked',
        device: lock,
        cause: SENSOR_CAUSE,
        details: { wrongCodeCount: MAX_WRONG_CODE_COUNT, blockedUntil },
    });
    await raiseAlert(transaction, {
        type: 'keypadBlocked',
        message: `${lock.name} keypad is blocked for ${BLOCK_MINUTES} minutes after ${MAX_WRONG_CODE_COUNT} wrong codes`,
        device: lock,
    });
}

/** Stores an attempt, and blocks the keypad if it is the wrong code that reaches the limit. */
export async function recordAttempt(transaction, lock, { attempt, isWrong, keypadState }) {
    const { client, now } = transaction;
    const shouldBlock = isWrong && keypadState.wrongCodeCount + 1 >= MAX_WRONG_CODE_COUNT;
    const blockedUntil = shouldBlock ? addMilliseconds(now, BLOCK_MS) : null;
    await queryRow(
        client,
        `INSERT INTO code_attempts (lock_id, code_hash, attempted_at, processed_at, is_wrong, blocked_until)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [lock.id, attempt.codeHash, attempt.attemptedAt, now, isWrong, blockedUntil],
    );
    if (shouldBlock) await announceBlock(transaction, lock, blockedUntil);
}
