use chrono::TimeDelta;

use super::fixture::spawn_notes_app;
use crate::support::*;

#[tokio::test]
async fn an_unexpired_token_identifies_its_user() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    let client = member.with_token(&member.sign_access_token(TimeDelta::hours(1)));

    assert_eq!(
        client.get("/session").await.expect_status(200),
        json!(member.id)
    );
}

#[tokio::test]
async fn an_expired_token_is_refused() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    let client = member.with_token(&member.sign_access_token(TimeDelta::seconds(-2)));

    client
        .get("/session")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn a_token_signed_with_another_secret_is_refused() {
    let app = spawn_notes_app(&[("SESSION_SECRET", &"x".repeat(32))]).await;
    let member = app.create_member().await;
    let client = member.with_token(&member.sign_access_token(TimeDelta::hours(1)));

    client
        .get("/session")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn an_ended_session_is_refused_at_once() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    member.get("/session").await.expect_status(200);

    app.execute_sql("DELETE FROM sessions").await;

    member
        .get("/session")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn a_deleted_user_is_refused() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    app.update_user(&member, "deleted_at = now()").await;

    member
        .get("/session")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn an_unregistered_user_has_a_session_but_is_no_member() {
    let app = spawn_notes_app(&[]).await;
    let user = app.create_unregistered_user().await;

    user.get("/session").await.expect_status(200);
    user.get("/notes")
        .await
        .expect_error(403, "registration_required");
}

#[tokio::test]
async fn a_suspended_user_has_a_session_but_is_no_member() {
    let app = spawn_notes_app(&[]).await;
    let user = app.create_member().await;

    app.suspend_user(&user).await;

    user.get("/session").await.expect_status(200);
    user.get("/notes")
        .await
        .expect_error(403, "account_suspended");
}

#[tokio::test]
async fn concurrent_requests_each_get_their_own_session() {
    let app = spawn_notes_app(&[]).await;
    let members = [
        app.create_member().await,
        app.create_member().await,
        app.create_member().await,
    ];
    let callers = members.iter().cycle().take(30);

    let responses = send_concurrently(callers.clone().map(|member| member.get("/session"))).await;

    for (member, response) in callers.zip(responses) {
        assert_eq!(response.expect_status(200), json!(member.id));
    }
}

#[tokio::test]
async fn a_revoked_role_is_refused_at_once() {
    let app = spawn_notes_app(&[]).await;
    let moderator = app.create_moderator().await;
    moderator.get("/moderator").await.expect_status(204);

    app.update_user(&moderator, "roles = '{}'").await;

    moderator
        .get("/moderator")
        .await
        .expect_error(403, "role_required");
}

#[tokio::test]
async fn the_admin_role_implies_no_other() {
    let app = spawn_notes_app(&[]).await;
    let admin = app.create_admin().await;

    admin.get("/admin").await.expect_status(204);
    for request in [
        admin.get("/moderator"),
        admin.get("/brand-manager"),
        admin.post("/editor", json!({})),
    ] {
        request.await.expect_error(403, "role_required");
    }
}

#[tokio::test]
async fn a_brand_manager_acts_for_their_brand() {
    let app = spawn_notes_app(&[]).await;
    let brand_id = app.create_brand("Hanul").await;
    let manager = app.create_brand_manager(brand_id).await;

    assert_eq!(
        manager.get("/brand-manager").await.expect_status(200),
        json!(brand_id)
    );
}

#[tokio::test]
async fn the_role_check_precedes_body_validation() {
    let app = spawn_notes_app(&[]).await;
    let (member, editor) = (app.create_member().await, app.create_editor().await);

    member
        .post("/editor", json!({}))
        .await
        .expect_error(403, "role_required");
    editor
        .post("/editor", json!({}))
        .await
        .expect_error(422, "validation_failed");
}
