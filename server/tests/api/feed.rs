use crate::support::*;

#[tokio::test]
async fn is_empty_without_follows() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    catalog.create_published_collab("Runner").await;

    let feed = member.get("/feed/following").await.expect_status(200);

    assert_eq!(feed, json!({ "items": [], "nextCursor": null }));
}

#[tokio::test]
async fn an_item_holds_the_collab_with_the_viewers_like() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let follower = app.create_follower(catalog.partner_id).await;
    let id = catalog.create_published_collab("Runner").await;
    follower.like_target("collab", id).await;

    let items = follower.get("/feed/following").await.expect_items();

    assert_eq!(items[0]["type"], "collab");
    assert_eq!(items[0]["collab"]["title"], "Runner");
    assert_eq!(items[0]["collab"]["isLiked"], true);
}

#[tokio::test]
async fn omits_drafts_and_scheduled_collabs() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let follower = app.create_follower(catalog.brand_id).await;
    catalog.create_draft(json!({})).await;
    catalog
        .schedule_collab(catalog.create_draft(json!({})).await)
        .await;

    let items = follower.get("/feed/following").await.expect_items();

    assert!(items.is_empty());
}

#[tokio::test]
async fn a_follower_of_both_partners_pages_through_each_collab_once() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let follower = app.create_follower(catalog.brand_id).await;
    follower.follow_target("brand", catalog.partner_id).await;
    let mut expected_ids = Vec::new();
    for _ in 0..25 {
        expected_ids.insert(0, catalog.create_published_collab("Runner").await);
    }
    app.execute_sql("UPDATE collabs SET published_at = '2020-01-01'")
        .await;

    let items = follower.list_all_items("/feed/following").await;

    assert_eq!(collect_ids(&items), expected_ids);
}
