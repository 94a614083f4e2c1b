use super::fixture::Fixture;
use crate::support::*;

async fn appeal_hidden_post(fixture: &Fixture) {
    fixture.moderate_post("hide").await;
    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn an_appeal_returns_the_case_to_the_queue() {
    let fixture = Fixture::spawn().await;

    appeal_hidden_post(&fixture).await;

    let cases = fixture.moderator.list_queue().await;
    assert_eq!(
        cases[0]["restrictions"][0]["appeal"]["text"],
        "It is my own photo."
    );
}

#[tokio::test]
async fn restore_closes_the_appeal() {
    let fixture = Fixture::spawn().await;
    appeal_hidden_post(&fixture).await;

    fixture.moderate_post("restore").await;

    assert!(fixture.is_post_visible().await);
    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
}

#[tokio::test]
async fn the_owner_sees_why_the_appeal_was_rejected() {
    let fixture = Fixture::spawn().await;
    appeal_hidden_post(&fixture).await;

    fixture.moderate_post("reject_appeal").await;

    let restriction = fixture.owner.get_restriction(fixture.post_id).await;
    assert_eq!(restriction["appeal"]["state"], "rejected");
    assert_eq!(restriction["appeal"]["response"], "See the rules");
}

#[tokio::test]
async fn a_rejected_appeal_cannot_be_repeated() {
    let fixture = Fixture::spawn().await;
    appeal_hidden_post(&fixture).await;
    fixture.moderate_post("reject_appeal").await;

    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_error(409, "already_appealed");
}

#[tokio::test]
async fn confirming_an_auto_hide_rejects_its_appeal() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;
    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_status(201);

    fixture.moderate_post("hide").await;

    assert_eq!(
        fixture.owner.get_restriction(fixture.post_id).await["appeal"]["state"],
        "rejected"
    );
}

#[tokio::test]
async fn an_appealed_auto_hide_can_be_dismissed_after_its_post_is_deleted() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;
    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_status(201);
    fixture
        .owner
        .delete(format_post_path(&fixture.post))
        .await
        .expect_status(204);

    fixture.moderate_post("dismiss").await;

    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
}

#[tokio::test]
async fn a_suspension_closes_the_appeal_of_a_deleted_auto_hidden_post() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;
    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_status(201);
    fixture
        .owner
        .delete(format_post_path(&fixture.post))
        .await
        .expect_status(204);

    fixture.moderate_post("suspend").await;

    assert_eq!(fixture.moderator.list_queue().await.len(), 0);
}

#[tokio::test]
async fn only_the_owner_can_appeal() {
    let fixture = Fixture::spawn().await;
    fixture.moderate_post("hide").await;

    fixture
        .member
        .post_appeal(fixture.post_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn visible_content_cannot_be_appealed() {
    let fixture = Fixture::spawn().await;

    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_error(404, "not_found");
}
