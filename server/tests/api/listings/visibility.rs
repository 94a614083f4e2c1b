use super::Market;
use crate::support::*;

async fn spawn_with_saved_listing() -> (Market, Value) {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;
    market.buyer.save_listing(&listing).await;
    (market, listing)
}

async fn assert_invisible_to_buyer(Market { buyer, .. }: &Market, listing: &Value) {
    let path = format_listing_path(listing);
    buyer.get(&path).await.expect_status(404);
    buyer
        .put(path + "/save", json!({}))
        .await
        .expect_status(404);
    assert_eq!(buyer.get("/listings/count").await.body["count"], 0);
    for path in ["/listings", "/listings?q=tiger", "/me/saved-listings"] {
        assert_eq!(buyer.get(path).await.expect_items().len(), 0, "{path}");
    }
}

#[tokio::test]
async fn a_deleted_listing_is_invisible() {
    let (market, listing) = spawn_with_saved_listing().await;

    market.seller.delete_listing(&listing).await;

    assert_invisible_to_buyer(&market, &listing).await;
}

#[tokio::test]
async fn a_suspended_sellers_listing_is_invisible() {
    let (market, listing) = spawn_with_saved_listing().await;

    market.app.suspend_user(&market.seller).await;

    assert_invisible_to_buyer(&market, &listing).await;
}

#[tokio::test]
async fn a_listing_is_invisible_across_a_block() {
    let (market, listing) = spawn_with_saved_listing().await;

    market.app.insert_block(&market.seller, &market.buyer).await;

    assert_invisible_to_buyer(&market, &listing).await;
    market
        .buyer
        .get(format!("/users/{}/listings", market.seller.id))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn only_its_seller_sees_a_hidden_listing() {
    let (market, listing) = spawn_with_saved_listing().await;

    market
        .app
        .execute_sql("UPDATE listings SET hidden_at = now()")
        .await;

    assert_invisible_to_buyer(&market, &listing).await;
    assert_eq!(
        market
            .list_titles(&format!("/users/{}/listings", market.seller.id))
            .await
            .len(),
        0
    );
    assert_eq!(market.seller.get_listing(&listing).await["isHidden"], true);
}

#[tokio::test]
async fn an_edit_never_unhides_a_listing() {
    let (market, listing) = spawn_with_saved_listing().await;
    market
        .app
        .execute_sql("UPDATE listings SET hidden_at = now()")
        .await;

    let updated = market
        .seller
        .update_listing(&listing, json!({ "title": "Ink High" }))
        .await;

    assert_eq!(updated["isHidden"], true);
}

#[tokio::test]
async fn only_the_two_parties_see_the_buyer() {
    let (Market { app, seller, buyer }, listing) = spawn_with_saved_listing().await;
    app.execute_sql(format!(
        "UPDATE listings SET status = 'sold', buyer_id = '{}'",
        buyer.id
    ))
    .await;

    assert_eq!(
        seller.get_listing(&listing).await["buyerId"],
        json!(buyer.id)
    );
    assert_eq!(
        buyer.get_listing(&listing).await["buyerId"],
        json!(buyer.id)
    );
    assert_eq!(
        app.create_member()
            .await
            .get_listing(&listing)
            .await
            .get("buyerId"),
        None
    );
}

#[tokio::test]
async fn the_share_page_shows_the_price_and_opens_the_app() {
    let (market, listing) = spawn_with_saved_listing().await;

    let html = market
        .app
        .anonymous
        .get(listing.get_string("shareUrl"))
        .await
        .get_text();

    assert!(html.contains(r#"og:description" content="₩248,000 · 265""#));
    assert!(html.contains(&format!("twofold://listings/{}", listing.get_id())));
}

#[tokio::test]
async fn the_share_page_reveals_nothing_of_a_hidden_listing() {
    let (market, listing) = spawn_with_saved_listing().await;
    market
        .app
        .execute_sql("UPDATE listings SET hidden_at = now()")
        .await;

    let response = market
        .app
        .anonymous
        .get(listing.get_string("shareUrl"))
        .await;

    assert_eq!(response.status, 404);
    assert!(!response.get_text().contains("Tiger High"));
}
