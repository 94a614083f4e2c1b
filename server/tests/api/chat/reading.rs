use super::fixture::TestChat;
use crate::support::*;

#[tokio::test]
async fn unread_counts_exclude_own_hidden_and_system_messages() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    chat.hide_message(&chat.send_as_buyer("Spam").await).await;
    chat.seller.send_message(&chat.thread, "Hi").await;
    chat.seller
        .set_listing_status(&chat.listing, "reserved")
        .await;

    assert_eq!(chat.get_seller_thread().await["unreadCount"], 1);
    assert_eq!(chat.get_seller_unread_count().await, 1);
}

#[tokio::test]
async fn reading_leaves_later_messages_unread() {
    let chat = TestChat::spawn().await;
    for text in ["One", "Two", "Three"] {
        chat.send_as_buyer(text).await;
    }

    chat.read_as_seller(1).await;

    assert_eq!(chat.get_seller_unread_count().await, 2);
}

#[tokio::test]
async fn the_read_position_only_advances() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("One").await;
    chat.send_as_buyer("Two").await;
    chat.read_as_seller(2).await;

    assert_eq!(chat.read_as_seller(1).await, json!({ "readSequence": 2 }));
    assert_eq!(chat.get_seller_unread_count().await, 0);
}

#[tokio::test]
async fn the_read_position_stops_at_the_last_message() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("One").await;
    chat.read_as_seller(99).await;

    chat.send_as_buyer("Two").await;

    assert_eq!(chat.get_seller_unread_count().await, 1);
}

#[tokio::test]
async fn a_read_reaches_the_partner_and_the_readers_other_device() {
    let chat = TestChat::spawn().await;
    let mut partner_socket = chat.app.connect_socket(&chat.buyer).await;
    let other_device = chat.app.create_session(chat.seller.id).await;
    let mut device_socket = chat.app.connect_socket(&other_device).await;
    chat.send_as_buyer("Hello").await;
    partner_socket.wait_for_event("thread:update").await;
    device_socket.wait_for_event("thread:update").await;

    chat.read_as_seller(1).await;

    assert_eq!(
        partner_socket.wait_for_event("thread:update").await["partnerReadSequence"],
        1
    );
    assert_eq!(
        device_socket.wait_for_event("thread:update").await["unreadCount"],
        0
    );
}
