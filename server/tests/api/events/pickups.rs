use crate::support::*;

/// A claimed pickup with a deadline of 7 days, and the next entrant by rank.
struct Pickup {
    event: TestEvent,
    winner: TestUser,
    next_entrant: TestUser,
    claim: Value,
    code: String,
}

async fn create_pickup(app: &TestApp) -> Pickup {
    let terms = json!({
        "fulfillmentMethod": "pickup", "pickupLocation": "Seongsu", "pickupHours": "11:00–20:00",
    });
    let event = app.create_event(terms).await;
    let [winner, next_entrant] = app.draw_entrants(&event).await;
    let claim = winner
        .post(event.build_path("claim"), json!({}))
        .await
        .expect_status(200);
    let code = claim.get_string("pickupCode");
    Pickup {
        event,
        winner,
        next_entrant,
        claim,
        code,
    }
}

fn redeem_code(manager: &TestUser, code: &str) -> TestRequest {
    manager.post("/claims/redeem", json!({ "code": code }))
}

fn expire_pickup(pickup: &Pickup) -> TestRequest {
    pickup.event.post_claim_action(
        &pickup.claim,
        "expire",
        json!({ "reason": "Not collected." }),
    )
}

#[tokio::test]
async fn a_repeated_claim_keeps_the_code() {
    let app = TestApp::spawn().await;
    let Pickup {
        event,
        winner,
        claim,
        ..
    } = create_pickup(&app).await;

    assert_eq!(event.claim_prize(&winner).await, claim);
}

#[tokio::test]
async fn a_pickup_states_its_location_and_hours() {
    let app = TestApp::spawn().await;
    let pickup = create_pickup(&app).await;

    let detail = pickup.event.get_detail(&pickup.winner).await;

    assert_eq!(detail["pickupLocation"], "Seongsu");
    assert_eq!(detail["pickupHours"], "11:00–20:00");
}

#[tokio::test]
async fn the_manager_cannot_read_the_code() {
    let app = TestApp::spawn().await;
    let Pickup { event, code, .. } = create_pickup(&app).await;

    assert!(
        !event
            .get_as_manager("claims")
            .await
            .to_string()
            .contains(&code)
    );
}

#[tokio::test]
async fn a_code_typed_with_spaces_fulfills_the_claim() {
    let app = TestApp::spawn().await;
    let Pickup {
        event,
        winner,
        code,
        ..
    } = create_pickup(&app).await;

    let claim = redeem_code(&event.manager, &code.replace('-', " "))
        .await
        .expect_status(200);

    assert_eq!(claim["status"], "fulfilled");
    assert_eq!(claim["winner"]["nickname"], winner.nickname);
}

#[tokio::test]
async fn one_of_two_concurrent_redemptions_succeeds() {
    let app = TestApp::spawn().await;
    let Pickup { event, code, .. } = create_pickup(&app).await;

    let mut responses = send_concurrently([0, 1].map(|_| redeem_code(&event.manager, &code))).await;

    responses.sort_by_key(|response| response.status);
    responses[0].expect_status(200);
    responses[1].expect_error(409, "pickup_code_used");
}

#[tokio::test]
async fn another_brands_manager_cannot_redeem_the_code() {
    let app = TestApp::spawn().await;
    let pickup = create_pickup(&app).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    redeem_code(&other_manager, &pickup.code)
        .await
        .expect_error(404, "pickup_code_unknown");
}

#[tokio::test]
async fn a_pickup_cannot_be_expired_before_its_deadline() {
    let app = TestApp::spawn().await;
    let pickup = create_pickup(&app).await;
    app.advance_event_clock(&pickup.event, 167).await;

    expire_pickup(&pickup)
        .await
        .expect_error(409, "claim_not_overdue");
}

#[tokio::test]
async fn expiring_a_pickup_requires_a_reason() {
    let app = TestApp::spawn().await;
    let Pickup { event, claim, .. } = create_pickup(&app).await;
    app.advance_event_clock(&event, 168).await;

    let response = event
        .post_claim_action(&claim, "expire", json!({ "reason": " " }))
        .await;

    response.expect_field_error("reason");
}

#[tokio::test]
async fn expiring_a_pickup_promotes_the_next_rank() {
    let app = TestApp::spawn().await;
    let pickup = create_pickup(&app).await;
    app.advance_event_clock(&pickup.event, 168).await;

    expire_pickup(&pickup).await.expect_status(200);

    assert_eq!(
        pickup.event.get_entry(&pickup.next_entrant).await["result"],
        "won"
    );
}

#[tokio::test]
async fn expiring_a_pickup_notifies_the_winner_of_the_reason() {
    let app = TestApp::spawn().await;
    let pickup = create_pickup(&app).await;
    app.advance_event_clock(&pickup.event, 168).await;

    expire_pickup(&pickup).await.expect_status(200);

    assert_eq!(
        pickup.winner.list_notification_bodies().await[0],
        "Your prize from Ink High raffle has expired: Not collected."
    );
}

#[tokio::test]
async fn expiring_a_pickup_invalidates_its_code() {
    let app = TestApp::spawn().await;
    let pickup = create_pickup(&app).await;
    app.advance_event_clock(&pickup.event, 168).await;

    expire_pickup(&pickup).await.expect_status(200);

    redeem_code(&pickup.event.manager, &pickup.code)
        .await
        .expect_error(409, "claim_closed");
}
