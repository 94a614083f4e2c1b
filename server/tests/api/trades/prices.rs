use super::Parties;
use crate::support::*;

/// Returns a published collab with a retail price of 239,000 KRW.
async fn create_collab(parties: &Parties) -> Uuid {
    let catalog = parties.app.create_catalog().await;
    let collab_id = catalog.create_draft(json!({ "priceKrw": 239_000 })).await;
    catalog.publish_collab(collab_id).await;
    collab_id
}

async fn sell_collab(parties: &Parties, collab_id: Uuid, price_krw: i32) -> Value {
    let fields = json!({ "collabId": collab_id, "priceKrw": price_krw });
    parties.seller.sell_with(&parties.buyer, fields).await
}

async fn get_history(parties: &Parties, collab_id: Uuid) -> TestResponse {
    parties
        .outsider
        .get(format!("/collabs/{collab_id}/price-history"))
        .await
}

fn collect_prices(history: &Value) -> Vec<i64> {
    let points = history["points"].as_array().unwrap();
    points
        .iter()
        .map(|point| point["priceKrw"].as_i64().unwrap())
        .collect()
}

#[tokio::test]
async fn a_collab_without_trades_has_only_its_retail_price() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;

    let history = get_history(&parties, collab_id).await.expect_status(200);

    assert_eq!(
        history,
        json!({ "retailPriceKrw": 239_000, "tradeCount": 0, "medianPriceKrw": null, "points": [] })
    );
}

#[tokio::test]
async fn lists_prices_oldest_first_with_their_median() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;
    for price_krw in [900_000, 250_000, 260_000, 240_000] {
        sell_collab(&parties, collab_id, price_krw).await;
    }

    let history = get_history(&parties, collab_id).await.expect_status(200);

    assert_eq!(
        collect_prices(&history),
        [900_000, 250_000, 260_000, 240_000]
    );
    assert_eq!(history["medianPriceKrw"], 255_000);
}

#[tokio::test]
async fn keeps_the_30_latest_prices_and_counts_every_trade() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;
    for index in 1..=31 {
        sell_collab(&parties, collab_id, index * 1_000).await;
    }

    let history = get_history(&parties, collab_id).await.expect_status(200);

    let expected_prices: Vec<i64> = (2..=31).map(|index| index * 1_000).collect();
    assert_eq!(collect_prices(&history), expected_prices);
    assert_eq!(history["tradeCount"], 31);
}

#[tokio::test]
async fn lists_the_agreed_price_of_a_trade() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;
    let listing = parties
        .seller
        .create_listing_with(json!({ "collabId": collab_id }))
        .await;
    parties.buyer.contact_seller(&listing).await;
    let completion = json!({ "buyerId": parties.buyer.id, "priceKrw": 230_000 });
    parties
        .seller
        .post(format_listing_path(&listing) + "/complete", completion)
        .await
        .expect_status(200);

    let history = get_history(&parties, collab_id).await.expect_status(200);

    assert_eq!(collect_prices(&history), [230_000]);
}

#[tokio::test]
async fn omits_a_listing_that_was_sold_elsewhere() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;
    let listing = parties
        .seller
        .create_listing_with(json!({ "collabId": collab_id }))
        .await;
    parties.seller.set_listing_status(&listing, "sold").await;

    let history = get_history(&parties, collab_id).await.expect_status(200);

    assert_eq!(history["points"], json!([]));
    assert_eq!(history["tradeCount"], 0);
}

#[tokio::test]
async fn omits_a_voided_trade() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;
    sell_collab(&parties, collab_id, 250_000).await;
    parties
        .void_trade(&sell_collab(&parties, collab_id, 900_000).await)
        .await;

    let history = get_history(&parties, collab_id).await.expect_status(200);

    assert_eq!(collect_prices(&history), [250_000]);
    assert_eq!(history["tradeCount"], 1);
}

#[tokio::test]
async fn a_listing_holds_the_history_of_its_collab() {
    let parties = Parties::spawn().await;
    let collab_id = create_collab(&parties).await;
    sell_collab(&parties, collab_id, 250_000).await;

    let listing = parties
        .outsider
        .create_listing_with(json!({ "collabId": collab_id }))
        .await;

    assert_eq!(collect_prices(&listing["priceHistory"]), [250_000]);
}

#[tokio::test]
async fn the_history_of_a_draft_is_not_found() {
    let parties = Parties::spawn().await;
    let collab_id = parties
        .app
        .create_catalog()
        .await
        .create_draft(json!({}))
        .await;

    get_history(&parties, collab_id)
        .await
        .expect_error(404, "not_found");
}
