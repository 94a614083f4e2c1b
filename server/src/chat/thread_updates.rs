//! The `thread:update` events. Each is a snapshot, so the changes that queue meanwhile share one.

use std::collections::HashSet;
use std::time::{Duration, Instant};

use actix_web::web::Data;
use sqlx::types::Json;
use tokio::sync::mpsc::UnboundedReceiver;
use uuid::Uuid;

use super::models::Thread;
use crate::state::AppState;

/// The pause after a round of events, as a multiple of the round's duration.
const PAUSE_FACTOR: u32 = 9;
const MAX_PAUSE: Duration = Duration::from_secs(1);
/// Spreads the events of a large round, which would otherwise delay the messages behind them.
const UPDATES_PER_STATEMENT: usize = 32;

/// A connected participant whose copy of the thread is outdated.
#[derive(PartialEq, Eq, Hash)]
pub struct PendingUpdate {
    pub thread_id: Uuid,
    pub user_id: Uuid,
}

/// The pause between rounds is a few milliseconds on an idle server, and leaves the database to
/// the messages on a busy one.
pub async fn emit_queued_updates(
    state: Data<AppState>,
    mut queue: UnboundedReceiver<PendingUpdate>,
) {
    let mut received = Vec::new();
    while queue.recv_many(&mut received, usize::MAX).await > 0 {
        let started_at = Instant::now();
        let distinct_updates: HashSet<_> = received.drain(..).collect();
        let updates = Vec::from_iter(distinct_updates);
        if let Err(error) = emit_round(&state, &updates).await {
            tracing::error!(%error, "failed to emit thread:update");
        }
        let pause = started_at.elapsed() * PAUSE_FACTOR;
        tokio::time::sleep(pause.min(MAX_PAUSE)).await;
    }
}

async fn emit_round(state: &AppState, updates: &[PendingUpdate]) -> sqlx::Result<()> {
    for chunk in updates.chunks(UPDATES_PER_STATEMENT) {
        emit_updates(state, chunk).await?;
    }
    Ok(())
}

async fn emit_updates(state: &AppState, updates: &[PendingUpdate]) -> sqlx::Result<()> {
    let (thread_ids, user_ids): (Vec<Uuid>, Vec<Uuid>) = updates
        .iter()
        .map(|update| (update.thread_id, update.user_id))
        .unzip();
    let rows = sqlx::query!(
        r#"SELECT user_id AS "user_id!", thread AS "thread!: Json<Thread>" FROM describe_threads($1, $2)"#,
        &user_ids,
        &thread_ids,
    )
    .fetch_all(&state.background_pool)
    .await?;
    for row in rows {
        for socket in state.realtime.find_local_sockets(&[row.user_id]) {
            socket.emit("thread:update", &row.thread);
        }
    }
    Ok(())
}
