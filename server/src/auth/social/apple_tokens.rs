//! Apple requires an app to revoke its authorization when the user deletes their account.

use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgPool;

use super::SocialProvider;
use super::client::OpenIdClient;
use crate::auth::identities::SocialIdentity;
use crate::jobs::JobRegistry;
use crate::state::AppState;

const REVOCATION_INTERVAL: Duration = Duration::from_mins(15);

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_periodic_task(
        "revoke_apple_tokens",
        REVOCATION_INTERVAL,
        revoke_unused_tokens,
    );
}

pub async fn store_token(
    pool: &PgPool,
    identity: &SocialIdentity,
    refresh_token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO apple_tokens (issuer, subject, refresh_token) VALUES ($1, $2, $3)
         ON CONFLICT (issuer, subject) DO UPDATE SET refresh_token = $3, received_at = now()",
        identity.issuer,
        identity.subject,
        refresh_token,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Revokes and deletes the tokens of deleted accounts and of abandoned sign-ins. Without Apple's
/// settings, it only deletes them. A token that Apple refuses stays, and fails the task at its end.
async fn revoke_unused_tokens(state: Data<AppState>) -> anyhow::Result<()> {
    let client = OpenIdClient::read(SocialProvider::Apple, &state.config)?;
    // A sign-in can still link its identity until its code and its link token have expired.
    let tokens = sqlx::query!(
        "SELECT issuer, subject, refresh_token FROM apple_tokens
         WHERE received_at < now() - interval '35 minutes' AND NOT EXISTS (
             SELECT FROM social_identities
             WHERE issuer = apple_tokens.issuer AND subject = apple_tokens.subject
         )"
    )
    .fetch_all(&state.background_pool)
    .await?;
    let mut result = Ok(());
    for token in tokens {
        if let Some(client) = &client
            && let Err(error) = client.revoke_refresh_token(&token.refresh_token).await
        {
            result = Err(error);
            continue;
        }
        sqlx::query!(
            "DELETE FROM apple_tokens WHERE issuer = $1 AND subject = $2 AND refresh_token = $3",
            token.issuer,
            token.subject,
            token.refresh_token,
        )
        .execute(&state.background_pool)
        .await?;
    }
    result
}
