//! Delivery to connected apps. A writer publishes with `NOTIFY`, which PostgreSQL sends to every
//! server process on commit; each process then emits to its own sockets.

use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::StoredNotification;
use super::send::WrittenRows;
use crate::realtime::LocalSocket;
use crate::state::AppState;

/// Its payload is an array of [`RecipientRange`].
pub(super) const CREATED_CHANNEL: &str = "notifications_created";
/// Its payload is the ID of a user whose existing notifications changed.
pub(super) const UPDATED_CHANNEL: &str = "notifications_updated";
/// Keeps a payload below the 8,000 bytes that `NOTIFY` accepts.
const MAX_RANGES_PER_PAYLOAD: usize = 50;
/// Carries a notification that the app raises as an alert.
const NEW_EVENT: &str = "notification:new";
/// Makes the app refresh its list and badge, without an alert.
const UPDATE_EVENT: &str = "notification:update";

/// Bounds the user IDs of the rows that one statement wrote for a content.
#[derive(Serialize, Deserialize)]
pub(super) struct RecipientRange {
    content_id: i64,
    min_user_id: Uuid,
    max_user_id: Uuid,
}

impl RecipientRange {
    fn from_rows(rows: &WrittenRows) -> Option<Self> {
        Some(Self {
            content_id: rows.content_id,
            min_user_id: *rows.user_ids.iter().min()?,
            max_user_id: *rows.user_ids.iter().max()?,
        })
    }

    fn find_local_sockets(&self, state: &AppState) -> Vec<LocalSocket> {
        if self.min_user_id == self.max_user_id {
            return state.realtime.find_local_sockets(&[self.min_user_id]);
        }
        let mut sockets = state.realtime.list_local_sockets();
        sockets.retain(|socket| (self.min_user_id..=self.max_user_id).contains(&socket.user_id));
        sockets
    }
}

pub(super) async fn publish_created(
    connection: &mut PgConnection,
    written_rows: &[WrittenRows],
) -> sqlx::Result<()> {
    let ranges: Vec<_> = written_rows
        .iter()
        .filter_map(RecipientRange::from_rows)
        .collect();
    let payloads: Vec<_> = ranges
        .chunks(MAX_RANGES_PER_PAYLOAD)
        .map(|chunk| json!(chunk).to_string())
        .collect();
    sqlx::query!(
        "SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload",
        CREATED_CHANNEL,
        &payloads,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn emit_new_notifications(
    state: Data<AppState>,
    ranges: Vec<RecipientRange>,
) -> anyhow::Result<()> {
    let mut candidates = Vec::new();
    for range in &ranges {
        let sockets = range.find_local_sockets(&state);
        candidates.extend(sockets.into_iter().map(|socket| (range.content_id, socket)));
    }
    if candidates.is_empty() {
        return Ok(());
    }
    for delivery in list_deliveries(&state.background_pool, &candidates).await? {
        let (_, socket) = &candidates[usize::try_from(delivery.candidate_index)?];
        if delivery.should_alert {
            socket.emit(NEW_EVENT, &delivery.notification.render(socket.language));
        } else {
            socket.emit(UPDATE_EVENT, &json!({}));
        }
    }
    Ok(())
}

pub(super) async fn emit_update(state: Data<AppState>, user_id: Uuid) -> anyhow::Result<()> {
    for socket in state.realtime.find_local_sockets(&[user_id]) {
        socket.emit(UPDATE_EVENT, &json!({}));
    }
    Ok(())
}

struct Delivery {
    candidate_index: i64,
    notification: Json<StoredNotification>,
    should_alert: bool,
}

/// Selects the pairs of content ID and socket whose user has that notification, unread and visible.
async fn list_deliveries(
    pool: &PgPool,
    candidates: &[(i64, LocalSocket)],
) -> sqlx::Result<Vec<Delivery>> {
    let (content_ids, user_ids, session_ids): (Vec<i64>, Vec<Uuid>, Vec<Uuid>) = candidates
        .iter()
        .map(|(content_id, socket)| (*content_id, socket.user_id, socket.session_id))
        .collect();
    sqlx::query_as!(
        Delivery,
        r#"SELECT candidate.position - 1 AS "candidate_index!",
               describe_notification(notification) AS "notification!: Json<StoredNotification>",
               should_alert_session(candidate.session_id, notification) AS "should_alert!"
           FROM unnest($1::bigint[], $2::uuid[], $3::uuid[])
               WITH ORDINALITY AS candidate (content_id, user_id, session_id, position),
               find_unread_notification(candidate.content_id, candidate.user_id) AS notification"#,
        &content_ids,
        &user_ids,
        &session_ids,
    )
    .fetch_all(pool)
    .await
}
