-- Up Migration
-- device_id and actor_user_id are not foreign keys: history outlives devices and members.
CREATE TABLE events (
    id uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    sequence_number integer NOT NULL,
    kind text NOT NULL,
    source text NOT NULL,
    at timestamptz NOT NULL,
    device_id uuid,
    device_name text,
    device_type text,
    actor_user_id uuid,
    actor_name text,
    details jsonb NOT NULL,
    UNIQUE (site_id, sequence_number)
);
CREATE INDEX events_site_feed_index ON events (site_id, at, sequence_number, id);
CREATE INDEX events_device_feed_index ON events (device_id, at, sequence_number, id);

-- Down Migration
DROP TABLE events;
