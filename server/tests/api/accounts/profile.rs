use crate::support::*;

async fn update_account(member: &TestUser, update: Value) -> Value {
    member.patch("/me", update).await.expect_status(200)
}

#[tokio::test]
async fn the_account_of_a_manager_names_their_brand() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;

    let account = manager.get("/me").await.expect_status(200);

    assert_eq!(account["roles"], json!(["brand_manager"]));
    assert_eq!(account["brand"]["name"], "Hanul Athletic");
}

#[tokio::test]
async fn a_suspended_user_reads_the_reason() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.suspend_user(&member).await;

    let account = member.get("/me").await.expect_status(200);

    assert_eq!(account["status"], "suspended");
    assert_eq!(account["suspensionReason"], "Spam");
}

#[tokio::test]
async fn a_suspended_user_cannot_edit_the_profile() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.suspend_user(&member).await;

    member
        .patch("/me", json!({ "bio": "Hi" }))
        .await
        .expect_error(403, "account_suspended");
}

#[tokio::test]
async fn an_update_keeps_the_fields_that_it_omits() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let avatar_url = member.upload_image().await;
    update_account(
        &member,
        json!({ "nickname": "mina", "bio": "Seongsu", "avatarUrl": avatar_url }),
    )
    .await;

    let account = update_account(&member, json!({ "language": "ko" })).await;

    assert_eq!(account["language"], "ko");
    assert_eq!(account["nickname"], "mina");
    assert_eq!(account["bio"], "Seongsu");
    assert_eq!(account["avatar"]["url"], avatar_url);
}

#[tokio::test]
async fn null_clears_the_bio_and_the_avatar() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let avatar_url = member.upload_image().await;
    update_account(
        &member,
        json!({ "bio": "Seongsu", "avatarUrl": avatar_url }),
    )
    .await;

    let account = update_account(&member, json!({ "bio": null, "avatarUrl": null })).await;

    assert_eq!(account["bio"], Value::Null);
    assert_eq!(account["avatar"], Value::Null);
}

#[tokio::test]
async fn a_bio_has_at_most_150_characters() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let response = member
        .patch("/me", json!({ "bio": "가".repeat(151) }))
        .await;

    assert_eq!(
        response.expect_field_error("bio"),
        "Enter at most 150 characters."
    );
}

#[tokio::test]
async fn a_rename_follows_the_nickname_rules() {
    let app = TestApp::spawn().await;
    app.create_named_member("mina").await;
    let member = app.create_member().await;

    for (nickname, status, code) in [
        ("MINA", 409, "nickname_taken"),
        ("admin", 422, "nickname_reserved"),
    ] {
        member
            .patch("/me", json!({ "nickname": nickname }))
            .await
            .expect_error(status, code);
    }
}

#[tokio::test]
async fn an_update_cannot_grant_a_role() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let account = update_account(&member, json!({ "roles": ["admin"] })).await;

    assert_eq!(account["roles"], json!([]));
}
