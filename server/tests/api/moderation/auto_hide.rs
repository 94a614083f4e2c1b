use super::fixture::Fixture;
use crate::support::*;

#[tokio::test]
async fn two_reports_hide_nothing() {
    let fixture = Fixture::spawn().await;

    fixture.report_post(2).await;

    assert!(fixture.is_post_visible().await);
}

#[tokio::test]
async fn three_reports_hide_a_post_from_everyone_but_its_owner() {
    let fixture = Fixture::spawn().await;

    fixture.report_post(3).await;

    assert!(!fixture.is_post_visible().await);
    assert_eq!(fixture.member.list_all_items("/posts").await.len(), 0);
    assert_eq!(fixture.owner.get_post(&fixture.post).await["hidden"], true);
}

#[tokio::test]
async fn three_concurrent_reports_hide_each_target_once() {
    let fixture = Fixture::spawn().await;
    let mut requests = Vec::new();
    for _ in 0..8 {
        let comment = fixture.owner.create_comment(&fixture.post, "Hi").await;
        for _ in 0..3 {
            requests.push(
                fixture
                    .app
                    .create_member()
                    .await
                    .post_report("comment", comment.get_id()),
            );
        }
    }

    send_concurrently(requests).await;

    assert_eq!(
        fixture
            .app
            .count_rows("comments WHERE hidden_at IS NOT NULL")
            .await,
        8
    );
    assert_eq!(fixture.app.count_rows("moderation_actions").await, 8);
}

#[tokio::test]
async fn the_owner_is_notified_of_an_auto_hide_and_its_reason() {
    let fixture = Fixture::spawn().await;

    fixture.report_post(3).await;

    assert_eq!(
        fixture.owner.get_restriction(fixture.post_id).await["reportReason"],
        "spam"
    );
    assert_eq!(
        fixture.owner.list_notification_bodies().await,
        ["Your post was hidden after several reports, until a moderator reviews it"]
    );
}

#[tokio::test]
async fn dismissed_reports_do_not_count() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(2).await;
    fixture.moderate_post("dismiss").await;

    fixture.report_post(2).await;

    assert!(fixture.is_post_visible().await);
}

#[tokio::test]
async fn an_edit_does_not_unhide_a_post() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;

    fixture
        .owner
        .update_post(&fixture.post, json!({ "caption": "Edited" }))
        .await;

    assert!(!fixture.is_post_visible().await);
}

#[tokio::test]
async fn an_edit_does_not_unhide_a_profile() {
    let fixture = Fixture::spawn().await;
    fixture
        .app
        .create_reports("user", fixture.owner.id, 3)
        .await;

    fixture
        .owner
        .patch("/me", json!({ "nickname": "jun.renamed" }))
        .await
        .expect_status(200);

    let response = fixture
        .member
        .get(format!("/users/{}", fixture.owner.id))
        .await;
    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn three_reports_hide_a_listing() {
    let fixture = Fixture::spawn().await;
    let listing = fixture.owner.create_listing().await;

    fixture
        .app
        .create_reports("listing", listing.get_id(), 3)
        .await;

    let response = fixture.member.get(format_listing_path(&listing)).await;
    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn three_reports_by_one_member_hide_nothing() {
    let fixture = Fixture::spawn().await;

    for reason in ["spam", "scam", "abuse"] {
        let report = json!({ "targetType": "post", "targetId": fixture.post_id, "reason": reason });
        assert!(fixture.member.post("/reports", report).await.status < 300);
    }

    assert!(fixture.is_post_visible().await);
}

#[tokio::test]
async fn the_content_of_an_auto_hidden_user_is_invisible() {
    let fixture = Fixture::spawn().await;

    fixture
        .app
        .create_reports("user", fixture.owner.id, 3)
        .await;

    assert!(!fixture.is_post_visible().await);
}

#[tokio::test]
async fn an_auto_hide_does_not_suspend() {
    let fixture = Fixture::spawn().await;

    fixture
        .app
        .create_reports("user", fixture.owner.id, 3)
        .await;

    assert_eq!(fixture.owner.get("/me").await.body["status"], "active");
}

#[tokio::test]
async fn an_auto_hidden_user_keeps_their_trust_score() {
    let fixture = Fixture::spawn().await;
    for rating in [2, 5, 5] {
        let listing = fixture.owner.sell_to(&fixture.member).await;
        fixture.member.create_review(&listing, rating).await;
    }

    fixture
        .app
        .create_reports("user", fixture.owner.id, 3)
        .await;

    assert_eq!(fixture.owner.get("/me").await.body["trustScore"], 4.0);
}

#[tokio::test]
async fn an_auto_hidden_user_can_win_a_raffle() {
    let fixture = Fixture::spawn().await;
    let event = fixture.app.create_event(json!({})).await;
    fixture
        .app
        .create_reports("user", fixture.owner.id, 3)
        .await;

    event.enter(&fixture.owner).await.expect_status(201);
    fixture.app.draw_event(&event).await;

    assert_eq!(event.get_entry(&fixture.owner).await["result"], "won");
}

#[tokio::test]
async fn an_auto_hidden_review_is_invisible_and_its_rating_counts() {
    let fixture = Fixture::spawn().await;
    let mut reviews = Vec::new();
    for rating in [2, 5, 5] {
        let listing = fixture.member.sell_to(&fixture.owner).await;
        reviews.push(fixture.owner.create_review(&listing, rating).await);
    }

    fixture
        .app
        .create_reports("review", reviews[0].get_id(), 3)
        .await;

    let page = fixture.member.get_review_page(&fixture.member).await;
    assert_eq!(page["items"].as_array().unwrap().len(), 2);
    assert_eq!(page["user"]["trustScore"], 4.0);
}
