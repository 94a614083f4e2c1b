use futures_util::future::try_join_all;
use twofold_server::jobs::Scheduler;

use super::fixture::*;
use crate::support::*;

const END_INTERVAL: &str = "UPDATE periodic_tasks SET next_run_at = now()";

async fn poll_four_schedulers(app: &TestApp) {
    let scheduler = Scheduler::new(app.pool.clone(), &build_registry());
    try_join_all((0..4).map(|_| scheduler.enqueue_due_tasks()))
        .await
        .unwrap();
}

#[tokio::test]
async fn a_task_runs_once_per_interval_across_schedulers() {
    let (app, _workers) = spawn_app_with_workers().await;

    for _ in 0..2 {
        poll_four_schedulers(&app).await;
        app.drain_jobs().await;
    }

    assert_eq!(list_numbers(&app, "results").await, [0]);
}

#[tokio::test]
async fn a_task_runs_again_after_its_interval() {
    let (app, _workers) = spawn_app_with_workers().await;

    for _ in 0..2 {
        poll_four_schedulers(&app).await;
        app.drain_jobs().await;
        app.execute_sql(END_INTERVAL).await;
    }

    assert_eq!(list_numbers(&app, "results").await, [0, 0]);
}

#[tokio::test]
async fn an_unfinished_task_gets_no_second_job() {
    let app = TestApp::spawn().await;

    poll_four_schedulers(&app).await;
    app.execute_sql(END_INTERVAL).await;
    poll_four_schedulers(&app).await;

    assert_eq!(app.count_rows("jobs").await, 1);
}

#[tokio::test]
async fn every_task_of_the_server_succeeds_on_an_empty_database() {
    let app = TestApp::spawn_with(&[("SCHEDULER_ENABLED", "true")]).await;

    app.wait_for_row("periodic_tasks WHERE kind = 'delete_expired_images'")
        .await;

    app.drain_jobs().await;
}
