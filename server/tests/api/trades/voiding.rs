use super::{Parties, list_trade_notifications};
use crate::support::*;

#[tokio::test]
async fn reverts_the_trade_counts_once() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    let listing = parties.complete_trade().await;

    let results = [
        parties.void_trade(&listing).await,
        parties.void_trade(&listing).await,
    ];

    assert_eq!(results, [true, false]);
    assert_eq!(parties.get_trade_counts().await, [1, 1]);
}

#[tokio::test]
async fn reverts_the_ratings_of_both_parties() {
    let parties = Parties::spawn().await;
    for rating in [5, 5, 5] {
        parties.rate_seller(rating).await;
    }
    let listing = parties.complete_trade().await;
    parties.buyer.create_review(&listing, 1).await;
    parties.seller.create_review(&listing, 1).await;

    parties.void_trade(&listing).await;

    assert_eq!(
        parties.get_trust_profile(&parties.seller).await["trustScore"],
        5.0
    );
    assert_eq!(
        parties.get_trust_profile(&parties.buyer).await["ratingCount"],
        0
    );
}

#[tokio::test]
async fn leaves_the_listing_sold() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    parties.void_trade(&listing).await;

    assert_eq!(
        parties.outsider.get_listing(&listing).await["status"],
        "sold"
    );
}

#[tokio::test]
async fn a_voided_trade_cannot_be_reviewed() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    parties.void_trade(&listing).await;

    let response = parties.buyer.post_review(&listing, 5).await;

    response.expect_error(409, "trade_voided");
}

#[tokio::test]
async fn a_concurrent_review_does_not_outlive_the_trade() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let (response, _) = tokio::join!(
        parties.buyer.post_review(&listing, 5).into_future(),
        parties.void_trade(&listing)
    );

    let page = parties.outsider.get_review_page(&parties.seller).await;
    assert!([201, 409].contains(&response.status));
    assert_eq!(page["ratingCounts"], json!([0, 0, 0, 0, 0]));
}

#[tokio::test]
async fn replaces_the_notifications_of_both_parties() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    parties.void_trade(&listing).await;

    for user in [&parties.buyer, &parties.seller] {
        assert_eq!(
            list_trade_notifications(user).await,
            ["Your trade for Tiger High was voided, and its reviews were removed"]
        );
    }
}
