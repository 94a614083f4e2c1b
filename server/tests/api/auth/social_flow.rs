use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Validation};

use super::provider::*;
use crate::support::*;

#[tokio::test]
async fn config_lists_only_configured_providers() {
    let fixture = SocialFixture::start("kakao").await;

    let config = fixture
        .app
        .anonymous
        .get("/config")
        .await
        .expect_status(200);

    assert_eq!(config["socialProviders"], json!(["kakao"]));
}

#[tokio::test]
async fn an_unconfigured_provider_is_404() {
    let app = TestApp::spawn().await;

    app.anonymous
        .get("/auth/social/google/callback")
        .await
        .expect_status(404);
}

#[tokio::test]
async fn start_redirects_to_the_provider_with_the_callback_url() {
    let fixture = SocialFixture::start("google").await;

    let authorization = fixture.start_authorization().await;

    let callback_url = format!("{}/auth/social/google/callback", fixture.app.url);
    assert_eq!(authorization["redirect_uri"], callback_url);
    assert_eq!(authorization["client_id"], "twofold-client");
    assert_eq!(authorization["response_type"], "code");
    assert_eq!(authorization["scope"], "openid email");
}

#[tokio::test]
async fn the_scope_for_apple_has_a_percent_encoded_space() {
    let fixture = SocialFixture::start("apple").await;

    let response = fixture.request_start("twofold://sign-in").await;

    let location = response.get_header("Location");
    assert!(location.contains("&scope=openid%20email"), "{location}");
}

#[tokio::test]
async fn start_accepts_a_listed_redirect_uri() {
    let fixture = SocialFixture::start("google").await;

    let response = fixture
        .request_start("https://app.example.com/preview/sign-in")
        .await;

    response.expect_status(303);
}

#[tokio::test]
async fn start_refuses_an_unlisted_redirect_uri() {
    let fixture = SocialFixture::start("google").await;
    let redirect_uris = [
        "https://app.example.com.example.org/preview/",
        "https://app.example.com@example.org/preview/",
        "https://app.example.com:8443/preview/",
        "https://app.example.com/preview/../other",
        "http://app.example.com/preview/",
        "/sign-in",
    ];

    for redirect_uri in redirect_uris {
        let response = fixture.request_start(redirect_uri).await;
        response.expect_error(400, "redirect_uri_not_allowed");
    }
}

#[tokio::test]
async fn a_provider_outage_returns_to_the_app_with_an_error() {
    let fixture = SocialFixture::start("google").await;
    fixture.server.reset().await;

    let response = fixture.request_start("twofold://sign-in").await;

    assert_eq!(
        response.get_header("Location"),
        "twofold://sign-in?error=provider_error"
    );
}

#[tokio::test]
async fn declining_at_the_provider_returns_to_the_app_as_cancelled() {
    let fixture = SocialFixture::start("google").await;
    let authorization = fixture.start_authorization().await;

    let response = fixture
        .request_callback(&authorization)
        .query("error", "access_denied")
        .await;

    assert_eq!(
        response.get_header("Location"),
        "twofold://sign-in?error=cancelled"
    );
}

#[tokio::test]
async fn a_replayed_callback_gets_the_expired_page() {
    let fixture = SocialFixture::start("google").await;
    let authorization = fixture.start_authorization().await;
    let id_token = fixture.build_id_token(&authorization, json!({}));
    fixture.deliver_id_token(&authorization, &id_token).await;

    let response = fixture
        .request_callback(&authorization)
        .query("code", &id_token)
        .await;

    response.expect_status(400);
    assert!(response.get_text().contains("This sign-in has expired"));
}

#[tokio::test]
async fn the_callback_of_an_expired_authorization_is_refused() {
    let fixture = SocialFixture::start("google").await;
    let authorization = fixture.start_authorization().await;
    let id_token = fixture.build_id_token(&authorization, json!({}));
    fixture
        .app
        .execute_sql("UPDATE social_authorizations SET expires_at = now()")
        .await;

    let response = fixture
        .request_callback(&authorization)
        .query("code", &id_token)
        .await;

    response.expect_status(400);
}

#[tokio::test]
async fn the_id_token_of_a_completed_sign_in_is_refused_in_another() {
    let fixture = SocialFixture::start("google").await;
    let first = fixture.start_authorization().await;
    let id_token = fixture.build_id_token(&first, json!({}));
    fixture.deliver_id_token(&first, &id_token).await;
    let second = fixture.start_authorization().await;

    let result = fixture.deliver_id_token(&second, &id_token).await;

    assert_eq!(result["error"], "provider_error");
}

#[tokio::test]
async fn the_token_request_carries_the_client_secret() {
    let fixture = SocialFixture::start("kakao").await;

    fixture.authorize(json!({})).await;

    let form = fixture.list_request_forms("/token").await.remove(0);
    assert_eq!(form["grant_type"], "authorization_code");
    assert_eq!(form["client_secret"], "client-secret");
}

#[tokio::test]
async fn the_app_code_needs_the_pkce_verifier() {
    let fixture = SocialFixture::start("google").await;
    let result = fixture.authorize(json!({})).await;

    let response = fixture
        .exchange_code(&result["code"], "another-verifier")
        .await;

    response.expect_error(400, "social_code_invalid");
}

#[tokio::test]
async fn the_app_code_works_once() {
    let fixture = SocialFixture::start("google").await;
    let result = fixture.authorize(json!({})).await;

    for expected_status in [200, 400] {
        let response = fixture.exchange_code(&result["code"], CODE_VERIFIER).await;
        response.expect_status(expected_status);
    }
}

#[tokio::test]
async fn an_expired_app_code_is_refused() {
    let fixture = SocialFixture::start("google").await;
    let result = fixture.authorize(json!({})).await;
    fixture
        .app
        .execute_sql("UPDATE social_codes SET expires_at = now()")
        .await;

    let response = fixture.exchange_code(&result["code"], CODE_VERIFIER).await;

    response.expect_error(400, "social_code_invalid");
}

#[tokio::test]
async fn apple_answers_with_a_cross_origin_form_post() {
    let fixture = SocialFixture::start("apple").await;
    let authorization = fixture.start_authorization().await;
    assert_eq!(authorization["response_mode"], "form_post");
    let id_token = fixture.build_id_token(&authorization, json!({}));

    let response = fixture
        .app
        .anonymous
        .request(Method::POST, "/auth/social/apple/callback")
        .header("Origin", &fixture.server.uri())
        .header("Content-Type", "application/x-www-form-urlencoded")
        .body(format!("state={}&code={id_token}", authorization["state"]))
        .await;

    let result = expect_redirect(&response);
    fixture
        .exchange_code(&result["code"], CODE_VERIFIER)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn the_apple_client_secret_is_signed_with_the_team_key() {
    let fixture = SocialFixture::start("apple").await;
    let private_key = EncodingKey::from_ec_pem(APPLE_PRIVATE_KEY.as_bytes()).unwrap();
    let jwk = Jwk::from_encoding_key(&private_key, Algorithm::ES256).unwrap();
    let public_key = DecodingKey::from_jwk(&jwk).unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&[fixture.server.uri()]);

    fixture.authorize(json!({})).await;

    let form = fixture.list_request_forms("/token").await.remove(0);
    let secret =
        jsonwebtoken::decode::<Value>(&form["client_secret"], &public_key, &validation).unwrap();
    assert_eq!(secret.header.kid.unwrap(), "KEY1234567");
    assert_eq!(secret.claims["iss"], "TEAM123456");
    assert_eq!(secret.claims["sub"], "twofold-client");
}

#[tokio::test]
async fn the_cleanup_deletes_only_expired_authorizations() {
    let fixture = SocialFixture::start("google").await;
    let app = &fixture.app;
    fixture.start_authorization().await;
    app.execute_sql("UPDATE social_authorizations SET expires_at = now()")
        .await;
    fixture.start_authorization().await;

    app.run_periodic_task("delete_expired_credentials").await;

    let sql = "SELECT array_agg(expires_at > now()) FROM social_authorizations";
    assert_eq!(app.query_scalar::<Vec<bool>>(sql).await, [true]);
}
