-- Up Migration
CREATE TABLE rules (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    trigger_device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    trigger_event text NOT NULL,
    target_device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    action text NOT NULL,
    enabled boolean NOT NULL,
    last_run_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (trigger_device_id <> target_device_id),
    UNIQUE (trigger_device_id, trigger_event, target_device_id)
);
CREATE INDEX rules_site_id_index ON rules (site_id);
CREATE INDEX rules_target_device_id_index ON rules (target_device_id);

-- Down Migration
DROP TABLE rules;
