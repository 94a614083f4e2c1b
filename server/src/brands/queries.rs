use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{Brand, BrandCard, BrandKind, BrandPreview};
use crate::error::{ApiResult, NOT_FOUND};
use crate::media::Image;
use crate::pagination::{Page, PageQuery};
use crate::search::begin_search;

pub async fn get_brand(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Brand> {
    sqlx::query_as!(
        Brand,
        r#"SELECT describe_brand_card($1, id) AS "card!: _", describe_image(cover_id) AS "cover: _",
               bio, aliases, build_share_url('brand', id) AS "share_url!",
               (SELECT count(*) FROM collab_partners WHERE brand_id = $2 AND published_at <= now())
                   AS "collab_count!"
           FROM brands WHERE id = $2"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

/// Lists the brands that match `kind` and `search`, most followed first.
pub async fn list_brands(
    pool: &PgPool,
    viewer_id: Uuid,
    kind: Option<BrandKind>,
    search: Option<&str>,
    page: &PageQuery,
) -> ApiResult<Page<BrandPreview>> {
    let cursor = page.decode_descending::<i32>()?;
    let rows = sqlx::query!(
        r#"SELECT id, follower_count, describe_brand_card($1, id) AS "card!: Json<BrandCard>",
               describe_images(ARRAY(
                   SELECT (SELECT image_ids[1] FROM collabs WHERE id = collab_id)
                   FROM collab_partners
                   WHERE brand_id = brands.id AND published_at <= now()
                   ORDER BY published_at DESC LIMIT 3
               )) AS "recent_images!: Json<Vec<Image>>"
           FROM brands
           WHERE (follower_count, id) < ($2, $3)
               AND ($4::brand_kind IS NULL OR kind = $4)
               AND matches_search(search_text, search_grams, $5)
           ORDER BY follower_count DESC, id DESC LIMIT 21"#,
        viewer_id,
        cursor.key,
        cursor.id,
        kind as Option<BrandKind>,
        search,
    )
    .fetch_all(&mut *begin_search(pool).await?)
    .await?;
    let page = Page::from_rows(rows, |row| (row.follower_count, row.id));
    Ok(page.map(|row| BrandPreview {
        card: row.card,
        recent_images: row.recent_images,
    }))
}

pub async fn list_followed_brands(
    pool: &PgPool,
    viewer_id: Uuid,
    follower_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<BrandCard>> {
    let cursor = page.decode_descending::<DateTime<Utc>>()?;
    let rows = sqlx::query!(
        r#"SELECT created_at, target_id, describe_brand_card($1, target_id) AS "card!: Json<BrandCard>"
           FROM follows
           WHERE follower_id = $2 AND target_type = 'brand' AND (created_at, target_id) < ($3, $4)
           ORDER BY created_at DESC, target_id DESC LIMIT 21"#,
        viewer_id,
        follower_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.created_at, row.target_id)).map(|row| row.card.0))
}
