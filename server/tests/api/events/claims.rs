use chrono::DateTime;

use crate::support::*;

pub async fn create_win(app: &TestApp) -> (TestEvent, TestUser) {
    let event = app.create_event(json!({})).await;
    let [winner] = app.draw_entrants(&event).await;
    (event, winner)
}

#[tokio::test]
async fn the_claim_period_starts_at_the_draw() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;

    let detail = event.get_detail(&winner).await;

    let [drawn_at, claim_by] = [&detail["drawnAt"], &detail["entry"]["claim"]["claimBy"]]
        .map(|time| DateTime::parse_from_rfc3339(time.as_str().unwrap()).unwrap());
    assert_eq!((claim_by - drawn_at).num_hours(), 72);
}

#[tokio::test]
async fn the_manager_sees_the_latest_delivery_details() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    event.claim_prize(&winner).await;

    let correction = build_delivery(json!({ "postalCode": "03041", "addressDetail": "302호" }));
    winner
        .post(event.build_path("claim"), correction)
        .await
        .expect_status(200);

    let claims = event.get_as_manager("claims?status=claimed").await;
    assert_eq!(claims["items"][0]["winner"]["nickname"], winner.nickname);
    assert_eq!(
        claims["items"][0]["delivery"],
        json!({
            "recipientName": "김하은", "phone": "010-1234-5678", "postalCode": "03041",
            "address": "서울 종로구 자하문로 21", "addressDetail": "302호",
        })
    );
}

#[tokio::test]
async fn a_delivery_needs_valid_details_and_consent() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    let cases = [
        ("recipientName", Value::Null),
        ("phone", Value::Null),
        ("phone", json!("1234")),
        ("postalCode", json!("123")),
        ("address", Value::Null),
        ("consentAccepted", json!(false)),
    ];

    for (field, value) in cases {
        let details = build_delivery(json!({ field: value }));
        winner
            .post(event.build_path("claim"), details)
            .await
            .expect_field_error(field);
    }
    assert_eq!(event.get_entry(&winner).await["claim"]["status"], "pending");
}

#[tokio::test]
async fn an_entrant_who_lost_can_neither_claim_nor_decline() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [_, loser] = app.draw_entrants(&event).await;

    loser
        .post(event.build_path("claim"), build_delivery(json!({})))
        .await
        .expect_status(404);
    event.decline_prize(&loser).await.expect_status(404);
}

#[tokio::test]
async fn a_winner_is_emailed_one_reminder_in_the_last_24_hours() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    app.mailbox.wait_for_mail(&winner.email).await;

    for (hour_count, expected_mail_count) in [(47, 0), (2, 1), (1, 1)] {
        app.advance_event_clock(&event, hour_count).await;
        app.run_periodic_task("remind_winners").await;
        assert_eq!(app.mailbox.count_mails(&winner.email), expected_mail_count);
    }
}

#[tokio::test]
async fn a_reminder_is_also_a_notification() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;

    app.advance_event_clock(&event, 49).await;
    app.run_periodic_task("remind_winners").await;

    assert!(winner.list_notification_bodies().await[0].starts_with("Your prize is waiting."));
}

#[tokio::test]
async fn a_winner_who_has_claimed_is_not_reminded() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    event.claim_prize(&winner).await;

    app.advance_event_clock(&event, 49).await;
    app.run_periodic_task("remind_winners").await;

    assert_eq!(winner.list_notification_bodies().await.len(), 1);
}

#[tokio::test]
async fn a_delivered_gift_has_no_deadline_to_expire_it_by() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    let claim = event.claim_prize(&winner).await;
    app.advance_event_clock(&event, 9000).await;

    let response = event
        .post_claim_action(&claim, "expire", json!({ "reason": "Late" }))
        .await;

    response.expect_error(409, "claim_not_overdue");
}
