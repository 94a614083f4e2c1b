//! Each query checks visibility for an anonymous visitor, whose viewer ID is null.

use sqlx::PgPool;
use uuid::Uuid;

use super::models::{SharePreview, ShareTarget, ShareTargetType};

pub async fn find_preview(
    pool: &PgPool,
    target: &ShareTarget,
) -> sqlx::Result<Option<SharePreview>> {
    match target.target_type {
        ShareTargetType::Article => find_article_preview(pool, target.id).await,
        ShareTargetType::Brand => find_brand_preview(pool, target.id).await,
        ShareTargetType::Collab => find_collab_preview(pool, target.id).await,
        ShareTargetType::Listing => find_listing_preview(pool, target.id).await,
        ShareTargetType::Event => find_event_preview(pool, target.id).await,
        ShareTargetType::User => find_user_preview(pool, target.id).await,
        ShareTargetType::Post => find_post_preview(pool, target.id).await,
    }
}

async fn find_article_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT title, subtitle AS description, 'articles/' || id AS "app_path!",
               describe_image(cover_id) AS "image: _"
           FROM articles WHERE id = $1 AND can_view_article(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn find_brand_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT name AS title, bio AS description, 'brands/' || id AS "app_path!",
               describe_image(coalesce(cover_id, logo_id)) AS "image: _"
           FROM brands WHERE id = $1 AND can_view_brand(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn find_collab_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT title, join_brand_names(partner_ids) AS "description!",
               'collabs/' || id AS "app_path!", describe_image(image_ids[1]) AS "image: _"
           FROM collabs WHERE id = $1 AND can_view_collab(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn find_event_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT title, join_brand_names(ARRAY[brand_id]) AS "description!",
               'events/' || id AS "app_path!", describe_image(get_event_cover_id(id)) AS "image: _"
           FROM events WHERE id = $1 AND can_view_event(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn find_listing_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT title, concat_ws(' · ', to_char(price_krw, 'FM"₩"999,999,999'), size, area) AS "description!",
               'listings/' || id AS "app_path!", describe_image(image_ids[1]) AS "image: _"
           FROM listings WHERE id = $1 AND can_view_listing(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn find_post_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT describe_user(author_id) ->> 'nickname' AS "title!", caption AS description,
               'posts/' || id AS "app_path!", describe_image(image_ids[1]) AS "image: _"
           FROM posts WHERE id = $1 AND can_view_post(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

async fn find_user_preview(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharePreview>> {
    sqlx::query_as!(
        SharePreview,
        r#"SELECT nickname AS "title!", coalesce(bio, '') AS "description!",
               'users/' || id AS "app_path!", describe_image(avatar_image_id) AS "image: _"
           FROM users WHERE id = $1 AND can_view_user(NULL, id)"#,
        id,
    )
    .fetch_optional(pool)
    .await
}
