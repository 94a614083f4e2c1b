use crate::support::*;

const CHECKOUT_URL: &str = "https://example.com/checkout/ink-high";

/// Draws a right to buy with a deadline of 7 days. Returns the winner and the next entrant by rank.
async fn draw_purchase(app: &TestApp) -> (TestEvent, [TestUser; 2]) {
    let terms = json!({ "prizeKind": "purchase", "priceKrw": 1000, "checkoutUrl": CHECKOUT_URL });
    let event = app.create_event(terms).await;
    let entrants = app.draw_entrants(&event).await;
    (event, entrants)
}

async fn can_see_checkout_url(event: &TestEvent, viewer: &TestUser) -> bool {
    event
        .get_detail(viewer)
        .await
        .to_string()
        .contains(CHECKOUT_URL)
}

#[tokio::test]
async fn a_winner_sees_the_checkout_link_only_after_claiming() {
    let app = TestApp::spawn().await;
    let (event, [winner, _]) = draw_purchase(&app).await;

    assert!(!can_see_checkout_url(&event, &winner).await);
    assert_eq!(
        event.claim_prize(&winner).await["checkoutUrl"],
        CHECKOUT_URL
    );
}

#[tokio::test]
async fn an_entrant_who_lost_does_not_see_the_checkout_link() {
    let app = TestApp::spawn().await;
    let (event, [winner, loser]) = draw_purchase(&app).await;

    event.claim_prize(&winner).await;

    assert!(!can_see_checkout_url(&event, &loser).await);
}

#[tokio::test]
async fn a_winner_who_declined_no_longer_sees_the_checkout_link() {
    let app = TestApp::spawn().await;
    let (event, [winner, _]) = draw_purchase(&app).await;
    event.claim_prize(&winner).await;

    event.decline_prize(&winner).await.expect_status(200);

    assert!(!can_see_checkout_url(&event, &winner).await);
}

#[tokio::test]
async fn a_purchase_can_be_expired_from_its_deadline_on() {
    let app = TestApp::spawn().await;
    let (event, [winner, _]) = draw_purchase(&app).await;
    let claim = event.claim_prize(&winner).await;

    for (hour_count, expected_status) in [(167, 409), (1, 200)] {
        app.advance_event_clock(&event, hour_count).await;
        let request = event.post_claim_action(&claim, "expire", json!({ "reason": "Not paid." }));
        request.await.expect_status(expected_status);
    }
}
