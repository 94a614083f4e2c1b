use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

use super::models::{FeedContent, FeedItem};
use crate::collabs::load_collab_cards;
use crate::pagination::{Cursor, Page};
use crate::posts::load_post_cards;

/// Takes one page from each followed source and merges them, so that the cost depends on the
/// number of follows and not on how much they have published. Of the followed members, only the
/// 21 with the newest posts can contribute to a page, so the others are read for one row each.
pub async fn list_content_ids(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<Uuid>> {
    let rows = sqlx::query!(
        r#"WITH authors AS (
               SELECT target_id FROM (
                   SELECT target_id, newest.created_at, newest.id
                   FROM follows, LATERAL (
                       SELECT created_at, id FROM posts
                       WHERE author_id = target_id AND (created_at, id) < ($2, $3) AND hidden_at IS NULL
                       ORDER BY created_at DESC, id DESC LIMIT 1
                   ) AS newest
                   WHERE follower_id = $1 AND target_type = 'user'
                   -- OFFSET keeps can_view_user above the sort, where it runs until 21 rows pass.
                   ORDER BY 2 DESC, 3 DESC OFFSET 0
               ) AS candidates
               WHERE can_view_user($1, target_id)
               ORDER BY created_at DESC, id DESC LIMIT 21
           )
           SELECT published_at AS "published_at!", collab_id AS "id!"
           FROM follows, LATERAL (
               SELECT published_at, collab_id FROM collab_partners
               WHERE brand_id = target_id AND (published_at, collab_id) < (least($2, now()), $3)
               ORDER BY published_at DESC, collab_id DESC LIMIT 21
           ) AS collabs
           WHERE follower_id = $1 AND target_type = 'brand'
           UNION
           SELECT created_at, id
           FROM authors, LATERAL (
               SELECT created_at, id FROM posts
               WHERE author_id = target_id AND (created_at, id) < ($2, $3) AND hidden_at IS NULL
               ORDER BY created_at DESC, id DESC LIMIT 21
           ) AS posts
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
    let (collabs, posts) = tokio::try_join!(
        load_collab_cards(pool, viewer_id, ids),
        load_post_cards(pool, viewer_id, ids),
    )?;
    let mut contents = HashMap::new();
    for collab in collabs {
        contents.insert(collab.summary.id, FeedContent::Collab { collab });
    }
    for post in posts {
        contents.insert(post.id, FeedContent::Post { post });
    }
    let entries = ids.iter().filter_map(|id| contents.remove_entry(id));
    Ok(entries
        .map(|(id, content)| FeedItem { id, content })
        .collect())
}
