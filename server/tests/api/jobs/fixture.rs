//! Jobs that record their progress in tables, and workers that run them.

use std::time::Duration;

use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use twofold_server::jobs::{self, Job, JobContext, JobRegistry};
use twofold_server::state::AppState;

use crate::support::*;

/// Inserts the numbers `next` to `last` into `results`, one per transaction.
#[derive(Serialize, Deserialize)]
pub struct InsertNumbers {
    pub next: i32,
    pub last: i32,
}

impl Job for InsertNumbers {
    const KIND: &'static str = "insert_numbers";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let pool = &context.state.background_pool;
        let build_query = |sql: &'static str| sqlx::query(sql).bind(self.next);
        build_query("INSERT INTO attempts VALUES ($1)")
            .execute(pool)
            .await?;
        while build_query("SELECT FROM pauses WHERE number = $1")
            .fetch_optional(pool)
            .await?
            .is_some()
        {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
        assert!(self.next >= 0, "next is negative");

        let mut transaction = pool.begin().await?;
        build_query("INSERT INTO results VALUES ($1)")
            .execute(&mut *transaction)
            .await?;
        if self.next == self.last {
            return context.complete(transaction).await;
        }
        context
            .continue_with(
                transaction,
                &Self {
                    next: self.next + 1,
                    ..self
                },
            )
            .await
    }
}

async fn insert_zero(state: Data<AppState>) -> anyhow::Result<()> {
    sqlx::query("INSERT INTO results VALUES (0)")
        .execute(&state.background_pool)
        .await?;
    Ok(())
}

pub fn build_registry() -> JobRegistry {
    let mut registry = JobRegistry::default();
    registry.add_job::<InsertNumbers>();
    registry.add_periodic_task("insert_zero", Duration::from_hours(1), insert_zero);
    registry
}

pub async fn spawn_workers(app: &TestApp) -> PeerServer {
    app.spawn_peer(async |state| jobs::start_workers(state, build_registry()).await)
        .await
}

pub async fn spawn_app_with_workers() -> (TestApp, PeerServer) {
    let app = TestApp::spawn().await;
    for table in ["attempts", "pauses", "results"] {
        app.execute_sql(format!("CREATE TABLE {table} (number integer)"))
            .await;
    }
    let workers = spawn_workers(&app).await;
    (app, workers)
}

pub async fn enqueue_job(app: &TestApp, job: &impl Job) {
    jobs::enqueue(&mut app.pool.acquire().await.unwrap(), job)
        .await
        .unwrap();
}

pub async fn list_numbers(app: &TestApp, table: &str) -> Vec<i32> {
    app.query_scalar(format!(
        "SELECT ARRAY(SELECT number FROM {table} ORDER BY number)"
    ))
    .await
}
