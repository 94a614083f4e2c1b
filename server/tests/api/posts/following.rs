use super::{create_numbered_posts, format_numbers, spawn_app_with_post};
use crate::support::*;

async fn list_feed_captions(viewer: &TestUser) -> Vec<String> {
    let items = viewer.list_all_items("/feed/following").await;
    items
        .iter()
        .map(|item| item["post"].get_string("caption"))
        .collect()
}

async fn create_followed_member(app: &TestApp, follower: &TestUser) -> TestUser {
    let member = app.create_member().await;
    follower.follow_target("user", member.id).await;
    member
}

#[tokio::test]
async fn merges_followed_members_posts_with_collabs_by_time() {
    let (app, author, unfollowed_member, older_post) = spawn_app_with_post().await;
    let catalog = app.create_catalog().await;
    let viewer = app.create_follower(catalog.brand_id).await;
    viewer.follow_target("user", author.id).await;
    let collab_id = catalog.create_published_collab("Runner").await;
    let newer_post = author.create_post().await;
    unfollowed_member.create_post().await;

    let items = viewer.list_all_items("/feed/following").await;

    assert_eq!(collect_strings(&items, "type"), ["post", "collab", "post"]);
    assert_eq!(
        collect_ids(&items),
        [newer_post.get_id(), collab_id, older_post.get_id()]
    );
}

#[tokio::test]
async fn pages_through_more_authors_and_more_posts_of_one_author_than_a_page_holds() {
    let app = TestApp::spawn().await;
    let viewer = app.create_member().await;
    let frequent_author = create_followed_member(&app, &viewer).await;
    create_numbered_posts(&frequent_author, 1..=25).await;
    for number in 26..=50 {
        create_numbered_posts(&create_followed_member(&app, &viewer).await, [number]).await;
    }
    create_numbered_posts(&frequent_author, [51]).await;

    assert_eq!(
        list_feed_captions(&viewer).await,
        format_numbers((1..=51).rev())
    );
}

#[tokio::test]
async fn suspended_authors_and_hidden_posts_do_not_shorten_the_first_page() {
    let (app, author, viewer, visible_post) = spawn_app_with_post().await;
    viewer.follow_target("user", author.id).await;
    create_numbered_posts(&author, 1..=21).await;
    app.execute_sql("UPDATE posts SET hidden_at = now() WHERE caption <> 'Trench season'")
        .await;
    for _ in 0..21 {
        let suspended_author = create_followed_member(&app, &viewer).await;
        suspended_author.create_post().await;
        app.suspend_user(&suspended_author).await;
    }

    let items = viewer.get("/feed/following").await.expect_items();

    assert_eq!(collect_ids(&items), [visible_post.get_id()]);
}
