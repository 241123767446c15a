import { startDeviceConsumer } from '../device-link/deviceConsumer.js';
import { saveHeartbeats } from '../devices/heartbeatBatch.js';
import {
    createSilenceDetector,
    SILENCE_CHECK_INTERVAL_MS,
} from '../supervision/silenceDetector.js';
import { DUE_TASKS } from './dueTasks.js';
import { startPolling } from './startPolling.js';

const POLL_INTERVAL_MS = 250;
const HEARTBEAT_BATCH_INTERVAL_MS = 1000;

/** Starts the work that exactly one instance does. */
export function startLeaderWork(context) {
    const consumer = startDeviceConsumer(context);
    const workers = [
        consumer,
        startPolling(context, saveHeartbeats, HEARTBEAT_BATCH_INTERVAL_MS),
        startPolling(context, createSilenceDetector(consumer), SILENCE_CHECK_INTERVAL_MS),
        ...DUE_TASKS.map((runTask) => startPolling(context, runTask, POLL_INTERVAL_MS)),
    ];
    return { stop: () => Promise.all(workers.map((worker) => worker.stop())) };
}
