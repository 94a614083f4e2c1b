//! Read positions and unread counts.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::live::CHANGES_CHANNEL;
use crate::error::{ApiResult, NOT_FOUND};
use crate::notifications::mark_target_read;

/// Advances the user's read position to `sequence`, at most to the last message, and returns it.
pub async fn mark_read(
    connection: &mut PgConnection,
    user_id: Uuid,
    thread_id: Uuid,
    sequence: i32,
) -> ApiResult<i32> {
    let thread = sqlx::query!(
        r#"SELECT last_sequence, get_read_sequence($1, threads) AS "read_sequence!"
           FROM threads
           WHERE id = $2 AND can_view_thread($1, id)
           FOR NO KEY UPDATE"#,
        user_id,
        thread_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(NOT_FOUND)?;
    let sequence = sequence.min(thread.last_sequence);
    if sequence <= thread.read_sequence {
        return Ok(thread.read_sequence);
    }
    store_read_sequence(connection, user_id, thread_id, sequence).await?;
    if sequence == thread.last_sequence {
        mark_target_read(connection, user_id, thread_id).await?;
    }
    Ok(sequence)
}

async fn store_read_sequence(
    connection: &mut PgConnection,
    user_id: Uuid,
    thread_id: Uuid,
    sequence: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH updated AS (
             UPDATE threads SET
                 buyer_read_sequence = CASE WHEN buyer_id = $1 THEN $3 ELSE buyer_read_sequence END,
                 seller_read_sequence = CASE WHEN seller_id = $1 THEN $3 ELSE seller_read_sequence END,
                 buyer_notified_at = CASE WHEN buyer_id <> $1 THEN buyer_notified_at END,
                 seller_notified_at = CASE WHEN seller_id <> $1 THEN seller_notified_at END
             WHERE id = $2
             RETURNING describe_thread_change(threads, last_sequence) AS change
         )
         SELECT pg_notify($4, json_build_array(change)::text) FROM updated",
        user_id,
        thread_id,
        sequence,
        CHANGES_CHANNEL,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn count_unread_messages(pool: &PgPool, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(count_unread_messages($1, threads)), 0) AS "count!"
           FROM threads
           WHERE (buyer_id = $1 OR seller_id = $1)
               AND get_read_sequence($1, threads) < last_sequence AND can_view_thread($1, id)"#,
        user_id,
    )
    .fetch_one(pool)
    .await
}
