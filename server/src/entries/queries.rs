use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::errors::ENTRY_CLOSED;
use super::models::{Entry, EntryWithEvent};
use crate::error::ApiResult;
use crate::events::EventSummary;
use crate::pagination::{Page, PageQuery};
use crate::visibility::{TargetType, require_visible};

pub async fn delete_entry(pool: &PgPool, user_id: Uuid, event_id: Uuid) -> ApiResult<()> {
    require_visible(pool, user_id, TargetType::Event, event_id).await?;
    let mut transaction = pool.begin().await?;
    sqlx::query!("SELECT FROM lock_open_events(ARRAY[$1::uuid])", event_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ENTRY_CLOSED)?;
    sqlx::query!(
        "DELETE FROM entries WHERE event_id = $1 AND user_id = $2",
        event_id,
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

struct HistoryRow {
    entry: Json<Entry>,
    event: Json<EventSummary>,
    /// 2 for a prize to claim, 1 for a prize to pick up or pay for, otherwise 0.
    priority: i32,
}

pub async fn list_entries(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<EntryWithEvent>> {
    let cursor = page.decode_descending::<(i32, DateTime<Utc>)>()?;
    let rows = sqlx::query_as!(
        HistoryRow,
        r#"SELECT describe_entry(entry, events) AS "entry!: _", describe_event(id) AS "event!: _",
               priority AS "priority!"
           FROM (
               SELECT entries AS entry, priority
               FROM entries LEFT JOIN claims USING (user_id, event_id), LATERAL (
                   SELECT CASE
                       WHEN get_claim_status(claims) = 'pending' THEN 2
                       WHEN status = 'claimed' AND fulfill_by IS NOT NULL THEN 1
                       ELSE 0
                   END AS priority
               ) AS action
               WHERE user_id = $1 AND (priority, entries.created_at, event_id) < ($2, $3, $4)
               ORDER BY priority DESC, entries.created_at DESC, event_id DESC LIMIT 21
           ) AS page
           JOIN events ON id = (entry).event_id
           ORDER BY priority DESC, (entry).created_at DESC, id DESC"#,
        user_id,
        cursor.key.0,
        cursor.key.1,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    let page = Page::from_rows(rows, |row| {
        ((row.priority, row.entry.created_at), row.event.id)
    });
    Ok(page.map(|row| EntryWithEvent {
        entry: row.entry.0,
        event: row.event.0,
        needs_action: row.priority > 0,
    }))
}
