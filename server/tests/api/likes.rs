use crate::support::*;

#[tokio::test]
async fn concurrent_repeats_of_a_like_count_once() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let id = catalog.create_published_collab("Runner").await;
    let requests = (0..5).map(|_| member.put(format!("/likes/collab/{id}"), json!({})));

    for response in send_concurrently(requests).await {
        response.expect_status(204);
    }

    let collab = member.get_collab(id).await;
    assert_eq!(collab["isLiked"], true);
    assert_eq!(collab["likeCount"], 1);
}

#[tokio::test]
async fn a_repeated_unlike_leaves_other_members_likes() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let id = catalog.create_published_collab("Runner").await;
    catalog.manager.like_target("collab", id).await;
    member.like_target("collab", id).await;

    for _ in 0..2 {
        member
            .delete(format!("/likes/collab/{id}"))
            .await
            .expect_status(204);
    }

    let collab = member.get_collab(id).await;
    assert_eq!(collab["isLiked"], false);
    assert_eq!(collab["likeCount"], 1);
}

#[tokio::test]
async fn refuses_a_like_of_an_invisible_collab() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let id = catalog.create_draft(json!({})).await;

    let response = member.put(format!("/likes/collab/{id}"), json!({})).await;

    response.expect_error(404, "not_found");
}
