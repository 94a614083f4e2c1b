use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use twofold_server::config::Config;
use twofold_server::jobs::{JobRegistry, start_workers};
use twofold_server::notifications::{Audience, FanOutJob};
use twofold_server::state::AppState;

use super::*;

/// More than two batches.
const LARGE_AUDIENCE_SIZE: i64 = 10_500;

/// The users whose `bio` is this text.
#[derive(Serialize, Deserialize)]
struct UsersWithBio(String);

impl Audience for UsersWithBio {
    const JOB_KIND: &'static str = "notify_users_with_bio";

    async fn list_user_ids(
        &self,
        connection: &mut PgConnection,
        after_user_id: Uuid,
        limit: i64,
    ) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar("SELECT id FROM users WHERE bio = $1 AND id > $2 ORDER BY id LIMIT $3")
            .bind(&self.0)
            .bind(after_user_id)
            .bind(limit)
            .fetch_all(connection)
            .await
    }
}

struct Fixture {
    app: TestApp,
    /// The target of every fan-out, and the only user of the audience `small`.
    member: TestUser,
}

impl Fixture {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let member = app.create_member().await;
        app.update_user(&member, "bio = 'small'").await;
        Self { app, member }
    }

    async fn start_fan_out(&self, audience_name: &str) {
        let notification = build_notification(&NEW_COLLAB, &self.member, audience_name);
        let audience = UsersWithBio(audience_name.to_owned());
        let mut transaction = self.app.pool.begin().await.unwrap();
        notifications::start_fan_out(&mut transaction, &notification, audience)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }

    async fn start_large_fan_out(&self) {
        let sql = format!(
            "INSERT INTO users (bio) SELECT 'large' FROM generate_series(1, {LARGE_AUDIENCE_SIZE})"
        );
        self.app.execute_sql(sql).await;
        self.start_fan_out("large").await;
    }

    /// Runs a worker for the test's audience, as a second server process would, until the SQL
    /// `condition` holds.
    async fn run_worker_until(&self, condition: &str) {
        let mut registry = JobRegistry::default();
        registry.add_job::<FanOutJob<UsersWithBio>>();
        let config = Config::read(self.app.state.config.environment.clone()).unwrap();
        let state = Data::new(AppState::new(config).unwrap());
        start_workers(&state, registry).await.unwrap();
        wait_until(condition, async || {
            self.app.query_scalar(format!("SELECT {condition}")).await
        })
        .await;
        state.shutdown.cancel();
        state.tasks.close();
        state.tasks.wait().await;
        state.background_pool.close().await;
    }

    async fn run_worker(&self) {
        self.run_worker_until("NOT EXISTS (SELECT FROM jobs)").await;
    }

    /// Commits the first batch of the large fan-out; the second fails after writing its rows.
    async fn interrupt_large_fan_out(&self) {
        self.app.execute_sql("ALTER TABLE notification_fan_outs ADD CONSTRAINT fault CHECK (notified_count <= 5000)").await;
        self.start_large_fan_out().await;
        self.run_worker_until("EXISTS (SELECT FROM jobs WHERE failure_count > 0)")
            .await;
        self.app
            .execute_sql("ALTER TABLE notification_fan_outs DROP CONSTRAINT fault")
            .await;
    }

    async fn stop_fan_outs(&self) {
        let mut connection = self.app.pool.acquire().await.unwrap();
        notifications::stop_fan_outs(&mut connection, self.member.id)
            .await
            .unwrap();
    }

    /// Returns the number of rows and the recorded notified count.
    async fn get_counts(&self) -> [i64; 2] {
        let sql = format!(
            "SELECT count_notified_users('{}', 'test_new_collab')::bigint",
            self.member.id
        );
        [
            self.app.count_rows("notifications").await,
            self.app.query_scalar(sql).await,
        ]
    }
}

#[tokio::test]
async fn a_fan_out_notifies_every_user_of_a_large_audience() {
    let fixture = Fixture::spawn().await;

    fixture.start_large_fan_out().await;
    fixture.run_worker().await;

    assert_eq!(fixture.get_counts().await, [10_500, 10_500]);
}

#[tokio::test]
async fn a_failed_batch_loses_and_repeats_nothing() {
    let fixture = Fixture::spawn().await;
    fixture.interrupt_large_fan_out().await;

    fixture.run_worker().await;

    assert_eq!(fixture.get_counts().await, [10_500, 10_500]);
}

#[tokio::test]
async fn a_stopped_fan_out_writes_nothing_until_it_is_started_again() {
    let fixture = Fixture::spawn().await;
    fixture.interrupt_large_fan_out().await;

    fixture.stop_fan_outs().await;
    fixture.run_worker().await;
    assert_eq!(fixture.get_counts().await, [5000, 5000]);

    fixture.start_fan_out("large").await;
    fixture.run_worker().await;
    assert_eq!(fixture.get_counts().await, [10_500, 10_500]);
}

#[tokio::test]
async fn a_finished_fan_out_does_not_run_again_even_after_expiry() {
    let fixture = Fixture::spawn().await;
    fixture.start_fan_out("small").await;
    fixture.run_worker().await;
    fixture
        .app
        .execute_sql("UPDATE notification_contents SET last_sent_at = now() - interval '91 days'")
        .await;
    fixture
        .app
        .run_periodic_task("delete_expired_notifications")
        .await;

    fixture.start_fan_out("small").await;
    fixture.run_worker().await;

    assert_eq!(fixture.get_counts().await, [0, 1]);
}

#[tokio::test]
async fn the_notified_count_omits_users_who_disabled_new_collab() {
    let fixture = Fixture::spawn().await;
    set_preference(&fixture.member, "new_collab", false).await;

    fixture.start_fan_out("small").await;
    fixture.run_worker().await;

    assert_eq!(fixture.get_counts().await, [0, 0]);
}

#[tokio::test]
async fn a_connected_user_of_a_large_audience_is_alerted() {
    let fixture = Fixture::spawn().await;
    fixture
        .app
        .update_user(&fixture.member, "bio = 'large'")
        .await;
    let mut socket = fixture.app.connect_socket(&fixture.member).await;

    fixture.start_large_fan_out().await;
    fixture.run_worker().await;

    assert_eq!(
        socket.wait_for_event("notification:new").await["body"],
        "large"
    );
}

#[tokio::test]
async fn a_small_fan_out_finishes_while_a_large_one_is_blocked() {
    let fixture = Fixture::spawn().await;
    fixture.start_large_fan_out().await;
    let mut lock = fixture.app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM notification_fan_outs FOR UPDATE")
        .execute(&mut *lock)
        .await
        .unwrap();
    let mut socket = fixture.app.connect_socket(&fixture.member).await;

    fixture.start_fan_out("small").await;

    tokio::join!(fixture.run_worker(), async {
        assert_eq!(
            socket.wait_for_event("notification:new").await["body"],
            "small"
        );
        lock.rollback().await.unwrap();
    });
}
