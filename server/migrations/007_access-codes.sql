-- Up Migration
CREATE TABLE access_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    lock_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    label text NOT NULL DEFAULT '',
    valid_from timestamptz NOT NULL,
    valid_to timestamptz NOT NULL CHECK (valid_to > valid_from),
    created_by uuid NOT NULL REFERENCES users,
    revoked boolean NOT NULL DEFAULT false,
    revoked_at timestamptz,
    last_used_at timestamptz,
    -- Includes ended codes, so that a revoked code is never issued again for its lock.
    UNIQUE (lock_id, code_hash)
);
CREATE INDEX access_codes_site_index ON access_codes (site_id, (coalesce(revoked_at, valid_to)));

-- A lock's recent keypad attempts. They identify redeliveries and decide the keypad block.
CREATE TABLE code_attempts (
    lock_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempted_at timestamptz NOT NULL,
    processed_at timestamptz NOT NULL,
    is_wrong boolean NOT NULL,
    -- Set on the attempt that starts a block.
    blocked_until timestamptz,
    PRIMARY KEY (lock_id, attempted_at, code_hash)
);

-- Down Migration
DROP TABLE code_attempts, access_codes;
