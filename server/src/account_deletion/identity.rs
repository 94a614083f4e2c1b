//! The part of a deletion that happens at once.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::jobs::EraseAccountData;
use crate::accounts::roles::{lock_roles, require_other_admin};
use crate::auth::bar_identity;
use crate::error::ApiResult;
use crate::jobs::{self, Job};
use crate::mail::Mail;
use crate::state::AppState;

/// Erases the user's identity, ends their sessions, enqueues the erasure of their data and commits
/// `transaction`. Refuses the last admin. A repeat has no effect.
pub async fn delete_user(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_roles(&mut transaction).await?;
    require_other_admin(&mut transaction, user_id).await?;
    if let Some(identity) = lock_identity(&mut transaction, user_id).await? {
        let email = identity.email.as_deref();
        if identity.is_suspended {
            let secret = &state.config.session_secret;
            bar_identity(&mut transaction, secret, &identity.auth_subject, email).await?;
        }
        delete_credentials(&mut transaction, user_id, email).await?;
        delete_queued_mail(&mut transaction, email).await?;
        erase_profile(&mut transaction, user_id).await?;
        jobs::enqueue(&mut transaction, &EraseAccountData::new(user_id)).await?;
    }
    transaction.commit().await?;
    state.realtime.disconnect_user(user_id).await;
    Ok(())
}

pub async fn find_user_id(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email)
        .fetch_optional(connection)
        .await
}

struct Identity {
    auth_subject: String,
    email: Option<String>,
    is_suspended: bool,
}

async fn lock_identity(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<Identity>> {
    sqlx::query_as!(
        Identity,
        r#"SELECT auth_subject AS "auth_subject!", email, status = 'suspended' AS "is_suspended!"
           FROM users WHERE id = $1 AND deleted_at IS NULL
           FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(connection)
    .await
}

/// Refresh tokens, push tokens and device reminders cascade from the sessions.
async fn delete_credentials(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH identities AS (DELETE FROM social_identities WHERE user_id = $1),
             email_codes AS (DELETE FROM sign_in_codes WHERE email = $2),
             exchange_codes AS (DELETE FROM social_codes WHERE email = $2),
             link_tokens AS (DELETE FROM social_link_tokens WHERE email = $2)
         DELETE FROM sessions WHERE user_id = $1",
        user_id,
        email,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_queued_mail(
    connection: &mut PgConnection,
    email: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM jobs WHERE kind = $1 AND payload ->> 'to' = $2",
        Mail::KIND,
        email
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn erase_profile(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET deleted_at = now(), auth_subject = NULL, email = NULL, nickname = NULL, bio = NULL,
             avatar_image_id = NULL, language = DEFAULT, roles = DEFAULT, brand_id = NULL,
             suspension_reason = NULL
         WHERE id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
