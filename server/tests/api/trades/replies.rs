use super::{Parties, list_trade_notifications};
use crate::support::*;

#[tokio::test]
async fn a_reply_is_public() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(3).await;

    parties
        .seller
        .post_reply(&review, "Sorry I was late.")
        .await
        .expect_status(200);

    let page = parties.outsider.get_review_page(&parties.seller).await;
    assert_eq!(page["items"][0]["reply"]["body"], "Sorry I was late.");
}

#[tokio::test]
async fn accepts_one_of_two_different_replies() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(3).await;

    let requests = ["Sorry.", "Thanks."].map(|body| parties.seller.post_reply(&review, body));

    assert_eq!(
        sort_statuses(&send_concurrently(requests).await),
        [200, 409]
    );
}

#[tokio::test]
async fn repeating_a_reply_succeeds() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(3).await;

    let requests = ["Sorry.", "Sorry."].map(|body| parties.seller.post_reply(&review, body));

    assert_eq!(
        sort_statuses(&send_concurrently(requests).await),
        [200, 200]
    );
}

#[tokio::test]
async fn only_the_reviewed_member_can_reply() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(3).await;

    for user in [&parties.buyer, &parties.outsider] {
        user.post_reply(&review, "Agreed.")
            .await
            .expect_error(403, "not_review_recipient");
    }
}

#[tokio::test]
async fn refuses_a_blank_reply() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(3).await;

    let response = parties.seller.post_reply(&review, " ").await;

    assert_eq!(
        response.expect_field_error("body"),
        "This field is required."
    );
}

#[tokio::test]
async fn notifies_the_author_of_the_review() {
    let parties = Parties::spawn().await;
    let review = parties.rate_seller(3).await;

    parties
        .seller
        .post_reply(&review, "Sorry.")
        .await
        .expect_status(200);

    assert_eq!(
        list_trade_notifications(&parties.buyer).await[0],
        "jun.archive replied to your review"
    );
}
