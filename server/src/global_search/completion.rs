//! Completes a Korean query whose last syllable is still being composed.

use sqlx::PgPool;

use super::hangul::parse_composing_query;
use crate::error::ApiResult;
use crate::http::Json;
use crate::pagination::Page;
use crate::search::SearchQuery;
use crate::visibility::TargetType;

/// Calls `find_page` with `search` and, if nothing matches, with its most frequent completion.
/// The text as typed has priority, so that `코트` does not also find `코튼`.
pub async fn search_with_completion<Item>(
    pool: &PgPool,
    target_type: TargetType,
    search: &SearchQuery,
    find_page: impl AsyncFn(Option<&str>) -> ApiResult<Page<Item>>,
) -> ApiResult<Json<Page<Item>>> {
    let page = find_page(search.as_deref()).await?;
    if page.items.is_empty()
        && let Some(query) = search.as_deref().and_then(parse_composing_query)
        && let Some(completion) = find_completion(pool, target_type, &query.pattern).await?
    {
        let completed_query = format!("{}{completion}", query.prefix);
        if search.as_deref() != Some(&completed_query) {
            return find_page(Some(&completed_query)).await.map(Json);
        }
    }
    Ok(Json(page))
}

/// Returns the most frequent match of `pattern`. No index serves a regular expression, so this
/// reads only the 2,000 newest or most followed rows.
async fn find_completion(
    pool: &PgPool,
    target_type: TargetType,
    pattern: &str,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT mode() WITHIN GROUP (ORDER BY substring(search_text, $2::text))
         FROM (
             (SELECT search_text FROM collabs WHERE $1 = 'collab' AND published_at <= now()
              ORDER BY published_at DESC LIMIT 2000)
             UNION ALL
             (SELECT search_text FROM brands WHERE $1 = 'brand'
              ORDER BY follower_count DESC LIMIT 2000)
             UNION ALL
             (SELECT search_text FROM posts WHERE $1 = 'post' AND hidden_at IS NULL
              ORDER BY created_at DESC LIMIT 2000)
             UNION ALL
             (SELECT search_text FROM listings WHERE $1 = 'listing' AND hidden_at IS NULL AND deleted_at IS NULL
              ORDER BY created_at DESC LIMIT 2000)
             UNION ALL
             (SELECT search_text FROM users WHERE $1 = 'user' AND hidden_at IS NULL AND status = 'active'
              ORDER BY follower_count DESC LIMIT 2000)
         ) AS sample",
        target_type as TargetType,
        pattern,
    )
    .fetch_one(pool)
    .await
}
