-- Up Migration
-- A row is deleted when its invitation is accepted or cancelled.
CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    email text NOT NULL CHECK (email = lower(email)),
    level text NOT NULL CHECK (level IN ('admin', 'manager', 'user')),
    can_arm boolean NOT NULL,
    lock_ids uuid[] NOT NULL,
    invited_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    UNIQUE (site_id, email)
);
CREATE INDEX invitations_email_index ON invitations (email);

-- Down Migration
DROP TABLE invitations;
