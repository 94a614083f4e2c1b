use jsonwebtoken::{Algorithm, EncodingKey, Header, get_current_timestamp};
use serde_json::json;

use super::SocialProvider;
use crate::config::{ConfigError, Environment};

const SIGNED_SECRET_LIFETIME_SECONDS: u64 = 300;

pub enum ClientSecret {
    Static(String),
    /// Apple takes a short-lived JWT, signed with the developer account's key.
    Signed {
        team_id: String,
        key_id: String,
        private_key: EncodingKey,
    },
}

impl ClientSecret {
    pub fn read(provider: SocialProvider, environment: &Environment) -> Result<Self, ConfigError> {
        if provider != SocialProvider::Apple {
            let variable_name = provider.build_variable_name("CLIENT_SECRET");
            return environment.require(&variable_name).map(Self::Static);
        }
        // A variable is often limited to one line, so `\n` may stand for a line break.
        let pem = environment
            .require::<String>("OIDC_APPLE_PRIVATE_KEY")?
            .replace("\\n", "\n");
        Ok(Self::Signed {
            team_id: environment.require("OIDC_APPLE_TEAM_ID")?,
            key_id: environment.require("OIDC_APPLE_KEY_ID")?,
            private_key: EncodingKey::from_ec_pem(pem.as_bytes()).map_err(|_| {
                ConfigError::invalid(
                    "OIDC_APPLE_PRIVATE_KEY",
                    "expected the PEM text of a .p8 file",
                )
            })?,
        })
    }

    /// Returns the `client_secret` parameter of a token request.
    pub fn build_parameter(&self, client_id: &str, issuer: &str) -> anyhow::Result<String> {
        match self {
            Self::Static(secret) => Ok(secret.clone()),
            Self::Signed {
                team_id,
                key_id,
                private_key,
            } => {
                let mut header = Header::new(Algorithm::ES256);
                header.kid = Some(key_id.clone());
                let issued_at = get_current_timestamp();
                let claims = json!({
                    "iss": team_id,
                    "sub": client_id,
                    "aud": issuer,
                    "iat": issued_at,
                    "exp": issued_at + SIGNED_SECRET_LIFETIME_SECONDS,
                });
                Ok(jsonwebtoken::encode(&header, &claims, private_key)?)
            }
        }
    }
}
