use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_SIZE, Page, PageQuery};
use crate::search::{SearchTable, begin_search, find_selective_grams};
use crate::users::models::UserCard;

struct UserMatch {
    nickname_length: i32,
    card: Json<UserCard>,
}

/// Lists the visible members whose nickname matches `search`, shortest nickname first.
pub async fn find_users(
    pool: &PgPool,
    viewer_id: Uuid,
    search: Option<&str>,
    page: &PageQuery,
) -> ApiResult<Page<UserCard>> {
    let cursor = page.decode_ascending()?;
    let mut transaction = begin_search(pool).await?;
    let mut rows = scan_shortest_nicknames(&mut transaction, viewer_id, search, cursor).await?;
    if let Some(search) = search
        && rows.len() <= PAGE_SIZE
    {
        rows = scan_search_index(&mut transaction, viewer_id, search, cursor).await?;
    }
    let page = Page::from_rows(rows, |row| (row.nickname_length, row.card.summary.id));
    Ok(page.map(|row| row.card.0))
}

/// Filters the next 10,000 nicknames, which fills a page for a common term. The scan skips the
/// nicknames that are shorter than a word of `search`.
async fn scan_shortest_nicknames(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: Option<&str>,
    cursor: Cursor<i32>,
) -> sqlx::Result<Vec<UserMatch>> {
    sqlx::query_as!(
        UserMatch,
        r#"SELECT length(search_text) AS "nickname_length!", describe_user_card($1, id) AS "card!: _"
           FROM (
               SELECT id, search_text FROM users
               WHERE (length(search_text), id) > (
                   greatest($3, get_longest_word_length($2)),
                   CASE WHEN $3 < get_longest_word_length($2) THEN $5::uuid ELSE $4 END
               )
               ORDER BY length(search_text), id LIMIT CASE WHEN $2 IS NOT NULL THEN 10000 END
           ) AS sorted
           WHERE contains_query(search_text, $2) AND can_view_user($1, id)
           LIMIT 21"#,
        viewer_id,
        search,
        cursor.key,
        cursor.id,
        Uuid::nil(),
    )
    .fetch_all(connection)
    .await
}

/// Reads and sorts every match. The inner `OFFSET 0` keeps the sort index out of the plan, and the
/// outer one keeps the visibility check above the sort.
async fn scan_search_index(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: &str,
    cursor: Cursor<i32>,
) -> sqlx::Result<Vec<UserMatch>> {
    let selection = find_selective_grams(connection, SearchTable::Users, search).await?;
    sqlx::query_as!(
        UserMatch,
        r#"SELECT length(search_text) AS "nickname_length!", describe_user_card($1, id) AS "card!: _"
           FROM (
               SELECT * FROM (SELECT id, search_text FROM users WHERE search_grams @> $5 OFFSET 0) AS candidates
               WHERE contains_query(search_text, $2) AND (length(search_text), id) > ($3, $4)
               ORDER BY length(search_text), id
               OFFSET 0
           ) AS sorted
           WHERE can_view_user($1, id)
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
