use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{SECTION_ORDER_OUTDATED, TOO_MANY_SECTIONS};
use super::items::{ITEM_IMAGES, replace_items};
use super::models::{NewPicksSection, PicksSectionChanges};
use crate::articles::check_version;
use crate::collabs::UNKNOWN_CATEGORY;
use crate::error::{ApiError, ApiResult, MapConstraint, NOT_FOUND};
use crate::media::release_images;
use crate::picks::models::PicksSectionKind;
use crate::session::Editor;

/// Bounds the cost of `GET /picks`, which is not paginated.
const MAX_SECTION_COUNT: i64 = 30;

const SECTION_CONSTRAINTS: [(&str, &str, ApiError); 1] = [(
    "picks_sections_category_exists",
    "categoryId",
    UNKNOWN_CATEGORY,
)];

/// Inserts a banner section before the other sections, and any other kind after them.
pub async fn insert_section(
    connection: &mut PgConnection,
    editor: Editor,
    id: Uuid,
    section: &NewPicksSection,
) -> ApiResult<()> {
    lock_sections(connection).await?;
    let insertion = sqlx::query!(
        "INSERT INTO picks_sections (id, kind, title, title_ko, category_id, is_active, position)
         SELECT $1, $2, $3, $4, $5, $6, coalesce(
             CASE WHEN $2::picks_section_kind = 'banner' THEN min(position) - 1 ELSE max(position) + 1 END, 1
         )
         FROM picks_sections HAVING count(*) < $7",
        id,
        section.kind as PicksSectionKind,
        section.title.as_str(),
        section.title_ko.as_deref(),
        section.category_id,
        section.active.unwrap_or(true),
        MAX_SECTION_COUNT,
    )
    .execute(&mut *connection)
    .await
    .map_field_constraints(&SECTION_CONSTRAINTS)?;
    if insertion.rows_affected() == 0 {
        return Err(TOO_MANY_SECTIONS.with_parameter("max", MAX_SECTION_COUNT));
    }
    replace_items(connection, editor, id, section.kind, &section.items).await
}

pub async fn update_section(
    connection: &mut PgConnection,
    editor: Editor,
    id: Uuid,
    changes: &PicksSectionChanges,
) -> ApiResult<()> {
    let section = sqlx::query!(
        r#"UPDATE picks_sections SET
               title = coalesce($2, title),
               title_ko = CASE WHEN $3 THEN $4 ELSE title_ko END,
               category_id = CASE WHEN $5 THEN $6 ELSE category_id END,
               is_active = coalesce($7, is_active),
               version = version + 1
           WHERE id = $1
           RETURNING kind AS "kind: PicksSectionKind", version - 1 AS "previous_version!""#,
        id,
        changes.title.as_deref(),
        changes.title_ko.is_present(),
        changes.title_ko.as_deref(),
        changes.category_id.is_present(),
        changes.category_id.as_option(),
        changes.active,
    )
    .fetch_optional(&mut *connection)
    .await
    .map_field_constraints(&SECTION_CONSTRAINTS)?
    .ok_or(NOT_FOUND)?;
    check_version(changes.version, section.previous_version)?;
    if let Some(items) = &changes.items {
        replace_items(connection, editor, id, section.kind, items).await?;
    }
    Ok(())
}

pub async fn reorder_sections(
    connection: &mut PgConnection,
    section_ids: &[Uuid],
) -> ApiResult<()> {
    lock_sections(connection).await?;
    let update = sqlx::query!(
        "UPDATE picks_sections SET position = array_position($1, id)
         WHERE ARRAY(SELECT unnest($1::uuid[]) ORDER BY 1) = ARRAY(SELECT id FROM picks_sections ORDER BY 1)",
        section_ids,
    );
    match update.execute(connection).await?.rows_affected() {
        0 => Err(SECTION_ORDER_OUTDATED),
        _ => Ok(()),
    }
}

pub async fn delete_section(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM picks_sections WHERE id = $1 RETURNING id", id)
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(NOT_FOUND)?;
    Ok(release_images(connection, ITEM_IMAGES.owner_type, &[id]).await?)
}

/// Serializes the writes that depend on the whole set of sections. It does not block reads.
async fn lock_sections(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("LOCK TABLE picks_sections IN SHARE ROW EXCLUSIVE MODE")
        .execute(connection)
        .await?;
    Ok(())
}
