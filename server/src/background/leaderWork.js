import { startDeviceConsumer } from '../device-link/deviceConsumer.js';
import { DUE_TASKS } from './dueTasks.js';
import { startPolling } from './startPolling.js';

const POLL_INTERVAL_MS = 250;

/** Starts the work that exactly one instance does. */
export function startLeaderWork(context) {
    const workers = [
        startDeviceConsumer(context),
        ...DUE_TASKS.map((runTask) => startPolling(context, runTask, POLL_INTERVAL_MS)),
    ];
    return { stop: () => Promise.all(workers.map((worker) => worker.stop())) };
}
