-- Up Migration
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    issuer text NOT NULL,
    subject text NOT NULL,
    email text NOT NULL CHECK (email = lower(email)),
    is_email_verified boolean NOT NULL,
    display_name text NOT NULL,
    -- Holds only the switches that the user has changed.
    notification_preferences jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    UNIQUE (issuer, subject)
);
CREATE INDEX users_email_index ON users (email);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE sessions, users;
