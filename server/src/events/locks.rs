//! Entries hold `FOR SHARE` on their event. A transaction that holds a lock from this module has
//! therefore waited for every entry in flight, and its later statements see them all.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::errors::NOT_EVENT_OWNER;
use super::models::EventState;
use crate::error::{ApiResult, NOT_FOUND};
use crate::session::BrandManager;

pub struct LockedEvent {
    pub id: Uuid,
    pub brand_id: Uuid,
    pub collab_id: Option<Uuid>,
    pub state: EventState,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub announce_at: DateTime<Utc>,
    pub is_cancelled: bool,
    pub draw_seed: Option<String>,
    pub ticket_list_hash: Option<String>,
    /// The time at which `state` holds.
    pub now: DateTime<Utc>,
}

pub async fn lock_event(connection: &mut PgConnection, id: Uuid) -> ApiResult<LockedEvent> {
    sqlx::query_as!(
        LockedEvent,
        r#"SELECT id, brand_id, collab_id, get_event_state(events) AS "state!: _", starts_at,
               ends_at, announce_at, cancelled_at IS NOT NULL AS "is_cancelled!", draw_seed,
               ticket_list_hash, now() AS "now!"
           FROM events WHERE id = $1
           FOR UPDATE"#,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn lock_owned_event(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<LockedEvent> {
    require_owned_event(&mut *connection, manager, id).await?;
    lock_event(connection, id).await
}

/// Refuses an event of another brand: a published one with 403, a draft with 404.
pub async fn require_owned_event(
    executor: impl PgExecutor<'_>,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<()> {
    let brand_id = sqlx::query_scalar!(
        "SELECT brand_id FROM events WHERE id = $2 AND can_view_event($1, id)",
        manager.id,
        id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(NOT_FOUND)?;
    if brand_id != manager.brand_id {
        return Err(NOT_EVENT_OWNER);
    }
    Ok(())
}
