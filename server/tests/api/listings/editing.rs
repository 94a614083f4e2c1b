use super::Market;
use crate::support::*;

#[tokio::test]
async fn a_new_listing_is_active_and_describes_its_seller_and_collab() {
    let market = Market::spawn().await;
    let collab_id = market.create_collab("Moon Runner").await;
    let created = market
        .seller
        .create_listing_with(json!({ "collabId": collab_id, "area": " Mapo-gu " }))
        .await;

    let listing = market.buyer.get_listing(&created).await;

    assert_eq!(listing["status"], "active");
    assert_eq!(listing["area"], "Mapo-gu");
    assert_eq!(listing["seller"]["nickname"], market.seller.nickname);
    assert_eq!(listing["collab"]["title"], "Moon Runner");
}

#[tokio::test]
async fn accepts_the_lowest_and_the_highest_price() {
    let market = Market::spawn().await;

    for price in [1_000, 100_000_000] {
        let listing = market
            .post_listing(json!({ "priceKrw": price }))
            .await
            .expect_status(201);
        assert_eq!(listing["priceKrw"], price);
    }
}

#[tokio::test]
async fn a_price_out_of_range_names_the_range() {
    let market = Market::spawn().await;

    for price in [500_i64, 900, -1_000, 100_000_100, 10_000_000_000] {
        let response = market.post_listing(json!({ "priceKrw": price })).await;
        assert_eq!(
            response.expect_field_error("priceKrw"),
            "Enter a price from ₩1,000 to ₩100,000,000."
        );
    }
}

#[tokio::test]
async fn refuses_a_price_that_is_not_a_multiple_of_100() {
    let market = Market::spawn().await;

    let response = market.post_listing(json!({ "priceKrw": 1_050 })).await;

    assert_eq!(
        response.expect_field_error("priceKrw"),
        "Enter a price in steps of ₩100."
    );
}

#[tokio::test]
async fn an_invalid_field_is_named_and_creates_nothing() {
    let market = Market::spawn().await;
    let invalid_fields = [
        ("title", json!(" ")),
        ("photoUrls", json!([])),
        (
            "photoUrls",
            json!(vec![market.seller.upload_image().await; 11]),
        ),
        ("photoUrls", json!([market.buyer.upload_image().await])),
        ("size", json!("XL")),
        ("condition", json!("mint")),
        ("categoryId", json!(Uuid::new_v4())),
        ("collabId", json!(Uuid::new_v4())),
        ("claimId", json!(Uuid::new_v4())),
    ];

    for (field, value) in invalid_fields {
        market
            .post_listing(json!({ field: value }))
            .await
            .expect_field_error(field);
    }

    assert_eq!(market.app.count_rows("listings").await, 0);
}

#[tokio::test]
async fn every_category_accepts_the_size_other() {
    let market = Market::spawn().await;

    for category in market.seller.get("/categories").await.expect_items() {
        let fields = json!({ "categoryId": category["id"], "size": "Other" });
        let listing = market.seller.create_listing_with(fields).await;

        assert_eq!(listing["size"], "Other");
    }
}

#[tokio::test]
async fn refuses_a_draft_collab() {
    let market = Market::spawn().await;
    let draft_id = market
        .app
        .create_catalog()
        .await
        .create_draft(json!({}))
        .await;

    let response = market.post_listing(json!({ "collabId": draft_id })).await;

    assert_eq!(
        response.expect_field_error("collabId"),
        "This collab is no longer available."
    );
}

#[tokio::test]
async fn a_retried_create_leaves_one_listing() {
    let market = Market::spawn().await;
    let body = market.seller.build_listing(json!({})).await;

    for _ in 0..2 {
        let request = market.seller.post("/listings", body.clone());
        request
            .header("Idempotency-Key", "first")
            .await
            .expect_status(201);
    }

    assert_eq!(market.list_titles("/listings").await, ["Tiger High"]);
}

#[tokio::test]
async fn an_edit_keeps_absent_fields_and_clears_null_ones() {
    let market = Market::spawn().await;
    let listing = market
        .seller
        .create_listing_with(json!({ "area": "Mapo-gu" }))
        .await;
    let changes = json!({ "title": "Ink High", "area": null });

    let updated = market
        .seller
        .update_listing(&listing, changes.clone())
        .await;

    assert_eq!(updated, merge_fields(listing, changes));
}

#[tokio::test]
async fn reordering_the_photos_changes_the_cover() {
    let Market {
        seller,
        buyer,
        app: _app,
    } = Market::spawn().await;
    let (front, back) = (seller.upload_image().await, seller.upload_image().await);
    let listing = seller
        .create_listing_with(json!({ "photoUrls": [front, back] }))
        .await;

    seller
        .update_listing(&listing, json!({ "photoUrls": [back, front] }))
        .await;

    assert_eq!(
        buyer.get("/listings").await.expect_items()[0]["photos"][0]["url"],
        back
    );
    assert_eq!(buyer.get_listing(&listing).await["photos"][1]["url"], front);
}

#[tokio::test]
async fn a_new_category_needs_one_of_its_sizes() {
    let market = Market::spawn().await;
    let path = format_listing_path(&market.seller.create_listing().await);
    let changes = json!({ "categoryId": market.app.get_category_id("Tops").await });

    let response = market.seller.patch(path, changes).await;

    assert_eq!(
        response.expect_field_error("size"),
        "Choose one of this category's sizes, or Other."
    );
}

#[tokio::test]
async fn a_listing_stays_editable_after_its_size_leaves_the_category() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;
    market
        .app
        .execute_sql("UPDATE categories SET sizes = '{}'")
        .await;

    let updated = market
        .seller
        .update_listing(&listing, json!({ "size": "265", "priceKrw": 9_000 }))
        .await;

    assert_eq!(updated["priceKrw"], 9_000);
}

#[tokio::test]
async fn the_previous_price_shows_only_after_a_reduction() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;

    let lowered = market
        .seller
        .update_listing(&listing, json!({ "priceKrw": 200_000 }))
        .await;
    let raised = market
        .seller
        .update_listing(&listing, json!({ "priceKrw": 210_000 }))
        .await;

    assert_eq!(lowered["previousPriceKrw"], 248_000);
    assert_eq!(raised["previousPriceKrw"], Value::Null);
}
