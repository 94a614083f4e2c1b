use crate::support::*;

async fn list_suggestions(viewer: &TestUser) -> Vec<Value> {
    viewer.list_all_items("/me/suggested-users").await
}

#[tokio::test]
async fn a_follower_of_the_same_brands_is_suggested_with_them() {
    let app = TestApp::spawn().await;
    let (viewer, member) = (app.create_member().await, app.create_member().await);
    for name in ["Ridge", "Hanul"] {
        let brand_id = app.create_brand(name).await;
        viewer.follow_target("brand", brand_id).await;
        member.follow_target("brand", brand_id).await;
    }
    app.create_follower(app.create_brand("Miro").await).await;

    let items = list_suggestions(&viewer).await;

    assert_eq!(collect_ids(&items), [member.id]);
    assert_eq!(
        items[0]["sharedBrands"],
        json!({ "name": "Hanul", "count": 2 })
    );
}

#[tokio::test]
async fn a_shared_collab_ranks_above_a_shared_brand() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let tags = json!({ "taggedCollabIds": [catalog.create_published_collab("Runner").await] });
    let viewer = app.create_follower(catalog.brand_id).await;
    let (author, follower) = (
        app.create_member().await,
        app.create_follower(catalog.brand_id).await,
    );
    viewer.create_post_with(tags.clone()).await;
    author.create_post_with(tags).await;
    follower.create_post().await;

    let items = list_suggestions(&viewer).await;

    assert_eq!(collect_ids(&items), [author.id, follower.id]);
    assert_eq!(
        items[0]["sharedCollabs"],
        json!({ "name": "Runner", "count": 1 })
    );
}

#[tokio::test]
async fn a_new_member_is_offered_recent_authors() {
    let app = TestApp::spawn().await;
    let (viewer, author) = (app.create_member().await, app.create_member().await);
    let post = author.create_post().await;

    let items = list_suggestions(&viewer).await;

    assert_eq!(collect_ids(&items), [author.id]);
    assert_eq!(items[0]["sharedBrands"], Value::Null);
    assert_eq!(items[0]["recentImages"], post["photos"]);
}

#[tokio::test]
async fn followed_blocked_and_suspended_members_are_not_suggested() {
    let app = TestApp::spawn().await;
    let brand_id = app.create_brand("Ridge").await;
    let viewer = app.create_follower(brand_id).await;

    viewer
        .follow_target("user", app.create_follower(brand_id).await.id)
        .await;
    app.insert_block(&app.create_follower(brand_id).await, &viewer)
        .await;
    app.suspend_user(&app.create_follower(brand_id).await).await;

    assert!(list_suggestions(&viewer).await.is_empty());
}

#[tokio::test]
async fn a_hidden_post_does_not_suggest_its_author() {
    let app = TestApp::spawn().await;
    let viewer = app.create_member().await;
    app.create_member().await.create_post().await;

    app.execute_sql("UPDATE posts SET hidden_at = now()").await;

    assert!(list_suggestions(&viewer).await.is_empty());
}
