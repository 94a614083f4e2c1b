use crate::support::*;

/// Draws an event with two sizes and two prizes, whose two entrants both chose `265`.
async fn draw_entrants_of_one_size(app: &TestApp) -> TestEvent {
    let event = app
        .create_event(json!({ "sizes": ["260", "265"], "winnerCount": 2 }))
        .await;
    for _ in 0..2 {
        let member = app.create_member().await;
        let request = member.post(event.build_path("entries"), json!({ "size": "265" }));
        request.await.expect_status(201);
    }
    app.draw_event(&event).await;
    event
}

#[tokio::test]
async fn all_prizes_can_go_to_one_size() {
    let app = TestApp::spawn().await;

    let event = draw_entrants_of_one_size(&app).await;

    assert_eq!(
        event.get_detail(&event.manager).await["drawnWinnerCount"],
        2
    );
}

#[tokio::test]
async fn the_manager_sees_the_size_of_each_winner() {
    let app = TestApp::spawn().await;
    let event = draw_entrants_of_one_size(&app).await;

    let claims = event
        .manager
        .list_all_items(&event.build_path("claims"))
        .await;

    assert_eq!(collect_strings(&claims, "size"), ["265", "265"]);
}
