//! The notices of moderation across a block.

use super::fixture::Fixture;
use crate::support::*;

/// Returns the ID of a message from `owner` to `member`, who then blocks `owner`.
async fn create_blocked_message(fixture: &Fixture) -> Uuid {
    let thread = fixture.open_thread().await;
    let message = fixture.owner.send_message(&thread, "Pay first").await;
    fixture.member.block_user(&fixture.owner).await;
    message.get_id()
}

fn format_hidden_content_path(id: Uuid) -> String {
    format!("/me/hidden-content/{id}")
}

#[tokio::test]
async fn the_notice_of_a_hidden_message_leads_its_sender_to_the_appeal() {
    let fixture = Fixture::spawn().await;
    let message_id = create_blocked_message(&fixture).await;

    fixture
        .moderator
        .take_action("message", message_id, "hide")
        .await;

    let notices = fixture.owner.list_all_items("/notifications").await;
    assert_eq!(collect_strings(&notices, "targetType"), ["hidden_content"]);
    assert_eq!(notices[0]["targetId"], json!(message_id));
    let content = fixture
        .owner
        .get(format_hidden_content_path(message_id))
        .await;
    assert_eq!(
        content.expect_status(200),
        json!({ "targetType": "message", "text": "Pay first" })
    );
    fixture
        .owner
        .post_appeal(message_id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn the_notice_of_a_hidden_comment_outlasts_a_later_block() {
    let fixture = Fixture::spawn().await;
    let comment = fixture.member.create_comment(&fixture.post, "Fake").await;
    fixture
        .moderator
        .take_action("comment", comment.get_id(), "hide")
        .await;

    fixture.owner.block_user(&fixture.member).await;

    assert_eq!(
        fixture.member.list_notification_bodies().await,
        ["A moderator hid your comment: See the rules"]
    );
}

#[tokio::test]
async fn the_sender_is_notified_of_a_restored_message() {
    let fixture = Fixture::spawn().await;
    let message_id = create_blocked_message(&fixture).await;

    for action in ["hide", "restore"] {
        fixture
            .moderator
            .take_action("message", message_id, action)
            .await;
    }

    assert_eq!(
        fixture.owner.list_notification_bodies().await[0],
        "Your message is visible again: See the rules"
    );
}

#[tokio::test]
async fn only_its_owner_can_read_hidden_content() {
    let fixture = Fixture::spawn().await;
    let message_id = create_blocked_message(&fixture).await;
    fixture
        .moderator
        .take_action("message", message_id, "hide")
        .await;

    let response = fixture
        .member
        .get(format_hidden_content_path(message_id))
        .await;

    response.expect_status(404);
}

#[tokio::test]
async fn a_suspension_warns_a_chat_partner_who_blocked_the_user() {
    let fixture = Fixture::spawn().await;
    create_blocked_message(&fixture).await;

    fixture.moderate_owner("suspend").await;

    assert_eq!(
        fixture.member.list_notification_bodies().await,
        [
            "The member you chatted with about Tiger High was suspended. Don't send them money or goods."
        ]
    );
}
