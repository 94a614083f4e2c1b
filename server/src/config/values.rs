//! Types that validate a variable while parsing it.

use std::fmt;
use std::net::IpAddr;
use std::str::FromStr;

use anyhow::{Context, ensure};
use ipnet::IpNet;
use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_SECRET_BYTES: usize = 32;

#[derive(Clone)]
pub struct DatabaseUrl(pub PgConnectOptions);

impl FromStr for DatabaseUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = parse_url(text, &["postgres", "postgresql"])?;
        Ok(Self(PgConnectOptions::from_url(&url)?))
    }
}

/// An absolute URL with no trailing slash, so that a path can be appended.
#[derive(Clone, Debug)]
pub struct BaseUrl(String);

impl BaseUrl {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for BaseUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = parse_url(text, &["https", "http", "wss", "ws"])?;
        ensure!(
            url.query().is_none() && url.fragment().is_none(),
            "expected a URL with no query or fragment"
        );
        Ok(Self(url.as_str().trim_end_matches('/').to_owned()))
    }
}

impl fmt::Display for BaseUrl {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

/// A web origin, as a browser sends it in the `Origin` header.
#[derive(Clone, Debug)]
pub struct Origin(pub String);

impl FromStr for Origin {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = parse_url(text, &["https", "http"])?;
        Ok(Self(url.origin().ascii_serialization()))
    }
}

/// One IP address, or a range in CIDR notation.
#[derive(Clone, Debug)]
pub struct ProxyNetwork(pub IpNet);

impl FromStr for ProxyNetwork {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        text.parse()
            .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
            .map(Self)
            .context("expected an IP address or a CIDR range")
    }
}

#[derive(Clone)]
pub struct SessionSecret(String);

impl SessionSecret {
    pub fn as_bytes(&self) -> &[u8] {
        self.0.as_bytes()
    }
}

impl FromStr for SessionSecret {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        ensure!(
            text.len() >= MIN_SECRET_BYTES,
            "expected at least {MIN_SECRET_BYTES} bytes"
        );
        Ok(Self(text.to_owned()))
    }
}

fn parse_url(text: &str, schemes: &[&str]) -> anyhow::Result<Url> {
    Url::parse(text)
        .ok()
        .filter(|url| schemes.contains(&url.scheme()))
        .with_context(|| format!("expected a URL with the scheme {}", schemes.join(" or ")))
}
