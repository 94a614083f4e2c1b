use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::BRAND_NAME_TAKEN;
use super::models::{BrandChanges, BrandKind, NewBrand};
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::media::{ImageField, replace_image};

const LOGO: ImageField = ImageField::public("brand_logo", "logoUrl");
const COVER: ImageField = ImageField::public("brand_cover", "coverUrl");

pub async fn insert_brand(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    brand: &NewBrand,
) -> ApiResult<()> {
    let logo_id = replace_image(connection, LOGO, id, user_id, brand.logo_url.as_ref()).await?;
    let cover_id = replace_image(connection, COVER, id, user_id, brand.cover_url.as_ref()).await?;
    sqlx::query!(
        "INSERT INTO brands (id, name, kind, aliases, bio, logo_id, cover_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        brand.name.as_str(),
        brand.kind as BrandKind,
        &brand.aliases.to_strings(),
        brand.bio.as_str(),
        logo_id,
        cover_id,
    )
    .execute(connection)
    .await
    .map_constraint("brands_name_unique", BRAND_NAME_TAKEN.with_field("name"))?;
    Ok(())
}

pub async fn update_brand(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    changes: &BrandChanges,
) -> ApiResult<()> {
    let aliases = changes.aliases.as_ref().map(|aliases| aliases.to_strings());
    let mut brand = sqlx::query!(
        "SELECT logo_id, cover_id FROM brands WHERE id = $1 FOR NO KEY UPDATE",
        id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(NOT_FOUND)?;
    let BrandChanges {
        logo_url,
        cover_url,
        ..
    } = changes;
    if logo_url.is_present() {
        brand.logo_id = replace_image(connection, LOGO, id, user_id, logo_url.as_deref()).await?;
    }
    if cover_url.is_present() {
        brand.cover_id =
            replace_image(connection, COVER, id, user_id, cover_url.as_deref()).await?;
    }
    sqlx::query!(
        "UPDATE brands
         SET name = coalesce($2, name), kind = coalesce($3, kind), aliases = coalesce($4, aliases),
             bio = coalesce($5, bio), logo_id = $6, cover_id = $7
         WHERE id = $1",
        id,
        changes.name.as_deref(),
        changes.kind as Option<BrandKind>,
        aliases.as_deref(),
        changes.bio.as_deref(),
        brand.logo_id,
        brand.cover_id,
    )
    .execute(connection)
    .await
    .map_constraint("brands_name_unique", BRAND_NAME_TAKEN.with_field("name"))?;
    Ok(())
}
