use super::fixture::Fixture;
use crate::support::*;

/// Returns the ID of the reply of `owner` to a review by `member`.
async fn create_reply(fixture: &Fixture) -> Uuid {
    let listing = fixture.owner.sell_to(&fixture.member).await;
    let review = fixture.member.create_review(&listing, 1).await;
    let response = fixture.owner.post_reply(&review, "You liar").await;
    response.expect_status(200)["reply"].get_id()
}

async fn get_review(fixture: &Fixture, viewer: &TestUser) -> Value {
    viewer.get_review_page(&fixture.owner).await["items"][0].take()
}

#[tokio::test]
async fn the_case_of_a_reply_has_its_review_as_context() {
    let fixture = Fixture::spawn().await;
    let reply_id = create_reply(&fixture).await;

    fixture.member.create_report("reply", reply_id).await;

    let case = fixture.moderator.get_case(reply_id).await;
    assert_eq!(case["owner"]["nickname"], "jun.archive");
    assert_eq!(case["content"]["text"], "You liar");
    assert_eq!(case["content"]["context"][0]["text"], "On time.");
}

#[tokio::test]
async fn a_term_sends_a_reply_to_the_queue() {
    let fixture = Fixture::spawn().await;
    let request = fixture
        .moderator
        .post("/moderation/terms", json!({ "text": "liar" }));
    request.await.expect_status(201);

    create_reply(&fixture).await;

    assert_eq!(
        collect_strings(&fixture.moderator.list_queue().await, "targetType"),
        ["reply"]
    );
}

#[tokio::test]
async fn three_reports_hide_a_reply_and_keep_its_review() {
    let fixture = Fixture::spawn().await;
    let reply_id = create_reply(&fixture).await;

    fixture.app.create_reports("reply", reply_id, 3).await;

    let review = get_review(&fixture, &fixture.member).await;
    assert_eq!(review["isHidden"], false);
    assert_eq!(review["reply"], Value::Null);
}

#[tokio::test]
async fn the_author_of_a_hidden_reply_can_appeal() {
    let fixture = Fixture::spawn().await;
    let reply_id = create_reply(&fixture).await;

    fixture
        .moderator
        .take_action("reply", reply_id, "hide")
        .await;

    let review = get_review(&fixture, &fixture.owner).await;
    assert_eq!(review["reply"]["isHidden"], true);
    fixture.owner.post_appeal(reply_id).await.expect_status(201);
}
