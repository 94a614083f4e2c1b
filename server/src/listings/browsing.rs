//! The market's list: any combination of keyword, filters and sort.

use std::cmp::Reverse;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::filter::{ListingFilter, ListingSort};
use super::models::{ListingCard, ListingCount, ListingStatus};
use super::queries::load_card_page;
use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_SIZE, Page, PageQuery};
use crate::search::{GramSelection, SearchTable, begin_search, find_selective_grams};

const MAX_COUNT: usize = 100;
/// A keyword with fewer matches in the sample of 500 does not fill a page from a sort index.
const MIN_SORT_SCAN_MATCHES: usize = 5;

struct Position {
    id: Uuid,
    created_at: DateTime<Utc>,
    price_krw: i32,
    /// Marks the row, a match or not, at which a scan of the sort index gave up.
    is_scan_limit: bool,
}

struct ScanRequest<'a> {
    viewer_id: Uuid,
    filter: &'a ListingFilter,
    search: Option<&'a str>,
    sort: ListingSort,
    /// The creation time and the price. `sort` selects the one that applies.
    cursor: Cursor<(DateTime<Utc>, i32)>,
    row_limit: usize,
}

/// Lists the visible listings that match `filter` and `search`.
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
    let request = ScanRequest {
        viewer_id,
        filter,
        search,
        sort,
        cursor,
        row_limit: PAGE_SIZE + 1,
    };
    let mut transaction = begin_search(pool).await?;
    let positions = find_positions(&mut transaction, &request).await?;
    let ids = Page::from_rows(positions, |row| ((row.created_at, row.price_krw), row.id));
    load_card_page(&mut *transaction, viewer_id, ids.map(|row| row.id)).await
}

pub async fn count_listings(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &ListingFilter,
    search: Option<&str>,
) -> ApiResult<ListingCount> {
    let request = ScanRequest {
        viewer_id,
        filter,
        search,
        sort: ListingSort::Newest,
        cursor: PageQuery::default().decode_descending()?,
        row_limit: MAX_COUNT + 1,
    };
    let positions = find_positions(&mut *begin_search(pool).await?, &request).await?;
    Ok(ListingCount {
        count: positions.len().min(MAX_COUNT) as i64,
        is_capped: positions.len() > MAX_COUNT,
    })
}

async fn find_positions(
    connection: &mut PgConnection,
    request: &ScanRequest<'_>,
) -> ApiResult<Vec<Position>> {
    let sizes = request.filter.parse_sizes();
    let selection = match request.search {
        Some(search) => {
            Some(find_selective_grams(connection, SearchTable::Listings, search).await?)
        }
        None => None,
    };
    if let Some(selection) = &selection
        && selection.match_count < MIN_SORT_SCAN_MATCHES
    {
        return scan_search_index(connection, request, sizes.as_deref(), selection).await;
    }
    // A sort index is ordered within one size, so several sizes take one scan each.
    let size_filters = match &sizes {
        Some(sizes) => sizes.chunks(1).map(Some).collect(),
        None => vec![None],
    };
    let mut positions = Vec::new();
    for size_filter in size_filters {
        let rows = scan_sort_index(connection, request, size_filter).await?;
        if let Some(selection) = &selection
            && rows.iter().any(|row| row.is_scan_limit)
        {
            return scan_search_index(connection, request, sizes.as_deref(), selection).await;
        }
        positions.extend(rows);
    }
    match request.sort {
        ListingSort::Newest => positions.sort_by_key(|row| Reverse((row.created_at, row.id))),
        ListingSort::PriceAsc => positions.sort_by_key(|row| (row.price_krw, row.id)),
        ListingSort::PriceDesc => positions.sort_by_key(|row| Reverse((row.price_krw, row.id))),
    }
    positions.truncate(request.row_limit);
    Ok(positions)
}

/// Runs `$sql` with a `ScanRequest` and `$sizes` as its first 13 parameters, followed by each `$extra`.
macro_rules! fetch_positions {
    ($connection:ident, $request:ident, $sizes:ident, [$($extra:expr),+], $sql:literal) => {{
        let (min_price, max_price) = $request.filter.parse_price_range()?;
        let query = sqlx::query_as!(
            Position,
            $sql,
            $request.viewer_id,
            $request.search,
            $request.filter.collab_id,
            $request.filter.category_id,
            $sizes,
            min_price,
            max_price,
            $request.filter.status as Option<ListingStatus>,
            $request.sort as ListingSort,
            $request.cursor.key.0,
            $request.cursor.key.1,
            $request.cursor.id,
            $request.row_limit as i64,
            $($extra),+
        );
        Ok(query.fetch_all($connection).await?)
    }};
}

/// Reads listings in sort order. With a keyword it reads only enough rows for a common one.
/// The subquery's `LIMIT`, even a null one, keeps the visibility check above any sort.
/// The index scan starts at the cursor, so its price is clamped to the price range.
async fn scan_sort_index(
    connection: &mut PgConnection,
    request: &ScanRequest<'_>,
    sizes: Option<&[String]>,
) -> ApiResult<Vec<Position>> {
    let scan_limit = request
        .search
        .map(|_| 500.max(10 * request.row_limit as i64));
    fetch_positions!(
        connection,
        request,
        sizes,
        [scan_limit],
        r#"SELECT id AS "id!", created_at AS "created_at!", price_krw AS "price_krw!",
               (row_number = $14) IS TRUE AS "is_scan_limit!"
           FROM (SELECT *, row_number() OVER () FROM (
               SELECT * FROM listings
               WHERE matches_listing_filters(listings, $3, $4, $5, $6, $7, $8)
                   AND follows_listing_cursor(listings, $9, $10, least(greatest($11, $6 - 1), $7 + 1), $12)
               ORDER BY
                   CASE $9 WHEN 'newest' THEN created_at END DESC,
                   CASE $9 WHEN 'price_desc' THEN price_krw END DESC,
                   CASE $9 WHEN 'price_asc' THEN price_krw END, CASE $9 WHEN 'price_asc' THEN id END,
                   id DESC
               LIMIT $14
           ) AS sorted) AS numbered
           WHERE row_number = $14 OR (contains_query(search_text, $2) AND can_view_content($1, seller_id, hidden_at))
           LIMIT $13"#
    )
}

/// Reads and sorts the keyword's matches one bucket at a time, until the limit is reached. A filter's
/// posting list is long, so the index applies the filters only to a keyword that the sample has.
async fn scan_search_index(
    connection: &mut PgConnection,
    request: &ScanRequest<'_>,
    sizes: Option<&[String]>,
    selection: &GramSelection,
) -> ApiResult<Vec<Position>> {
    fetch_positions!(
        connection,
        request,
        sizes,
        [&selection.grams, selection.match_count > 0],
        r#"SELECT id AS "id!", created_at AS "created_at!", price_krw AS "price_krw!", false AS "is_scan_limit!"
           FROM list_listing_buckets($9, $10, $11, $6, $7) AS bucket, LATERAL (
               SELECT * FROM search_listing_bucket(
                   $14, $9, bucket, $15,
                   build_filter_terms($3, $4, NULL, $8, NULL), build_size_terms($5), build_price_terms($6, $7)
               ) AS listing
               WHERE matches_listing_filters(listing, $3, $4, $5, $6, $7, $8)
                   AND follows_listing_cursor(listing, $9, $10, $11, $12)
               ORDER BY
                   CASE $9 WHEN 'newest' THEN created_at END DESC,
                   CASE $9 WHEN 'price_desc' THEN price_krw END DESC,
                   CASE $9 WHEN 'price_asc' THEN price_krw END, CASE $9 WHEN 'price_asc' THEN id END,
                   id DESC
               OFFSET 0
           ) AS sorted
           WHERE contains_query(search_text, $2) AND can_view_content($1, seller_id, hidden_at)
           LIMIT $13"#
    )
}
