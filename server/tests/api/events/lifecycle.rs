use crate::support::*;

#[tokio::test]
async fn publishing_again_keeps_the_commitment() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let commitment = event
        .get_detail(&event.manager)
        .await
        .get_string("seedCommitment");

    let republished = event
        .post_as_manager("publish", json!({}))
        .await
        .expect_status(200);

    assert_eq!(republished["seedCommitment"], commitment);
}

#[tokio::test]
async fn the_first_entry_freezes_the_terms_even_if_it_is_withdrawn() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;
    entrant
        .delete(event.build_path("entries"))
        .await
        .expect_status(204);

    let response = event
        .manager
        .patch(event.get_path(), json!({ "winnerCount": 5 }))
        .await;

    response.expect_error(409, "event_terms_frozen");
    assert_eq!(event.get_detail(&entrant).await["hasFrozenTerms"], true);
}

#[tokio::test]
async fn an_ended_event_cannot_be_reopened() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.advance_event_clock(&event, 25).await;

    let changes = json!({ "endsAt": format_time_in_hours(1) });

    event
        .manager
        .patch(event.get_path(), changes)
        .await
        .expect_error(409, "event_ended");
}

#[tokio::test]
async fn notices_are_listed_newest_first() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    for body in ["Runs narrow.", "Ships in May."] {
        event
            .post_as_manager("notices", json!({ "body": body }))
            .await
            .expect_status(201);
    }

    let detail = event.get_detail(&event.manager).await;
    assert_eq!(
        collect_strings(detail["notices"].as_array().unwrap(), "body"),
        ["Ships in May.", "Runs narrow."]
    );
}

#[tokio::test]
async fn each_notice_is_sent_to_entrants() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;

    for body in ["Runs narrow.", "Ships in May."] {
        event
            .post_as_manager("notices", json!({ "body": body }))
            .await
            .expect_status(201);
        app.drain_jobs().await;
    }

    assert_eq!(
        entrant.list_notification_bodies().await,
        [
            "Notice for Ink High raffle: Ships in May.",
            "Notice for Ink High raffle: Runs narrow."
        ]
    );
}

#[tokio::test]
async fn an_event_has_at_most_20_notices() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let add_notice = || event.post_as_manager("notices", json!({ "body": "Runs narrow." }));
    send_concurrently((0..20).map(|_| add_notice())).await;

    add_notice().await.expect_error(409, "too_many_notices");

    assert_eq!(app.count_rows("event_notices").await, 20);
}

#[tokio::test]
async fn a_cancelled_event_is_closed() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    let cancelled = event.cancel().await;

    assert_eq!(cancelled["state"], "closed");
    assert_eq!(cancelled["dday"], "Ended");
    assert!(cancelled["cancelledAt"].is_string());
}

#[tokio::test]
async fn a_cancelled_event_refuses_an_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    event.cancel().await;

    let response = event.enter(&app.create_member().await).await;

    response.expect_error(409, "entry_closed");
}

#[tokio::test]
async fn a_cancelled_event_has_no_draw() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    event.cancel().await;
    app.advance_event_clock(&event, 49).await;

    let response = event.post_as_manager("draw", json!({})).await;

    response.expect_error(409, "event_cancelled");
}

#[tokio::test]
async fn entrants_receive_the_reason_of_a_cancellation_once() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;

    event.cancel().await;
    event.cancel().await;
    app.drain_jobs().await;

    assert_eq!(
        entrant.list_notification_bodies().await,
        ["Ink High raffle was cancelled: The shipment was lost."]
    );
}

#[tokio::test]
async fn a_drawn_event_cannot_be_cancelled() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.draw_event(&event).await;

    let response = event
        .post_as_manager("cancel", json!({ "reason": "Wrong winner." }))
        .await;

    response.expect_error(409, "event_already_drawn");
}
