//! Delivery to connected apps. PostgreSQL publishes each change of a thread to every server process
//! on commit; each process then emits to its own sockets.

use std::collections::HashMap;

use actix_web::web::Data;
use serde::Deserialize;
use sqlx::PgPool;
use sqlx::types::Json;
use tokio::sync::mpsc::{Receiver, UnboundedSender, channel, unbounded_channel};
use uuid::Uuid;

use super::models::Message;
use super::thread_updates::{PendingUpdate, emit_queued_updates};
use crate::realtime::SocketHandlers;
use crate::state::AppState;

/// Its payload is an array of [`ThreadChange`]. The SQL function `advance_threads` also names it.
pub const CHANGES_CHANNEL: &str = "threads_changed";
/// Its payload is a message ID. The SQL function `publish_message_update` also names it.
const MESSAGE_UPDATES_CHANNEL: &str = "message_updated";
/// Further payloads wait in PostgreSQL.
const MAX_QUEUED_PAYLOADS: usize = 32;

/// The messages from `after_sequence + 1` to `last_sequence` are new. A read adds none.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ThreadChange {
    thread_id: Uuid,
    user_ids: [Uuid; 2],
    after_sequence: i32,
    last_sequence: i32,
}

pub fn start_delivery(handlers: &mut SocketHandlers, state: &Data<AppState>) {
    let (update_queue, updates) = unbounded_channel();
    let (change_queue, changes) = channel(MAX_QUEUED_PAYLOADS);
    state.spawn_until_shutdown(emit_queued_updates(state.clone(), updates));
    state.spawn_until_shutdown(deliver_queued_changes(
        state.clone(),
        update_queue.clone(),
        changes,
    ));
    handlers.add_listener(MESSAGE_UPDATES_CHANNEL, move |state, message_id| {
        deliver_message_update(state, update_queue.clone(), message_id)
    });
    handlers.add_listener(CHANGES_CHANNEL, move |_, changes| {
        let change_queue = change_queue.clone();
        async move { Ok(change_queue.send(changes).await?) }
    });
}

/// Loads the messages of all payloads that arrived during the previous delivery in one statement.
async fn deliver_queued_changes(
    state: Data<AppState>,
    update_queue: UnboundedSender<PendingUpdate>,
    mut queue: Receiver<Vec<ThreadChange>>,
) {
    let mut payloads = Vec::new();
    while queue.recv_many(&mut payloads, MAX_QUEUED_PAYLOADS).await > 0 {
        let changes = payloads.drain(..).flatten().collect();
        if let Err(error) = deliver_changes(&state, &update_queue, changes).await {
            tracing::error!(%error, "failed to emit message:new");
        }
    }
}

/// Emits `message:new` in sequence order, and queues `thread:update`.
async fn deliver_changes(
    state: &AppState,
    update_queue: &UnboundedSender<PendingUpdate>,
    mut changes: Vec<ThreadChange>,
) -> anyhow::Result<()> {
    let realtime = &state.realtime;
    let sockets_by_thread: HashMap<_, _> = changes
        .iter()
        .map(|change| {
            (
                change.thread_id,
                realtime.find_local_sockets(&change.user_ids),
            )
        })
        .collect();
    changes.retain(|change| {
        change.after_sequence < change.last_sequence
            && !sockets_by_thread[&change.thread_id].is_empty()
    });
    for Json(message) in load_new_messages(&state.background_pool, &changes).await? {
        for socket in &sockets_by_thread[&message.thread_id] {
            socket.emit("message:new", &message);
        }
    }
    for (thread_id, sockets) in sockets_by_thread {
        for user_id in sockets.into_iter().map(|socket| socket.user_id) {
            update_queue.send(PendingUpdate { thread_id, user_id })?;
        }
    }
    Ok(())
}

/// Emits `message:update` as each participant sees the message, and queues `thread:update`.
async fn deliver_message_update(
    state: Data<AppState>,
    update_queue: UnboundedSender<PendingUpdate>,
    message_id: Uuid,
) -> anyhow::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT thread_id, user_id AS "user_id!",
               describe_message(user_id, messages) AS "message!: Json<Message>"
           FROM messages JOIN threads ON threads.id = thread_id,
               unnest(ARRAY[buyer_id, seller_id]) AS user_id
           WHERE messages.id = $1 AND can_view_thread(user_id, thread_id)"#,
        message_id,
    )
    .fetch_all(&state.background_pool)
    .await?;
    for row in rows {
        for socket in state.realtime.find_local_sockets(&[row.user_id]) {
            socket.emit("message:update", &row.message);
            update_queue.send(PendingUpdate {
                thread_id: row.thread_id,
                user_id: row.user_id,
            })?;
        }
    }
    Ok(())
}

/// Checks no visibility: the writer has just done so.
async fn load_new_messages(
    pool: &PgPool,
    changes: &[ThreadChange],
) -> sqlx::Result<Vec<Json<Message>>> {
    if changes.is_empty() {
        return Ok(Vec::new());
    }
    let (thread_ids, after_sequences, last_sequences): (Vec<Uuid>, Vec<i32>, Vec<i32>) = changes
        .iter()
        .map(|change| {
            (
                change.thread_id,
                change.after_sequence,
                change.last_sequence,
            )
        })
        .collect();
    sqlx::query_scalar!(
        r#"SELECT added.message AS "message!: Json<Message>"
           FROM unnest($1::uuid[], $2::integer[], $3::integer[])
                   AS change (thread_id, after_sequence, last_sequence),
               LATERAL (
                   SELECT sequence, describe_message_row(messages) AS message FROM messages
                   WHERE thread_id = change.thread_id
                       AND sequence > after_sequence AND sequence <= last_sequence
                   OFFSET 0
               ) AS added
           ORDER BY added.sequence"#,
        &thread_ids,
        &after_sequences,
        &last_sequences,
    )
    .fetch_all(pool)
    .await
}
