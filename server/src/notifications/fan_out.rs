//! Notifies an audience of any size, one batch per transaction.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::remote_push::{self, BulkPushJob, PushJob};
use super::send::{self, RecipientKey};
use super::{NewNotification, live};
use crate::jobs::{self, Job, JobContext};

const BATCH_SIZE: usize = 5000;

/// A set of users that a feature defines, such as a brand's followers.
pub trait Audience: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// The unique kind of the job `FanOutJob<Self>`, which the feature registers.
    const JOB_KIND: &'static str;

    /// Returns the lowest `limit` distinct user IDs above `after_user_id`, in ascending order.
    fn list_user_ids(
        &self,
        connection: &mut PgConnection,
        after_user_id: Uuid,
        limit: i64,
    ) -> impl Future<Output = sqlx::Result<Vec<Uuid>>> + Send;
}

#[derive(Serialize, Deserialize)]
pub struct FanOutJob<A> {
    deduplication_key: String,
    audience: A,
}

/// Starts notifying `audience` once the transaction of `connection` commits. Called again with an
/// equal notification, it resumes a stopped fan-out and otherwise does nothing.
pub async fn start_fan_out(
    connection: &mut PgConnection,
    notification: &NewNotification,
    audience: impl Audience,
) -> sqlx::Result<()> {
    let deduplication_key = notification.build_deduplication_key();
    let result = sqlx::query!(
        "INSERT INTO notification_fan_outs AS fan_out (deduplication_key, target_id, template_name)
         VALUES ($1, $2, $3)
         ON CONFLICT (deduplication_key) DO UPDATE SET state = 'running' WHERE fan_out.state = 'stopped'",
        deduplication_key,
        notification.target_id,
        notification.template_name,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    send::upsert_contents(connection, &[notification]).await?;
    jobs::enqueue(
        connection,
        &FanOutJob {
            deduplication_key,
            audience,
        },
    )
    .await
}

/// Like [`start_fan_out`], but each call notifies those of `audience` who lack the notification.
pub async fn repeat_fan_out(
    connection: &mut PgConnection,
    notification: &NewNotification,
    audience: impl Audience,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM notification_fan_outs WHERE deduplication_key = $1",
        notification.build_deduplication_key(),
    )
    .execute(&mut *connection)
    .await?;
    start_fan_out(connection, notification, audience).await
}

/// Ends the fan-out of `notification`, so that the next [`start_fan_out`] notifies everyone again.
pub async fn reset_fan_out(
    connection: &mut PgConnection,
    notification: &NewNotification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM reset_fan_out($1)",
        notification.build_deduplication_key(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stops the running fan-outs about `target_id`, after the batch in progress.
pub async fn stop_fan_outs(connection: &mut PgConnection, target_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notification_fan_outs SET state = 'stopped' WHERE target_id = $1 AND state = 'running'",
        target_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

impl<A: Audience> Job for FanOutJob<A> {
    const KIND: &'static str = A::JOB_KIND;

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let key = &self.deduplication_key;
        let mut transaction = context.state.background_pool.begin().await?;
        let Some(progress) = lock_running_fan_out(&mut transaction, key).await? else {
            return Ok(());
        };
        let user_ids = self
            .audience
            .list_user_ids(&mut transaction, progress.last_user_id, BATCH_SIZE as i64)
            .await?;
        let is_finished = user_ids.len() < BATCH_SIZE;
        let notified_count = notify_batch(&mut transaction, progress.content_id, &user_ids).await?;
        save_progress(
            &mut transaction,
            key,
            user_ids.last().copied(),
            notified_count,
            is_finished,
        )
        .await?;
        if is_finished {
            context.complete(transaction).await
        } else {
            context.continue_with(transaction, &self).await
        }
    }
}

struct Progress {
    content_id: i64,
    last_user_id: Uuid,
}

async fn lock_running_fan_out(
    connection: &mut PgConnection,
    deduplication_key: &str,
) -> sqlx::Result<Option<Progress>> {
    sqlx::query_as!(
        Progress,
        "SELECT content.id AS content_id, fan_out.last_user_id
         FROM notification_fan_outs AS fan_out
         JOIN notification_contents AS content USING (deduplication_key)
         WHERE deduplication_key = $1 AND fan_out.state = 'running'
         FOR UPDATE OF fan_out FOR KEY SHARE OF content",
        deduplication_key,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the number of rows written.
async fn notify_batch(
    connection: &mut PgConnection,
    content_id: i64,
    user_ids: &[Uuid],
) -> sqlx::Result<usize> {
    let keys = user_ids
        .iter()
        .map(|&user_id| RecipientKey {
            content_id,
            user_id,
        })
        .collect();
    let written_rows = send::insert_recipients(connection, keys).await?;
    live::publish_created(connection, &written_rows).await?;
    if user_ids.len() < BATCH_SIZE {
        remote_push::enqueue_pushes(connection, &written_rows, PushJob).await?;
    } else {
        remote_push::enqueue_pushes(connection, &written_rows, BulkPushJob).await?;
    }
    Ok(written_rows.iter().map(|rows| rows.user_ids.len()).sum())
}

async fn save_progress(
    connection: &mut PgConnection,
    deduplication_key: &str,
    last_user_id: Option<Uuid>,
    notified_count: usize,
    is_finished: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notification_fan_outs
         SET last_user_id = coalesce($2, last_user_id), notified_count = notified_count + $3,
             state = CASE WHEN $4 THEN 'finished' ELSE state END
         WHERE deduplication_key = $1",
        deduplication_key,
        last_user_id,
        notified_count as i32,
        is_finished,
    )
    .execute(connection)
    .await?;
    Ok(())
}
