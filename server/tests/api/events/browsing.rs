use crate::support::*;

/// Creates events in every state. Within a state, creation order differs from list order.
async fn create_events_in_every_state(app: &TestApp) -> TestUser {
    let manager = app.create_manager_of("Hanul Athletic").await;
    let create = async |title: &str, start_hour: i64, end_hour: i64| {
        let [starts_at, ends_at] = [start_hour, end_hour].map(format_time_in_hours);
        let terms = json!({ "title": title, "startsAt": starts_at, "endsAt": ends_at });
        manager.create_published_event(terms).await
    };
    create("Closes last", -2, 30).await;
    create("Closes first", -1, 3).await;
    create("Opens last", 9, 10).await;
    create("Opens first", 2, 40).await;
    app.advance_event_clock(&create("Ended", -1, 1).await, 2)
        .await;
    app.draw_event(&create("Drawn", -1, 1).await).await;
    create("Cancelled", -1, 20).await.cancel().await;
    manager
        .create_draft_event(json!({ "title": "Draft" }))
        .await;
    manager
}

async fn list_titles(viewer: &TestUser, query: &str) -> Vec<String> {
    collect_strings(
        &viewer.list_all_items(&format!("/events?{query}")).await,
        "title",
    )
}

#[tokio::test]
async fn each_state_has_its_own_order() {
    let app = TestApp::spawn().await;
    let viewer = create_events_in_every_state(&app).await;

    assert_eq!(
        list_titles(&viewer, "state=open").await,
        ["Closes first", "Closes last"]
    );
    assert_eq!(
        list_titles(&viewer, "state=upcoming").await,
        ["Opens first", "Opens last"]
    );
    assert_eq!(
        list_titles(&viewer, "state=closed").await,
        ["Cancelled", "Ended", "Drawn"]
    );
    assert_eq!(list_titles(&viewer, "state=announced").await, ["Drawn"]);
    assert!(list_titles(&viewer, "state=draft").await.is_empty());
}

#[tokio::test]
async fn the_brand_filter_applies_to_the_items_and_the_counts() {
    let app = TestApp::spawn().await;
    let viewer = create_events_in_every_state(&app).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;
    let event = other_manager.create_published_event(json!({})).await;

    let all_events = viewer.get("/events").await;
    let brand_events = viewer
        .get(format!("/events?brandId={}", event.brand_id))
        .await;

    assert_eq!(all_events.expect_items().len(), 8);
    assert_eq!(
        all_events.body["counts"],
        json!({ "open": 3, "upcoming": 2 })
    );
    assert_eq!(collect_ids(&brand_events.expect_items()), [event.id]);
    assert_eq!(
        brand_events.body["counts"],
        json!({ "open": 1, "upcoming": 0 })
    );
}

#[tokio::test]
async fn pages_neither_repeat_nor_skip_events_that_end_together() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let terms = json!({ "endsAt": format_time_in_hours(5) });
    let mut ids = Vec::new();
    for _ in 0..22 {
        ids.push(manager.create_published_event(terms.clone()).await.id);
    }

    ids.sort();
    assert_eq!(
        collect_ids(&manager.list_all_items("/events?state=open").await),
        ids
    );
    ids.reverse();
    assert_eq!(collect_ids(&manager.list_all_items("/events").await), ids);
}

#[tokio::test]
async fn an_event_that_ends_tomorrow_in_korea_is_d_1() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.execute_sql(
        "UPDATE events SET ends_at = date_trunc('day', now(), 'Asia/Seoul') + interval '24 hours'",
    )
    .await;

    let cards = event.manager.get("/events?state=open").await.expect_items();

    assert_eq!(cards[0]["dday"], "D-1");
}

#[tokio::test]
async fn a_card_holds_only_the_viewers_own_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;

    let own_cards = entrant.get("/events").await.expect_items();
    let other_cards = event.manager.get("/events").await.expect_items();

    assert_eq!(own_cards[0]["entry"]["result"], "pending");
    assert_eq!(other_cards[0]["entry"], Value::Null);
}

#[tokio::test]
async fn the_operator_is_the_organizer() {
    let app = TestApp::spawn_with(&[("OPERATOR_NAME", "Twofold Korea")]).await;
    let event = app.create_event(json!({})).await;

    assert_eq!(
        event.get_detail(&event.manager).await["organizerName"],
        "Twofold Korea"
    );
}

#[tokio::test]
async fn the_share_page_opens_the_event_in_the_app() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let share_url = event
        .get_detail(&event.manager)
        .await
        .get_string("shareUrl");

    let html = app.anonymous.get(share_url).await.get_text();

    assert!(html.contains(r#"og:title" content="Ink High raffle""#));
    assert!(html.contains(&format!("twofold://events/{}", event.id)));
}
