//! Tells connected apps to fetch what they missed while this process could not `LISTEN`.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use futures_util::FutureExt;
use serde_json::json;
use tokio::sync::Notify;

use crate::state::AppState;

const RESYNC_EVENT: &str = "sync:required";
/// Listeners reconnect one by one. Those that do within this time share one event.
const COALESCING_DELAY: Duration = Duration::from_secs(1);

pub async fn emit_after_reconnections(state: Data<AppState>, reconnections: Arc<Notify>) {
    loop {
        reconnections.notified().await;
        tokio::time::sleep(COALESCING_DELAY).await;
        // Consumes the permit of the reconnections during the delay.
        reconnections.notified().now_or_never();
        for socket in state.realtime.list_local_sockets() {
            socket.emit(RESYNC_EVENT, &json!({}));
        }
    }
}
