use std::collections::HashSet;

use super::Market;
use crate::support::*;

/// Inserts `count` listings with the same title, price and creation time.
async fn insert_listings(market: &Market, title: &str, count: usize) {
    let sql = format!(
        "INSERT INTO listings (seller_id, category_id, title, size, condition, price_krw, image_ids)
         SELECT '{}', id, '{title}', '265', 'new', 1000, ARRAY[gen_random_uuid()]
         FROM categories, generate_series(1, {count}) WHERE name = 'Sneakers'",
        market.seller.id
    );
    market.app.execute_sql(sql).await;
}

#[tokio::test]
async fn equal_sort_keys_neither_repeat_nor_skip_a_listing() {
    let market = Market::spawn().await;
    insert_listings(&market, "Tiger High", 45).await;
    let seller_path = format!("/users/{}/listings", market.seller.id);
    let paths = [
        "/listings",
        "/listings?sort=price_asc",
        "/listings?sort=price_desc&q=tiger",
        &seller_path,
    ];

    for path in paths {
        let ids = collect_ids(&market.buyer.list_all_items(path).await);
        assert_eq!(
            (ids.len(), HashSet::<_>::from_iter(&ids).len()),
            (45, 45),
            "{path}"
        );
    }
}

#[tokio::test]
async fn a_new_listing_does_not_shift_the_next_page() {
    let market = Market::spawn().await;
    insert_listings(&market, "Oldest", 1).await;
    insert_listings(&market, "First page", 20).await;
    let cursor = market
        .buyer
        .get("/listings")
        .await
        .expect_status(200)
        .get_string("nextCursor");
    insert_listings(&market, "Newest", 2).await;

    assert_eq!(
        market
            .list_titles(&format!("/listings?page={cursor}"))
            .await,
        ["Oldest"]
    );
}

#[tokio::test]
async fn a_keyword_finds_matches_beyond_the_ordered_scan() {
    let market = Market::spawn().await;
    insert_listings(&market, "Old tiger", 1).await;
    insert_listings(&market, "Moon", 500).await;
    insert_listings(&market, "New tiger", 1).await;

    assert_eq!(
        market.list_titles("/listings?q=tiger").await,
        ["New tiger", "Old tiger"]
    );
}

#[tokio::test]
async fn a_keyword_without_ngrams_finds_matches_beyond_the_ordered_scan() {
    let market = Market::spawn().await;
    insert_listings(&market, "Visible", 1).await;
    insert_listings(&market, "Hidden", 500).await;
    market
        .app
        .execute_sql("UPDATE listings SET hidden_at = now() WHERE title = 'Hidden'")
        .await;

    assert_eq!(
        market.list_titles("/listings?q=%E2%80%8B").await,
        ["Visible"]
    );
}

#[tokio::test]
async fn pages_keep_the_sort_order_across_sizes_and_search_buckets() {
    let market = Market::spawn().await;
    insert_listings(&market, "Tiger High", 45).await;
    // The matches are too sparse for the sort index, so the keyword uses the search index.
    insert_listings(&market, "Moon", 1500).await;
    let variation = "UPDATE listings
        SET price_krw = 1000 * (1 + floor(random() * 3000)), created_at = now() - random() * interval '1 year',
            size = CASE WHEN title = 'Moon' OR random() < 0.5 THEN '265' ELSE '270' END,
            status = CASE title WHEN 'Moon' THEN 'sold' ELSE status END";
    market.app.execute_sql(variation).await;
    let orders = [
        ("newest", "created_at DESC"),
        ("price_asc", "price_krw, id"),
        ("price_desc", "price_krw DESC, id DESC"),
    ];

    for (sort, order) in orders {
        let sql =
            format!("SELECT array_agg(id ORDER BY {order}) FROM listings WHERE title <> 'Moon'");
        let expected_ids: Vec<Uuid> = market.app.query_scalar(sql).await;
        for filter in ["status=active&size=265,270,265", "q=tiger&size=265,270,XL"] {
            let items = market
                .buyer
                .list_all_items(&format!("/listings?sort={sort}&{filter}"))
                .await;
            assert_eq!(collect_ids(&items), expected_ids, "{sort} {filter}");
        }
    }
}

#[tokio::test]
async fn the_search_index_applies_every_filter_in_each_sort() {
    let market = Market::spawn().await;
    insert_listings(&market, "Tiger match", 1).await;
    insert_listings(&market, "Tiger of another size", 1).await;
    let variation = "UPDATE listings
        SET price_krw = 200000, size = CASE title WHEN 'Tiger match' THEN size ELSE '280' END";
    market.app.execute_sql(variation).await;
    let category_id: Uuid = market
        .app
        .query_scalar("SELECT category_id FROM listings LIMIT 1")
        .await;
    let filters = format!("categoryId={category_id}&size=265,270&status=active&minPrice=50000");

    for sort in ["newest", "price_asc", "price_desc"] {
        let path = format!("/listings?q=tiger&sort={sort}&{filters}");
        assert_eq!(market.list_titles(&path).await, ["Tiger match"], "{sort}");
    }
}

#[tokio::test]
async fn invisible_listings_do_not_shorten_a_page() {
    let market = Market::spawn().await;
    insert_listings(&market, "Visible", 20).await;
    insert_listings(&market, "Hidden", 25).await;
    market
        .app
        .execute_sql("UPDATE listings SET hidden_at = now() WHERE title = 'Hidden'")
        .await;

    let items = market.buyer.get("/listings").await.expect_items();

    assert_eq!(collect_strings(&items, "title"), ["Visible"; 20]);
}

#[tokio::test]
async fn the_count_is_capped_above_100() {
    let market = Market::spawn().await;
    insert_listings(&market, "Tiger", 100).await;
    insert_listings(&market, "Moon", 1).await;

    let exact = market
        .buyer
        .get("/listings/count?q=tiger")
        .await
        .expect_status(200);
    let capped = market.buyer.get("/listings/count").await.expect_status(200);

    assert_eq!(exact, json!({ "count": 100, "isCapped": false }));
    assert_eq!(capped, json!({ "count": 100, "isCapped": true }));
}
