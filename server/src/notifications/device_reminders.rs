//! The queries on the reminders that a session's device has scheduled locally.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::models::DeviceReminderKey;

/// iOS keeps only the 64 earliest scheduled alerts of an app. The server alerts for later ones.
const MAX_REMINDERS_PER_SESSION: i64 = 50;

/// Stores the reminder, then deletes the session's past reminders and those beyond the limit.
pub(super) async fn save_reminder(
    pool: &PgPool,
    session_id: Uuid,
    key: &DeviceReminderKey,
    fires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "INSERT INTO device_reminders (session_id, kind, target_id, fires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (session_id, kind, target_id) DO UPDATE SET fires_at = $4",
        session_id,
        key.kind as _,
        key.target_id,
        fires_at,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM device_reminders
         WHERE session_id = $1 AND (kind, target_id) NOT IN (
             SELECT kind, target_id FROM device_reminders
             WHERE session_id = $1 AND fires_at > now() - interval '1 hour'
             ORDER BY fires_at LIMIT $2
         )",
        session_id,
        MAX_REMINDERS_PER_SESSION,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

pub(super) async fn delete_reminder(
    pool: &PgPool,
    session_id: Uuid,
    key: &DeviceReminderKey,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM device_reminders WHERE session_id = $1 AND kind = $2 AND target_id = $3",
        session_id,
        key.kind as _,
        key.target_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}
