use mail_parser::MessageParser;

use crate::support::*;

#[tokio::test]
async fn a_draw_before_the_announcement_time_is_refused() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    for hour_count in [0, 47] {
        app.advance_event_clock(&event, hour_count).await;
        event
            .post_as_manager("draw", json!({}))
            .await
            .expect_error(409, "draw_too_early");
    }
}

#[tokio::test]
async fn the_results_stay_pending_after_the_announcement_time_until_a_manager_draws() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;

    app.advance_event_clock(&event, 49).await;
    app.run_scheduled_jobs().await;

    let detail = event.get_detail(&entrant).await;
    assert_eq!(detail["state"], "closed");
    assert_eq!(detail["entry"]["result"], "pending");
}

#[tokio::test]
async fn a_repeated_draw_returns_the_stored_result_after_its_winner_is_suspended() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, _] = app.draw_entrants(&event).await;
    let proof = event.get_as_manager("draw").await;
    app.suspend_user(&winner).await;

    let response = event.post_as_manager("draw", json!({})).await;

    assert_eq!(response.expect_status(200), proof);
}

#[tokio::test]
async fn the_result_lists_the_winners_by_nickname_in_rank_order() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 2 })).await;

    let [first, second, third] = app.draw_entrants(&event).await;

    let detail = event.get_detail(&third).await;
    assert_eq!(detail["state"], "announced");
    assert_eq!(
        collect_strings(detail["winners"].as_array().unwrap(), "nickname"),
        [first.nickname, second.nickname]
    );
}

#[tokio::test]
async fn everyone_wins_when_prizes_outnumber_entries() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 30 })).await;
    app.create_entrants(&event, 22).await;

    app.draw_event(&event).await;

    let winners = event
        .manager
        .list_all_items(&event.build_path("winners"))
        .await;
    let ranks: Vec<_> = winners
        .iter()
        .map(|winner| winner["rank"].clone())
        .collect();
    assert_eq!(ranks, Vec::from_iter(1..=22));
    assert_eq!(
        event.get_detail(&event.manager).await["drawnWinnerCount"],
        22
    );
}

#[tokio::test]
async fn a_draw_without_entries_has_no_winner() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    let proof = app.draw_event(&event).await;

    assert_eq!(proof["winningTicketIds"], json!([]));
    assert_eq!(
        event
            .manager
            .get(event.build_path("tickets"))
            .await
            .get_text(),
        ""
    );
}

#[tokio::test]
async fn suspended_and_deleted_entrants_are_excluded_but_a_hidden_one_is_not() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 3 })).await;
    let mut ticket_ids = Vec::new();
    for assignment in [
        "hidden_at = now()",
        "status = 'suspended'",
        "deleted_at = now()",
    ] {
        let entrant = app.create_entrant(&event).await;
        ticket_ids.push(event.get_entry(&entrant).await.get_string("ticketId"));
        app.update_user(&entrant, assignment).await;
    }

    let proof = app.draw_event(&event).await;

    ticket_ids[1..].sort();
    assert_eq!(proof["winningTicketIds"], json!(ticket_ids[..1]));
    assert_eq!(proof["excludedTicketIds"], json!(ticket_ids[1..]));
}

#[tokio::test]
async fn a_winner_is_anonymous_across_a_block() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, viewer] = app.draw_entrants(&event).await;

    app.insert_block(&winner, &viewer).await;

    assert_eq!(
        event.get_detail(&viewer).await["winners"],
        json!([{ "userId": null, "nickname": null, "avatar": null, "rank": 1, "isForfeited": false }])
    );
}

#[tokio::test]
async fn each_entrant_is_notified_of_their_own_result() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    let [winner, loser] = app.draw_entrants(&event).await;
    app.drain_jobs().await;

    let notifications = winner.list_all_items("/notifications").await;
    assert_eq!(collect_strings(&notifications, "kind"), ["event_result"]);
    assert!(
        notifications[0]
            .get_string("body")
            .starts_with("You won Ink High raffle. Claim it by ")
    );
    assert_eq!(
        loser.list_notification_bodies().await,
        ["Results are in for Ink High raffle. You weren't selected this time."]
    );
}

#[tokio::test]
async fn a_win_is_emailed_in_the_winners_language() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.execute_sql("ALTER TABLE users ALTER language SET DEFAULT 'ko'")
        .await;

    let [winner] = app.draw_entrants(&event).await;

    let mail = app.mailbox.wait_for_mail(&winner.email).await;
    assert_eq!(mail.subject, "[Twofold] 당첨을 축하해요: Ink High raffle");
    assert!(mail.text.contains(&format!("/share/event/{}", event.id)));
}

#[tokio::test]
async fn the_title_is_never_markup_in_the_mail() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "title": "<b>Ink High" })).await;

    let [winner] = app.draw_entrants(&event).await;

    let source = app.mailbox.wait_for_mail(&winner.email).await.source;
    let message = MessageParser::default().parse(&source).unwrap();
    let html = message.body_html(0).unwrap();
    assert!(html.contains("&#60;b&#62;Ink High"), "{html}");
    assert!(!html.contains("<b>Ink High"), "{html}");
}

#[tokio::test]
async fn only_a_winner_is_emailed() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    let [winner, loser] = app.draw_entrants(&event).await;
    app.drain_jobs().await;

    assert_eq!(app.mailbox.count_mails(&winner.email), 1);
    assert_eq!(app.mailbox.count_mails(&loser.email), 0);
}

#[tokio::test]
async fn a_winner_without_an_email_address_is_notified_and_delays_no_other_mail() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 2 })).await;
    let email_member = app.create_entrant(&event).await;
    let social_member = app.create_member().await;
    app.update_user(&social_member, "email = NULL").await;
    event.enter(&social_member).await.expect_status(201);

    app.draw_event(&event).await;
    app.drain_jobs().await;

    let notifications = social_member.list_all_items("/notifications").await;
    assert_eq!(collect_strings(&notifications, "kind"), ["event_result"]);
    assert_eq!(app.mailbox.count_mails(&email_member.email), 1);
}

#[tokio::test]
async fn a_draw_that_cannot_enqueue_its_notifications_stores_nothing() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;
    app.advance_event_clock(&event, 49).await;
    app.execute_sql("ALTER TABLE notification_fan_outs ADD CHECK (template_name <> 'event_lost')")
        .await;

    event
        .post_as_manager("draw", json!({}))
        .await
        .expect_status(500);

    assert_eq!(event.get_entry(&entrant).await["result"], "pending");
    assert_eq!(app.count_rows("claims").await, 0);
}
