use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::LikeTarget;
use crate::error::ApiResult;
use crate::visibility::{TargetType, require_visible};

pub async fn insert_like(
    connection: &mut PgConnection,
    user_id: Uuid,
    target: &LikeTarget,
) -> ApiResult<()> {
    let target_type = TargetType::from(target.target_type);
    require_visible(&mut *connection, user_id, target_type, target.id).await?;
    sqlx::query!(
        "INSERT INTO likes (user_id, target_type, target_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user_id,
        target_type as TargetType,
        target.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_like(pool: &PgPool, user_id: Uuid, target_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM likes WHERE user_id = $1 AND target_id = $2",
        user_id,
        target_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes every like of the targets. `likes` has no foreign key that would cascade.
pub async fn delete_target_likes(
    connection: &mut PgConnection,
    target_type: TargetType,
    target_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM likes WHERE target_type = $1 AND target_id = ANY ($2)",
        target_type as TargetType,
        target_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns, for each of `user_ids` in order, the `target_ids` that the user likes.
pub async fn list_liked_ids(
    pool: &PgPool,
    user_ids: &[Uuid],
    target_ids: &[Uuid],
) -> sqlx::Result<Vec<Vec<Uuid>>> {
    sqlx::query_scalar!(
        r#"SELECT ARRAY(SELECT target_id FROM likes WHERE user_id = viewer.id AND target_id = ANY ($2))
               AS "liked_ids!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS viewer (id, position)
           ORDER BY position"#,
        user_ids,
        target_ids,
    )
    .fetch_all(pool)
    .await
}
