//! The listings of one seller.

use sqlx::PgPool;
use uuid::Uuid;

use super::models::{ListingCard, ListingStatus, ListingStatusCounts, OwnListingPage};
use super::queries::load_card_page;
use crate::error::ApiResult;
use crate::pagination::{Cursor, Page};

pub async fn list_seller_listings(
    pool: &PgPool,
    viewer_id: Uuid,
    seller_id: Uuid,
    status: Option<ListingStatus>,
    keyword: Option<&str>,
    cursor: Cursor,
) -> ApiResult<Page<ListingCard>> {
    let positions = sqlx::query!(
        "SELECT id, created_at FROM listings
         WHERE seller_id = $2 AND (created_at, id) < ($3, $4)
             AND ($5::listing_status IS NULL OR status = $5) AND contains_query(search_text, $6)
             AND deleted_at IS NULL AND can_view_content($1, seller_id, hidden_at)
         ORDER BY created_at DESC, id DESC LIMIT 21",
        viewer_id,
        seller_id,
        cursor.key,
        cursor.id,
        status as Option<ListingStatus>,
        keyword,
    )
    .fetch_all(pool)
    .await?;
    let ids = Page::from_rows(positions, |row| (row.created_at, row.id)).map(|row| row.id);
    load_card_page(pool, viewer_id, ids).await
}

pub async fn list_own_listings(
    pool: &PgPool,
    seller_id: Uuid,
    status: Option<ListingStatus>,
    keyword: Option<&str>,
    cursor: Cursor,
) -> ApiResult<OwnListingPage> {
    let Page { items, next_cursor } =
        list_seller_listings(pool, seller_id, seller_id, status, keyword, cursor).await?;
    let counts = sqlx::query_as!(
        ListingStatusCounts,
        r#"SELECT count(*) FILTER (WHERE status = 'active') AS "active!",
               count(*) FILTER (WHERE status = 'reserved') AS "reserved!",
               count(*) FILTER (WHERE status = 'sold') AS "sold!"
           FROM listings
           WHERE seller_id = $1 AND deleted_at IS NULL AND contains_query(search_text, $2)"#,
        seller_id,
        keyword,
    )
    .fetch_one(pool)
    .await?;
    Ok(OwnListingPage {
        items,
        next_cursor,
        counts,
    })
}
