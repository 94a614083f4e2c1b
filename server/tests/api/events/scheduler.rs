use crate::support::*;

const OPENED: &str = "Ink High raffle is open for entries";

/// The event opens in 2 hours.
async fn create_upcoming_event(app: &TestApp) -> TestEvent {
    app.create_event(json!({ "startsAt": format_time_in_hours(2) }))
        .await
}

fn set_reminder(event: &TestEvent, member: &TestUser) -> TestRequest {
    member.put(event.build_path("reminder"), json!({}))
}

#[tokio::test]
async fn entry_follows_the_clock_while_the_scheduler_is_stopped() {
    let app = TestApp::spawn().await;
    let event = create_upcoming_event(&app).await;
    let steps = [
        (0, "upcoming", json!("Entry closed")),
        (3, "open", Value::Null),
        (22, "closed", json!("Entry closed")),
    ];

    for (hour_count, expected_state, expected_message) in steps {
        app.advance_event_clock(&event, hour_count).await;
        let member = app.create_member().await;
        assert_eq!(event.get_detail(&member).await["state"], expected_state);
        assert_eq!(event.enter(&member).await.body["message"], expected_message);
    }
    assert_eq!(app.count_rows("entries").await, 1);
}

#[tokio::test]
async fn the_entry_period_includes_its_start_and_excludes_its_end() {
    let app = TestApp::spawn().await;
    create_upcoming_event(&app).await;
    let cases = [
        ("starts_at = now()", "open"),
        (
            "starts_at = now() - interval '1 hour', ends_at = now()",
            "closed",
        ),
    ];

    for (assignments, expected_state) in cases {
        // `now()` is constant within one statement.
        let sql =
            format!("UPDATE events SET {assignments} RETURNING get_event_state(events)::text");
        assert_eq!(app.query_scalar::<String>(sql).await, expected_state);
    }
}

#[tokio::test]
async fn the_opening_notifies_followers_and_reminder_holders_once() {
    let app = TestApp::spawn().await;
    let event = create_upcoming_event(&app).await;
    let follower = app.create_follower(event.brand_id).await;
    let follower_with_reminder = app.create_follower(event.brand_id).await;
    let reminder_holder = app.create_member().await;
    for member in [&follower_with_reminder, &reminder_holder] {
        set_reminder(&event, member).await.expect_status(204);
    }

    app.advance_event_clock(&event, 3).await;
    app.run_scheduled_jobs().await;

    for member in [follower, follower_with_reminder, reminder_holder] {
        assert_eq!(member.list_notification_bodies().await, [OPENED]);
    }
    assert_eq!(app.count_rows("notifications").await, 3);
}

#[tokio::test]
async fn an_event_that_is_published_open_notifies_at_once() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let follower = app.create_follower(catalog.brand_id).await;

    catalog.manager.create_published_event(json!({})).await;
    app.drain_jobs().await;

    assert_eq!(
        collect_strings(&follower.list_all_items("/notifications").await, "kind"),
        ["event_open"]
    );
}

#[tokio::test]
async fn an_edited_start_moves_the_opening() {
    let app = TestApp::spawn().await;
    let event = create_upcoming_event(&app).await;
    let follower = app.create_follower(event.brand_id).await;

    let changes = json!({ "startsAt": format_time_in_hours(-1) });
    event
        .manager
        .patch(event.get_path(), changes)
        .await
        .expect_status(200);
    app.drain_jobs().await;

    assert_eq!(follower.list_notification_bodies().await, [OPENED]);
}

#[tokio::test]
async fn a_scheduler_that_resumes_after_the_close_announces_no_opening() {
    let app = TestApp::spawn().await;
    let event = create_upcoming_event(&app).await;
    app.create_follower(event.brand_id).await;

    app.advance_event_clock(&event, 25).await;
    app.run_scheduled_jobs().await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn a_reminder_can_be_set_and_removed() {
    let app = TestApp::spawn().await;
    let event = create_upcoming_event(&app).await;
    let member = app.create_member().await;

    set_reminder(&event, &member).await.expect_status(204);
    assert_eq!(event.get_detail(&member).await["hasReminder"], true);

    member
        .delete(event.build_path("reminder"))
        .await
        .expect_status(204);
    assert_eq!(event.get_detail(&member).await["hasReminder"], false);
}

#[tokio::test]
async fn an_open_event_takes_no_reminder() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    set_reminder(&event, &event.manager)
        .await
        .expect_error(409, "event_not_upcoming");
}

#[tokio::test]
async fn managers_are_reminded_only_of_a_draw_that_is_still_due() {
    let app = TestApp::spawn().await;
    let due = app.create_event(json!({})).await;
    let drawn = due
        .manager
        .create_published_event(json!({ "title": "Drawn" }))
        .await;
    let cancelled = due
        .manager
        .create_published_event(json!({ "title": "Cancelled" }))
        .await;
    app.draw_event(&drawn).await;
    cancelled.cancel().await;

    app.advance_event_clock(&cancelled, 49).await;
    app.advance_event_clock(&due, 49).await;
    app.run_scheduled_jobs().await;

    assert_eq!(
        due.manager.list_notification_bodies().await,
        ["Results of Ink High raffle are due. Run the draw in Studio."]
    );
}

/// Opens an event, moves its start to `start_hour_count` hours from now, and lets 3 hours pass.
/// Returns the notifications of a follower.
async fn move_announced_opening(start_hour_count: i64) -> Vec<String> {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let follower = app.create_follower(catalog.brand_id).await;
    let event = catalog.manager.create_published_event(json!({})).await;
    app.drain_jobs().await;

    let changes = json!({ "startsAt": format_time_in_hours(start_hour_count) });
    event
        .manager
        .patch(event.get_path(), changes)
        .await
        .expect_status(200);
    app.advance_event_clock(&event, 3).await;
    app.run_scheduled_jobs().await;

    follower.list_notification_bodies().await
}

#[tokio::test]
async fn an_opening_that_is_postponed_after_its_announcement_notifies_again() {
    assert_eq!(move_announced_opening(2).await, [OPENED; 2]);
}

#[tokio::test]
async fn an_edit_that_leaves_the_event_open_does_not_notify_again() {
    assert_eq!(move_announced_opening(-2).await, [OPENED]);
}
