use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::ManagedPicksSection;
use crate::error::{ApiResult, NOT_FOUND};

/// Lists every section in display order, or only the section `id`.
pub async fn list_sections(
    executor: impl PgExecutor<'_>,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<ManagedPicksSection>> {
    sqlx::query_as!(
        ManagedPicksSection,
        r#"SELECT id, version, kind AS "kind: _", title, title_ko, category_id, position AS "order",
               is_active AS active,
               to_json(ARRAY(
                   SELECT json_build_object(
                       'status', status,
                       'collabId', collab_id,
                       'eventId', event_id,
                       'articleId', article_id,
                       'targetTitle', target_title,
                       'targetImage', (SELECT description FROM image_descriptions WHERE id = target_image_id),
                       'priceKrw', price_krw,
                       'image', (SELECT description FROM image_descriptions WHERE id = image_id),
                       'title', coalesce(items.title, ''),
                       'subtitle', subtitle,
                       'discountPct', discount_pct,
                       'startsAt', starts_at,
                       'endsAt', ends_at
                   )
                   FROM resolved_picks_items AS items
                   WHERE section_id = picks_sections.id
                   ORDER BY items.position
               )) AS "items!: _"
           FROM picks_sections WHERE $1::uuid IS NULL OR id = $1
           ORDER BY position, id"#,
        id,
    )
    .fetch_all(executor)
    .await
}

pub async fn get_section(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> ApiResult<ManagedPicksSection> {
    let mut sections = list_sections(executor, Some(id)).await?;
    sections.pop().ok_or(NOT_FOUND)
}
