-- Up Migration
-- The condition that raised the alert. One type can cover several, such as jammed and forced.
ALTER TABLE alerts ADD COLUMN kind text;
UPDATE alerts SET kind = type;
ALTER TABLE alerts ALTER COLUMN kind SET NOT NULL;

-- Down Migration
ALTER TABLE alerts DROP COLUMN kind;
