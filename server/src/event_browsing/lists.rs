//! Lists of published events.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{EventCard, EventCounts, EventFilter, EventPage};
use crate::error::ApiResult;
use crate::events::EventState;
use crate::pagination::{Cursor, Page, PageQuery};

struct CardRow {
    card: Json<EventCard>,
    sort_key: DateTime<Utc>,
}

pub async fn list_events(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &EventFilter,
    page: &PageQuery,
) -> ApiResult<EventPage> {
    let rows = match filter.state {
        Some(EventState::Open | EventState::Upcoming) => {
            list_soonest_first(pool, viewer_id, filter, page.decode_ascending()?).await?
        }
        _ => list_latest_first(pool, viewer_id, filter, page.decode_descending()?).await?,
    };
    let cards =
        Page::from_rows(rows, |row| (row.sort_key, row.card.summary.id)).map(|row| row.card.0);
    Ok(EventPage {
        items: cards.items,
        next_cursor: cards.next_cursor,
        counts: count_current_events(pool, filter).await?,
    })
}

/// Orders open events by their end and upcoming events by their start.
async fn list_soonest_first(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &EventFilter,
    cursor: Cursor,
) -> sqlx::Result<Vec<CardRow>> {
    sqlx::query_as!(
        CardRow,
        r#"SELECT (SELECT card FROM list_event_cards($1) WHERE id = events.id) AS "card!: _",
               sort_key AS "sort_key!"
           FROM events, LATERAL (
               SELECT CASE WHEN starts_at > now() THEN starts_at ELSE ends_at END AS sort_key
           ) AS next_transition
           WHERE published_at IS NOT NULL AND closes_at > now() AND get_event_state(events) = $2
               AND ($3::uuid IS NULL OR brand_id = $3) AND ($4::uuid IS NULL OR collab_id = $4)
               AND (sort_key, id) > ($5, $6)
           ORDER BY sort_key, id LIMIT 21"#,
        viewer_id,
        filter.state as Option<EventState>,
        filter.brand_id,
        filter.collab_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
}

async fn list_latest_first(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &EventFilter,
    cursor: Cursor,
) -> sqlx::Result<Vec<CardRow>> {
    sqlx::query_as!(
        CardRow,
        r#"SELECT (SELECT card FROM list_event_cards($1) WHERE id = events.id) AS "card!: _",
               closes_at AS sort_key
           FROM events
           WHERE published_at IS NOT NULL AND (closes_at, id) < ($2, $3)
               AND ($4::uuid IS NULL OR brand_id = $4) AND ($5::uuid IS NULL OR collab_id = $5)
               AND ($6::event_state IS NULL OR get_event_state(events) = $6
                   OR ($6 = 'closed' AND drawn_at IS NOT NULL))
           ORDER BY closes_at DESC, id DESC LIMIT 21"#,
        viewer_id,
        cursor.key,
        cursor.id,
        filter.brand_id,
        filter.collab_id,
        filter.state as Option<EventState>,
    )
    .fetch_all(pool)
    .await
}

async fn count_current_events(pool: &PgPool, filter: &EventFilter) -> sqlx::Result<EventCounts> {
    sqlx::query_as!(
        EventCounts,
        r#"SELECT count(*) FILTER (WHERE get_event_state(events) = 'open')::integer AS "open!",
               count(*) FILTER (WHERE get_event_state(events) = 'upcoming')::integer AS "upcoming!"
           FROM events
           WHERE published_at IS NOT NULL AND closes_at > now()
               AND ($1::uuid IS NULL OR brand_id = $1) AND ($2::uuid IS NULL OR collab_id = $2)"#,
        filter.brand_id,
        filter.collab_id,
    )
    .fetch_one(pool)
    .await
}
