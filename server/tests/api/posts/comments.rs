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

async fn post_comment_body(body: &str) -> TestResponse {
    let (_app, _, member, post) = spawn_app_with_post().await;
    member
        .post(format_comments_path(&post), json!({ "body": body }))
        .await
}

#[tokio::test]
async fn refuses_501_flag_emoji() {
    let response = post_comment_body(&"🇰🇷".repeat(501)).await;

    assert_eq!(
        response.expect_field_error("body"),
        "Enter at most 500 characters."
    );
}

#[tokio::test]
async fn refuses_a_blank_body() {
    let response = post_comment_body(" \n").await;

    assert_eq!(
        response.expect_field_error("body"),
        "This field is required."
    );
}

#[tokio::test]
async fn refuses_nul() {
    let response = post_comment_body("a\0b").await;

    assert_eq!(
        response.expect_field_error("body"),
        "This text has a character that can't be saved."
    );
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
async fn the_author_of_a_comment_or_of_its_post_can_delete_it() {
    let (_app, author, member, post) = spawn_app_with_post().await;

    for user in [&member, &author] {
        let comment = member.create_comment(&post, "Great fit").await;
        user.delete(format_comment_path(&comment))
            .await
            .expect_status(204);
    }

    assert_eq!(author.get_post(&post).await["commentCount"], 0);
}

#[tokio::test]
async fn deleting_a_comment_withdraws_its_notification() {
    let (_app, author, member, post) = spawn_app_with_post().await;
    let comment = member.create_comment(&post, "Great fit").await;

    member
        .delete(format_comment_path(&comment))
        .await
        .expect_status(204);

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
