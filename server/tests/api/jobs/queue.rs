use chrono::{TimeDelta, Utc};
use twofold_server::jobs;

use super::fixture::*;
use crate::support::*;

async fn enqueue_numbers(app: &TestApp, next: i32, last: i32) {
    enqueue_job(app, &InsertNumbers { next, last }).await;
}

async fn schedule_number(app: &TestApp, number: i32, unique_key: &str, delay_hours: i64) {
    let job = InsertNumbers {
        next: number,
        last: number,
    };
    let run_at = Utc::now() + TimeDelta::hours(delay_hours);
    let mut connection = app.pool.acquire().await.unwrap();
    jobs::schedule(&mut connection, &job, unique_key, run_at)
        .await
        .unwrap();
}

#[tokio::test]
async fn a_job_runs_only_if_its_transaction_commits() {
    let (app, _workers) = spawn_app_with_workers().await;

    let mut transaction = app.pool.begin().await.unwrap();
    jobs::enqueue(&mut transaction, &InsertNumbers { next: 1, last: 1 })
        .await
        .unwrap();
    transaction.rollback().await.unwrap();
    enqueue_numbers(&app, 2, 2).await;
    app.drain_jobs().await;

    assert_eq!(list_numbers(&app, "results").await, [2]);
}

#[tokio::test]
async fn two_processes_run_each_batch_once() {
    let (app, _workers) = spawn_app_with_workers().await;
    let _other_workers = spawn_workers(&app).await;

    for first in (1..60).step_by(3) {
        enqueue_numbers(&app, first, first + 2).await;
    }
    app.drain_jobs().await;

    assert_eq!(list_numbers(&app, "results").await, Vec::from_iter(1..=60));
}

#[tokio::test]
async fn a_scheduled_job_waits_for_its_time() {
    let (app, _workers) = spawn_app_with_workers().await;

    schedule_number(&app, 1, "future", 1).await;
    schedule_number(&app, 2, "past", -1).await;
    app.drain_jobs().await;

    assert_eq!(list_numbers(&app, "attempts").await, [2]);
}

#[tokio::test]
async fn scheduling_a_key_again_replaces_its_job() {
    let (app, _workers) = spawn_app_with_workers().await;

    schedule_number(&app, 1, "key", 1).await;
    schedule_number(&app, 2, "key", 2).await;
    app.run_scheduled_jobs().await;

    assert_eq!(list_numbers(&app, "results").await, [2]);
}

#[tokio::test]
async fn cancelling_removes_only_the_job_of_that_key() {
    let (app, _workers) = spawn_app_with_workers().await;
    schedule_number(&app, 1, "cancelled", 1).await;
    schedule_number(&app, 2, "retained", 1).await;

    let mut connection = app.pool.acquire().await.unwrap();
    jobs::cancel::<InsertNumbers>(&mut connection, "cancelled")
        .await
        .unwrap();
    app.run_scheduled_jobs().await;

    assert_eq!(list_numbers(&app, "results").await, [2]);
}

#[tokio::test]
async fn a_job_replaced_while_running_commits_nothing() {
    let (app, _workers) = spawn_app_with_workers().await;
    // A sequence shows an insert even when its transaction rolls back.
    app.execute_sql("ALTER TABLE results ADD id serial; INSERT INTO pauses VALUES (1)")
        .await;
    schedule_number(&app, 1, "key", -1).await;
    app.wait_for_row("attempts").await;

    schedule_number(&app, 2, "key", 1).await;
    app.execute_sql("DELETE FROM pauses").await;
    app.wait_for_row("results_id_seq WHERE is_called").await;
    app.execute_sql("BEGIN; LOCK TABLE results; COMMIT").await;
    app.run_scheduled_jobs().await;

    assert_eq!(list_numbers(&app, "results").await, [2]);
}

#[tokio::test]
async fn a_failed_batch_is_retried_from_its_cursor() {
    let (app, _workers) = spawn_app_with_workers().await;
    app.execute_sql("ALTER TABLE results ADD CONSTRAINT refuses_two CHECK (number <> 2)")
        .await;
    enqueue_numbers(&app, 1, 3).await;
    app.wait_for_row("jobs WHERE last_error LIKE '%refuses_two%'")
        .await;

    app.execute_sql("ALTER TABLE results DROP CONSTRAINT refuses_two")
        .await;
    app.wait_for_row("results WHERE number = 3").await;

    assert_eq!(list_numbers(&app, "results").await, [1, 2, 3]);
}

#[tokio::test]
async fn a_job_that_panics_stays_queued_after_any_number_of_failures() {
    let (app, _workers) = spawn_app_with_workers().await;

    app.execute_sql(
        r#"INSERT INTO jobs (kind, payload, failure_count)
           VALUES ('insert_numbers', '{"next": -1, "last": -1}', 1000)"#,
    )
    .await;
    app.wait_for_row("jobs WHERE failure_count = 1001").await;

    let error: String = app
        .query_scalar("SELECT last_error FROM jobs WHERE run_at > now()")
        .await;
    assert!(error.contains("next is negative"), "{error}");
}

#[tokio::test]
async fn a_killed_job_resumes_from_its_cursor() {
    let (app, workers) = spawn_app_with_workers().await;
    app.execute_sql("INSERT INTO pauses VALUES (3)").await;
    enqueue_numbers(&app, 1, 5).await;
    app.wait_for_row("attempts WHERE number = 3").await;

    drop(workers);
    let _new_workers = spawn_workers(&app).await;
    wait_until("the job resumes", async || {
        app.count_rows("attempts WHERE number = 3").await > 1
    })
    .await;
    app.execute_sql("DELETE FROM pauses").await;
    app.drain_jobs().await;

    assert_eq!(list_numbers(&app, "results").await, [1, 2, 3, 4, 5]);
}

#[tokio::test]
async fn a_slow_job_keeps_its_lease() {
    let (app, _workers) = spawn_app_with_workers().await;
    app.execute_sql("INSERT INTO pauses VALUES (1)").await;
    enqueue_numbers(&app, 1, 1).await;
    app.wait_for_row("attempts").await;

    app.execute_sql("CREATE TABLE first_lease AS SELECT lease_id, lease_expires_at FROM jobs")
        .await;

    app.wait_for_row(
        "jobs JOIN first_lease USING (lease_id)
         WHERE jobs.lease_expires_at > first_lease.lease_expires_at",
    )
    .await;
    assert_eq!(list_numbers(&app, "attempts").await, [1]);
}

#[tokio::test]
async fn a_small_job_finishes_before_large_jobs_of_its_kind() {
    let (app, _workers) = spawn_app_with_workers().await;
    for _ in 0..8 {
        enqueue_numbers(&app, 2, i32::MAX).await;
    }

    enqueue_numbers(&app, 1, 1).await;
    app.wait_for_row("results WHERE number = 1").await;

    assert_eq!(app.count_rows("jobs").await, 8);
}

#[tokio::test]
async fn blocked_jobs_delay_no_other_kind() {
    let (app, _workers) = spawn_app_with_workers().await;
    app.execute_sql("INSERT INTO pauses VALUES (1)").await;
    for _ in 0..20 {
        enqueue_numbers(&app, 1, 1).await;
    }

    app.execute_sql("INSERT INTO jobs (kind) VALUES ('insert_zero')")
        .await;
    app.wait_for_row("results").await;

    assert_eq!(list_numbers(&app, "results").await, [0]);
}
