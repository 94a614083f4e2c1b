//! The notifications about threads.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::Message;
use crate::notifications::{NewNotification, NotificationKind, Template, notify_each};
use crate::visibility::TargetType;

const TEXT_RECEIVED: Template = Template {
    name: "chat_text",
    kind: NotificationKind::Chat,
    english: "**{actor}**: {text}",
    korean: "**{actor}**: {text}",
};

const PHOTO_RECEIVED: Template = Template {
    name: "chat_photo",
    kind: NotificationKind::Chat,
    english: "**{actor}** sent you a photo",
    korean: "**{actor}**님이 사진을 보냈어요",
};

/// Has no preview, so that the text is read only beside its safety notice.
const FLAGGED_TEXT_RECEIVED: Template = Template {
    name: "chat_flagged_text",
    kind: NotificationKind::Chat,
    english: "**{actor}** sent you a message",
    korean: "**{actor}**님이 메시지를 보냈어요",
};

const PARTNER_SUSPENDED: Template = Template {
    name: "chat_partner_suspended",
    kind: NotificationKind::Moderation,
    english: "The member you chatted with about **{title}** was suspended. Don't send them money or goods.",
    korean: "**{title}** 채팅 상대가 이용 정지됐어요. 돈이나 물건을 보내지 마세요.",
};

/// Notifies the recipient of each pair of a new message and its recipient's ID.
pub async fn notify_recipients(
    connection: &mut PgConnection,
    messages: &[(&Message, Uuid)],
) -> sqlx::Result<()> {
    let notifications = messages
        .iter()
        .filter_map(|&(message, recipient_id)| Some((build_notification(message)?, recipient_id)))
        .collect();
    send_notifications(connection, notifications).await
}

/// Warns the members who exchanged messages with `suspended_user_id` in the last 30 days.
pub async fn warn_recent_partners(
    connection: &mut PgConnection,
    suspended_user_id: Uuid,
) -> sqlx::Result<()> {
    let notifications = sqlx::query!(
        r#"SELECT threads.id, title, last_sequence, get_partner_id($1, threads) AS "partner_id!",
               is_blocked(threads.buyer_id, threads.seller_id) AS "is_blocked!"
           FROM threads
           JOIN listings ON listings.id = listing_id
           WHERE (threads.buyer_id = $1 OR threads.seller_id = $1) AND EXISTS (
               SELECT FROM messages
               WHERE thread_id = threads.id AND sender_id IS NOT NULL
                   AND messages.created_at > now() - interval '30 days'
           )"#,
        suspended_user_id,
    )
    .map(|thread| {
        // A block hides the thread, and with it every notification that targets it.
        let notification = if thread.is_blocked {
            NewNotification::new(&PARTNER_SUSPENDED, TargetType::User, thread.partner_id)
                .with_key(format!("{}:{}", thread.id, thread.last_sequence))
        } else {
            NewNotification::new(&PARTNER_SUSPENDED, TargetType::Thread, thread.id)
                .with_key(thread.last_sequence)
        };
        (
            notification.with_text("title", thread.title),
            thread.partner_id,
        )
    })
    .fetch_all(&mut *connection)
    .await?;
    send_notifications(connection, notifications).await
}

/// Returns `None` for a system message.
fn build_notification(message: &Message) -> Option<NewNotification> {
    let create = |template| NewNotification::new(template, TargetType::Thread, message.thread_id);
    let notification = match (&message.text, message.safety_notice) {
        (None, _) => create(&PHOTO_RECEIVED),
        (Some(_), Some(_)) => create(&FLAGGED_TEXT_RECEIVED),
        (Some(text), None) => create(&TEXT_RECEIVED).with_text("text", text),
    };
    Some(
        notification
            .with_actor(message.sender_id?)
            .with_source(TargetType::Message, message.id),
    )
}

async fn send_notifications(
    connection: &mut PgConnection,
    notifications: Vec<(NewNotification, Uuid)>,
) -> sqlx::Result<()> {
    let entries: Vec<_> = notifications
        .iter()
        .map(|(notification, user_id)| (notification, *user_id))
        .collect();
    notify_each(connection, &entries).await
}
