use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::errors::NOT_LISTING_SELLER;
use super::models::{Listing, ListingCard, ListingStatus};
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::Page;

/// A listing whose row the transaction has locked.
pub struct LockedListing {
    pub id: Uuid,
    pub seller_id: Uuid,
    pub status: ListingStatus,
    pub title: String,
    pub price_krw: i32,
    pub category_id: Uuid,
    pub size: String,
    pub collab_id: Option<Uuid>,
    pub claim_id: Option<Uuid>,
    pub reserved_thread_id: Option<Uuid>,
    pub buyer_id: Option<Uuid>,
    pub cover_id: Uuid,
    /// False while moderation hides the listing or its seller.
    pub is_public: bool,
}

pub async fn get_listing(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Listing> {
    sqlx::query_as!(
        Listing,
        r#"SELECT (SELECT card::jsonb FROM describe_listing_cards($1, ARRAY[id]) AS card)
                   || jsonb_build_object('photos', describe_images(image_ids)) AS "card!: _",
               description,
               describe_trust_profile(seller_id) AS "seller!: _",
               describe_collab(collab_id) AS "collab: _",
               describe_price_history($1, collab_id) AS "price_history: _",
               (SELECT jsonb_build_object('id', events.id, 'title', events.title)
                FROM claims JOIN events ON events.id = event_id
                WHERE claims.id = claim_id) AS "won_event: _",
               CASE WHEN seller_id = $1 THEN claim_id END AS claim_id,
               CASE WHEN $1 IN (seller_id, buyer_id) THEN buyer_id END AS buyer_id,
               (SELECT id FROM trades WHERE listing_id = $2 AND can_view_trade($1, id)) AS trade_id,
               (SELECT id FROM threads WHERE listing_id = $2 AND buyer_id = $1) AS thread_id,
               (SELECT count(*) FROM threads
                WHERE listing_id = $2 AND can_view_thread(seller_id, id) AND has_member_message(id)
               ) AS "thread_count!",
               build_share_url('listing', id) AS "share_url!"
           FROM listings
           WHERE id = $2 AND can_view_listing($1, id)"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

/// Returns the cards of the visible listings among `listing_ids`, in that order.
pub async fn load_listing_cards(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    listing_ids: &[Uuid],
) -> sqlx::Result<Vec<ListingCard>> {
    let cards = sqlx::query_scalar!(
        r#"SELECT describe_listing_cards($1, $2) AS "card!: Json<ListingCard>""#,
        viewer_id,
        listing_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(cards.into_iter().map(|Json(card)| card).collect())
}

pub async fn load_card_page(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    ids: Page<Uuid>,
) -> ApiResult<Page<ListingCard>> {
    Ok(Page {
        items: load_listing_cards(executor, viewer_id, &ids.items).await?,
        next_cursor: ids.next_cursor,
    })
}

/// Locks a listing for a change by its seller. An invisible listing is 404, another's is 403.
pub async fn lock_own_listing(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedListing> {
    // The conditions name the row's columns, so that they are checked again after a lock wait.
    let listing = sqlx::query_as!(
        LockedListing,
        r#"SELECT id, seller_id, status AS "status: _", title, price_krw, category_id, size,
               collab_id, claim_id, reserved_thread_id, buyer_id, image_ids[1] AS "cover_id!",
               can_view_content(NULL, seller_id, hidden_at) AS "is_public!"
           FROM listings
           WHERE id = $2 AND deleted_at IS NULL AND can_view_content($1, seller_id, hidden_at)
           FOR NO KEY UPDATE"#,
        seller_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)?;
    if listing.seller_id != seller_id {
        return Err(NOT_LISTING_SELLER);
    }
    Ok(listing)
}
