use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use crate::auth::secrets::hash_token;
use crate::error::{ApiResult, MapConstraint};
use crate::session::errors::UNAUTHENTICATED;

pub async fn insert_session(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (user_id) VALUES ($1) RETURNING id",
        user_id
    )
    .fetch_one(connection)
    .await
}

/// Idempotent. Fails with 401 when the session has been revoked in the meantime.
pub async fn insert_refresh_token(
    executor: impl PgExecutor<'_>,
    refresh_token: &str,
    session_id: Uuid,
    generation: i32,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, generation) VALUES ($1, $2, $3)
         ON CONFLICT (token_hash) DO UPDATE SET expires_at = excluded.expires_at",
        hash_token(refresh_token),
        session_id,
        generation,
    )
    .execute(executor)
    .await
    .map_constraint("refresh_tokens_session_id_fkey", UNAUTHENTICATED)?;
    Ok(())
}

pub struct StoredRefreshToken {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub generation: i32,
    pub is_successor_used: bool,
}

pub async fn find_refresh_token(
    pool: &PgPool,
    refresh_token: &str,
) -> sqlx::Result<Option<StoredRefreshToken>> {
    sqlx::query_as!(
        StoredRefreshToken,
        r#"SELECT token.session_id, sessions.user_id, token.generation,
                  EXISTS (
                      SELECT FROM refresh_tokens AS later
                      WHERE later.session_id = token.session_id
                          AND later.generation > token.generation + 1
                  ) AS "is_successor_used!"
           FROM refresh_tokens AS token
           JOIN sessions ON sessions.id = token.session_id
           JOIN users ON users.id = sessions.user_id
           WHERE token.token_hash = $1 AND token.expires_at > now() AND users.deleted_at IS NULL"#,
        hash_token(refresh_token),
    )
    .fetch_optional(pool)
    .await
}

pub async fn delete_session(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Deletes expired refresh tokens, and the sessions that have no other.
pub async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired AS (DELETE FROM refresh_tokens WHERE expires_at <= now() RETURNING session_id)
         DELETE FROM sessions
         WHERE id IN (SELECT session_id FROM expired) AND NOT EXISTS (
             SELECT FROM refresh_tokens WHERE session_id = sessions.id AND expires_at > now()
         )",
    )
    .execute(pool)
    .await?;
    Ok(())
}
