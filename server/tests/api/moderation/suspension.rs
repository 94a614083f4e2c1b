use super::fixture::Fixture;
use crate::support::*;

#[tokio::test]
async fn a_suspended_user_sees_the_reason() {
    let fixture = Fixture::spawn().await;

    fixture.moderate_owner("suspend").await;

    assert_eq!(fixture.owner.get("/me").await.body["status"], "suspended");
    assert_eq!(
        fixture.owner.get_restriction(fixture.owner.id).await["reason"],
        "See the rules"
    );
}

#[tokio::test]
async fn a_suspended_user_can_appeal_only_the_suspension() {
    let fixture = Fixture::spawn().await;
    fixture.moderate_post("hide").await;
    fixture.moderate_owner("suspend").await;

    fixture
        .owner
        .post_appeal(fixture.post_id)
        .await
        .expect_error(403, "account_suspended");
    fixture
        .owner
        .post_appeal(fixture.owner.id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_suspension_disconnects_sockets() {
    let fixture = Fixture::spawn().await;
    let mut socket = fixture.app.connect_socket(&fixture.owner).await;

    fixture.moderate_owner("suspend").await;

    socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn a_suspension_warns_recent_chat_partners() {
    let fixture = Fixture::spawn().await;
    fixture.open_thread().await;

    fixture.moderate_owner("suspend").await;

    assert_eq!(
        fixture.member.list_notification_bodies().await,
        [
            "The member you chatted with about Tiger High was suspended. Don't send them money or goods."
        ]
    );
}

#[tokio::test]
async fn reinstating_an_auto_hidden_user_restores_access_and_content() {
    let fixture = Fixture::spawn().await;
    fixture
        .app
        .create_reports("user", fixture.owner.id, 3)
        .await;
    fixture.moderate_owner("suspend").await;

    fixture.moderate_owner("reinstate").await;

    fixture.owner.get("/posts").await.expect_status(200);
    assert!(fixture.is_post_visible().await);
}

#[tokio::test]
async fn the_auto_hidden_content_behind_a_suspension_stays_hidden() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(3).await;
    fixture.moderate_post("suspend").await;

    fixture.moderate_owner("reinstate").await;

    assert_eq!(fixture.get_post_case().await["status"], "hidden");
}

#[tokio::test]
async fn concurrent_suspensions_keep_the_last_admin() {
    let fixture = Fixture::spawn().await;
    let admins = [
        fixture.app.create_admin().await,
        fixture.app.create_admin().await,
    ];

    let requests = admins.map(|admin| fixture.moderator.post_action("user", admin.id, "suspend"));
    let mut responses = send_concurrently(requests).await;

    responses.sort_by_key(|response| response.status);
    responses[0].expect_status(201);
    responses[1].expect_error(409, "last_admin");
}

#[tokio::test]
async fn a_deleted_account_cannot_be_reinstated() {
    let fixture = Fixture::spawn().await;
    fixture.moderate_owner("suspend").await;
    fixture.owner.delete("/me").await.expect_status(204);

    fixture
        .moderator
        .post_action("user", fixture.owner.id, "reinstate")
        .await
        .expect_error(409, "action_unavailable");
}

#[tokio::test]
async fn a_suspended_user_can_sign_out() {
    let fixture = Fixture::spawn().await;
    fixture.moderate_owner("suspend").await;

    fixture
        .owner
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    fixture.owner.get("/me").await.expect_status(401);
}
