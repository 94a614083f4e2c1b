use super::Fixture;
use crate::support::*;

async fn view_collab(user: &TestUser, id: Uuid) {
    user.post(format!("/collabs/{id}/views"), json!({}))
        .await
        .expect_status(204);
}

async fn view_and_like_collab(user: &TestUser, id: Uuid) {
    view_collab(user, id).await;
    user.like_target("collab", id).await;
}

async fn set_activity_age(app: &TestApp, age: &str) {
    app.execute_sql(format!(
        "UPDATE collab_views SET viewed_at = now() - interval '{age}'"
    ))
    .await;
    app.execute_sql(format!(
        "UPDATE likes SET created_at = now() - interval '{age}'"
    ))
    .await;
}

/// Runs the task, and returns the title and score of each ranked collab.
async fn compute_scores(fixture: &Fixture) -> Value {
    fixture.app.run_periodic_task("compute_rising").await;
    let items = fixture.list_items().await;
    items
        .iter()
        .map(|item| json!([item["title"], item["score"]]))
        .collect()
}

#[tokio::test]
async fn collabs_are_ranked_by_likes_plus_views() {
    let fixture = Fixture::spawn().await;
    let liked_id = fixture.create_collab("Liked").await;
    let viewed_id = fixture.create_collab("Viewed").await;
    fixture.create_collab("Unseen").await;
    view_and_like_collab(&fixture.member, liked_id).await;
    view_collab(&fixture.member, viewed_id).await;

    assert_eq!(
        compute_scores(&fixture).await,
        json!([["Liked", 2], ["Viewed", 1]])
    );
}

#[tokio::test]
async fn repeated_views_and_likes_count_once_each() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    view_and_like_collab(&fixture.member, id).await;
    fixture
        .member
        .delete(format!("/likes/collab/{id}"))
        .await
        .expect_status(204);
    view_and_like_collab(&fixture.member, id).await;
    view_and_like_collab(&fixture.member, id).await;

    assert_eq!(compute_scores(&fixture).await, json!([["Runner", 2]]));
}

#[tokio::test]
async fn activity_counts_for_72_hours() {
    let fixture = Fixture::spawn().await;
    view_and_like_collab(&fixture.member, fixture.create_collab("Runner").await).await;

    set_activity_age(&fixture.app, "71 hours 50 minutes").await;
    assert_eq!(compute_scores(&fixture).await, json!([["Runner", 2]]));

    set_activity_age(&fixture.app, "72 hours").await;
    assert_eq!(compute_scores(&fixture).await, json!([]));
}

#[tokio::test]
async fn a_member_who_returns_after_72_hours_counts_again() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    view_collab(&fixture.member, id).await;
    set_activity_age(&fixture.app, "100 hours").await;

    view_collab(&fixture.member, id).await;

    assert_eq!(compute_scores(&fixture).await, json!([["Runner", 1]]));
}

#[tokio::test]
async fn only_the_partners_managers_are_omitted() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    let partner_manager = fixture
        .app
        .create_brand_manager(fixture.catalog.partner_id)
        .await;
    view_and_like_collab(&fixture.catalog.manager, id).await;
    view_and_like_collab(&partner_manager, id).await;
    view_collab(&fixture.app.create_manager_of("Ridge Unit").await, id).await;

    assert_eq!(compute_scores(&fixture).await, json!([["Runner", 1]]));
}

#[tokio::test]
async fn a_suspended_member_is_omitted() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    let suspended_member = fixture.app.create_member().await;
    view_and_like_collab(&suspended_member, id).await;
    view_collab(&fixture.member, id).await;

    fixture.app.suspend_user(&suspended_member).await;

    assert_eq!(compute_scores(&fixture).await, json!([["Runner", 1]]));
}

#[tokio::test]
async fn an_unpublished_collab_is_omitted_before_the_next_computation() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    view_collab(&fixture.member, id).await;
    assert_eq!(compute_scores(&fixture).await, json!([["Runner", 1]]));

    fixture.catalog.unpublish_collab(id).await;

    assert!(fixture.list_items().await.is_empty());
}

#[tokio::test]
async fn the_scheduler_computes_the_scores_hourly() {
    let app = TestApp::spawn_with(&[("SCHEDULER_ENABLED", "true")]).await;

    app.wait_for_row("periodic_tasks WHERE kind = 'compute_rising'")
        .await;

    let sql = "SELECT extract(epoch FROM next_run_at - now())::integer / 60 FROM periodic_tasks WHERE kind = 'compute_rising'";
    let minutes_until_next_run: i32 = app.query_scalar(sql).await;
    assert!(
        (55..=60).contains(&minutes_until_next_run),
        "{minutes_until_next_run}"
    );
}
