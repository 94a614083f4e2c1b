use std::net::IpAddr;
use std::num::NonZeroU32;

use url::Url;

use super::SocialProvider;
use super::client::OpenIdClient;
use crate::auth::errors::REDIRECT_URI_NOT_ALLOWED;
use crate::config::Config;
use crate::error::{ApiResult, NOT_FOUND};
use crate::rate_limit::{Quota, RateLimiter};

const APP_SCHEME: &str = "twofold";
const START_LIMIT_PER_MINUTE: NonZeroU32 = NonZeroU32::new(120).expect("120 is not zero");

pub struct SocialSettings {
    clients: Vec<OpenIdClient>,
    allowed_redirect_uris: Vec<Url>,
    /// Starting a sign-in needs no session and writes a row.
    pub(super) start_limiter: RateLimiter<IpAddr>,
}

impl SocialSettings {
    pub fn read(config: &Config) -> anyhow::Result<Self> {
        let mut clients = Vec::new();
        for provider in SocialProvider::ALL {
            clients.extend(OpenIdClient::read(provider, config)?);
        }
        Ok(Self {
            clients,
            allowed_redirect_uris: config.environment.get_list("OIDC_REDIRECT_URIS")?,
            start_limiter: RateLimiter::new(Quota::per_minute(START_LIMIT_PER_MINUTE)),
        })
    }

    pub fn list_providers(&self) -> Vec<SocialProvider> {
        self.clients.iter().map(|client| client.provider).collect()
    }

    pub(super) fn get_client(&self, provider: SocialProvider) -> ApiResult<&OpenIdClient> {
        self.clients
            .iter()
            .find(|client| client.provider == provider)
            .ok_or(NOT_FOUND)
    }

    /// Accepts the app's scheme, and any path under an entry of `OIDC_REDIRECT_URIS`.
    pub(super) fn parse_redirect_uri(&self, text: &str) -> ApiResult<Url> {
        let uri = Url::parse(text).map_err(|_| REDIRECT_URI_NOT_ALLOWED)?;
        let is_listed = self.allowed_redirect_uris.iter().any(|allowed| {
            uri.scheme() == allowed.scheme()
                && uri.authority() == allowed.authority()
                && uri.path().starts_with(allowed.path())
        });
        if uri.scheme() == APP_SCHEME || is_listed {
            Ok(uri)
        } else {
            Err(REDIRECT_URI_NOT_ALLOWED)
        }
    }
}
