use super::{format_numbers, spawn_app_with_post};
use crate::support::*;

fn format_comment_path(comment: &Value) -> String {
    format!("/comments/{}", comment.get_id())
}

#[tokio::test]
async fn pages_run_from_oldest_to_newest() {
    let (_app, author, member, post) = spawn_app_with_post().await;
    let bodies = format_numbers(1..=25);
    for body in &bodies {
        member.create_comment(&post, body).await;
    }

    let items = author.list_all_items(&format_comments_path(&post)).await;

    assert_eq!(collect_strings(&items, "body"), bodies);
}

#[tokio::test]
async fn a_new_comment_is_not_marked_deleted() {
    let (_app, _, member, post) = spawn_app_with_post().await;

    let comment = member.create_comment(&post, "That coat!").await;

    assert_eq!(comment["deleted"], false);
}

#[tokio::test]
async fn a_comment_is_counted() {
    let (_app, author, member, post) = spawn_app_with_post().await;

    member.create_comment(&post, "That coat!").await;

    assert_eq!(author.get_post(&post).await["commentCount"], 1);
}

#[tokio::test]
async fn a_comment_notifies_the_author() {
    let (_app, author, member, post) = spawn_app_with_post().await;

    member.create_comment(&post, "That coat!").await;

    assert_eq!(
        author.list_notification_bodies().await,
        ["mingle commented: “That coat!”"]
    );
}

#[tokio::test]
async fn accepts_500_flag_emoji() {
    let (_app, _, member, post) = spawn_app_with_post().await;

    let comment = member.create_comment(&post, &"🇰🇷".repeat(500)).await;

    assert_eq!(comment["body"], "🇰🇷".repeat(500));
}

#[tokio::test]
async fn refuses_501_flag_emoji_a_blank_body_and_nul() {
    let (_app, _, member, post) = spawn_app_with_post().await;

    for body in [&"🇰🇷".repeat(501), " \n", "a\0b"] {
        let response = member
            .post(format_comments_path(&post), json!({ "body": body }))
            .await;
        response.expect_field_error("body");
    }
}

#[tokio::test]
async fn a_retry_with_the_same_key_creates_one_comment() {
    let (app, _, member, post) = spawn_app_with_post().await;

    for _ in 0..2 {
        let request = member.post(format_comments_path(&post), json!({ "body": "Great fit" }));
        request
            .header("Idempotency-Key", "first")
            .await
            .expect_status(201);
    }

    assert_eq!(app.count_rows("comments").await, 1);
}

#[tokio::test]
async fn either_author_can_delete_a_comment_with_its_notification() {
    let (_app, author, member, post) = spawn_app_with_post().await;

    for user in [&member, &author] {
        let comment = member.create_comment(&post, "Great fit").await;
        user.delete(format_comment_path(&comment))
            .await
            .expect_status(204);
    }

    assert_eq!(author.get_post(&post).await["commentCount"], 0);
    assert!(author.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn another_member_cannot_delete_a_comment() {
    let (app, _, member, post) = spawn_app_with_post().await;
    let comment = member.create_comment(&post, "Great fit").await;

    let response = app
        .create_member()
        .await
        .delete(format_comment_path(&comment))
        .await;

    response.expect_error(403, "comment_not_deletable");
}

#[tokio::test]
async fn concurrent_deletions_of_a_comment_lower_the_count_once() {
    let (_app, author, member, post) = spawn_app_with_post().await;
    member.create_comment(&post, "Kept").await;
    let path = format_comment_path(&member.create_comment(&post, "Deleted").await);

    send_concurrently([member.delete(&path), author.delete(&path)]).await;

    assert_eq!(author.get_post(&post).await["commentCount"], 1);
}
