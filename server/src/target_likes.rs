//! The queries on `likes` that the features with likeable records share. The `likes` module depends
//! on those features.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::visibility::TargetType;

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
