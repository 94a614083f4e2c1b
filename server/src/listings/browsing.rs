//! The market's list: any combination of keyword, filters and sort.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::filter::{ListingFilter, ListingSort};
use super::models::{ListingCard, ListingCount, ListingStatus};
use super::queries::load_card_page;
use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_SIZE, Page, PageQuery};
use crate::search::begin_search;

const MAX_COUNT: i64 = 100;
/// The number of rows that a keyword search reads in sort order before it uses the GIN index.
const ORDERED_SCAN_LIMIT: i64 = 1500;

struct Position {
    id: Uuid,
    created_at: DateTime<Utc>,
    price_krw: i32,
}

struct PageRequest<'a> {
    viewer_id: Uuid,
    filter: &'a ListingFilter,
    search: Option<&'a str>,
    sort: ListingSort,
    /// The creation time and the price. `sort` selects the one that applies.
    cursor: Cursor<(DateTime<Utc>, i32)>,
}

/// Lists the visible listings that match `filter` and `search`.
///
/// The planner treats a keyword's n-grams as independent, so it estimates every keyword as rare
/// and would sort all matches of a common one. A bounded scan in sort order therefore runs first.
pub async fn search_listings(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &ListingFilter,
    search: Option<&str>,
    sort: ListingSort,
    page: &PageQuery,
) -> ApiResult<Page<ListingCard>> {
    let cursor = match sort {
        ListingSort::PriceAsc => page.decode_ascending()?,
        ListingSort::Newest | ListingSort::PriceDesc => page.decode_descending()?,
    };
    let request = PageRequest {
        viewer_id,
        filter,
        search,
        sort,
        cursor,
    };
    let scan_limit = search.and(Some(ORDERED_SCAN_LIMIT));
    let mut transaction = begin_search(pool).await?;
    let mut positions = list_positions(&mut transaction, &request, scan_limit).await?;
    if scan_limit.is_some() && positions.len() <= PAGE_SIZE {
        positions = list_positions(&mut transaction, &request, None).await?;
    }
    let ids = Page::from_rows(positions, |row| ((row.created_at, row.price_krw), row.id));
    load_card_page(&mut *transaction, viewer_id, ids.map(|row| row.id)).await
}

/// With a `scan_limit`, only that many rows in sort order are compared with the keyword.
///
/// The custom plan reduces each `CASE` to the branch of the sort. The subquery's `LIMIT`, even a
/// null one, keeps the visibility check above the sort, where it runs for one page of rows.
async fn list_positions(
    connection: &mut PgConnection,
    request: &PageRequest<'_>,
    scan_limit: Option<i64>,
) -> ApiResult<Vec<Position>> {
    let PageRequest { filter, cursor, .. } = request;
    let (min_price, max_price) = filter.parse_price_range()?;
    let sizes = filter.parse_sizes();
    let query = sqlx::query_as!(
        Position,
        r#"SELECT id AS "id!", created_at AS "created_at!", price_krw AS "price_krw!"
           FROM (
               SELECT id, created_at, price_krw, seller_id, hidden_at, search_text
               FROM filter_listings(CASE WHEN $13::bigint IS NULL THEN $2 END, $3, $4, $5, $6, $7, $8)
               WHERE CASE $9::text
                   WHEN 'newest' THEN (created_at, id) < ($10, $12)
                   WHEN 'price_asc' THEN (price_krw, id) > ($11, $12)
                   WHEN 'price_desc' THEN (price_krw, id) < ($11, $12)
               END
               ORDER BY
                   CASE $9 WHEN 'newest' THEN created_at END DESC,
                   CASE $9 WHEN 'price_desc' THEN price_krw END DESC,
                   CASE $9 WHEN 'price_asc' THEN price_krw END,
                   CASE $9 WHEN 'price_asc' THEN id END,
                   id DESC
               LIMIT $13
           ) AS sorted
           WHERE ($2 IS NULL OR contains_all_words(search_text, regexp_split_to_array(normalize_search_text($2), '\s+')))
               AND can_view_content($1, seller_id, hidden_at)
           LIMIT 21"#,
        request.viewer_id,
        request.search,
        filter.collab_id,
        filter.category_id,
        sizes.as_deref(),
        min_price,
        max_price,
        filter.status as Option<ListingStatus>,
        request.sort as ListingSort,
        cursor.key.0,
        cursor.key.1,
        cursor.id,
        scan_limit,
    );
    Ok(query.fetch_all(connection).await?)
}

pub async fn count_listings(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &ListingFilter,
    search: Option<&str>,
) -> ApiResult<ListingCount> {
    let (min_price, max_price) = filter.parse_price_range()?;
    let sizes = filter.parse_sizes();
    let match_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM (
               SELECT FROM filter_listings($1, $2, $3, $4, $5, $6, $7)
               WHERE can_view_content($8, seller_id, hidden_at)
               LIMIT $9
           ) AS matches"#,
        search,
        filter.collab_id,
        filter.category_id,
        sizes.as_deref(),
        min_price,
        max_price,
        filter.status as Option<ListingStatus>,
        viewer_id,
        MAX_COUNT + 1,
    )
    .fetch_one(&mut *begin_search(pool).await?)
    .await?;
    Ok(ListingCount {
        count: match_count.min(MAX_COUNT),
        is_capped: match_count > MAX_COUNT,
    })
}
