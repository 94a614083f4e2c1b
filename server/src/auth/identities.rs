//! Maps a proven email address or social identity to a user.

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::ACCOUNT_BARRED;
use super::secrets::{compute_keyed_hash, generate_token, hash_token};
use crate::accounts::email::Email;
use crate::config::SessionSecret;
use crate::database;
use crate::error::ApiResult;
use crate::language::Language;

/// The claims of a verified ID token.
pub struct SocialIdentity {
    pub issuer: String,
    pub subject: String,
    /// Present only when the provider has verified it.
    pub email: Option<String>,
}

pub async fn find_or_create_email_user(
    connection: &mut PgConnection,
    secret: &SessionSecret,
    email: &Email,
    language: Language,
) -> ApiResult<Uuid> {
    let auth_subject = format!("email:{}", email.as_str());
    insert_user(
        connection,
        secret,
        &auth_subject,
        Some(email.as_str()),
        language,
    )
    .await?;
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email.as_str())
        .fetch_one(connection)
        .await?;
    Ok(user_id)
}

/// Returns `None` when `identity` is new and its email belongs to an existing user.
pub async fn find_or_create_social_user(
    connection: &mut PgConnection,
    secret: &SessionSecret,
    identity: &SocialIdentity,
    language: Language,
) -> ApiResult<Option<Uuid>> {
    let auth_subject = format!("{}#{}", identity.issuer, identity.subject);
    database::acquire_advisory_lock(connection, &auth_subject).await?;
    let linked_user_id = sqlx::query_scalar!(
        "SELECT user_id FROM social_identities WHERE issuer = $1 AND subject = $2",
        identity.issuer,
        identity.subject,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if linked_user_id.is_some() {
        return Ok(linked_user_id);
    }

    let email = identity.email.as_deref();
    let Some(user_id) = insert_user(connection, secret, &auth_subject, email, language).await?
    else {
        return Ok(None);
    };
    sqlx::query!(
        "INSERT INTO social_identities (issuer, subject, user_id) VALUES ($1, $2, $3)",
        identity.issuer,
        identity.subject,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(Some(user_id))
}

/// Returns `None` when a user already has `auth_subject` or `email`. After `ACCOUNT_BARRED`, the
/// caller's transaction must roll back.
async fn insert_user(
    connection: &mut PgConnection,
    secret: &SessionSecret,
    auth_subject: &str,
    email: Option<&str>,
    language: Language,
) -> ApiResult<Option<Uuid>> {
    let identity_hash = hash_identity(connection, secret, auth_subject, email).await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (auth_subject, email, language) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING RETURNING id",
        auth_subject,
        email,
        language.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    if user_id.is_some() && is_barred(connection, &identity_hash).await? {
        return Err(ACCOUNT_BARRED);
    }
    Ok(user_id)
}

/// Refuses every later account with this identity.
pub async fn bar_identity(
    connection: &mut PgConnection,
    secret: &SessionSecret,
    auth_subject: &str,
    email: Option<&str>,
) -> ApiResult<()> {
    let identity_hash = hash_identity(connection, secret, auth_subject, email).await?;
    sqlx::query!(
        "INSERT INTO barred_identities (identity_hash) VALUES ($1) ON CONFLICT DO NOTHING",
        identity_hash
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn is_barred(connection: &mut PgConnection, identity_hash: &[u8]) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM barred_identities WHERE identity_hash = $1) AS "is_barred!""#,
        identity_hash,
    )
    .fetch_one(connection)
    .await
}

/// Hashes the mailbox of `email`, which covers its aliases, or `auth_subject` when there is no email.
async fn hash_identity(
    connection: &mut PgConnection,
    secret: &SessionSecret,
    auth_subject: &str,
    email: Option<&str>,
) -> ApiResult<Vec<u8>> {
    let mailbox_hash = sqlx::query_scalar!("SELECT hash_mailbox($1)", email)
        .fetch_one(connection)
        .await?;
    let identity = mailbox_hash.as_deref().unwrap_or(auth_subject.as_bytes());
    Ok(compute_keyed_hash(secret, "barred_identity:", identity)?)
}

/// Returns the token that [`redeem_link_token`] takes once the user has proven `identity.email`.
pub async fn create_link_token(
    connection: &mut PgConnection,
    identity: &SocialIdentity,
) -> sqlx::Result<String> {
    let link_token = generate_token();
    sqlx::query!(
        "INSERT INTO social_link_tokens (token_hash, issuer, subject, email)
         VALUES ($1, $2, $3, $4)",
        hash_token(&link_token),
        identity.issuer,
        identity.subject,
        identity.email,
    )
    .execute(connection)
    .await?;
    Ok(link_token)
}

/// Links the identity of `link_token` to the user. An expired token, or one for another email,
/// links nothing and does not fail the sign-in, which the code alone authorizes.
pub async fn redeem_link_token(
    connection: &mut PgConnection,
    link_token: &str,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH redeemed AS (
             DELETE FROM social_link_tokens
             WHERE token_hash = $1 AND expires_at > now()
                 AND email = (SELECT email FROM users WHERE id = $2)
             RETURNING issuer, subject
         )
         INSERT INTO social_identities (issuer, subject, user_id)
         SELECT issuer, subject, $2 FROM redeemed
         ON CONFLICT DO NOTHING",
        hash_token(link_token),
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
