-- Up Migration
CREATE TABLE schedule_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    -- ISO weekday: Monday is 1.
    weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    -- HH:mm in the site's time zone.
    time text NOT NULL,
    action text NOT NULL CHECK (action IN ('arm', 'disarm')),
    enabled boolean NOT NULL DEFAULT true,
    UNIQUE (site_id, weekday, time)
);

CREATE TABLE schedule_overrides (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    entry_id uuid NOT NULL REFERENCES schedule_entries ON DELETE CASCADE,
    original_at timestamptz NOT NULL,
    original_action text NOT NULL,
    new_at timestamptz,
    new_action text CHECK (new_action IN ('arm', 'disarm')),
    skipped boolean NOT NULL,
    -- An occurrence that ran early keeps its override until original_at, or it would run again.
    expires_at timestamptz GENERATED ALWAYS AS (greatest(original_at, new_at)) STORED,
    UNIQUE (site_id, original_at)
);
CREATE INDEX schedule_overrides_entry_id_index ON schedule_overrides (entry_id);
CREATE INDEX schedule_overrides_expires_at_index ON schedule_overrides (expires_at);

-- Down Migration
DROP TABLE schedule_overrides, schedule_entries;
