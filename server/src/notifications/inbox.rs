//! The queries on one user's notifications.

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::live::UPDATED_CHANNEL;
use super::models::{Notification, StoredNotification};
use crate::language::Language;
use crate::pagination::{Cursor, Page};

pub(super) async fn list_notifications(
    pool: &PgPool,
    user_id: Uuid,
    language: Language,
    cursor: Cursor<(DateTime<Utc>, i64)>,
) -> sqlx::Result<Page<Notification>> {
    let (created_at, content_id) = cursor.key;
    let rows = sqlx::query!(
        r#"SELECT content_id AS "content_id!",
               describe_notification(notification) AS "notification!: Json<StoredNotification>"
           FROM visible_notifications AS notification
           WHERE user_id = $1 AND (created_at, content_id) < ($2, $3)
           ORDER BY created_at DESC, content_id DESC
           LIMIT 21"#,
        user_id,
        created_at,
        content_id,
    )
    .fetch_all(pool)
    .await?;
    let page = Page::from_rows(rows, |row| {
        (
            (row.notification.created_at, row.content_id),
            row.notification.reference.id,
        )
    });
    Ok(page.map(|row| row.notification.render(language)))
}

pub(super) async fn count_unread(pool: &PgPool, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM (SELECT FROM visible_notifications WHERE user_id = $1 AND read_at IS NULL LIMIT 100) AS unread"#,
        user_id,
    )
    .fetch_one(pool)
    .await
}

/// Marks the user's notifications about `target_id` as read.
pub async fn mark_target_read(
    connection: &mut PgConnection,
    user_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<()> {
    mark_read(connection, user_id, None, Some(target_id)).await
}

/// Marks the notifications that match the given filters as read, and tells the user's devices.
pub(super) async fn mark_read(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    ids: Option<&[Uuid]>,
    target_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH updated AS (
             UPDATE notifications SET read_at = now()
             FROM notification_contents AS content
             WHERE user_id = $1 AND read_at IS NULL AND content.id = content_id
                 AND ($2::uuid[] IS NULL OR content.public_id = ANY ($2))
                 AND ($3::uuid IS NULL OR content.target_id = $3)
             RETURNING user_id
         )
         SELECT pg_notify($4, to_json(user_id)::text) FROM updated LIMIT 1",
        user_id,
        ids,
        target_id,
        UPDATED_CHANNEL,
    )
    .execute(executor)
    .await?;
    Ok(())
}
