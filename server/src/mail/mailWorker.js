import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { startPolling } from '../background/startPolling.js';
import { createMailTasks } from './mailTasks.js';
import { UNLOCK_INTERVAL_MS, unlockAbandonedMail } from './unlockAbandonedMail.js';

const CONCURRENCY = 3;
// At shutdown, a delivery that takes longer than this is abandoned and its job is retried.
const SHUTDOWN_TIMEOUT_MS = 500;
const RESTART_DELAY_MS = 5000;
const LOG_METHOD_BY_LEVEL = { error: 'warn', warning: 'warn', info: 'debug', debug: 'trace' };

export function createWorkerOptions(context) {
    const { settings, logger } = context;
    return {
        connectionString: settings.databaseUrl,
        // One more connection listens for new jobs.
        maxPoolSize: CONCURRENCY + 1,
        concurrency: CONCURRENCY,
        taskList: createMailTasks(context),
        parsedCronItems: [],
        noHandleSignals: true,
        gracefulShutdownAbortTimeout: SHUTDOWN_TIMEOUT_MS,
        // Only a batched result is saved before shutdown. A lost one leaves its job locked.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        logger: new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message)),
    };
}

/** Delivers queued mail. The runner exits after a long database outage, so it is restarted. */
export function startMailWorker(context) {
    const controller = new AbortController();
    const stopRequest = once(controller.signal, 'abort');

    async function runWorker() {
        const runner = await run(createWorkerOptions(context));
        await Promise.race([runner.promise, stopRequest]);
        if (controller.signal.aborted) await runner.stop();
    }

    async function runUntilStopped() {
        while (!controller.signal.aborted) {
            await runWorker().catch((error) =>
                context.logger.warn({ err: error }, 'Mail worker failed'),
            );
            await Promise.race([delay(RESTART_DELAY_MS, null, { ref: false }), stopRequest]);
        }
    }

    const completion = runUntilStopped();
    const unlocking = startPolling(context, unlockAbandonedMail, UNLOCK_INTERVAL_MS);

    async function stop() {
        controller.abort();
        await Promise.all([completion, unlocking.stop()]);
    }

    return { stop };
}
