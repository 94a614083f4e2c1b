use crate::support::*;

/// Returns a member who has liked the collab "Runner", and then the manager's post "Trench season".
async fn create_member_with_likes(app: &TestApp, catalog: &TestCatalog) -> TestUser {
    let member = app.create_member().await;
    member
        .like_target("collab", catalog.create_published_collab("Runner").await)
        .await;
    member
        .like_target("post", catalog.manager.create_post().await.get_id())
        .await;
    member
}

#[tokio::test]
async fn likes_of_different_types_are_listed_latest_first() {
    let app = TestApp::spawn().await;
    let member = create_member_with_likes(&app, &app.create_catalog().await).await;

    let items = member.list_all_items("/me/likes").await;

    assert_eq!(collect_strings(&items, "type"), ["post", "collab"]);
    assert_eq!(items[0]["post"]["caption"], "Trench season");
    assert_eq!(items[1]["collab"]["title"], "Runner");
}

#[tokio::test]
async fn the_type_parameter_filters_likes() {
    let app = TestApp::spawn().await;
    let member = create_member_with_likes(&app, &app.create_catalog().await).await;

    let items = member.get("/me/likes?type=collab").await.expect_items();

    assert_eq!(collect_strings(&items, "type"), ["collab"]);
}

#[tokio::test]
async fn a_post_across_a_block_is_omitted() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let member = create_member_with_likes(&app, &catalog).await;
    app.insert_block(&catalog.manager, &member).await;

    let items = member.list_all_items("/me/likes").await;

    assert_eq!(collect_strings(&items, "type"), ["collab"]);
}

#[tokio::test]
async fn an_unpublished_collab_is_omitted_also_for_its_manager() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_published_collab("Runner").await;
    catalog.manager.like_target("collab", id).await;

    catalog.unpublish_collab(id).await;

    assert!(catalog.manager.list_all_items("/me/likes").await.is_empty());
}
