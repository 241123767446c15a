-- Up Migration
CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    device_id uuid,
    type text NOT NULL,
    message text NOT NULL,
    -- Set when the alert is for one member only.
    recipient_user_id uuid REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    acknowledged_at timestamptz,
    acknowledged_by_name text
);
CREATE INDEX alerts_site_index ON alerts (site_id, created_at, id);

-- Down Migration
DROP TABLE alerts;
