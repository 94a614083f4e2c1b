use sqlx::PgPool;
use uuid::Uuid;

use super::models::{Picks, PicksSection};
use crate::articles::list_latest_articles;
use crate::error::{ApiResult, NOT_FOUND};

const RAIL_ITEM_COUNT: i32 = 10;
const LATEST_ARTICLE_COUNT: i64 = 4;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum SectionScope {
    Active,
    All,
}

pub async fn get_picks(pool: &PgPool, scope: SectionScope) -> sqlx::Result<Picks> {
    let mut sections = sqlx::query_as!(
        PicksSection,
        r#"SELECT id, kind AS "kind: _", title, title_ko, category_id, position AS "order",
               is_active AS active, describe_picks_items(picks_sections, $1) AS "items!: _"
           FROM picks_sections WHERE is_active OR $2
           ORDER BY position, id"#,
        RAIL_ITEM_COUNT,
        scope == SectionScope::All,
    )
    .fetch_all(pool)
    .await?;
    sections.retain(|section| !section.items.is_empty());
    let articles = list_latest_articles(pool, LATEST_ARTICLE_COUNT).await?;
    Ok(Picks { sections, articles })
}

pub async fn get_section(pool: &PgPool, id: Uuid) -> ApiResult<PicksSection> {
    sqlx::query_as!(
        PicksSection,
        r#"SELECT id, kind AS "kind: _", title, title_ko, category_id, position AS "order",
               is_active AS active, describe_picks_items(picks_sections, NULL) AS "items!: _"
           FROM picks_sections WHERE id = $1 AND is_active"#,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}
