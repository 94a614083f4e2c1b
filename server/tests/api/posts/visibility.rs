use super::spawn_app_with_post;
use crate::support::*;

async fn assert_post_is_invisible(viewer: &TestUser, post: &Value) {
    assert!(viewer.list_all_items("/posts").await.is_empty());
    for request in [
        viewer.get(format_post_path(post)),
        viewer.delete(format_post_path(post)),
        viewer.get(format_comments_path(post)),
        viewer.post(format_comments_path(post), json!({ "body": "Great fit" })),
        viewer.put(format!("/likes/post/{}", post.get_id()), json!({})),
    ] {
        request.await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_hidden_post_is_invisible_to_members_and_visitors() {
    let (app, _, member, post) = spawn_app_with_post().await;

    app.execute_sql("UPDATE posts SET hidden_at = now()").await;

    assert_post_is_invisible(&member, &post).await;
    app.anonymous
        .get(post.get_string("shareUrl"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn an_edit_leaves_a_hidden_post_hidden() {
    let (app, author, _, post) = spawn_app_with_post().await;
    app.execute_sql("UPDATE posts SET hidden_at = now()").await;

    let edited = author
        .update_post(&post, json!({ "caption": "Edited" }))
        .await;

    assert_eq!(edited["hidden"], true);
}

#[tokio::test]
async fn a_suspended_members_post_is_invisible() {
    let (app, author, member, post) = spawn_app_with_post().await;

    app.suspend_user(&author).await;

    assert_post_is_invisible(&member, &post).await;
}

#[tokio::test]
async fn a_block_hides_posts_in_both_directions() {
    let (app, author, blocked_member, post) = spawn_app_with_post().await;
    let blocker = app.create_member().await;

    app.insert_block(&author, &blocked_member).await;
    app.insert_block(&blocker, &author).await;

    for viewer in [blocked_member, blocker] {
        assert_post_is_invisible(&viewer, &post).await;
        viewer
            .get(format!("/users/{}/posts", author.id))
            .await
            .expect_status(404);
    }
}

#[tokio::test]
async fn a_blocked_members_comment_is_neither_listed_nor_counted() {
    let (app, author, member, post) = spawn_app_with_post().await;
    member.create_comment(&post, "Blocked").await;
    author.create_comment(&post, "Visible").await;

    app.insert_block(&author, &member).await;

    let items = author.list_all_items(&format_comments_path(&post)).await;
    assert_eq!(collect_strings(&items, "body"), ["Visible"]);
    assert_eq!(author.get_post(&post).await["commentCount"], 1);
}

#[tokio::test]
async fn only_its_author_sees_a_hidden_comment() {
    let (app, author, member, post) = spawn_app_with_post().await;
    let path = format_comments_path(&post);
    member.create_comment(&post, "Great fit").await;

    app.execute_sql("UPDATE comments SET hidden_at = now()")
        .await;

    assert_eq!(member.list_all_items(&path).await[0]["isHidden"], true);
    assert!(author.list_all_items(&path).await.is_empty());
    assert!(author.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn the_count_of_a_long_comment_list_equals_its_length_for_each_viewer() {
    let (app, author, member, post) = spawn_app_with_post().await;
    let suspended_member = app.create_member().await;
    let blocked_member = app.create_member().await;
    app.execute_sql(
        "INSERT INTO comments (post_id, author_id, body)
         SELECT posts.id, users.id, 'Great fit' FROM posts, users, generate_series(1, 20)",
    )
    .await;

    app.suspend_user(&suspended_member).await;
    app.insert_block(&author, &suspended_member).await;
    app.insert_block(&blocked_member, &author).await;
    app.execute_sql(format!(
        "UPDATE comments SET hidden_at = now() WHERE author_id = '{}'",
        member.id
    ))
    .await;

    for (viewer, expected_count) in [(author, 20), (member, 60)] {
        let comments = viewer.list_all_items(&format_comments_path(&post)).await;
        assert_eq!(comments.len(), expected_count);
        assert_eq!(viewer.get_post(&post).await["commentCount"], expected_count);
    }
}
