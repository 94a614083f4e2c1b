use super::fixture::{TestChat, collect_sequences};
use crate::support::*;

#[tokio::test]
async fn both_participants_receive_the_acknowledged_message() {
    let chat = TestChat::spawn().await;
    let mut seller_socket = chat.app.connect_socket(&chat.seller).await;
    let mut other_buyer_socket = chat.app.connect_socket(&chat.buyer).await;

    let message = chat
        .emit_as(&chat.buyer, "message:send", chat.build_text(" 안녕하세요 "))
        .await;

    assert_eq!(message["text"], "안녕하세요");
    assert_eq!(message["sequence"], 1);
    assert_eq!(seller_socket.wait_for_event("message:new").await, message);
    assert_eq!(
        other_buyer_socket.wait_for_event("message:new").await,
        message
    );
    assert_eq!(chat.seller.list_messages(&chat.thread).await, [message]);
}

#[tokio::test]
async fn the_recipient_receives_the_updated_thread() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.seller).await;

    chat.send_as_buyer("Hello").await;

    let thread = socket.wait_for_event("thread:update").await;
    assert_eq!(thread["unreadCount"], 1);
    assert_eq!(thread["partner"]["nickname"], "yuna.k");
}

#[tokio::test]
async fn joining_returns_the_last_sequence() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;

    let reply = chat
        .emit_as(
            &chat.seller,
            "thread:join",
            json!({ "threadId": chat.thread["id"] }),
        )
        .await;

    assert_eq!(reply, json!({ "lastSequence": 1 }));
}

#[tokio::test]
async fn a_resend_returns_the_first_message_and_emits_nothing() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.buyer).await;
    let payload = chat.build_text("Hello");
    let first = socket.emit("message:send", payload.clone()).await;

    let resent = socket.emit("message:send", payload).await;

    chat.send_as_buyer("Next").await;
    assert_eq!(resent, first);
    assert_eq!(socket.wait_for_event("message:new").await["sequence"], 1);
    assert_eq!(socket.wait_for_event("message:new").await["sequence"], 2);
}

#[tokio::test]
async fn concurrent_messages_and_resends_leave_no_gap() {
    let chat = TestChat::spawn().await;
    let requests = (0..15).flat_map(|_| {
        let payload = chat.build_text("Hello");
        [&chat.buyer, &chat.buyer, &chat.seller].map(|user| user.post("/messages", payload.clone()))
    });

    let responses = send_concurrently(requests).await;

    assert!(responses.iter().all(|response| response.status == 201));
    let messages = chat.buyer.list_messages(&chat.thread).await;
    assert_eq!(collect_sequences(&messages), Vec::from_iter(1..=30));
}

#[tokio::test]
async fn a_resend_with_other_text_returns_the_first_message() {
    let chat = TestChat::spawn().await;
    let payload = chat.build_text("Hello");
    let first = chat
        .buyer
        .post("/messages", payload.clone())
        .await
        .expect_status(201);

    let resent = chat
        .buyer
        .post(
            "/messages",
            merge_fields(payload, json!({ "text": "Other" })),
        )
        .await;

    assert_eq!(resent.expect_status(201), first);
}

#[tokio::test]
async fn a_refused_message_does_not_fail_concurrent_ones() {
    let chat = TestChat::spawn().await;
    let outsider = chat.app.create_member().await;
    let senders = [&chat.buyer, &outsider, &chat.seller, &outsider];

    let responses =
        send_concurrently(senders.map(|user| user.post("/messages", chat.build_text("Hello"))))
            .await;

    let statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    assert_eq!(statuses, [201, 404, 201, 404]);
}

#[tokio::test]
async fn a_failed_commit_is_neither_acknowledged_nor_emitted() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.buyer).await;
    chat.app
        .execute_sql(
            "CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'commit failed'; END $$;
             CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON messages INITIALLY DEFERRED
                 FOR EACH ROW WHEN (NEW.text = 'Lost') EXECUTE FUNCTION raise_error()",
        )
        .await;

    let reply = socket.emit("message:send", chat.build_text("Lost")).await;

    let stored = chat.send_as_buyer("Stored").await;
    assert_eq!(reply["error"]["code"], "internal_error");
    assert_eq!(stored["sequence"], 1);
    assert_eq!(socket.wait_for_event("message:new").await, stored);
}

#[tokio::test]
async fn refuses_blank_overlong_and_nul_text() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.buyer).await;

    for text in [" \n", &"가".repeat(1001), "a\0b"] {
        let reply = socket.emit("message:send", chat.build_text(text)).await;

        assert!(reply["error"]["fieldErrors"]["text"].is_string(), "{reply}");
    }
}

#[tokio::test]
async fn delivers_a_message_of_1000_emoji() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.seller).await;
    let text = "👨‍👩‍👧‍👦".repeat(1000);

    chat.emit_as(&chat.buyer, "message:send", chat.build_text(&text))
        .await;

    assert_eq!(socket.wait_for_event("message:new").await["text"], text);
}

#[tokio::test]
async fn a_resent_photo_is_stored_and_attached_once() {
    let chat = TestChat::spawn().await;
    let payload = build_message(
        &chat.thread,
        json!({ "imageUrl": chat.buyer.upload_chat_image().await }),
    );
    let first = chat
        .emit_as(&chat.buyer, "message:send", payload.clone())
        .await;

    let resent = chat.emit_as(&chat.buyer, "message:send", payload).await;

    assert_eq!(resent, first);
    assert_eq!(
        chat.app
            .count_rows("image_attachments WHERE owner_type = 'message'")
            .await,
        1
    );
}

#[tokio::test]
async fn refuses_a_public_image_and_another_members_upload() {
    let chat = TestChat::spawn().await;

    for url in [
        chat.buyer.upload_image().await,
        chat.seller.upload_chat_image().await,
    ] {
        let payload = build_message(&chat.thread, json!({ "imageUrl": url }));

        chat.buyer
            .post("/messages", payload)
            .await
            .expect_field_error("imageUrl");
    }
}

#[tokio::test]
async fn a_received_account_number_carries_a_safety_notice() {
    let chat = TestChat::spawn().await;

    chat.seller
        .send_message(&chat.thread, "국민 123456-01-123456")
        .await;

    assert_eq!(
        chat.buyer.list_messages(&chat.thread).await[0]["safetyNotice"],
        "bank_account"
    );
}
