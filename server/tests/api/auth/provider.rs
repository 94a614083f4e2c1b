//! A loopback OpenID provider, and the steps of a social sign-in against it.

use std::collections::HashMap;
use std::sync::LazyLock;

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa::{KeyPair, KeySize};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, EncodingKey, Header, get_current_timestamp};
use url::Url;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::support::*;

pub const CLIENT_ID: &str = "twofold-client";
pub const REFRESH_TOKEN: &str = "refresh-token-1";
// The example of RFC 7636, appendix B.
pub const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

pub static PROVIDER_KEY: LazyLock<EncodingKey> = LazyLock::new(generate_rsa_key);
pub static APPLE_PRIVATE_KEY: LazyLock<String> = LazyLock::new(|| {
    let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
    encode_pem(key_pair.to_pkcs8v1().unwrap().as_ref())
});

pub type Parameters = HashMap<String, String>;

pub fn generate_rsa_key() -> EncodingKey {
    let der = KeyPair::generate(KeySize::Rsa2048)
        .unwrap()
        .as_der()
        .unwrap();
    EncodingKey::from_rsa_pem(encode_pem(der.as_ref()).as_bytes()).unwrap()
}

fn encode_pem(der: &[u8]) -> String {
    let base64 = STANDARD.encode(der);
    format!("-----BEGIN PRIVATE KEY-----\n{base64}\n-----END PRIVATE KEY-----")
}

pub fn sign_token(claims: &Value, algorithm: Algorithm, key_id: &str, key: &EncodingKey) -> String {
    let mut header = Header::new(algorithm);
    header.kid = Some(key_id.to_owned());
    jsonwebtoken::encode(&header, claims, key).unwrap()
}

fn parse_form(form: &[u8]) -> Parameters {
    url::form_urlencoded::parse(form).into_owned().collect()
}

/// Asserts a redirect and returns the query parameters of its target.
pub fn expect_redirect(response: &TestResponse) -> Parameters {
    response.expect_status(303);
    let location = Url::parse(response.get_header("Location")).unwrap();
    location.query_pairs().into_owned().collect()
}

/// An app with one configured provider. The provider's token endpoint returns the authorization
/// code as the ID token, so a test passes the token that it needs to the callback.
pub struct SocialFixture {
    pub app: TestApp,
    pub server: MockServer,
    provider: &'static str,
}

impl SocialFixture {
    pub async fn start(provider: &'static str) -> Self {
        let server = MockServer::builder().start().await;
        let prefix = format!("OIDC_{}", provider.to_uppercase());
        let app = TestApp::spawn_with(&[
            (&format!("{prefix}_ISSUER"), &server.uri()),
            (&format!("{prefix}_CLIENT_ID"), CLIENT_ID),
            (&format!("{prefix}_CLIENT_SECRET"), "client-secret"),
            ("OIDC_APPLE_TEAM_ID", "TEAM123456"),
            ("OIDC_APPLE_KEY_ID", "KEY1234567"),
            (
                "OIDC_APPLE_PRIVATE_KEY",
                &APPLE_PRIVATE_KEY.replace('\n', "\\n"),
            ),
            ("OIDC_REDIRECT_URIS", "https://app.example.com/preview/"),
        ])
        .await;
        let fixture = Self {
            app,
            server,
            provider,
        };
        fixture.mount_endpoints("key-1").await;
        fixture
    }

    /// Publishes `PROVIDER_KEY` under `key_id`.
    pub async fn mount_endpoints(&self, key_id: &str) {
        let issuer = self.server.uri();
        let discovery = json!({
            "authorization_endpoint": format!("{issuer}/authorize"),
            "token_endpoint": format!("{issuer}/token"),
            "revocation_endpoint": format!("{issuer}/revoke"),
            "jwks_uri": format!("{issuer}/keys"),
        });
        let mut key = Jwk::from_encoding_key(&PROVIDER_KEY, Algorithm::RS256).unwrap();
        key.common.key_id = Some(key_id.to_owned());

        self.server.reset().await;
        self.mount_json("/.well-known/openid-configuration", move |_| {
            discovery.clone()
        })
        .await;
        self.mount_json("/keys", move |_| json!({ "keys": [key] }))
            .await;
        self.mount_json(
            "/token",
            |form| json!({ "id_token": form["code"], "refresh_token": REFRESH_TOKEN }),
        )
        .await;
        Mock::given(path("/revoke"))
            .respond_with(ResponseTemplate::new(200))
            .mount(&self.server)
            .await;
    }

    async fn mount_json(
        &self,
        route: &str,
        build_body: impl Fn(Parameters) -> Value + Send + Sync + 'static,
    ) {
        let respond = move |request: &Request| {
            ResponseTemplate::new(200).set_body_json(build_body(parse_form(&request.body)))
        };
        Mock::given(path(route))
            .respond_with(respond)
            .mount(&self.server)
            .await;
    }

    pub fn request_start(&self, redirect_uri: &str) -> TestRequest {
        self.app
            .anonymous
            .get(format!("/auth/social/{}/start", self.provider))
            .query("codeChallenge", CODE_CHALLENGE)
            .query("redirectUri", redirect_uri)
    }

    /// Returns the parameters of the authorization request.
    pub async fn start_authorization(&self) -> Parameters {
        expect_redirect(&self.request_start("twofold://sign-in").await)
    }

    /// Returns valid claims for `authorization`, changed by `overrides`. Null removes a claim.
    pub fn build_claims(&self, authorization: &Parameters, overrides: Value) -> Value {
        let mut claims = json!({
            "iss": self.server.uri(),
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "exp": get_current_timestamp() + 3600,
            "nonce": authorization["nonce"],
        });
        let fields = claims.as_object_mut().unwrap();
        fields.extend(overrides.as_object().unwrap().clone());
        fields.retain(|_, value| !value.is_null());
        claims
    }

    pub fn build_id_token(&self, authorization: &Parameters, overrides: Value) -> String {
        let claims = self.build_claims(authorization, overrides);
        sign_token(&claims, Algorithm::RS256, "key-1", &PROVIDER_KEY)
    }

    pub fn request_callback(&self, authorization: &Parameters) -> TestRequest {
        let route = format!("/auth/social/{}/callback", self.provider);
        self.app
            .anonymous
            .get(route)
            .query("state", &authorization["state"])
    }

    /// Returns the parameters that the app receives for `id_token`.
    pub async fn deliver_id_token(&self, authorization: &Parameters, id_token: &str) -> Parameters {
        expect_redirect(
            &self
                .request_callback(authorization)
                .query("code", id_token)
                .await,
        )
    }

    /// Runs the browser's part of a sign-in, and returns the parameters that the app receives.
    pub async fn authorize(&self, overrides: Value) -> Parameters {
        let authorization = self.start_authorization().await;
        let id_token = self.build_id_token(&authorization, overrides);
        self.deliver_id_token(&authorization, &id_token).await
    }

    pub fn exchange_code(&self, code: &str, code_verifier: &str) -> TestRequest {
        let body = json!({ "code": code, "codeVerifier": code_verifier });
        self.app.anonymous.post("/auth/social", body)
    }

    pub async fn sign_in(&self, overrides: Value) -> TestResponse {
        let result = self.authorize(overrides).await;
        self.exchange_code(&result["code"], CODE_VERIFIER).await
    }

    /// Returns the form of each request to the provider's `route`.
    pub async fn list_request_forms(&self, route: &str) -> Vec<Parameters> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path() == route)
            .map(|request| parse_form(&request.body))
            .collect()
    }
}
