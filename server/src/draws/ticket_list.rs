//! The list of an event's tickets, which the close fixes and the draw publishes.

use bytes::Bytes;
use futures_util::{Stream, stream};
use sqlx::{PgConnection, PgPool};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::algorithm::{TICKET_LINE_BYTES, hash_ticket_list, join_ticket_ids};
use crate::events::LockedEvent;

/// Stores the hash of the event's tickets, unless it is stored already, and returns it.
pub async fn close_ticket_list(
    connection: &mut PgConnection,
    event: &LockedEvent,
) -> anyhow::Result<String> {
    if let Some(hash) = &event.ticket_list_hash {
        return Ok(hash.clone());
    }
    let ticket_ids = list_ticket_ids(connection, event.id).await?;
    let hash = spawn_blocking(|| hash_ticket_list(ticket_ids)).await?;
    sqlx::query!(
        "UPDATE events SET ticket_list_hash = $2 WHERE id = $1",
        event.id,
        hash
    )
    .execute(connection)
    .await?;
    Ok(hash)
}

/// Lists the event's tickets in no particular order.
pub async fn list_ticket_ids(
    connection: &mut PgConnection,
    event_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT ARRAY(SELECT ticket_id FROM entries WHERE event_id = $1) AS "ticket_ids!""#,
        event_id,
    )
    .fetch_one(connection)
    .await
}

/// The last line has no newline.
pub fn count_list_bytes(ticket_count: i32) -> usize {
    (ticket_count as usize * TICKET_LINE_BYTES).saturating_sub(1)
}

/// Streams the text that `ticket_list_hash` is the hash of. A slow reader holds no connection.
pub fn stream_ticket_list(pool: PgPool, event_id: Uuid) -> impl Stream<Item = sqlx::Result<Bytes>> {
    stream::try_unfold(None, move |cursor| {
        read_chunk(pool.clone(), event_id, cursor)
    })
}

/// Returns the lines after the ticket `cursor` with the next cursor, or `None` at the end.
async fn read_chunk(
    pool: PgPool,
    event_id: Uuid,
    cursor: Option<Uuid>,
) -> sqlx::Result<Option<(Bytes, Option<Uuid>)>> {
    let ticket_ids = sqlx::query_scalar!(
        "SELECT ticket_id FROM entries WHERE event_id = $1 AND ticket_id > $2
         ORDER BY ticket_id LIMIT 5000",
        event_id,
        cursor.unwrap_or_default(),
    )
    .fetch_all(&pool)
    .await?;
    let separator = if cursor.is_some() { "\n" } else { "" };
    let lines = format!("{separator}{}", join_ticket_ids(&ticket_ids));
    Ok(ticket_ids
        .last()
        .map(|&last_id| (lines.into(), Some(last_id))))
}
