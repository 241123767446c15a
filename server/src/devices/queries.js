import { queryRows } from '../database/query.js';

// `pending_command` is the device's `sent` command, and `rules` are the enabled ones it triggers.
const createDevicesSql = (siteIdSql) => `
    SELECT devices.*, sites.state_version,
           (SELECT jsonb_build_object(
                'id', id, 'siteId', site_id, 'deviceId', device_id, 'action', action,
                'cause', cause, 'status', status, 'isAnswered', is_answered,
                'createdAt', created_at, 'deadlineAt', deadline_at)
            FROM commands WHERE device_id = devices.id AND status = 'sent') AS pending_command,
           (SELECT coalesce(jsonb_agg(jsonb_build_object(
                'id', id, 'triggerEvent', trigger_event, 'targetDeviceId', target_device_id,
                'action', action)), '[]')
            FROM rules WHERE trigger_device_id = devices.id AND enabled) AS rules
    FROM devices JOIN sites ON sites.id = devices.site_id
    WHERE devices.site_id = ${siteIdSql}
    ORDER BY devices.created_at, devices.name`;

const BY_SITE_ID_SQL = createDevicesSql('$1');
const BY_SERIAL_SQL = createDevicesSql('(SELECT site_id FROM devices WHERE serial = $1 LIMIT 1)');

export function findSiteDevices(database, siteId) {
    return queryRows(database, BY_SITE_ID_SQL, [siteId]);
}

/** Returns all devices of the site with which `serial` is paired. */
export function findSiteDevicesBySerial(database, serial) {
    return queryRows(database, BY_SERIAL_SQL, [serial]);
}
