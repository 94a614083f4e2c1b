//! Retries of the creates of each feature. `idempotency.rs` tests the mechanism.

use super::openapi::list_operations;
use crate::support::*;

/// A unique key of the record identifies a repeat of these operations.
const OPERATIONS_WITH_NATURAL_KEY: [&str; 5] = [
    "create_entry",
    "create_listing_alert",
    "create_report",
    "create_thread",
    "send_message",
];

async fn assert_retry_returns_first_result(build_request: impl Fn() -> TestRequest) {
    let send_request = || build_request().header("Idempotency-Key", "key-1");
    let first_result = send_request().await.expect_status(201);

    assert_eq!(send_request().await.expect_status(201), first_result);
}

#[test]
fn every_create_has_an_idempotency_key_or_a_natural_key() {
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.is_create())
    {
        assert!(
            operation.has_parameter("Idempotency-Key")
                || OPERATIONS_WITH_NATURAL_KEY.contains(&operation.id.as_str()),
            "{} accepts no Idempotency-Key",
            operation.id
        );
    }
}

#[tokio::test]
async fn a_retry_returns_the_first_brand() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let brand = json!({ "name": "Ridge Unit", "kind": "brand" });

    assert_retry_returns_first_result(|| admin.post("/brands", brand.clone())).await;
}

#[tokio::test]
async fn a_retry_returns_the_first_category() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let category = json!({ "name": "Eyewear", "sizes": ["FREE"] });

    assert_retry_returns_first_result(|| admin.post("/categories", category.clone())).await;
}

#[tokio::test]
async fn a_retry_returns_the_first_article() {
    let app = TestApp::spawn().await;
    let editor = app.create_editor().await;
    let article = json!({
        "title": "Seoul motifs",
        "coverUrl": editor.upload_image().await,
        "blocks": [{ "type": "paragraph", "text": "Look up." }],
        "linkedCollabIds": [],
    });

    assert_retry_returns_first_result(|| editor.post("/articles", article.clone())).await;
}

#[tokio::test]
async fn a_retry_returns_the_first_picks_section() {
    let app = TestApp::spawn().await;
    let editor = app.create_editor().await;
    let section = json!({ "kind": "discount", "title": "Deals", "items": [] });

    assert_retry_returns_first_result(|| editor.post("/picks/sections", section.clone())).await;
}

#[tokio::test]
async fn a_retry_returns_the_first_event_notice() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let notice = json!({ "body": "Runs narrow." });

    assert_retry_returns_first_result(|| event.post_as_manager("notices", notice.clone())).await;
}

#[tokio::test]
async fn a_retry_returns_the_first_moderation_term() {
    let app = TestApp::spawn().await;
    let moderator = app.create_moderator().await;
    let term = json!({ "text": "replica" });

    assert_retry_returns_first_result(|| moderator.post("/moderation/terms", term.clone())).await;
}

#[tokio::test]
async fn a_retry_returns_the_first_appeal() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let post_id = author.create_post().await.get_id();
    let moderator = app.create_moderator().await;
    moderator.take_action("post", post_id, "hide").await;

    assert_retry_returns_first_result(|| author.post_appeal(post_id)).await;
}
