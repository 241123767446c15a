import { queryRow, serializeRows } from '../database/query.js';
import { NOTIFICATION_CHANNEL } from '../realtime/messages.js';

const SITE_COLUMNS = `
    name, time_zone, invert_colours, rtsp_url, encrypted_rtsp_credentials, state_version,
    device_summary, last_sequence_number, last_event_id, last_event_at, schedule_processed_until,
    scheduled_cctv_state, scheduled_cctv_state_at, next_event, next_event_at, skipped_overrides,
    problems, findings, next_check_at, rearm_delay_minutes, rearm_at, is_rearm_warning_sent`;

const DEVICE_COLUMNS = `
    name, is_important, state, state_changed_at, state_cause, fault_type, battery, signal_strength,
    last_seen, offline_since, clock_offset_ms, is_clock_wrong, reports_limited_until,
    is_state_requested, automatic_arm, disarm`;

// One statement, because the time from a report to its rule's command grows with their number.
const WRITE_SQL = `
    WITH saved_site AS (
        UPDATE sites
        SET (${SITE_COLUMNS}) = (SELECT ${SITE_COLUMNS} FROM jsonb_populate_recordset(NULL::sites, $2))
        WHERE id = $1
    ), saved_devices AS (
        UPDATE devices SET (${DEVICE_COLUMNS}) = (
            SELECT ${DEVICE_COLUMNS} FROM jsonb_populate_recordset(NULL::devices, $3) AS changed
            WHERE changed.id = devices.id
        )
        WHERE site_id = $1 AND id = ANY ($4)
    ), saved_commands AS (
        INSERT INTO commands SELECT * FROM jsonb_populate_recordset(NULL::commands, $5)
        ON CONFLICT (id) DO UPDATE SET status = excluded.status,
            error_message = excluded.error_message, is_answered = excluded.is_answered
    ), inserted_events AS (
        INSERT INTO events SELECT * FROM jsonb_populate_recordset(NULL::events, $6)
    ), inserted_reports AS (
        INSERT INTO processed_reports
        SELECT * FROM jsonb_populate_recordset(NULL::processed_reports, $7)
    ), fired_rules AS (
        UPDATE rules SET last_run_at = $9 WHERE site_id = $1 AND id = ANY ($8)
    )
    SELECT count(pg_notify($10, message)) FROM jsonb_array_elements_text($11) AS message`;

/** Writes what `transaction` has collected, and queues its messages for the commit. */
export async function writeSiteTransaction(transaction, changedDevices) {
    const { client, site, devices, now } = transaction;
    // The commands of a deleted device are deleted with it.
    const commands = [...transaction.changedCommands].filter(({ deviceId }) =>
        devices.some(({ id }) => id === deviceId),
    );
    await queryRow(client, WRITE_SQL, [
        site.id,
        serializeRows([{ ...site, nextEventAt: site.nextEvent?.at }]),
        serializeRows(changedDevices),
        changedDevices.map(({ id }) => id),
        serializeRows(commands),
        serializeRows(transaction.events),
        serializeRows(transaction.processedReports),
        transaction.firedRuleIds,
        now,
        NOTIFICATION_CHANNEL,
        JSON.stringify(transaction.messages.map((message) => JSON.stringify(message))),
    ]);
}
