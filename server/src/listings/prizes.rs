//! "Won on Twofold": a fulfilled claim backs one listing.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::{PRIZE_NOT_RECEIVED, PRIZE_OF_OTHER_COLLAB};
use super::models::ListablePrize;
use super::queries::LockedListing;
use crate::error::ApiResult;
use crate::pagination::{Cursor, Page};

/// Checks that the listing's claim, if any, is the seller's, fulfilled, and for the linked collab.
pub async fn require_matching_prize(
    connection: &mut PgConnection,
    listing: &LockedListing,
) -> ApiResult<()> {
    let Some(claim_id) = listing.claim_id else {
        return Ok(());
    };
    let prize_collab_id = sqlx::query_scalar!(
        "SELECT collab_id FROM claims JOIN events ON events.id = event_id
         WHERE claims.id = $1 AND user_id = $2 AND status = 'fulfilled'",
        claim_id,
        listing.seller_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(PRIZE_NOT_RECEIVED.with_field("claimId"))?;
    if prize_collab_id != listing.collab_id {
        return Err(PRIZE_OF_OTHER_COLLAB.with_field("claimId"));
    }
    Ok(())
}

pub async fn list_listable_prizes(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Page<ListablePrize>> {
    let prizes = sqlx::query_as!(
        ListablePrize,
        r#"SELECT claims.id AS claim_id, title AS event_title, size,
               describe_collab(collab_id) AS "collab: _", fulfilled_at AS "fulfilled_at!"
           FROM claims JOIN events ON events.id = event_id
           WHERE user_id = $1 AND (fulfilled_at, claims.id) < ($2, $3)
               AND (collab_id IS NULL OR can_view_collab(NULL, collab_id))
               AND NOT EXISTS (SELECT FROM listings WHERE claim_id = claims.id)
           ORDER BY fulfilled_at DESC, claims.id DESC LIMIT 21"#,
        user_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(prizes, |prize| {
        (prize.fulfilled_at, prize.claim_id)
    }))
}
