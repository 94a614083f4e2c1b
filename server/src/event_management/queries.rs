//! The lists and figures that Studio shows.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::models::{EventStatistics, ManagedEvent, StudioEventSummary};
use crate::error::{ApiResult, NOT_FOUND};
use crate::events::EventState;
use crate::pagination::{Page, PageQuery};

pub async fn list_managed_events(
    pool: &PgPool,
    brand_id: Uuid,
    state: Option<EventState>,
    page: &PageQuery,
) -> ApiResult<Page<ManagedEvent>> {
    let cursor = page.decode_descending::<DateTime<Utc>>()?;
    let rows = sqlx::query_as!(
        ManagedEvent,
        r#"SELECT describe_event(id) AS "summary!: _",
               describe_claim_counts(id) AS "claim_counts!: _", created_at
           FROM events
           WHERE brand_id = $1 AND (created_at, id) < ($2, $3)
               AND ($4::event_state IS NULL OR get_event_state(events) = $4)
           ORDER BY created_at DESC, id DESC LIMIT 21"#,
        brand_id,
        cursor.key,
        cursor.id,
        state as Option<EventState>,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| {
        (row.created_at, row.summary.id)
    }))
}

pub async fn get_summary(pool: &PgPool, brand_id: Uuid) -> sqlx::Result<StudioEventSummary> {
    let totals = sqlx::query!(
        r#"SELECT
               (SELECT coalesce(sum(entry_count), 0)::integer
                FROM entry_counts JOIN events ON events.id = event_id
                WHERE brand_id = $1) AS "entry_count!",
               (SELECT floor(100 * avg((status = 'fulfilled')::integer))::integer
                FROM claims JOIN events ON events.id = event_id
                WHERE brand_id = $1 AND NOT is_claim_forfeited(claims)) AS delivered_percent"#,
        brand_id,
    )
    .fetch_one(pool)
    .await?;
    let (events_to_fulfill, events_to_draw) = list_events_needing_action(pool, brand_id)
        .await?
        .into_iter()
        .partition(|event| event.summary.state == EventState::Announced);
    Ok(StudioEventSummary {
        entry_count: totals.entry_count,
        delivered_percent: totals.delivered_percent,
        events_to_draw,
        events_to_fulfill,
    })
}

/// Lists the due draws, then the events with prizes to fulfill, each oldest first.
async fn list_events_needing_action(
    pool: &PgPool,
    brand_id: Uuid,
) -> sqlx::Result<Vec<ManagedEvent>> {
    sqlx::query_as!(
        ManagedEvent,
        r#"SELECT describe_event(id) AS "summary!: _",
               describe_claim_counts(id) AS "claim_counts!: _", created_at
           FROM events
           WHERE brand_id = $1 AND published_at IS NOT NULL AND cancelled_at IS NULL
               AND announce_at <= now() AND (
                   drawn_at IS NULL
                   OR EXISTS (SELECT FROM claims WHERE event_id = events.id AND status = 'claimed')
               )
           ORDER BY drawn_at NULLS FIRST, announce_at, id LIMIT 50"#,
        brand_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn get_statistics(pool: &PgPool, event_id: Uuid) -> ApiResult<EventStatistics> {
    sqlx::query_as!(
        EventStatistics,
        r#"SELECT describe_claim_counts(id) AS "claim_counts!: _", to_jsonb(ARRAY(
               SELECT jsonb_build_object(
                   'size', size,
                   'entryCount', coalesce(entry_count, 0),
                   'winnerCount', coalesce(winners.winner_count, 0)
               )
               FROM unnest(sizes) WITH ORDINALITY AS offered (size, index)
               LEFT JOIN (
                   SELECT size, entry_count FROM entry_counts WHERE event_id = $1
               ) AS entrants USING (size)
               LEFT JOIN (
                   SELECT size, count(*) AS winner_count FROM claims
                   WHERE event_id = $1 AND NOT is_claim_forfeited(claims) GROUP BY size
               ) AS winners USING (size)
               ORDER BY index
           )) AS "sizes!: _"
           FROM events WHERE id = $1"#,
        event_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}
