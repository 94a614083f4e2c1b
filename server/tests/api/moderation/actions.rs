use super::fixture::Fixture;
use crate::support::*;

#[tokio::test]
async fn hide_closes_the_reports_as_actioned() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(1).await;

    fixture.moderate_post("hide").await;

    assert!(!fixture.is_post_visible().await);
    assert_eq!(
        fixture.get_post_case().await["reports"][0]["state"],
        "actioned"
    );
    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
}

#[tokio::test]
async fn hide_replaces_the_reason_of_an_auto_hide() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;

    fixture.moderate_post("hide").await;

    assert_eq!(
        fixture.owner.get_restriction(fixture.post_id).await["reason"],
        "See the rules"
    );
}

#[tokio::test]
async fn dismiss_lifts_an_auto_hide() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;

    fixture.moderate_post("dismiss").await;

    assert!(fixture.is_post_visible().await);
    assert_eq!(
        fixture.get_post_case().await["reports"][0]["state"],
        "dismissed"
    );
}

#[tokio::test]
async fn dismiss_keeps_a_target_that_a_moderator_hid() {
    let fixture = Fixture::spawn().await;
    fixture.open_thread().await;
    fixture.moderate_owner("hide").await;
    fixture.member.create_report("user", fixture.owner.id).await;

    fixture.moderate_owner("dismiss").await;

    assert_eq!(
        fixture.moderator.get_case(fixture.owner.id).await["status"],
        "hidden"
    );
}

#[tokio::test]
async fn a_restored_sold_listing_stays_sold() {
    let fixture = Fixture::spawn().await;
    let listing = fixture.owner.sell_to(&fixture.member).await;
    fixture
        .moderator
        .take_action("listing", listing.get_id(), "hide")
        .await;

    fixture
        .moderator
        .take_action("listing", listing.get_id(), "restore")
        .await;

    assert_eq!(fixture.member.get_listing(&listing).await["status"], "sold");
}

#[tokio::test]
async fn every_type_of_target_can_be_hidden() {
    let fixture = Fixture::spawn().await;

    for (target_type, id) in fixture.create_targets().await {
        fixture.moderator.take_action(target_type, id, "hide").await;

        assert_eq!(
            fixture.moderator.get_case(id).await["status"],
            "hidden",
            "{target_type}"
        );
    }
}

#[tokio::test]
async fn the_notification_of_a_hide_names_the_type_of_its_target() {
    let fixture = Fixture::spawn().await;

    for (target_type, id) in fixture.create_targets().await {
        fixture.moderator.take_action(target_type, id, "hide").await;
    }

    let nouns = ["profile", "post", "listing", "review", "message", "comment"];
    let expected = nouns.map(|noun| format!("A moderator hid your {noun}: See the rules"));
    assert_eq!(
        fixture.owner.list_notification_bodies().await[..6],
        expected
    );
}

async fn take_every_action(fixture: &Fixture) {
    fixture.report_post(1).await;
    for action in ["dismiss", "hide", "restore", "suspend", "reinstate"] {
        fixture.moderate_post(action).await;
    }
}

#[tokio::test]
async fn every_action_notifies_the_owner() {
    let fixture = Fixture::spawn().await;

    take_every_action(&fixture).await;

    assert_eq!(
        fixture.owner.list_notification_bodies().await,
        [
            "Your account is active again: See the rules",
            "Your account was suspended: See the rules",
            "Your post is visible again: See the rules",
            "A moderator hid your post: See the rules",
            "A moderator reviewed your post and found no violation: See the rules",
        ]
    );
}

#[tokio::test]
async fn a_notification_names_the_target_in_korean() {
    let fixture = Fixture::spawn().await;
    fixture.moderate_post("hide").await;

    let response = fixture
        .owner
        .get("/notifications")
        .header("accept-language", "ko")
        .await;

    assert_eq!(
        response.expect_items()[0]["body"],
        "운영자가 내 게시물을 숨겼어요: See the rules"
    );
}

#[tokio::test]
async fn every_action_enters_the_audit_log() {
    let fixture = Fixture::spawn().await;

    take_every_action(&fixture).await;

    let entries = fixture
        .moderator
        .list_all_items("/moderation/actions")
        .await;
    assert_eq!(
        collect_strings(&entries, "action"),
        ["reinstate", "suspend", "restore", "hide", "dismiss"]
    );
    assert_eq!(entries[0]["moderator"].get_id(), fixture.moderator.id);
    assert_eq!(entries[0]["reason"], "See the rules");
}

#[tokio::test]
async fn an_action_needs_a_reason() {
    let fixture = Fixture::spawn().await;
    let body = json!({ "targetType": "post", "targetId": fixture.post_id, "action": "hide", "reason": " " });

    let response = fixture.moderator.post("/moderation/actions", body).await;

    assert_eq!(
        response.expect_field_error("reason"),
        "This field is required."
    );
}

#[tokio::test]
async fn one_of_two_concurrent_decisions_succeeds() {
    let fixture = Fixture::spawn().await;
    let colleague = fixture.app.create_moderator().await;
    fixture.report_post(1).await;

    let requests = [&fixture.moderator, &colleague]
        .map(|moderator| moderator.post_action("post", fixture.post_id, "dismiss"));
    let mut responses = send_concurrently(requests).await;

    responses.sort_by_key(|response| response.status);
    responses[0].expect_status(201);
    responses[1].expect_error(409, "action_unavailable");
}

#[tokio::test]
async fn a_retried_action_returns_the_first_entry() {
    let fixture = Fixture::spawn().await;
    let post_action = || {
        fixture
            .moderator
            .post_action("post", fixture.post_id, "hide")
            .header("idempotency-key", "first")
    };

    let first_entry = post_action().await.expect_status(201);

    assert_eq!(post_action().await.expect_status(201), first_entry);
}

#[tokio::test]
async fn a_moderator_cannot_decide_on_their_own_content() {
    let fixture = Fixture::spawn().await;
    let post_id = fixture.moderator.create_post().await.get_id();
    fixture.member.create_report("post", post_id).await;

    fixture
        .moderator
        .post_action("post", post_id, "dismiss")
        .await
        .expect_error(403, "own_case");
}

#[tokio::test]
async fn a_moderator_cannot_decide_on_their_own_report() {
    let fixture = Fixture::spawn().await;
    fixture
        .moderator
        .create_report("post", fixture.post_id)
        .await;

    fixture
        .moderator
        .post_action("post", fixture.post_id, "hide")
        .await
        .expect_error(403, "own_case");
}

#[tokio::test]
async fn a_moderator_cannot_hide_a_review_of_themselves() {
    let fixture = Fixture::spawn().await;
    let listing = fixture.moderator.sell_to(&fixture.owner).await;
    let review = fixture.owner.create_review(&listing, 1).await;

    fixture
        .moderator
        .post_action("review", review.get_id(), "hide")
        .await
        .expect_error(403, "own_case");
}

#[tokio::test]
async fn an_unknown_target_is_not_found() {
    let fixture = Fixture::spawn().await;

    fixture
        .moderator
        .post_action("post", Uuid::nil(), "hide")
        .await
        .expect_error(404, "not_found");
}
