use sqlx::PgConnection;
use sqlx::postgres::PgQueryResult;
use uuid::Uuid;

use super::errors::{
    ANNOUNCEMENT_BEFORE_END, COLLAB_NOT_OWN, END_BEFORE_START, EVENT_ENDED, EVENT_NOT_DRAFT,
    EVENT_TERMS_FROZEN, GIFT_HAS_PAYMENT,
};
use super::lifecycle::apply_terms;
use super::models::{EventChanges, NewEvent};
use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::events::{
    EventState, FulfillmentMethod, PrizeKind, lock_owned_event, require_owned_event,
};
use crate::media::{ImageField, attach_images, release_images, replace_image};
use crate::session::BrandManager;
use crate::validation::{Integer, REQUIRED, Timestamp};

const COVER: ImageField = ImageField::public("event", "coverUrl");
const DEFAULT_CLAIM_PERIOD_HOURS: i32 = 72;
const DEFAULT_FULFILLMENT_PERIOD_DAYS: i32 = 7;

/// Each constraint of `events` that a request can violate, with its field and error.
const FIELD_ERRORS: [(&str, &str, ApiError); 8] = [
    ("events_collab_exists", "collabId", COLLAB_NOT_OWN),
    ("events_end_after_start", "endsAt", END_BEFORE_START),
    (
        "events_announce_after_end",
        "announceAt",
        ANNOUNCEMENT_BEFORE_END,
    ),
    ("events_gift_is_free", "prizeKind", GIFT_HAS_PAYMENT),
    ("events_purchase_has_price", "priceKrw", REQUIRED),
    ("events_purchase_is_payable", "checkoutUrl", REQUIRED),
    ("events_pickup_has_location", "pickupLocation", REQUIRED),
    ("events_pickup_has_opening_hours", "pickupHours", REQUIRED),
];

pub async fn create_draft(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    event: &NewEvent,
) -> ApiResult<()> {
    if let Some(source_id) = event.duplicate_of {
        require_owned_event(&mut *connection, manager, source_id).await?;
        attach_source_cover(connection, source_id, id).await?;
    }
    let cover_url = event.cover_url.as_deref();
    let cover_id = replace_image(connection, COVER, id, manager.id, cover_url).await?;
    insert_row(connection, manager, id, cover_id, event)
        .await
        .map_field_constraints(&FIELD_ERRORS)?;
    apply_terms(connection, id).await
}

pub async fn update_event(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    changes: &EventChanges,
) -> ApiResult<()> {
    let event = lock_owned_event(connection, manager, id).await?;
    if matches!(event.state, EventState::Closed | EventState::Announced) {
        return Err(EVENT_ENDED);
    }
    let is_frozen = sqlx::query_scalar!(r#"SELECT has_frozen_terms($1) AS "is_frozen!""#, id)
        .fetch_one(&mut *connection)
        .await?;
    if is_frozen {
        return Err(EVENT_TERMS_FROZEN);
    }
    if changes.cover_url.is_present() {
        let cover_url = changes.cover_url.as_deref();
        let cover_id = replace_image(connection, COVER, id, manager.id, cover_url).await?;
        sqlx::query!(
            "UPDATE events SET cover_id = $2 WHERE id = $1",
            id,
            cover_id
        )
        .execute(&mut *connection)
        .await?;
    }
    update_row(connection, id, changes)
        .await
        .map_field_constraints(&FIELD_ERRORS)?;
    apply_terms(connection, id).await
}

pub async fn delete_draft(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<()> {
    if lock_owned_event(connection, manager, id).await?.state != EventState::Draft {
        return Err(EVENT_NOT_DRAFT);
    }
    release_images(connection, COVER.owner_type, &[id]).await?;
    sqlx::query!("DELETE FROM events WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Makes the cover of `source_id` valid for `event_id`, also when another manager uploaded it.
async fn attach_source_cover(
    connection: &mut PgConnection,
    source_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<()> {
    let cover_id = sqlx::query_scalar!("SELECT cover_id FROM events WHERE id = $1", source_id)
        .fetch_one(&mut *connection)
        .await?;
    attach_images(connection, COVER.owner_type, event_id, cover_id.as_slice()).await
}

async fn insert_row(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    cover_id: Option<Uuid>,
    event: &NewEvent,
) -> sqlx::Result<PgQueryResult> {
    sqlx::query!(
        "INSERT INTO events (id, brand_id, cover_id, collab_id, title, rules, starts_at, ends_at,
             announce_at, winner_count, sizes, min_account_age_days, prize_kind, price_krw,
             checkout_url, fulfillment_method, pickup_location, pickup_hours, claim_period_hours,
             fulfillment_period_days)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
             $19, $20)",
        id,
        manager.brand_id,
        cover_id,
        event.collab_id,
        event.title.as_str(),
        event.rules.as_str(),
        event.starts_at.get(),
        event.ends_at.get(),
        event.announce_at.get(),
        event.winner_count.get(),
        &event.sizes.0.to_strings(),
        event.min_account_age_days.map_or(0, Integer::get),
        event.prize_kind as PrizeKind,
        event.price_krw.map(Integer::get),
        event.checkout_url.as_deref(),
        event.fulfillment_method as FulfillmentMethod,
        event.pickup_location.as_deref(),
        event.pickup_hours.as_deref(),
        event
            .claim_period_hours
            .map_or(DEFAULT_CLAIM_PERIOD_HOURS, Integer::get),
        event
            .fulfillment_period_days
            .map_or(DEFAULT_FULFILLMENT_PERIOD_DAYS, Integer::get),
    )
    .execute(connection)
    .await
}

async fn update_row(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &EventChanges,
) -> sqlx::Result<PgQueryResult> {
    let sizes = changes.sizes.as_ref().map(|sizes| sizes.0.to_strings());
    sqlx::query!(
        "UPDATE events SET
             title = coalesce($2, title),
             rules = coalesce($3, rules),
             starts_at = coalesce($4, starts_at),
             ends_at = coalesce($5, ends_at),
             announce_at = coalesce($6, announce_at),
             winner_count = coalesce($7, winner_count),
             sizes = coalesce($8, sizes),
             min_account_age_days = coalesce($9, min_account_age_days),
             prize_kind = coalesce($10, prize_kind),
             fulfillment_method = coalesce($11, fulfillment_method),
             claim_period_hours = coalesce($12, claim_period_hours),
             fulfillment_period_days = coalesce($13, fulfillment_period_days),
             collab_id = CASE WHEN $14 THEN $15 ELSE collab_id END,
             price_krw = CASE WHEN $16 THEN $17 ELSE price_krw END,
             checkout_url = CASE WHEN $18 THEN $19 ELSE checkout_url END,
             pickup_location = CASE WHEN $20 THEN $21 ELSE pickup_location END,
             pickup_hours = CASE WHEN $22 THEN $23 ELSE pickup_hours END
         WHERE id = $1",
        id,
        changes.title.as_deref(),
        changes.rules.as_deref(),
        changes.starts_at.map(Timestamp::get),
        changes.ends_at.map(Timestamp::get),
        changes.announce_at.map(Timestamp::get),
        changes.winner_count.map(Integer::get),
        sizes.as_deref(),
        changes.min_account_age_days.map(Integer::get),
        changes.prize_kind as Option<PrizeKind>,
        changes.fulfillment_method as Option<FulfillmentMethod>,
        changes.claim_period_hours.map(Integer::get),
        changes.fulfillment_period_days.map(Integer::get),
        changes.collab_id.is_present(),
        changes.collab_id.as_option().copied(),
        changes.price_krw.is_present(),
        changes.price_krw.as_option().map(|price| price.get()),
        changes.checkout_url.is_present(),
        changes.checkout_url.as_deref(),
        changes.pickup_location.is_present(),
        changes.pickup_location.as_deref(),
        changes.pickup_hours.is_present(),
        changes.pickup_hours.as_deref(),
    )
    .execute(connection)
    .await
}
