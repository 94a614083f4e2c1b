use sqlx::PgPool;
use uuid::Uuid;

use super::models::PushToken;
use crate::language::Language;
use crate::session::Member;

const MAX_TOKENS_PER_USER: i64 = 10;

/// Assigns `token` to the member's session, and deletes their oldest tokens beyond the limit.
pub(super) async fn save_token(
    pool: &PgPool,
    member: &Member,
    token: &PushToken,
    language: Language,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH excess AS (
             DELETE FROM push_tokens WHERE token IN (
                 SELECT token FROM push_tokens WHERE user_id = $2 AND token <> $1
                 ORDER BY updated_at DESC OFFSET $6
             )
         )
         INSERT INTO push_tokens (token, user_id, session_id, platform, language)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (token) DO UPDATE
         SET user_id = $2, session_id = $3, platform = $4, language = $5, updated_at = now()",
        token.value,
        member.id,
        member.session_id,
        token.platform as _,
        language.as_str(),
        MAX_TOKENS_PER_USER - 1,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn delete_token(
    pool: &PgPool,
    user_id: Uuid,
    token: &PushToken,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_tokens WHERE token = $1 AND user_id = $2",
        token.value,
        user_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_dead_tokens(pool: &PgPool, tokens: &[String]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_tokens WHERE token = ANY ($1)", tokens)
        .execute(pool)
        .await?;
    Ok(())
}
