use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{LikeTarget, LikeTargetType};
use crate::error::ApiResult;
use crate::posts::{LockedPost, announce_like, lock_post};
use crate::visibility::{TargetType, require_visible};

pub async fn insert_like(
    connection: &mut PgConnection,
    user_id: Uuid,
    target: &LikeTarget,
) -> ApiResult<()> {
    let target_type = TargetType::from(target.target_type);
    let post = lock_target_post(connection, target).await?;
    require_visible(&mut *connection, user_id, target_type, target.id).await?;
    sqlx::query!(
        "INSERT INTO likes (user_id, target_type, target_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user_id,
        target_type as TargetType,
        target.id,
    )
    .execute(&mut *connection)
    .await?;
    if let Some(post) = post {
        announce_like(connection, &post, user_id).await?;
    }
    Ok(())
}

pub async fn delete_like(
    connection: &mut PgConnection,
    user_id: Uuid,
    target: &LikeTarget,
) -> sqlx::Result<()> {
    lock_target_post(connection, target).await?;
    sqlx::query!(
        "DELETE FROM likes WHERE user_id = $1 AND target_id = $2",
        user_id,
        target.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks and returns `target` if it is a post.
async fn lock_target_post(
    connection: &mut PgConnection,
    target: &LikeTarget,
) -> sqlx::Result<Option<LockedPost>> {
    if !matches!(target.target_type, LikeTargetType::Post) {
        return Ok(None);
    }
    lock_post(connection, target.id).await
}
