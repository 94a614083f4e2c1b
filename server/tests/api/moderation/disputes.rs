use super::fixture::Fixture;
use crate::support::*;

/// Returns the sold listing and the ID of its trade, in which `member` is the buyer.
async fn create_trade(fixture: &Fixture) -> (Value, Uuid) {
    let listing = fixture.owner.sell_to(&fixture.member).await;
    let trade_id = listing.get_string("tradeId").parse().unwrap();
    (listing, trade_id)
}

#[tokio::test]
async fn a_dispute_shows_the_trade_and_its_chat_to_moderators() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;

    fixture.member.create_report("trade", trade_id).await;

    let case = fixture.moderator.get_case(trade_id).await;
    assert_eq!(case["content"]["title"], "Tiger High");
    assert_eq!(
        case["content"]["context"][0]["text"],
        "Is it still available?"
    );
    assert_eq!(
        case["availableActions"],
        json!(["void", "dismiss", "suspend"])
    );
}

#[tokio::test]
async fn the_buyer_can_dispute_across_a_block() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;
    fixture
        .app
        .insert_block(&fixture.owner, &fixture.member)
        .await;

    fixture.member.create_report("trade", trade_id).await;

    let dispute = fixture
        .member
        .get(format!("/trades/{trade_id}/dispute"))
        .await
        .expect_status(200);
    assert_eq!(dispute["state"], "open");
    assert_eq!(dispute["canDispute"], false);
}

#[tokio::test]
async fn only_the_buyer_can_dispute() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;

    fixture
        .owner
        .post_report("trade", trade_id)
        .await
        .expect_error(422, "self_report");
    fixture
        .moderator
        .post_report("trade", trade_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_trade_can_be_disputed_at_the_end_of_day_14() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;
    fixture
        .app
        .execute_sql("UPDATE trades SET completed_at = now() - interval '13 days 23 hours'")
        .await;

    let response = fixture.member.post_report("trade", trade_id).await;

    assert_eq!(response.expect_status(201)["state"], "open");
}

#[tokio::test]
async fn a_trade_cannot_be_disputed_after_14_days() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;
    fixture
        .app
        .execute_sql("UPDATE trades SET completed_at = now() - interval '14 days'")
        .await;

    fixture
        .member
        .post_report("trade", trade_id)
        .await
        .expect_error(409, "dispute_closed");
}

#[tokio::test]
async fn voiding_reverts_the_counts_and_leaves_the_listing_sold() {
    let fixture = Fixture::spawn().await;
    let (listing, trade_id) = create_trade(&fixture).await;
    fixture.owner.create_review(&listing, 1).await;
    fixture.member.create_report("trade", trade_id).await;

    fixture
        .moderator
        .take_action("trade", trade_id, "void")
        .await;

    let page = fixture.owner.get_review_page(&fixture.member).await;
    assert_eq!(page["user"]["tradeCount"], 0);
    assert_eq!(page["user"]["ratingCount"], 0);
    assert_eq!(fixture.member.get_listing(&listing).await["status"], "sold");
}

#[tokio::test]
async fn a_dismissal_notifies_the_buyer() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;
    fixture.member.create_report("trade", trade_id).await;

    fixture
        .moderator
        .take_action("trade", trade_id, "dismiss")
        .await;

    assert_eq!(
        fixture.member.list_notification_bodies().await[0],
        "A moderator reviewed the dispute, and your trade stands: See the rules"
    );
}

#[tokio::test]
async fn suspending_the_seller_leaves_the_dispute_in_the_queue() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;
    fixture.member.create_report("trade", trade_id).await;

    fixture
        .moderator
        .take_action("trade", trade_id, "suspend")
        .await;

    assert_eq!(
        collect_strings(&fixture.moderator.list_queue().await, "targetType"),
        ["trade"]
    );
    assert_eq!(
        fixture.moderator.get_case(trade_id).await["availableActions"],
        json!(["void", "dismiss", "reinstate"])
    );
}

#[tokio::test]
async fn voiding_the_trade_of_a_suspended_seller_notifies_the_buyer() {
    let fixture = Fixture::spawn().await;
    let (_, trade_id) = create_trade(&fixture).await;
    fixture.member.create_report("trade", trade_id).await;
    fixture
        .moderator
        .take_action("trade", trade_id, "suspend")
        .await;

    fixture
        .moderator
        .take_action("trade", trade_id, "void")
        .await;

    let bodies = fixture.member.list_notification_bodies().await;
    let expected_body = "A moderator upheld the dispute of your trade: See the rules";
    assert!(
        bodies.iter().any(|body| body == expected_body),
        "{bodies:?}"
    );
}
