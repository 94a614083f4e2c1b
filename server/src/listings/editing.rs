use sqlx::PgConnection;
use uuid::Uuid;

use super::announcements::announce_listing;
use super::errors::{
    LISTING_RESERVED, LISTING_SOLD, PRIZE_ALREADY_LISTED, PRIZE_NOT_RECEIVED, UNKNOWN_COLLAB,
    UNKNOWN_SIZE,
};
use super::models::{ListingChanges, ListingCondition, ListingStatus, NewListing};
use super::price::ListingPrice;
use super::prizes::require_matching_prize;
use super::queries::{LockedListing, lock_own_listing};
use super::system_messages::{SystemEvent, add_system_message};
use crate::collabs::UNKNOWN_CATEGORY;
use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::media::{ImageField, replace_images};

pub const PHOTOS: ImageField = ImageField::public("listing", "photoUrls");
/// The size that every category accepts.
const OTHER_SIZE: &str = "Other";

/// Each constraint of `listings` that a request can violate, with its field and error.
const FIELD_ERRORS: [(&str, &str, ApiError); 4] = [
    ("listings_category_exists", "categoryId", UNKNOWN_CATEGORY),
    ("listings_collab_exists", "collabId", UNKNOWN_COLLAB),
    ("listings_claim_exists", "claimId", PRIZE_NOT_RECEIVED),
    ("listings_claim_unique", "claimId", PRIZE_ALREADY_LISTED),
];

pub async fn insert_listing(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
    listing: &NewListing,
) -> ApiResult<()> {
    let image_ids = replace_images(connection, PHOTOS, id, seller_id, &listing.photo_urls).await?;
    let insertion = sqlx::query!(
        "INSERT INTO listings (id, seller_id, title, collab_id, category_id, size, condition,
             price_krw, description, image_ids, area, claim_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, nullif($11, ''), $12)",
        id,
        seller_id,
        listing.title.as_str(),
        listing.collab_id,
        listing.category_id,
        listing.size.as_str(),
        listing.condition as ListingCondition,
        listing.price_krw.get(),
        listing.description.as_str(),
        &image_ids,
        listing.area.as_deref(),
        listing.claim_id,
    );
    insertion
        .execute(&mut *connection)
        .await
        .map_field_constraints(&FIELD_ERRORS)?;
    let inserted = lock_own_listing(connection, seller_id, id).await?;
    validate_references(connection, &inserted, None).await?;
    Ok(announce_listing(connection, &inserted, None).await?)
}

pub async fn update_listing(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
    changes: &ListingChanges,
) -> ApiResult<()> {
    let previous = lock_own_listing(connection, seller_id, id).await?;
    match previous.status {
        ListingStatus::Active => apply_changes(connection, seller_id, id, changes).await?,
        ListingStatus::Reserved => return Err(LISTING_RESERVED),
        ListingStatus::Sold => return Err(LISTING_SOLD),
    }
    let updated = lock_own_listing(connection, seller_id, id).await?;
    validate_references(connection, &updated, Some(&previous)).await?;
    if updated.is_public && updated.price_krw != previous.price_krw {
        let event = SystemEvent::PriceChanged {
            previous_price_krw: previous.price_krw,
            price_krw: updated.price_krw,
        };
        add_system_message(connection, id, event).await?;
    }
    Ok(announce_listing(connection, &updated, Some(&previous)).await?)
}

async fn apply_changes(
    connection: &mut PgConnection,
    seller_id: Uuid,
    id: Uuid,
    changes: &ListingChanges,
) -> ApiResult<()> {
    let image_ids = match &changes.photo_urls {
        Some(urls) => Some(replace_images(connection, PHOTOS, id, seller_id, urls).await?),
        None => None,
    };
    let update = sqlx::query!(
        "UPDATE listings SET
             title = coalesce($2, title),
             category_id = coalesce($3, category_id),
             size = coalesce($4, size),
             condition = coalesce($5, condition),
             price_krw = coalesce($6, price_krw),
             previous_price_krw =
                 CASE WHEN $6 < price_krw THEN price_krw WHEN $6 > price_krw THEN NULL ELSE previous_price_krw END,
             description = coalesce($7, description),
             image_ids = coalesce($8, image_ids),
             area = CASE WHEN $9 THEN nullif($10, '') ELSE area END,
             collab_id = CASE WHEN $11 THEN $12 ELSE collab_id END,
             claim_id = CASE WHEN $13 THEN $14 ELSE claim_id END
         WHERE id = $1",
        id,
        changes.title.as_deref(),
        changes.category_id,
        changes.size.as_deref(),
        changes.condition as Option<ListingCondition>,
        changes.price_krw.map(ListingPrice::get),
        changes.description.as_deref(),
        image_ids.as_deref(),
        changes.area.is_present(),
        changes.area.as_deref(),
        changes.collab_id.is_present(),
        changes.collab_id.as_option(),
        changes.claim_id.is_present(),
        changes.claim_id.as_option(),
    );
    update
        .execute(connection)
        .await
        .map_field_constraints(&FIELD_ERRORS)?;
    Ok(())
}

/// Checks only the values that differ from `previous`, so that a listing stays editable after its
/// size leaves the category or its collab is unpublished.
async fn validate_references(
    connection: &mut PgConnection,
    listing: &LockedListing,
    previous: Option<&LockedListing>,
) -> ApiResult<()> {
    if previous
        .is_none_or(|old| (old.category_id, &old.size) != (listing.category_id, &listing.size))
    {
        require_category_size(connection, listing.category_id, &listing.size).await?;
    }
    if let Some(collab_id) = listing.collab_id
        && previous.is_none_or(|old| old.collab_id != listing.collab_id)
    {
        require_published_collab(connection, collab_id).await?;
    }
    require_matching_prize(connection, listing).await
}

pub async fn require_category_size(
    connection: &mut PgConnection,
    category_id: Uuid,
    size: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM categories WHERE id = $1 AND $2 = ANY (sizes || $3::text)",
        category_id,
        size,
        OTHER_SIZE,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(UNKNOWN_SIZE.with_field("size"))?;
    Ok(())
}

async fn require_published_collab(connection: &mut PgConnection, collab_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!(
        r#"SELECT can_view_collab(NULL, $1) AS "is_published!""#,
        collab_id
    )
    .fetch_one(connection)
    .await?
    .then_some(())
    .ok_or(UNKNOWN_COLLAB.with_field("collabId"))
}
