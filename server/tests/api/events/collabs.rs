use crate::support::*;

async fn create_linked_event(app: &TestApp) -> (TestCatalog, Uuid, TestEvent) {
    let catalog = app.create_catalog().await;
    let collab_id = catalog.create_published_collab("Ink High").await;
    let event = catalog
        .manager
        .create_published_event(json!({ "collabId": collab_id }))
        .await;
    (catalog, collab_id, event)
}

#[tokio::test]
async fn a_collab_shows_its_open_event_before_an_upcoming_one() {
    let app = TestApp::spawn().await;
    let (TestCatalog { manager, .. }, collab_id, open_event) = create_linked_event(&app).await;
    let [starts_at, ends_at] = [1, 2].map(format_time_in_hours);
    let upcoming = json!({ "collabId": collab_id, "startsAt": starts_at, "endsAt": ends_at });
    manager.create_published_event(upcoming).await;

    let cards = manager.get("/collabs").await.expect_items();

    assert_eq!(cards[0]["currentEvent"].get_id(), open_event.id);
    assert_eq!(
        manager.get_collab(collab_id).await["currentEvent"].get_id(),
        open_event.id
    );
}

#[tokio::test]
async fn the_collab_filter_lists_linked_events() {
    let app = TestApp::spawn().await;
    let (catalog, collab_id, event) = create_linked_event(&app).await;
    catalog.manager.create_published_event(json!({})).await;

    let response = catalog
        .manager
        .get(format!("/events?collabId={collab_id}"))
        .await;

    assert_eq!(collect_ids(&response.expect_items()), [event.id]);
}

#[tokio::test]
async fn a_collab_cannot_be_unpublished_until_its_event_ends() {
    let app = TestApp::spawn().await;
    let (catalog, collab_id, event) = create_linked_event(&app).await;

    let request = catalog
        .manager
        .post(format!("/collabs/{collab_id}/unpublish"), json!({}));
    request.await.expect_error(409, "collab_has_current_event");

    app.advance_event_clock(&event, 25).await;
    assert_eq!(
        catalog.unpublish_collab(collab_id).await["status"],
        "unpublished"
    );
}

#[tokio::test]
async fn a_collab_with_an_upcoming_event_cannot_be_unpublished() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let collab_id = catalog.create_published_collab("Ink High").await;
    let terms = json!({ "collabId": collab_id, "startsAt": format_time_in_hours(2) });
    catalog.manager.create_published_event(terms).await;

    let response = catalog
        .manager
        .post(format!("/collabs/{collab_id}/unpublish"), json!({}))
        .await;

    response.expect_error(409, "collab_has_current_event");
}

#[tokio::test]
async fn a_collab_with_only_draft_and_cancelled_events_can_be_unpublished() {
    let app = TestApp::spawn().await;
    let (catalog, collab_id, event) = create_linked_event(&app).await;
    event.cancel().await;
    catalog
        .manager
        .create_draft_event(json!({ "collabId": collab_id }))
        .await;

    let collab = catalog.unpublish_collab(collab_id).await;

    assert_eq!(collab["status"], "unpublished");
}

#[tokio::test]
async fn an_event_cannot_be_published_before_its_collab() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let collab_id = catalog.create_draft(json!({})).await;
    let event = catalog
        .manager
        .create_draft_event(json!({ "collabId": collab_id }))
        .await;

    event
        .post_as_manager("publish", json!({}))
        .await
        .expect_error(409, "collab_not_published");
}

#[tokio::test]
async fn a_brand_cannot_link_a_collab_that_it_is_no_partner_of() {
    let app = TestApp::spawn().await;
    let (_, collab_id, _) = create_linked_event(&app).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    let response = other_manager
        .post("/events", build_event(json!({ "collabId": collab_id })))
        .await;

    assert_eq!(
        response.expect_field_error("collabId"),
        "Choose a collab that your brand is a partner of."
    );
}

#[tokio::test]
async fn the_cover_is_the_events_own_else_the_collabs_else_the_brands() {
    let app = TestApp::spawn().await;
    let (catalog, _, event) = create_linked_event(&app).await;
    let manager = &catalog.manager;
    let (own_url, brand_url) = (manager.upload_image().await, manager.upload_image().await);
    let brand_path = format!("/brands/{}", catalog.brand_id);
    manager
        .patch(brand_path, json!({ "coverUrl": brand_url }))
        .await
        .expect_status(200);
    let steps = [
        (json!({ "coverUrl": own_url }), &own_url),
        (json!({ "coverUrl": null }), &catalog.image_url),
        (json!({ "collabId": null }), &brand_url),
    ];

    for (changes, expected_url) in steps {
        let edited = manager
            .patch(event.get_path(), changes)
            .await
            .expect_status(200);
        assert_eq!(edited["cover"]["url"], *expected_url);
    }
}
