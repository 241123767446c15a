-- Up Migration
CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders alerts that share a timestamp.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    device_id uuid,
    type text NOT NULL,
    message text NOT NULL,
    -- Set when the alert is for one member only.
    recipient_user_id uuid REFERENCES users ON DELETE CASCADE,
    -- The membership levels that may see the alert.
    recipient_levels text[] NOT NULL,
    is_mailed boolean NOT NULL,
    created_at timestamptz NOT NULL,
    acknowledged_at timestamptz,
    acknowledged_by_name text
);
CREATE INDEX alerts_site_index ON alerts (site_id, created_at);
CREATE INDEX alerts_unacknowledged_index ON alerts (site_id) WHERE acknowledged_at IS NULL;

-- Down Migration
DROP TABLE alerts;
