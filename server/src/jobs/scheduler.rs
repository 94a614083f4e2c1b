use std::time::Duration;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use super::{JobRegistry, queries};

const POLL_INTERVAL: Duration = Duration::from_secs(1);

/// Enqueues periodic tasks as they become due. Every process may run one.
pub struct Scheduler {
    pool: PgPool,
    kinds: Vec<&'static str>,
    interval_seconds: Vec<f64>,
}

impl Scheduler {
    pub fn new(pool: PgPool, registry: &JobRegistry) -> Self {
        let (kinds, interval_seconds) = registry
            .periodic_intervals
            .iter()
            .map(|(kind, interval)| (*kind, interval.as_secs_f64()))
            .unzip();
        Self {
            pool,
            kinds,
            interval_seconds,
        }
    }

    pub async fn run(self, shutdown: CancellationToken) {
        while !shutdown.is_cancelled() {
            if let Err(error) = self.enqueue_due_tasks().await {
                tracing::warn!(%error, "failed to enqueue periodic tasks");
            }
            shutdown
                .run_until_cancelled(tokio::time::sleep(POLL_INTERVAL))
                .await;
        }
    }

    pub async fn enqueue_due_tasks(&self) -> sqlx::Result<()> {
        queries::enqueue_due_periodic_tasks(&self.pool, &self.kinds, &self.interval_seconds).await
    }
}
