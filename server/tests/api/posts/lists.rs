use super::{create_numbered_posts, format_numbers, spawn_app_with_post};
use crate::support::*;

#[tokio::test]
async fn new_posts_do_not_shift_the_second_page() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    create_numbered_posts(&author, 1..=45).await;
    let cursor = author
        .get("/posts")
        .await
        .expect_status(200)
        .get_string("nextCursor");
    create_numbered_posts(&author, 46..=47).await;

    let items = author
        .get("/posts")
        .query("page", &cursor)
        .await
        .expect_items();

    assert_eq!(
        collect_strings(&items, "caption"),
        format_numbers((6..=25).rev())
    );
}

#[tokio::test]
async fn a_users_list_pages_through_their_posts_of_equal_time() {
    let (app, author, member, _) = spawn_app_with_post().await;
    create_numbered_posts(&member, 1..=25).await;
    app.execute_sql("UPDATE posts SET created_at = '2020-01-01'")
        .await;

    let items = author
        .list_all_items(&format!("/users/{}/posts", member.id))
        .await;

    assert_eq!(
        collect_strings(&items, "caption"),
        format_numbers((1..=25).rev())
    );
}

#[tokio::test]
async fn a_collabs_list_follows_edits_of_the_tags() {
    let (app, author, member, tagged_later) = spawn_app_with_post().await;
    let collab_id = app
        .create_catalog()
        .await
        .create_published_collab("Runner")
        .await;
    let tags = json!({ "taggedCollabIds": [collab_id] });
    let tagged = author.create_post_with(tags.clone()).await;
    let untagged = author.create_post_with(tags.clone()).await;
    author.update_post(&tagged_later, tags).await;
    author
        .update_post(&untagged, json!({ "taggedCollabIds": [] }))
        .await;

    let items = member
        .list_all_items(&format!("/posts?collabId={collab_id}"))
        .await;

    assert_eq!(
        collect_ids(&items),
        [tagged.get_id(), tagged_later.get_id()]
    );
}
