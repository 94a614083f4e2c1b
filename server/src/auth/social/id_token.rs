use anyhow::{Context, ensure};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::Value;

use super::SocialProvider;
use crate::accounts::email::Email;
use crate::auth::identities::SocialIdentity;

pub struct ExpectedClaims<'a> {
    pub provider: SocialProvider,
    pub issuer: &'a str,
    pub client_id: &'a str,
    pub nonce: &'a str,
}

#[derive(Deserialize)]
struct Claims {
    sub: String,
    nonce: String,
    email: Option<String>,
    /// A boolean, which Apple may send as a string.
    email_verified: Option<Value>,
}

pub fn verify_id_token(
    id_token: &str,
    key: &DecodingKey,
    expected: &ExpectedClaims,
) -> anyhow::Result<SocialIdentity> {
    let claims: Claims = jsonwebtoken::decode(id_token, key, &build_validation(expected))
        .context("the ID token is invalid")?
        .claims;
    ensure!(
        claims.nonce == expected.nonce,
        "the nonce of the ID token does not match"
    );
    Ok(SocialIdentity {
        issuer: expected.issuer.to_owned(),
        email: get_verified_email(&claims, expected.provider),
        subject: claims.sub,
    })
}

fn build_validation(expected: &ExpectedClaims) -> Validation {
    let mut issuers = vec![expected.issuer];
    // Google also spells its issuer without the scheme.
    if expected.provider == SocialProvider::Google {
        issuers.extend(expected.issuer.split("://").last());
    }
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_required_spec_claims(&["iss", "aud", "exp", "sub"]);
    validation.set_issuer(&issuers);
    validation.set_audience(&[expected.client_id]);
    validation
}

/// An unverified address is dropped: its real owner would otherwise later sign in, by code, to an
/// account that someone else controls.
fn get_verified_email(claims: &Claims, provider: SocialProvider) -> Option<String> {
    let is_verified = match &claims.email_verified {
        Some(value) => value == true || value == "true",
        // Kakao has no such claim; it includes only verified addresses.
        None => provider == SocialProvider::Kakao,
    };
    let email: Email = claims.email.as_ref()?.parse().ok()?;
    is_verified.then(|| email.as_str().to_owned())
}
