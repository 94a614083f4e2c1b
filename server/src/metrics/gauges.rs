//! The values that each scrape reads.

use std::sync::atomic::AtomicU64;
use std::time::Duration;

use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::{ConstGauge, Gauge};
use prometheus_client::registry::Registry;
use sqlx::PgPool;

use crate::state::AppState;

/// Lets a scrape return the process's own metrics while the database is down.
const QUERY_TIMEOUT: Duration = Duration::from_secs(3);

type Labels = Vec<(&'static str, String)>;

struct JobBacklog {
    kind: String,
    due_count: f64,
    failing_count: f64,
    oldest_age_seconds: f64,
}

pub fn register_load(registry: &mut Registry, state: &AppState) {
    let transports = [
        ("http", &state.http_requests),
        ("socket", &state.socket_requests),
    ];
    registry.register(
        "requests_in_flight",
        "Requests that count against MAX_CONCURRENT_REQUESTS",
        build_gauges(transports.map(|(transport, capacity)| {
            let labels = vec![("transport", transport.to_owned())];
            (labels, capacity.count_taken_permits() as f64)
        })),
    );
    registry.register(
        "sockets",
        "Connected sockets",
        ConstGauge::new(state.sockets.count_taken_permits() as f64),
    );
}

pub fn register_pools(registry: &mut Registry, state: &AppState) {
    let pools = [
        ("http", &state.pool),
        ("background", &state.background_pool),
    ];
    let connection_counts = pools.into_iter().flat_map(|(name, pool)| {
        let idle_count = pool.num_idle() as f64;
        let busy_count = (f64::from(pool.size()) - idle_count).max(0.0);
        [("idle", idle_count), ("busy", busy_count)].map(|(connection_state, count)| {
            let labels = vec![
                ("pool", name.to_owned()),
                ("state", connection_state.to_owned()),
            ];
            (labels, count)
        })
    });
    registry.register(
        "database_connections",
        "Open connections of each pool",
        build_gauges(connection_counts),
    );
    registry.register(
        "database_max_connections",
        "The size of each pool",
        ConstGauge::new(f64::from(state.config.database_pool_size.get())),
    );
}

pub async fn register_jobs(registry: &mut Registry, pool: &PgPool) {
    let backlogs = list_job_backlogs(pool)
        .await
        .inspect_err(|error| tracing::warn!(%error, "failed to read the job metrics"));
    registry.register(
        "database_up",
        "1 if the database answered this scrape",
        ConstGauge::new(f64::from(backlogs.is_ok())),
    );
    let backlogs = backlogs.unwrap_or_default();
    let build_job_gauges = |get_value: fn(&JobBacklog) -> f64| {
        let to_sample = |backlog| (build_job_labels(backlog), get_value(backlog));
        build_gauges(backlogs.iter().map(to_sample))
    };
    registry.register(
        "jobs_due",
        "Jobs whose run time has passed, running ones included",
        build_job_gauges(|backlog| backlog.due_count),
    );
    registry.register(
        "jobs_failing",
        "Jobs that have failed at least once",
        build_job_gauges(|backlog| backlog.failing_count),
    );
    registry.register(
        "job_oldest_age_seconds",
        "Time since the oldest due job became due",
        build_job_gauges(|backlog| backlog.oldest_age_seconds),
    );
}

async fn list_job_backlogs(pool: &PgPool) -> anyhow::Result<Vec<JobBacklog>> {
    let query = sqlx::query_as!(
        JobBacklog,
        r#"SELECT kind, count(*) FILTER (WHERE run_at <= now())::float8 AS "due_count!",
               count(*) FILTER (WHERE failure_count > 0)::float8 AS "failing_count!",
               greatest(date_part('epoch', now() - min(run_at)), 0) AS "oldest_age_seconds!"
           FROM jobs
           WHERE run_at <= now() OR failure_count > 0
           GROUP BY kind"#,
    );
    Ok(tokio::time::timeout(QUERY_TIMEOUT, query.fetch_all(pool)).await??)
}

fn build_job_labels(backlog: &JobBacklog) -> Labels {
    vec![("kind", backlog.kind.clone())]
}

fn build_gauges(
    samples: impl IntoIterator<Item = (Labels, f64)>,
) -> Family<Labels, Gauge<f64, AtomicU64>> {
    let gauges = Family::<Labels, Gauge<f64, AtomicU64>>::default();
    for (labels, value) in samples {
        gauges.get_or_create(&labels).set(value);
    }
    gauges
}
