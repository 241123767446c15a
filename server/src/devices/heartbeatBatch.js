import { memoize, partition, uniq } from 'lodash-es';
import { queryRows, runTransaction } from '../database/query.js';
import { changeEachSite } from '../sites/changeEachSite.js';
import { applyHeartbeat, getHeartbeatChanges, isRoutineHeartbeat } from './applyHeartbeat.js';

/** Given a `context`, returns the unwritten heartbeats of its server instance, by serial. */
const getQueuedHeartbeats = memoize(() => new Map());

export function queueHeartbeat(context, serial, heartbeat) {
    getQueuedHeartbeats(context).set(serial, { ...heartbeat, receivedAt: context.getNow() });
}

/** Skips a site that another transaction holds, so that the batch never waits while it has locks. */
async function lockIdleSites(client, serials) {
    const sites = await queryRows(
        client,
        `SELECT id FROM sites WHERE id IN (SELECT site_id FROM devices WHERE serial = ANY ($1))
         FOR NO KEY UPDATE SKIP LOCKED`,
        [serials],
    );
    return new Set(sites.map((site) => site.id));
}

function saveHeartbeatChanges(client, changes) {
    return queryRows(
        client,
        `UPDATE devices SET
            last_seen = changes."lastSeen", battery = changes.battery,
            signal_strength = changes."signalStrength", clock_offset_ms = changes."clockOffsetMs"
         FROM jsonb_to_recordset($1) AS changes (
            id uuid, "lastSeen" timestamptz, battery integer, "signalStrength" integer,
            "clockOffsetMs" double precision
         )
         WHERE devices.id = changes.id AND devices.id = ANY ($2)`,
        [JSON.stringify(changes), changes.map(({ id }) => id)],
    );
}

/** Writes the routine heartbeats in one statement, and returns the devices that remain. */
async function saveRoutineHeartbeats(client, heartbeats) {
    const serials = [...heartbeats.keys()];
    const lockedSiteIds = await lockIdleSites(client, serials);
    const devices = await queryRows(
        client,
        `SELECT id, site_id, serial, state, offline_since, last_seen, battery, signal_strength,
                clock_offset_ms, is_clock_wrong
         FROM devices WHERE serial = ANY ($1)`,
        [serials],
    );
    const [routineDevices, otherDevices] = partition(
        devices,
        (device) =>
            lockedSiteIds.has(device.siteId) &&
            isRoutineHeartbeat(device, heartbeats.get(device.serial)),
    );
    await saveHeartbeatChanges(
        client,
        routineDevices.map((device) => ({
            id: device.id,
            ...getHeartbeatChanges(device, heartbeats.get(device.serial)),
        })),
    );
    return otherDevices;
}

/** Writes the queued heartbeats. Each applies to every channel of its serial. */
export async function saveHeartbeats(context) {
    const queuedHeartbeats = getQueuedHeartbeats(context);
    if (queuedHeartbeats.size === 0) return;
    const heartbeats = new Map(queuedHeartbeats);
    queuedHeartbeats.clear();

    const devices = await runTransaction(context.pool, (client) =>
        saveRoutineHeartbeats(client, heartbeats),
    );
    const deviceIds = new Set(devices.map((device) => device.id));
    function applySiteHeartbeats(transaction) {
        for (const device of transaction.devices.filter(({ id }) => deviceIds.has(id))) {
            applyHeartbeat(transaction, device, heartbeats.get(device.serial));
        }
    }
    await changeEachSite(context, uniq(devices.map(({ siteId }) => siteId)), applySiteHeartbeats);
}
