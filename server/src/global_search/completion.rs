//! Completes a Korean query whose last syllable is still being composed.

use sqlx::PgPool;
use uuid::Uuid;

use super::hangul::{ComposingQuery, parse_composing_query};
use crate::error::ApiResult;
use crate::http::Json;
use crate::pagination::Page;
use crate::search::{SearchQuery, begin_search};
use crate::visibility::TargetType;

/// Calls `find_page` with `search` and, if nothing matches, with its most frequent completion.
/// The text as typed has priority, so that `코트` does not also find `코튼`.
pub async fn search_with_completion<Item>(
    pool: &PgPool,
    viewer_id: Uuid,
    target_type: TargetType,
    search: &SearchQuery,
    find_page: impl AsyncFn(Option<&str>) -> ApiResult<Page<Item>>,
) -> ApiResult<Json<Page<Item>>> {
    let page = find_page(search.as_deref()).await?;
    if page.items.is_empty()
        && let Some(query) = search.as_deref().and_then(parse_composing_query)
        && let Some(completion) = find_completion(pool, viewer_id, target_type, &query).await?
    {
        let completed_query = format!("{}{completion}", query.prefix);
        if search.as_deref() != Some(&completed_query) {
            return find_page(Some(&completed_query)).await.map(Json);
        }
    }
    Ok(Json(page))
}

/// Returns the most frequent match of `query.pattern` in the rows that contain `query.prefix`,
/// among the matches that occur in a row visible to `viewer_id`. No index serves a regular
/// expression, so this reads only the 2,000 newest or most followed rows.
async fn find_completion(
    pool: &PgPool,
    viewer_id: Uuid,
    target_type: TargetType,
    query: &ComposingQuery<'_>,
) -> sqlx::Result<Option<String>> {
    // The outer OFFSET 0 sorts first, so that visibility is checked only until one match passes.
    // The inner one evaluates the pattern once for each row.
    let mut transaction = begin_search(pool).await?;
    sqlx::query_scalar!(
        r#"WITH sample (search_text, owner_id) AS (
               (SELECT search_text, NULL::uuid FROM collabs WHERE $2 = 'collab' AND published_at <= now()
                ORDER BY published_at DESC LIMIT 2000)
               UNION ALL
               (SELECT search_text, NULL FROM brands WHERE $2 = 'brand'
                ORDER BY follower_count DESC LIMIT 2000)
               UNION ALL
               (SELECT search_text, author_id FROM posts WHERE $2 = 'post' AND hidden_at IS NULL
                ORDER BY created_at DESC LIMIT 2000)
               UNION ALL
               (SELECT search_text, seller_id FROM listings
                WHERE $2 = 'listing' AND hidden_at IS NULL AND deleted_at IS NULL
                ORDER BY created_at DESC LIMIT 2000)
               UNION ALL
               (SELECT search_text, id FROM users WHERE $2 = 'user' AND hidden_at IS NULL AND status = 'active'
                ORDER BY follower_count DESC LIMIT 2000)
           ), matches AS (
               SELECT substring(search_text, $4::text) AS completion, owner_id
               FROM sample WHERE contains_query(search_text, $3)
               OFFSET 0
           )
           SELECT completion AS "completion!"
           FROM (
               SELECT completion, array_agg(owner_id) AS owner_ids
               FROM matches WHERE completion IS NOT NULL
               GROUP BY completion ORDER BY count(*) DESC, completion
               OFFSET 0
           ) AS sorted
           WHERE EXISTS (SELECT FROM unnest(owner_ids) AS id WHERE id IS NULL OR can_view_user($1, id))
           LIMIT 1"#,
        viewer_id,
        target_type as TargetType,
        query.prefix,
        query.pattern,
    )
    .fetch_optional(&mut *transaction)
    .await
}
