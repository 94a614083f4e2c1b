use sqlx::PgPool;
use url::Url;

use super::SocialProvider;
use crate::auth::identities::SocialIdentity;
use crate::auth::secrets::{compute_code_challenge, generate_token, hash_token};

pub struct AuthorizationSecrets {
    pub state: String,
    pub nonce: String,
}

pub async fn create_authorization(
    pool: &PgPool,
    provider: SocialProvider,
    code_challenge: &str,
    redirect_uri: &Url,
) -> sqlx::Result<AuthorizationSecrets> {
    let (state, nonce) = (generate_token(), generate_token());
    sqlx::query!(
        "INSERT INTO social_authorizations (state_hash, provider, nonce, code_challenge, redirect_uri)
         VALUES ($1, $2, $3, $4, $5)",
        hash_token(&state),
        provider.as_str(),
        nonce,
        code_challenge,
        redirect_uri.as_str(),
    )
    .execute(pool)
    .await?;
    Ok(AuthorizationSecrets { state, nonce })
}

pub struct Authorization {
    pub nonce: String,
    pub code_challenge: String,
    pub redirect_uri: String,
}

pub async fn redeem_authorization(
    pool: &PgPool,
    provider: SocialProvider,
    state: &str,
) -> sqlx::Result<Option<Authorization>> {
    sqlx::query_as!(
        Authorization,
        "DELETE FROM social_authorizations
         WHERE state_hash = $1 AND provider = $2 AND expires_at > now()
         RETURNING nonce, code_challenge, redirect_uri",
        hash_token(state),
        provider.as_str(),
    )
    .fetch_optional(pool)
    .await
}

pub async fn create_social_code(
    pool: &PgPool,
    code_challenge: &str,
    identity: &SocialIdentity,
) -> sqlx::Result<String> {
    let code = generate_token();
    sqlx::query!(
        "INSERT INTO social_codes (code_hash, code_challenge, issuer, subject, email)
         VALUES ($1, $2, $3, $4, $5)",
        hash_token(&code),
        code_challenge,
        identity.issuer,
        identity.subject,
        identity.email,
    )
    .execute(pool)
    .await?;
    Ok(code)
}

/// Deletes the code even when `code_verifier` is wrong, since the code has then leaked.
pub async fn redeem_social_code(
    pool: &PgPool,
    code: &str,
    code_verifier: &str,
) -> sqlx::Result<Option<SocialIdentity>> {
    sqlx::query_as!(
        SocialIdentity,
        "WITH redeemed AS (DELETE FROM social_codes WHERE code_hash = $1 RETURNING *)
         SELECT issuer, subject, email FROM redeemed
         WHERE code_challenge = $2 AND expires_at > now()",
        hash_token(code),
        compute_code_challenge(code_verifier),
    )
    .fetch_optional(pool)
    .await
}

/// Deletes the rows of abandoned sign-ins.
pub async fn delete_expired_steps(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH authorizations AS (DELETE FROM social_authorizations WHERE expires_at <= now()),
              codes AS (DELETE FROM social_codes WHERE expires_at <= now())
         DELETE FROM social_link_tokens WHERE expires_at <= now()",
    )
    .execute(pool)
    .await?;
    Ok(())
}
