//! Status changes and deletion.

use sqlx::PgConnection;
use uuid::Uuid;

use super::editing::PHOTOS;
use super::errors::LISTING_SOLD;
use super::models::{ListingStatus, ListingStatusChange};
use super::queries::lock_own_listing;
use crate::error::ApiResult;
use crate::media::release_images;
use crate::notifications::{stop_fan_outs, withdraw_notifications};

/// Active and reserved change to any status; sold is final. Repeating a change has no effect.
pub async fn set_status(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
    change: &ListingStatusChange,
) -> ApiResult<()> {
    let listing = lock_own_listing(connection, seller_id, id).await?;
    if listing.status == change.status {
        return Ok(());
    }
    if listing.status == ListingStatus::Sold {
        return Err(LISTING_SOLD);
    }
    sqlx::query!(
        "UPDATE listings SET status = $2 WHERE id = $1",
        id,
        change.status as ListingStatus,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_listing(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    lock_own_listing(connection, seller_id, id).await?;
    erase_listings(connection, &[id]).await?;
    stop_fan_outs(connection, id).await?;
    Ok(withdraw_notifications(connection, id).await?)
}

/// Marks listings as deleted and erases what their threads and trades do not show. The prize of an
/// unsold listing can be listed again.
pub async fn erase_listings(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE listings
         SET deleted_at = now(), image_ids = '{}', description = '', area = NULL,
             claim_id = CASE WHEN status = 'sold' THEN claim_id END
         WHERE id = ANY ($1) AND deleted_at IS NULL",
        ids,
    )
    .execute(&mut *connection)
    .await?;
    release_images(connection, PHOTOS.owner_type, ids).await
}
