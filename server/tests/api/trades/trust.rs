use super::Parties;
use crate::support::*;

#[tokio::test]
async fn a_seller_with_two_ratings_has_no_score() {
    let parties = Parties::spawn().await;

    for rating in [5, 5] {
        parties.rate_seller(rating).await;
    }

    let profile = parties.get_trust_profile(&parties.seller).await;
    assert_eq!(profile.get("trustScore"), Some(&Value::Null));
}

#[tokio::test]
async fn the_third_rating_yields_the_mean_to_one_decimal() {
    let parties = Parties::spawn().await;

    for rating in [5, 5, 4] {
        parties.rate_seller(rating).await;
    }

    assert_eq!(
        parties.get_trust_profile(&parties.seller).await["trustScore"],
        4.7
    );
}

#[tokio::test]
async fn the_seller_card_counts_distinct_partners_in_both_roles() {
    let parties = Parties::spawn().await;
    parties.complete_trade().await;
    parties.buyer.sell_to(&parties.seller).await;
    let listing = parties.seller.sell_to(&parties.outsider).await;

    let listing = parties.buyer.get_listing(&listing).await;

    assert_eq!(listing["seller"]["tradeCount"], 3);
    assert_eq!(listing["seller"]["tradePartnerCount"], 2);
}

#[tokio::test]
async fn the_seller_card_has_the_trust_score() {
    let parties = Parties::spawn().await;
    for rating in [5, 4, 3] {
        parties.rate_seller(rating).await;
    }

    let listing = parties
        .outsider
        .get_listing(&parties.seller.create_listing().await)
        .await;

    assert_eq!(listing["seller"]["trustScore"], 4.0);
}

#[tokio::test]
async fn the_seller_card_has_the_join_date() {
    let parties = Parties::spawn().await;
    parties
        .app
        .update_user(&parties.seller, "created_at = '2024-03-01T00:00:00Z'")
        .await;

    let listing = parties
        .outsider
        .get_listing(&parties.seller.create_listing().await)
        .await;

    assert_eq!(listing["seller"]["createdAt"], "2024-03-01T00:00:00Z");
}

#[tokio::test]
async fn counts_each_rating() {
    let parties = Parties::spawn().await;
    for rating in [5, 2, 5] {
        parties.rate_seller(rating).await;
    }

    let page = parties.outsider.get_review_page(&parties.seller).await;

    assert_eq!(page["ratingCounts"], json!([0, 1, 0, 0, 2]));
}

#[tokio::test]
async fn filters_reviews_by_maximum_rating() {
    let parties = Parties::spawn().await;
    let low_review = parties.rate_seller(3).await;
    parties.rate_seller(4).await;

    let request = parties.outsider.get(format_reviews_path(&parties.seller));
    let reviews = request.query("maxRating", "3").await.expect_items();

    assert_eq!(collect_ids(&reviews), [low_review.get_id()]);
}

#[tokio::test]
async fn filters_reviews_by_the_role_of_the_author() {
    let parties = Parties::spawn().await;
    parties.rate_seller(5).await;
    let purchase = parties.buyer.sell_to(&parties.seller).await;
    parties.buyer.create_review(&purchase, 5).await;

    let request = parties.outsider.get(format_reviews_path(&parties.seller));
    let reviews = request.query("authorRole", "seller").await.expect_items();

    assert_eq!(collect_strings(&reviews, "authorRole"), ["seller"]);
}

#[tokio::test]
async fn a_hidden_review_is_invisible_but_counts() {
    let parties = Parties::spawn().await;
    parties.rate_seller(1).await;
    parties
        .app
        .execute_sql("UPDATE reviews SET hidden_at = now()")
        .await;

    let page = parties.seller.get_review_page(&parties.seller).await;

    assert_eq!(page["items"], json!([]));
    assert_eq!(page["ratingCounts"], json!([1, 0, 0, 0, 0]));
    assert_eq!(page["user"]["ratingCount"], 1);
}

#[tokio::test]
async fn the_author_sees_their_hidden_review() {
    let parties = Parties::spawn().await;
    parties.rate_seller(1).await;
    parties
        .app
        .execute_sql("UPDATE reviews SET hidden_at = now()")
        .await;

    let page = parties.buyer.get_review_page(&parties.seller).await;

    assert_eq!(page["items"][0]["isHidden"], true);
}

#[tokio::test]
async fn the_review_of_a_deleted_member_stays_anonymously() {
    let parties = Parties::spawn().await;
    parties.rate_seller(4).await;
    parties
        .app
        .update_user(&parties.buyer, "deleted_at = now()")
        .await;

    let page = parties.outsider.get_review_page(&parties.seller).await;

    assert_eq!(page["items"][0]["comment"], "On time.");
    assert_eq!(page["items"][0]["author"], Value::Null);
    assert_eq!(page["items"][0]["fromUserId"], Value::Null);
}

#[tokio::test]
async fn a_review_by_the_seller_does_not_disclose_the_purchase() {
    let parties = Parties::spawn().await;
    let listing = parties.complete_trade().await;
    parties.seller.create_review(&listing, 5).await;

    let page = parties.outsider.get_review_page(&parties.buyer).await;

    assert_eq!(page["items"][0].get("listingId"), Some(&Value::Null));
    assert_eq!(page["items"][0].get("listingTitle"), Some(&Value::Null));
}

#[tokio::test]
async fn the_reviews_of_a_member_across_a_block_are_not_found() {
    let parties = Parties::spawn().await;
    parties
        .app
        .insert_block(&parties.seller, &parties.outsider)
        .await;

    let response = parties
        .outsider
        .get(format_reviews_path(&parties.seller))
        .await;

    response.expect_error(404, "not_found");
}
