use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::{LISTING_NOT_ACTIVE, OWN_LISTING_CHAT};
use super::models::{Thread, ThreadFilter, ThreadRole};
use crate::error::{ApiResult, NOT_FOUND};
use crate::idempotency::CreateOutcome;
use crate::pagination::{Cursor, Page};

/// Returns the buyer's thread on a listing, even a hidden or deleted one. Only an active listing
/// gets a new thread. The caller checks that the thread is visible.
pub async fn open_thread(
    connection: &mut PgConnection,
    buyer_id: Uuid,
    listing_id: Uuid,
) -> ApiResult<CreateOutcome> {
    // The lock orders this after a concurrent status change or a concurrent duplicate.
    let listing = sqlx::query!(
        r#"SELECT seller_id, status = 'active' AS "is_active!"
           FROM listings
           WHERE id = $2 AND deleted_at IS NULL AND can_view_content($1, seller_id, hidden_at)
           FOR NO KEY UPDATE"#,
        buyer_id,
        listing_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(id) = find_thread_id(connection, buyer_id, listing_id).await? {
        return Ok(CreateOutcome {
            id,
            is_written: false,
        });
    }
    let listing = listing.ok_or(NOT_FOUND)?;
    if listing.seller_id == buyer_id {
        return Err(OWN_LISTING_CHAT);
    }
    if !listing.is_active {
        return Err(LISTING_NOT_ACTIVE);
    }
    let id = sqlx::query_scalar!(
        "INSERT INTO threads (listing_id, buyer_id, seller_id) VALUES ($1, $2, $3) RETURNING id",
        listing_id,
        buyer_id,
        listing.seller_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(CreateOutcome {
        id,
        is_written: true,
    })
}

async fn find_thread_id(
    connection: &mut PgConnection,
    buyer_id: Uuid,
    listing_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM threads WHERE listing_id = $1 AND buyer_id = $2",
        listing_id,
        buyer_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_thread(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Thread> {
    let thread = sqlx::query_scalar!(
        r#"SELECT thread AS "thread!: Json<Thread>" FROM describe_threads(ARRAY[$1::uuid], ARRAY[$2::uuid])"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?;
    thread.map(|Json(thread)| thread).ok_or(NOT_FOUND)
}

pub async fn get_last_sequence(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<i32> {
    sqlx::query_scalar!(
        "SELECT last_sequence FROM threads WHERE id = $2 AND can_view_thread($1, id)",
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn list_threads(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &ThreadFilter,
    cursor: Cursor,
) -> ApiResult<Page<Thread>> {
    // OFFSET 0 sorts first, so that visibility is checked only until the page is full.
    let rows = sqlx::query_scalar!(
        r#"WITH page AS (
               SELECT id FROM (
                   SELECT id, buyer_id, last_message_at FROM threads
                   WHERE ((buyer_id = $1 AND $2) OR (seller_id = $1 AND $3))
                       AND ($4::uuid IS NULL OR listing_id = $4)
                       AND (last_message_at, id) < ($5, $6)
                   ORDER BY last_message_at DESC, id DESC
                   OFFSET 0
               ) AS sorted
               WHERE can_view_thread($1, id) AND (buyer_id = $1 OR has_member_message(id))
               ORDER BY last_message_at DESC, id DESC
               LIMIT 21
           )
           SELECT thread AS "thread!: Json<Thread>"
           FROM describe_threads(ARRAY(SELECT $1 FROM page), ARRAY(SELECT id FROM page))"#,
        viewer_id,
        filter.role != Some(ThreadRole::Seller),
        filter.role != Some(ThreadRole::Buyer),
        filter.listing_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    let page = Page::from_rows(rows, |thread| (thread.last_message_at, thread.id));
    Ok(page.map(|Json(thread)| thread))
}
