use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::search::begin_search;
use crate::users::models::UserCard;

/// Lists the visible members whose nickname matches `search`, shortest nickname first.
pub async fn find_users(
    pool: &PgPool,
    viewer_id: Uuid,
    search: Option<&str>,
    page: &PageQuery,
) -> ApiResult<Page<UserCard>> {
    let cursor = page.decode_ascending::<i32>()?;
    let rows = sqlx::query!(
        r#"SELECT length(search_text) AS "nickname_length!",
               describe_user_card($1, id) AS "card!: Json<UserCard>"
           FROM users
           WHERE (length(search_text), id) > ($3, $4)
               AND matches_search(search_text, search_grams, $2) AND can_view_user($1, id)
           ORDER BY length(search_text), id LIMIT 21"#,
        viewer_id,
        search,
        cursor.key,
        cursor.id,
    )
    .fetch_all(&mut *begin_search(pool).await?)
    .await?;
    let page = Page::from_rows(rows, |row| (row.nickname_length, row.card.summary.id));
    Ok(page.map(|row| row.card.0))
}
