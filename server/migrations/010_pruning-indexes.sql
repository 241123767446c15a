-- Up Migration
CREATE INDEX commands_created_at_index ON commands (created_at);
CREATE INDEX processed_reports_processed_at_index ON processed_reports (processed_at);

-- Down Migration
DROP INDEX commands_created_at_index, processed_reports_processed_at_index;
