use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::errors::DRAW_NOT_RUN;
use super::models::{DrawProof, Winner};
use super::ticket_list::count_list_bytes;
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Page, PageQuery};

/// Counts the tickets of a draw, and refuses an event that has had none.
pub async fn count_drawn_tickets(pool: &PgPool, viewer_id: Uuid, event_id: Uuid) -> ApiResult<i32> {
    sqlx::query_scalar!(
        "SELECT CASE WHEN drawn_at IS NOT NULL THEN count_entries(id) END
         FROM events WHERE id = $2 AND can_view_event($1, id)",
        viewer_id,
        event_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?
    .ok_or(DRAW_NOT_RUN)
}

pub async fn get_proof(pool: &PgPool, viewer_id: Uuid, event_id: Uuid) -> ApiResult<DrawProof> {
    let ticket_count = count_drawn_tickets(pool, viewer_id, event_id).await?;
    let draw = sqlx::query!(
        r#"SELECT draw_seed AS "draw_seed!", seed_commitment AS "seed_commitment!",
               ticket_list_hash AS "ticket_list_hash!", winner_count,
               ARRAY(SELECT format_ticket_id(ticket_id) FROM claims
                     WHERE event_id = $1 AND NOT is_promotion ORDER BY rank) AS "winning_ids!",
               ARRAY(SELECT format_ticket_id(ticket_id) FROM claims
                     WHERE event_id = $1 AND is_promotion ORDER BY rank) AS "promoted_ids!",
               ARRAY(SELECT format_ticket_id(ticket_id) FROM entries
                     WHERE event_id = $1 AND is_excluded ORDER BY ticket_id) AS "excluded_ids!"
           FROM events WHERE id = $1 AND drawn_at IS NOT NULL"#,
        event_id,
    )
    .fetch_one(pool)
    .await?;
    Ok(DrawProof {
        draw_seed: draw.draw_seed,
        seed_commitment: draw.seed_commitment,
        ticket_list_hash: draw.ticket_list_hash,
        winner_count: draw.winner_count,
        ticket_count,
        ticket_list_bytes: count_list_bytes(ticket_count),
        winning_ticket_ids: draw.winning_ids,
        promoted_ticket_ids: draw.promoted_ids,
        excluded_ticket_ids: draw.excluded_ids,
    })
}

struct WinnerRow {
    winner: Json<Winner>,
}

pub async fn list_winners(
    pool: &PgPool,
    viewer_id: Uuid,
    event_id: Uuid,
    is_promotion: bool,
    page: &PageQuery,
) -> ApiResult<Page<Winner>> {
    let rows = sqlx::query_as!(
        WinnerRow,
        r#"SELECT describe_winner($1, claims) AS "winner!: _" FROM claims
           WHERE event_id = $2 AND is_promotion = $3 AND rank > $4
           ORDER BY rank LIMIT 21"#,
        viewer_id,
        event_id,
        is_promotion,
        page.decode_ascending::<i32>()?.key,
    )
    .fetch_all(pool)
    .await?;
    // A rank is unique within its event, so the cursor needs no row ID.
    Ok(Page::from_rows(rows, |row| (row.winner.rank, event_id)).map(|row| row.winner.0))
}
