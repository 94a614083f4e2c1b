//! Writes the messages of concurrent senders, and their notifications, in one transaction.

use std::collections::HashMap;

use anyhow::Context;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::announcements::notify_recipients;
use super::errors::{MESSAGE_EMPTY, PARTNER_UNAVAILABLE};
use super::models::{Message, NewMessage};
use super::safety::{SafetyNotice, detect_safety_notice};
use crate::batcher::PartitionedBatcher;
use crate::error::{ApiResult, NOT_FOUND};
use crate::media::{ImageField, replace_image};
use crate::validation::Text;

pub const MESSAGE_IMAGE: ImageField = ImageField::chat("message", "imageUrl");

pub struct MessageWriter(PartitionedBatcher<PendingMessage, ApiResult<Message>>);

/// Two messages with the same key are one message, sent twice.
#[derive(Clone, PartialEq, Eq, Hash)]
struct MessageKey {
    thread_id: Uuid,
    sender_id: Uuid,
    client_message_id: String,
}

struct PendingMessage {
    id: Uuid,
    key: MessageKey,
    text: Option<String>,
    image_id: Option<Uuid>,
    safety_notice: Option<SafetyNotice>,
}

impl MessageWriter {
    pub fn spawn(pool: PgPool) -> Self {
        Self(PartitionedBatcher::spawn(move |batch| {
            write_batch(pool.clone(), batch)
        }))
    }

    /// Returns after the message is committed. A resent message returns the stored one. `pool` is
    /// the caller's, and serves a message with an image.
    pub async fn write_message(
        &self,
        pool: &PgPool,
        sender_id: Uuid,
        request: NewMessage,
    ) -> ApiResult<Message> {
        let text = request.text.as_ref().and_then(Text::as_non_empty);
        let message = PendingMessage {
            id: Uuid::now_v7(),
            key: MessageKey {
                thread_id: request.thread_id,
                sender_id,
                client_message_id: request.client_message_id.into_string(),
            },
            text: text.map(str::to_owned),
            image_id: None,
            safety_notice: text.and_then(detect_safety_notice),
        };
        match request.image_url {
            Some(url) => write_with_image(pool, message, &url).await,
            None if text.is_some() => self.0.submit(message.key.thread_id, message).await?,
            None => Err(MESSAGE_EMPTY.with_field("text")),
        }
    }
}

/// Uses a transaction of its own, so that a refusal or a resend rolls back the attachment.
async fn write_with_image(
    pool: &PgPool,
    mut message: PendingMessage,
    url: &str,
) -> ApiResult<Message> {
    let (id, sender_id) = (message.id, message.key.sender_id);
    let mut transaction = pool.begin().await?;
    message.image_id =
        replace_image(&mut transaction, MESSAGE_IMAGE, id, sender_id, Some(url)).await?;
    let stored = store_messages(&mut transaction, &[message])
        .await?
        .remove(0)?;
    if stored.id == id {
        transaction.commit().await?;
    }
    Ok(stored)
}

async fn write_batch(
    pool: PgPool,
    batch: Vec<PendingMessage>,
) -> ApiResult<Vec<ApiResult<Message>>> {
    let mut transaction = pool.begin().await?;
    let results = store_messages(&mut transaction, &batch).await?;
    transaction.commit().await?;
    Ok(results)
}

/// Returns one result per message of `batch`, in order.
async fn store_messages(
    connection: &mut PgConnection,
    batch: &[PendingMessage],
) -> ApiResult<Vec<ApiResult<Message>>> {
    let threads = lock_threads(connection, batch).await?;
    let get_recipient = |key: &MessageKey| {
        let thread = threads.get(&key.thread_id).ok_or(NOT_FOUND)?;
        thread.get_recipient(key.sender_id)
    };
    let accepted: Vec<_> = batch
        .iter()
        .filter(|message| get_recipient(&message.key).is_ok())
        .collect();
    let stored_messages = insert_messages(connection, &accepted).await?;

    let mut notifications = Vec::new();
    let results = batch.iter().map(|pending| {
        let recipient = get_recipient(&pending.key)?;
        let stored = stored_messages
            .get(&pending.key)
            .context("an accepted message is neither inserted nor stored")?;
        if stored.id == pending.id && recipient.needs_notification {
            notifications.push((stored, recipient.id));
        }
        Ok(stored.clone())
    });
    let results = results.collect();
    notify_recipients(connection, &notifications).await?;
    Ok(results)
}

struct LockedThread {
    id: Uuid,
    buyer_id: Uuid,
    seller_id: Uuid,
    are_participants_active: bool,
    buyer_needs_notification: bool,
    seller_needs_notification: bool,
}

struct Recipient {
    id: Uuid,
    needs_notification: bool,
}

impl LockedThread {
    fn get_recipient(&self, sender_id: Uuid) -> ApiResult<Recipient> {
        let (id, needs_notification) = if sender_id == self.buyer_id {
            (self.seller_id, self.seller_needs_notification)
        } else if sender_id == self.seller_id {
            (self.buyer_id, self.buyer_needs_notification)
        } else {
            return Err(NOT_FOUND);
        };
        if !self.are_participants_active {
            return Err(PARTNER_UNAVAILABLE);
        }
        Ok(Recipient {
            id,
            needs_notification,
        })
    }
}

/// Locks in ID order, so that concurrent batches cannot deadlock. It omits threads across
/// a block.
async fn lock_threads(
    connection: &mut PgConnection,
    batch: &[PendingMessage],
) -> sqlx::Result<HashMap<Uuid, LockedThread>> {
    let thread_ids: Vec<Uuid> = batch.iter().map(|message| message.key.thread_id).collect();
    let threads = sqlx::query_as!(
        LockedThread,
        r#"SELECT id, buyer_id, seller_id,
               NOT EXISTS (
                   SELECT FROM users
                   WHERE users.id = ANY (ARRAY[buyer_id, seller_id])
                       AND (status = 'suspended' OR deleted_at IS NOT NULL)
               ) AS "are_participants_active!",
               is_chat_notification_due(buyer_notified_at) AS "buyer_needs_notification!",
               is_chat_notification_due(seller_notified_at) AS "seller_needs_notification!"
           FROM threads
           WHERE id = ANY ($1)
               AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = buyer_id AND other_id = seller_id)
           ORDER BY id
           FOR NO KEY UPDATE"#,
        &thread_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(threads
        .into_iter()
        .map(|thread| (thread.id, thread))
        .collect())
}

/// Inserts the messages whose key is new, and returns the stored message of every key. Resends are
/// removed before the numbering, because `ON CONFLICT DO NOTHING` would leave gaps.
async fn insert_messages(
    connection: &mut PgConnection,
    messages: &[&PendingMessage],
) -> sqlx::Result<HashMap<MessageKey, Message>> {
    let (thread_ids, sender_ids, client_message_ids): (Vec<_>, Vec<_>, Vec<_>) = messages
        .iter()
        .map(|PendingMessage { key, .. }| {
            (key.thread_id, key.sender_id, key.client_message_id.as_str())
        })
        .collect();
    let (ids, texts, image_ids, safety_notices): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = messages
        .iter()
        .map(|message| {
            (
                message.id,
                message.text.as_deref(),
                message.image_id,
                message.safety_notice,
            )
        })
        .collect();
    // LIMIT keeps the resend check an index lookup while the table outgrows its statistics.
    let rows = sqlx::query!(
        r#"WITH request AS (
               SELECT DISTINCT ON (thread_id, sender_id, client_message_id) sent.*, stored.message
               FROM unnest($1::uuid[], $2::uuid[], $3::text[], $4::uuid[], $5::text[], $6::uuid[], $7::safety_notice[])
                   WITH ORDINALITY AS sent (thread_id, sender_id, client_message_id, id, text, image_id, safety_notice, index)
               LEFT JOIN LATERAL (
                   SELECT describe_message_row(messages) AS message FROM messages
                   WHERE client_message_id = sent.client_message_id
                       AND thread_id = sent.thread_id AND sender_id = sent.sender_id
                   LIMIT 1
               ) AS stored ON true
               ORDER BY thread_id, sender_id, client_message_id, index
           ), inserted AS (
               INSERT INTO messages (id, thread_id, sender_id, client_message_id, text, image_id, safety_notice, sequence)
               SELECT id, thread_id, sender_id, client_message_id, text, image_id, safety_notice,
                   (SELECT last_sequence FROM threads WHERE id = thread_id)
                       + row_number() OVER (PARTITION BY thread_id ORDER BY index)
               FROM request
               WHERE message IS NULL
               RETURNING thread_id, sender_id, client_message_id, describe_message_row(messages) AS message
           )
           SELECT thread_id AS "thread_id!", sender_id AS "sender_id!",
               client_message_id AS "client_message_id!", message AS "message!: Json<Message>"
           FROM inserted
           UNION ALL
           SELECT thread_id, sender_id, client_message_id, message FROM request WHERE message IS NOT NULL"#,
        &thread_ids,
        &sender_ids,
        &client_message_ids as &[&str],
        &ids,
        &texts as &[Option<&str>],
        &image_ids as &[Option<Uuid>],
        &safety_notices as &[Option<SafetyNotice>],
    )
    .fetch_all(connection)
    .await?;
    let entries = rows.into_iter().map(|row| {
        let key = MessageKey {
            thread_id: row.thread_id,
            sender_id: row.sender_id,
            client_message_id: row.client_message_id,
        };
        (key, row.message.0)
    });
    Ok(entries.collect())
}
