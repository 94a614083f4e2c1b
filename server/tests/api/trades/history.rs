use super::Parties;
use crate::support::*;

#[tokio::test]
async fn lists_purchases_and_sales_newest_first() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    parties.buyer.sell_to(&parties.outsider).await;
    parties.seller.sell_to(&parties.outsider).await;

    let trades = parties.buyer.list_all_items("/me/trades").await;

    assert_eq!(collect_strings(&trades, "role"), ["seller", "buyer"]);
}

#[tokio::test]
async fn filters_by_role() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    parties.buyer.sell_to(&parties.outsider).await;

    for role in ["buyer", "seller"] {
        let trades = parties.buyer.get("/me/trades").query("role", role).await;

        assert_eq!(collect_strings(&trades.expect_items(), "role"), [role]);
    }
}

#[tokio::test]
async fn pages_through_trades_with_equal_times() {
    let parties = Parties::spawn().await;
    for _ in 0..11 {
        parties.complete_trade().await;
        parties.buyer.sell_to(&parties.seller).await;
    }
    parties.backdate_trades("1 day").await;

    let ids = collect_ids(&parties.buyer.list_all_items("/me/trades").await);

    assert_eq!(ids.len(), 22);
    assert!(ids.is_sorted_by(|first, second| first > second));
}

#[tokio::test]
async fn each_party_has_their_own_review_state() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    parties.buyer.create_review(&listing, 5).await;

    assert_eq!(
        parties.buyer.get_trade(&listing).await["reviewState"],
        "submitted"
    );
    assert_eq!(
        parties.seller.get_trade(&listing).await["reviewState"],
        "pending"
    );
}

#[tokio::test]
async fn a_trade_holds_both_reviews() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    parties.buyer.create_review(&listing, 5).await;
    parties.seller.create_review(&listing, 3).await;

    let trade = parties.buyer.get_trade(&listing).await;

    assert_eq!(trade["writtenReview"]["rating"], 5);
    assert_eq!(trade["receivedReview"]["rating"], 3);
}

#[tokio::test]
async fn a_third_party_cannot_read_a_trade() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    let response = parties.outsider.get(format_trade_path(&listing)).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_block_keeps_the_trade_and_anonymizes_the_partner() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    parties
        .app
        .insert_block(&parties.seller, &parties.buyer)
        .await;

    let trades = parties.buyer.list_all_items("/me/trades").await;

    assert_eq!(collect_strings(&trades, "title"), ["Tiger High"]);
    assert_eq!(trades[0]["partner"], Value::Null);
    assert_eq!(trades[0]["threadId"], Value::Null);
}

#[tokio::test]
async fn deleting_the_listing_keeps_the_cover_photo_of_the_trade() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;

    parties.seller.delete_listing(&listing).await;
    parties
        .app
        .execute_sql("UPDATE images SET released_at = now() - interval '25 hours'")
        .await;
    parties.app.run_periodic_task("delete_expired_images").await;

    let trade = parties.buyer.get_trade(&listing).await;
    assert_eq!(
        trade["photo"].get_string("url"),
        listing["photos"][0]["url"]
    );
}

#[tokio::test]
async fn deleting_the_listing_keeps_its_thread_trade_and_review() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    let review = parties.buyer.create_review(&listing, 5).await;

    parties.seller.delete_listing(&listing).await;

    let trade = parties.buyer.get_trade(&listing).await;
    let threads = parties.buyer.list_all_items("/threads").await;
    let review_page = parties.outsider.get_review_page(&parties.seller).await;
    assert_eq!(trade["isListingAvailable"], false);
    assert_eq!(
        collect_strings(&threads, "id"),
        [trade.get_string("threadId")]
    );
    assert_eq!(review_page["items"], json!([review]));
}
