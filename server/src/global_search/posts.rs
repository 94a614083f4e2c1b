use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_SIZE, Page, PageQuery};
use crate::posts::{PostCard, load_post_cards};
use crate::search::{SearchTable, begin_search, find_selective_grams};

struct Position {
    id: Uuid,
    created_at: DateTime<Utc>,
}

/// Lists the visible posts that match `search`, newest first.
pub async fn find_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    search: Option<&str>,
    page: &PageQuery,
) -> ApiResult<Page<PostCard>> {
    let cursor = page.decode_descending()?;
    let mut transaction = begin_search(pool).await?;
    let mut positions = scan_newest_posts(&mut transaction, viewer_id, search, cursor).await?;
    if let Some(search) = search
        && positions.len() <= PAGE_SIZE
    {
        positions = scan_search_index(&mut transaction, viewer_id, search, cursor).await?;
    }
    let ids = Page::from_rows(positions, |row| (row.created_at, row.id)).map(|row| row.id);
    Ok(Page {
        items: load_post_cards(&mut *transaction, viewer_id, &ids.items).await?,
        next_cursor: ids.next_cursor,
    })
}

/// Filters the next 500 posts, which fills a page for a common term.
async fn scan_newest_posts(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: Option<&str>,
    cursor: Cursor,
) -> sqlx::Result<Vec<Position>> {
    sqlx::query_as!(
        Position,
        r#"SELECT id AS "id!", created_at AS "created_at!"
           FROM (
               SELECT * FROM posts WHERE (created_at, id) < ($3, $4)
               ORDER BY created_at DESC, id DESC LIMIT CASE WHEN $2::text IS NOT NULL THEN 500 END
           ) AS sorted
           WHERE contains_query(search_text, $2) AND can_view_content($1, author_id, hidden_at)
           LIMIT 21"#,
        viewer_id,
        search,
        cursor.key,
        cursor.id,
    )
    .fetch_all(connection)
    .await
}

/// Reads and sorts the matches one week at a time, until the page is full. The inner `OFFSET 0`
/// forces the GIN index, and the outer one keeps the visibility check above the sort.
async fn scan_search_index(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: &str,
    cursor: Cursor,
) -> sqlx::Result<Vec<Position>> {
    let selection = find_selective_grams(connection, SearchTable::Posts, search).await?;
    sqlx::query_as!(
        Position,
        r#"SELECT id AS "id!", created_at AS "created_at!"
           FROM (
               SELECT generate_series(get_week_bucket(max(created_at)), get_week_bucket(min(created_at)), -1) AS bucket
               FROM posts WHERE created_at <= $3
           ) AS buckets, LATERAL (
               SELECT * FROM (
                   SELECT * FROM posts
                   WHERE matches_bucket_grams(search_text, get_week_bucket(created_at), $5, bucket)
                   OFFSET 0
               ) AS candidates
               WHERE (created_at, id) < ($3, $4) AND contains_query(search_text, $2)
               ORDER BY created_at DESC, id DESC
               OFFSET 0
           ) AS sorted
           WHERE can_view_content($1, author_id, hidden_at)
           LIMIT 21"#,
        viewer_id,
        search,
        cursor.key,
        cursor.id,
        &selection.grams,
    )
    .fetch_all(connection)
    .await
}
