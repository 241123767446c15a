import { setTimeout as delay } from 'node:timers/promises';
import { waitUntil } from '../../test/support/waitUntil.js';

// Keeps a condition that calls the API under the session's rate limit.
const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 90_000;

/** `waitUntil` for conditions that take seconds of real time. */
export function waitForCondition(getValue) {
    const poll = async () => (await getValue()) || delay(POLL_INTERVAL_MS);
    return waitUntil(poll, { timeoutMs: TIMEOUT_MS });
}
