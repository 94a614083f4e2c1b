-- Nicknames are stored in NFKC, and ASCII letters are their only cased characters.
CREATE UNIQUE INDEX users_nickname_unique ON users (lower(nickname COLLATE "C"));

CREATE INDEX users_created_index ON users (created_at DESC, id DESC);
CREATE INDEX users_staff_index ON users (created_at DESC, id DESC) WHERE roles <> '{}';

-- One row per requested code. Only the newest hashed row of an address is a valid code; the older
-- ones remain for a day, because the request quotas count them.
CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    client_ip text NOT NULL,
    -- Null from the quota check until the code is hashed, so that a refused request costs no hash.
    code_hash text,
    attempt_count integer NOT NULL DEFAULT 0,
    used_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email, created_at DESC);
CREATE INDEX sign_in_codes_client_ip_index ON sign_in_codes (client_ip, created_at DESC);

-- Using the token of generation n issues generation n + 1. Used tokens remain to detect a replay.
CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    generation integer NOT NULL,
    expires_at timestamptz NOT NULL DEFAULT now() + interval '60 days'
);

CREATE INDEX refresh_tokens_session_index ON refresh_tokens (session_id, generation);
CREATE INDEX refresh_tokens_expiry_index ON refresh_tokens (expires_at);

CREATE TABLE social_identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (issuer, subject)
);

CREATE INDEX social_identities_user_index ON social_identities (user_id);

-- The three tables below hold the steps of a social sign-in. Each row is deleted when it is used.

-- An authorization request that awaits the provider's callback.
CREATE TABLE social_authorizations (
    state_hash bytea PRIMARY KEY,
    provider text NOT NULL,
    nonce text NOT NULL,
    code_challenge text NOT NULL,
    redirect_uri text NOT NULL,
    expires_at timestamptz NOT NULL DEFAULT now() + interval '15 minutes'
);

-- A verified identity that awaits the app's PKCE verifier.
CREATE TABLE social_codes (
    code_hash bytea PRIMARY KEY,
    code_challenge text NOT NULL,
    issuer text NOT NULL,
    subject text NOT NULL,
    email text,
    expires_at timestamptz NOT NULL DEFAULT now() + interval '2 minutes'
);

-- A verified identity that awaits the sign-in code of the account that has its email.
CREATE TABLE social_link_tokens (
    token_hash bytea PRIMARY KEY,
    issuer text NOT NULL,
    subject text NOT NULL,
    email text NOT NULL,
    expires_at timestamptz NOT NULL DEFAULT now() + interval '30 minutes'
);
