//! Delivery to closed apps, through the push relay.

use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};

use super::models::StoredNotification;
use super::send::{RecipientKey, WrittenRows, unzip_keys};
use crate::jobs::{self, Job, JobContext};
use crate::language::Language;
use crate::push::{self, PushAlert, PushMessage, PushPlatform};

const MAX_RECIPIENTS_PER_JOB: usize = 500;

#[derive(Serialize, Deserialize)]
pub(super) struct PushJob(pub Vec<RecipientKey>);

/// The pushes of a large fan-out. As a separate kind, they delay no [`PushJob`].
#[derive(Serialize, Deserialize)]
pub(super) struct BulkPushJob(pub Vec<RecipientKey>);

/// The pushes for `tokens`, which the relay failed to reach.
#[derive(Serialize, Deserialize)]
pub(super) struct RetryPushJob {
    keys: Vec<RecipientKey>,
    tokens: Vec<String>,
}

impl Job for PushJob {
    const KIND: &'static str = "send_pushes";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        send_pushes(context, self.0, None).await
    }
}

impl Job for BulkPushJob {
    const KIND: &'static str = "send_bulk_pushes";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        send_pushes(context, self.0, None).await
    }
}

impl Job for RetryPushJob {
    const KIND: &'static str = "retry_pushes";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        send_pushes(context, self.keys, Some(&self.tokens)).await
    }
}

pub(super) async fn enqueue_pushes<J: Job>(
    connection: &mut PgConnection,
    written_rows: &[WrittenRows],
    build_job: fn(Vec<RecipientKey>) -> J,
) -> sqlx::Result<()> {
    let mut keys = Vec::new();
    for &WrittenRows {
        content_id,
        ref push_user_ids,
        ..
    } in written_rows
    {
        keys.extend(push_user_ids.iter().map(|&user_id| RecipientKey {
            content_id,
            user_id,
        }));
    }
    for chunk in keys.chunks(MAX_RECIPIENTS_PER_JOB) {
        jobs::enqueue(connection, &build_job(chunk.to_vec())).await?;
    }
    Ok(())
}

/// Pushes to the devices of the recipients `keys`: to all, or only to those of `selected_tokens`.
async fn send_pushes(
    context: &JobContext,
    keys: Vec<RecipientKey>,
    selected_tokens: Option<&[String]>,
) -> anyhow::Result<()> {
    let Some(relay) = &context.state.push_relay else {
        return Ok(());
    };
    let pool = &context.state.background_pool;
    let messages = list_push_messages(pool, &keys, selected_tokens).await?;
    let unreached = relay.send_messages(&messages).await?;
    push::delete_dead_tokens(pool, &unreached.dead).await?;
    if unreached.retryable.is_empty() {
        return Ok(());
    }
    let tokens = unreached.retryable;
    let token_count = tokens.len();
    context
        .save_remainder(&RetryPushJob { keys, tokens })
        .await?;
    anyhow::bail!("the push relay failed to reach {token_count} tokens")
}

/// Groups the devices to alert by content, platform and language. It omits notifications older
/// than a day, which ends the retries during a long outage of the relay.
async fn list_push_messages(
    pool: &PgPool,
    keys: &[RecipientKey],
    selected_tokens: Option<&[String]>,
) -> sqlx::Result<Vec<PushMessage>> {
    let (content_ids, user_ids) = unzip_keys(keys.iter().copied());
    let device_groups = sqlx::query!(
        r#"SELECT platform AS "platform: PushPlatform", language AS "language: Language",
               array_agg(token ORDER BY token) AS "tokens!",
               describe_notification((array_agg(notification))[1]) AS "notification!: Json<StoredNotification>"
           FROM unnest($1::bigint[], $2::uuid[]) AS recipient (content_id, user_id)
           JOIN push_tokens USING (user_id),
           find_unread_notification(recipient.content_id, recipient.user_id) AS notification
           WHERE notification.created_at > now() - interval '1 day'
               AND ($3::text[] IS NULL OR token = ANY ($3))
               AND should_alert_session(push_tokens.session_id, notification)
           GROUP BY recipient.content_id, platform, language
           ORDER BY recipient.content_id, platform, language"#,
        &content_ids,
        &user_ids,
        selected_tokens,
    )
    .fetch_all(pool)
    .await?;
    let mut messages = Vec::new();
    for group in device_groups {
        let reference = &group.notification.reference;
        if group.notification.message.cancels_reminders {
            messages.push(PushMessage {
                platform: group.platform,
                tokens: group.tokens.clone(),
                alert: None,
                data: json!({ "cancelledTargetId": reference.target_id }),
            });
        }
        messages.push(PushMessage {
            platform: group.platform,
            tokens: group.tokens,
            alert: Some(PushAlert {
                collapse_id: reference.id,
                body: group.notification.render(group.language).body,
            }),
            data: json!(reference),
        });
    }
    Ok(messages)
}
