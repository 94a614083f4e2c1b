use super::claims::create_win;
use crate::support::*;

async fn ship_prize(event: &TestEvent, claim: &Value, tracking_number: &str) {
    let fulfillment = json!({ "trackingNumber": tracking_number });
    event
        .post_claim_action(claim, "fulfill", fulfillment)
        .await
        .expect_status(200);
}

/// Ships a prize, then corrects its tracking number to `6800-2222`.
async fn create_corrected_shipment(app: &TestApp) -> (TestEvent, TestUser) {
    let (event, winner) = create_win(app).await;
    let claim = event.claim_prize(&winner).await;
    ship_prize(&event, &claim, "6800-1111").await;
    ship_prize(&event, &claim, "6800-2222").await;
    (event, winner)
}

#[tokio::test]
async fn an_unclaimed_prize_cannot_be_fulfilled() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    let entry = event.get_entry(&winner).await;

    event
        .post_claim_action(&entry["claim"], "fulfill", json!({}))
        .await
        .expect_error(409, "claim_pending");
}

#[tokio::test]
async fn the_winner_sees_the_corrected_tracking_number() {
    let app = TestApp::spawn().await;

    let (event, winner) = create_corrected_shipment(&app).await;

    assert_eq!(
        event.get_entry(&winner).await["claim"]["trackingNumber"],
        "6800-2222"
    );
}

#[tokio::test]
async fn a_corrected_shipment_is_counted_once() {
    let app = TestApp::spawn().await;

    let (event, winner) = create_corrected_shipment(&app).await;

    assert_eq!(event.get_detail(&winner).await["fulfilledCount"], 1);
}

#[tokio::test]
async fn a_corrected_shipment_is_notified_once() {
    let app = TestApp::spawn().await;

    let (_, winner) = create_corrected_shipment(&app).await;

    let bodies = winner.list_notification_bodies().await;
    assert_eq!(
        bodies[..bodies.len() - 1],
        ["Hanul Athletic shipped your prize from Ink High raffle"]
    );
}

#[tokio::test]
async fn a_fulfilled_prize_cannot_be_declined() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    ship_prize(&event, &event.claim_prize(&winner).await, "").await;

    event
        .decline_prize(&winner)
        .await
        .expect_error(409, "claim_fulfilled");
}

#[tokio::test]
async fn delivery_details_are_erased_30_days_after_fulfillment() {
    let app = TestApp::spawn().await;
    let (event, winner) = create_win(&app).await;
    ship_prize(&event, &event.claim_prize(&winner).await, "6800-1111").await;

    for (hour_count, expected_value_count) in [(718, 2), (4, 0)] {
        app.advance_event_clock(&event, hour_count).await;
        app.run_periodic_task("erase_deliveries").await;
        let sql = "SELECT num_nonnulls(delivery, tracking_number) FROM claims";
        assert_eq!(app.query_scalar::<i32>(sql).await, expected_value_count);
    }
}
