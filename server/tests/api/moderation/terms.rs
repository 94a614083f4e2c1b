use super::fixture::Fixture;
use crate::support::*;

fn post_term(fixture: &Fixture, text: &str) -> TestRequest {
    fixture
        .moderator
        .post("/moderation/terms", json!({ "text": text }))
}

#[tokio::test]
async fn a_term_sends_every_type_of_new_content_to_the_queue() {
    let fixture = Fixture::spawn().await;
    let thread = fixture.open_thread().await;
    let sold_listing = fixture.owner.sell_to(&fixture.member).await;
    post_term(&fixture, "on time").await.expect_status(201);

    fixture
        .owner
        .create_post_with(json!({ "caption": "On time" }))
        .await;
    fixture.owner.create_comment(&fixture.post, "On time").await;
    fixture
        .owner
        .create_listing_with(json!({ "description": "On time" }))
        .await;
    fixture
        .owner
        .patch("/me", json!({ "bio": "On time" }))
        .await
        .expect_status(200);
    fixture.owner.send_message(&thread, "On time").await;
    fixture.owner.create_review(&sold_listing, 5).await;

    assert_eq!(
        collect_strings(&fixture.moderator.list_queue().await, "targetType"),
        ["review", "message", "user", "listing", "comment", "post"]
    );
}

#[tokio::test]
async fn matching_ignores_case_spacing_and_width() {
    let fixture = Fixture::spawn().await;
    post_term(&fixture, "replica").await.expect_status(201);
    post_term(&fixture, "미러급").await.expect_status(201);

    let comment = fixture
        .owner
        .create_comment(&fixture.post, "미 러 급 ＲＥＰ lica")
        .await;

    let case = fixture.moderator.get_case(comment.get_id()).await;
    assert_eq!(
        case["reports"][0]["matchedTerms"],
        json!(["replica", "미러급"])
    );
}

#[tokio::test]
async fn an_edit_is_reported_only_for_a_term_that_it_adds() {
    let fixture = Fixture::spawn().await;
    post_term(&fixture, "replica").await.expect_status(201);

    for caption in ["Genuine", "A replica", "Not a replica"] {
        fixture
            .owner
            .update_post(&fixture.post, json!({ "caption": caption }))
            .await;
    }

    assert_eq!(fixture.get_post_case().await["openReportCount"], 1);
}

#[tokio::test]
async fn a_match_does_not_count_toward_an_auto_hide() {
    let fixture = Fixture::spawn().await;
    post_term(&fixture, "replica").await.expect_status(201);
    fixture
        .owner
        .update_post(&fixture.post, json!({ "caption": "A replica" }))
        .await;

    fixture.report_post(2).await;

    assert!(fixture.is_post_visible().await);
}

#[tokio::test]
async fn a_matching_message_discloses_no_other_message() {
    let fixture = Fixture::spawn().await;
    post_term(&fixture, "replica").await.expect_status(201);

    let message = fixture
        .owner
        .send_message(&fixture.open_thread().await, "A replica")
        .await;

    assert_eq!(
        fixture.moderator.get_case(message.get_id()).await["content"]["context"],
        json!([])
    );
}

#[tokio::test]
async fn a_term_is_no_pattern() {
    let fixture = Fixture::spawn().await;
    post_term(&fixture, "%%").await.expect_status(201);
    post_term(&fixture, ".*").await.expect_status(201);

    fixture
        .owner
        .create_comment(&fixture.post, "Nice coat")
        .await;

    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
}

#[tokio::test]
async fn a_removed_term_matches_nothing() {
    let fixture = Fixture::spawn().await;
    let term_id = post_term(&fixture, "replica").await.body.get_id();
    fixture
        .moderator
        .delete(format!("/moderation/terms/{term_id}"))
        .await
        .expect_status(204);

    fixture
        .owner
        .create_comment(&fixture.post, "A replica")
        .await;

    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
}

#[tokio::test]
async fn refuses_another_spelling_of_a_listed_term() {
    let fixture = Fixture::spawn().await;
    post_term(&fixture, "gift card").await.expect_status(201);

    post_term(&fixture, "GiftCard")
        .await
        .expect_error(409, "term_exists");

    let terms = fixture.moderator.list_all_items("/moderation/terms").await;
    assert_eq!(collect_strings(&terms, "text"), ["gift card"]);
}

#[tokio::test]
async fn refuses_a_term_with_one_visible_character() {
    let fixture = Fixture::spawn().await;

    post_term(&fixture, "\u{00AD}a\u{00AD}")
        .await
        .expect_error(422, "term_length_invalid");
}

#[tokio::test]
async fn refuses_the_301st_term() {
    let fixture = Fixture::spawn().await;
    let sql = "INSERT INTO moderation_terms (id, text)
               SELECT gen_random_uuid(), 'term' || index FROM generate_series(1, 300) AS index";
    fixture.app.execute_sql(sql).await;

    post_term(&fixture, "replica")
        .await
        .expect_error(409, "term_limit_reached");
}
