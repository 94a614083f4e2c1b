//! What `DELETE /me` does at once.

use super::fixture::spawn_app_with_members;
use crate::auth::fixture::sign_in;
use crate::support::*;

#[tokio::test]
async fn every_session_ends() {
    let (app, member, _) = spawn_app_with_members().await;
    let other_device = sign_in(&app, &member.email).await;

    member.delete("/me").await.expect_status(204);

    member.get("/me").await.expect_status(401);
    let refresh = json!({ "refreshToken": other_device["refreshToken"] });
    app.anonymous
        .post("/auth/refresh", refresh)
        .await
        .expect_status(401);
}

#[tokio::test]
async fn a_socket_disconnects() {
    let (app, member, _) = spawn_app_with_members().await;
    let mut socket = app.connect_socket(&member).await;

    member.delete("/me").await.expect_status(204);

    socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn push_tokens_are_deleted() {
    let (app, member, _) = spawn_app_with_members().await;
    member
        .put("/me/push-tokens/device", json!({ "platform": "ios" }))
        .await
        .expect_status(204);

    member.delete("/me").await.expect_status(204);

    assert_eq!(app.count_rows("push_tokens").await, 0);
}

#[tokio::test]
async fn the_email_can_create_a_new_account() {
    let (app, member, _) = spawn_app_with_members().await;

    member.delete("/me").await.expect_status(204);

    assert_eq!(
        sign_in(&app, &member.email).await["user"]["isRegistered"],
        false
    );
}

#[tokio::test]
async fn the_nickname_is_available_again() {
    let (_app, member, other_member) = spawn_app_with_members().await;

    member.delete("/me").await.expect_status(204);

    other_member
        .patch("/me", json!({ "nickname": member.nickname }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_social_account_without_an_email_loses_its_identity() {
    let (app, member, _) = spawn_app_with_members().await;
    app.update_user(&member, "email = NULL, auth_subject = 'issuer#1'")
        .await;
    app.execute_sql(format!(
        "INSERT INTO social_identities VALUES ('issuer', '1', '{}')",
        member.id
    ))
    .await;

    app.delete_account(&member).await;

    assert_eq!(app.count_rows("social_identities").await, 0);
    assert_eq!(
        app.count_rows("users WHERE auth_subject = 'issuer#1'")
            .await,
        0
    );
}

#[tokio::test]
async fn queued_mail_to_the_account_is_deleted() {
    let app = TestApp::spawn().await;
    app.mailbox.set_refusing(true);
    let [winner] = app.draw_entrants(&app.create_event(json!({})).await).await;
    app.wait_for_job_failure().await;

    winner.delete("/me").await.expect_status(204);

    assert_eq!(app.count_rows("jobs WHERE kind = 'send_mail'").await, 0);
}

#[tokio::test]
async fn concurrent_deletions_keep_the_last_admin() {
    let app = TestApp::spawn().await;
    let admins = [app.create_admin().await, app.create_admin().await];

    let mut responses = send_concurrently(admins.map(|admin| admin.delete("/me"))).await;

    responses.sort_by_key(|response| response.status);
    responses[0].expect_status(204);
    responses[1].expect_error(409, "last_admin");
}
