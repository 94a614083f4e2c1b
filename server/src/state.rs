//! The infrastructure that handlers, socket events and jobs share.

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use uuid::Uuid;

use crate::capacity::Capacity;
use crate::config::Config;
use crate::mail::Mailer;
use crate::media::{MediaStore, UploadProcessor};
use crate::metrics::LatencyMetrics;
use crate::push::PushRelay;
use crate::rate_limit::{Quota, RateLimiter};
use crate::realtime::Realtime;
use crate::session::Sessions;
use crate::{database, storage};

pub struct AppState {
    pub config: Config,
    /// For HTTP handlers only: a connection closes with the Actix worker that opened it.
    pub pool: PgPool,
    /// For socket events, jobs and batchers, which run on the main runtime.
    pub background_pool: PgPool,
    pub sessions: Sessions,
    pub mailer: Mailer,
    pub media: MediaStore,
    pub uploads: UploadProcessor,
    pub realtime: Realtime,
    pub push_relay: Option<PushRelay>,
    /// Limits the writes of each user.
    pub write_limiter: RateLimiter<Uuid>,
    pub http_requests: Capacity,
    /// Counts socket events and handshakes, which thus keep working while HTTP is overloaded.
    pub socket_requests: Capacity,
    pub sockets: Capacity,
    pub latencies: LatencyMetrics,
    /// Cancelled after the HTTP server has stopped. Background tasks then return.
    pub shutdown: CancellationToken,
    /// Shutdown waits for the tasks spawned here.
    pub tasks: TaskTracker,
}

impl AppState {
    pub fn new(config: Config) -> anyhow::Result<Self> {
        let background_pool = database::create_pool(&config);
        let object_store = storage::open_store(&config.media_store_url, &config.environment)?;
        Ok(Self {
            pool: database::create_pool(&config),
            sessions: Sessions::new(&config.session_secret, background_pool.clone())?,
            mailer: Mailer::new(config.smtp_url.as_str(), config.mail_from.clone())?,
            media: MediaStore::new(object_store),
            uploads: UploadProcessor::new()?,
            realtime: Realtime::new(background_pool.clone()),
            push_relay: PushRelay::from_environment(&config.environment)?,
            write_limiter: RateLimiter::new(Quota::per_minute(config.write_limit_per_minute)),
            http_requests: Capacity::new(config.max_concurrent_requests),
            socket_requests: Capacity::new(config.max_concurrent_requests),
            sockets: Capacity::new(config.max_sockets),
            latencies: LatencyMetrics::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            background_pool,
            config,
        })
    }

    /// Runs `task` in the background, and cancels it at shutdown.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
