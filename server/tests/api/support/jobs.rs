//! Control over the job queue. In tests the workers run and the scheduler does not.

use super::{TestApp, wait_until};

impl TestApp {
    /// Waits until no job is due or running, and asserts that none has failed.
    pub async fn drain_jobs(&self) {
        wait_until("no job is due", async || {
            self.count_rows("jobs WHERE run_at <= now()").await == 0
        })
        .await;
        let failures: Vec<String> = self
            .query_scalar(
                "SELECT ARRAY(SELECT kind || ': ' || last_error FROM jobs WHERE failure_count > 0)",
            )
            .await;
        assert!(failures.is_empty(), "jobs failed: {failures:#?}");
    }

    /// Waits until a job has failed and awaits its retry.
    pub async fn wait_for_job_failure(&self) {
        self.wait_for_row("jobs WHERE failure_count > 0").await;
    }

    /// Waits until `count_rows(source)` is positive.
    pub async fn wait_for_row(&self, source: &str) {
        wait_until(&format!("a row exists in {source}"), async || {
            self.count_rows(source).await > 0
        })
        .await;
    }

    /// Makes every scheduled job and every retry due, then drains the queue.
    pub async fn run_scheduled_jobs(&self) {
        wait_until("no job is running", async || {
            self.count_rows("jobs WHERE lease_id IS NOT NULL").await == 0
        })
        .await;
        self.execute_sql("UPDATE jobs SET run_at = now() WHERE run_at > now()")
            .await;
        self.drain_jobs().await;
    }

    /// Runs the periodic task `kind` once, then drains the queue.
    pub async fn run_periodic_task(&self, kind: &str) {
        self.execute_sql(format!("INSERT INTO jobs (kind) VALUES ('{kind}')"))
            .await;
        self.drain_jobs().await;
    }
}
