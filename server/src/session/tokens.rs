use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::errors::UNAUTHENTICATED;
use crate::config::SessionSecret;
use crate::error::ApiResult;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

impl Claims {
    pub fn new(user_id: Uuid, session_id: Uuid) -> Self {
        Self {
            user_id,
            session_id,
            expires_at: Utc::now() + ACCESS_TOKEN_LIFETIME,
        }
    }
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &SessionSecret) -> anyhow::Result<Self> {
        let mut validation = Validation::new(ALGORITHM);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(&self, claims: &Claims) -> ApiResult<String> {
        let token = jsonwebtoken::encode(&Header::new(ALGORITHM), claims, &self.encoding_key);
        Ok(token.context("cannot sign the access token")?)
    }

    pub fn verify_token(&self, token: &str) -> ApiResult<Claims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|token| token.claims)
            .map_err(|_| UNAUTHENTICATED)
    }
}
