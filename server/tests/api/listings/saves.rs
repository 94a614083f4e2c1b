use super::Market;
use crate::support::*;

/// The buyer saves a listing of ₩248,000, and the seller then sets each of `prices`.
async fn reprice_saved_listing(prices: &[i32]) -> Market {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;
    market.buyer.save_listing(&listing).await;
    for price in prices {
        market
            .seller
            .update_listing(&listing, json!({ "priceKrw": price }))
            .await;
    }
    market
}

#[tokio::test]
async fn a_repeated_save_counts_once() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;

    market.buyer.save_listing(&listing).await;
    market.buyer.save_listing(&listing).await;

    let saved = market.buyer.get_listing(&listing).await;
    assert_eq!(saved["saveCount"], 1);
    assert_eq!(saved["isSaved"], true);
}

#[tokio::test]
async fn removing_a_save_lowers_the_count_once() {
    let market = Market::spawn().await;
    let listing = market.seller.create_listing().await;
    market.buyer.save_listing(&listing).await;
    market
        .app
        .create_member()
        .await
        .save_listing(&listing)
        .await;

    for _ in 0..2 {
        market
            .buyer
            .delete(format_listing_path(&listing) + "/save")
            .await
            .expect_status(204);
    }

    let unsaved = market.buyer.get_listing(&listing).await;
    assert_eq!(unsaved["saveCount"], 1);
    assert_eq!(unsaved["isSaved"], false);
}

#[tokio::test]
async fn a_seller_cannot_save_their_own_listing() {
    let market = Market::spawn().await;
    let path = format_listing_path(&market.seller.create_listing().await) + "/save";

    market
        .seller
        .put(path, json!({}))
        .await
        .expect_error(403, "own_listing_not_savable");
}

#[tokio::test]
async fn lists_the_most_recent_save_first() {
    let market = Market::spawn().await;
    let older = market
        .seller
        .create_listing_with(json!({ "title": "Older" }))
        .await;
    let newer = market
        .seller
        .create_listing_with(json!({ "title": "Newer" }))
        .await;

    market.buyer.save_listing(&newer).await;
    market.buyer.save_listing(&older).await;

    assert_eq!(
        market.list_titles("/me/saved-listings").await,
        ["Older", "Newer"]
    );
}

#[tokio::test]
async fn a_price_drop_notifies_savers_once_per_price() {
    let market = reprice_saved_listing(&[230_000, 248_000, 230_000]).await;

    assert_eq!(
        market.list_buyer_notifications().await,
        ["Tiger High dropped from ₩248,000 to ₩230,000"]
    );
}

#[tokio::test]
async fn an_equal_or_higher_price_notifies_nobody() {
    let market = reprice_saved_listing(&[248_000, 260_000]).await;

    assert_eq!(market.list_buyer_notifications().await.len(), 0);
}

#[tokio::test]
async fn a_repeated_price_drop_notifies_only_the_new_savers() {
    let market = Market::spawn().await;
    let new_saver = market.app.create_member().await;
    let listing = market.seller.create_listing().await;
    let set_price = async |price_krw: i32| {
        let changes = json!({ "priceKrw": price_krw });
        market.seller.update_listing(&listing, changes).await;
        market.app.drain_jobs().await;
    };
    market.buyer.save_listing(&listing).await;
    set_price(230_000).await;
    set_price(248_000).await;
    new_saver.save_listing(&listing).await;

    set_price(230_000).await;

    for saver in [&market.buyer, &new_saver] {
        assert_eq!(
            saver.list_notification_bodies().await,
            ["Tiger High dropped from ₩248,000 to ₩230,000"]
        );
    }
}
