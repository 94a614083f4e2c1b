use wiremock::matchers::{body_string_contains, path};
use wiremock::{Mock, ResponseTemplate};

use super::provider::{CLIENT_ID, REFRESH_TOKEN, SocialFixture};
use crate::support::*;

async fn sign_in_and_delete_account(fixture: &SocialFixture) {
    let session = fixture.sign_in(json!({})).await.expect_status(200);
    let app = &fixture.app;
    app.execute_sql("UPDATE users SET nickname = 'mina', registered_at = now()")
        .await;
    let authorization = format!("Bearer {}", session["accessToken"].as_str().unwrap());
    app.anonymous
        .request(Method::DELETE, "/me")
        .header("Authorization", &authorization)
        .await
        .expect_status(204);
}

async fn backdate_tokens(app: &TestApp) {
    app.execute_sql("UPDATE apple_tokens SET received_at = now() - interval '1 hour'")
        .await;
}

async fn run_revocation_an_hour_later(app: &TestApp) {
    backdate_tokens(app).await;
    app.run_periodic_task("revoke_apple_tokens").await;
}

async fn count_tokens(app: &TestApp) -> i64 {
    app.query_scalar("SELECT count(*) FROM apple_tokens").await
}

#[tokio::test]
async fn the_token_of_a_deleted_account_is_revoked() {
    let fixture = SocialFixture::start("apple").await;
    sign_in_and_delete_account(&fixture).await;

    run_revocation_an_hour_later(&fixture.app).await;

    let forms = fixture.list_request_forms("/revoke").await;
    assert_eq!(forms[0]["token"], REFRESH_TOKEN);
    assert_eq!(forms[0]["token_type_hint"], "refresh_token");
    assert_eq!(forms[0]["client_id"], CLIENT_ID);
    assert!(forms[0].contains_key("client_secret"));
}

#[tokio::test]
async fn a_revoked_token_is_deleted() {
    let fixture = SocialFixture::start("apple").await;
    sign_in_and_delete_account(&fixture).await;

    run_revocation_an_hour_later(&fixture.app).await;

    assert_eq!(count_tokens(&fixture.app).await, 0);
}

#[tokio::test]
async fn only_a_token_that_apple_refuses_stays() {
    let fixture = SocialFixture::start("apple").await;
    let app = &fixture.app;
    for subject in ["subject-1", "subject-2"] {
        fixture.authorize(json!({ "sub": subject })).await;
    }
    app.execute_sql("UPDATE apple_tokens SET refresh_token = 'other' WHERE subject = 'subject-2'")
        .await;
    backdate_tokens(app).await;
    Mock::given(path("/revoke"))
        .and(body_string_contains(REFRESH_TOKEN))
        .respond_with(ResponseTemplate::new(400))
        .with_priority(1)
        .mount(&fixture.server)
        .await;

    app.execute_sql("INSERT INTO jobs (kind) VALUES ('revoke_apple_tokens')")
        .await;
    app.wait_for_job_failure().await;

    assert_eq!(count_tokens(app).await, 1);
}

#[tokio::test]
async fn the_token_of_an_existing_account_is_not_revoked() {
    let fixture = SocialFixture::start("apple").await;
    fixture.sign_in(json!({})).await.expect_status(200);

    run_revocation_an_hour_later(&fixture.app).await;

    assert_eq!(count_tokens(&fixture.app).await, 1);
}

#[tokio::test]
async fn the_token_of_a_sign_in_in_progress_is_not_revoked() {
    let fixture = SocialFixture::start("apple").await;
    fixture.authorize(json!({})).await;

    fixture.app.run_periodic_task("revoke_apple_tokens").await;

    assert_eq!(count_tokens(&fixture.app).await, 1);
}

#[tokio::test]
async fn the_token_of_another_provider_is_not_stored() {
    let fixture = SocialFixture::start("kakao").await;

    fixture.sign_in(json!({})).await.expect_status(200);

    assert_eq!(count_tokens(&fixture.app).await, 0);
}
