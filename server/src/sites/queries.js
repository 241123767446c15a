import { queryRow, queryRows } from '../database/query.js';

const MEMBER_SITES_SQL = `
    SELECT sites.*, memberships.level, memberships.can_arm, memberships.lock_ids
    FROM memberships JOIN sites ON sites.id = memberships.site_id
    WHERE memberships.user_id = $1`;

export function findMemberSites(database, userId) {
    return queryRows(database, `${MEMBER_SITES_SQL} ORDER BY sites.name, sites.id`, [userId]);
}

export function findMemberSite(database, userId, siteId) {
    return queryRow(database, `${MEMBER_SITES_SQL} AND sites.id = $2`, [userId, siteId]);
}

export function lockSite(client, siteId) {
    return queryRow(client, 'SELECT * FROM sites WHERE id = $1 FOR NO KEY UPDATE', [siteId]);
}

export function saveSite(client, site) {
    return queryRow(
        client,
        `UPDATE sites SET
            name = $2, time_zone = $3, invert_colours = $4, rtsp_url = $5,
            encrypted_rtsp_credentials = $6, state_version = $7, device_summary = $8,
            last_sequence_number = $9, last_event_id = $10, last_event_at = $11,
            schedule_processed_until = $12, scheduled_cctv_state = $13,
            scheduled_cctv_state_at = $14, next_event = $15, next_event_at = $16,
            skipped_overrides = $17, problems = $18, next_check_at = $19,
            rearm_delay_minutes = $20, rearm_at = $21, is_rearm_warning_sent = $22, findings = $23
         WHERE id = $1`,
        [
            site.id,
            site.name,
            site.timeZone,
            site.invertColours,
            site.rtspUrl,
            site.encryptedRtspCredentials,
            site.stateVersion,
            site.deviceSummary,
            site.lastSequenceNumber,
            site.lastEventId,
            site.lastEventAt,
            site.scheduleProcessedUntil,
            site.scheduledCctvState,
            site.scheduledCctvStateAt,
            site.nextEvent,
            site.nextEvent?.at,
            JSON.stringify(site.skippedOverrides),
            JSON.stringify(site.problems),
            site.nextCheckAt,
            site.rearmDelayMinutes,
            site.rearmAt,
            site.isRearmWarningSent,
            site.findings,
        ],
    );
}
