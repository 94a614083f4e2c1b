use super::Market;
use crate::support::*;

/// Gives the seller a fulfilled claim, and returns the listing fields that refer to it.
async fn spawn_with_prize() -> (Market, Value) {
    let market = Market::spawn().await;
    let collab_id = market.create_collab("Tiger High").await;
    let sql = format!(
        "WITH event AS (
             INSERT INTO events (brand_id, collab_id, title, rules, starts_at, ends_at, announce_at, winner_count)
             SELECT owner_brand_id, id, 'Tiger raffle', '', '2026-01-01', '2026-01-02', '2026-01-02', 1
             FROM collabs RETURNING id
         ), entry AS (
             INSERT INTO entries (event_id, ticket_id, user_id)
             SELECT id, gen_random_uuid(), '{}' FROM event RETURNING *
         )
         INSERT INTO claims (event_id, ticket_id, user_id, rank, status, claim_by, fulfilled_at)
         SELECT event_id, ticket_id, user_id, 1, 'fulfilled', now(), now() FROM entry RETURNING id",
        market.seller.id
    );
    let claim_id: Uuid = market.app.query_scalar(sql).await;
    (
        market,
        json!({ "collabId": collab_id, "claimId": claim_id }),
    )
}

async fn list_prize_titles(market: &Market) -> Vec<String> {
    collect_strings(
        &market.seller.list_all_items("/me/listable-prizes").await,
        "eventTitle",
    )
}

#[tokio::test]
async fn buyers_see_the_event_of_a_prize_but_not_its_claim() {
    let (market, prize) = spawn_with_prize().await;

    let listing = market
        .buyer
        .get_listing(&market.seller.create_listing_with(prize).await)
        .await;

    assert_eq!(listing["isWonOnTwofold"], true);
    assert_eq!(listing["wonEvent"]["title"], "Tiger raffle");
    assert_eq!(listing["claimId"], Value::Null);
}

#[tokio::test]
async fn a_prize_backs_one_listing() {
    let (market, prize) = spawn_with_prize().await;
    market.seller.create_listing_with(prize.clone()).await;

    market
        .post_listing(prize)
        .await
        .expect_error(409, "prize_already_listed");
}

#[tokio::test]
async fn refuses_a_claim_that_is_not_fulfilled() {
    let (market, prize) = spawn_with_prize().await;
    market
        .app
        .execute_sql("UPDATE claims SET status = 'claimed', fulfilled_at = NULL")
        .await;

    let response = market.post_listing(prize).await;

    assert_eq!(
        response.expect_field_error("claimId"),
        "Choose a prize that you won and received."
    );
}

#[tokio::test]
async fn refuses_the_claim_of_another_member() {
    let (market, prize) = spawn_with_prize().await;

    let response = market
        .buyer
        .post("/listings", market.buyer.build_listing(prize).await)
        .await;

    assert_eq!(
        response.expect_field_error("claimId"),
        "Choose a prize that you won and received."
    );
}

#[tokio::test]
async fn a_prize_listing_keeps_the_collab_of_its_event() {
    let (market, prize) = spawn_with_prize().await;
    let path = format_listing_path(&market.seller.create_listing_with(prize).await);

    let response = market.seller.patch(path, json!({ "collabId": null })).await;

    assert_eq!(
        response.expect_field_error("claimId"),
        "This prize doesn't match the linked collab."
    );
}

#[tokio::test]
async fn deleting_an_unsold_listing_releases_its_prize() {
    let (market, prize) = spawn_with_prize().await;

    market
        .seller
        .delete_listing(&market.seller.create_listing_with(prize).await)
        .await;

    assert_eq!(list_prize_titles(&market).await, ["Tiger raffle"]);
}

#[tokio::test]
async fn a_sold_prize_cannot_be_listed_again() {
    let (market, prize) = spawn_with_prize().await;
    let listing = market.seller.create_listing_with(prize.clone()).await;

    market.seller.set_listing_status(&listing, "sold").await;
    market.seller.delete_listing(&listing).await;

    assert_eq!(list_prize_titles(&market).await.len(), 0);
    market
        .post_listing(prize)
        .await
        .expect_error(409, "prize_already_listed");
}
