use actix_web::web::Data;
use sqlx::PgTransaction;
use uuid::Uuid;

use super::{Job, queries};
use crate::state::AppState;

/// One worker's claim on one job.
#[derive(Debug, Clone, Copy)]
pub(super) struct Lease {
    pub job_id: i64,
    pub id: Uuid,
}

#[derive(Debug, thiserror::Error)]
#[error("the job was cancelled, rescheduled or claimed by another worker")]
pub(super) struct LeaseLost;

/// The environment of one run of a job.
pub struct JobContext {
    /// Jobs query through `state.background_pool`.
    pub state: Data<AppState>,
    pub(super) lease: Lease,
}

impl JobContext {
    /// Deletes the job in `transaction` and commits. If this worker no longer holds the job,
    /// rolls back and returns an error, which the job propagates.
    pub async fn complete(&self, mut transaction: PgTransaction<'_>) -> anyhow::Result<()> {
        let holds_lease = queries::delete_job(&mut *transaction, self.lease).await?;
        anyhow::ensure!(holds_lease, LeaseLost);
        Ok(transaction.commit().await?)
    }

    /// Like [`Self::complete`], but queues the job again as `next`, behind the jobs that are due.
    pub async fn continue_with(
        &self,
        mut transaction: PgTransaction<'_>,
        next: &impl Job,
    ) -> anyhow::Result<()> {
        let holds_lease = queries::requeue_job(&mut transaction, self.lease, next).await?;
        anyhow::ensure!(holds_lease, LeaseLost);
        Ok(transaction.commit().await?)
    }

    /// Stores `remainder` as the job to retry. Call it before returning an error, so that the retry
    /// keeps its delay and skips the work that succeeded.
    pub async fn save_remainder(&self, remainder: &impl Job) -> anyhow::Result<()> {
        let pool = &self.state.background_pool;
        let holds_lease = queries::replace_job(pool, self.lease, remainder).await?;
        anyhow::ensure!(holds_lease, LeaseLost);
        Ok(())
    }
}
