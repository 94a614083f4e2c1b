use super::{Parties, list_trade_notifications};
use crate::support::*;

fn post_agreed_price(parties: &Parties, listing: &Value, price_krw: i32) -> TestRequest {
    let completion = json!({ "buyerId": parties.buyer.id, "priceKrw": price_krw });
    parties
        .seller
        .post(format_listing_path(listing) + "/complete", completion)
}

#[tokio::test]
async fn marks_the_listing_sold_to_the_buyer() {
    let parties = Parties::spawn().await;

    let listing = parties.complete_trade().await;

    assert_eq!(listing["status"], "sold");
    assert_eq!(listing["buyerId"], json!(parties.buyer.id));
}

#[tokio::test]
async fn counts_a_trade_for_both_parties() {
    let parties = Parties::spawn().await;

    parties.complete_trade().await;

    assert_eq!(parties.get_trade_counts().await, [1, 1]);
}

#[tokio::test]
async fn accepts_a_reserved_listing() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    parties
        .seller
        .set_listing_status(&listing, "reserved")
        .await;

    let response = parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await;

    assert_eq!(response.expect_status(200)["status"], "sold");
}

#[tokio::test]
async fn refuses_a_listing_that_was_sold_elsewhere() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    parties.seller.set_listing_status(&listing, "sold").await;

    let response = parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await;

    response.expect_error(409, "listing_sold");
    assert_eq!(parties.get_trade_counts().await, [0, 0]);
}

#[tokio::test]
async fn refuses_anyone_but_the_seller() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;

    let response = parties
        .buyer
        .post_completion(&listing, &parties.buyer)
        .await;

    response.expect_error(403, "not_listing_seller");
}

#[tokio::test]
async fn refuses_a_buyer_without_a_thread() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;

    for user in [&parties.outsider, &parties.seller] {
        let response = parties.seller.post_completion(&listing, user).await;

        response.expect_error(409, "buyer_message_required");
    }
}

#[tokio::test]
async fn refuses_a_thread_in_which_only_the_seller_wrote() {
    let parties = Parties::spawn().await;
    let listing = parties.seller.create_listing().await;
    let thread = parties.buyer.open_thread(&listing).await;
    parties.seller.send_message(&thread, "Interested?").await;

    let response = parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await;

    response.expect_error(409, "buyer_message_required");
}

#[tokio::test]
async fn refuses_a_buyer_across_a_block() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    parties
        .app
        .insert_block(&parties.buyer, &parties.seller)
        .await;

    let response = parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await;

    response.expect_error(404, "buyer_unavailable");
}

#[tokio::test]
async fn refuses_a_suspended_buyer() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    parties.app.suspend_user(&parties.buyer).await;

    let response = parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await;

    response.expect_error(404, "buyer_unavailable");
}

#[tokio::test]
async fn one_of_two_concurrent_completions_succeeds() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    parties.outsider.contact_seller(&listing).await;
    let buyers = [&parties.buyer, &parties.outsider];

    let responses =
        send_concurrently(buyers.map(|buyer| parties.seller.post_completion(&listing, buyer)))
            .await;

    assert_eq!(sort_statuses(&responses), [200, 409]);
    assert_eq!(parties.get_trade_counts().await[0], 1);
}

#[tokio::test]
async fn repeating_a_completion_succeeds_and_counts_once() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;

    let requests = (0..4).map(|_| parties.seller.post_completion(&listing, &parties.buyer));
    let responses = send_concurrently(requests).await;

    assert_eq!(sort_statuses(&responses), [200; 4]);
    assert_eq!(parties.get_trade_counts().await, [1, 1]);
}

#[tokio::test]
async fn two_members_can_sell_to_each_other_concurrently() {
    let parties = Parties::spawn().await;
    let mut requests = Vec::new();
    for (seller, buyer) in [
        (&parties.seller, &parties.buyer),
        (&parties.buyer, &parties.seller),
    ] {
        let listing = seller.create_listing().await;
        buyer.contact_seller(&listing).await;
        requests.push(seller.post_completion(&listing, buyer));
    }

    send_concurrently(requests).await;

    assert_eq!(parties.get_trade_counts().await, [2, 2]);
}

#[tokio::test]
async fn records_the_agreed_price_without_changing_the_listing() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;

    let listing = post_agreed_price(&parties, &listing, 240_000)
        .await
        .expect_status(200);

    assert_eq!(parties.buyer.get_trade(&listing).await["priceKrw"], 240_000);
    assert_eq!(listing["priceKrw"], 248_000);
}

#[tokio::test]
async fn refuses_an_agreed_price_out_of_range() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;

    let response = post_agreed_price(&parties, &listing, 500).await;

    assert_eq!(
        response.expect_field_error("priceKrw"),
        "Enter a price from ₩1,000 to ₩100,000,000."
    );
}

#[tokio::test]
async fn announces_the_trade_in_the_thread_of_the_buyer() {
    let parties = Parties::spawn().await;
    let listing = parties.seller.create_listing().await;
    let thread = parties.buyer.contact_seller(&listing).await;

    let listing = parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await
        .expect_status(200);

    let thread = parties.buyer.get_thread(&thread).await;
    assert_eq!(
        thread["lastMessage"]["systemEvent"]["type"],
        "trade_completed"
    );
    assert_eq!(thread["tradeId"], listing.get_string("tradeId"));
}

#[tokio::test]
async fn other_threads_receive_only_the_sold_event() {
    let parties = Parties::spawn().await;
    let listing = parties.start_trade().await;
    let thread = parties.outsider.contact_seller(&listing).await;

    parties
        .seller
        .post_completion(&listing, &parties.buyer)
        .await
        .expect_status(200);

    let thread = parties.outsider.get_thread(&thread).await;
    assert_eq!(thread["lastMessage"]["systemEvent"]["type"], "sold");
    assert_eq!(thread["tradeId"], Value::Null);
}

#[tokio::test]
async fn notifies_the_buyer() {
    let parties = Parties::spawn().await;

    parties.complete_trade().await;

    assert_eq!(
        list_trade_notifications(&parties.buyer).await,
        ["jun.archive completed your trade for Tiger High at ₩248,000. How was it?"]
    );
}

#[tokio::test]
async fn a_third_party_sees_neither_buyer_nor_trade_on_the_listing() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let listing = parties.outsider.get_listing(&listing).await;

    assert_eq!(listing.get("buyerId"), None);
    assert_eq!(listing["tradeId"], Value::Null);
}
