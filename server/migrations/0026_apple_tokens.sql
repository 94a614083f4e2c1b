-- The refresh token of the latest sign-in with Apple. Its only use is to be revoked once no account
-- has the identity, so the row precedes and outlives that of social_identities.
CREATE TABLE apple_tokens (
    issuer text NOT NULL,
    subject text NOT NULL,
    refresh_token text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (issuer, subject)
);
