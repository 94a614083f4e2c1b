//! Erases what a deleted account did. A function that returns a count erases one batch. Triggers
//! correct the counters.

use sqlx::PgConnection;
use uuid::Uuid;

use super::BATCH_SIZE;
use crate::follows::lock_users;
use crate::notifications::withdraw_notifications;

pub async fn delete_likes(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<usize> {
    let target_ids = sqlx::query_scalar!(
        "DELETE FROM likes
         WHERE user_id = $1 AND target_id IN (SELECT target_id FROM likes WHERE user_id = $1 LIMIT $2)
         RETURNING target_id",
        user_id,
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await?;
    Ok(target_ids.len())
}

/// Deletes follows in both directions.
pub async fn delete_follows(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<usize> {
    let other_ids = sqlx::query_scalar!(
        r#"SELECT target_id AS "id!" FROM follows WHERE follower_id = $1
           UNION ALL
           SELECT follower_id FROM follows WHERE target_id = $1
           LIMIT $2"#,
        user_id,
        BATCH_SIZE,
    )
    .fetch_all(&mut *connection)
    .await?;
    lock_users(connection, [other_ids.as_slice(), &[user_id]].concat()).await?;
    sqlx::query!(
        "DELETE FROM follows
         WHERE (follower_id = $1 AND target_id = ANY ($2)) OR (target_id = $1 AND follower_id = ANY ($2))",
        user_id,
        &other_ids,
    )
    .execute(connection)
    .await?;
    Ok(other_ids.len())
}

pub async fn delete_saves(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<usize> {
    let listing_ids = sqlx::query_scalar!(
        "DELETE FROM listing_saves
         WHERE user_id = $1
             AND listing_id IN (SELECT listing_id FROM listing_saves WHERE user_id = $1 LIMIT $2)
         RETURNING listing_id",
        user_id,
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await?;
    Ok(listing_ids.len())
}

/// Erases the records that no counter depends on, and unlinks a staff member from their work.
/// Other members' blocks of the account stay, so that its threads stay hidden from them.
pub async fn delete_private_records(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    withdraw_notifications(connection, user_id).await?;
    sqlx::query!(
        "WITH views AS (DELETE FROM collab_views WHERE user_id = $1),
             reminders AS (DELETE FROM collab_reminders WHERE user_id = $1),
             alerts AS (DELETE FROM listing_alerts WHERE user_id = $1),
             preferences AS (DELETE FROM disabled_notification_kinds WHERE user_id = $1),
             request_keys AS (DELETE FROM idempotency_keys WHERE user_id = $1),
             user_blocks AS (DELETE FROM blocks WHERE blocker_id = $1),
             created_collabs AS (UPDATE collabs SET created_by = NULL WHERE created_by = $1),
             edited_articles AS (UPDATE articles SET editor_id = NULL WHERE editor_id = $1)
         DELETE FROM notifications WHERE user_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
