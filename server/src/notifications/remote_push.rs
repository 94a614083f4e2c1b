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
use crate::state::AppState;

const MAX_RECIPIENTS_PER_JOB: usize = 500;

#[derive(Serialize, Deserialize)]
pub(super) struct PushJob(pub Vec<RecipientKey>);

/// The pushes of a large fan-out. As a separate kind, they delay no [`PushJob`].
#[derive(Serialize, Deserialize)]
pub(super) struct BulkPushJob(pub Vec<RecipientKey>);

impl Job for PushJob {
    const KIND: &'static str = "send_pushes";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        send_pushes(&context.state, self.0).await
    }
}

impl Job for BulkPushJob {
    const KIND: &'static str = "send_bulk_pushes";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        send_pushes(&context.state, self.0).await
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

async fn send_pushes(state: &AppState, keys: Vec<RecipientKey>) -> anyhow::Result<()> {
    let Some(relay) = &state.push_relay else {
        return Ok(());
    };
    let messages = list_push_messages(&state.background_pool, keys).await?;
    let dead_tokens = relay.send_messages(&messages).await?;
    Ok(push::delete_dead_tokens(&state.background_pool, &dead_tokens).await?)
}

/// Groups the devices to alert by content, platform and language. It omits notifications older
/// than a day, which ends the retries during a long outage of the relay.
async fn list_push_messages(
    pool: &PgPool,
    keys: Vec<RecipientKey>,
) -> sqlx::Result<Vec<PushMessage>> {
    let (content_ids, user_ids) = unzip_keys(keys);
    let device_groups = sqlx::query!(
        r#"SELECT platform AS "platform: PushPlatform", language AS "language: Language",
               array_agg(token ORDER BY token) AS "tokens!",
               describe_notification((array_agg(notification))[1]) AS "notification!: Json<StoredNotification>"
           FROM unnest($1::bigint[], $2::uuid[]) AS recipient (content_id, user_id)
           JOIN push_tokens USING (user_id),
           find_unread_notification(recipient.content_id, recipient.user_id) AS notification
           WHERE notification.created_at > now() - interval '1 day'
               AND should_alert_session(push_tokens.session_id, notification)
           GROUP BY recipient.content_id, platform, language
           ORDER BY recipient.content_id, platform, language"#,
        &content_ids,
        &user_ids,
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
