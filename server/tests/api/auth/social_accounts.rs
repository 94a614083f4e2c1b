use super::fixture::{EMAIL, receive_code, sign_in};
use super::provider::SocialFixture;
use crate::support::*;

fn build_email_claims(email: &str) -> Value {
    json!({ "email": email, "email_verified": true })
}

async fn verify_with_link_token(app: &TestApp, email: &str, pending_link: &Value) {
    let code = receive_code(app, email).await;
    let body = json!({ "email": email, "code": code, "linkToken": pending_link["linkToken"] });
    app.anonymous
        .post("/auth/verify", body)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_new_identity_creates_an_unregistered_user_with_its_verified_email() {
    let fixture = SocialFixture::start("google").await;

    let session = fixture
        .sign_in(build_email_claims("Mina@Example.com"))
        .await
        .expect_status(200);

    assert_eq!(session["user"]["email"], "mina@example.com");
    assert_eq!(session["user"]["isRegistered"], false);
}

#[tokio::test]
async fn a_known_subject_opens_its_account_after_an_email_change() {
    let fixture = SocialFixture::start("google").await;
    let first = fixture
        .sign_in(build_email_claims(EMAIL))
        .await
        .expect_status(200);

    let second = fixture
        .sign_in(build_email_claims("new@example.com"))
        .await
        .expect_status(200);

    assert_eq!(second["user"].get_id(), first["user"].get_id());
}

#[tokio::test]
async fn the_same_subject_at_another_issuer_is_another_user() {
    let fixture = SocialFixture::start("google").await;
    let member = fixture.app.create_member().await;
    let sql = format!(
        "INSERT INTO social_identities VALUES ('https://issuer.example.org', 'subject-1', '{}')",
        member.id
    );
    fixture.app.execute_sql(sql).await;

    let session = fixture.sign_in(json!({})).await.expect_status(200);

    assert_ne!(session["user"].get_id(), member.id);
}

#[tokio::test]
async fn only_an_email_that_the_provider_verified_is_stored() {
    let cases = [
        ("google", json!(false), Value::Null),
        ("google", Value::Null, Value::Null),
        ("apple", json!("true"), json!("mina@example.com")),
        ("kakao", Value::Null, json!("mina@example.com")),
    ];

    for (provider, email_verified, expected_email) in cases {
        let fixture = SocialFixture::start(provider).await;
        let claims = json!({ "email": "mina@example.com", "email_verified": email_verified });

        let session = fixture.sign_in(claims).await.expect_status(200);

        assert_eq!(
            session["user"]["email"], expected_email,
            "{provider} {email_verified}"
        );
    }
}

#[tokio::test]
async fn a_matching_email_opens_no_session() {
    let fixture = SocialFixture::start("google").await;
    let member = fixture.app.create_member().await;

    let pending_link = fixture
        .sign_in(build_email_claims(&member.email))
        .await
        .expect_status(202);

    assert_eq!(pending_link["email"], member.email);
    assert_eq!(
        fixture
            .app
            .count_rows(format!("sessions WHERE id <> '{}'", member.session_id))
            .await,
        0
    );
}

#[tokio::test]
async fn the_code_of_the_matching_account_links_the_identity() {
    let fixture = SocialFixture::start("google").await;
    let member = fixture.app.create_member().await;
    let claims = build_email_claims(&member.email);
    let pending_link = fixture.sign_in(claims.clone()).await.expect_status(202);

    verify_with_link_token(&fixture.app, &member.email, &pending_link).await;

    let session = fixture.sign_in(claims).await.expect_status(200);
    assert_eq!(session["user"].get_id(), member.id);
}

#[tokio::test]
async fn the_code_of_another_account_links_nothing() {
    let fixture = SocialFixture::start("google").await;
    let member = fixture.app.create_member().await;
    let pending_link = fixture
        .sign_in(build_email_claims(&member.email))
        .await
        .expect_status(202);

    verify_with_link_token(&fixture.app, "jun@example.com", &pending_link).await;

    assert_eq!(fixture.app.count_rows("social_identities").await, 0);
}

#[tokio::test]
async fn an_expired_link_token_links_nothing() {
    let fixture = SocialFixture::start("google").await;
    let member = fixture.app.create_member().await;
    let pending_link = fixture
        .sign_in(build_email_claims(&member.email))
        .await
        .expect_status(202);
    fixture
        .app
        .execute_sql("UPDATE social_link_tokens SET expires_at = now()")
        .await;

    verify_with_link_token(&fixture.app, &member.email, &pending_link).await;

    assert_eq!(fixture.app.count_rows("social_identities").await, 0);
}

#[tokio::test]
async fn a_social_user_can_also_sign_in_by_code() {
    let fixture = SocialFixture::start("google").await;
    let social_session = fixture
        .sign_in(build_email_claims(EMAIL))
        .await
        .expect_status(200);

    let code_session = sign_in(&fixture.app, EMAIL).await;

    assert_eq!(
        code_session["user"].get_id(),
        social_session["user"].get_id()
    );
}

#[tokio::test]
async fn an_identity_without_an_email_is_barred_after_its_suspended_account_is_deleted() {
    let fixture = SocialFixture::start("kakao").await;
    let session = fixture.sign_in(json!({})).await.expect_status(200);
    let user = fixture.app.create_session(session["user"].get_id()).await;
    fixture.app.suspend_user(&user).await;

    fixture.app.delete_account(&user).await;

    fixture
        .sign_in(json!({}))
        .await
        .expect_error(403, "account_barred");
}
