use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::ManagedCollab;
use crate::collabs::errors::NOT_COLLAB_OWNER;
use crate::collabs::models::CollabStatus;
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Page, PageQuery};
use crate::session::BrandManager;

pub struct LockedCollab {
    pub owner_brand_id: Uuid,
    pub partner_ids: Vec<Uuid>,
    pub status: CollabStatus,
}

pub async fn lock_visible_collab(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<LockedCollab> {
    sqlx::query_as!(
        LockedCollab,
        r#"SELECT owner_brand_id, partner_ids,
               get_collab_status(published_at, unpublished_at) AS "status!: _"
           FROM collabs WHERE id = $2 AND can_view_collab($1, id)
           FOR NO KEY UPDATE"#,
        manager.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn lock_owned_collab(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<LockedCollab> {
    let collab = lock_visible_collab(connection, manager, id).await?;
    if collab.owner_brand_id != manager.brand_id {
        return Err(NOT_COLLAB_OWNER);
    }
    Ok(collab)
}

pub async fn list_managed_collabs(
    pool: &PgPool,
    brand_id: Uuid,
    status: Option<CollabStatus>,
    page: &PageQuery,
) -> ApiResult<Page<ManagedCollab>> {
    let cursor = page.decode_descending::<DateTime<Utc>>()?;
    let rows = sqlx::query_as!(
        ManagedCollab,
        r#"SELECT id, title, describe_images(image_ids[1:1]) AS "images!: _",
               describe_brands(partner_ids) AS "partners!: _", owner_brand_id, release_at, price_krw,
               status AS "status!: _", collabs.published_at, collabs.created_at,
               (SELECT * FROM count_likes(id, like_count)) AS "like_count!",
               count_notified_users(id, 'new_collab') AS "notified_count!"
           FROM collab_partners AS partner
           JOIN collabs ON id = collab_id
           CROSS JOIN get_collab_status(collabs.published_at, unpublished_at) AS status
           WHERE brand_id = $1 AND (partner.created_at, collab_id) < ($2, $3)
               AND ($4::collab_status IS NULL OR status = $4)
           ORDER BY partner.created_at DESC, collab_id DESC LIMIT 21"#,
        brand_id,
        cursor.key,
        cursor.id,
        status as Option<CollabStatus>,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.created_at, row.id)))
}
