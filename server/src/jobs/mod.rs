//! The outbox queue and the scheduler of periodic tasks. See docs/jobs.md.

mod context;
mod queries;
mod registry;
mod runner;
mod scheduler;

use actix_web::web::Data;
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::state::AppState;
use runner::JobRunner;

pub use context::JobContext;
pub use queries::{cancel, enqueue, schedule};
pub use registry::JobRegistry;
pub use scheduler::Scheduler;

/// Work that runs after the transaction that enqueued it has committed.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// The unique name under which jobs of this type are stored.
    const KIND: &'static str;

    /// Runs at least once, and again after each error. Writes committed through
    /// [`JobContext::complete`] or [`JobContext::continue_with`] happen exactly once.
    fn run(self, context: &JobContext) -> impl Future<Output = anyhow::Result<()>> + Send;
}

/// Starts the workers of `registry`, and its scheduler unless `SCHEDULER_ENABLED` is false.
pub async fn start_workers(state: &Data<AppState>, registry: JobRegistry) -> anyhow::Result<()> {
    if state.config.environment.get_or("SCHEDULER_ENABLED", true)? {
        let scheduler = Scheduler::new(state.background_pool.clone(), &registry);
        state.tasks.spawn(scheduler.run(state.shutdown.clone()));
    }
    let runner = JobRunner::connect(state.clone(), registry).await?;
    state.tasks.spawn(runner.run());
    Ok(())
}
