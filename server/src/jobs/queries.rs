use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::Job;
use super::context::Lease;

pub(super) struct ClaimedJob {
    pub lease: Lease,
    pub kind: String,
    pub payload_json: String,
    pub failure_count: i32,
}

/// Queues `job` to run as soon as the transaction of `connection` commits.
pub async fn enqueue<J: Job>(connection: &mut PgConnection, job: &J) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO jobs (kind, payload) VALUES ($1, $2)",
        J::KIND,
        Json(job) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Queues `job` to run at `run_at`, replacing the job of the same kind and `unique_key`.
pub async fn schedule<J: Job>(
    connection: &mut PgConnection,
    job: &J,
    unique_key: impl ToString,
    run_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO jobs (kind, payload, unique_key, run_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (kind, unique_key) DO UPDATE
         SET payload = excluded.payload, run_at = excluded.run_at, failure_count = 0,
             last_error = NULL, lease_id = NULL, lease_expires_at = NULL",
        J::KIND,
        Json(job) as _,
        unique_key.to_string(),
        run_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the job of type `J` that was scheduled with `unique_key`, if there is one.
pub async fn cancel<J: Job>(
    connection: &mut PgConnection,
    unique_key: impl ToString,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM jobs WHERE kind = $1 AND unique_key = $2",
        J::KIND,
        unique_key.to_string(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leases the oldest due jobs: at most `limits[i]` of `kinds[i]`. Never takes over one of
/// `own_leases`, whose worker is alive even if a renewal was late.
pub(super) async fn claim_jobs(
    pool: &PgPool,
    kinds: &[&str],
    limits: &[i64],
    lease_duration: Duration,
    own_leases: &[Lease],
) -> sqlx::Result<Vec<ClaimedJob>> {
    let own_lease_ids: Vec<Uuid> = own_leases.iter().map(|lease| lease.id).collect();
    sqlx::query!(
        r#"UPDATE jobs
           SET lease_id = gen_random_uuid(), lease_expires_at = now() + make_interval(secs => $3)
           WHERE id = ANY (ARRAY(
               SELECT due.id
               FROM unnest($1::text[], $2::bigint[]) AS capacity (kind, job_limit),
               LATERAL (
                   SELECT id FROM jobs
                   WHERE kind = capacity.kind AND run_at <= now()
                       AND (lease_id IS NULL OR (lease_expires_at < now() AND lease_id <> ALL ($4)))
                   ORDER BY run_at, id
                   LIMIT capacity.job_limit
                   FOR UPDATE SKIP LOCKED
               ) AS due
           ))
           RETURNING id, lease_id AS "lease_id!", kind, payload::text AS "payload!", failure_count"#,
        kinds as _,
        limits,
        lease_duration.as_secs_f64(),
        &own_lease_ids,
    )
    .map(|row| ClaimedJob {
        lease: Lease { job_id: row.id, id: row.lease_id },
        kind: row.kind,
        payload_json: row.payload,
        failure_count: row.failure_count,
    })
    .fetch_all(pool)
    .await
}

/// Extends `leases`. Skips locked rows, which no other worker can claim either.
pub(super) async fn renew_leases(
    pool: &PgPool,
    leases: &[Lease],
    lease_duration: Duration,
) -> sqlx::Result<()> {
    let (job_ids, lease_ids): (Vec<i64>, Vec<Uuid>) =
        leases.iter().map(|lease| (lease.job_id, lease.id)).unzip();
    sqlx::query!(
        "UPDATE jobs SET lease_expires_at = now() + make_interval(secs => $3)
         WHERE id IN (
             SELECT id FROM jobs WHERE id = ANY ($1) AND lease_id = ANY ($2) FOR UPDATE SKIP LOCKED
         )",
        &job_ids,
        &lease_ids,
        lease_duration.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns whether `lease` was still held.
pub(super) async fn delete_job(executor: impl PgExecutor<'_>, lease: Lease) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM jobs WHERE id = $1 AND lease_id = $2",
        lease.job_id,
        lease.id
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns whether `lease` was still held.
pub(super) async fn requeue_job<J: Job>(
    connection: &mut PgConnection,
    lease: Lease,
    next: &J,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE jobs
         SET kind = $3, payload = $4, run_at = clock_timestamp(), failure_count = 0,
             last_error = NULL, lease_id = NULL, lease_expires_at = NULL
         WHERE id = $1 AND lease_id = $2",
        lease.job_id,
        lease.id,
        J::KIND,
        Json(next) as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns whether `lease` was still held.
pub(super) async fn replace_job<J: Job>(
    pool: &PgPool,
    lease: Lease,
    replacement: &J,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE jobs SET kind = $3, payload = $4 WHERE id = $1 AND lease_id = $2",
        lease.job_id,
        lease.id,
        J::KIND,
        Json(replacement) as _,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub(super) async fn record_failure(
    pool: &PgPool,
    lease: Lease,
    error_message: &str,
    retry_delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE jobs
         SET failure_count = failure_count + 1, last_error = $3,
             run_at = now() + make_interval(secs => $4), lease_id = NULL, lease_expires_at = NULL
         WHERE id = $1 AND lease_id = $2",
        lease.job_id,
        lease.id,
        error_message,
        retry_delay.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Enqueues each of `kinds` that is due or has never run, and advances it by its interval. A task
/// whose previous job still exists gets no second one; that job's retry delay ends instead.
pub(super) async fn enqueue_due_periodic_tasks(
    pool: &PgPool,
    kinds: &[&str],
    interval_seconds: &[f64],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH due AS (
             INSERT INTO periodic_tasks (kind, next_run_at)
             SELECT kind, now() + make_interval(secs => interval_seconds)
             FROM unnest($1::text[], $2::float8[]) AS task (kind, interval_seconds)
             WHERE kind NOT IN (SELECT kind FROM periodic_tasks WHERE next_run_at > now())
             ORDER BY kind
             ON CONFLICT (kind) DO UPDATE SET next_run_at = excluded.next_run_at
             WHERE periodic_tasks.next_run_at <= now()
             RETURNING kind
         )
         INSERT INTO jobs (kind, unique_key) SELECT kind, 'periodic' FROM due
         ON CONFLICT (kind, unique_key) DO UPDATE SET run_at = least(jobs.run_at, now())",
        kinds as _,
        interval_seconds,
    )
    .execute(pool)
    .await?;
    Ok(())
}
