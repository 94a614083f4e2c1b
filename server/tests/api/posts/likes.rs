use super::spawn_app_with_post;
use crate::support::*;

#[tokio::test]
async fn concurrent_repeats_of_a_like_count_once() {
    let (_app, _, member, post) = spawn_app_with_post().await;
    let path = format!("/likes/post/{}", post.get_id());

    send_concurrently((0..5).map(|_| member.put(&path, json!({})))).await;

    let liked = member.get_post(&post).await;
    assert_eq!(liked["likeCount"], 1);
    assert_eq!(liked["isLiked"], true);
}

#[tokio::test]
async fn liking_again_after_an_unlike_notifies_once() {
    let (_app, author, member, post) = spawn_app_with_post().await;

    member.like_target("post", post.get_id()).await;
    member
        .delete(format!("/likes/post/{}", post.get_id()))
        .await
        .expect_status(204);
    member.like_target("post", post.get_id()).await;

    assert_eq!(
        author.list_notification_bodies().await,
        ["mingle liked your post"]
    );
}

#[tokio::test]
async fn notifications_of_reactions_target_the_post() {
    let (_app, author, member, post) = spawn_app_with_post().await;
    member.like_target("post", post.get_id()).await;
    member.create_comment(&post, "Great fit").await;

    let items = author.list_all_items("/notifications").await;

    assert_eq!(collect_strings(&items, "kind"), ["comment", "like"]);
    for item in items {
        assert_eq!(item["targetType"], "post");
        assert_eq!(item["targetId"], post["id"]);
    }
}

#[tokio::test]
async fn the_authors_own_reactions_notify_nobody() {
    let (app, author, _, post) = spawn_app_with_post().await;

    author.like_target("post", post.get_id()).await;
    author.create_comment(&post, "Thanks").await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn an_unlike_lowers_the_count() {
    let (_app, author, member, post) = spawn_app_with_post().await;
    for user in [&author, &member] {
        user.like_target("post", post.get_id()).await;
    }

    member
        .delete(format!("/likes/post/{}", post.get_id()))
        .await
        .expect_status(204);

    let unliked = member.get_post(&post).await;
    assert_eq!(unliked["likeCount"], 1);
    assert_eq!(unliked["isLiked"], false);
}
