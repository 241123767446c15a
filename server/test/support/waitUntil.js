import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
// Only a failing test waits this long, so it is generous enough for a slow machine.
const DEFAULT_TIMEOUT_MS = 30_000;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil(getValue, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        const value = await getValue();
        if (value) return value;
        if (Date.now() >= deadline) {
            throw new Error(`No truthy result within ${timeoutMs} ms from: ${getValue}`);
        }
        await delay(POLL_INTERVAL_MS);
    }
}
