//! Periodic checks of all sockets of this process, which cost less memory than a timer per socket.

use std::time::Duration;

use actix_web::web::Data;
use chrono::Utc;
use tokio::time::sleep;
use uuid::Uuid;

use super::{LocalSocket, queries};
use crate::state::AppState;

const EXPIRY_CHECK_INTERVAL: Duration = Duration::from_secs(1);
const SESSION_CHECK_INTERVAL: Duration = Duration::from_secs(10);

pub async fn disconnect_expired_sockets(state: Data<AppState>) {
    loop {
        sleep(EXPIRY_CHECK_INTERVAL).await;
        let now = Utc::now();
        let sockets = state.realtime.list_local_sockets().into_iter();
        sockets
            .filter(|socket| socket.token_expires_at <= now)
            .for_each(LocalSocket::disconnect);
    }
}

/// Covers a disconnect request that was lost, or that arrived during the socket's handshake.
pub async fn disconnect_revoked_sockets(state: Data<AppState>) {
    loop {
        sleep(SESSION_CHECK_INTERVAL).await;
        let sockets = state.realtime.list_local_sockets();
        let session_ids: Vec<Uuid> = sockets.iter().map(|socket| socket.session_id).collect();
        match queries::find_active_sessions(&state.background_pool, &session_ids).await {
            Ok(active_ids) => sockets
                .into_iter()
                .filter(|socket| !active_ids.contains(&socket.session_id))
                .for_each(LocalSocket::disconnect),
            Err(error) => tracing::warn!(%error, "failed to check the sessions of sockets"),
        }
    }
}
