use super::fixture::Fixture;
use crate::support::*;

#[tokio::test]
async fn the_queue_groups_reports_by_target() {
    let fixture = Fixture::spawn().await;

    fixture.report_post(3).await;

    let cases = fixture.moderator.list_queue().await;
    assert_eq!(
        collect_strings(&cases, "targetId"),
        [fixture.post_id.to_string()]
    );
    assert_eq!(cases[0]["reports"].as_array().unwrap().len(), 3);
    assert_eq!(cases[0]["status"], "auto_hidden");
}

#[tokio::test]
async fn a_case_names_no_reporter() {
    let fixture = Fixture::spawn().await;

    fixture.member.create_report("post", fixture.post_id).await;

    let case = fixture.get_post_case().await.to_string();
    assert!(!case.contains(&fixture.member.id.to_string()));
}

#[tokio::test]
async fn the_queue_separates_reports_disputes_and_appeals() {
    let fixture = Fixture::spawn().await;
    let listing = fixture.owner.sell_to(&fixture.member).await;
    fixture
        .member
        .create_report("trade", listing.get_string("tradeId").parse().unwrap())
        .await;
    fixture
        .member
        .create_report("listing", listing.get_id())
        .await;
    fixture.moderate_post("hide").await;
    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_status(201);

    for (kind, expected) in [
        ("reports", "listing"),
        ("disputes", "trade"),
        ("appeals", "post"),
    ] {
        let cases = fixture
            .moderator
            .get("/moderation/queue")
            .query("kind", kind)
            .await
            .expect_items();
        assert_eq!(collect_strings(&cases, "targetType"), [expected]);
    }
    let counts = fixture.moderator.get("/moderation/queue/counts").await.body;
    assert_eq!(counts, json!({ "reports": 1, "disputes": 1, "appeals": 1 }));
}

#[tokio::test]
async fn the_queue_is_paginated_newest_first() {
    let fixture = Fixture::spawn().await;
    let mut expected = Vec::new();
    for _ in 0..22 {
        let comment = fixture.owner.create_comment(&fixture.post, "Hi").await;
        fixture
            .app
            .create_reports("comment", comment.get_id(), 1)
            .await;
        expected.insert(0, comment.get_string("id"));
    }

    let cases = fixture.moderator.list_queue().await;

    assert_eq!(collect_strings(&cases, "targetId"), expected);
}

#[tokio::test]
async fn a_moderator_cannot_read_the_case_of_their_own_content() {
    let fixture = Fixture::spawn().await;
    let post_id = fixture.moderator.create_post().await.get_id();

    fixture.member.create_report("post", post_id).await;

    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
    fixture
        .moderator
        .get(format!("/moderation/cases/{post_id}"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_case_shows_the_history_of_all_of_the_owners_content() {
    let fixture = Fixture::spawn().await;
    let listing_id = fixture.owner.create_listing().await.get_id();
    fixture.member.create_report("listing", listing_id).await;
    fixture
        .moderator
        .take_action("listing", listing_id, "hide")
        .await;

    fixture.report_post(1).await;

    let history = fixture.get_post_case().await["ownerHistory"].take();
    assert_eq!(history["reportCount"], 2);
    assert_eq!(history["violationCount"], 1);
    assert_eq!(history["actions"][0]["targetType"], "listing");
}
