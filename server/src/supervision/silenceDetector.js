import { queryRow } from '../database/query.js';
import { markOffline } from '../devices/markOffline.js';
import { changeSelectedSites } from '../sites/changeEachSite.js';
import { SECOND_MS } from '../time.js';

export const SILENCE_CHECK_INTERVAL_MS = 5 * SECOND_MS;
/** Three heartbeat intervals of 60 s, and an allowance for the third heartbeat to arrive. */
export const SILENCE_TIMEOUT_MS = 185 * SECOND_MS;
const INTERVAL_COUNT = SILENCE_TIMEOUT_MS / SILENCE_CHECK_INTERVAL_MS;

/**
 * Stores one more interval in which the server was listening. Returns the instant since which it
 * has listened for `SILENCE_TIMEOUT_MS` in total, or undefined while it has listened for less.
 */
async function recordListeningInterval(pool, startedAt) {
    await queryRow(pool, 'INSERT INTO listening_intervals (started_at) VALUES ($1)', [startedAt]);
    const interval = await queryRow(
        pool,
        `WITH oldest AS (
             SELECT started_at FROM listening_intervals ORDER BY started_at DESC OFFSET $1 LIMIT 1
         ), expired AS (
             DELETE FROM listening_intervals WHERE started_at < (SELECT started_at FROM oldest)
         )
         SELECT started_at FROM oldest`,
        [INTERVAL_COUNT - 1],
    );
    return interval?.startedAt;
}

function markSilentDevices(context, cutoff) {
    const text = `
        SELECT DISTINCT site_id FROM devices
        WHERE offline_since IS NULL AND last_seen <= $1 AND NOT EXISTS (
            SELECT FROM devices AS channels
            WHERE channels.serial = devices.serial AND channels.last_seen > $1
        )`;
    function markSilentSiteDevices(transaction) {
        const seenDevices = transaction.devices.filter(({ lastSeen }) => lastSeen !== null);
        // A report on one channel of a controller shows that all its channels are alive.
        const liveSerials = new Set(
            seenDevices.filter(({ lastSeen }) => lastSeen > cutoff).map(({ serial }) => serial),
        );
        for (const { serial } of seenDevices) {
            if (!liveSerials.has(serial)) markOffline(transaction, serial);
        }
    }
    return changeSelectedSites(context, { text, values: [cutoff] }, markSilentSiteDevices);
}

/**
 * Returns the leader's task for every `SILENCE_CHECK_INTERVAL_MS`. Silence is measured in the
 * intervals between two runs at which `consumer` was subscribed, so downtime neither counts nor
 * resets it.
 */
export function createSilenceDetector(consumer) {
    let previousRunAt = null;

    return async function detectSilentDevices(context) {
        const startedAt = previousRunAt;
        const isListening = consumer.isSubscribed();
        previousRunAt = isListening ? context.getNow() : null;
        if (!isListening || !startedAt) return;

        const cutoff = await recordListeningInterval(context.pool, startedAt);
        if (cutoff) await markSilentDevices(context, cutoff);
    };
}
