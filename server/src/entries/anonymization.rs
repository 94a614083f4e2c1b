use sqlx::PgConnection;
use uuid::Uuid;

use crate::claims::anonymize_winner;

/// Unlinks a deleted account from its entries, claims and reminders. Its tickets stay, so every
/// proof remains valid, and its unfulfilled prizes pass to the next rank.
///
/// `users.deleted_at` must already be committed, so that a concurrent draw excludes the account.
pub async fn anonymize_entrant(connection: &mut PgConnection, user_id: Uuid) -> anyhow::Result<()> {
    // Waits for draws and promotions that started before the account was deleted.
    sqlx::query!(
        "SELECT FROM events
         WHERE id IN (SELECT event_id FROM entries WHERE user_id = $1) AND closes_at <= now()
         ORDER BY id FOR UPDATE",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH deletion AS (DELETE FROM event_reminders WHERE user_id = $1)
         UPDATE entries SET user_id = NULL, mailbox_hash = NULL WHERE user_id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    anonymize_winner(connection, user_id).await
}
