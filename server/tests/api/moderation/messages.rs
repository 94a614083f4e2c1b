use super::fixture::Fixture;
use crate::support::*;

/// Returns the ID of a message from `owner` to `member`.
async fn create_message(fixture: &Fixture) -> Uuid {
    let thread = fixture.open_thread().await;
    fixture
        .owner
        .send_message(&thread, "Pay first")
        .await
        .get_id()
}

#[tokio::test]
async fn hiding_a_message_emits_its_text_to_the_sender_only() {
    let fixture = Fixture::spawn().await;
    let message_id = create_message(&fixture).await;
    let sender_socket = fixture.app.connect_socket(&fixture.owner).await;
    let recipient_socket = fixture.app.connect_socket(&fixture.member).await;

    fixture
        .moderator
        .take_action("message", message_id, "hide")
        .await;

    for (mut socket, expected_text) in [
        (sender_socket, json!("Pay first")),
        (recipient_socket, Value::Null),
    ] {
        let message = socket.wait_for_event("message:update").await;
        assert_eq!(message["isHidden"], true);
        assert_eq!(message["text"], expected_text);
    }
}

#[tokio::test]
async fn hiding_an_unread_message_emits_the_thread_without_it() {
    let fixture = Fixture::spawn().await;
    let message_id = create_message(&fixture).await;
    let mut socket = fixture.app.connect_socket(&fixture.member).await;

    fixture
        .moderator
        .take_action("message", message_id, "hide")
        .await;

    // The snapshot that the message itself caused can arrive first.
    let mut thread = socket.wait_for_event("thread:update").await;
    while thread["lastMessage"]["isHidden"] != true {
        thread = socket.wait_for_event("thread:update").await;
    }
    assert_eq!(thread["lastMessage"]["text"], Value::Null);
    assert_eq!(thread["unreadCount"], 0);
}

#[tokio::test]
async fn restoring_a_message_emits_its_text_to_the_recipient() {
    let fixture = Fixture::spawn().await;
    let message_id = create_message(&fixture).await;
    let mut socket = fixture.app.connect_socket(&fixture.member).await;
    fixture
        .moderator
        .take_action("message", message_id, "hide")
        .await;
    socket.wait_for_event("message:update").await;

    fixture
        .moderator
        .take_action("message", message_id, "restore")
        .await;

    assert_eq!(
        socket.wait_for_event("message:update").await["text"],
        "Pay first"
    );
}
