import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';

const PING_INTERVAL_MS = 1000;
const PING_TIMEOUT_MS = 1500;
const RECONNECT_DELAY_MS = 500;

async function waitUnlessAborted(durationMs, signal) {
    // The only possible rejection is the abort, which callers read from `signal`.
    await delay(durationMs, undefined, { signal }).catch(() => {});
}

/**
 * Keeps one dedicated database connection open until `stop`, and replaces it when it fails.
 * `onPing(client)` runs every second while it is healthy, and `onDisconnect` after it has failed
 * or been stopped, before it is closed.
 */
export function startMonitoredConnection(
    { settings, logger },
    { onConnect, onPing, onDisconnect },
) {
    const stopController = new AbortController();

    async function runConnection() {
        const client = new pg.Client({
            connectionString: settings.databaseUrl,
            connectionTimeoutMillis: PING_TIMEOUT_MS,
            query_timeout: PING_TIMEOUT_MS,
        });
        const failureController = new AbortController();
        client.on('error', (error) => failureController.abort(error));
        const signal = AbortSignal.any([stopController.signal, failureController.signal]);
        try {
            await client.connect();
            await onConnect(client);
            while (!signal.aborted) {
                await onPing(client);
                await waitUnlessAborted(PING_INTERVAL_MS, signal);
            }
            failureController.signal.throwIfAborted();
        } catch (error) {
            logger.warn({ err: error }, 'Dedicated database connection failed');
        }
        await onDisconnect();
        await client.end();
    }

    async function runUntilStopped() {
        while (!stopController.signal.aborted) {
            await runConnection();
            await waitUnlessAborted(RECONNECT_DELAY_MS, stopController.signal);
        }
    }

    const completion = runUntilStopped();
    return {
        async stop() {
            stopController.abort();
            await completion;
        },
    };
}
