use crate::support::*;

const RELEASE_TIME: &str = "2099-01-15T02:00:00Z";
const RELEASE_BODY: &str = "Runner by Hanul Athletic × Jogak Studio is out now";

/// Returns the catalog and the ID of a limited collab whose announcement has been sent.
async fn create_upcoming_collab(app: &TestApp) -> (TestCatalog, Uuid) {
    let catalog = app.create_catalog().await;
    let id = catalog.create_published_collab("Runner").await;
    app.drain_jobs().await;
    (catalog, id)
}

fn set_reminder(member: &TestUser, collab_id: Uuid) -> TestRequest {
    member.put(format!("/collabs/{collab_id}/reminder"), json!({}))
}

async fn run_jobs_due_at(app: &TestApp, time: &str) {
    app.execute_sql(format!(
        "UPDATE jobs SET run_at = now() WHERE run_at = '{time}'"
    ))
    .await;
    app.drain_jobs().await;
}

#[tokio::test]
async fn a_limited_release_notifies_followers_and_reminder_holders_once_each() {
    let app = TestApp::spawn().await;
    let (catalog, id) = create_upcoming_collab(&app).await;
    let members = [
        app.create_follower(catalog.partner_id).await,
        app.create_follower(catalog.brand_id).await,
        app.create_member().await,
    ];
    for member in &members[1..] {
        set_reminder(member, id).await.expect_status(204);
    }

    run_jobs_due_at(&app, RELEASE_TIME).await;

    for member in members {
        assert_eq!(member.list_notification_bodies().await, [RELEASE_BODY]);
    }
}

#[tokio::test]
async fn an_unlimited_release_notifies_only_reminder_holders() {
    let app = TestApp::spawn().await;
    let (catalog, id) = create_upcoming_collab(&app).await;
    catalog
        .update_collab(id, json!({ "isLimited": false }))
        .await;
    let follower = app.create_follower(catalog.brand_id).await;
    let member = app.create_member().await;
    set_reminder(&member, id).await.expect_status(204);

    run_jobs_due_at(&app, RELEASE_TIME).await;

    assert_eq!(member.list_notification_bodies().await, [RELEASE_BODY]);
    assert!(follower.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn an_edited_release_notifies_at_the_new_time_only() {
    let app = TestApp::spawn().await;
    let (catalog, id) = create_upcoming_collab(&app).await;
    let follower = app.create_follower(catalog.brand_id).await;
    let new_time = "2099-02-01T02:00:00Z";

    catalog
        .update_collab(id, json!({ "releaseAt": new_time }))
        .await;

    run_jobs_due_at(&app, RELEASE_TIME).await;
    assert!(follower.list_notification_bodies().await.is_empty());
    run_jobs_due_at(&app, new_time).await;
    assert_eq!(follower.list_notification_bodies().await, [RELEASE_BODY]);
}

#[tokio::test]
async fn a_release_moved_into_the_past_notifies_nobody() {
    let app = TestApp::spawn().await;
    let (catalog, id) = create_upcoming_collab(&app).await;
    app.create_follower(catalog.brand_id).await;

    catalog
        .update_collab(id, json!({ "releaseAt": "2020-01-01T00:00:00Z" }))
        .await;
    app.run_scheduled_jobs().await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn an_unpublished_collab_sends_no_release() {
    let app = TestApp::spawn().await;
    let (catalog, id) = create_upcoming_collab(&app).await;
    app.create_follower(catalog.brand_id).await;

    catalog.unpublish_collab(id).await;
    app.run_scheduled_jobs().await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn a_member_sets_and_removes_a_reminder() {
    let app = TestApp::spawn().await;
    let (_, id) = create_upcoming_collab(&app).await;
    let member = app.create_member().await;

    set_reminder(&member, id).await.expect_status(204);
    assert_eq!(member.get_collab(id).await["hasReminder"], true);

    member
        .delete(format!("/collabs/{id}/reminder"))
        .await
        .expect_status(204);
    assert_eq!(member.get_collab(id).await["hasReminder"], false);
}

#[tokio::test]
async fn refuses_a_reminder_after_the_release() {
    let app = TestApp::spawn().await;
    let (catalog, id) = create_upcoming_collab(&app).await;
    app.execute_sql("UPDATE collabs SET release_at = now()")
        .await;

    let response = set_reminder(&catalog.manager, id).await;

    response.expect_error(409, "collab_already_released");
}

/// Returns the catalog, the ID of a collab whose release has been announced, and a recipient.
async fn create_released_collab(app: &TestApp) -> (TestCatalog, Uuid, TestUser) {
    let (catalog, id) = create_upcoming_collab(app).await;
    let follower = app.create_follower(catalog.brand_id).await;
    run_jobs_due_at(app, RELEASE_TIME).await;
    app.execute_sql("UPDATE collabs SET release_at = now()")
        .await;
    (catalog, id, follower)
}

#[tokio::test]
async fn a_release_that_is_postponed_after_its_announcement_notifies_again() {
    let app = TestApp::spawn().await;
    let (catalog, id, follower) = create_released_collab(&app).await;

    catalog
        .update_collab(id, json!({ "releaseAt": "2099-02-01T02:00:00Z" }))
        .await;
    app.run_scheduled_jobs().await;

    assert_eq!(follower.list_notification_bodies().await, [RELEASE_BODY; 2]);
}

#[tokio::test]
async fn a_corrected_past_release_time_does_not_notify_again() {
    let app = TestApp::spawn().await;
    let (catalog, id, follower) = create_released_collab(&app).await;

    catalog
        .update_collab(id, json!({ "releaseAt": "2020-01-01T00:00:00Z" }))
        .await;
    app.run_scheduled_jobs().await;

    assert_eq!(follower.list_notification_bodies().await, [RELEASE_BODY]);
}
