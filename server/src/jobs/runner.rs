use std::collections::HashMap;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use futures_util::future::BoxFuture;
use futures_util::{FutureExt, StreamExt};
use sqlx::PgPool;
use tokio::task::{self, JoinError, JoinSet};
use tokio::time::{self, MissedTickBehavior};
use tokio_util::task::AbortOnDropHandle;
use tracing::Instrument;

use super::context::{Lease, LeaseLost};
use super::queries::{self, ClaimedJob};
use super::{JobContext, JobRegistry};
use crate::pg_listener::{NotificationStream, listen_on_channels};
use crate::state::AppState;

/// Each kind has its own workers, so that a backlog of one kind delays no other.
const WORKERS_PER_KIND: usize = 4;
/// The longest time for which the job of a killed process stays unavailable.
const LEASE_DURATION: Duration = Duration::from_secs(4);
/// The interval of lease renewals, and of the search for jobs that became due without a `NOTIFY`.
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const JOB_TIMEOUT: Duration = Duration::from_mins(10);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(10);

struct RunningJob {
    kind: String,
    lease: Lease,
}

/// Claims due jobs and runs each in a task of its own.
pub struct JobRunner {
    state: Data<AppState>,
    registry: JobRegistry,
    notifications: NotificationStream,
    workers: JoinSet<()>,
    running_jobs: HashMap<task::Id, RunningJob>,
}

impl JobRunner {
    pub async fn connect(state: Data<AppState>, registry: JobRegistry) -> sqlx::Result<Self> {
        Ok(Self {
            notifications: listen_on_channels(&state.background_pool, &["job_due"]).await?,
            state,
            registry,
            workers: JoinSet::new(),
            running_jobs: HashMap::new(),
        })
    }

    /// Runs jobs until `state.shutdown`, then waits for the running ones.
    pub async fn run(mut self) {
        let shutdown = self.state.shutdown.clone();
        let mut poll_timer = time::interval(POLL_INTERVAL);
        poll_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
        while !(shutdown.is_cancelled() && self.workers.is_empty()) {
            tokio::select! {
                _ = self.notifications.next() => {}
                () = shutdown.cancelled(), if self.workers.is_empty() => {}
                Some(result) = self.workers.join_next_with_id() => self.remove_worker(result),
                _ = poll_timer.tick() => self.renew_leases().await,
            }
            // One claim serves every notification and finished worker so far.
            while self.notifications.next().now_or_never().is_some() {}
            while let Some(result) = self.workers.try_join_next_with_id() {
                self.remove_worker(result);
            }
            if !shutdown.is_cancelled() {
                self.start_due_jobs().await;
            }
        }
    }

    async fn start_due_jobs(&mut self) {
        let kinds: Vec<&str> = self.registry.handlers.keys().copied().collect();
        let limits: Vec<i64> = kinds
            .iter()
            .map(|kind| self.count_idle_workers(kind))
            .collect();
        let (pool, leases) = (&self.state.background_pool, self.list_leases());
        match queries::claim_jobs(pool, &kinds, &limits, LEASE_DURATION, &leases).await {
            Ok(jobs) => jobs.into_iter().for_each(|job| self.start_worker(job)),
            Err(error) => tracing::warn!(%error, "failed to claim jobs"),
        }
    }

    fn count_idle_workers(&self, kind: &str) -> i64 {
        let running_count = self
            .running_jobs
            .values()
            .filter(|job| job.kind == kind)
            .count();
        (WORKERS_PER_KIND - running_count) as i64
    }

    fn start_worker(&mut self, job: ClaimedJob) {
        let ClaimedJob {
            lease,
            kind,
            payload_json,
            failure_count,
        } = job;
        let context = JobContext {
            state: self.state.clone(),
            lease,
        };
        let attempt = self.registry.handlers[kind.as_str()](context, payload_json);
        let worker = run_attempt(
            self.state.background_pool.clone(),
            attempt,
            lease,
            failure_count,
        )
        .instrument(tracing::info_span!("job", kind, id = lease.job_id));
        let task_id = self.workers.spawn(worker).id();
        self.running_jobs
            .insert(task_id, RunningJob { kind, lease });
    }

    fn remove_worker(&mut self, result: Result<(task::Id, ()), JoinError>) {
        let task_id = result.map_or_else(|error| error.id(), |(task_id, ())| task_id);
        self.running_jobs.remove(&task_id);
    }

    fn list_leases(&self) -> Vec<Lease> {
        self.running_jobs.values().map(|job| job.lease).collect()
    }

    async fn renew_leases(&mut self) {
        let leases = self.list_leases();
        if !leases.is_empty()
            && let Err(error) =
                queries::renew_leases(&self.state.background_pool, &leases, LEASE_DURATION).await
        {
            tracing::warn!(%error, "failed to renew job leases");
        }
    }
}

/// Runs `attempt`, then deletes its job or schedules the retry. If that write fails, the lease
/// expires and the job runs again.
async fn run_attempt(
    pool: PgPool,
    attempt: BoxFuture<'static, anyhow::Result<()>>,
    lease: Lease,
    failure_count: i32,
) {
    let write_result = match run_isolated(attempt).await {
        Ok(()) => queries::delete_job(&pool, lease).await.map(drop),
        Err(error) if error.is::<LeaseLost>() => Ok(()),
        Err(error) => {
            let retry_delay = compute_retry_delay(failure_count.unsigned_abs());
            let error = format!("{error:#}");
            tracing::error!(error, ?retry_delay, "job failed");
            queries::record_failure(&pool, lease, &error, retry_delay).await
        }
    };
    if let Err(error) = write_result {
        tracing::warn!(%error, "failed to store the job's result");
    }
}

/// Runs `attempt` in its own task, so that a panic or a timeout is an ordinary failure.
async fn run_isolated(attempt: BoxFuture<'static, anyhow::Result<()>>) -> anyhow::Result<()> {
    let task = AbortOnDropHandle::new(tokio::spawn(attempt.in_current_span()));
    time::timeout(JOB_TIMEOUT, task)
        .await
        .with_context(|| format!("the job exceeded its timeout of {JOB_TIMEOUT:?}"))??
}

fn compute_retry_delay(previous_failure_count: u32) -> Duration {
    Duration::from_secs(2_u64.saturating_pow(previous_failure_count)).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::compute_retry_delay;

    #[test]
    fn retry_delay_doubles_up_to_ten_minutes() {
        let delays = [0, 1, 2, 9, 10, 5000].map(|count| compute_retry_delay(count).as_secs());

        assert_eq!(delays, [1, 2, 4, 512, 600, 600]);
    }
}
