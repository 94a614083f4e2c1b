//! Deletes withdrawn and expired notifications.

use actix_web::web::Data;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::state::AppState;

const DELETE_BATCH_SIZE: i64 = 10_000;

/// Deletes every notification whose target, source or actor is `record_id`, with its text.
pub async fn withdraw_notifications(
    connection: &mut PgConnection,
    record_id: Uuid,
) -> sqlx::Result<()> {
    let content_ids = sqlx::query_scalar!(
        "DELETE FROM notification_contents WHERE $1 IN (target_id, source_id, actor_id) RETURNING id",
        record_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    // A second statement also sees the rows of the writers that the first one waited for.
    sqlx::query!(
        "DELETE FROM notifications WHERE content_id = ANY ($1)",
        &content_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn delete_expired_notifications(state: Data<AppState>) -> anyhow::Result<()> {
    while delete_expired_recipients(&state.background_pool).await? > 0 {}
    sqlx::query!(
        "DELETE FROM notification_contents AS content
         WHERE last_sent_at <= get_notification_expiry_cutoff()
             AND NOT EXISTS (SELECT FROM notifications WHERE content_id = content.id)",
    )
    .execute(&state.background_pool)
    .await?;
    Ok(())
}

/// Deletes one batch and returns its row count.
async fn delete_expired_recipients(pool: &PgPool) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM notifications
         WHERE (content_id, user_id) IN (
             SELECT content_id, user_id
             FROM notification_contents AS content
             JOIN notifications ON content_id = content.id
             WHERE last_sent_at <= get_notification_expiry_cutoff()
             LIMIT $1
         )",
        DELETE_BATCH_SIZE,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}
