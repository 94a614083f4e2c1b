use twofold_server::chat::warn_recent_partners;

use super::fixture::TestChat;
use crate::support::*;

/// `interval` is relative to now. A future time keeps the notification recent on a slow machine.
async fn set_notification_time(chat: &TestChat, interval: &str) {
    let sql = format!("UPDATE threads SET seller_notified_at = now() + interval '{interval}'");
    chat.app.execute_sql(sql).await;
}

#[tokio::test]
async fn a_later_message_replaces_the_threads_notification() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    set_notification_time(&chat, "-6 seconds").await;

    chat.send_as_buyer("Still available?").await;

    assert_eq!(
        chat.seller.list_notification_bodies().await,
        ["yuna.k: Still available?"]
    );
    assert!(chat.buyer.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn a_burst_of_messages_shares_one_notification() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    set_notification_time(&chat, "1 hour").await;

    chat.send_as_buyer("Still available?").await;

    assert_eq!(
        chat.seller.list_notification_bodies().await,
        ["yuna.k: Hello"]
    );
}

#[tokio::test]
async fn reading_the_thread_reads_its_notification() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;

    chat.read_as_seller(1).await;

    assert!(chat.seller.list_all_items("/notifications").await[0]["readAt"].is_string());
}

#[tokio::test]
async fn the_first_message_after_a_read_notifies_at_once() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    set_notification_time(&chat, "1 hour").await;
    chat.read_as_seller(1).await;

    chat.buyer.send_photo(&chat.thread).await;

    let notifications = chat.seller.list_all_items("/notifications").await;
    assert_eq!(notifications[0]["body"], "yuna.k sent you a photo");
    assert_eq!(notifications[0]["readAt"], Value::Null);
}

#[tokio::test]
async fn a_notification_omits_text_that_has_a_safety_notice() {
    let chat = TestChat::spawn().await;

    chat.send_as_buyer("Pay at https://pay.example").await;

    assert_eq!(
        chat.seller.list_notification_bodies().await,
        ["yuna.k sent you a message"]
    );
}

#[tokio::test]
async fn hiding_a_message_hides_its_notification() {
    let chat = TestChat::spawn().await;

    chat.hide_message(&chat.send_as_buyer("Spam").await).await;

    assert!(chat.seller.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn a_suspension_warns_only_the_partners_of_the_last_30_days() {
    let chat = TestChat::spawn().await;
    let earlier_buyer = chat.app.create_member().await;
    earlier_buyer
        .send_message(&earlier_buyer.open_thread(&chat.listing).await, "Hello")
        .await;
    chat.app
        .execute_sql("UPDATE messages SET created_at = now() - interval '31 days'")
        .await;
    chat.send_as_buyer("Hello").await;
    chat.app.suspend_user(&chat.seller).await;

    warn_recent_partners(&mut chat.app.pool.acquire().await.unwrap(), chat.seller.id)
        .await
        .unwrap();

    assert_eq!(
        chat.buyer.list_notification_bodies().await,
        [
            "The member you chatted with about Tiger High was suspended. Don't send them money or goods."
        ]
    );
    assert!(earlier_buyer.list_notification_bodies().await.is_empty());
}
