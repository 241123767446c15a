-- Up Migration
-- True from the end of a report limit until the device reports again.
ALTER TABLE devices ADD COLUMN is_state_requested boolean NOT NULL DEFAULT false;

-- Down Migration
ALTER TABLE devices DROP COLUMN is_state_requested;
