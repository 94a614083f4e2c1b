use super::fixture::TestChat;
use crate::support::*;

async fn assert_thread_is_invisible(chat: &TestChat, user: &TestUser, socket: &mut TestSocket) {
    let path = format_thread_path(&chat.thread);
    user.get(&path).await.expect_error(404, "not_found");
    user.get(path + "/messages")
        .await
        .expect_error(404, "not_found");
    let list_path = format!("/threads?listingId={}", chat.listing.get_id());
    assert!(user.get(list_path).await.expect_items().is_empty());
    let payload = build_message(&chat.thread, json!({ "text": "Hello", "sequence": 1 }));
    for event in ["thread:join", "message:send", "message:read"] {
        let reply = socket.emit(event, payload.clone()).await;
        assert_eq!(reply["error"]["code"], "not_found", "{event}");
    }
}

#[tokio::test]
async fn an_outsider_can_neither_read_nor_write_a_thread() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    let outsider = chat.app.create_admin().await;
    let mut socket = chat.app.connect_socket(&outsider).await;

    assert_thread_is_invisible(&chat, &outsider, &mut socket).await;
}

#[tokio::test]
async fn an_outsider_receives_no_message_after_trying_to_join() {
    let chat = TestChat::spawn().await;
    let outsider = chat.app.create_member().await;
    let mut socket = chat.app.connect_socket(&outsider).await;
    socket
        .emit("thread:join", json!({ "threadId": chat.thread["id"] }))
        .await;

    chat.send_as_buyer("Private").await;

    outsider
        .send_message(&outsider.open_thread(&chat.listing).await, "Own")
        .await;
    assert_eq!(socket.wait_for_event("message:new").await["text"], "Own");
}

#[tokio::test]
async fn only_the_participants_read_a_photo() {
    let chat = TestChat::spawn().await;
    let outsider = chat.app.create_member().await;

    let message = chat.buyer.send_photo(&chat.thread).await;

    for field in ["url", "thumbnailUrl"] {
        let url = message["image"].get_string(field);
        chat.seller.get(&url).await.expect_status(200);
        outsider.get(&url).await.expect_status(404);
    }
}

#[tokio::test]
async fn a_block_hides_the_thread_from_both_connected_participants() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    let mut buyer_socket = chat.app.connect_socket(&chat.buyer).await;
    let mut seller_socket = chat.app.connect_socket(&chat.seller).await;

    chat.app.insert_block(&chat.seller, &chat.buyer).await;

    assert_thread_is_invisible(&chat, &chat.buyer, &mut buyer_socket).await;
    assert_thread_is_invisible(&chat, &chat.seller, &mut seller_socket).await;
    assert_eq!(chat.get_seller_unread_count().await, 0);
    assert!(chat.seller.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn a_blocked_member_cannot_start_a_thread() {
    let chat = TestChat::spawn().await;
    let blocked = chat.app.create_member().await;
    chat.app.insert_block(&chat.seller, &blocked).await;

    let response = blocked.post_thread(&chat.listing).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn unblocking_restores_the_thread() {
    let chat = TestChat::spawn().await;
    let message = chat.send_as_buyer("Hello").await;
    chat.app.insert_block(&chat.seller, &chat.buyer).await;

    chat.app.execute_sql("DELETE FROM blocks").await;

    assert_eq!(chat.seller.list_messages(&chat.thread).await, [message]);
}

#[tokio::test]
async fn only_its_sender_receives_the_content_of_a_hidden_message() {
    let chat = TestChat::spawn().await;
    let message = chat.buyer.send_photo(&chat.thread).await;

    chat.hide_message(&message).await;

    let received = chat.seller.list_messages(&chat.thread).await.remove(0);
    assert_eq!(received["isHidden"], true);
    assert_eq!(received["image"], Value::Null);
    chat.seller
        .get(message["image"].get_string("url"))
        .await
        .expect_status(404);
    assert_eq!(
        chat.buyer.list_messages(&chat.thread).await[0]["image"],
        message["image"]
    );
}

#[tokio::test]
async fn a_suspended_partner_and_their_messages_are_invisible() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;

    chat.app.suspend_user(&chat.buyer).await;

    let thread = chat.get_seller_thread().await;
    assert_eq!(thread["partnerStatus"], "suspended");
    assert_eq!(thread["partner"], Value::Null);
    assert_eq!(thread["lastMessage"]["text"], Value::Null);
    assert_eq!(thread["unreadCount"], 0);
}

#[tokio::test]
async fn the_text_of_a_deleted_partner_stays_without_their_name() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;

    chat.app
        .update_user(&chat.buyer, "deleted_at = now()")
        .await;

    let thread = chat.get_seller_thread().await;
    assert_eq!(thread["partnerStatus"], "deleted");
    assert_eq!(thread["partner"], Value::Null);
    assert_eq!(thread["lastMessage"]["text"], "Hello");
}

#[tokio::test]
async fn refuses_a_message_to_a_suspended_or_deleted_partner() {
    let chat = TestChat::spawn().await;

    for assignments in [
        "status = 'suspended'",
        "status = 'active', deleted_at = now()",
    ] {
        chat.app.update_user(&chat.buyer, assignments).await;

        chat.seller
            .post("/messages", chat.build_text("Hello"))
            .await
            .expect_error(409, "partner_unavailable");
    }
}
