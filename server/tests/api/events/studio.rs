use crate::support::*;

#[tokio::test]
async fn the_managers_list_has_drafts_and_filters_by_state() {
    let app = TestApp::spawn().await;
    let open = app.create_event(json!({})).await;
    let manager = &open.manager;
    let draft = manager.create_draft_event(json!({})).await;

    assert_eq!(
        collect_ids(&manager.list_all_items("/studio/events").await),
        [draft.id, open.id]
    );
    assert_eq!(
        collect_ids(&manager.list_all_items("/studio/events?state=open").await),
        [open.id]
    );
}

#[tokio::test]
async fn statistics_count_entries_and_current_winners_by_size() {
    let app = TestApp::spawn().await;
    let event = app
        .create_event(json!({ "winnerCount": 3, "sizes": ["S", "M", "L"] }))
        .await;
    let mut entrants = Vec::new();
    for size in ["L", "L", "S"] {
        let member = app.create_member().await;
        member
            .post(event.build_path("entries"), json!({ "size": size }))
            .await
            .expect_status(201);
        entrants.push(member);
    }
    app.draw_event(&event).await;
    event.decline_prize(&entrants[0]).await.expect_status(200);

    assert_eq!(
        event.get_as_manager("statistics").await["sizes"],
        json!([
            { "size": "S", "entryCount": 1, "winnerCount": 1 },
            { "size": "M", "entryCount": 0, "winnerCount": 0 },
            { "size": "L", "entryCount": 2, "winnerCount": 1 },
        ])
    );
}

#[tokio::test]
async fn claims_are_paged_and_filtered_by_status() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 23 })).await;
    let winners: [_; 23] = app.draw_entrants(&event).await;
    event.claim_prize(&winners[0]).await;

    let claims = event
        .manager
        .list_all_items(&event.build_path("claims?status=pending"))
        .await;

    let ranks: Vec<_> = claims.iter().map(|claim| claim["rank"].clone()).collect();
    assert_eq!(ranks, Vec::from_iter(2..=23));
}

#[tokio::test]
async fn the_summary_lists_due_draws_and_prizes_to_send() {
    let app = TestApp::spawn().await;
    let drawn = app.create_event(json!({ "winnerCount": 4 })).await;
    let manager = &drawn.manager;
    let [first, second, third, _] = app.draw_entrants(&drawn).await;
    let claim = drawn.claim_prize(&first).await;
    drawn
        .post_claim_action(&claim, "fulfill", json!({}))
        .await
        .expect_status(200);
    drawn.claim_prize(&second).await;
    drawn.decline_prize(&third).await.expect_status(200);
    let due = manager.create_published_event(json!({})).await;
    app.advance_event_clock(&due, 49).await;
    app.create_entrant(&manager.create_published_event(json!({})).await)
        .await;

    let summary = manager
        .get("/studio/events/summary")
        .await
        .expect_status(200);

    assert_eq!(summary["entryCount"], 5);
    assert_eq!(summary["deliveredPercent"], 33);
    assert_eq!(
        collect_ids(summary["eventsToDraw"].as_array().unwrap()),
        [due.id]
    );
    assert_eq!(
        collect_ids(summary["eventsToFulfill"].as_array().unwrap()),
        [drawn.id]
    );
    assert_eq!(
        summary["eventsToFulfill"][0]["claimCounts"],
        json!({ "pending": 1, "claimed": 1, "fulfilled": 1, "declined": 1, "expired": 0, "overdue": 0 })
    );
}

#[tokio::test]
async fn the_summary_omits_other_brands() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.create_entrant(&event).await;
    app.advance_event_clock(&event, 49).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    assert_eq!(
        other_manager
            .get("/studio/events/summary")
            .await
            .expect_status(200),
        json!({ "entryCount": 0, "deliveredPercent": null, "eventsToDraw": [], "eventsToFulfill": [] })
    );
}
