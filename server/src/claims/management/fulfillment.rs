//! The transitions of a claim that a manager performs.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::queries::{LockedClaim, lock_managed_claim};
use crate::claims::announcements::{CLAIM_EXPIRED, PRIZE_PICKED_UP, PRIZE_SHIPPED};
use crate::claims::errors::{CLAIM_CLOSED, CLAIM_NOT_OVERDUE, CLAIM_PENDING, PICKUP_CODE_USED};
use crate::claims::forfeits::{Forfeit, forfeit_claims};
use crate::claims::models::ClaimStatus;
use crate::error::ApiResult;
use crate::events::{EventHeading, FulfillmentMethod};
use crate::notifications::notify;
use crate::session::BrandManager;

/// Marks a claimed prize fulfilled. A repeat with `tracking_number` corrects the number.
pub async fn fulfill_claim(
    pool: &PgPool,
    manager: BrandManager,
    id: Uuid,
    tracking_number: Option<&str>,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let claim = lock_managed_claim(&mut transaction, manager, id).await?;
    mark_fulfilled(&mut transaction, &claim, tracking_number).await?;
    Ok(transaction.commit().await?)
}

/// Like [`fulfill_claim`], but refuses a repeat, so that one code never releases two prizes.
pub async fn redeem_claim(pool: &PgPool, manager: BrandManager, id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let claim = lock_managed_claim(&mut transaction, manager, id).await?;
    if claim.status == ClaimStatus::Fulfilled {
        return Err(PICKUP_CODE_USED.with_field("code"));
    }
    mark_fulfilled(&mut transaction, &claim, None).await?;
    Ok(transaction.commit().await?)
}

async fn mark_fulfilled(
    connection: &mut PgConnection,
    claim: &LockedClaim,
    tracking_number: Option<&str>,
) -> ApiResult<()> {
    match claim.status {
        ClaimStatus::Pending => return Err(CLAIM_PENDING),
        ClaimStatus::Declined | ClaimStatus::Expired => return Err(CLAIM_CLOSED),
        ClaimStatus::Fulfilled if tracking_number.is_none() => return Ok(()),
        ClaimStatus::Claimed | ClaimStatus::Fulfilled => {}
    }
    sqlx::query!(
        "UPDATE claims
         SET status = 'fulfilled', fulfilled_at = coalesce(fulfilled_at, now()), tracking_number = $2
         WHERE id = $1",
        claim.id,
        tracking_number,
    )
    .execute(&mut *connection)
    .await?;
    let template = match claim.fulfillment_method {
        FulfillmentMethod::Delivery => &PRIZE_SHIPPED,
        FulfillmentMethod::Pickup => &PRIZE_PICKED_UP,
    };
    let heading = EventHeading::load(connection, claim.event_id).await?;
    let notification = heading.build_notification(template);
    Ok(notify(connection, &notification, claim.user_id.as_slice()).await?)
}

/// Expires an overdue claim and passes its prize on. A repeat changes nothing.
pub async fn expire_claim(
    pool: &PgPool,
    manager: BrandManager,
    id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let claim = lock_managed_claim(&mut transaction, manager, id).await?;
    if claim.status == ClaimStatus::Expired {
        return Ok(());
    }
    if !claim.is_overdue {
        return Err(CLAIM_NOT_OVERDUE);
    }
    let expiry = Forfeit::Expired {
        reason: Some(reason),
    };
    forfeit_claims(&mut transaction, claim.event_id, &[id], expiry).await?;
    let heading = EventHeading::load(&mut transaction, claim.event_id).await?;
    let notification = heading
        .build_notification(&CLAIM_EXPIRED)
        .with_text("reason", reason)
        .with_key(id);
    notify(&mut transaction, &notification, claim.user_id.as_slice()).await?;
    Ok(transaction.commit().await?)
}
