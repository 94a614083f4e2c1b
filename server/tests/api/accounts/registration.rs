use super::{build_registration, register_user};
use crate::support::*;

#[tokio::test]
async fn registration_unlocks_the_member_routes() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;
    user.get("/brands")
        .await
        .expect_error(403, "registration_required");

    let account = register_user(&user, "mina").await.expect_status(200);

    assert_eq!(account["isRegistered"], true);
    user.get("/brands").await.expect_status(200);
}

#[tokio::test]
async fn the_consent_is_stored_with_its_time_and_version() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;

    register_user(&user, "mina").await.expect_status(200);

    let version: String = app
        .query_scalar("SELECT terms_version FROM users WHERE registered_at > created_at")
        .await;
    assert_eq!(version, twofold_server::legal::TERMS_VERSION.to_string());
}

#[tokio::test]
async fn each_confirmation_is_required() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;
    let expected_messages = [
        ("ageConfirmed", "You must be 14 or older to join."),
        (
            "termsAccepted",
            "Agree to the terms and the privacy policy to join.",
        ),
    ];

    for (field, expected_message) in expected_messages {
        let mut registration = build_registration("mina");
        registration[field] = json!(false);

        let response = user.post("/me/registration", registration).await;

        assert_eq!(response.expect_field_error(field), expected_message);
    }
}

#[tokio::test]
async fn an_avatar_can_be_uploaded_before_registration() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;
    let avatar_url = user.upload_image().await;
    let mut registration = build_registration("mina");
    registration["avatarUrl"] = json!(avatar_url);

    let account = user
        .post("/me/registration", registration)
        .await
        .expect_status(200);

    assert_eq!(account["avatar"]["url"], avatar_url);
}

#[tokio::test]
async fn the_upload_of_another_user_fails_the_whole_registration() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;
    let mut registration = build_registration("mina");
    registration["avatarUrl"] = json!(app.create_member().await.upload_image().await);

    user.post("/me/registration", registration)
        .await
        .expect_field_error("avatarUrl");

    assert_eq!(
        user.get("/me").await.expect_status(200)["isRegistered"],
        false
    );
}

#[tokio::test]
async fn a_retried_registration_returns_the_same_account() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;
    let account = register_user(&user, "mina").await.expect_status(200);

    assert_eq!(
        register_user(&user, "mina").await.expect_status(200),
        account
    );
}

#[tokio::test]
async fn a_second_registration_with_another_nickname_is_409() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    register_user(&member, "mina")
        .await
        .expect_error(409, "already_registered");
}

#[tokio::test]
async fn a_suspended_user_cannot_register() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;
    app.suspend_user(&user).await;

    register_user(&user, "mina")
        .await
        .expect_error(403, "account_suspended");
}
