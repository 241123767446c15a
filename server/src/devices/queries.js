import { queryRow, queryRows } from '../database/query.js';

/** Each device has `pendingCommand`: `{ id, action }` of its `sent` command, or null. */
export function findSiteDevices(database, siteId) {
    return queryRows(
        database,
        `SELECT devices.*, sites.state_version,
                (SELECT jsonb_build_object('id', id, 'action', action) FROM commands
                 WHERE device_id = devices.id AND status = 'sent') AS pending_command
         FROM devices JOIN sites ON sites.id = devices.site_id
         WHERE devices.site_id = $1
         ORDER BY devices.created_at, devices.name`,
        [siteId],
    );
}

export async function findSiteIdBySerial(database, serial) {
    const device = await queryRow(
        database,
        'SELECT site_id FROM devices WHERE serial = $1 LIMIT 1',
        [serial],
    );
    return device?.siteId;
}

function saveDevice(client, device) {
    return queryRow(
        client,
        `UPDATE devices SET
            name = $2, is_important = $3, state = $4, state_changed_at = $5, state_cause = $6,
            fault_type = $7, battery = $8, signal_strength = $9, last_seen = $10,
            offline_since = $11, clock_offset_ms = $12, is_clock_wrong = $13,
            reports_limited_until = $14, automatic_arm = $15, disarm = $16
         WHERE id = $1`,
        [
            device.id,
            device.name,
            device.isImportant,
            device.state,
            device.stateChangedAt,
            device.stateCause,
            device.faultType,
            device.battery,
            device.signalStrength,
            device.lastSeen,
            device.offlineSince,
            device.clockOffsetMs,
            device.isClockWrong,
            device.reportsLimitedUntil,
            device.automaticArm,
            device.disarm,
        ],
    );
}

export function saveDevices(client, devices) {
    return Promise.all(devices.map((device) => saveDevice(client, device)));
}
