use sqlx::PgPool;
use uuid::Uuid;

use super::errors::OWN_LISTING_NOT_SAVABLE;
use super::models::ListingCard;
use super::queries::load_card_page;
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};

pub async fn insert_save(pool: &PgPool, user_id: Uuid, listing_id: Uuid) -> ApiResult<()> {
    let seller_id = sqlx::query_scalar!(
        "WITH listing AS (
             SELECT seller_id FROM listings WHERE id = $2 AND can_view_listing($1, id)
         ), save AS (
             INSERT INTO listing_saves (user_id, listing_id)
             SELECT $1, $2 FROM listing WHERE seller_id <> $1
             ON CONFLICT DO NOTHING
         )
         SELECT seller_id FROM listing",
        user_id,
        listing_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    (seller_id != user_id)
        .then_some(())
        .ok_or(OWN_LISTING_NOT_SAVABLE)
}

pub async fn delete_save(pool: &PgPool, user_id: Uuid, listing_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM listing_saves WHERE user_id = $1 AND listing_id = $2",
        user_id,
        listing_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_saved_listings(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Page<ListingCard>> {
    let saves = sqlx::query!(
        "SELECT listing_id, created_at FROM listing_saves
         WHERE user_id = $1 AND (created_at, listing_id) < ($2, $3) AND can_view_listing($1, listing_id)
         ORDER BY created_at DESC, listing_id DESC LIMIT 21",
        user_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    let page = Page::from_rows(saves, |save| (save.created_at, save.listing_id));
    load_card_page(pool, user_id, page.map(|save| save.listing_id)).await
}
