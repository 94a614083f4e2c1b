use jsonwebtoken::{Algorithm, EncodingKey};

use super::provider::*;
use crate::support::*;

/// Delivers valid claims under the given signature, and returns what the app receives.
async fn authorize_with_key(
    fixture: &SocialFixture,
    algorithm: Algorithm,
    key_id: &str,
    key: &EncodingKey,
) -> Parameters {
    let authorization = fixture.start_authorization().await;
    let claims = fixture.build_claims(&authorization, json!({}));
    let id_token = sign_token(&claims, algorithm, key_id, key);
    fixture.deliver_id_token(&authorization, &id_token).await
}

#[tokio::test]
async fn an_incorrect_or_missing_claim_is_refused() {
    let fixture = SocialFixture::start("google").await;
    let invalid_overrides = [
        json!({ "iss": "https://issuer.example.org" }),
        json!({ "aud": "another-client" }),
        json!({ "exp": 1_000_000_000 }),
        json!({ "nonce": "another-nonce" }),
        json!({ "iss": null }),
        json!({ "aud": null }),
        json!({ "exp": null }),
        json!({ "nonce": null }),
        json!({ "sub": null }),
    ];

    for overrides in invalid_overrides {
        let result = fixture.authorize(overrides.clone()).await;
        assert_eq!(
            json!(result),
            json!({ "error": "provider_error" }),
            "{overrides}"
        );
    }
}

#[tokio::test]
async fn a_signature_by_another_key_is_refused() {
    let fixture = SocialFixture::start("google").await;

    let result = authorize_with_key(&fixture, Algorithm::RS256, "key-1", &generate_rsa_key()).await;

    assert_eq!(result["error"], "provider_error");
}

#[tokio::test]
async fn an_algorithm_other_than_rs256_is_refused() {
    let fixture = SocialFixture::start("google").await;

    let result = authorize_with_key(&fixture, Algorithm::RS512, "key-1", &PROVIDER_KEY).await;

    assert_eq!(result["error"], "provider_error");
}

#[tokio::test]
async fn a_rotated_key_is_fetched() {
    let fixture = SocialFixture::start("google").await;
    fixture.sign_in(json!({})).await.expect_status(200);
    fixture.mount_endpoints("key-2").await;

    let result = authorize_with_key(&fixture, Algorithm::RS256, "key-2", &PROVIDER_KEY).await;

    fixture
        .exchange_code(&result["code"], CODE_VERIFIER)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn both_spellings_of_the_google_issuer_are_one_identity() {
    let fixture = SocialFixture::start("google").await;

    for issuer in [fixture.server.uri(), fixture.server.address().to_string()] {
        fixture
            .sign_in(json!({ "iss": issuer }))
            .await
            .expect_status(200);
    }

    assert_eq!(fixture.app.count_rows("users").await, 1);
}
