use crate::support::*;

const ANNOUNCEMENT: &str = "Hanul Athletic × Jogak Studio just announced Patchwork Runner";

/// Returns the catalog, a follower of its brand, and the ID of a draft.
async fn create_followed_draft(app: &TestApp) -> (TestCatalog, TestUser, Uuid) {
    let catalog = app.create_catalog().await;
    let follower = app.create_follower(catalog.brand_id).await;
    let id = catalog.create_draft(json!({})).await;
    (catalog, follower, id)
}

#[tokio::test]
async fn a_follower_of_both_partners_gets_one_notification() {
    let app = TestApp::spawn().await;
    let (catalog, follower, id) = create_followed_draft(&app).await;
    follower.follow_target("brand", catalog.partner_id).await;

    catalog.publish_collab(id).await;
    app.drain_jobs().await;

    assert_eq!(follower.list_notification_bodies().await, [ANNOUNCEMENT]);
}

#[tokio::test]
async fn a_publication_that_cannot_enqueue_its_fan_out_stores_nothing() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_followed_draft(&app).await;
    app.execute_sql("ALTER TABLE jobs ADD CHECK (kind <> 'notify_collab_audience')")
        .await;

    let request = catalog
        .manager
        .post(format!("/collabs/{id}/publish"), json!({}));
    request.await.expect_status(500);

    assert_eq!(catalog.manager.get_collab(id).await["status"], "draft");
}

#[tokio::test]
async fn only_managers_see_how_many_followers_were_notified() {
    let app = TestApp::spawn().await;
    let (catalog, follower, id) = create_followed_draft(&app).await;
    app.create_follower(catalog.partner_id).await;
    app.create_member().await;

    catalog.publish_collab(id).await;
    app.drain_jobs().await;

    assert_eq!(catalog.manager.get_collab(id).await["notifiedCount"], 2);
    assert_eq!(follower.get_collab(id).await["notifiedCount"], Value::Null);
}

#[tokio::test]
async fn editing_and_republishing_notify_nobody_again() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_followed_draft(&app).await;
    catalog.publish_collab(id).await;
    app.drain_jobs().await;
    app.create_follower(catalog.brand_id).await;

    catalog
        .update_collab(id, json!({ "title": "Runner II" }))
        .await;
    catalog.unpublish_collab(id).await;
    catalog.publish_collab(id).await;
    app.drain_jobs().await;

    assert_eq!(app.count_rows("notifications").await, 1);
}

#[tokio::test]
async fn publishing_twice_keeps_the_first_time() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_followed_draft(&app).await;

    let first = catalog.publish_collab(id).await;
    let second = catalog.publish_collab(id).await;

    assert_eq!(second.get_string("publishedAt"), first["publishedAt"]);
}

#[tokio::test]
async fn a_scheduled_collab_is_invisible_and_unannounced_before_its_time() {
    let app = TestApp::spawn().await;
    let (catalog, follower, id) = create_followed_draft(&app).await;

    catalog.schedule_collab(id).await;
    app.drain_jobs().await;

    follower
        .get(format!("/collabs/{id}"))
        .await
        .expect_status(404);
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn a_scheduled_collab_is_announced_at_its_time() {
    let app = TestApp::spawn().await;
    let (catalog, follower, id) = create_followed_draft(&app).await;
    catalog.schedule_collab(id).await;

    app.execute_sql(
        "UPDATE collabs SET published_at = now();
         UPDATE jobs SET run_at = now() WHERE run_at = '2098-01-01T00:00:00Z'",
    )
    .await;
    app.drain_jobs().await;

    assert_eq!(follower.list_notification_bodies().await, [ANNOUNCEMENT]);
}

#[tokio::test]
async fn cancelling_a_schedule_restores_the_draft() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_followed_draft(&app).await;
    catalog.schedule_collab(id).await;

    let collab = catalog.unpublish_collab(id).await;

    assert_eq!(collab["status"], "draft");
    assert_eq!(app.count_rows("jobs").await, 0);
}

#[tokio::test]
async fn refuses_a_schedule_in_the_past() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_followed_draft(&app).await;
    let publication = json!({ "publishAt": "2020-01-01T00:00:00Z" });

    let response = catalog
        .manager
        .post(format!("/collabs/{id}/publish"), publication)
        .await;

    assert_eq!(
        response.expect_field_error("publishAt"),
        "Choose a time in the future."
    );
}

#[tokio::test]
async fn unpublishing_hides_the_collab_and_its_notification() {
    let app = TestApp::spawn().await;
    let (catalog, follower, id) = create_followed_draft(&app).await;
    catalog.publish_collab(id).await;
    app.drain_jobs().await;

    catalog.unpublish_collab(id).await;

    follower
        .get(format!("/collabs/{id}"))
        .await
        .expect_status(404);
    assert!(follower.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn unpublishing_stops_a_pending_fan_out_until_the_next_publication() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_followed_draft(&app).await;
    catalog
        .update_collab(id, json!({ "isLimited": false }))
        .await;
    // New jobs stay pending until run_scheduled_jobs.
    app.execute_sql("ALTER TABLE jobs ALTER run_at SET DEFAULT now() + interval '1 day'")
        .await;
    catalog.publish_collab(id).await;

    catalog.unpublish_collab(id).await;
    app.run_scheduled_jobs().await;
    assert_eq!(app.count_rows("notifications").await, 0);

    catalog.publish_collab(id).await;
    app.run_scheduled_jobs().await;
    assert_eq!(app.count_rows("notifications").await, 1);
}
