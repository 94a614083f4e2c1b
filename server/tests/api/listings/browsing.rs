use super::Market;
use crate::support::*;

/// Five listings, created in alphabetical order. A, B and C link the collab "Tiger High".
async fn spawn_market_with_listings() -> (Market, Uuid) {
    let market = Market::spawn().await;
    let collab_id = market.create_collab("Tiger High").await;
    let tops_id = market.app.get_category_id("Tops").await;
    let listings = [
        json!({ "title": "A", "collabId": collab_id, "size": "265", "priceKrw": 250_000 }),
        json!({ "title": "B", "collabId": collab_id, "size": "270", "priceKrw": 100_000 }),
        json!({ "title": "C", "collabId": collab_id, "size": "265", "priceKrw": 200_000 }),
        json!({ "title": "D 호랑이 티", "categoryId": tops_id, "size": "M", "priceKrw": 300_000 }),
    ];
    for fields in listings {
        market.seller.create_listing_with(fields).await;
    }
    let sold = market
        .seller
        .create_listing_with(json!({ "title": "E", "priceKrw": 50_000 }))
        .await;
    market.seller.set_listing_status(&sold, "sold").await;
    (market, collab_id)
}

async fn list_initials(market: &Market, query: &str) -> String {
    let titles = market.list_titles(&format!("/listings?{query}")).await;
    titles.iter().map(|title| &title[..1]).collect()
}

#[tokio::test]
async fn sorts_by_recency_or_price() {
    let (market, _) = spawn_market_with_listings().await;

    assert_eq!(list_initials(&market, "").await, "EDCBA");
    assert_eq!(list_initials(&market, "sort=price_asc").await, "EBCAD");
    assert_eq!(list_initials(&market, "sort=price_desc").await, "DACBE");
}

#[tokio::test]
async fn applies_each_filter() {
    let (market, collab_id) = spawn_market_with_listings().await;
    let tops_id = market.app.get_category_id("Tops").await;

    assert_eq!(
        list_initials(&market, &format!("collabId={collab_id}")).await,
        "CBA"
    );
    assert_eq!(
        list_initials(&market, &format!("categoryId={tops_id}")).await,
        "D"
    );
    assert_eq!(list_initials(&market, "size=265").await, "ECA");
    assert_eq!(list_initials(&market, "size=270,M").await, "DB");
    assert_eq!(
        list_initials(&market, "minPrice=100000&maxPrice=200000").await,
        "CB"
    );
    assert_eq!(list_initials(&market, "status=sold").await, "E");
}

#[tokio::test]
async fn the_active_listings_of_a_collab_omit_reserved_and_sold_ones() {
    let market = Market::spawn().await;
    let collab_id = market.create_collab("Tiger High").await;
    for status in ["active", "reserved", "sold"] {
        let fields = json!({ "title": status, "collabId": collab_id });
        let listing = market.seller.create_listing_with(fields).await;
        market.seller.set_listing_status(&listing, status).await;
    }

    let titles = market
        .list_titles(&format!("/listings?collabId={collab_id}&status=active"))
        .await;

    assert_eq!(titles, ["active"]);
}

#[tokio::test]
async fn a_price_range_includes_both_bounds_in_each_price_sort() {
    let (market, _) = spawn_market_with_listings().await;

    for (sort, expected) in [("price_asc", "BCA"), ("price_desc", "ACB")] {
        let query = format!("minPrice=100000&maxPrice=250000&sort={sort}");
        assert_eq!(list_initials(&market, &query).await, expected);
    }
}

#[tokio::test]
async fn blank_parameters_filter_nothing() {
    let (market, _) = spawn_market_with_listings().await;
    let query = "q=&collabId=&categoryId=&size=&minPrice=&maxPrice=&status=&sort=";

    assert_eq!(list_initials(&market, query).await, "EDCBA");
}

#[tokio::test]
async fn combines_a_keyword_with_filters_and_a_sort() {
    let (market, _) = spawn_market_with_listings().await;
    let query = "q=high+TIGER&size=265&status=active&sort=price_asc";

    assert_eq!(list_initials(&market, query).await, "CA");
}

#[tokio::test]
async fn a_keyword_matches_the_title_the_category_and_the_brands() {
    let (market, _) = spawn_market_with_listings().await;

    assert_eq!(list_initials(&market, "q=호랑이티").await, "D");
    assert_eq!(list_initials(&market, "q=스니커즈").await, "ECBA");
    assert_eq!(list_initials(&market, "q=hanul").await, "CBA");
}

#[tokio::test]
async fn a_keyword_is_not_a_pattern() {
    let (market, _) = spawn_market_with_listings().await;

    assert_eq!(list_initials(&market, "q=%25").await, "");
}

#[tokio::test]
async fn a_keyword_of_invisible_characters_lists_each_listing_once() {
    let (market, _) = spawn_market_with_listings().await;

    assert_eq!(
        list_initials(&market, "q=%E2%80%8B&sort=price_asc").await,
        "EBCAD"
    );
}

#[tokio::test]
async fn a_new_brand_alias_finds_existing_listings() {
    let (market, _) = spawn_market_with_listings().await;

    market
        .app
        .execute_sql("UPDATE brands SET aliases = '{하늘}' WHERE kind = 'brand'")
        .await;
    market.app.drain_jobs().await;

    assert_eq!(list_initials(&market, "q=하늘").await, "CBA");
}

#[tokio::test]
async fn a_quoted_size_can_have_a_comma() {
    let (market, _) = spawn_market_with_listings().await;
    market
        .app
        .execute_sql("UPDATE listings SET size = '265,5' WHERE title = 'A'")
        .await;

    assert_eq!(list_initials(&market, "size=%22265,5%22,270").await, "BA");
}

#[tokio::test]
async fn refuses_a_maximum_price_below_the_minimum() {
    let market = Market::spawn().await;

    let response = market
        .buyer
        .get("/listings?minPrice=2000&maxPrice=1000")
        .await;

    assert_eq!(
        response.expect_field_error("maxPrice"),
        "The maximum price is below the minimum."
    );
}

#[tokio::test]
async fn counts_the_matches_of_a_keyword_and_filters() {
    let (market, _) = spawn_market_with_listings().await;

    let response = market.buyer.get("/listings/count?q=tiger&size=265").await;

    assert_eq!(
        response.expect_status(200),
        json!({ "count": 2, "isCapped": false })
    );
}
