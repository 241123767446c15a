import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil(getValue, { timeoutMs = 10_000 } = {}) {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) return value;
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`No truthy result within ${timeoutMs} ms from: ${getValue}`);
}
