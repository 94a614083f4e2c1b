//! The authorization code flow of OpenID Connect, for one provider.

use std::any::type_name;
use std::time::{Duration, Instant};

use anyhow::{Context, ensure};
use jsonwebtoken::DecodingKey;
use jsonwebtoken::jwk::JwkSet;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use tokio::sync::{OnceCell, RwLock};
use url::Url;

use super::SocialProvider;
use super::client_secret::ClientSecret;
use super::id_token::{ExpectedClaims, verify_id_token};
use crate::auth::identities::SocialIdentity;
use crate::config::{BaseUrl, Config};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const KEY_CACHE_LIFETIME: Duration = Duration::from_hours(1);

/// The fields of the provider's discovery document.
#[derive(Deserialize)]
struct Endpoints {
    authorization_endpoint: Url,
    token_endpoint: Url,
    revocation_endpoint: Option<Url>,
    jwks_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    id_token: String,
    refresh_token: Option<String>,
}

/// What a provider returns for an authorization code.
pub struct Grant {
    pub identity: SocialIdentity,
    pub refresh_token: Option<String>,
}

struct KeyCache {
    keys: JwkSet,
    fetched_at: Instant,
}

pub struct OpenIdClient {
    pub provider: SocialProvider,
    issuer: BaseUrl,
    client_id: String,
    client_secret: ClientSecret,
    callback_url: String,
    http: reqwest::Client,
    endpoints: OnceCell<Endpoints>,
    key_cache: RwLock<Option<KeyCache>>,
}

impl OpenIdClient {
    /// Returns `None` when `provider` has no client ID. It makes no request.
    pub fn read(provider: SocialProvider, config: &Config) -> anyhow::Result<Option<Self>> {
        let environment = &config.environment;
        let client_id = environment.get_optional(&provider.build_variable_name("CLIENT_ID"))?;
        let Some(client_id) = client_id else {
            return Ok(None);
        };
        let default_issuer = provider.get_default_issuer().parse()?;
        Ok(Some(Self {
            provider,
            issuer: environment.get_or(&provider.build_variable_name("ISSUER"), default_issuer)?,
            client_id,
            client_secret: ClientSecret::read(provider, environment)?,
            callback_url: format!(
                "{}/auth/social/{}/callback",
                config.public_url,
                provider.as_str()
            ),
            http: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            endpoints: OnceCell::new(),
            key_cache: RwLock::new(None),
        }))
    }

    pub async fn build_authorization_url(&self, state: &str, nonce: &str) -> anyhow::Result<Url> {
        let mut url = self.get_endpoints().await?.authorization_endpoint.clone();
        url.query_pairs_mut()
            .append_pair("response_type", "code")
            .append_pair("client_id", &self.client_id)
            .append_pair("redirect_uri", &self.callback_url)
            .append_pair("state", state)
            .append_pair("nonce", nonce)
            .extend_pairs(self.provider.get_authorization_parameters());
        // Form encoding writes a space as `+`, and Apple requires `%20` between scopes.
        let query = url.query().unwrap_or_default().replace('+', "%20");
        url.set_query(Some(&query));
        Ok(url)
    }

    /// Exchanges `authorization_code` for an ID token, and verifies that token.
    pub async fn fetch_grant(
        &self,
        authorization_code: &str,
        nonce: &str,
    ) -> anyhow::Result<Grant> {
        let TokenResponse {
            id_token,
            refresh_token,
        } = self.fetch_tokens(authorization_code).await?;
        let key_id = jsonwebtoken::decode_header(&id_token)?
            .kid
            .context("the ID token has no kid")?;
        let expected = ExpectedClaims {
            provider: self.provider,
            issuer: self.issuer.as_str(),
            client_id: &self.client_id,
            nonce,
        };
        let identity =
            verify_id_token(&id_token, &self.get_signing_key(&key_id).await?, &expected)?;
        Ok(Grant {
            identity,
            refresh_token,
        })
    }

    /// Also succeeds for a token that is already invalid.
    pub async fn revoke_refresh_token(&self, refresh_token: &str) -> anyhow::Result<()> {
        let endpoint = self.get_endpoints().await?.revocation_endpoint.clone();
        let endpoint = endpoint.context("the provider has no revocation_endpoint")?;
        let request = self.http.post(endpoint).form(&[
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
            ("client_id", &self.client_id),
            ("client_secret", &self.build_client_secret()?),
        ]);
        fetch_text(request).await.map(drop)
    }

    async fn fetch_tokens(&self, authorization_code: &str) -> anyhow::Result<TokenResponse> {
        let token_endpoint = self.get_endpoints().await?.token_endpoint.clone();
        let request = self.http.post(token_endpoint).form(&[
            ("grant_type", "authorization_code"),
            ("code", authorization_code),
            ("redirect_uri", &self.callback_url),
            ("client_id", &self.client_id),
            ("client_secret", &self.build_client_secret()?),
        ]);
        fetch_json(request).await
    }

    fn build_client_secret(&self) -> anyhow::Result<String> {
        self.client_secret
            .build_parameter(&self.client_id, self.issuer.as_str())
    }

    async fn get_endpoints(&self) -> anyhow::Result<&Endpoints> {
        let url = format!("{}/.well-known/openid-configuration", self.issuer);
        self.endpoints
            .get_or_try_init(|| fetch_json(self.http.get(url)))
            .await
    }

    /// An unknown `key_id` refreshes the cache, since the provider may have rotated its keys.
    async fn get_signing_key(&self, key_id: &str) -> anyhow::Result<DecodingKey> {
        if let Some(cache) = &*self.key_cache.read().await
            && cache.fetched_at.elapsed() < KEY_CACHE_LIFETIME
            && let Some(key) = cache.keys.find(key_id)
        {
            return Ok(DecodingKey::from_jwk(key)?);
        }
        let jwks_uri = self.get_endpoints().await?.jwks_uri.clone();
        let keys: JwkSet = fetch_json(self.http.get(jwks_uri)).await?;
        let key = keys
            .find(key_id)
            .with_context(|| format!("the provider has no key {key_id}"))?;
        let decoding_key = DecodingKey::from_jwk(key)?;
        let fetched_at = Instant::now();
        *self.key_cache.write().await = Some(KeyCache { keys, fetched_at });
        Ok(decoding_key)
    }
}

/// The error includes the body of a refusal, which names the misconfigured setting.
async fn fetch_text(request: reqwest::RequestBuilder) -> anyhow::Result<String> {
    let response = request.send().await?;
    let (url, status) = (response.url().clone(), response.status());
    let body = response.text().await?;
    ensure!(status.is_success(), "{url} answered {status}: {body:.300}");
    Ok(body)
}

async fn fetch_json<T: DeserializeOwned>(request: reqwest::RequestBuilder) -> anyhow::Result<T> {
    serde_json::from_str(&fetch_text(request).await?)
        .with_context(|| format!("the provider's response is not a {}", type_name::<T>()))
}
