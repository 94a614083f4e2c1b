use sqlx::PgConnection;
use uuid::Uuid;

use super::announcements::{announce_completion, schedule_review_reminder};
use super::errors::{BUYER_MESSAGE_REQUIRED, BUYER_UNAVAILABLE};
use super::models::TradeCompletion;
use crate::error::ApiResult;
use crate::listings::{
    LISTING_SOLD, ListingPrice, ListingStatus, LockedListing, announce_trade, lock_own_listing,
};
use crate::media::attach_images;

/// The `owner_type` under which a trade attaches its cover photo.
pub const COVER_OWNER_TYPE: &str = "trade";

/// Sells an active or reserved listing to a buyer. The listing's lock serializes concurrent
/// completions, and a repeat with the same buyer has no effect.
pub async fn complete_trade(
    connection: &mut PgConnection,
    seller_id: Uuid,
    listing_id: Uuid,
    completion: &TradeCompletion,
) -> ApiResult<()> {
    let buyer_id = completion.buyer_id;
    let listing = lock_own_listing(connection, seller_id, listing_id).await?;
    if listing.buyer_id == Some(buyer_id) {
        return Ok(());
    }
    if listing.status == ListingStatus::Sold {
        return Err(LISTING_SOLD);
    }
    require_eligible_buyer(connection, &listing, buyer_id).await?;

    let trade = sqlx::query!(
        r#"WITH sold AS (UPDATE listings SET status = 'sold', buyer_id = $2 WHERE id = $1 RETURNING *)
           INSERT INTO trades
               (listing_id, seller_id, buyer_id, collab_id, image_id, price_krw, condition, size, title)
           SELECT id, seller_id, buyer_id, collab_id, image_ids[1], coalesce($3, price_krw),
               condition, size, title
           FROM sold
           RETURNING id, price_krw, get_review_deadline(trades) AS "review_deadline!""#,
        listing_id,
        buyer_id,
        completion.price_krw.map(ListingPrice::get),
    )
    .fetch_one(&mut *connection)
    .await?;
    attach_images(connection, COVER_OWNER_TYPE, trade.id, &[listing.cover_id]).await?;
    announce_trade(connection, listing_id, buyer_id).await?;
    announce_completion(connection, trade.id, &listing, buyer_id, trade.price_krw).await?;
    Ok(schedule_review_reminder(connection, trade.id, trade.review_deadline).await?)
}

async fn require_eligible_buyer(
    connection: &mut PgConnection,
    listing: &LockedListing,
    buyer_id: Uuid,
) -> ApiResult<()> {
    let is_available = sqlx::query_scalar!(
        r#"SELECT can_view_thread(seller_id, id) AND get_participant_status(buyer_id) = 'active'
               AS "is_available!"
           FROM threads
           WHERE listing_id = $1 AND buyer_id = $2
               AND EXISTS (SELECT FROM messages WHERE thread_id = threads.id AND sender_id = $2)"#,
        listing.id,
        buyer_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(BUYER_MESSAGE_REQUIRED)?;
    is_available.then_some(()).ok_or(BUYER_UNAVAILABLE)
}
