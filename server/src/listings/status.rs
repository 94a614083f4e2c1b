//! Status changes and deletion.

use sqlx::PgConnection;
use uuid::Uuid;

use super::editing::PHOTOS;
use super::errors::LISTING_SOLD;
use super::models::{ListingStatus, ListingStatusChange};
use super::queries::lock_own_listing;
use super::system_messages::{SystemEvent, add_system_message, announce_reservation};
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
    let thread_id = change
        .thread_id
        .filter(|_| change.status == ListingStatus::Reserved);
    let names_other_thread = thread_id.is_some() && thread_id != listing.reserved_thread_id;
    if listing.status == change.status && !names_other_thread {
        return Ok(());
    }
    if listing.status == ListingStatus::Sold {
        return Err(LISTING_SOLD);
    }
    match change.status {
        ListingStatus::Active => {
            add_system_message(connection, id, SystemEvent::BackOnSale).await?
        }
        ListingStatus::Reserved => announce_reservation(connection, id, thread_id).await?,
        ListingStatus::Sold => add_system_message(connection, id, SystemEvent::Sold).await?,
    }
    sqlx::query!(
        "UPDATE listings SET status = $2, reserved_thread_id = $3 WHERE id = $1",
        id,
        change.status as ListingStatus,
        thread_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Marks the listing as deleted and erases what its threads and its trade do not show. The prize of
/// an unsold listing can be listed again.
pub async fn delete_listing(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    lock_own_listing(connection, seller_id, id).await?;
    sqlx::query!(
        "UPDATE listings SET deleted_at = now(), image_ids = '{}', description = '', area = NULL,
             claim_id = CASE WHEN status = 'sold' THEN claim_id END
         WHERE id = $1",
        id,
    )
    .execute(&mut *connection)
    .await?;
    release_images(connection, PHOTOS.owner_type, &[id]).await?;
    add_system_message(connection, id, SystemEvent::ListingDeleted).await?;
    stop_fan_outs(connection, id).await?;
    Ok(withdraw_notifications(connection, id).await?)
}
