use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

use super::models::{FeedContent, FeedItem};
use crate::collabs::load_collab_cards;
use crate::pagination::{Cursor, Page};

/// Takes one page from each followed source and merges them, so that the cost depends on the
/// number of follows and not on how much they have published.
pub async fn list_content_ids(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<Uuid>> {
    let rows = sqlx::query!(
        r#"SELECT DISTINCT published_at AS "published_at!", collab_id AS "id!"
           FROM follows, LATERAL (
               SELECT published_at, collab_id FROM collab_partners
               WHERE brand_id = target_id AND (published_at, collab_id) < (least($2, now()), $3)
               ORDER BY published_at DESC, collab_id DESC LIMIT 21
           ) AS collabs
           WHERE follower_id = $1 AND target_type = 'brand'
           ORDER BY 1 DESC, 2 DESC LIMIT 21"#,
        viewer_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.published_at, row.id)).map(|row| row.id))
}

/// Returns the items in the order of `ids`, without those that became invisible.
pub async fn load_items(
    pool: &PgPool,
    viewer_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<FeedItem>> {
    let mut contents = HashMap::new();
    for collab in load_collab_cards(pool, viewer_id, ids).await? {
        contents.insert(collab.summary.id, FeedContent::Collab { collab });
    }
    let entries = ids.iter().filter_map(|id| contents.remove_entry(id));
    Ok(entries
        .map(|(id, content)| FeedItem { id, content })
        .collect())
}
