use super::spawn_app_with_post;
use crate::support::*;

#[tokio::test]
async fn an_edit_changes_only_the_sent_fields() {
    let (_app, author, _, post) = spawn_app_with_post().await;

    let edited = author
        .update_post(&post, json!({ "caption": "Coat season" }))
        .await;

    assert_eq!(edited["caption"], "Coat season");
    assert_eq!(edited["photos"], post["photos"]);
    assert!(edited["editedAt"].is_string());
}

#[tokio::test]
async fn saving_the_same_values_does_not_mark_the_post_edited() {
    let (_app, author, _, post) = spawn_app_with_post().await;

    let saved = author
        .update_post(&post, json!({ "caption": "Trench season" }))
        .await;

    assert_eq!(saved["editedAt"], Value::Null);
}

#[tokio::test]
async fn an_edit_can_add_a_cover_before_an_attached_photo() {
    let (_app, author, _, post) = spawn_app_with_post().await;
    let urls = [
        author.upload_image().await,
        post["photos"][0].get_string("url"),
    ];

    let edited = author
        .update_post(&post, json!({ "photoUrls": urls }))
        .await;

    assert_eq!(
        collect_strings(edited["photos"].as_array().unwrap(), "url"),
        urls
    );
}

#[tokio::test]
async fn only_the_author_can_edit_or_delete() {
    let (_app, _, member, post) = spawn_app_with_post().await;
    let path = format_post_path(&post);

    for request in [
        member.patch(&path, json!({ "caption": "Mine" })),
        member.delete(&path),
    ] {
        request.await.expect_error(403, "not_post_author");
    }
}

#[tokio::test]
async fn deletion_removes_every_dependent_row() {
    let (app, author, member, post) = spawn_app_with_post().await;
    member.like_target("post", post.get_id()).await;
    member.create_comment(&post, "Great fit").await;

    author
        .delete(format_post_path(&post))
        .await
        .expect_status(204);

    for table in [
        "posts",
        "comments",
        "likes",
        "notifications",
        "image_attachments",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn reactions_that_race_with_deletion_leave_no_row() {
    let (app, author, member, post) = spawn_app_with_post().await;
    let like_path = format!("/likes/post/{}", post.get_id());
    author.like_target("post", post.get_id()).await;

    let responses = send_concurrently([
        member.put(&like_path, json!({})),
        author.delete(format_post_path(&post)),
        author.delete(&like_path),
        member.post(format_comments_path(&post), json!({ "body": "Great fit" })),
    ])
    .await;

    assert!(responses.iter().all(|response| response.status < 500));
    for table in ["posts", "likes", "notifications"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}
