-- Up Migration
CREATE TABLE sites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    time_zone text NOT NULL,
    invert_colours boolean NOT NULL DEFAULT false,
    rtsp_url text,
    encrypted_rtsp_credentials text,
    created_by uuid NOT NULL REFERENCES users,
    -- Incremented by every site transaction, so that clients can order updates.
    state_version integer NOT NULL DEFAULT 0,
    -- Derived from the site's devices by every site transaction, so that listing needs no join.
    device_summary jsonb NOT NULL,
    last_sequence_number integer NOT NULL DEFAULT 0,
    last_event_id uuid,
    last_event_at timestamptz,
    schedule_processed_until timestamptz NOT NULL,
    scheduled_cctv_state text CHECK (scheduled_cctv_state IN ('armed', 'disarmed')),
    scheduled_cctv_state_at timestamptz,
    next_event jsonb,
    next_event_at timestamptz,
    skipped_overrides jsonb NOT NULL DEFAULT '[]',
    -- Each device's match of each supervision check, from which problems is derived.
    findings jsonb NOT NULL DEFAULT '{}',
    problems jsonb NOT NULL DEFAULT '[]',
    next_check_at timestamptz,
    rearm_delay_minutes integer,
    rearm_at timestamptz,
    is_rearm_warning_sent boolean NOT NULL DEFAULT false
);
CREATE INDEX sites_next_event_at_index ON sites (next_event_at);
CREATE INDEX sites_next_check_at_index ON sites (next_check_at);

CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    level text NOT NULL CHECK (level IN ('admin', 'manager', 'user')),
    can_arm boolean NOT NULL DEFAULT false,
    lock_ids uuid[] NOT NULL DEFAULT '{}',
    UNIQUE (site_id, user_id)
);
CREATE INDEX memberships_user_id_index ON memberships (user_id);

-- Down Migration
DROP TABLE memberships, sites;
