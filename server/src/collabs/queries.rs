use sqlx::PgPool;
use uuid::Uuid;

use super::errors::COLLAB_ALREADY_RELEASED;
use super::models::Collab;
use crate::error::{ApiResult, NOT_FOUND};

pub async fn get_collab(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Collab> {
    sqlx::query_as!(
        Collab,
        r#"SELECT id, title, description, describe_images(image_ids) AS "images!: _", partner_ids,
               to_jsonb(ARRAY(SELECT describe_brand_card($1, unnest(partner_ids)))) AS "partners!: _",
               owner_brand_id, category_id,
               CASE WHEN manages_any_brand($1, partner_ids) THEN created_by END AS created_by,
               (SELECT jsonb_build_object('id', id, 'name', name, 'nameKo', name_ko, 'sizes', sizes)
                FROM categories WHERE id = category_id) AS "category!: _",
               release_at, price_krw, is_limited, shop_url,
               (SELECT max(discount_pct)
                FROM resolved_picks_items JOIN picks_sections ON picks_sections.id = section_id
                WHERE collab_id = $2 AND status = 'live' AND is_active) AS discount_pct,
               build_share_url('collab', id) AS "share_url!",
               get_collab_status(published_at, unpublished_at) AS "status!: _", published_at,
               (SELECT * FROM count_likes(id, like_count)) AS "like_count!", is_liked($1, id) AS "is_liked!",
               EXISTS (SELECT FROM collab_reminders WHERE collab_id = $2 AND user_id = $1)
                   AS "has_reminder!",
               describe_current_event(id) AS "current_event: _",
               CASE WHEN manages_any_brand($1, partner_ids)
                   THEN count_notified_users(id, 'new_collab') END AS notified_count
           FROM collabs
           WHERE id = $2 AND can_view_collab($1, id)"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn upsert_view(pool: &PgPool, user_id: Uuid, collab_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO collab_views (user_id, collab_id) SELECT $1, $2 WHERE can_view_collab($1, $2)
         ON CONFLICT (user_id, collab_id) DO UPDATE SET viewed_at = now()
         RETURNING collab_id",
        user_id,
        collab_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    Ok(())
}

pub async fn insert_reminder(pool: &PgPool, user_id: Uuid, collab_id: Uuid) -> ApiResult<()> {
    let is_upcoming = sqlx::query_scalar!(
        r#"WITH collab AS (
               SELECT release_at > now() AS is_upcoming
               FROM collabs WHERE id = $2 AND can_view_collab($1, id)
           ), reminder AS (
               INSERT INTO collab_reminders (user_id, collab_id)
               SELECT $1, $2 FROM collab WHERE is_upcoming
               ON CONFLICT DO NOTHING
           )
           SELECT is_upcoming AS "is_upcoming!" FROM collab"#,
        user_id,
        collab_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    is_upcoming.then_some(()).ok_or(COLLAB_ALREADY_RELEASED)
}

pub async fn delete_reminder(pool: &PgPool, user_id: Uuid, collab_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM collab_reminders WHERE user_id = $1 AND collab_id = $2",
        user_id,
        collab_id
    )
    .execute(pool)
    .await?;
    Ok(())
}
