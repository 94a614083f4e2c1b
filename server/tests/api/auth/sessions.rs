use jsonwebtoken::{DecodingKey, Validation, get_current_timestamp};

use super::fixture::*;
use crate::support::*;

async fn create_refresh_token(app: &TestApp) -> String {
    sign_in(app, EMAIL).await.get_string("refreshToken")
}

fn refresh_session(app: &TestApp, refresh_token: &str) -> TestRequest {
    app.anonymous
        .post("/auth/refresh", json!({ "refreshToken": refresh_token }))
}

/// Returns the successor of `refresh_token`.
async fn rotate_token(app: &TestApp, refresh_token: &str) -> String {
    let tokens = refresh_session(app, refresh_token).await.expect_status(200);
    tokens.get_string("refreshToken")
}

fn sign_out(client: &TestClient, refresh_token: &str) -> TestRequest {
    client.post("/auth/logout", json!({ "refreshToken": refresh_token }))
}

#[tokio::test]
async fn an_access_token_lasts_15_minutes() {
    let app = TestApp::spawn().await;
    let start_time = get_current_timestamp();

    let access_token = sign_in(&app, EMAIL).await.get_string("accessToken");

    let key = DecodingKey::from_secret(SESSION_SECRET.as_bytes()).unwrap();
    let token = jsonwebtoken::decode::<Value>(&access_token, &key, &Validation::default()).unwrap();
    let issue_time = token.claims["exp"].as_u64().unwrap() - 15 * 60;
    assert!((start_time..=get_current_timestamp()).contains(&issue_time));
}

#[tokio::test]
async fn a_refresh_returns_a_valid_access_token() {
    let app = TestApp::spawn().await;
    let refresh_token = create_refresh_token(&app).await;

    let tokens = refresh_session(&app, &refresh_token)
        .await
        .expect_status(200);

    let client = app.anonymous.with_token(&tokens.get_string("accessToken"));
    assert_eq!(
        client.get("/me").await.expect_status(200)["email"],
        "mina@example.com"
    );
}

#[tokio::test]
async fn a_refresh_token_is_stored_as_its_sha256_hash() {
    let app = TestApp::spawn().await;

    let refresh_token = create_refresh_token(&app).await;

    let source = format!("refresh_tokens WHERE token_hash = sha256('{refresh_token}')");
    assert_eq!(app.count_rows(source).await, 1);
}

#[tokio::test]
async fn retrying_a_refresh_returns_the_same_successor() {
    let app = TestApp::spawn().await;
    let first_token = create_refresh_token(&app).await;
    let successor = rotate_token(&app, &first_token).await;

    assert_eq!(rotate_token(&app, &first_token).await, successor);

    refresh_session(&app, &successor).await.expect_status(200);
}

#[tokio::test]
async fn concurrent_refreshes_all_succeed() {
    let app = TestApp::spawn().await;
    let refresh_token = create_refresh_token(&app).await;

    let responses = send_concurrently((0..5).map(|_| refresh_session(&app, &refresh_token))).await;

    for response in responses {
        response.expect_status(200);
    }
}

#[tokio::test]
async fn replaying_a_token_after_its_successor_was_used_revokes_the_session() {
    let app = TestApp::spawn().await;
    let first_token = create_refresh_token(&app).await;
    let second_token = rotate_token(&app, &first_token).await;
    let third_token = rotate_token(&app, &second_token).await;

    refresh_session(&app, &first_token).await.expect_status(401);

    refresh_session(&app, &third_token).await.expect_status(401);
}

#[tokio::test]
async fn an_unknown_refresh_token_is_401() {
    let app = TestApp::spawn().await;

    refresh_session(&app, "unknown")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn an_expired_refresh_token_is_401() {
    let app = TestApp::spawn().await;
    let refresh_token = create_refresh_token(&app).await;

    app.execute_sql("UPDATE refresh_tokens SET expires_at = now()")
        .await;

    refresh_session(&app, &refresh_token)
        .await
        .expect_status(401);
}

#[tokio::test]
async fn a_refresh_token_alone_signs_out() {
    let app = TestApp::spawn().await;
    let session = sign_in(&app, EMAIL).await;
    let refresh_token = session.get_string("refreshToken");

    sign_out(&app.anonymous, &refresh_token)
        .await
        .expect_status(204);

    let client = app.anonymous.with_token(&session.get_string("accessToken"));
    client.get("/me").await.expect_status(401);
    refresh_session(&app, &refresh_token)
        .await
        .expect_status(401);
}

#[tokio::test]
async fn reporting_an_earlier_sign_out_again_keeps_the_current_user_signed_in() {
    let app = TestApp::spawn().await;
    let refresh_token = create_refresh_token(&app).await;
    sign_out(&app.anonymous, &refresh_token)
        .await
        .expect_status(204);
    let current_user = app.create_member().await;

    sign_out(&current_user, &refresh_token)
        .await
        .expect_status(204);

    current_user.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn signing_out_with_the_bearer_token_ends_only_that_session() {
    let app = TestApp::spawn().await;
    let phone = app.create_member().await;
    let tablet = app.create_session(phone.id).await;

    phone
        .request(Method::POST, "/auth/logout")
        .await
        .expect_status(204);

    phone.get("/me").await.expect_status(401);
    tablet.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn signing_out_disconnects_the_socket() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let mut socket = app.connect_socket(&member).await;

    member
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn the_cleanup_deletes_a_session_once_its_last_token_has_expired() {
    let app = TestApp::spawn().await;
    rotate_token(&app, &create_refresh_token(&app).await).await;

    for (generation, expected_session_count) in [(0, 1), (1, 0)] {
        let sql =
            format!("UPDATE refresh_tokens SET expires_at = now() WHERE generation = {generation}");
        app.execute_sql(sql).await;
        app.run_periodic_task("delete_expired_credentials").await;

        assert_eq!(app.count_rows("sessions").await, expected_session_count);
    }
}
