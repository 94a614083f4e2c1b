use crate::support::*;

#[tokio::test]
async fn a_repeated_view_keeps_one_row_with_the_latest_time() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let path = format!(
        "/collabs/{}/views",
        catalog.create_published_collab("Runner").await
    );
    member.post(&path, json!({})).await.expect_status(204);
    app.execute_sql("UPDATE collab_views SET viewed_at = '2020-01-01'")
        .await;

    member.post(&path, json!({})).await.expect_status(204);

    assert_eq!(app.count_rows("collab_views").await, 1);
    assert_eq!(
        app.count_rows("collab_views WHERE viewed_at > '2020-01-01'")
            .await,
        1
    );
}

#[tokio::test]
async fn refuses_a_view_of_an_invisible_collab() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let id = catalog.create_draft(json!({})).await;

    let response = member.post(format!("/collabs/{id}/views"), json!({})).await;

    response.expect_error(404, "not_found");
}
