use super::Market;
use crate::support::*;

const ACTIONS: [&str; 5] = ["edit", "active", "reserved", "sold", "delete"];

/// Returns the resulting status, the error code, or "deleted".
async fn perform_action(user: &TestUser, listing: &Value, action: &str) -> String {
    let path = format_listing_path(listing);
    let response = match action {
        "edit" => user.patch(path, json!({ "priceKrw": 1_000 })).await,
        "delete" => user.delete(path).await,
        status => {
            user.put(path + "/status", json!({ "status": status }))
                .await
        }
    };
    match response.status {
        200 => response.body.get_string("status"),
        204 => "deleted".into(),
        status => format!("{status} {}", response.body.get_string("code")),
    }
}

/// Performs each of `ACTIONS` as `user` on a new listing in `status`.
async fn list_outcomes(market: &Market, user: &TestUser, status: &str) -> Vec<String> {
    let mut outcomes = Vec::new();
    for action in ACTIONS {
        let listing = market.seller.create_listing().await;
        perform_action(&market.seller, &listing, status).await;
        outcomes.push(perform_action(user, &listing, action).await);
    }
    outcomes
}

#[tokio::test]
async fn an_active_listing_accepts_every_action() {
    let market = Market::spawn().await;

    let outcomes = list_outcomes(&market, &market.seller, "active").await;

    assert_eq!(
        outcomes,
        ["active", "active", "reserved", "sold", "deleted"]
    );
}

#[tokio::test]
async fn a_reserved_listing_refuses_only_an_edit() {
    let market = Market::spawn().await;

    let outcomes = list_outcomes(&market, &market.seller, "reserved").await;

    assert_eq!(
        outcomes,
        [
            "409 listing_reserved",
            "active",
            "reserved",
            "sold",
            "deleted"
        ]
    );
}

#[tokio::test]
async fn a_sold_listing_can_only_be_deleted() {
    let market = Market::spawn().await;

    let outcomes = list_outcomes(&market, &market.seller, "sold").await;

    let refusal = "409 listing_sold";
    assert_eq!(outcomes, [refusal, refusal, refusal, "sold", "deleted"]);
}

#[tokio::test]
async fn a_deleted_listing_refuses_every_action() {
    let market = Market::spawn().await;

    let outcomes = list_outcomes(&market, &market.seller, "delete").await;

    assert_eq!(outcomes, ["404 not_found"; 5]);
}

#[tokio::test]
async fn only_the_seller_changes_a_listing() {
    let market = Market::spawn().await;

    for status in ["active", "reserved", "sold"] {
        assert_eq!(
            list_outcomes(&market, &market.buyer, status).await,
            ["403 not_listing_seller"; 5]
        );
    }
}

#[tokio::test]
async fn concurrent_reservations_never_undo_a_sale() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;
    let path = format_listing_path(&listing) + "/status";
    let statuses = [
        "reserved", "active", "sold", "reserved", "active", "reserved",
    ];

    send_concurrently(statuses.map(|status| market.seller.put(&path, json!({ "status": status }))))
        .await;

    assert_eq!(market.buyer.get_listing(&listing).await["status"], "sold");
}

#[tokio::test]
async fn a_sale_elsewhere_has_no_buyer_and_counts_no_trade() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;

    let sold = market.seller.set_listing_status(&listing, "sold").await;

    assert_eq!(sold.get("buyerId"), None);
    assert_eq!(
        market.seller.get("/me").await.expect_status(200)["tradeCount"],
        0
    );
}

#[tokio::test]
async fn deleting_a_listing_releases_its_photos() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;

    market.seller.delete_listing(&listing).await;

    assert_eq!(market.app.count_rows("image_attachments").await, 0);
}

#[tokio::test]
async fn my_listings_filters_by_status_and_counts_every_status() {
    let Market {
        seller,
        buyer,
        app: _app,
    } = Market::spawn().await;
    buyer.create_listing().await;
    for action in ["active", "active", "reserved", "delete"] {
        let listing = seller.create_listing_with(json!({ "title": action })).await;
        perform_action(&seller, &listing, action).await;
    }

    let response = seller.get("/me/listings?status=reserved").await;

    assert_eq!(
        collect_strings(&response.expect_items(), "title"),
        ["reserved"]
    );
    assert_eq!(
        response.body["counts"],
        json!({ "active": 2, "reserved": 1, "sold": 0 })
    );
}

#[tokio::test]
async fn a_keyword_filters_my_listings_and_their_counts() {
    let app = TestApp::spawn().await;
    let seller = app.create_member().await;
    for title in ["Moon Runner", "Ink Tee"] {
        seller.create_listing_with(json!({ "title": title })).await;
    }

    let response = seller.get("/me/listings?q=moon").await;

    assert_eq!(
        collect_strings(&response.expect_items(), "title"),
        ["Moon Runner"]
    );
    assert_eq!(response.body["counts"]["active"], 1);
}
