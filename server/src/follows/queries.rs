use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{CANNOT_FOLLOW_SELF, FOLLOW_LIMIT_REACHED};
use super::models::FollowTarget;
use crate::error::{ApiResult, MapConstraint};
use crate::visibility::{TargetType, require_visible};

/// Locks the users among `ids` in ID order. Whatever changes the follows or blocks between two
/// users takes this lock first, so that counter updates cannot deadlock and no follow is inserted
/// across a concurrent block.
pub async fn lock_users(
    connection: &mut PgConnection,
    ids: impl AsRef<[Uuid]>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE",
        ids.as_ref()
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

pub async fn insert_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    target: &FollowTarget,
) -> ApiResult<()> {
    let target_type = TargetType::from(target.target_type);
    lock_users(connection, [follower_id, target.id]).await?;
    require_visible(&mut *connection, follower_id, target_type, target.id).await?;
    sqlx::query!(
        "INSERT INTO follows (follower_id, target_type, target_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        follower_id,
        target_type as TargetType,
        target.id,
    )
    .execute(connection)
    .await
    .map_constraint("follows_not_self", CANNOT_FOLLOW_SELF)
    .map_constraint("users_following_limit", FOLLOW_LIMIT_REACHED)?;
    Ok(())
}

pub async fn delete_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<()> {
    lock_users(connection, [follower_id, target_id]).await?;
    sqlx::query!(
        "DELETE FROM follows WHERE follower_id = $1 AND target_id = $2",
        follower_id,
        target_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
