import pRetry from 'p-retry';
import { queryRows } from '../src/database/query.js';
import { getDeviceTopic } from '../src/device-link/protocol.js';

const POLL_OPTIONS = { retries: 1000, factor: 1, minTimeout: 20 };

/** Returns a function that tells whether a client has subscribed to reports since this call. */
export function watchReportSubscription(broker) {
    let isSubscribed = false;
    broker.aedes.on('subscribe', (subscriptions) => {
        isSubscribed ||= subscriptions.some(({ topic }) => topic === getDeviceTopic('+', 'report'));
    });
    return () => isSubscribed;
}

export function waitForDeviceLink({ devicePublisher }, isSubscribed) {
    return pRetry(() => {
        if (!isSubscribed() || !devicePublisher.isConnected()) {
            throw new Error('The server did not connect to the broker as the leader');
        }
    }, POLL_OPTIONS);
}

/** Waits until the server has handled a report from each known device since `startedAt`. */
export function waitForSnapshots({ pool }, startedAt) {
    return pRetry(async () => {
        const devices = await queryRows(
            pool,
            "SELECT serial FROM devices WHERE state <> 'unknown' AND last_seen < $1",
            [startedAt],
        );
        if (devices.length > 0) {
            throw new Error(`No snapshot from ${devices.map(({ serial }) => serial).join(', ')}`);
        }
    }, POLL_OPTIONS);
}
