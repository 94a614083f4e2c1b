use super::Market;
use crate::support::*;

const MATCH_BODY: &str = "Tiger High was just listed for ₩248,000";

/// A market in which the buyer has one alert.
struct AlertFixture {
    market: Market,
    collab_id: Uuid,
    alert_path: String,
}

impl AlertFixture {
    async fn spawn(criteria: Value) -> Self {
        let market = Market::spawn().await;
        let collab_id = market.create_collab("Tiger High").await;
        let alert = post_alert(&market.buyer, collab_id, criteria)
            .await
            .expect_status(201);
        Self {
            market,
            collab_id,
            alert_path: format!("/listing-alerts/{}", alert.get_id()),
        }
    }

    async fn create_listing(&self, overrides: Value) -> Value {
        let fields = merge_fields(json!({ "collabId": self.collab_id }), overrides);
        self.market.seller.create_listing_with(fields).await
    }
}

fn post_alert(user: &TestUser, collab_id: Uuid, criteria: Value) -> TestRequest {
    user.post(
        "/listing-alerts",
        merge_fields(json!({ "collabId": collab_id }), criteria),
    )
}

#[tokio::test]
async fn an_alert_matches_only_its_collab_size_and_price() {
    let fixture = AlertFixture::spawn(json!({ "size": "265", "maxPriceKrw": 248_000 })).await;

    fixture.create_listing(json!({ "collabId": null })).await;
    fixture.create_listing(json!({ "size": "270" })).await;
    fixture.create_listing(json!({ "priceKrw": 248_100 })).await;
    fixture.create_listing(json!({})).await;

    assert_eq!(
        fixture.market.list_buyer_notifications().await,
        [MATCH_BODY]
    );
}

#[tokio::test]
async fn two_matching_alerts_send_one_notification() {
    let fixture = AlertFixture::spawn(json!({})).await;
    post_alert(
        &fixture.market.buyer,
        fixture.collab_id,
        json!({ "size": "265" }),
    )
    .await
    .expect_status(201);

    fixture.create_listing(json!({})).await;

    assert_eq!(
        fixture.market.list_buyer_notifications().await,
        [MATCH_BODY]
    );
}

#[tokio::test]
async fn only_the_price_drop_that_reaches_the_maximum_notifies() {
    let fixture = AlertFixture::spawn(json!({ "maxPriceKrw": 200_000 })).await;
    let listing = fixture.create_listing(json!({})).await;

    for price in [210_000, 200_000, 190_000] {
        fixture
            .market
            .seller
            .update_listing(&listing, json!({ "priceKrw": price }))
            .await;
    }

    assert_eq!(
        fixture.market.list_buyer_notifications().await,
        ["Tiger High dropped from ₩210,000 to ₩200,000"]
    );
}

#[tokio::test]
async fn linking_the_collab_later_notifies_once() {
    let AlertFixture {
        market, collab_id, ..
    } = AlertFixture::spawn(json!({})).await;
    let listing = market.seller.create_listing().await;

    for linked_id in [Some(collab_id), None, Some(collab_id)] {
        market
            .seller
            .update_listing(&listing, json!({ "collabId": linked_id }))
            .await;
    }

    assert_eq!(market.list_buyer_notifications().await, [MATCH_BODY]);
}

#[tokio::test]
async fn an_own_listing_sends_no_alert() {
    let AlertFixture {
        market, collab_id, ..
    } = AlertFixture::spawn(json!({})).await;

    market
        .buyer
        .create_listing_with(json!({ "collabId": collab_id }))
        .await;

    assert_eq!(market.list_buyer_notifications().await.len(), 0);
}

#[tokio::test]
async fn a_blocked_sellers_listing_sends_no_alert() {
    let fixture = AlertFixture::spawn(json!({})).await;
    let market = &fixture.market;
    market.app.insert_block(&market.buyer, &market.seller).await;

    fixture.create_listing(json!({})).await;

    assert_eq!(market.list_buyer_notifications().await.len(), 0);
}

#[tokio::test]
async fn a_deleted_alert_sends_nothing() {
    let fixture = AlertFixture::spawn(json!({})).await;
    fixture
        .market
        .buyer
        .delete(&fixture.alert_path)
        .await
        .expect_status(204);

    fixture.create_listing(json!({})).await;

    assert_eq!(fixture.market.list_buyer_notifications().await.len(), 0);
}

#[tokio::test]
async fn repeating_an_alert_replaces_its_maximum_price() {
    let AlertFixture {
        market, collab_id, ..
    } = AlertFixture::spawn(json!({})).await;

    post_alert(&market.buyer, collab_id, json!({ "maxPriceKrw": 5_000 }))
        .await
        .expect_status(201);

    let alerts = market.buyer.get("/listing-alerts").await.expect_items();
    assert_eq!(alerts.len(), 1);
    assert_eq!(alerts[0]["maxPriceKrw"], 5_000);
}

#[tokio::test]
async fn an_edit_replaces_both_criteria() {
    let fixture = AlertFixture::spawn(json!({ "maxPriceKrw": 5_000 })).await;

    let alert = fixture
        .market
        .buyer
        .put(&fixture.alert_path, json!({ "size": "270" }))
        .await
        .expect_status(200);

    assert_eq!(alert["size"], "270");
    assert_eq!(alert["maxPriceKrw"], Value::Null);
}

#[tokio::test]
async fn an_edit_cannot_duplicate_another_alert() {
    let AlertFixture {
        market,
        collab_id,
        alert_path,
    } = AlertFixture::spawn(json!({})).await;
    post_alert(&market.buyer, collab_id, json!({ "size": "270" }))
        .await
        .expect_status(201);

    let response = market.buyer.put(alert_path, json!({ "size": "270" })).await;

    response.expect_error(409, "listing_alert_exists");
}

#[tokio::test]
async fn refuses_a_size_outside_the_collabs_category() {
    let AlertFixture {
        market, collab_id, ..
    } = AlertFixture::spawn(json!({})).await;

    let response = post_alert(&market.buyer, collab_id, json!({ "size": "XL" })).await;

    assert_eq!(
        response.expect_field_error("size"),
        "Choose one of this category's sizes, or Other."
    );
}

#[tokio::test]
async fn an_alert_is_private_to_its_owner() {
    let AlertFixture {
        market, alert_path, ..
    } = AlertFixture::spawn(json!({})).await;

    market
        .seller
        .put(&alert_path, json!({}))
        .await
        .expect_status(404);
    market.seller.delete(&alert_path).await.expect_status(204);

    assert_eq!(
        market
            .seller
            .get("/listing-alerts")
            .await
            .expect_items()
            .len(),
        0
    );
    assert_eq!(
        market
            .buyer
            .get("/listing-alerts")
            .await
            .expect_items()
            .len(),
        1
    );
}

fn post_alert_with_key(market: &Market, collab_id: Uuid, criteria: &Value) -> TestRequest {
    post_alert(&market.buyer, collab_id, criteria.clone()).header("Idempotency-Key", "first")
}

#[tokio::test]
async fn a_repeated_idempotency_key_returns_the_first_alert() {
    let market = Market::spawn().await;
    let collab_id = market.create_collab("Tiger High").await;
    let first_alert = post_alert_with_key(&market, collab_id, &json!({ "size": "265" }))
        .await
        .expect_status(201);

    let repeat = post_alert_with_key(&market, collab_id, &json!({ "size": "270" })).await;

    assert_eq!(repeat.expect_status(201), first_alert);
    assert_eq!(market.app.count_rows("listing_alerts").await, 1);
}

#[tokio::test]
async fn a_repeated_replacement_does_not_revert_a_later_edit() {
    let AlertFixture {
        market,
        collab_id,
        alert_path,
    } = AlertFixture::spawn(json!({})).await;
    let criteria = json!({ "maxPriceKrw": 5_000 });
    post_alert_with_key(&market, collab_id, &criteria)
        .await
        .expect_status(201);
    let edited_alert = market
        .buyer
        .put(alert_path, json!({ "maxPriceKrw": 9_000 }))
        .await
        .expect_status(200);

    let repeat = post_alert_with_key(&market, collab_id, &criteria).await;

    assert_eq!(repeat.expect_status(201), edited_alert);
}

#[tokio::test]
async fn a_repeated_idempotency_key_does_not_recreate_a_deleted_alert() {
    let market = Market::spawn().await;
    let collab_id = market.create_collab("Tiger High").await;
    let alert = post_alert_with_key(&market, collab_id, &json!({}))
        .await
        .expect_status(201);
    market
        .buyer
        .delete(format!("/listing-alerts/{}", alert.get_id()))
        .await
        .expect_status(204);

    let repeat = post_alert_with_key(&market, collab_id, &json!({})).await;

    repeat.expect_error(404, "not_found");
}
