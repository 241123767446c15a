-- Up Migration
CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    type text NOT NULL,
    serial text NOT NULL,
    channel integer,
    name text NOT NULL,
    is_important boolean NOT NULL,
    state text NOT NULL DEFAULT 'unknown',
    state_changed_at timestamptz,
    -- The cause of the current state: { source, actorUserId, actorName, details }.
    state_cause jsonb,
    fault_type text,
    battery integer,
    signal_strength integer,
    last_seen timestamptz,
    offline_since timestamptz,
    clock_offset_ms double precision,
    is_clock_wrong boolean NOT NULL DEFAULT false,
    reports_limited_until timestamptz,
    -- A recorder's unconfirmed arm from a schedule or a rule:
    -- { cause, requestedAt, attemptedAt, attemptCount, hasFailed }.
    automatic_arm jsonb,
    -- A recorder's latest disarm, until it is armed again: { at, cause, visitorUserId }.
    disarm jsonb,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX devices_serial_channel_index ON devices (serial, coalesce(channel, 0));
CREATE INDEX devices_site_id_index ON devices (site_id);

-- Identifies redelivered reports.
CREATE TABLE processed_reports (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    report_id uuid NOT NULL,
    processed_at timestamptz NOT NULL,
    PRIMARY KEY (device_id, report_id)
);

CREATE TABLE commands (
    id uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    action text NOT NULL,
    -- { source, actorUserId, actorName, details }
    cause jsonb NOT NULL,
    status text NOT NULL CHECK (status IN ('sent', 'confirmed', 'failed', 'timeout')),
    error_message text,
    -- True once a report has been credited to the command, which can follow its timeout.
    is_answered boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    deadline_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX commands_pending_index ON commands (device_id) WHERE status = 'sent';
CREATE INDEX commands_deadline_index ON commands (deadline_at) WHERE status = 'sent';
CREATE INDEX commands_device_index ON commands (device_id, created_at);
CREATE INDEX commands_site_index ON commands (site_id, created_at);

-- The latest intervals in which a leader could hear devices. Silence counts only within them.
CREATE TABLE listening_intervals (started_at timestamptz NOT NULL);

-- Down Migration
DROP TABLE listening_intervals, commands, processed_reports, devices;
