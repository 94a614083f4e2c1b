//! Lists of collab cards. A list selects a page of IDs, then loads their cards.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{CollabCard, CollabFilter};
use crate::error::ApiResult;
use crate::pagination::{Cursor, Page, PageQuery};
use crate::search::begin_search;

struct Position {
    id: Uuid,
    published_at: DateTime<Utc>,
}

/// Returns the cards of the published collabs among `collab_ids`, in that order.
pub async fn load_collab_cards(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    collab_ids: &[Uuid],
) -> sqlx::Result<Vec<CollabCard>> {
    sqlx::query_as!(
        CollabCard,
        r#"SELECT summary AS "summary!: _", published_at AS "published_at!", like_count AS "like_count!",
               is_liked AS "is_liked!", current_event AS "current_event: _"
           FROM describe_collab_cards($1, $2)"#,
        viewer_id,
        collab_ids,
    )
    .fetch_all(executor)
    .await
}

/// Lists the published collabs that match `filter` and `search`, newest first.
pub async fn list_collab_cards(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &CollabFilter,
    search: Option<&str>,
    page: &PageQuery,
) -> ApiResult<Page<CollabCard>> {
    let cursor = page.decode_descending()?;
    let mut transaction = begin_search(pool).await?;
    let positions = match filter.brand_id {
        Some(_) => list_brand_positions(&mut transaction, filter, search, cursor).await?,
        None => list_positions(&mut transaction, filter, search, cursor).await?,
    };
    let ids = Page::from_rows(positions, |row| (row.published_at, row.id)).map(|row| row.id);
    Ok(Page {
        items: load_collab_cards(&mut *transaction, viewer_id, &ids.items).await?,
        next_cursor: ids.next_cursor,
    })
}

/// `least` excludes scheduled collabs with the same index condition that applies the cursor.
async fn list_positions(
    connection: &mut PgConnection,
    filter: &CollabFilter,
    search: Option<&str>,
    cursor: Cursor,
) -> sqlx::Result<Vec<Position>> {
    sqlx::query_as!(
        Position,
        r#"SELECT id, published_at AS "published_at!"
           FROM collabs
           WHERE (published_at, id) < (least($1, now()), $2)
               AND ($3::uuid IS NULL OR category_id = $3)
               AND matches_search(search_text, search_grams, $4)
           ORDER BY published_at DESC, id DESC LIMIT 21"#,
        cursor.key,
        cursor.id,
        filter.category_id,
        search,
    )
    .fetch_all(connection)
    .await
}

async fn list_brand_positions(
    connection: &mut PgConnection,
    filter: &CollabFilter,
    search: Option<&str>,
    cursor: Cursor,
) -> sqlx::Result<Vec<Position>> {
    sqlx::query_as!(
        Position,
        r#"SELECT id, partner.published_at AS "published_at!"
           FROM collab_partners AS partner JOIN collabs ON id = collab_id
           WHERE brand_id = $1 AND (partner.published_at, collab_id) < (least($2, now()), $3)
               AND ($4::uuid IS NULL OR category_id = $4)
               AND matches_search(search_text, search_grams, $5)
           ORDER BY partner.published_at DESC, collab_id DESC LIMIT 21"#,
        filter.brand_id,
        cursor.key,
        cursor.id,
        filter.category_id,
        search,
    )
    .fetch_all(connection)
    .await
}
