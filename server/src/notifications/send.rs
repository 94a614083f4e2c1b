//! Writes notifications and arranges their delivery, in the sender's transaction.

use std::collections::{BTreeMap, HashMap};

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::remote_push::{self, PushJob};
use super::{NewNotification, live};

/// The primary key of a row of `notifications`.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub(super) struct RecipientKey {
    pub content_id: i64,
    pub user_id: Uuid,
}

/// Returns the columns of `keys`, for `unnest`.
pub(super) fn unzip_keys(keys: impl IntoIterator<Item = RecipientKey>) -> (Vec<i64>, Vec<Uuid>) {
    keys.into_iter()
        .map(|key| (key.content_id, key.user_id))
        .unzip()
}

/// The rows that one statement wrote for one content.
pub(super) struct WrittenRows {
    pub content_id: i64,
    pub user_ids: Vec<Uuid>,
    /// The subset of `user_ids` that has a push token.
    pub push_user_ids: Vec<Uuid>,
}

/// Notifies a few users once the transaction of `connection` commits.
pub async fn notify(
    connection: &mut PgConnection,
    notification: &NewNotification,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let entries: Vec<_> = user_ids
        .iter()
        .map(|&user_id| (notification, user_id))
        .collect();
    notify_each(connection, &entries).await
}

/// Like [`notify`] with a notification per user, in a constant number of statements.
pub async fn notify_each(
    connection: &mut PgConnection,
    entries: &[(&NewNotification, Uuid)],
) -> sqlx::Result<()> {
    if entries.is_empty() {
        return Ok(());
    }
    let notifications: Vec<_> = entries
        .iter()
        .map(|&(notification, _)| notification)
        .collect();
    let content_ids = upsert_contents(connection, &notifications).await?;
    let keys: Vec<_> = entries
        .iter()
        .map(|&(notification, user_id)| RecipientKey {
            content_id: content_ids[&notification.build_deduplication_key()],
            user_id,
        })
        .collect();
    let written_rows = insert_recipients(connection, keys).await?;
    live::publish_created(connection, &written_rows).await?;
    remote_push::enqueue_pushes(connection, &written_rows, PushJob).await
}

/// Returns the content ID of each deduplication key. Of equal keys, the last one is stored.
pub(super) async fn upsert_contents(
    connection: &mut PgConnection,
    notifications: &[&NewNotification],
) -> sqlx::Result<HashMap<String, i64>> {
    let contents: BTreeMap<String, &NewNotification> = notifications
        .iter()
        .map(|&notification| (notification.build_deduplication_key(), notification))
        .collect();
    let rows = sqlx::query!(
        "INSERT INTO notification_contents AS stored (
             deduplication_key, kind, message, target_type, target_id, source_type, source_id,
             actor_id, logo_id, thumbnail_id
         )
         SELECT entry.key, kind, message, target_type, target_id, source_type, source_id,
             actor_id, logo_id, thumbnail_id
         FROM jsonb_each($1) AS entry, jsonb_populate_record(NULL::notification_contents, entry.value)
         ORDER BY entry.key
         ON CONFLICT (deduplication_key) DO UPDATE
         SET message = excluded.message, source_type = excluded.source_type,
             source_id = excluded.source_id, logo_id = excluded.logo_id,
             thumbnail_id = excluded.thumbnail_id, last_sent_at = now(),
             -- The app alerts once per ID, and each chat message needs its own alert.
             public_id = CASE stored.kind WHEN 'chat' THEN excluded.public_id ELSE stored.public_id END
         RETURNING deduplication_key, id",
        Json(contents) as _,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.deduplication_key, row.id))
        .collect())
}

/// Writes the rows of `keys` that do not exist and whose user may receive the content.
pub(super) async fn insert_recipients(
    connection: &mut PgConnection,
    keys: Vec<RecipientKey>,
) -> sqlx::Result<Vec<WrittenRows>> {
    let (content_ids, user_ids) = unzip_keys(keys);
    sqlx::query_as!(
        WrittenRows,
        r#"WITH written AS (
               INSERT INTO notifications (content_id, user_id)
               SELECT DISTINCT recipient.content_id, recipient.user_id
               FROM unnest($1::bigint[], $2::uuid[]) AS recipient (content_id, user_id)
               JOIN notification_contents AS content ON content.id = recipient.content_id
               WHERE (content.actor_id IS NULL OR (
                       content.actor_id <> recipient.user_id
                       AND can_receive_from_actor(recipient.user_id, content.actor_id, content.kind)
                   ))
                   AND NOT EXISTS (
                       SELECT FROM disabled_notification_kinds AS disabled
                       WHERE disabled.user_id = recipient.user_id
                           AND disabled.kind = content.kind AND disabled.kind = 'new_collab'
                   )
                   AND NOT EXISTS (
                       SELECT FROM users
                       WHERE users.id = recipient.user_id
                           AND (status = 'suspended' OR deleted_at IS NOT NULL)
                           AND (content.kind <> 'moderation' OR deleted_at IS NOT NULL)
                   )
               ORDER BY recipient.content_id, recipient.user_id
               ON CONFLICT (content_id, user_id) DO UPDATE SET created_at = now(), read_at = NULL
               WHERE (SELECT kind FROM notification_contents WHERE id = excluded.content_id) = 'chat'
               RETURNING content_id, user_id
           )
           SELECT content_id, array_agg(user_id) AS "user_ids!",
               coalesce(array_agg(user_id) FILTER (
                   WHERE EXISTS (SELECT FROM push_tokens WHERE user_id = written.user_id)
               ), '{}') AS "push_user_ids!"
           FROM written
           GROUP BY content_id"#,
        &content_ids,
        &user_ids,
    )
    .fetch_all(connection)
    .await
}
