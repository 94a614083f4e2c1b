use crate::support::*;

#[tokio::test]
async fn a_forfeit_promotes_the_next_rank_and_leaves_the_other_winner_unchanged() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 2 })).await;
    let [first, second, third, fourth] = app.draw_entrants(&event).await;
    let first_entry = event.get_entry(&first).await;

    let claim = event.decline_prize(&second).await.expect_status(200);

    assert_eq!(claim["status"], "declined");
    assert_eq!(event.get_entry(&first).await, first_entry);
    assert_eq!(event.get_entry(&third).await["result"], "won");
    assert_eq!(event.get_entry(&fourth).await["result"], "lost");
}

#[tokio::test]
async fn promotions_are_listed_apart_from_the_original_draw() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [first, second] = app.draw_entrants(&event).await;

    event.decline_prize(&first).await.expect_status(200);

    let proof = event.get_as_manager("draw").await;
    let lists = [
        (first, "winningTicketIds", false),
        (second, "promotedTicketIds", true),
    ];
    for (winner, field, is_promotion) in lists {
        assert_eq!(
            proof[field],
            json!([event.get_entry(&winner).await["ticketId"]])
        );
        let path = event.build_path(&format!("winners?isPromotion={is_promotion}"));
        assert_eq!(
            collect_strings(&winner.list_all_items(&path).await, "nickname"),
            [winner.nickname]
        );
    }
}

#[tokio::test]
async fn a_promotion_is_notified() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, promoted] = app.draw_entrants(&event).await;
    app.drain_jobs().await;

    event.decline_prize(&winner).await.expect_status(200);

    let bodies = promoted.list_notification_bodies().await;
    assert!(bodies[0].starts_with("You won Ink High raffle from the waitlist."));
}

#[tokio::test]
async fn a_promotion_is_emailed() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, promoted] = app.draw_entrants(&event).await;
    app.drain_jobs().await;

    event.decline_prize(&winner).await.expect_status(200);

    let mail = app.mailbox.wait_for_mail(&promoted.email).await;
    assert_eq!(mail.subject, "You won from the waitlist: Ink High raffle");
}

#[tokio::test]
async fn a_promotion_excludes_an_entrant_who_was_suspended_after_the_draw() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, suspended, eligible] = app.draw_entrants(&event).await;
    let suspended_entry = event.get_entry(&suspended).await;
    app.suspend_user(&suspended).await;

    event.decline_prize(&winner).await.expect_status(200);

    assert_eq!(event.get_entry(&eligible).await["result"], "won");
    assert_eq!(
        event.get_as_manager("draw").await["excludedTicketIds"],
        json!([suspended_entry["ticketId"]])
    );
}

#[tokio::test]
async fn nobody_wins_twice_when_the_waitlist_is_exhausted() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    for entrant in app.draw_entrants::<2>(&event).await {
        event.decline_prize(&entrant).await.expect_status(200);
    }

    let claims = event
        .manager
        .list_all_items(&event.build_path("claims"))
        .await;
    assert_eq!(collect_strings(&claims, "status"), ["declined", "declined"]);
}

#[tokio::test]
async fn declining_a_claimed_prize_erases_the_delivery_details() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner] = app.draw_entrants(&event).await;
    event.claim_prize(&winner).await;

    let claim = event.decline_prize(&winner).await.expect_status(200);

    assert_eq!(claim["delivery"], Value::Null);
}

#[tokio::test]
async fn a_late_claim_is_refused_while_the_scheduler_is_stopped() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "claimPeriodHours": 6 })).await;
    let [winner] = app.draw_entrants(&event).await;
    app.advance_event_clock(&event, 6).await;

    let response = winner
        .post(event.build_path("claim"), build_delivery(json!({})))
        .await;

    response.expect_error(409, "claim_closed");
    assert_eq!(event.get_entry(&winner).await["claim"]["status"], "expired");
}

#[tokio::test]
async fn only_an_unclaimed_prize_is_forfeited_when_the_claim_period_ends() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 2 })).await;
    let [first, ..] = app.draw_entrants::<4>(&event).await;
    event.claim_prize(&first).await;

    app.advance_event_clock(&event, 72).await;
    app.run_periodic_task("expire_claims").await;
    app.run_periodic_task("expire_claims").await;

    let claims = event
        .manager
        .list_all_items(&event.build_path("claims"))
        .await;
    assert_eq!(
        collect_strings(&claims, "status"),
        ["claimed", "expired", "pending"]
    );
}

#[tokio::test]
async fn a_winner_is_notified_when_the_claim_period_ends() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner] = app.draw_entrants(&event).await;

    app.advance_event_clock(&event, 72).await;
    app.run_periodic_task("expire_claims").await;

    assert_eq!(
        winner.list_notification_bodies().await[0],
        "The time to claim your prize from Ink High raffle has passed"
    );
}
