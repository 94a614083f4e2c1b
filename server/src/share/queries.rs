use sqlx::PgPool;

use super::models::{SharePreview, ShareTarget};

/// Checks visibility for an anonymous visitor, whose viewer ID is null.
pub async fn find_preview(
    pool: &PgPool,
    target: &ShareTarget,
) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT title AS "title!", description AS "description!",
               describe_image(image_id) AS "image: _", type || 's/' || id AS "app_path!"
           FROM (
               SELECT 'article', id, title, subtitle, cover_id FROM articles
               UNION ALL
               SELECT 'brand', id, name, bio, coalesce(cover_id, logo_id) FROM brands
               UNION ALL
               SELECT 'collab', id, title, join_brand_names(partner_ids), image_ids[1] FROM collabs
               UNION ALL
               SELECT 'event', id, title, join_brand_names(ARRAY[brand_id]), get_event_cover_id(id)
               FROM events
               UNION ALL
               SELECT 'listing', id, title,
                   concat_ws(' · ', to_char(price_krw, 'FM"₩"999,999,999'), size, area), image_ids[1]
               FROM listings
               UNION ALL
               SELECT 'post', id, describe_user(author_id) ->> 'nickname', caption, image_ids[1]
               FROM posts
               UNION ALL
               SELECT 'user', id, nickname, coalesce(bio, ''), avatar_image_id FROM users
           ) AS previews (type, id, title, description, image_id)
           WHERE type = $1 AND id = $2 AND can_view_target(NULL, $1, $2)"#,
        target.target_type as _,
        target.id,
    )
    .fetch_optional(pool)
    .await
}
