use super::{Parties, list_trade_notifications};
use crate::support::*;

async fn count_reminders(user: &TestUser) -> usize {
    let bodies = list_trade_notifications(user).await;
    let prefix = "How was your trade for Tiger High? You can review it until ";
    bodies
        .iter()
        .filter(|body| body.starts_with(prefix))
        .count()
}

#[tokio::test]
async fn each_party_reviews_the_other() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let buyer_review = parties.buyer.create_review(&listing, 5).await;
    let seller_review = parties.seller.create_review(&listing, 4).await;

    assert_eq!(buyer_review["toUserId"], json!(parties.seller.id));
    assert_eq!(seller_review["toUserId"], json!(parties.buyer.id));
}

#[tokio::test]
async fn stores_a_blank_comment_as_null() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let review = json!({ "listingId": listing.get_id(), "rating": 5, "comment": "  " });
    let response = parties.buyer.post("/reviews", review).await;

    assert_eq!(response.expect_status(201)["comment"], Value::Null);
}

#[tokio::test]
async fn refuses_a_rating_out_of_range() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    for rating in [0, 6] {
        parties
            .buyer
            .post_review(&listing, rating)
            .await
            .expect_field_error("rating");
    }
}

#[tokio::test]
async fn a_second_review_does_not_replace_the_first() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    parties.buyer.create_review(&listing, 5).await;

    let response = parties.buyer.post_review(&listing, 1).await;

    response.expect_error(409, "already_reviewed");
    assert_eq!(
        parties.buyer.get_trade(&listing).await["writtenReview"]["rating"],
        5
    );
}

#[tokio::test]
async fn its_author_can_neither_edit_nor_delete_a_review() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(5).await;
    let path = format!("/reviews/{}", review.get_id());

    for method in [Method::PATCH, Method::PUT, Method::DELETE] {
        let request = parties.buyer.request(method, &path);
        request
            .json(&json!({ "rating": 1 }))
            .await
            .expect_status(404);
    }
}

#[tokio::test]
async fn concurrent_reviews_count_once() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let responses = send_concurrently((0..3).map(|_| parties.buyer.post_review(&listing, 5))).await;

    assert_eq!(sort_statuses(&responses), [201, 409, 409]);
    assert_eq!(
        parties.get_trust_profile(&parties.seller).await["ratingCount"],
        1
    );
}

#[tokio::test]
async fn a_retry_returns_the_first_review() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    let post_review = || {
        parties
            .buyer
            .post_review(&listing, 5)
            .header("Idempotency-Key", "review-1")
    };
    let first_review = post_review().await.expect_status(201);

    let second_review = post_review().await.expect_status(201);

    assert_eq!(second_review, first_review);
}

#[tokio::test]
async fn accepts_a_review_at_the_end_of_day_14() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    parties.backdate_trades("13 days 23 hours").await;

    parties
        .buyer
        .post_review(&listing, 5)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn refuses_a_review_on_day_15() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    parties.backdate_trades("14 days").await;

    let response = parties.buyer.post_review(&listing, 5).await;

    response.expect_error(409, "review_window_closed");
}

#[tokio::test]
async fn refuses_a_third_party() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let response = parties.outsider.post_review(&listing, 1).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn refuses_a_listing_that_was_sold_elsewhere() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    parties.seller.set_listing_status(&listing, "sold").await;

    let response = parties.buyer.post_review(&listing, 5).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn accepts_a_review_across_a_block() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    parties
        .app
        .insert_block(&parties.seller, &parties.buyer)
        .await;

    parties
        .buyer
        .post_review(&listing, 1)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn accepts_a_review_of_a_deleted_listing() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    parties.seller.delete_listing(&listing).await;

    let review = parties.buyer.create_review(&listing, 1).await;

    assert_eq!(review["listingTitle"], "Tiger High");
}

#[tokio::test]
async fn notifies_the_reviewed_member() {
    let parties = Parties::spawn().await;

    parties.rate_seller(5).await;

    assert_eq!(
        list_trade_notifications(&parties.seller).await,
        ["yuna.k reviewed your trade for Tiger High"]
    );
}

#[tokio::test]
async fn schedules_the_reminder_for_day_13() {
    let parties = Parties::spawn().await;

    parties.complete_trade().await;

    let source = "jobs, trades WHERE kind = 'send_review_reminder' AND run_at = completed_at + interval '12 days'";
    assert_eq!(parties.app.count_rows(source).await, 1);
}

#[tokio::test]
async fn reminds_only_the_party_who_has_not_reviewed() {
    let parties = Parties::spawn().await;
    parties.rate_seller(5).await;

    parties.app.run_scheduled_jobs().await;

    assert_eq!(count_reminders(&parties.seller).await, 1);
    assert_eq!(count_reminders(&parties.buyer).await, 0);
}

#[tokio::test]
async fn reminds_across_a_block() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    parties
        .app
        .insert_block(&parties.seller, &parties.buyer)
        .await;

    parties.app.run_scheduled_jobs().await;

    assert_eq!(count_reminders(&parties.buyer).await, 1);
}

#[tokio::test]
async fn sends_no_reminder_after_the_deadline() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    parties.backdate_trades("15 days").await;

    parties.app.run_scheduled_jobs().await;

    assert_eq!(count_reminders(&parties.buyer).await, 0);
}
