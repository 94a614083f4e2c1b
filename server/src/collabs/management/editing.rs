use sqlx::PgConnection;
use sqlx::postgres::PgQueryResult;
use uuid::Uuid;

use super::models::{CollabChanges, NewCollab};
use super::queries::lock_owned_collab;
use crate::collabs::announcements::{notify_partner_managers, synchronize_announcements};
use crate::collabs::errors::{
    COLLAB_NOT_DRAFT, DUPLICATE_PARTNER, OWN_BRAND_REQUIRED, PARTNER_DETACHED, UNKNOWN_CATEGORY,
    UNKNOWN_PARTNER,
};
use crate::collabs::models::CollabStatus;
use crate::error::{ApiResult, MapConstraint};
use crate::event_management::UnlinkEvents;
use crate::jobs;
use crate::media::{ImageField, release_images, replace_images};
use crate::notifications::withdraw_notifications;
use crate::session::BrandManager;
use crate::target_likes::delete_target_likes;
use crate::visibility::TargetType;

const IMAGES: ImageField = ImageField::public("collab", "imageUrls");

pub async fn insert_draft(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    collab: &NewCollab,
) -> ApiResult<()> {
    let image_ids = replace_images(connection, IMAGES, id, manager.id, &collab.image_urls).await?;
    let insertion = sqlx::query!(
        "INSERT INTO collabs (id, created_by, owner_brand_id, title, description, partner_ids,
             image_ids, category_id, release_at, price_krw, is_limited, shop_url)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)",
        id,
        manager.id,
        manager.brand_id,
        collab.title.as_str(),
        collab.description.as_str(),
        collab.partner_ids.as_slice(),
        &image_ids,
        collab.category_id,
        collab.release_at.get(),
        collab.price_krw.map(|price| price.get()),
        collab.is_limited,
        collab.shop_url.as_deref(),
    );
    map_field_errors(insertion.execute(&mut *connection).await)?;
    Ok(notify_partner_managers(connection, id).await?)
}

pub async fn update_collab(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    changes: &CollabChanges,
) -> ApiResult<()> {
    lock_owned_collab(connection, manager, id).await?;
    let image_ids = match &changes.image_urls {
        Some(urls) => Some(replace_images(connection, IMAGES, id, manager.id, urls).await?),
        None => None,
    };
    let update = sqlx::query!(
        "UPDATE collabs SET
             title = coalesce($2, title),
             description = coalesce($3, description),
             partner_ids = coalesce($4, partner_ids),
             image_ids = coalesce($5, image_ids),
             category_id = coalesce($6, category_id),
             release_at = coalesce($7, release_at),
             is_limited = coalesce($8, is_limited),
             price_krw = CASE WHEN $9 THEN $10 ELSE price_krw END,
             shop_url = CASE WHEN $11 THEN $12 ELSE shop_url END
         WHERE id = $1",
        id,
        changes.title.as_deref(),
        changes.description.as_deref(),
        changes.partner_ids.as_deref(),
        image_ids.as_deref(),
        changes.category_id,
        changes.release_at.map(|time| time.get()),
        changes.is_limited,
        changes.price_krw.is_present(),
        changes.price_krw.as_option().map(|price| price.get()),
        changes.shop_url.is_present(),
        changes.shop_url.as_deref(),
    );
    map_field_errors(update.execute(&mut *connection).await)?;
    if changes.partner_ids.is_some() {
        jobs::enqueue(connection, &UnlinkEvents { collab_id: id }).await?;
    }
    notify_partner_managers(connection, id).await?;
    Ok(synchronize_announcements(connection, id).await?)
}

pub async fn delete_draft(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<()> {
    if lock_owned_collab(connection, manager, id).await?.status != CollabStatus::Draft {
        return Err(COLLAB_NOT_DRAFT);
    }
    release_images(connection, IMAGES.owner_type, &[id]).await?;
    withdraw_notifications(connection, id).await?;
    delete_target_likes(connection, TargetType::Collab, &[id]).await?;
    sqlx::query!("DELETE FROM collabs WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

fn map_field_errors(result: sqlx::Result<PgQueryResult>) -> ApiResult<PgQueryResult> {
    let field_errors = [
        ("collabs_owner_is_partner", "partnerIds", OWN_BRAND_REQUIRED),
        (
            "collabs_partners_not_detached",
            "partnerIds",
            PARTNER_DETACHED,
        ),
        ("collab_partners_distinct", "partnerIds", DUPLICATE_PARTNER),
        (
            "collab_partners_brand_exists",
            "partnerIds",
            UNKNOWN_PARTNER,
        ),
        ("collabs_category_exists", "categoryId", UNKNOWN_CATEGORY),
    ];
    result.map_field_constraints(&field_errors)
}
