//! Settings from environment variables.

mod environment;
mod values;

use std::num::{NonZeroU16, NonZeroU32, NonZeroUsize};
use std::time::Duration;

use lettre::message::Mailbox;
use url::Url;

pub use environment::{ConfigError, Environment};
pub use values::{BaseUrl, DatabaseUrl, Origin, ProxyNetwork, SessionSecret};

const DEFAULT_POOL_SIZE: NonZeroU32 = NonZeroU32::new(16).expect("16 is not zero");
const DEFAULT_WRITE_LIMIT: NonZeroU32 = NonZeroU32::new(1200).expect("1200 is not zero");
const DEFAULT_MAX_REQUESTS: NonZeroU32 = NonZeroU32::new(2048).expect("2048 is not zero");
const DEFAULT_MAX_SOCKETS: NonZeroU32 = NonZeroU32::new(50_000).expect("50000 is not zero");
/// A request waits once for its session and once in its handler, within the app's 10 s timeout.
const DEFAULT_ACQUIRE_SECONDS: NonZeroU16 = NonZeroU16::new(4).expect("4 is not zero");

pub struct Config {
    pub database_url: DatabaseUrl,
    /// The size of each of the two pools.
    pub database_pool_size: NonZeroU32,
    pub database_acquire_timeout: Duration,
    pub http_address: String,
    pub socket_address: String,
    pub metrics_address: Option<String>,
    pub public_url: BaseUrl,
    pub public_socket_url: BaseUrl,
    pub session_secret: SessionSecret,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub media_store_url: Url,
    pub cors_allowed_origins: Vec<Origin>,
    pub trusted_proxies: Vec<ProxyNetwork>,
    /// `None` starts one worker per CPU.
    pub http_worker_count: Option<NonZeroUsize>,
    pub write_limit_per_minute: NonZeroU32,
    /// Applies to HTTP requests, and separately to socket events and handshakes.
    pub max_concurrent_requests: NonZeroU32,
    pub max_sockets: NonZeroU32,
    pub shutdown_timeout: Duration,
    /// A feature reads its own variables from here at start-up.
    pub environment: Environment,
}

impl Config {
    pub fn read(environment: Environment) -> Result<Self, ConfigError> {
        let shutdown_seconds: u16 = environment.get_or("SHUTDOWN_TIMEOUT_SECONDS", 10)?;
        let acquire_seconds =
            environment.get_or("DATABASE_ACQUIRE_TIMEOUT_SECONDS", DEFAULT_ACQUIRE_SECONDS)?;
        Ok(Self {
            database_url: environment.require("DATABASE_URL")?,
            database_pool_size: environment.get_or("DATABASE_POOL_SIZE", DEFAULT_POOL_SIZE)?,
            database_acquire_timeout: Duration::from_secs(acquire_seconds.get().into()),
            http_address: environment.require("HTTP_ADDRESS")?,
            socket_address: environment.require("SOCKET_ADDRESS")?,
            metrics_address: environment.get_optional("METRICS_ADDRESS")?,
            public_url: environment.require("PUBLIC_URL")?,
            public_socket_url: environment.require("PUBLIC_SOCKET_URL")?,
            session_secret: environment.require("SESSION_SECRET")?,
            smtp_url: environment.require("SMTP_URL")?,
            mail_from: environment.require("MAIL_FROM")?,
            media_store_url: environment.require("MEDIA_STORE_URL")?,
            cors_allowed_origins: environment.get_list("CORS_ALLOWED_ORIGINS")?,
            trusted_proxies: environment.get_list("TRUSTED_PROXIES")?,
            http_worker_count: environment.get_optional("HTTP_WORKER_COUNT")?,
            write_limit_per_minute: environment
                .get_or("WRITE_LIMIT_PER_MINUTE", DEFAULT_WRITE_LIMIT)?,
            max_concurrent_requests: environment
                .get_or("MAX_CONCURRENT_REQUESTS", DEFAULT_MAX_REQUESTS)?,
            max_sockets: environment.get_or("MAX_SOCKETS", DEFAULT_MAX_SOCKETS)?,
            shutdown_timeout: Duration::from_secs(shutdown_seconds.into()),
            environment,
        })
    }
}
