//! Validates and stores the items of a section. Errors name the field as `items.<index>.<field>`.

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{
    COLLAB_REQUIRED, DISCOUNT_NEEDS_PRICE, DISCOUNT_NOT_ALLOWED, DISCOUNT_REQUIRED, DUPLICATE_ITEM,
    END_NOT_AFTER_START, ONE_TARGET_REQUIRED, RISING_HAS_NO_ITEMS, UNKNOWN_TARGET,
};
use super::models::NewPicksItem;
use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::media::{ImageField, replace_images};
use crate::picks::models::PicksSectionKind;
use crate::session::Editor;

pub const ITEM_IMAGES: ImageField = ImageField::public("picks_section", "items");

pub async fn replace_items(
    connection: &mut PgConnection,
    editor: Editor,
    section_id: Uuid,
    kind: PicksSectionKind,
    items: &[NewPicksItem],
) -> ApiResult<()> {
    let urls = Vec::from_iter(items.iter().filter_map(|item| item.image_url.as_deref()));
    let mut image_ids = replace_images(connection, ITEM_IMAGES, section_id, editor.id, &urls)
        .await?
        .into_iter();
    // Deleting an article locks it before its items. The same order here prevents a deadlock.
    for (index, item) in items.iter().enumerate() {
        validate_fields(kind, item, &items[..index])?;
        validate_target(connection, index, item).await?;
    }
    sqlx::query!("DELETE FROM picks_items WHERE section_id = $1", section_id)
        .execute(&mut *connection)
        .await?;
    for (index, item) in items.iter().enumerate() {
        let image_id = item.image_url.as_ref().and_then(|_| image_ids.next());
        append_item(connection, section_id, index, item, image_id).await?;
    }
    Ok(())
}

fn build_item_error(error: ApiError, index: usize, field: &str) -> ApiError {
    error.with_field(format!("items.{index}.{field}"))
}

/// Checks that `item` has the fields that a section of `kind` requires.
fn validate_fields(
    kind: PicksSectionKind,
    item: &NewPicksItem,
    previous_items: &[NewPicksItem],
) -> ApiResult<()> {
    use PicksSectionKind::{Banner, Category, Discount, Rising};
    let has_same_collab = |other: &NewPicksItem| other.collab_id == item.collab_id;
    let is_duplicate = previous_items.iter().any(has_same_collab);
    let (error, field) = match kind {
        Rising => return Err(RISING_HAS_NO_ITEMS.with_field("items")),
        Category | Discount if item.collab_id.is_none() => (COLLAB_REQUIRED, "collabId"),
        Category | Discount if is_duplicate => (DUPLICATE_ITEM, "collabId"),
        Discount if item.discount_pct.is_none() => (DISCOUNT_REQUIRED, "discountPct"),
        Banner | Category if item.discount_pct.is_some() => (DISCOUNT_NOT_ALLOWED, "discountPct"),
        Banner | Category | Discount => return Ok(()),
    };
    Err(build_item_error(error, previous_items.len(), field))
}

/// A banner can target a draft article, and appears when the article is published.
async fn validate_target(
    connection: &mut PgConnection,
    index: usize,
    item: &NewPicksItem,
) -> ApiResult<()> {
    let target = sqlx::query!(
        r#"SELECT
               CASE
                   WHEN NOT was_collab_published($1) THEN 'collabId'
                   WHEN $2::uuid IS NOT NULL AND NOT can_view_event(NULL, $2) THEN 'eventId'
                   WHEN $3::uuid IS NOT NULL
                       AND NOT EXISTS (SELECT FROM articles WHERE id = $3 FOR KEY SHARE) THEN 'articleId'
               END AS invalid_field,
               (SELECT price_krw FROM collabs WHERE id = $1) AS price_krw"#,
        item.collab_id,
        item.event_id,
        item.article_id,
    )
    .fetch_one(connection)
    .await?;
    if let Some(field) = target.invalid_field {
        return Err(build_item_error(UNKNOWN_TARGET, index, &field));
    }
    if item.discount_pct.is_some() && target.price_krw.is_none() {
        return Err(build_item_error(DISCOUNT_NEEDS_PRICE, index, "discountPct"));
    }
    Ok(())
}

async fn append_item(
    connection: &mut PgConnection,
    section_id: Uuid,
    index: usize,
    item: &NewPicksItem,
    image_id: Option<Uuid>,
) -> ApiResult<()> {
    let target_error = build_item_error(ONE_TARGET_REQUIRED, index, "collabId");
    let period_error = build_item_error(END_NOT_AFTER_START, index, "endsAt");
    sqlx::query!(
        "INSERT INTO picks_items (section_id, position, collab_id, event_id, article_id, image_id,
             title, subtitle, discount_pct, starts_at, ends_at)
         SELECT $1, count(*), $2, $3, $4, $5, $6, $7, $8, $9, $10
         FROM picks_items WHERE section_id = $1",
        section_id,
        item.collab_id,
        item.event_id,
        item.article_id,
        image_id,
        item.title.as_non_empty(),
        item.subtitle.as_str(),
        item.discount_pct.map(|discount| discount.get()),
        item.starts_at.map(|time| time.get()),
        item.ends_at.map(|time| time.get()),
    )
    .execute(connection)
    .await
    .map_constraint("picks_items_have_one_target", target_error)
    .map_constraint("picks_items_end_after_start", period_error)?;
    Ok(())
}
